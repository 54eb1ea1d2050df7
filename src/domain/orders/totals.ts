import { sum, sumIfKnown, ZERO, type Exact } from '../numbers/exact';
import type { Row } from '../records/kinds';
import type { PaymentKind } from '../records/orderFields';
import type { Records } from '../records/records';

export interface OrderTotals {
  /** Null if any line has no price, or if prices are hidden from this member. */
  total: Exact | null;
  tax: Exact | null;
  fees: Exact | null;
  /** Null if the quoted cost of any line is unknown. */
  quotedCost: Exact | null;
  /** Advances plus payments. */
  received: Exact;
  tips: Exact;
  refunded: Exact;
  /** Positive if the client owes it, negative if the workshop does. Null if it is unknown. */
  balance: Exact | null;
}

export function sumPayments(payments: readonly Row<'payment'>[], ...kinds: PaymentKind[]): Exact {
  return sum(payments.filter(({ kind }) => kinds.includes(kind)).map(({ amount }) => amount));
}

/** A refund settles an overpayment. Beyond that it is a credit and never becomes due again. */
function calculateBalance(amountOwed: Exact, received: Exact, refunded: Exact): Exact {
  const unpaid = amountOwed.minus(received);
  if (!unpaid.isNegative()) {
    return unpaid;
  }
  const balanceAfterRefunds = unpaid.plus(refunded);
  return balanceAfterRefunds.isNegative() ? balanceAfterRefunds : ZERO;
}

export function calculateOrderTotals(records: Records, orderId: string): OrderTotals {
  const lines = records.where('orderLine', 'orderId', orderId);
  const payments = records.where('payment', 'orderId', orderId);
  const total = sumIfKnown(lines.map(line => line.price?.total));
  const received = sumPayments(payments, 'advance', 'payment');
  const refunded = sumPayments(payments, 'refund');
  const amountOwed = records.get('order', orderId)?.status === 'cancelled' ? ZERO : total;
  return {
    total,
    tax: sumIfKnown(lines.map(line => line.price?.tax)),
    fees: sumIfKnown(lines.map(line => line.price?.fees)),
    quotedCost: sumIfKnown(lines.map(line => line.cost?.total)),
    received,
    tips: sumPayments(payments, 'tip'),
    refunded,
    balance: amountOwed === null ? null : calculateBalance(amountOwed, received, refunded),
  };
}
