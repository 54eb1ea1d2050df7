import {
  calculateHoursRun,
  calculateHoursSold,
  calculatePayback,
} from '@/domain/equipment/payback';
import { create, update } from '@/domain/records/change';
import { printer, settings } from '../../../../test/support/records';
import {
  buildCost,
  buildDeliveredOrder,
  buildJobOnMachines,
  buildPayment,
  buildPrice,
  MID_MARCH,
} from '../../../../test/support/sales';
import { openReplica } from '../../../../test/support/store';

const HOUR_MS = 3_600_000;

const MACHINES = [
  printer('mk4', { purchaseCost: '800' }),
  printer('xl'),
  printer('dryer', { type: 'dryer', tech: null }),
];

/** Profit: 120 − 20 VAT − 6 fees − 40 cost = 54. */
const LINE = {
  job: buildJobOnMachines(['mk4', 'dryer']),
  price: buildPrice('120', { tax: '20', taxKind: 'included', fees: '6' }),
  cost: buildCost('40', { material: '35.5', wear: '4.5', wearByMachine: ['4', '0.5'] }),
};

async function openRecords(changes) {
  const replica = await openReplica(MACHINES);
  await replica.commit(() => changes);
  return replica.records;
}

async function getPayback(machineId, changes) {
  const records = await openRecords(changes);
  return calculatePayback(records, records.get('machine', machineId));
}

test('a printer earns the wear charged plus the profit on its delivered lines', async () => {
  const { earned } = await getPayback('mk4', buildDeliveredOrder(1, [LINE]));
  expect(earned.toDecimal()).toBe('58');
});

test('payback is the amount earned over the purchase cost', async () => {
  const { paybackPct } = await getPayback('mk4', buildDeliveredOrder(1, [LINE]));
  expect(paybackPct.toDecimal()).toBe('7.25');
});

test('another machine on the line earns only its wear', async () => {
  const { earned } = await getPayback('dryer', buildDeliveredOrder(1, [LINE]));
  expect(earned.toDecimal()).toBe('0.5');
});

test('earnings keep their cents after a change to yen', async () => {
  const changes = [...buildDeliveredOrder(1, [LINE]), settings({ currency: 'JPY' })];
  const { earned } = await getPayback('dryer', changes);
  expect(earned.toDecimal()).toBe('0.5');
});

test.each(['ready', 'cancelled'])('an order with status %s earns nothing', async status => {
  const { earned } = await getPayback('mk4', buildDeliveredOrder(1, [LINE], { status }));
  expect(earned.toDecimal()).toBe('0');
});

test("a line bears its order's refund in proportion to its total", async () => {
  const otherLine = { job: buildJobOnMachines(['xl']), price: buildPrice('360') };
  const { earned } = await getPayback('mk4', [
    ...buildDeliveredOrder(1, [LINE, otherLine]),
    buildPayment(1, 'payment', '480'),
    buildPayment(1, 'refund', '48'),
  ]);
  // A quarter of the refund is 12, of which 2 is VAT.
  expect(earned.toDecimal()).toBe('48');
});

test.each([
  ['cost', { cost: buildCost(null) }],
  ['price', { price: null }],
])('a line with an unknown %s is reported', async (_title, fields) => {
  const { unknownLineCount } = await getPayback(
    'mk4',
    buildDeliveredOrder(1, [LINE, { ...LINE, ...fields }]),
  );
  expect(unknownLineCount).toBe(1);
});

test.each([null, '0'])('a purchase cost of %s gives no payback', async purchaseCost => {
  const { paybackPct } = await getPayback('mk4', [update('machine', 'mk4', { purchaseCost })]);
  expect(paybackPct).toBeNull();
});

test.each([
  ['that is running', 1, {}, '1'],
  ['that has run out', 10, {}, '4'],
  ['that was stopped', 10, { state: 'cancelled', endedAt: MID_MARCH + HOUR_MS / 2 }, '0.5'],
])('a timer %s adds the time that has run', async (_title, hoursSinceStart, fields, expected) => {
  const timer = {
    orderId: null,
    machineId: 'mk4',
    startedAt: MID_MARCH,
    seconds: 4 * 3600,
    state: 'running',
    endedAt: null,
  };
  const records = await openRecords([create('printJob', 'timer', { ...timer, ...fields })]);
  const now = MID_MARCH + hoursSinceStart * HOUR_MS;
  expect(calculateHoursRun(records, records.get('machine', 'mk4'), now).toDecimal()).toBe(expected);
});

test('a machine without timers has run its hours on delivered lines', async () => {
  const records = await openRecords(buildDeliveredOrder(1, [LINE]));
  expect(calculateHoursRun(records, records.get('machine', 'dryer'), MID_MARCH).toDecimal()).toBe(
    '1',
  );
});

test('hours sold count the plate time once for each run', async () => {
  const job = buildJobOnMachines(['mk4'], '7200', { quantity: 10, piecesPerPlate: 4 });
  const records = await openRecords(buildDeliveredOrder(1, [{ ...LINE, job }]));
  expect(calculateHoursSold(records, 'mk4').toDecimal()).toBe('5');
});

test('a dryer earns no profit on a line without a printer', async () => {
  const line = { ...LINE, job: buildJobOnMachines(['dryer']) };
  const { profit } = await getPayback('dryer', buildDeliveredOrder(1, [line]));
  expect(profit.toDecimal()).toBe('0');
});
