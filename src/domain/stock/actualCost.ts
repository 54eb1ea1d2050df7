import { exact, sumIfKnown, type Exact } from '../numbers/exact';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { filterConsumption, type Entry } from './entry';
import { getMovement, getStock, listMovementsInRange, sumOtherProductionCosts } from './getStock';
import { isUnassigned, listLiveDeductions, listPendingDeductions } from './pendingDeductions';

type OrderLine = Row<'orderLine'>;

/** Returns null if any of `entries` has an unknown cost. */
export function sumEntryCosts(records: Records, entries: readonly Entry[]): Exact | null {
  return sumIfKnown(entries.map(entry => getMovement(records, entry)?.taken?.cost));
}

function isFirstLine(records: Records, line: OrderLine): boolean {
  return records.where('orderLine', 'orderId', line.orderId).every(other => line.id <= other.id);
}

/** Also true if the line is about to take over the deduction of a removed line. */
function isLineDeducted(records: Records, line: OrderLine): boolean {
  const deductions = listLiveDeductions(records, line.orderId);
  if (deductions.length === 0) {
    return false;
  }
  if (deductions.some(entry => entry.lineId === line.id)) {
    return true;
  }
  return listPendingDeductions(records, line.orderId).some(
    deduction => deduction.line.id === line.id && deduction.reusedEntry !== undefined,
  );
}

/** Entries with no line, or whose line was removed, count on the order's first line. */
function listLineConsumption(records: Records, line: OrderLine): Entry[] {
  return filterConsumption(records.where('entry', 'orderId', line.orderId)).filter(
    entry =>
      entry.lineId === line.id || (isUnassigned(records, entry) && isFirstLine(records, line)),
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
  const isDeducted = isLineDeducted(records, line);
  if (entries.length === 0 && !isDeducted) {
    return cost.total === null ? null : exact(cost.total);
  }
  const recordedCosts = [
    sumOtherProductionCosts(cost),
    cost.saleExtras ?? 0,
    sumEntryCosts(records, entries),
  ];
  if (isDeducted) {
    return sumIfKnown(recordedCosts);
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
  // No line is left to carry the cost of a deleted or emptied order's entries.
  const hasLines = records.where('orderLine', 'orderId', entry.orderId).length > 0;
  return !hasLines && isUnassigned(records, entry);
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
