import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { filterConsumption, type Entry } from './entry';

/** One "To stock": the receipt of finished goods and the entries that its cost derives from. */
export interface ProductionRun {
  receipt: Entry;
  production: Row<'production'> | undefined;
  linkedEntries: readonly Entry[];
}

export interface ProductionHistory {
  runs: readonly ProductionRun[];
  /** The ids of the items that `runs` consumed. */
  componentIds: readonly string[];
}

const NO_ENTRIES: readonly Entry[] = [];

const historyCache = new WeakMap<readonly Entry[], ProductionHistory>();

export function getProductionRun(records: Records, receipt: Entry): ProductionRun {
  const production = records.get('production', receipt.productionId);
  if (!production) {
    return { receipt, production, linkedEntries: NO_ENTRIES };
  }
  const linkedEntries = production.lineId
    ? records.where('entry', 'lineId', production.lineId)
    : records.where('entry', 'productionId', production.id);
  return { receipt, production, linkedEntries };
}

function isRunCurrent(records: Records, run: ProductionRun): boolean {
  const current = getProductionRun(records, run.receipt);
  return current.production === run.production && current.linkedEntries === run.linkedEntries;
}

/** Returns the same object until the entries of `itemId`, or the inputs of a run, change. */
export function getProductionHistory(records: Records, itemId: string): ProductionHistory {
  const entries = records.where('entry', 'itemId', itemId);
  const cached = historyCache.get(entries);
  if (cached?.runs.every(run => isRunCurrent(records, run))) {
    return cached;
  }
  const runs = entries
    .filter(entry => entry.type === 'receipt' && entry.productionId !== undefined && !entry.voided)
    .map(receipt => getProductionRun(records, receipt));
  const consumption = runs.flatMap(run => filterConsumption(run.linkedEntries));
  const history = { runs, componentIds: [...new Set(consumption.map(entry => entry.itemId))] };
  historyCache.set(entries, history);
  return history;
}

/** Returns `itemId` and every item that it was produced from, directly or through other goods. */
export function collectSourceItemIds(records: Records, itemId: string): Set<string> {
  // A Set iterates over elements added during iteration, and visits each once.
  const itemIds = new Set([itemId]);
  for (const id of itemIds) {
    getProductionHistory(records, id).componentIds.forEach(nextId => itemIds.add(nextId));
  }
  return itemIds;
}

export function dependsOnItem(records: Records, itemId: string, componentId: string): boolean {
  return collectSourceItemIds(records, itemId).has(componentId);
}

export function getProductionReceiptId(productionId: string): string {
  return `${productionId}~receipt`;
}

/** Returns the receipt that moved order line `lineId` to stock, unless it is voided. */
export function findLineReceipt(records: Records, lineId: string): Entry | undefined {
  return records
    .where('production', 'lineId', lineId)
    .map(production => records.get('entry', getProductionReceiptId(production.id)))
    .find(receipt => receipt?.voided === false);
}

export function isLineInStock(records: Records, lineId: string): boolean {
  return findLineReceipt(records, lineId) !== undefined;
}

/** Whether the cost of an order's `entry` went to stock with its line. */
export function isInFinishedGoods(records: Records, entry: Entry): boolean {
  return entry.lineId !== undefined && isLineInStock(records, entry.lineId);
}

/** Returns the lines of `orderId` that go to its client: all but those moved to stock. */
export function listSoldLines(records: Records, orderId: string): Row<'orderLine'>[] {
  return records
    .where('orderLine', 'orderId', orderId)
    .filter(line => !isLineInStock(records, line.id));
}
