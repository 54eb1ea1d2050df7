import { calculateAmountDue } from '@/domain/clients/clientOrders';
import { buildDeliveredOrder, buildPayment, buildPrice } from '../../../../test/support/sales';
import { openReplica } from '../../../../test/support/store';

function buildClientOrder(number, status, price = buildPrice('100')) {
  return buildDeliveredOrder(number, [{ price }], { clientId: 'cafe', status });
}

test.each([
  ['quoted', '0'],
  ['printing', '70'],
  ['delivered', '70'],
  ['cancelled', '0'],
])('after an advance of 30, a %s order of 100 leaves %s due', async (status, expected) => {
  const { records } = await openReplica([
    ...buildClientOrder(1, status),
    buildPayment(1, 'advance', '30'),
  ]);
  expect(calculateAmountDue(records, 'cafe').toDecimal()).toBe(expected);
});

test('an overpaid order does not offset an unpaid one', async () => {
  const { records } = await openReplica([
    ...buildClientOrder(1, 'delivered'),
    ...buildClientOrder(2, 'delivered'),
    buildPayment(1, 'payment', '150'),
  ]);
  expect(calculateAmountDue(records, 'cafe').toDecimal()).toBe('100');
});

test('an order without a price makes the amount due unknown', async () => {
  const { records } = await openReplica(buildClientOrder(1, 'ready', null));
  expect(calculateAmountDue(records, 'cafe')).toBeNull();
});
