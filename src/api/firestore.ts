import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import type { Pulse } from '@/domain/sync/protocol';
import type { FirebaseClient } from './firebaseClient';

export function createFirestoreApi({ firestore }: FirebaseClient) {
  return {
    watchPulse(workshopId: string, onPulse: (pulse: Pulse) => void, onError: () => void) {
      return onSnapshot(doc(firestore, 'workshops', workshopId, 'sync', 'pulse'), {
        next(snapshot) {
          if (snapshot.exists()) {
            onPulse(snapshot.data() as Pulse);
          } else if (!snapshot.metadata.fromCache) {
            // The workshop was deleted.
            onError();
          }
        },
        error: onError,
      });
    },
    /** Resets the SDK's backoff, which otherwise delays listeners by up to a minute. */
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
