import type { Change } from '../records/change';
import type { WorkshopReader } from './database';

export function getProposedNumber({ op, kind, fields }: Change): number | undefined {
  return op === 'create' && kind === 'order' ? (fields.number as number) : undefined;
}

/**
 * Returns a function that grants each proposed number, or the next free one
 * where it is taken. That lies above all proposals, so one clash moves one order.
 */
export async function createOrderNumberAllocator(
  reader: WorkshopReader,
  changes: readonly Change[],
): Promise<(proposed: number) => Promise<number>> {
  const proposals = changes.flatMap(change => getProposedNumber(change) ?? []);
  const existingOrders =
    proposals.length > 0 ? await reader.where('order', 'number', proposals) : [];
  const usedNumbers = new Set(existingOrders.map(order => order.number));
  let highest: number | undefined;
  return async proposed => {
    if (!usedNumbers.has(proposed)) {
      usedNumbers.add(proposed);
      return proposed;
    }
    highest = 1 + (highest ?? Math.max(await reader.highestOrderNumber(), ...proposals));
    return highest;
  };
}
