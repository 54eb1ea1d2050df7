import {
  CREATE_CLIENT_LINK,
  GET_CLIENT_ORDER,
  REVOKE_CLIENT_LINK,
} from '@/domain/orders/clientLink';
import { createCallable, createPublicCallable } from '../callable';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import type { Server } from '../services';
import { findClientOrder } from './clientOrder';
import { issueToken } from './tokens';

export function createClientLinkFunctions({ firestore }: Server) {
  function createTokenFunction(
    callable: typeof CREATE_CLIENT_LINK,
    { shouldRegenerate }: { shouldRegenerate: boolean },
  ) {
    return createCallable(callable, async ({ workshopId, orderId }, { caller, now }) => {
      const workshop = new FirestoreWorkshop(firestore, workshopId);
      const request = { userId: caller.userId, orderId, shouldRegenerate };
      return { token: await issueToken(workshop, request, now) };
    });
  }

  return {
    ...createTokenFunction(CREATE_CLIENT_LINK, { shouldRegenerate: false }),
    ...createTokenFunction(REVOKE_CLIENT_LINK, { shouldRegenerate: true }),
    ...createPublicCallable(GET_CLIENT_ORDER, async ({ token }, { rawRequest, now }) => {
      rawRequest.res?.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' });
      return { order: await findClientOrder(firestore, token, now) };
    }),
  };
}
