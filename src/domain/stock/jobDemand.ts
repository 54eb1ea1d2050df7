import { exact, QTY_PLACES, ZERO, type Exact } from '../numbers/exact';
import { countOf, materialNeeds } from '../pricing/jobSize';
import type { ExtraKind, Job, Per } from '../records/calculationFields';

export interface Demand {
  itemId: string;
  qty: Exact;
}

/** Returns the total quantity of each material and stock extra in `job`, without zeros. */
export function calculateJobDemand(job: Job): Demand[] {
  const totals = materialNeeds(job);
  for (const { stock, per } of job.extras) {
    if (stock) {
      const qty = exact(stock.qty).times(countOf(job, per)).round(QTY_PLACES);
      totals.set(stock.itemId, qty.plus(totals.get(stock.itemId) ?? ZERO));
    }
  }
  return [...totals]
    .map(([itemId, qty]) => ({ itemId, qty }))
    .filter(({ qty }) => qty.isPositive());
}

/** Delivery and per-order packaging are costs of the sale, not of production. */
export function isSaleExtra({ kind, per }: { kind: ExtraKind; per: Per }): boolean {
  return kind === 'delivery' || (kind === 'packaging' && per === 'order');
}
