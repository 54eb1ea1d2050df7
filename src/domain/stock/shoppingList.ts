import { exact, ONE, type Exact } from '../numbers/exact';
import type { Records } from '../records/records';
import { getStock } from './getStock';
import { listActiveItems, type Item } from './items';
import { isLowStock } from './lowStock';
import { DEFAULT_PACK_SIZES, findLastPackSize } from './receipts';
import { calculateDailyUsage, calculateDaysLeft } from './summary';

const HORIZON_DAYS = 7;
const SUPPLY_DAYS = 14;

export interface ShoppingRow {
  item: Item;
  qtyLeft: Exact;
  daysLeft: number | null;
  isLow: boolean;
  packCount: Exact;
  packSize: Exact;
  suggestedQty: Exact;
  /** At the newest price; null if there is none. */
  estimatedCost: Exact | null;
}

/** Returns the fewest packs, at least one, whose total is more than `deficit`. */
function calculatePackCount(deficit: Exact, packSize: Exact): Exact {
  if (!deficit.isPositive()) {
    return ONE;
  }
  const packCount = deficit.over(packSize).ceil();
  return packCount.times(packSize).compare(deficit) === 0 ? packCount.plus(1) : packCount;
}

function buildShoppingRow(records: Records, item: Item, now: number): ShoppingRow | null {
  const stock = getStock(records, item.id);
  const dailyUsage = calculateDailyUsage(stock, now);
  const daysLeft = calculateDaysLeft(stock.qtyLeft, dailyUsage);
  const isLow = isLowStock(records, item);
  const runsOutSoon = daysLeft !== null && daysLeft <= HORIZON_DAYS;
  if (!isLow && !runsOutSoon) {
    return null;
  }
  const targetQty = dailyUsage.times(SUPPLY_DAYS).plus(item.minQty ?? 0);
  const packSize = exact(findLastPackSize(stock) ?? DEFAULT_PACK_SIZES[item.unit]);
  const packCount = calculatePackCount(targetQty.minus(stock.qtyLeft), packSize);
  const suggestedQty = packCount.times(packSize);
  return {
    item,
    qtyLeft: stock.qtyLeft,
    daysLeft,
    isLow,
    packCount,
    packSize,
    suggestedQty,
    estimatedCost: stock.newestPrice?.times(suggestedQty).round(stock.places) ?? null,
  };
}

function getUrgency({ qtyLeft, daysLeft }: ShoppingRow): number {
  if (qtyLeft.isZero()) {
    return -1;
  }
  return daysLeft ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Returns the items that are low or run out within 7 days, the first to run out first. The
 * suggestion is the whole packs that keep each item above its minimum for 14 days.
 */
export function buildShoppingList(records: Records, now: number): ShoppingRow[] {
  return listActiveItems(records)
    .flatMap(item => buildShoppingRow(records, item, now) ?? [])
    .sort((a, b) => getUrgency(a) - getUrgency(b));
}
