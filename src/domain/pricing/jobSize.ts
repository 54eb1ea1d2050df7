import { exact, QTY_PLACES, ZERO, type Exact, type Numeric } from '../numbers/exact';
import type { Job, Per } from '../records/calculationFields';

export type JobSize = Pick<Job, 'quantity' | 'piecesPerPlate' | 'fullPlates'>;

export function countPlates(size: JobSize): number {
  return Math.ceil(size.quantity / size.piecesPerPlate);
}

/** How many times one plate's weight and hours count. */
export function runsOf(size: JobSize): Exact {
  return size.fullPlates
    ? exact(countPlates(size))
    : exact(size.quantity).over(size.piecesPerPlate);
}

export function countOf(size: JobSize, per: Per): number {
  return { piece: size.quantity, plate: countPlates(size), order: 1 }[per];
}

/** How much of each material the whole job takes, by item id. */
export function materialNeeds(
  job: JobSize & { materials: readonly { itemId: string; qty: Numeric }[] },
): Map<string, Exact> {
  const needs = new Map<string, Exact>();
  for (const { itemId, qty } of job.materials) {
    needs.set(itemId, (needs.get(itemId) ?? ZERO).plus(qty));
  }
  needs.forEach((qty, itemId) => needs.set(itemId, qty.times(runsOf(job)).round(QTY_PLACES)));
  return needs;
}
