import { getCalendarPeriod } from '@/domain/finance/period';
import {
  calculateFinanceSummary,
  listOrdersWithUnknownProfit,
  listUnprofitableOrders,
} from '@/domain/finance/summary';
import { create, update } from '@/domain/records/change';
import { deductOrderStock } from '@/domain/stock/orderDeduction';
import { getProductionReceiptId } from '@/domain/stock/productionRuns';
import { entry, item, job } from '../../../../test/support/records';
import {
  buildCost,
  buildDeliveredOrder,
  buildPayment,
  buildPrice,
  MID_MARCH,
} from '../../../../test/support/sales';
import { openReplica } from '../../../../test/support/store';

const MARCH = getCalendarPeriod('month', MID_MARCH);

const TWO_SPOOLS = [
  item('pla'),
  entry('spool1', 'pla', 'receipt', '1000', { paid: '20', at: 1 }),
  entry('spool2', 'pla', 'receipt', '1000', { paid: '30', at: 2 }),
];

/** Takes 1,500 g, which costs 35 from `TWO_SPOOLS` but was quoted at 30. */
const PLA_LINE = {
  job: job({ materials: [{ itemId: 'pla', name: 'PLA', unit: 'g', qty: '1500' }] }),
  price: buildPrice('100'),
  cost: buildCost('40', { material: '30', labor: '10' }),
};

const MOVE_LINE_TO_STOCK = [
  item('vase', { category: 'finished', unit: 'pcs' }),
  create('production', 'run', {
    source: null,
    job: PLA_LINE.job,
    cost: PLA_LINE.cost,
    itemId: 'vase',
    lineId: 'order1-0',
  }),
  entry(getProductionReceiptId('run'), 'vase', 'receipt', '1', { productionId: 'run' }),
];

async function summarizeMarch(changes, ...actions) {
  const replica = await openReplica(changes);
  for (const action of actions) {
    await replica.commit(action);
  }
  return calculateFinanceSummary(replica.records, MARCH);
}

function listOrderNumbers(results) {
  return results.map(result => result.sale.order.number);
}

describe('cost', () => {
  const changes = [...TWO_SPOOLS, ...buildDeliveredOrder(1, [PLA_LINE])];
  const cancelOrder = () => [update('order', 'order1', { status: 'cancelled' })];

  test('is the quoted cost until the order uses stock', async () => {
    const { cost } = await summarizeMarch(changes);
    expect(cost.toDecimal()).toBe('40');
  });

  test('takes the FIFO cost once the order uses stock', async () => {
    const { cost } = await summarizeMarch(changes, deductOrderStock('order1'));
    expect(cost.toDecimal()).toBe('45');
  });

  test('follows a corrected batch price', async () => {
    const correctPrice = () => [update('entry', 'spool1', { paid: '24' })];
    const { cost } = await summarizeMarch(changes, deductOrderStock('order1'), correctPrice);
    expect(cost.toDecimal()).toBe('49');
  });

  test('of waste outside orders lowers the profit', async () => {
    const waste = entry('waste', 'pla', 'waste', '100', { at: MID_MARCH });
    const { profit } = await summarizeMarch([...changes, waste]);
    expect(profit.toDecimal()).toBe('58');
  });

  test('of a failed print on an order counts once', async () => {
    const waste = entry('waste', 'pla', 'waste', '100', { at: MID_MARCH, orderId: 'order1' });
    const { profit } = await summarizeMarch([...changes, waste]);
    expect(profit.toDecimal()).toBe('58');
  });

  test('of the stock that a cancelled order used is a loss', async () => {
    const { profit } = await summarizeMarch(changes, deductOrderStock('order1'), cancelOrder);
    expect(profit.toDecimal()).toBe('-35');
  });

  test('of a cancelled line that went to stock is not a loss', async () => {
    const { profit } = await summarizeMarch(
      changes,
      deductOrderStock('order1'),
      cancelOrder,
      () => MOVE_LINE_TO_STOCK,
    );
    expect(profit.toDecimal()).toBe('0');
  });
});

test('a delivered line that went to stock is not a sale', async () => {
  const { orderCount } = await summarizeMarch([
    ...TWO_SPOOLS,
    ...buildDeliveredOrder(1, [PLA_LINE]),
    ...MOVE_LINE_TO_STOCK,
  ]);
  expect(orderCount).toBe(0);
});

test('margin is profit over revenue', async () => {
  const price = buildPrice('120', { tax: '20', taxKind: 'included', fees: '7.5' });
  const { marginPct } = await summarizeMarch(
    buildDeliveredOrder(1, [{ price, cost: buildCost('60') }]),
  );
  expect(marginPct.toDecimal()).toBe('32.5');
});

test('a period without revenue has no margin', async () => {
  const { marginPct } = await summarizeMarch([]);
  expect(marginPct).toBeNull();
});

test.each([
  [
    'a line with an unknown cost',
    buildDeliveredOrder(1, [{ price: buildPrice('10'), cost: buildCost(null) }]),
  ],
  ['a line without a price', buildDeliveredOrder(1, [{ price: null }])],
  [
    'waste of stock without a price',
    [item('pla'), entry('waste', 'pla', 'waste', '100', { at: MID_MARCH })],
  ],
])('%s makes the profit unknown', async (_title, changes) => {
  const { profit } = await summarizeMarch(changes);
  expect(profit).toBeNull();
});

describe('order lists', () => {
  const changes = [
    ...buildDeliveredOrder(1, [{ price: buildPrice('10'), cost: buildCost('10') }]),
    ...buildDeliveredOrder(2, [
      { price: buildPrice('10', { fees: '0.01' }), cost: buildCost('10') },
    ]),
    ...buildDeliveredOrder(3, [{ price: buildPrice('50'), cost: buildCost('10') }]),
    buildPayment(3, 'refund', '45'),
    ...buildDeliveredOrder(4, [{ price: buildPrice('1'), cost: buildCost(null) }]),
  ];

  test('unprofitable orders are those below zero, the largest loss first', async () => {
    const summary = await summarizeMarch(changes);
    expect(listOrderNumbers(listUnprofitableOrders(summary))).toEqual([3, 2]);
  });

  test('orders with an unknown profit are listed on their own', async () => {
    const summary = await summarizeMarch(changes);
    expect(listOrderNumbers(listOrdersWithUnknownProfit(summary))).toEqual([4]);
  });
});
