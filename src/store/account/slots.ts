import { settingsOf } from '@/domain/records/settings';
import type { Replica } from '../replica';
import { emptyWorkshop, type NewWorkshop, type Slot, type Workshops } from '../workshops';

export function getActiveSlot(workshops: Workshops): Slot | undefined {
  const { slots, activeId } = workshops.current.getState();
  return slots.find(slot => slot.id === activeId);
}

/** Returns the slot that belongs to no account, if there is one. */
export function findLocalSlot(workshops: Workshops): Slot | undefined {
  return findAccountSlot(workshops.current.getState().slots, null);
}

export function listUserSlots(workshops: Workshops, userId: string): Slot[] {
  return workshops.current.getState().slots.filter(slot => slot.account?.userId === userId);
}

export function findAccountSlot(
  slots: readonly Slot[],
  account: Slot['account'],
): Slot | undefined {
  return slots.find(
    slot =>
      slot.account?.userId === account?.userId && slot.account?.workshopId === account?.workshopId,
  );
}

export async function loadReplica(workshops: Workshops, slot: Slot): Promise<Replica> {
  return slot.id === getActiveSlot(workshops)?.id ? workshops.replica : workshops.read(slot.id);
}

export function openSlot(workshops: Workshops, slot: Slot): Promise<void> {
  return workshops.updateIndex(index => ({ ...index, activeId: slot.id }));
}

/** Adds and opens an empty workshop. If another tab added one for the same account first, opens that. */
export async function addEmptySlot(workshops: Workshops, workshop: NewWorkshop): Promise<void> {
  await workshops.add(workshop);
  const addedId = workshops.current.getState().activeId;
  await workshops.updateIndex(index => {
    const firstSlot = findAccountSlot(index.slots, workshop.account);
    if (!firstSlot || firstSlot.id === addedId) {
      return index;
    }
    return { activeId: firstSlot.id, slots: index.slots.filter(slot => slot.id !== addedId) };
  });
}

/** Opens the workshop that belongs to no account, creating an empty one if necessary. */
export function openLocalWorkshop(workshops: Workshops): Promise<void> {
  const localSlot = findLocalSlot(workshops);
  if (localSlot) {
    return openSlot(workshops, localSlot);
  }
  const { currency } = settingsOf(workshops.replica.records);
  return addEmptySlot(workshops, emptyWorkshop(workshops.device, currency));
}

/** Opens the local workshop if the open one belongs to an account other than `userId`. */
export async function closeForeignWorkshop(
  workshops: Workshops,
  userId: string | undefined,
): Promise<void> {
  const account = getActiveSlot(workshops)?.account;
  if (account && account.userId !== userId) {
    await openLocalWorkshop(workshops);
  }
}

/** Deletes the records of `slot` from the device. */
export async function eraseSlot(workshops: Workshops, slot: Slot): Promise<void> {
  if (slot.id === getActiveSlot(workshops)?.id) {
    await openLocalWorkshop(workshops);
  }
  await workshops.updateIndex(({ activeId, slots }) => ({
    activeId,
    slots: slots.filter(({ id }) => id !== slot.id),
  }));
}
