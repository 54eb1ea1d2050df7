import type { Writers } from '@/store/device';

const NAME = 'layerworth-store';

/** Tabs share one storage, so a Web Lock serializes their writes and a channel broadcasts them. */
export function createTabWriters(): Writers {
  const channel = new BroadcastChannel(NAME);
  return {
    exclusively: async task => await navigator.locks.request(NAME, task),
    announceWrite: () => channel.postMessage(null),
    onOthersWrite(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
