import { create, update, type Action, type Change } from '../records/change';
import { isDeductingStatus } from '../records/orderFields';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { SYNC_LIMITS } from '../sync/protocol';
import type { Entry } from './entry';
import {
  listLiveDeductions,
  listPendingDeductions,
  type PendingDeduction,
} from './pendingDeductions';
import { isInFinishedGoods } from './productionRuns';
import { findShortages, type Shortage } from './shortages';

/** Leaves room in the change set for the order's status and its log entry. */
const MAX_DEDUCTION_COUNT = SYNC_LIMITS.changesPerSet - 2;

function listAutomaticDeductions(records: Records, orderId: string): PendingDeduction[] {
  return listPendingDeductions(records, orderId).filter(deduction => deduction.isAutomatic);
}

function isOrderReady(records: Records, orderId: string): boolean {
  const order = records.get('order', orderId);
  return order !== undefined && isDeductingStatus(order.status);
}

/** Whether the order is on its way to Ready, and will deduct something when it gets there. */
export function isAwaitingDeduction(records: Records, orderId: string): boolean {
  if (isOrderReady(records, orderId) || records.get('order', orderId)?.status === 'cancelled') {
    return false;
  }
  return listAutomaticDeductions(records, orderId).length > 0;
}

export function buildDeductionChange(deduction: PendingDeduction, timestamp: number): Change {
  if (deduction.reusedEntry) {
    return update('entry', deduction.reusedEntry.id, { lineId: deduction.line.id });
  }
  const qty = deduction.qty.toDecimal();
  return create('entry', deduction.entryId, {
    type: 'use',
    itemId: deduction.itemId,
    qty,
    plannedQty: qty,
    pieceQty: deduction.pieceQty,
    at: timestamp,
    voided: false,
    orderId: deduction.line.orderId,
    lineId: deduction.line.id,
  });
}

/** For every move into Ready or Delivered. Idempotent, and it respects an undo. */
export function deductOrderStock(orderId: string): Action {
  return ({ records, now }) => {
    const deductions = listAutomaticDeductions(records, orderId);
    if (deductions.length > MAX_DEDUCTION_COUNT) {
      throw new Refusal('orders:errors.tooManyDeductions');
    }
    return deductions.map(deduction => buildDeductionChange(deduction, now));
  };
}

/**
 * For "Use materials". It also deducts what was undone or voided, and never the same stock twice.
 * Deductions beyond `MAX_DEDUCTION_COUNT` stay pending for the next call.
 */
export function deductOrderStockManually(orderId: string): Action {
  return ({ records, now }) =>
    listPendingDeductions(records, orderId)
      .slice(0, MAX_DEDUCTION_COUNT)
      .map(deduction => buildDeductionChange(deduction, now));
}

/** Returns the shortages that `deductOrderStock(orderId)` would record. */
export function findOrderShortages(records: Records, orderId: string): Shortage[] {
  const deductions = listAutomaticDeductions(records, orderId);
  return findShortages(
    records,
    deductions.filter(deduction => !deduction.reusedEntry),
  );
}

/** Excludes lines that went to stock, because their finished goods share these uses. */
export function listUndoableDeductions(records: Records, orderId: string): Entry[] {
  return listLiveDeductions(records, orderId).filter(entry => !isInFinishedGoods(records, entry));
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
