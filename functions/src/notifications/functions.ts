import { onDocumentCreated } from 'firebase-functions/firestore';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { REGISTER_PUSH_TOKEN, UNREGISTER_PUSH_TOKEN } from '@/domain/server/teamCallables';
import { createCallable, createPublicCallable } from '../callable';
import type { Server } from '../services';
import { readVerifiedUser } from '../signIn/users';
import { registerDevice, unregisterDevice } from './devices';
import { handleSignal } from './dispatch';
import { handlePrintEnd, type PrintEndTask } from './printEnd';
import { SIGNALS_COLLECTION } from './queue';

export function createNotificationFunctions(server: Server) {
  const { firestore, auth } = server;
  return {
    ...createCallable(REGISTER_PUSH_TOKEN, async (device, { caller }) => {
      const user = await readVerifiedUser(auth, caller);
      await registerDevice(firestore, user.uid, device);
    }),
    ...createPublicCallable(UNREGISTER_PUSH_TOKEN, ({ pushToken }) =>
      unregisterDevice(firestore, pushToken),
    ),
    dispatchNotifications: onDocumentCreated(
      {
        document: `workshops/{workshopId}/${SIGNALS_COLLECTION}/{signalId}`,
        retry: true,
        timeoutSeconds: 540,
      },
      event => handleSignal(server, event.params.workshopId, firestore.doc(event.document)),
    ),
    notifyPrintEnd: onTaskDispatched<PrintEndTask>(
      { retryConfig: { maxAttempts: 5, minBackoffSeconds: 10 } },
      ({ data }) => handlePrintEnd(server, data, Date.now()),
    ),
  };
}
