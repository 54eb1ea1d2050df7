import type { Firestore } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { REDEEM_PURCHASE } from '@/domain/server/teamCallables';
import { applySubscriptions, type Subscription } from '@/domain/team/subscriptions';
import { createCallable } from '../callable';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import { getPurchasesCollection } from '../firestore/paths';
import type { Server, VerifiedPurchase } from '../services';
import { computeSha256 } from '../sha256';
import { getDisplayName, readVerifiedUser } from '../signIn/users';
import { ensureOwnedWorkshop } from '../workshops/ownedWorkshop';

/** Binds the purchase to `workshopId`. Repeating it for that workshop records a renewal. */
function claimPurchase(
  firestore: Firestore,
  { purchaseId, plan, expiresAt }: VerifiedPurchase,
  workshopId: string,
): Promise<void> {
  const ref = getPurchasesCollection(firestore).doc(computeSha256(purchaseId));
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(ref);
    if (snapshot.exists && snapshot.get('workshopId') !== workshopId) {
      throw new Refusal('plans:errors.alreadyRedeemed');
    }
    transaction.set(ref, { workshopId, plan, expiresAt });
  });
}

async function readSubscriptions(firestore: Firestore, workshopId: string) {
  const { docs } = await getPurchasesCollection(firestore)
    .where('workshopId', '==', workshopId)
    .get();
  return docs.map(snapshot => snapshot.data() as Subscription);
}

export function createPurchaseFunctions({ firestore, auth, services }: Server) {
  return createCallable(REDEEM_PURCHASE, async ({ receipt }, { caller, now }) => {
    if (!services.receiptVerifier) {
      throw new Refusal('plans:errors.unavailable');
    }
    const user = await readVerifiedUser(auth, caller);
    const purchase = await services.receiptVerifier.verifyReceipt(receipt);
    if (!purchase) {
      throw new Refusal('plans:errors.invalidReceipt');
    }
    const owner = { ...caller, name: getDisplayName(user) };
    const workshopId = await ensureOwnedWorkshop(firestore, owner, now);
    await claimPurchase(firestore, purchase, workshopId);
    const context = {
      database: new FirestoreWorkshop(firestore, workshopId),
      userId: user.uid,
      now,
    };
    const plan = await applySubscriptions(context, () => readSubscriptions(firestore, workshopId));
    return { plan };
  });
}
