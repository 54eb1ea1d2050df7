import { create, update, type Action } from '../records/change';
import type { Row } from '../records/kinds';
import type { OrderStatus } from '../records/orderFields';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';

export function getOrder(records: Records, orderId: string): Row<'order'> {
  const order = records.get('order', orderId);
  if (!order) {
    throw new Refusal('orders:errors.orderMissing');
  }
  return order;
}

/** Sets and logs the status without touching stock. */
export function setOrderStatus(orderId: string, status: OrderStatus): Action {
  return ({ records, now, newId }) => {
    const order = getOrder(records, orderId);
    if (order.status === status) {
      return [];
    }
    return [
      update('order', orderId, { status, statusAt: now }),
      create('statusChange', newId(), { orderId, from: order.status, to: status, at: now }),
    ];
  };
}
