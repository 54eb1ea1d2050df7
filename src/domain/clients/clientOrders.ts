import { sumIfKnown, type Exact } from '../numbers/exact';
import { calculateOrderTotals } from '../orders/totals';
import type { Row } from '../records/kinds';
import type { OrderStatus } from '../records/orderFields';
import type { Records } from '../records/records';

/** A new or quoted order is not agreed yet, so nothing is due on it. */
const AGREED_STATUSES: readonly OrderStatus[] = ['inProgress', 'printing', 'ready', 'delivered'];

/** Returns the orders of `clientId`, newest first. */
export function listClientOrders(records: Records, clientId: string): Row<'order'>[] {
  const orders = [...records.where('order', 'clientId', clientId)];
  return orders.sort((first, second) => second.number - first.number);
}

/** Sums what `clientId` has yet to pay on agreed orders. Returns null if one has no price. */
export function calculateAmountDue(records: Records, clientId: string): Exact | null {
  const balances = records
    .where('order', 'clientId', clientId)
    .filter(order => AGREED_STATUSES.includes(order.status))
    .map(order => calculateOrderTotals(records, order.id).balance);
  return sumIfKnown(balances.filter(balance => balance === null || balance.isPositive()));
}
