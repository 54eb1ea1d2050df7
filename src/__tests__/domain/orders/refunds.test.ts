import { dayOf } from '@/domain/days';
import { calculateOrderSale } from '@/domain/finance/sale';
import { addPayment } from '@/domain/orders/payments';
import { setOrderStatus } from '@/domain/orders/status';
import { calculateOrderTotals } from '@/domain/orders/totals';
import { memoryDevice } from '../../../../dev/standIns/memoryDevice';
import { buildPrice } from '../../../../test/support/orders';
import { order, orderLine, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const deliverOrder = setOrderStatus('order', 'delivered');
const reopenOrder = setOrderStatus('order', 'ready');
const payAmount = amount => addPayment('order', { kind: 'payment', amount, day: dayOf(T0) });
const refundAmount = amount => addPayment('order', { kind: 'refund', amount, day: dayOf(T0) });

/** Commits `actions` one second apart on an order with a total of 100. */
async function runActions(actions) {
  let now = T0;
  const changes = [order('order', 1), orderLine('line', 'order', { price: buildPrice('100') })];
  const replica = await openReplica(changes, memoryDevice({ now: () => now }));
  for (const action of actions) {
    now += 1000;
    await replica.commit(action);
  }
  return replica.records;
}

test.each([
  [
    'from before delivery is due and does not lower revenue',
    [payAmount('30'), refundAmount('10'), deliverOrder],
    { balance: '80', revenue: '100' },
  ],
  [
    'after delivery lowers revenue and is not due',
    [payAmount('100'), deliverOrder, refundAmount('20')],
    { balance: '0', revenue: '80' },
  ],
  [
    'that the client pays again does not lower revenue',
    [payAmount('100'), deliverOrder, refundAmount('20'), payAmount('20')],
    { balance: '0', revenue: '100' },
  ],
  [
    'after delivery is not due when the order is reopened',
    [payAmount('100'), deliverOrder, refundAmount('20'), reopenOrder],
    { balance: '0', revenue: '80' },
  ],
  [
    'after delivery is not due when the order is delivered again',
    [payAmount('100'), deliverOrder, refundAmount('20'), reopenOrder, deliverOrder],
    { balance: '0', revenue: '80' },
  ],
])('a refund %s', async (_, actions, expected) => {
  const records = await runActions(actions);
  const { balance } = calculateOrderTotals(records, 'order');
  const { revenue } = calculateOrderSale(records, records.get('order', 'order'));
  expect({ balance: balance.toDecimal(), revenue: revenue.toDecimal() }).toEqual(expected);
});
