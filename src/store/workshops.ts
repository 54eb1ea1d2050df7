import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { firstSettings } from '@/domain/records/firstSettings';
import { SOLE_ID, type AnyRow, type Kind } from '@/domain/records/kinds';
import { nextStamp } from '@/domain/records/stamp';
import type { Device } from './device';
import { generateRandomId } from './ids';
import { Replica } from './replica';
import { put, putState, type ReplicaState } from './replicaState';
import { inChunks, readVersioned, removeValues, STORE_FORMAT } from './storage/values';

const slotSchema = z.object({
  id: z.string(),
  /** Whose it is. Only a workshop with no account may open while signed out. */
  account: z.object({ userId: z.string(), workshopId: z.string() }).nullable(),
});
const indexSchema = z.object({
  format: z.literal(STORE_FORMAT),
  activeId: z.string(),
  slots: z.array(slotSchema),
});

export type Slot = z.infer<typeof slotSchema>;
export type SlotIndex = Pick<z.infer<typeof indexSchema>, 'activeId' | 'slots'>;

export interface NewWorkshop {
  account: Slot['account'];
  rows: readonly { kind: Kind; row: AnyRow }[];
  state?: Partial<Pick<ReplicaState, 'plan' | 'planUntil' | 'link'>>;
}

const INDEX_KEY = 'workshops';
const ROWS_PER_SAVE = 5000;
const getKeyPrefix = (slotId: string) => `workshop/${slotId}/`;
const parseSlotId = (key: string) => /^workshop\/([^/]+)\//.exec(key)?.[1];
const isIndex = (value: unknown): value is SlotIndex => indexSchema.safeParse(value).success;

export function emptyWorkshop(device: Device, currency: string): NewWorkshop {
  const created = nextStamp(null, 0, generateRandomId(device));
  const row = { id: SOLE_ID, created, ...firstSettings(currency) };
  return { account: null, rows: [{ kind: 'settings', row }] };
}

async function readReplica(device: Device, slotId: string): Promise<Replica> {
  const replica = new Replica(device, getKeyPrefix(slotId));
  await replica.readStored();
  return replica;
}

async function writeReplica(device: Device, { account, rows, state }: NewWorkshop) {
  const slot = { id: generateRandomId(device), account };
  const replica = new Replica(device, getKeyPrefix(slot.id));
  for (const chunk of inChunks(rows, ROWS_PER_SAVE)) {
    await replica.save(
      chunk.map(({ kind, row }) => put(kind, row)),
      true,
    );
  }
  await replica.save([putState({ ...replica.state, ...state })], true);
  return { slot, replica };
}

function writeIndex(device: Device, { activeId, slots }: SlotIndex): Promise<void> {
  const text = JSON.stringify({ format: STORE_FORMAT, activeId, slots });
  return device.storage.setMany({ [INDEX_KEY]: text });
}

/** With no readable index, whatever workshops are stored are listed again. */
async function rebuildIndex(device: Device, currency: string): Promise<SlotIndex> {
  const keys = await device.storage.getAllKeys();
  const slots: Slot[] = [];
  for (const id of new Set(keys.flatMap(key => parseSlotId(key) ?? []))) {
    const { link } = (await readReplica(device, id)).state;
    slots.push({ id, account: link && { userId: link.userId, workshopId: link.workshopId } });
  }
  const active =
    slots.find(slot => !slot.account) ??
    (await writeReplica(device, emptyWorkshop(device, currency))).slot;
  const index = { activeId: active.id, slots: [...new Set([...slots, active])] };
  await writeIndex(device, index);
  return index;
}

/** The workshops stored on this device, of which one is open. */
export class Workshops {
  private constructor(
    readonly device: Device,
    readonly current: StoreApi<SlotIndex & { replica: Replica }>,
  ) {
    device.writers.onOthersWrite(() => this.reloadFromStorage().catch(() => undefined));
  }

  /** On first run, makes an empty workshop in `currency`. */
  static open(device: Device, currency: string): Promise<Workshops> {
    return device.writers.exclusively(async () => {
      const index =
        (await readVersioned(device, INDEX_KEY, isIndex)) ?? (await rebuildIndex(device, currency));
      const replica = await readReplica(device, index.activeId);
      return new Workshops(
        device,
        createStore(() => ({ ...index, replica })),
      );
    });
  }

  get replica(): Replica {
    return this.current.getState().replica;
  }

  /** Reads a workshop that is not the open one. */
  read(slotId: string): Promise<Replica> {
    return this.device.writers.exclusively(() => readReplica(this.device, slotId));
  }

  /**
   * Writes a workshop beside the others, with a new device id, then opens it and
   * drops `replacedId` in one step. A failure before that step changes nothing.
   */
  add(workshop: NewWorkshop, replacedId?: string): Promise<void> {
    return this.device.writers.exclusively(async () => {
      const { slot, replica } = await writeReplica(this.device, workshop);
      const remainingSlots = (await this.readIndex()).slots.filter(({ id }) => id !== replacedId);
      await this.saveIndex({ activeId: slot.id, slots: [...remainingSlots, slot] }, replica);
    });
  }

  /** Switches, claims or drops workshops. One that is no longer listed is erased. */
  updateIndex(buildIndex: (index: SlotIndex) => SlotIndex): Promise<void> {
    return this.device.writers.exclusively(async () => {
      const index = buildIndex(await this.readIndex());
      if (!index.slots.some(slot => slot.id === index.activeId)) {
        throw new Error(`index.slots must contain activeId ${index.activeId}`);
      }
      await this.saveIndex(index, await this.loadActiveReplica(index));
    });
  }

  private async readIndex(): Promise<SlotIndex> {
    return (await readVersioned(this.device, INDEX_KEY, isIndex)) ?? this.current.getState();
  }

  private async loadActiveReplica({ activeId }: SlotIndex): Promise<Replica> {
    if (activeId !== this.current.getState().activeId) {
      return readReplica(this.device, activeId);
    }
    await this.replica.readStored();
    return this.replica;
  }

  /** Also deletes the stored values of every workshop that is not in `slots`. */
  private async saveIndex({ activeId, slots }: SlotIndex, replica: Replica): Promise<void> {
    const { storage, writers } = this.device;
    await writeIndex(this.device, { activeId, slots });
    this.current.setState({ activeId, slots, replica });
    writers.announceWrite();
    const orphanedKeys = (await storage.getAllKeys()).filter(key => {
      const slotId = parseSlotId(key);
      return slotId !== undefined && !slots.some(slot => slot.id === slotId);
    });
    await removeValues(storage, orphanedKeys);
  }

  private reloadFromStorage(): Promise<void> {
    return this.device.writers.exclusively(async () => {
      const { activeId, slots } = await this.readIndex();
      const replica = await this.loadActiveReplica({ activeId, slots });
      const previous = this.current.getState();
      if (
        replica !== previous.replica ||
        JSON.stringify(slots) !== JSON.stringify(previous.slots)
      ) {
        this.current.setState({ activeId, slots, replica });
      }
    });
  }
}
