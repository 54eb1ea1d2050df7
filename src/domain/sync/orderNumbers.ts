import type { Change } from '../records/change';
import type { WorkshopReader } from './database';

export function proposedNumber({ op, kind, fields }: Change): number | undefined {
  return op === 'create' && kind === 'order' ? (fields.number as number) : undefined;
}

/**
 * Returns a function that grants each proposed number, or the next free one
 * where it is taken. That lies above all proposals, so one clash moves one order.
 */
export async function orderNumbering(
  reader: WorkshopReader,
  changes: readonly Change[],
): Promise<(proposed: number) => Promise<number>> {
  const proposals = changes.flatMap(change => proposedNumber(change) ?? []);
  const holders = proposals.length > 0 ? await reader.where('order', 'number', proposals) : [];
  const taken = new Set(holders.map(order => order.number));
  let highest: number | undefined;
  return async proposed => {
    if (!taken.has(proposed)) {
      taken.add(proposed);
      return proposed;
    }
    highest = 1 + (highest ?? Math.max(await reader.highestOrderNumber(), ...proposals));
    return highest;
  };
}
