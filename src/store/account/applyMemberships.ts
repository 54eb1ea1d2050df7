import { settingsOf } from '@/domain/records/settings';
import type { Membership } from '@/domain/server/syncCallables';
import { waitingEntries } from '../sync/send';
import type { Slot } from '../workshops';
import type { AccountNotice } from './accountCache';
import { joinWorkshop, linkForUpload, type AccountContext } from './joinWorkshop';
import { updateLocalPlan } from './localPlan';
import { eraseSlot, getActiveSlot, listUserSlots, loadReplica } from './slots';

export function findMembership(memberships: readonly Membership[], slot: Slot | undefined) {
  return memberships.find(({ workshopId }) => workshopId === slot?.account?.workshopId);
}

async function eraseRevokedWorkshops(
  { workshops, userId }: AccountContext,
  memberships: readonly Membership[],
  onNotice: (notice: AccountNotice) => Promise<void>,
): Promise<void> {
  for (const slot of listUserSlots(workshops, userId)) {
    if (findMembership(memberships, slot)) {
      continue;
    }
    const replica = await loadReplica(workshops, slot);
    const workshopName = settingsOf(replica.records).name;
    await onNotice({ type: 'removed', workshopName, unsentCount: waitingEntries(replica).length });
    await eraseSlot(workshops, slot);
  }
}

/** Selects the user's own workshop once it can sync, or any other if the device has none of theirs. */
function selectWorkshopToJoin(memberships: readonly Membership[], userSlots: readonly Slot[]) {
  const storedIds = userSlots.map(slot => slot.account?.workshopId);
  const candidates = memberships.filter(
    ({ canSync, workshopId }) => canSync && !storedIds.includes(workshopId),
  );
  const ownedCandidate = candidates.find(({ access }) => access.owner);
  return userSlots.length === 0 ? (ownedCandidate ?? candidates[0]) : ownedCandidate;
}

/** Updates the workshops on the device to match the server's `memberships`. Safe to repeat. */
export async function applyMemberships(
  context: AccountContext,
  memberships: readonly Membership[],
  onNotice: (notice: AccountNotice) => Promise<void>,
): Promise<void> {
  const { workshops, userId } = context;
  await eraseRevokedWorkshops(context, memberships, onNotice);
  await updateLocalPlan(workshops, memberships);

  // Completes a claim that was interrupted between assigning the slot and linking it.
  const activeMembership = findMembership(memberships, getActiveSlot(workshops));
  if (activeMembership) {
    await linkForUpload(context, activeMembership);
  }

  const membership = selectWorkshopToJoin(memberships, listUserSlots(workshops, userId));
  if (membership) {
    await joinWorkshop(context, membership);
  }
}
