import type { Row } from '../records/kinds';
import type { Records } from '../records/records';

export type Entry = Row<'entry'>;

export function isUseOrWaste(entry: { type?: unknown }): boolean {
  return entry.type === 'use' || entry.type === 'waste';
}

/** Whether `entry` is a use that an order line's job caused, as opposed to one logged by hand. */
export function isDeduction(entry: Entry): boolean {
  return entry.plannedQty !== undefined;
}

/** Returns the uses and waste in `entries` that are not voided. */
export function filterConsumption(entries: readonly Entry[]): Entry[] {
  return entries.filter(entry => isUseOrWaste(entry) && !entry.voided);
}

/** Returns the entries with the ids `getId(0)`, `getId(1)` and so on, up to the first missing one. */
export function listEntrySequence(records: Records, getId: (index: number) => string): Entry[] {
  const entries: Entry[] = [];
  let entry = records.get('entry', getId(0));
  while (entry) {
    entries.push(entry);
    entry = records.get('entry', getId(entries.length));
  }
  return entries;
}
