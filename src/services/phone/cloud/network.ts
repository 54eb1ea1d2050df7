import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../../cloud';

// On iOS, NetInfo otherwise polls a third-party URL. Sync detects reachability by itself.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phoneNetwork: Network = {
  watchConnection(listener) {
    let previousConnection: string | null = null;
    // NetInfo also emits on subscription and on changes of signal strength.
    return NetInfo.addEventListener(({ type, isConnected }) => {
      const connection = `${type}:${isConnected}`;
      const hasChanged = previousConnection !== null && connection !== previousConnection;
      previousConnection = connection;
      if (hasChanged) {
        listener(isConnected !== false);
      }
    });
  },
};
