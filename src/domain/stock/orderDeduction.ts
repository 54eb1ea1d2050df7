import { sum } from '../numbers/exact';
import { create, update, type Action, type Change } from '../records/change';
import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { isDeduction, type Entry } from './entry';
import { calculateJobDemand, type Demand } from './jobDemand';
import { isLineInStock } from './productionRuns';
import { findShortages, type Shortage } from './shortages';

type OrderLine = Row<'orderLine'>;

/** The part of a line's demand for one item that no live deduction covers. */
export interface PendingDeduction extends Demand {
  entryId: string;
  line: OrderLine;
  /** False after the user voided the previous generation for good: a status change then skips it. */
  isAutomatic: boolean;
}

/** Devices derive the same id, and a create is a no-op if it exists, so each applies once. */
export function getDeductionId(lineId: string, itemId: string, generation: number): string {
  return `${lineId}~${itemId}~${generation}`;
}

function listGenerations(records: Records, lineId: string, itemId: string): Entry[] {
  const entries: Entry[] = [];
  let entry = records.get('entry', getDeductionId(lineId, itemId, 0));
  while (entry) {
    entries.push(entry);
    entry = records.get('entry', getDeductionId(lineId, itemId, entries.length));
  }
  return entries;
}

export function listPendingLineDeductions(records: Records, line: OrderLine): PendingDeduction[] {
  return calculateJobDemand(line.job)
    .map(({ itemId, qty }) => {
      const generations = listGenerations(records, line.id, itemId);
      const liveEntries = generations.filter(entry => !entry.voided);
      const latest = generations.at(-1);
      return {
        entryId: getDeductionId(line.id, itemId, generations.length),
        line,
        itemId,
        qty: qty.minus(sum(liveEntries.map(entry => entry.plannedQty ?? entry.qty))),
        isAutomatic: !latest?.voided || latest.deductWhenReady === true,
      };
    })
    .filter(({ qty }) => qty.isPositive());
}

export function listPendingDeductions(records: Records, orderId: string): PendingDeduction[] {
  return records
    .where('orderLine', 'orderId', orderId)
    .flatMap(line => listPendingLineDeductions(records, line))
    .sort((a, b) => (a.entryId < b.entryId ? -1 : 1));
}

function listAutomaticDeductions(records: Records, orderId: string): PendingDeduction[] {
  return listPendingDeductions(records, orderId).filter(deduction => deduction.isAutomatic);
}

function isOrderReady(records: Records, orderId: string): boolean {
  const status = records.get('order', orderId)?.status;
  return status === 'ready' || status === 'delivered';
}

/** Whether the order is on its way to Ready, and will deduct something when it gets there. */
export function isAwaitingDeduction(records: Records, orderId: string): boolean {
  if (isOrderReady(records, orderId) || records.get('order', orderId)?.status === 'cancelled') {
    return false;
  }
  return listAutomaticDeductions(records, orderId).length > 0;
}

export function createDeduction(deduction: PendingDeduction, timestamp: number): Change {
  const qty = deduction.qty.toDecimal();
  return create('entry', deduction.entryId, {
    type: 'use',
    itemId: deduction.itemId,
    qty,
    plannedQty: qty,
    at: timestamp,
    voided: false,
    orderId: deduction.line.orderId,
    lineId: deduction.line.id,
  });
}

/** For every move into Ready or Delivered. Idempotent, and it respects an undo. */
export function deductOrderStock(orderId: string): Action {
  return ({ records, now }) =>
    listAutomaticDeductions(records, orderId).map(deduction => createDeduction(deduction, now));
}

/** For "Use materials". Idempotent, and it also deducts what was undone or voided. */
export function deductOrderStockManually(orderId: string): Action {
  return ({ records, now }) =>
    listPendingDeductions(records, orderId).map(deduction => createDeduction(deduction, now));
}

/** Returns the shortages that `deductOrderStock(orderId)` would record. */
export function findOrderShortages(records: Records, orderId: string): Shortage[] {
  return findShortages(records, listAutomaticDeductions(records, orderId));
}

/** Excludes lines that went to stock, because their finished goods share these uses. */
export function listUndoableDeductions(records: Records, orderId: string): Entry[] {
  return records
    .where('entry', 'orderId', orderId)
    .filter(entry => isDeduction(entry) && !entry.voided)
    .filter(entry => entry.lineId === undefined || !isLineInStock(records, entry.lineId));
}

/** Voids the order's deductions. Waste and uses logged by hand stay. */
export function undoOrderDeduction(orderId: string): Action {
  return ({ records }) => {
    const deductWhenReady = !isOrderReady(records, orderId);
    return listUndoableDeductions(records, orderId).map(entry =>
      update('entry', entry.id, { voided: true, deductWhenReady }),
    );
  };
}
