import { createStore } from 'zustand/vanilla';
import type { Nfc, NfcStatus } from '@/services/hardware';
import type { SimulatedTag } from './simulatedTag';

interface NfcState {
  status: NfcStatus;
  /** Set while the app waits for a tag. */
  resolveConnection: ((tag: SimulatedTag | null) => void) | null;
}

export const nfcState = createStore<NfcState>(() => ({
  status: 'enabled',
  resolveConnection: null,
}));

export function presentTag(tag: SimulatedTag | null): void {
  tag?.present();
  nfcState.getState().resolveConnection?.(tag);
  nfcState.setState({ resolveConnection: null });
}

export const nfcStandIn: Nfc = {
  getStatus: async () => nfcState.getState().status,
  openSettings: async () => nfcState.setState({ status: 'enabled' }),
  connect: () => new Promise(resolveConnection => nfcState.setState({ resolveConnection })),
  disconnect: async () => presentTag(null),
};
