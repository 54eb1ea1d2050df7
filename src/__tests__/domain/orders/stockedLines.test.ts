import { moveLineToStock } from '@/domain/catalog/production';
import { buildOrderQuote } from '@/domain/documents/quote';
import { getCalendarPeriod } from '@/domain/finance/period';
import { calculateFinanceSummary } from '@/domain/finance/summary';
import { moveOrder } from '@/domain/orders/moveOrder';
import { calculateOrderTotals } from '@/domain/orders/totals';
import { voidEntry } from '@/domain/stock/corrections';
import { findLineReceipt } from '@/domain/stock/productionRuns';
import { entry } from '../../../../test/support/records';
import { addOrderLine, buildPlaJob, NOW, openStockReplica } from '../../../../test/support/stock';

/** Costs 1.00, and belongs to no line. */
const logExtraUse = () => [entry('extra', 'pla', 'use', '50', { orderId: 'order', at: NOW })];

/** Line `a` costs 2, sells for 3 and is moved to stock. Line `b` costs 4 and sells for 6. */
async function runActions(...actions) {
  const replica = await openStockReplica();
  await replica.commit(addOrderLine('a', buildPlaJob('100')));
  await replica.commit(addOrderLine('b', buildPlaJob('200')));
  await replica.commit(moveLineToStock('a', null));
  for (const action of actions) {
    await replica.commit(action);
  }
  return replica;
}

function calculateMonthSummary({ records }) {
  return calculateFinanceSummary(records, getCalendarPeriod('month', NOW));
}

test('a line moved to stock is not due from the client', async () => {
  const { records } = await runActions();
  expect(calculateOrderTotals(records, 'order').balance.toDecimal()).toBe('6');
});

test('a line moved to stock is not on documents or the client page', async () => {
  const { records } = await runActions();
  expect(buildOrderQuote(records, 'order')).toMatchObject({
    lines: [{ name: 'b' }],
    totals: { total: '6' },
  });
});

test('voiding the move to stock makes the line due again', async () => {
  const replica = await runActions();
  await replica.commit(voidEntry(findLineReceipt(replica.records, 'a').id));
  expect(calculateOrderTotals(replica.records, 'order').balance.toDecimal()).toBe('9');
});

test('an extra use counts on the first line that is sold', async () => {
  const replica = await runActions(logExtraUse, moveOrder('order', 'delivered'));
  expect(calculateMonthSummary(replica).cost.toDecimal()).toBe('5');
});

test.each(['delivered', 'cancelled'])(
  'an extra use counts once on a %s order with every line in stock',
  async status => {
    const moveSecondLine = moveLineToStock('b', null);
    const replica = await runActions(logExtraUse, moveSecondLine, moveOrder('order', status));
    expect(calculateMonthSummary(replica).profit.toDecimal()).toBe('-1');
  },
);
