import type { Firestore } from 'firebase-admin/firestore';
import type { Row } from '@/domain/records/kinds';
import { nextStamp } from '@/domain/records/stamp';
import { buildCommit, type WorkshopInfo } from '@/domain/sync/database';
import { getPulseRef, getWorkshopsCollection } from '../firestore/paths';
import { encodeRecord } from '../firestore/recordDocument';

/**
 * Resolves to the id of the one workshop that `owner` owns. If there is none, creates
 * it on the free plan, with no records but the owner's membership.
 */
export function ensureOwnedWorkshop(
  firestore: Firestore,
  owner: { userId: string; name: string; email: string | null },
  now: number,
): Promise<string> {
  const workshops = getWorkshopsCollection(firestore);
  const member: Row<'member'> = {
    id: owner.userId,
    created: nextStamp(null, now, 'server'),
    name: owner.name,
    email: owner.email ?? '',
    roleId: 'owner',
    status: 'active',
  };
  const { pulse, rows } = buildCommit({ rev: 0, epoch: 0, kinds: {} }, [
    { kind: 'member', row: { ...member }, bulk: true },
  ]);
  const info: WorkshopInfo = { ownerId: owner.userId, plan: 'lite', planUntil: null };

  // There is no pulse to put a precondition on yet, so this write uses a transaction.
  return firestore.runTransaction(async transaction => {
    const owned = await transaction.get(workshops.where('ownerId', '==', owner.userId).limit(1));
    if (owned.docs[0]) {
      return owned.docs[0].id;
    }
    const workshopRef = workshops.doc();
    transaction.create(workshopRef, info);
    transaction.create(getPulseRef(workshopRef), pulse);
    for (const write of rows) {
      transaction.create(workshopRef.collection(write.kind).doc(write.row.id), encodeRecord(write));
    }
    return workshopRef.id;
  });
}
