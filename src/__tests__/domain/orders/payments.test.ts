import { dayOf } from '@/domain/days';
import { addPayment, findPaymentError } from '@/domain/orders/payments';
import { calculateOrderTotals } from '@/domain/orders/totals';
import { create } from '@/domain/records/change';
import { buildPrice } from '../../../../test/support/orders';
import { order, orderLine, settings, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

/** `amounts` maps a payment kind to its amount. The order took `status` at T0. */
function openOrder({ status = 'new', total = '100', amounts = {}, paidAt = T0 + 1 }) {
  return openReplica([
    order('order', 1, { status }),
    orderLine('line', 'order', { price: buildPrice(total) }),
    ...Object.entries(amounts).map(([kind, amount]) =>
      create('payment', kind, { orderId: 'order', kind, amount, at: paidAt }),
    ),
  ]);
}

test.each([
  ['advances and payments lower it', { amounts: { advance: '30.1', payment: '20.2' } }, '49.7'],
  ['a tip does not lower it', { amounts: { tip: '5' } }, '100'],
  ['an overpayment makes it negative', { amounts: { payment: '120' } }, '-20'],
  ['a refund on an active order is due again', { amounts: { advance: '30', refund: '10' } }, '80'],
  [
    'a refund made before delivery stays due',
    { status: 'delivered', amounts: { advance: '30', refund: '10' }, paidAt: T0 - 1 },
    '80',
  ],
  [
    'a refund after delivery is not due again',
    { status: 'delivered', amounts: { payment: '100', refund: '20' } },
    '0',
  ],
  [
    'a refund settles an overpayment',
    { status: 'delivered', amounts: { payment: '120', refund: '20' } },
    '0',
  ],
  [
    'a cancelled order owes its advance back',
    { status: 'cancelled', amounts: { advance: '30' } },
    '-30',
  ],
])('balance: %s', async (_, scenario, expected) => {
  const { records } = await openOrder(scenario);
  expect(calculateOrderTotals(records, 'order').balance.toDecimal()).toBe(expected);
});

test.each([
  ['payment', '0', 'amountNotPositive'],
  ['payment', '1.005', 'amountTooPrecise'],
  ['refund', '30.01', 'refundTooLarge'],
])('a %s of %s is refused as %s', async (kind, amount, errorKey) => {
  const replica = await openOrder({ amounts: { advance: '30' } });
  const action = addPayment('order', { kind, amount, day: '2025-01-06' });
  await expect(replica.commit(action)).rejects.toThrow(`orders:errors.${errorKey}`);
});

test('a balance in cents can still be settled after a change to yen', async () => {
  const replica = await openOrder({ total: '12.5' });
  await replica.commit(() => [settings({ currency: 'JPY' })]);
  expect(
    findPaymentError(replica.records, 'order', { kind: 'payment', amount: '12.5' }),
  ).toBeNull();
});

test('a back-dated payment falls on the selected local day', async () => {
  const replica = await openOrder({});
  await replica.commit(addPayment('order', { kind: 'payment', amount: '5', day: '2024-12-31' }));
  expect(dayOf(replica.records.all('payment')[0].at)).toBe('2024-12-31');
});
