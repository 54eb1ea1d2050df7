import type { Exact } from '../numbers/exact';
import type { Change } from '../records/change';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { calculateOrderActualCost } from './actualCost';
import { getStock } from './getStock';
import type { Item } from './items';
import { overlayChanges } from './overlay';
import { dependsOnItem } from './productionRuns';
import type { Shortage } from './shortages';

export interface OrderCostChange {
  order: Row<'order'>;
  before: Exact | null;
  after: Exact | null;
}

interface LedgerPreview {
  quantities: { item: Item; before: Exact; after: Exact }[];
  /** Only the shortage that the changes add. */
  shortages: Shortage[];
  /** The orders whose actual cost changes, by number. */
  orders: OrderCostChange[];
}

function isSameAmount(a: Exact | null, b: Exact | null): boolean {
  return a && b ? a.compare(b) === 0 : a === b;
}

function listChangedItems(records: Records, changes: readonly Change[]): Item[] {
  const itemIds = changes
    .filter(change => change.kind === 'entry')
    .map(change => records.get('entry', change.id)?.itemId);
  return [...new Set(itemIds)].flatMap(itemId => records.get('item', itemId) ?? []);
}

/** Returns the orders that used any of `items`, or finished goods produced from them. */
function listDependentOrders(records: Records, items: readonly Item[]): Row<'order'>[] {
  const dependentGoods = records
    .where('item', 'category', 'finished')
    .filter(good => items.some(item => dependsOnItem(records, good.id, item.id)));
  const orderIds = [...items, ...dependentGoods]
    .flatMap(item => records.where('entry', 'itemId', item.id))
    .map(entry => entry.orderId);
  return [...new Set(orderIds)]
    .flatMap(orderId => records.get('order', orderId) ?? [])
    .sort((a, b) => a.number - b.number);
}

/** Returns the effect that `changes` would have, without saving them. */
export function previewLedgerChanges(records: Records, changes: readonly Change[]): LedgerPreview {
  const nextRecords = overlayChanges(records, changes);
  const items = listChangedItems(nextRecords, changes);
  const stocks = items.map(item => ({
    item,
    before: getStock(records, item.id),
    after: getStock(nextRecords, item.id),
  }));
  // Two passes: alternating between the views would evict a finished good's cached replay each time.
  const orders = listDependentOrders(nextRecords, items)
    .map(order => ({ order, after: calculateOrderActualCost(nextRecords, order.id) }))
    .map(change => ({ ...change, before: calculateOrderActualCost(records, change.order.id) }))
    .filter(({ before, after }) => !isSameAmount(before, after));

  return {
    quantities: stocks.map(({ item, before, after }) => ({
      item,
      before: before.qtyLeft,
      after: after.qtyLeft,
    })),
    shortages: stocks
      .map(({ item, before, after }) => ({
        itemId: item.id,
        name: item.name,
        unit: item.unit,
        missingQty: after.shortage.minus(before.shortage),
      }))
      .filter(({ missingQty }) => missingQty.isPositive()),
    orders,
  };
}
