import {
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  setDoc,
} from 'firebase/firestore';
import type { Pulse } from '@/domain/sync/protocol';
import { requireUser } from './auth';
import type { FirebaseClient } from './firebaseClient';

export function createFirestoreApi(client: FirebaseClient) {
  const { firestore } = client;

  function getDeviceRef(deviceId: string) {
    return doc(firestore, 'users', requireUser(client).uid, 'devices', deviceId);
  }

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
    saveDevice: (deviceId: string, fields: Record<string, unknown>) =>
      setDoc(getDeviceRef(deviceId), fields, { merge: true }),
    deleteDevice: (deviceId: string) => deleteDoc(getDeviceRef(deviceId)),
  };
}
