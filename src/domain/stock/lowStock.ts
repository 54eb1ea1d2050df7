import type { Records } from '../records/records';
import { getStock } from './getStock';
import { listItems, type Item } from './items';

export function isLowStock(records: Records, item: Item): boolean {
  if (item.archived || item.minQty === null) {
    return false;
  }
  return getStock(records, item.id).qtyLeft.compare(item.minQty) <= 0;
}

export function listLowStockItems(records: Records): Item[] {
  return listItems(records).filter(item => isLowStock(records, item));
}

/**
 * Decides whether a change to `itemId` raises an alert. The caller stores `isLow` and passes it as
 * `wasLow` next time. Comparing states rather than entries means that a correction or a late entry,
 * which moves the crossing to another entry, cannot repeat the alert.
 */
export function evaluateLowStock(
  records: Records,
  itemId: string,
  wasLow: boolean,
): { isLow: boolean; shouldAlert: boolean } {
  const item = records.get('item', itemId);
  if (!item || item.minQty === null || !isLowStock(records, item)) {
    return { isLow: false, shouldAlert: false };
  }
  const { minQty } = item;
  const { movements } = getStock(records, itemId);
  const wasEverAboveMinimum = movements.some(({ qtyAfter }) => qtyAfter.compare(minQty) > 0);
  return { isLow: true, shouldAlert: !wasLow && wasEverAboveMinimum };
}
