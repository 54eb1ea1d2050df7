import { endOfDay, parseISO } from 'date-fns';
import { exact, type Decimal } from '../numbers/exact';
import { create, remove, type Action } from '../records/change';
import type { Fields, Row } from '../records/kinds';
import type { PaymentKind } from '../records/orderFields';
import type { Records } from '../records/records';
import { moneyPlaces } from '../records/settings';
import { Refusal } from '../refusal';
import { compareByCreation } from './lines';
import { calculateOrderTotals, isAfterDelivery } from './totals';

export interface PaymentInput {
  kind: PaymentKind;
  amount: Decimal;
  /** yyyy-MM-dd */
  day: string;
}

/** Returns the payments of `orderId`, oldest first. */
export function listPayments(records: Records, orderId: string): Row<'payment'>[] {
  return [...records.where('payment', 'orderId', orderId)]
    .sort(compareByCreation)
    .sort((first, second) => first.at - second.at);
}

/** Returns null if the amount is valid. */
export function findPaymentError(
  records: Records,
  orderId: string,
  { kind, amount }: Pick<PaymentInput, 'kind' | 'amount'>,
): 'amountNotPositive' | 'amountTooPrecise' | 'refundTooLarge' | null {
  const value = exact(amount);
  const { received, refunded, balance } = calculateOrderTotals(records, orderId);
  if (!value.isPositive()) {
    return 'amountNotPositive';
  }
  // A balance from before a currency change can have more decimals than the current currency.
  const signedValue = kind === 'refund' ? value.times(-1) : value;
  const isExactBalance = balance?.compare(signedValue) === 0;
  if (!isExactBalance && value.round(moneyPlaces(records)).compare(value) !== 0) {
    return 'amountTooPrecise';
  }
  if (kind === 'refund' && value.compare(received.minus(refunded)) > 0) {
    return 'refundTooLarge';
  }
  return null;
}

export function addPayment(orderId: string, input: PaymentInput): Action {
  return ({ records, now, newId }) => {
    const error = findPaymentError(records, orderId, input);
    if (error) {
      throw new Refusal(`orders:errors.${error}`);
    }
    // The end of the day sorts a back-dated refund after a delivery on that same day.
    const at = Math.min(now, endOfDay(parseISO(input.day)).getTime());
    const payment: Fields<'payment'> = { orderId, kind: input.kind, amount: input.amount, at };
    if (input.kind === 'refund' && isAfterDelivery(records.get('order', orderId), at)) {
      payment.afterDelivery = true;
    }
    return [create('payment', newId(), payment)];
  };
}

export function removePayment(paymentId: string): Action {
  return () => [remove('payment', paymentId)];
}
