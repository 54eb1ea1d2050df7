import type { Membership } from '@/domain/server/syncCallables';
import type { Replica } from '../replica';
import { waitingEntries } from '../sync/send';
import { listUserRecords } from '../userRecords';
import type { Workshops } from '../workshops';
import { findMembership } from './applyMemberships';
import { eraseSlot, listUserSlots, loadReplica } from './slots';

/** Counts the change sets in the outbox, plus the records that remain of the first upload. */
function countUnsentChanges(replica: Replica): number {
  const uploadedCount = replica.state.link?.uploaded ?? null;
  const outboxCount = waitingEntries(replica).length;
  if (uploadedCount === null) {
    return outboxCount;
  }
  return outboxCount + listUserRecords(replica).length - uploadedCount;
}

/** Sums `countUnsentChanges` over every workshop of `userId` on the device. */
export async function countUserUnsentChanges(
  workshops: Workshops,
  userId: string,
): Promise<number> {
  let unsentCount = 0;
  for (const slot of listUserSlots(workshops, userId)) {
    unsentCount += countUnsentChanges(await loadReplica(workshops, slot));
  }
  return unsentCount;
}

/** Erases only those workshops of `userId` that can be downloaded again in full. */
export async function eraseSyncedWorkshops(
  workshops: Workshops,
  userId: string,
  memberships: readonly Membership[],
): Promise<void> {
  for (const slot of listUserSlots(workshops, userId)) {
    const replica = await loadReplica(workshops, slot);
    const isFullySent = replica.state.link !== null && countUnsentChanges(replica) === 0;
    if (isFullySent && findMembership(memberships, slot)?.canSync) {
      await eraseSlot(workshops, slot);
    }
  }
}

export async function eraseAllWorkshops(workshops: Workshops, userId: string): Promise<void> {
  for (const slot of listUserSlots(workshops, userId)) {
    await eraseSlot(workshops, slot);
  }
}
