import { create, update, type Action } from '../records/change';
import type { Row } from '../records/kinds';
import type { OrderStatus } from '../records/orderFields';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { compareByCreation } from './lines';
import { getMemberName } from '../team/members';

export function getOrder(records: Records, orderId: string): Row<'order'> {
  const order = records.get('order', orderId);
  if (!order) {
    throw new Refusal('orders:errors.orderMissing');
  }
  return order;
}

/** Sets and logs the status without touching stock. `statusAt` defaults to the current time. */
export function setOrderStatus(orderId: string, status: OrderStatus, statusAt?: number): Action {
  return ({ records, now, newId }) => {
    const order = getOrder(records, orderId);
    if (order.status === status) {
      return [];
    }
    return [
      update('order', orderId, { status, statusAt: statusAt ?? now }),
      create('statusChange', newId(), { orderId, from: order.status, to: status, at: now }),
    ];
  };
}

function findAuthorName(records: Records, userId: string | undefined): string | null {
  const member = records.get('member', userId);
  return member ? getMemberName(member) : null;
}

/** Returns the log newest first. `authorName` is null in a workshop that does not sync. */
export function listStatusChanges(records: Records, orderId: string) {
  return [...records.where('statusChange', 'orderId', orderId)]
    .sort(compareByCreation)
    .reverse()
    .map(change => ({ ...change, authorName: findAuthorName(records, change.by) }));
}
