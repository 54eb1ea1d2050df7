import { ZERO, type Exact } from '../numbers/exact';
import type { Unit } from '../records/calculationFields';
import type { Records } from '../records/records';
import { getStock, type ItemStock } from './getStock';

export interface Shortage {
  itemId: string;
  name: string;
  unit: Unit;
  missingQty: Exact;
}

/** Returns the items whose current stock does not cover the sum of their `demands`. */
export function findShortages(
  records: Records,
  demands: readonly { itemId: string; qty: Exact }[],
): Shortage[] {
  const totals = new Map<string, Exact>();
  for (const { itemId, qty } of demands) {
    totals.set(itemId, qty.plus(totals.get(itemId) ?? ZERO));
  }
  return [...totals].flatMap(([itemId, qty]) => {
    const item = records.get('item', itemId);
    const missingQty = qty.minus(getStock(records, itemId).qtyLeft);
    if (!item || !missingQty.isPositive()) {
      return [];
    }
    return { itemId, name: item.name, unit: item.unit, missingQty };
  });
}

interface OpenShortage {
  missingQty: Exact;
  /** The timestamp of the first use that was short. */
  firstAt: number;
}

/**
 * Returns the shortage that a receipt at `timestamp` could have supplied: what was missing since
 * the last receipt or count before `timestamp`. Returns null if there is none.
 */
export function findOpenShortage(stock: ItemStock, timestamp: number): OpenShortage | null {
  let missingQty = ZERO;
  let firstAt: number | null = null;
  for (const { entry, taken } of stock.movements) {
    if (entry.at > timestamp) {
      break;
    }
    if (taken?.shortage.isPositive()) {
      missingQty = missingQty.plus(taken.shortage);
      firstAt ??= entry.at;
    } else {
      missingQty = ZERO;
      firstAt = null;
    }
  }
  return firstAt === null ? null : { missingQty, firstAt };
}

/** Returns a timestamp just before the open shortage, or `timestamp` if there is none. */
export function getShortageCoveringTime(stock: ItemStock, timestamp: number): number {
  const shortage = findOpenShortage(stock, timestamp);
  return shortage ? shortage.firstAt - 1 : timestamp;
}
