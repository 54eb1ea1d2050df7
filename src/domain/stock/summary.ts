import { millisecondsInDay } from 'date-fns/constants';
import { sum, sumIfKnown, ZERO, type Exact } from '../numbers/exact';
import type { Records } from '../records/records';
import { getStock, listMovementsInRange, type ItemStock } from './getStock';
import type { Item } from './items';
import { isLowStock } from './lowStock';
import { getLotQtyLeft, type Batch } from './queue';
import { listUnpricedReceipts } from './receipts';

const USAGE_WINDOW_DAYS = 30;

/** Returns the unrounded cost per gram, millilitre or piece, or null if it is unknown. */
export function getBatchUnitCost(batch: Batch): Exact | null {
  return batch.total && batch.size.isPositive() ? batch.total.over(batch.size) : null;
}

/** Returns the unit cost weighted by what is left, or null if it is unknown or nothing is left. */
function calculateAverageCost({ lots, qtyLeft }: ItemStock): Exact | null {
  if (qtyLeft.isZero()) {
    return null;
  }
  // Rounding far below the displayed precision keeps the denominator of a long sum bounded.
  const values = lots.map(lot => getBatchUnitCost(lot.batch)?.times(getLotQtyLeft(lot)).round(18));
  return sumIfKnown(values)?.over(qtyLeft) ?? null;
}

/** Returns the mean daily use and waste, count losses included, of the 30 days before `now`. */
export function calculateDailyUsage(stock: ItemStock, now: number): Exact {
  const windowStart = now - USAGE_WINDOW_DAYS * millisecondsInDay;
  const quantities = listMovementsInRange(stock, windowStart, Infinity).map(
    ({ taken }) => taken?.qty ?? ZERO,
  );
  return sum(quantities).over(USAGE_WINDOW_DAYS);
}

/** Returns the whole number of days that `qty` lasts, or null if `dailyUsage` is zero. */
export function calculateDaysLeft(qty: Exact, dailyUsage: Exact): number | null {
  return dailyUsage.isZero() ? null : qty.over(dailyUsage).round(0).toNumber();
}

interface ItemSummary {
  qtyLeft: Exact;
  valueLeft: Exact | null;
  averageCost: Exact | null;
  daysLeft: number | null;
  isLow: boolean;
  /** Some batch that is left has no price of its own. */
  isEstimated: boolean;
  hasUnpricedReceipt: boolean;
}

export function summarizeItem(records: Records, item: Item, now: number): ItemSummary {
  const stock = getStock(records, item.id);
  return {
    qtyLeft: stock.qtyLeft,
    valueLeft: stock.valueLeft,
    averageCost: calculateAverageCost(stock),
    daysLeft: calculateDaysLeft(stock.qtyLeft, calculateDailyUsage(stock, now)),
    isLow: isLowStock(records, item),
    isEstimated: stock.lots.some(lot => lot.batch.estimated),
    hasUnpricedReceipt: listUnpricedReceipts(stock).length > 0,
  };
}
