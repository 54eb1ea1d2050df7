import { CLAIM_UPLOAD, type Membership } from '@/domain/server/syncCallables';
import { PROTOCOL } from '@/domain/sync/protocol';
import { freshLink, putState } from '../replicaState';
import type { Slot, Workshops } from '../workshops';
import type { UserSession } from './accountServer';
import {
  addEmptySlot,
  findAccountSlot,
  findLocalSlot,
  getActiveSlot,
  loadReplica,
  openSlot,
} from './slots';

export interface AccountContext {
  workshops: Workshops;
  session: UserSession;
  userId: string;
}

/** Assigns the local slot to the account if the server grants it the first upload. */
async function claimLocalSlot(
  { workshops, session, userId }: AccountContext,
  { workshopId, access }: Membership,
): Promise<Slot | undefined> {
  const localSlot = findLocalSlot(workshops);
  if (!localSlot || !access.owner) {
    return undefined;
  }
  const { deviceId } = (await loadReplica(workshops, localSlot)).state;
  const request = { protocol: PROTOCOL, workshopId, deviceId };
  const { isGranted } = await session.call(CLAIM_UPLOAD, request);
  if (!isGranted) {
    return undefined;
  }
  const claimedSlot = { ...localSlot, account: { userId, workshopId } };
  await workshops.updateIndex(({ activeId, slots }) => ({
    activeId,
    slots: slots.map(slot => (slot.id === claimedSlot.id ? claimedSlot : slot)),
  }));
  return claimedSlot;
}

/** Links the open workshop for its first upload, if it is claimed for `workshopId` and not yet linked. */
export async function linkForUpload(
  { workshops, userId }: AccountContext,
  { workshopId, access, plan }: Membership,
): Promise<void> {
  if (getActiveSlot(workshops)?.account?.workshopId !== workshopId) {
    return;
  }
  const link = freshLink({ userId, workshopId, access }, 'upload');
  await workshops.replica.transact(state =>
    state.link ? [] : [putState({ ...state, plan, link })],
  );
}

/** Opens the device's copy of a workshop. With no copy yet, starts its first upload or download. */
export async function joinWorkshop(context: AccountContext, membership: Membership): Promise<void> {
  const { workshops, userId } = context;
  const { workshopId, access, plan } = membership;
  const account = { userId, workshopId };
  const storedSlot = findAccountSlot(workshops.current.getState().slots, account);
  const slot = storedSlot ?? (await claimLocalSlot(context, membership));
  if (slot) {
    await openSlot(workshops, slot);
    await linkForUpload(context, membership);
    return;
  }
  const link = freshLink({ ...account, access }, 'download');
  await addEmptySlot(workshops, { account, rows: [], state: { plan, link } });
}
