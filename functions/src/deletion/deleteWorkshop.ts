import type { Firestore } from 'firebase-admin/firestore';
import { getPulseRef, getPurchasesCollection, getWorkshopsCollection } from '../firestore/paths';

export const DELETIONS_COLLECTION = 'workshopDeletions';

/**
 * Atomically stops all sync with the workshop and releases its purchases. The records can outlast
 * a callable's timeout, so a retried trigger deletes them with `purgeWorkshop`.
 */
export async function deleteWorkshop(firestore: Firestore, workshopId: string): Promise<void> {
  const workshopRef = getWorkshopsCollection(firestore).doc(workshopId);
  const purchases = await getPurchasesCollection(firestore)
    .where('workshopId', '==', workshopId)
    .get();
  const batch = firestore.batch();
  batch.delete(workshopRef);
  batch.delete(getPulseRef(workshopRef));
  purchases.forEach(purchase => batch.delete(purchase.ref));
  batch.set(firestore.collection(DELETIONS_COLLECTION).doc(workshopId), {});
  await batch.commit();
}

export async function purgeWorkshop(firestore: Firestore, workshopId: string): Promise<void> {
  const workshopRef = getWorkshopsCollection(firestore).doc(workshopId);
  // Members go first, because the security rules grant reads through them.
  await firestore.recursiveDelete(workshopRef.collection('member'));
  await firestore.recursiveDelete(workshopRef);
  await firestore.collection(DELETIONS_COLLECTION).doc(workshopId).delete();
}
