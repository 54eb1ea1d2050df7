import { sum, sumIfKnown, ZERO, type Exact } from '../numbers/exact';
import type { Row } from '../records/kinds';
import type { PaymentKind } from '../records/orderFields';
import type { Records } from '../records/records';
import { listSoldLines } from '../stock/productionRuns';

type Payment = Row<'payment'>;

interface OrderTotals {
  /** Null if any line has no price, or if prices are hidden from this member. */
  total: Exact | null;
  fees: Exact | null;
  /** Null if the quoted cost of any line is unknown. */
  quotedCost: Exact | null;
  /** Advances plus payments. */
  received: Exact;
  tips: Exact;
  refunded: Exact;
  /**
   * The part of `refunded` that lowers the sale and is not due again: refunds made after
   * delivery, less any overpayment that they return.
   */
  credited: Exact;
  /** Positive if the client owes it, negative if the workshop does. Null if it is unknown. */
  balance: Exact | null;
}

export function sumPayments(payments: readonly Payment[], ...kinds: PaymentKind[]): Exact {
  return sum(payments.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount));
}

export function isAfterDelivery(order: Row<'order'> | undefined, timestamp: number): boolean {
  return order?.status === 'delivered' && timestamp >= order.statusAt;
}

function calculateCredit(
  order: Row<'order'> | undefined,
  payments: readonly Payment[],
  unpaid: Exact | null,
): Exact {
  const paymentsAfterDelivery = payments.filter(
    payment => payment.afterDelivery === true || isAfterDelivery(order, payment.at),
  );
  const refundedAfterDelivery = sumPayments(paymentsAfterDelivery, 'refund');
  if (unpaid === null || refundedAfterDelivery.compare(unpaid) < 0) {
    return refundedAfterDelivery;
  }
  return unpaid.isPositive() ? unpaid : ZERO;
}

/** Lines that were moved to stock are not sold, so they count in no total. */
export function calculateOrderTotals(records: Records, orderId: string): OrderTotals {
  const order = records.get('order', orderId);
  const lines = listSoldLines(records, orderId);
  const payments = records.where('payment', 'orderId', orderId);
  const total = sumIfKnown(lines.map(line => line.price?.total));
  const received = sumPayments(payments, 'advance', 'payment');
  const refunded = sumPayments(payments, 'refund');
  const amountOwed = order?.status === 'cancelled' ? ZERO : total;
  const unpaid = amountOwed?.minus(received).plus(refunded) ?? null;
  const credited = calculateCredit(order, payments, unpaid);
  return {
    total,
    fees: sumIfKnown(lines.map(line => line.price?.fees)),
    quotedCost: sumIfKnown(lines.map(line => line.cost?.total)),
    received,
    tips: sumPayments(payments, 'tip'),
    refunded,
    credited,
    balance: unpaid?.minus(credited) ?? null,
  };
}
