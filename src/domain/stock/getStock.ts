import { exact, sum, sumIfKnown, type Exact } from '../numbers/exact';
import type { QuotedCost } from '../records/calculationFields';
import type { Records } from '../records/records';
import { moneyPlaces } from '../records/settings';
import { filterConsumption, type Entry } from './entry';
import {
  dependsOnItem,
  getProductionHistory,
  type ProductionHistory,
  type ProductionRun,
} from './productionRuns';
import { replayLedger, type Movement, type ReceiptCost, type Stock } from './replay';

export type ItemStock = Stock<Entry>;
type ItemMovement = Movement<Entry>;

type StocksByItemId = ReadonlyMap<string, ItemStock>;

const stockCache = new WeakMap<
  ProductionHistory,
  { stock: ItemStock; componentStocks: StocksByItemId }
>();

/** Binary search: returns the index of the first movement at or after `timestamp`. */
function findMovementIndex({ movements }: ItemStock, timestamp: number): number {
  let low = 0;
  let high = movements.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const movement = movements[middle];
    if (movement && movement.entry.at < timestamp) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the movements whose timestamp is in [`from`, `to`). */
export function listMovementsInRange(stock: ItemStock, from: number, to: number): ItemMovement[] {
  return stock.movements.slice(findMovementIndex(stock, from), findMovementIndex(stock, to));
}

/** Returns undefined if the entry is voided or belongs to another item. */
export function findMovement(
  stock: ItemStock,
  { id, at }: Pick<Entry, 'id' | 'at'>,
): ItemMovement | undefined {
  return listMovementsInRange(stock, at, at + 1).find(movement => movement.entry.id === id);
}

/** The production costs in `cost` that the ledger does not record. */
export function sumOtherProductionCosts(cost: QuotedCost): Exact {
  const productionExtras = exact(cost.otherExtras).minus(cost.saleExtras ?? 0);
  return sum([cost.electricity, cost.wear, cost.labor, productionExtras]);
}

/** Returns null if the frozen cost or the cost of any linked use is unknown. */
function calculateRunCost(run: ProductionRun, componentStocks: StocksByItemId): ReceiptCost | null {
  const takings = filterConsumption(run.linkedEntries).map(entry => {
    const stock = componentStocks.get(entry.itemId);
    return stock ? findMovement(stock, entry)?.taken : null;
  });
  const componentCost = sumIfKnown(takings.map(taking => taking?.cost));
  if (!componentCost || !run.production?.cost) {
    return null;
  }
  return {
    total: componentCost.plus(sumOtherProductionCosts(run.production.cost)),
    estimated: takings.some(taking => taking?.estimated),
  };
}

function hasSameStocks(a: StocksByItemId, b: StocksByItemId): boolean {
  return a.size === b.size && [...a].every(([itemId, stock]) => b.get(itemId) === stock);
}

/**
 * Returns the replayed stock of `itemId`. It is cached until the item's entries change or, for a
 * finished good, until an input of one of its production runs does. Never calls `records.all`.
 */
export function getStock(records: Records, itemId: string): ItemStock {
  const decimalPlaces = moneyPlaces(records);
  const history = getProductionHistory(records, itemId);
  // A component in a cycle with `itemId` has an unknown cost, whichever item is read first.
  const componentStocks = new Map(
    history.componentIds
      .filter(componentId => !dependsOnItem(records, componentId, itemId))
      .map(componentId => [componentId, getStock(records, componentId)]),
  );
  const cached = stockCache.get(history);
  if (
    cached?.stock.places === decimalPlaces &&
    hasSameStocks(cached.componentStocks, componentStocks)
  ) {
    return cached.stock;
  }

  const derivedCosts = new Map<string, ReceiptCost>();
  for (const run of history.runs) {
    const cost = calculateRunCost(run, componentStocks);
    if (cost) {
      derivedCosts.set(run.receipt.id, cost);
    }
  }
  const stock = replayLedger(records.where('entry', 'itemId', itemId), decimalPlaces, derivedCosts);
  stockCache.set(history, { stock, componentStocks });
  return stock;
}

/** Returns undefined if `entry` is voided. */
export function getMovement(records: Records, entry: Entry): ItemMovement | undefined {
  return findMovement(getStock(records, entry.itemId), entry);
}
