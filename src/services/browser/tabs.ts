import type { Writers } from '@/store/device';

const NAME = 'layerworth-store';

/** Tabs share one storage, so they take turns and tell each other of writes. */
export function browserTabs(): Writers {
  const channel = new BroadcastChannel(NAME);
  return {
    exclusively: async work => await navigator.locks.request(NAME, work),
    announceWrite: () => channel.postMessage(null),
    onOthersWrite(listener) {
      channel.addEventListener('message', listener);
      return () => channel.removeEventListener('message', listener);
    },
  };
}
