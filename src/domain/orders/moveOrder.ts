import { update, type Action, type Change } from '../records/change';
import type { Row } from '../records/kinds';
import {
  isDeductingStatus,
  isActiveStatus,
  ORDER_STATUSES,
  type OrderStatus,
} from '../records/orderFields';
import { deductOrderStock, listUndoableDeductions } from '../stock/orderDeduction';
import { setOrderStatus } from './status';

/** Returns undefined for a delivered or cancelled order. */
export function getNextStatus(status: OrderStatus): OrderStatus | undefined {
  return isActiveStatus(status) ? ORDER_STATUSES[ORDER_STATUSES.indexOf(status) + 1] : undefined;
}

/** Sets the status and, for Ready or Delivered, deducts stock in the same change set. */
export function moveOrder(orderId: string, status: OrderStatus): Action {
  return context => {
    const changes = setOrderStatus(orderId, status)(context);
    if (changes.length > 0 && isDeductingStatus(status)) {
      changes.push(...deductOrderStock(orderId)(context));
    }
    return changes;
  };
}

/** Restores `previousOrder`'s status and voids only the deductions that `moveChanges` created. */
export function undoOrderMove(previousOrder: Row<'order'>, moveChanges: readonly Change[]): Action {
  return context => {
    const { id, status, statusAt } = previousOrder;
    const createdIds = moveChanges.filter(({ op }) => op === 'create').map(change => change.id);
    const voidedDeductions = listUndoableDeductions(context.records, id)
      .filter(entry => createdIds.includes(entry.id))
      .map(entry => update('entry', entry.id, { voided: true, deductWhenReady: true }));
    return [...setOrderStatus(id, status, statusAt)(context), ...voidedDeductions];
  };
}
