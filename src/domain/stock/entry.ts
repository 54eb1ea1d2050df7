import type { Row } from '../records/kinds';

export type Entry = Row<'entry'>;

export function isUseOrWaste(entry: Entry): boolean {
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
