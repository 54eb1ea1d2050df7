import type { Exact } from '../numbers/exact';
import { sumPayments } from '../orders/totals';
import type { Records } from '../records/records';
import { isInPeriod, type Period } from './period';

interface CashFlow {
  /** Advances plus payments. */
  payments: Exact;
  tips: Exact;
  refunds: Exact;
  /** `payments` + `tips` − `refunds`. */
  netReceived: Exact;
}

/** Sums the payments dated in `period`, whatever the status of their orders. */
export function calculateCashFlow(records: Records, period: Period): CashFlow {
  const rows = records.all('payment').filter(payment => isInPeriod(payment.at, period));
  const payments = sumPayments(rows, 'advance', 'payment');
  const tips = sumPayments(rows, 'tip');
  const refunds = sumPayments(rows, 'refund');
  return { payments, tips, refunds, netReceived: payments.plus(tips).minus(refunds) };
}
