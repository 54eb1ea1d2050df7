import type { Firestore } from 'firebase-admin/firestore';
import { canSync } from '@/domain/access/plans';
import { SOLE_ID } from '@/domain/records/kinds';
import type { Membership } from '@/domain/server/syncCallables';
import { authorizeMember, readLiveRow } from '@/domain/sync/authorization';
import { SyncStop } from '@/domain/sync/protocol';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';

/** Resolves to null if `userId` is not an active member of `workshop`. */
async function readMembership(
  workshop: FirestoreWorkshop,
  userId: string,
  now: number,
): Promise<Membership | null> {
  try {
    return await workshop.read(async reader => {
      const { access, plan } = await authorizeMember(reader, userId, now);
      const [info, settings] = await Promise.all([
        reader.info(),
        readLiveRow(reader, 'settings', SOLE_ID),
      ]);
      return {
        workshopId: workshop.ref.id,
        workshopName: settings?.name ?? '',
        access,
        plan,
        planUntil: info?.planUntil ?? null,
        canSync: canSync(plan, access),
      };
    });
  } catch (error) {
    if (error instanceof SyncStop) {
      return null;
    }
    throw error;
  }
}

/** Lists the workshops that hold a member row for `userId`, whatever its status. */
export async function listWorkshopIds(firestore: Firestore, userId: string): Promise<string[]> {
  const { docs } = await firestore.collectionGroup('member').where('id', '==', userId).get();
  return docs.flatMap(snapshot => snapshot.ref.parent.parent?.id ?? []);
}

/** Lists the workshops in which `userId` is an active member. */
export async function listMemberships(
  firestore: Firestore,
  userId: string,
  now: number,
): Promise<Membership[]> {
  const workshopIds = await listWorkshopIds(firestore, userId);
  const memberships = await Promise.all(
    workshopIds.map(id => readMembership(new FirestoreWorkshop(firestore, id), userId, now)),
  );
  return memberships.filter(membership => membership !== null);
}
