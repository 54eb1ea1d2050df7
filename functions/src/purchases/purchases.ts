import type { Firestore } from 'firebase-admin/firestore';
import type { PlanId } from '@/domain/access/plans';
import { Refusal } from '@/domain/refusal';
import { applySubscriptions, type Subscription } from '@/domain/team/subscriptions';
import { logError } from '../errors';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import { getPurchasesCollection } from '../firestore/paths';
import type { Server, VerifiedPurchase } from '../services';
import { computeSha256 } from '../sha256';

interface PurchaseClaim {
  userId: string;
  workshopId: string;
  receipt: string;
}

/** Stores charge up to a day early, and retry a failed payment for several days. */
const RENEWAL_WINDOW_MS = 3 * 24 * 60 * 60 * 1000;

export async function verifyPurchase(
  { services }: Server,
  receipt: string,
): Promise<VerifiedPurchase> {
  if (!services.receiptVerifier) {
    throw new Refusal('plans:errors.unavailable');
  }
  const purchase = await services.receiptVerifier.verifyReceipt(receipt);
  if (!purchase) {
    throw new Refusal('plans:errors.invalidReceipt');
  }
  return purchase;
}

async function readSubscriptions(firestore: Firestore, workshopId: string) {
  const query = getPurchasesCollection(firestore).where('workshopId', '==', workshopId);
  return (await query.get()).docs.map(snapshot => snapshot.data() as Subscription);
}

/** Binds `purchase` to one workshop and resolves to its plan. Repeating it there records a renewal. */
export async function applyPurchase(
  firestore: Firestore,
  { purchaseId, plan, expiresAt }: VerifiedPurchase,
  { userId, workshopId, receipt }: PurchaseClaim,
  now: number,
): Promise<PlanId> {
  const ref = getPurchasesCollection(firestore).doc(computeSha256(purchaseId));
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(ref);
    if (snapshot.exists && snapshot.get('workshopId') !== workshopId) {
      throw new Refusal('plans:errors.alreadyRedeemed');
    }
    transaction.set(ref, { userId, workshopId, receipt, plan, expiresAt });
  });
  const database = new FirestoreWorkshop(firestore, workshopId);
  return applySubscriptions({ database, userId, now }, () =>
    readSubscriptions(firestore, workshopId),
  );
}

/** Verifies again each subscription near its expiry, so a renewal does not need the owner's app. */
export async function renewSubscriptions(server: Server, now: number): Promise<void> {
  const { docs } = await getPurchasesCollection(server.firestore)
    .where('expiresAt', '>', now - RENEWAL_WINDOW_MS)
    .where('expiresAt', '<', now + RENEWAL_WINDOW_MS)
    .get();
  for (const snapshot of docs) {
    const claim = snapshot.data() as PurchaseClaim;
    try {
      await applyPurchase(
        server.firestore,
        await verifyPurchase(server, claim.receipt),
        claim,
        now,
      );
    } catch (error) {
      logError('renewSubscriptions', error);
    }
  }
}
