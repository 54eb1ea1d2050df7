import { getCalendarPeriod } from '@/domain/finance/period';
import { calculateRevenue } from '@/domain/finance/revenue';
import { settings } from '../../../../test/support/records';
import {
  buildDeliveredOrder,
  buildPayment,
  buildPrice,
  MID_MARCH,
} from '../../../../test/support/sales';
import { openReplica } from '../../../../test/support/store';

const MARCH = getCalendarPeriod('month', MID_MARCH);
const LINE_OF_100 = { price: buildPrice('100') };

async function calculateMarch(changes) {
  const { records } = await openReplica(changes);
  return calculateRevenue(records, MARCH);
}

test.each([
  ['the last millisecond of February', MARCH.from - 1, '0'],
  ['the first millisecond of March', MARCH.from, '100'],
  ['the last millisecond of March', MARCH.to - 1, '100'],
  ['the first millisecond of April', MARCH.to, '0'],
])('an order delivered in %s counts by that date', async (_title, statusAt, expected) => {
  const { revenue } = await calculateMarch(buildDeliveredOrder(1, [LINE_OF_100], { statusAt }));
  expect(revenue.toDecimal()).toBe(expected);
});

test.each(['new', 'quoted', 'inProgress', 'printing', 'ready', 'cancelled'])(
  'a paid order with status %s is not revenue',
  async status => {
    const { revenue } = await calculateMarch([
      ...buildDeliveredOrder(1, [LINE_OF_100], { status }),
      buildPayment(1, 'payment', '100'),
    ]);
    expect(revenue.toDecimal()).toBe('0');
  },
);

test.each([
  ['included', '100'],
  ['added', '100'],
  ['share', '120'],
])('120 with 20 of tax of kind %s is a revenue of %s', async (taxKind, expected) => {
  const price = buildPrice('120', { tax: '20', taxKind });
  const { revenue } = await calculateMarch(buildDeliveredOrder(1, [{ price }]));
  expect(revenue.toDecimal()).toBe(expected);
});

test.each([
  ['30', '15', '75'],
  ['0.03', '19.99', '99.98'],
  ['120', '0', '0'],
  ['125', '0', '0'],
])('refunding %s of 120 with 20 VAT leaves VAT %s and revenue %s', async (refund, ...expected) => {
  const { vat, revenue } = await calculateMarch([
    ...buildDeliveredOrder(1, [{ price: buildPrice('120', { tax: '20', taxKind: 'included' }) }]),
    buildPayment(1, 'payment', '120'),
    buildPayment(1, 'refund', refund),
  ]);
  expect([vat.toDecimal(), revenue.toDecimal()]).toEqual(expected);
});

test('a refund paid in a later month lowers the month of delivery', async () => {
  const { revenue } = await calculateMarch([
    ...buildDeliveredOrder(1, [LINE_OF_100]),
    buildPayment(1, 'payment', '100'),
    buildPayment(1, 'refund', '25', MARCH.to),
  ]);
  expect(revenue.toDecimal()).toBe('75');
});

test('returning an overpayment does not lower revenue', async () => {
  const { revenue } = await calculateMarch([
    ...buildDeliveredOrder(1, [LINE_OF_100]),
    buildPayment(1, 'advance', '30'),
    buildPayment(1, 'payment', '100'),
    buildPayment(1, 'refund', '30'),
  ]);
  expect(revenue.toDecimal()).toBe('100');
});

test('a tip is not revenue', async () => {
  const { revenue } = await calculateMarch([
    ...buildDeliveredOrder(1, [LINE_OF_100]),
    buildPayment(1, 'tip', '10'),
  ]);
  expect(revenue.toDecimal()).toBe('100');
});

test('an order with a line that has no price is reported', async () => {
  const { unpricedOrderCount } = await calculateMarch(
    buildDeliveredOrder(1, [LINE_OF_100, { price: null }]),
  );
  expect(unpricedOrderCount).toBe(1);
});

test.each(['EUR', 'JPY', 'KWD'])('changing the currency to %s keeps the amount', async currency => {
  const { revenue } = await calculateMarch([
    ...buildDeliveredOrder(1, [{ price: buildPrice('1234.56') }]),
    settings({ currency }),
  ]);
  expect(revenue.toDecimal()).toBe('1234.56');
});
