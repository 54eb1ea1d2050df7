import type { Network } from '../../cloud';

export const browserNetwork: Network = {
  watchConnection(listener) {
    const handleChange = () => listener(navigator.onLine);
    window.addEventListener('online', handleChange);
    window.addEventListener('offline', handleChange);
    return () => {
      window.removeEventListener('online', handleChange);
      window.removeEventListener('offline', handleChange);
    };
  },
};
