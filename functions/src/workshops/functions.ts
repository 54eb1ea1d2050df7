import { CLAIM_UPLOAD, LIST_WORKSHOPS } from '@/domain/server/syncCallables';
import { assertVerifiedCaller, createCallable } from '../callable';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import type { Server } from '../services';
import { claimUpload } from './claimUpload';
import { listMemberships } from './memberships';

export function createWorkshopFunctions({ firestore }: Server) {
  return {
    ...createCallable(LIST_WORKSHOPS, async (_request, { caller, now }) => {
      const memberships = await listMemberships(firestore, caller.userId, now);
      // Responding with an empty list instead would make the device erase its workshops.
      if (memberships.length > 0) {
        assertVerifiedCaller(caller);
      }
      return { memberships };
    }),
    ...createCallable(CLAIM_UPLOAD, async (request, { caller, now }) => {
      const workshop = new FirestoreWorkshop(firestore, request.workshopId);
      return { isGranted: await claimUpload(workshop, caller.userId, request, now) };
    }),
  };
}
