import { onSchedule } from 'firebase-functions/scheduler';
import { REDEEM_PURCHASE } from '@/domain/server/teamCallables';
import { createCallable } from '../callable';
import type { Server } from '../services';
import { getDisplayName, readVerifiedUser } from '../signIn/users';
import { ensureOwnedWorkshop } from '../workshops/ownedWorkshop';
import { applyPurchase, renewSubscriptions, verifyPurchase } from './purchases';

export function createPurchaseFunctions(server: Server) {
  const { firestore, auth } = server;
  return {
    ...createCallable(REDEEM_PURCHASE, async ({ receipt }, { caller, now }) => {
      const purchase = await verifyPurchase(server, receipt);
      const user = await readVerifiedUser(auth, caller);
      const owner = { ...caller, name: getDisplayName(user) };
      const workshopId = await ensureOwnedWorkshop(firestore, owner, now);
      const claim = { userId: user.uid, workshopId, receipt };
      return { plan: await applyPurchase(firestore, purchase, claim, now) };
    }),
    renewSubscriptions: onSchedule({ schedule: 'every 2 hours', timeoutSeconds: 540 }, () =>
      renewSubscriptions(server, Date.now()),
    ),
  };
}
