import { createStore } from 'zustand/vanilla';
import type { Biometrics, LockSupport } from '@/services/hardware';

export const biometricsState = createStore<{ support: LockSupport }>(() => ({
  support: 'supported',
}));

export const biometricsStandIn: Biometrics = {
  getLockSupport: async () => biometricsState.getState().support,
  // The browser's dialog stands in for the system prompt: OK is a recognized fingerprint.
  // eslint-disable-next-line no-alert
  authenticate: async ({ message }) => window.confirm(message),
};
