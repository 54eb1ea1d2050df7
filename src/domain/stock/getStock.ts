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
const movementIndexCache = new WeakMap<ItemStock, Map<string, ItemMovement>>();

/** Returns undefined if `entryId` is voided or belongs to another item. */
export function findMovement(stock: ItemStock, entryId: string): ItemMovement | undefined {
  let index = movementIndexCache.get(stock);
  if (!index) {
    index = new Map(stock.movements.map(movement => [movement.entry.id, movement]));
    movementIndexCache.set(stock, index);
  }
  return index.get(entryId);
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
    return stock ? findMovement(stock, entry.id)?.taken : null;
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
  return findMovement(getStock(records, entry.itemId), entry.id);
}
