import { dayOf } from '../days';
import type { Row } from '../records/kinds';
import { isActiveStatus, ORDER_STATUSES } from '../records/orderFields';
import type { Records } from '../records/records';

type Order = Row<'order'>;

const MAX_DAY = '9999-12-31';

/** True if `order` is active and its deadline is before the local calendar day of `now`. */
export function isOverdue(order: Pick<Order, 'status' | 'deadline'>, now: number): boolean {
  return isActiveStatus(order.status) && order.deadline !== null && order.deadline < dayOf(now);
}

/** Sorts the earliest deadline first and orders without a deadline last. */
export function compareByDeadline(first: Order, second: Order): number {
  const firstDeadline = first.deadline ?? MAX_DAY;
  const secondDeadline = second.deadline ?? MAX_DAY;
  if (firstDeadline === secondDeadline) {
    return first.number - second.number;
  }
  return firstDeadline < secondDeadline ? -1 : 1;
}

/** Returns the orders that are neither delivered nor cancelled, earliest deadline first. */
export function listOrdersInProgress(records: Records): Order[] {
  return ORDER_STATUSES.filter(isActiveStatus)
    .flatMap(status => records.where('order', 'status', status))
    .sort(compareByDeadline);
}
