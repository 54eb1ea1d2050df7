import { exact, sumIfKnown, type Exact } from '../numbers/exact';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { filterConsumption, isDeduction, type Entry } from './entry';
import { getMovement, getStock, listMovementsInRange, sumOtherProductionCosts } from './getStock';
import type { Demand } from './jobDemand';
import {
  isUnassigned,
  listLiveDeductions,
  listPendingDeductions,
  type PendingDeduction,
} from './pendingDeductions';
import { isInFinishedGoods, listSoldLines } from './productionRuns';
import { FifoQueue } from './queue';

type OrderLine = Row<'orderLine'>;

/** Returns null if any of `entries` has an unknown cost. */
export function sumEntryCosts(records: Records, entries: readonly Entry[]): Exact | null {
  return sumIfKnown(entries.map(entry => getMovement(records, entry)?.taken?.cost));
}

function isFirstSoldLine(records: Records, line: OrderLine): boolean {
  const lineIds = listSoldLines(records, line.orderId).map(({ id }) => id);
  return lineIds.sort()[0] === line.id;
}

/** Returns the pending deductions of `line` if any of them takes over a removed line's entry. */
function listTakeoverDeductions(records: Records, line: OrderLine): PendingDeduction[] {
  if (!listLiveDeductions(records, line.orderId).some(entry => isUnassigned(records, entry))) {
    return [];
  }
  const deductions = listPendingDeductions(records, line.orderId).filter(
    deduction => deduction.line.id === line.id,
  );
  return deductions.some(deduction => deduction.reusedEntry) ? deductions : [];
}

function estimateDemandCost(records: Records, { itemId, qty }: Demand): Exact | null {
  const stock = getStock(records, itemId);
  return new FifoQueue(stock.places, stock.lots).take(qty, stock.newestPrice).cost;
}

/** Entries with no line, or whose line was removed, count on the order's first sold line. */
function listLineConsumption(records: Records, line: OrderLine): Entry[] {
  return filterConsumption(records.where('entry', 'orderId', line.orderId)).filter(
    entry =>
      entry.lineId === line.id || (isUnassigned(records, entry) && isFirstSoldLine(records, line)),
  );
}

/**
 * Returns the quoted cost of `line` with its material, stock extras and failure allowance replaced
 * by the ledger's cost of its uses and waste. Returns null if the cost is unknown or hidden.
 */
export function calculateActualCost(records: Records, line: OrderLine): Exact | null {
  const { cost } = line;
  if (!cost) {
    return null;
  }
  const entries = listLineConsumption(records, line);
  const takeoverDeductions = listTakeoverDeductions(records, line);
  const hasOwnDeduction = entries.some(entry => entry.lineId === line.id && isDeduction(entry));
  const isDeducted = hasOwnDeduction || takeoverDeductions.length > 0;
  if (entries.length === 0 && !isDeducted) {
    return cost.total === null ? null : exact(cost.total);
  }
  const recordedCosts = [
    sumOtherProductionCosts(cost),
    cost.saleExtras ?? 0,
    sumEntryCosts(records, entries),
  ];
  if (isDeducted) {
    const remainingCosts = takeoverDeductions
      .filter(deduction => !deduction.reusedEntry)
      .map(deduction => estimateDemandCost(records, deduction));
    return sumIfKnown([...recordedCosts, ...remainingCosts]);
  }
  // The line has yet to deduct its own stock, so the quoted figures for it still apply.
  const hasWaste = entries.some(entry => entry.type === 'waste');
  const failureAllowance = hasWaste ? 0 : cost.failures;
  return sumIfKnown([...recordedCosts, cost.material, cost.stockExtras, failureAllowance]);
}

export function calculateOrderActualCost(records: Records, orderId: string): Exact | null {
  const lines = records.where('orderLine', 'orderId', orderId);
  return sumIfKnown(lines.map(line => calculateActualCost(records, line)));
}

function isWasteOutsideOrders(records: Records, entry: Entry): boolean {
  if (entry.orderId === undefined) {
    return entry.type !== 'use';
  }
  // A line that an offline device added outlives the deletion of its order.
  if (!records.get('order', entry.orderId)) {
    return !isInFinishedGoods(records, entry);
  }
  // No line carries the cost if the order was emptied or wholly moved to stock.
  return isUnassigned(records, entry) && listSoldLines(records, entry.orderId).length === 0;
}

/**
 * Returns the cost of the waste and count losses in [`from`, `to`) that no order line carries, or
 * null if any of it has an unknown cost.
 */
export function calculateWasteOutsideOrders(
  records: Records,
  from: number,
  to: number,
): Exact | null {
  const costs: (Exact | null)[] = [];
  for (const item of records.all('item')) {
    for (const { entry, taken } of listMovementsInRange(getStock(records, item.id), from, to)) {
      if (taken && isWasteOutsideOrders(records, entry)) {
        costs.push(taken.cost);
      }
    }
  }
  return sumIfKnown(costs);
}
