import { eraseMember } from '@/domain/team/members';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import { getUserRef, getWorkshopsCollection } from '../firestore/paths';
import type { Server } from '../services';
import { readPasskeys } from '../signIn/passkeys';
import { listWorkshopIds } from '../workshops/memberships';
import { deleteWorkshop } from './deleteWorkshop';

/** Deletes the Auth user last, so that the user can repeat an interrupted deletion. */
export async function deleteAccount(
  { firestore, auth }: Server,
  userId: string,
  now: number,
): Promise<void> {
  const ownedWorkshops = await getWorkshopsCollection(firestore)
    .where('ownerId', '==', userId)
    .get();
  for (const workshop of ownedWorkshops.docs) {
    await deleteWorkshop(firestore, workshop.id);
  }
  for (const workshopId of await listWorkshopIds(firestore, userId)) {
    await eraseMember({ database: new FirestoreWorkshop(firestore, workshopId), userId, now });
  }
  const passkeys = await readPasskeys(firestore, userId);
  await Promise.all(passkeys.map(passkey => passkey.ref.delete()));
  await firestore.recursiveDelete(getUserRef(firestore, userId));
  await auth.deleteUser(userId);
}
