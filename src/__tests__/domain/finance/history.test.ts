import { getCalendarPeriod } from '@/domain/finance/period';
import { calculateFinanceSummary } from '@/domain/finance/summary';
import { createOrderFromCalculation } from '@/domain/orders/createOrder';
import { setOrderStatus } from '@/domain/orders/status';
import { blankCalculation } from '@/domain/pricing/calculation';
import { create, remove, update } from '@/domain/records/change';
import { client, entry, item, printer, settings } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

/** Cost: material 10 + power 0.30 + wear 1.80 = 12.10. Price: 12.10 × 2 less 10 % = 21.78. */
async function openWorkshopWithDeliveredOrder() {
  const replica = await openReplica([
    settings({ kwhPrice: '0.3', markupPct: '100' }),
    client('cafe', { discountPct: '10' }),
    printer('mk4', { watts: '100', purchaseCost: '900', lifetimeHours: '5000' }),
    item('pla'),
    entry('spool', 'pla', 'receipt', '1000', { paid: '20', at: 1 }),
    create('template', 'vase', {
      ...blankCalculation(),
      clientId: 'cafe',
      printerId: 'mk4',
      seconds: '36000',
      'material:a': { itemId: 'pla', qty: '500' },
    }),
  ]);
  await replica.commit(createOrderFromCalculation('order1', { kind: 'template', id: 'vase' }));
  await replica.commit(setOrderStatus('order1', 'delivered'));
  return replica;
}

describe.each([
  ['archiving the client', update('client', 'cafe', { archived: true })],
  ['deleting the client', remove('client', 'cafe')],
  ["changing the client's discount", update('client', 'cafe', { discountPct: '50' })],
  ['archiving the printer', update('machine', 'mk4', { archived: true })],
  ['deleting the printer', remove('machine', 'mk4')],
  ["changing the printer's cost", update('machine', 'mk4', { purchaseCost: '5000' })],
  ['deleting the template', remove('template', 'vase')],
])('%s', (_title, change) => {
  test("keeps a past order's lines", async () => {
    const replica = await openWorkshopWithDeliveredOrder();

    await replica.commit(() => [change]);

    expect(replica.records.where('orderLine', 'orderId', 'order1')).toMatchObject([
      { job: { machines: [{ name: 'mk4' }] }, cost: { total: '12.1' }, price: { total: '21.78' } },
    ]);
  });

  test("keeps the month's figures", async () => {
    const replica = await openWorkshopWithDeliveredOrder();

    await replica.commit(() => [change]);

    const month = getCalendarPeriod('month', replica.records.get('order', 'order1').statusAt);
    const { revenue, cost, profit } = calculateFinanceSummary(replica.records, month);
    expect([revenue, cost, profit].map(amount => amount.toDecimal())).toEqual([
      '21.78',
      '12.1',
      '9.68',
    ]);
  });
});
