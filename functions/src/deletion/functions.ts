import { onDocumentCreated } from 'firebase-functions/firestore';
import { Refusal } from '@/domain/refusal';
import { DELETE_ACCOUNT, DELETE_WORKSHOP } from '@/domain/server/teamCallables';
import { authorizeMember } from '@/domain/sync/authorization';
import { createCallable } from '../callable';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import type { Server } from '../services';
import { readCurrentUser } from '../signIn/users';
import { deleteAccount } from './deleteAccount';
import { deleteWorkshop, DELETIONS_COLLECTION, purgeWorkshop } from './deleteWorkshop';

export function createDeletionFunctions(server: Server) {
  const { firestore, auth } = server;
  return {
    ...createCallable(DELETE_WORKSHOP, async ({ workshopId }, { caller, now }) => {
      const user = await readCurrentUser(auth, caller);
      const workshop = new FirestoreWorkshop(firestore, workshopId);
      const { access } = await workshop.read(reader => authorizeMember(reader, user.uid, now));
      if (!access.owner) {
        throw new Refusal('common:errors.notAllowed');
      }
      await deleteWorkshop(firestore, workshopId);
    }),
    ...createCallable(DELETE_ACCOUNT, async (_request, { caller, now }) => {
      const user = await readCurrentUser(auth, caller);
      await deleteAccount(server, user.uid, now);
    }),
    purgeWorkshop: onDocumentCreated(
      { document: `${DELETIONS_COLLECTION}/{workshopId}`, retry: true, timeoutSeconds: 540 },
      event => purgeWorkshop(firestore, event.params.workshopId),
    ),
  };
}
