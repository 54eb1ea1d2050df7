import { exact, type Decimal } from '../numbers/exact';
import { RULES } from '../numbers/rules';
import { update, type Action } from '../records/change';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { isDeduction, type Entry } from './entry';
import { resolveEntryTime } from './entryTime';

/** Holds only the values that the user changed, so that a teammate's other edits survive. */
export interface Correction {
  qty?: Decimal;
  paid?: Decimal | null;
  shipping?: Decimal | null;
  day?: string;
  note?: string;
}

function requireEntry(records: Records, entryId: string): Entry {
  const entry = records.get('entry', entryId);
  if (!entry) {
    throw new Refusal('stock:errors.entryMissing');
  }
  return entry;
}

/** If `qty` is a whole number of the receipt's packs, the pack count was wrong, not their size. */
function calculateCorrectedPackCount(entry: Entry, qty: Decimal): number | undefined {
  if (entry.packCount === undefined) {
    return undefined;
  }
  const packCount = exact(qty).times(entry.packCount).over(entry.qty).toNumber();
  // Ten times the quantity or more is a digit missing from the pack size, such as 100 g for 1000 g.
  const maxPackCount = Math.min(entry.packCount * 10 - 1, RULES.count.max);
  const isPlausible = Number.isInteger(packCount) && packCount >= 1 && packCount <= maxPackCount;
  return isPlausible ? packCount : entry.packCount;
}

export function correctEntry(entryId: string, { day, ...values }: Correction): Action {
  return ({ records, now }) => {
    const entry = requireEntry(records, entryId);
    const fields: Partial<Entry> = { ...values };
    if (day !== undefined) {
      fields.at = resolveEntryTime(entry.type, day, now);
    }
    if (values.qty !== undefined) {
      fields.packCount = calculateCorrectedPackCount(entry, values.qty);
    }
    return [update('entry', entryId, fields)];
  };
}

/** A model's "To stock" is one action, so its receipt is voided and restored with its uses. */
function listActionEntries(records: Records, entry: Entry): readonly Entry[] {
  if (entry.type === 'receipt' && entry.productionId !== undefined) {
    return records.where('entry', 'productionId', entry.productionId);
  }
  return [entry];
}

export function voidEntry(entryId: string): Action {
  return ({ records }) =>
    listActionEntries(records, requireEntry(records, entryId)).map(entry =>
      update('entry', entry.id, { voided: true }),
    );
}

/**
 * An order's deduction and its move to stock are redone from the order under a new generation.
 * Restoring the old one as well, perhaps on another device, would count them twice.
 */
export function canRestoreEntry(entry: Entry): boolean {
  const isLineReceipt = entry.type === 'receipt' && entry.orderId !== undefined;
  return !isDeduction(entry) && !isLineReceipt;
}

export function restoreEntry(entryId: string): Action {
  return ({ records }) => {
    const entry = requireEntry(records, entryId);
    if (!canRestoreEntry(entry)) {
      throw new Refusal('stock:entry.redoFromOrder');
    }
    return listActionEntries(records, entry).map(({ id }) =>
      update('entry', id, { voided: false }),
    );
  };
}
