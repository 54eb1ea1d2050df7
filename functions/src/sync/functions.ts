import { PULL, PUSH } from '@/domain/server/syncCallables';
import { answerPull } from '@/domain/sync/pull';
import { answerPush } from '@/domain/sync/push';
import { createCallable } from '../callable';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import type { Server } from '../services';

export function createSyncFunctions({ firestore }: Server) {
  return {
    ...createCallable(PUSH, (request, { caller, now }) => {
      const workshop = new FirestoreWorkshop(firestore, request.workshopId);
      return answerPush(workshop, caller.userId, request, now);
    }),
    ...createCallable(PULL, (request, { caller, now }) => {
      const workshop = new FirestoreWorkshop(firestore, request.workshopId);
      return answerPull(workshop, caller.userId, request, now);
    }),
  };
}
