import { deleteOrder, editOrderLine } from '@/domain/orders/editOrder';
import { isUnprofitable } from '@/domain/orders/profit';
import { calculateOrderTotals } from '@/domain/orders/totals';
import { create } from '@/domain/records/change';
import { buildCost, buildPrice } from '../../../../test/support/orders';
import { order, orderLine, settings, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const PARTLY_PRICED_ORDER = [
  order('order', 1),
  orderLine('priced', 'order', { price: buildPrice('10') }),
  orderLine('unpriced', 'order', { price: null }),
];

test('a line without a price makes the total and the balance unknown', async () => {
  const { records } = await openReplica(PARTLY_PRICED_ORDER);
  expect(calculateOrderTotals(records, 'order')).toMatchObject({ total: null, balance: null });
});

test("pricing a line applies the workshop's tax", async () => {
  const replica = await openReplica([
    ...PARTLY_PRICED_ORDER,
    settings({ tax: { kind: 'added', pct: '20' } }),
  ]);
  await replica.commit(editOrderLine('unpriced', { name: 'Vase', listUnitPrice: '5' }));
  expect(calculateOrderTotals(replica.records, 'order').total.toDecimal()).toBe('16');
});

test('an edit never replaces an existing price', async () => {
  const replica = await openReplica(PARTLY_PRICED_ORDER);
  await replica.commit(editOrderLine('priced', { name: 'Vase', listUnitPrice: '5' }));
  expect(replica.records.get('orderLine', 'priced').price.total).toBe('10');
});

test.each([
  ['costs more than its price', { price: buildPrice('10'), cost: buildCost('10.01') }, true],
  ['breaks even', { price: buildPrice('10'), cost: buildCost('10') }, false],
  [
    'loses its margin to fees',
    { price: buildPrice('10', { fees: '2' }), cost: buildCost('9') },
    true,
  ],
  ['has no price', { price: null, cost: buildCost('10') }, false],
])('the unprofitable flag of an order that %s', async (_, money, expected) => {
  const { records } = await openReplica([order('order', 1), orderLine('line', 'order', money)]);
  expect(isUnprofitable(records, records.get('order', 'order'))).toBe(expected);
});

test('a returned advance does not make an active order unprofitable', async () => {
  const { records } = await openReplica([
    order('order', 1),
    orderLine('line', 'order', { price: buildPrice('10'), cost: buildCost('6') }),
    ...['advance', 'refund'].map(kind =>
      create('payment', kind, { orderId: 'order', kind, amount: '5', at: T0 }),
    ),
  ]);
  expect(isUnprofitable(records, records.get('order', 'order'))).toBe(false);
});

test('deleting an order deletes its lines', async () => {
  const replica = await openReplica(PARTLY_PRICED_ORDER);
  await replica.commit(deleteOrder('order'));
  expect([...replica.records.all('order'), ...replica.records.all('orderLine')]).toEqual([]);
});

test('an order with a payment cannot be deleted', async () => {
  const replica = await openReplica([
    order('order', 1),
    create('payment', 'advance', { orderId: 'order', kind: 'advance', amount: '5', at: T0 }),
  ]);
  await expect(replica.commit(deleteOrder('order'))).rejects.toThrow('orders:errors.hasHistory');
});
