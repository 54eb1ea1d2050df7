import fc from 'fast-check';
import { getCalendarPeriod } from '@/domain/finance/period';
import { calculateFinanceSummary } from '@/domain/finance/summary';
import { sum } from '@/domain/numbers/exact';
import { RecordSet } from '@/domain/records/records';
import { generateWorkshop } from '../../../../dev/workshops/generate';
import {
  buildCost,
  buildDeliveredOrder,
  buildPayment,
  buildPrice,
  MID_MARCH,
} from '../../../../test/support/sales';
import { openReplica } from '../../../../test/support/store';

const MARCH_INDEX = 2;

// All amounts are integer cents, so the reference shares no arithmetic with the app.
const lineArbitrary = fc.record({
  net: fc.integer({ min: 1, max: 500_000 }),
  tax: fc.nat(100_000),
  taxKind: fc.constantFrom('share', 'included', 'added'),
  fees: fc.nat(50_000),
  cost: fc.nat(500_000),
});

const orderArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
  status: fc.constantFrom('delivered', 'delivered', 'ready', 'cancelled'),
  monthIndex: fc.integer({ min: MARCH_INDEX - 1, max: MARCH_INDEX + 1 }),
  refundPct: fc.oneof(fc.constant(0), fc.nat(100)),
});

function formatCents(cents) {
  return (cents / 100).toFixed(2);
}

function sumCents(lines, field) {
  return lines.reduce((total, line) => total + line[field], 0);
}

function calculateTotalCents({ lines }) {
  return sumCents(lines, 'net') + sumCents(lines, 'tax');
}

function calculateRefundCents(order) {
  return Math.floor((calculateTotalCents(order) * order.refundPct) / 100);
}

function buildChanges(order, index) {
  const lines = order.lines.map(({ net, tax, taxKind, fees, cost }) => ({
    price: buildPrice(formatCents(net + tax), {
      tax: formatCents(tax),
      taxKind,
      fees: formatCents(fees),
    }),
    cost: buildCost(formatCents(cost)),
  }));
  const statusAt = new Date(2025, order.monthIndex, 10).getTime();
  return [
    ...buildDeliveredOrder(index + 1, lines, { status: order.status, statusAt }),
    buildPayment(index + 1, 'payment', formatCents(calculateTotalCents(order))),
    buildPayment(index + 1, 'refund', formatCents(calculateRefundCents(order))),
  ];
}

function calculateExpectedCents(orders) {
  const expected = { total: 0, refunds: 0, vat: 0, revenue: 0, cost: 0, fees: 0, otherTax: 0 };
  for (const order of orders) {
    const total = calculateTotalCents(order);
    const refund = calculateRefundCents(order);
    const vatLines = order.lines.filter(line => line.taxKind !== 'share');
    const billedVat = sumCents(vatLines, 'tax');
    const vat = billedVat - Math.round((billedVat * refund) / total);
    expected.total += total;
    expected.refunds += refund;
    expected.vat += vat;
    expected.revenue += total - refund - vat;
    expected.cost += sumCents(order.lines, 'cost');
    expected.fees += sumCents(order.lines, 'fees');
    expected.otherTax += sumCents(order.lines, 'tax') - billedVat;
  }
  const profit = expected.revenue - expected.cost - expected.fees - expected.otherTax;
  return { ...expected, profit };
}

test('every figure equals a reference computed in integer cents', async () => {
  const property = fc.asyncProperty(
    fc.array(orderArbitrary, { minLength: 5, maxLength: 20 }),
    async orders => {
      const { records } = await openReplica(orders.flatMap(buildChanges));
      const marchOrders = orders.filter(
        order => order.status === 'delivered' && order.monthIndex === MARCH_INDEX,
      );

      const summary = calculateFinanceSummary(records, getCalendarPeriod('month', MID_MARCH));

      for (const [field, expectedCents] of Object.entries(calculateExpectedCents(marchOrders))) {
        expect([field, summary[field].times(100).toNumber()]).toEqual([field, expectedCents]);
      }
    },
  );
  await fc.assert(property);
});

test('the profits of twelve months add up to that of their year', () => {
  const records = new RecordSet();
  for (const { kind, row } of generateWorkshop('usual', 7, MID_MARCH)) {
    records.set(kind, row.id, row);
  }
  const year = getCalendarPeriod('year', MID_MARCH, -1);
  const months = Array.from({ length: 12 }, (_, offset) =>
    getCalendarPeriod('month', year.from, offset),
  );

  const monthlyProfits = months.map(month => calculateFinanceSummary(records, month).profit);

  expect(sum(monthlyProfits).toDecimal()).toBe(
    calculateFinanceSummary(records, year).profit.toDecimal(),
  );
});
