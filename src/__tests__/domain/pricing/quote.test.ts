import { buildCalculationLine } from '@/domain/orders/lines';
import { blankCalculation, jobOf } from '@/domain/pricing/calculation';
import { freezeMoney } from '@/domain/pricing/freeze';
import { buildQuote } from '@/domain/pricing/quote';
import { create, update } from '@/domain/records/change';
import {
  buildCalculation,
  buildDraftChange,
  WORKSHOP_CHANGES,
} from '../../../../test/support/calculator';
import { buildFees } from '../../../../test/support/pricing';
import { client, entry, settings, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const UNPRICED_RECEIPT = update('entry', 'receipt1', { paid: null });
const NO_TARIFF = settings({ kwhPrice: null });

async function openRecords(changes) {
  const replica = await openReplica(WORKSHOP_CHANGES);
  await replica.commit(() => changes);
  return replica.records;
}

async function quoteCalculation(fields, changes = [], canSeeMoney = true) {
  return buildQuote(await openRecords(changes), buildCalculation(fields), canSeeMoney);
}

const listGapTypes = quote => quote.gaps.map(gap => gap.type);
const buildMaterial = line => ({ 'material:0': { itemId: 'pla', qty: '150', ...line } });
const buildExtra = line => ({
  'extra:a': { kind: 'packaging', per: 'order', itemId: null, qty: null, ...line },
});

test('a complete job has no gaps', async () => {
  expect((await quoteCalculation({})).gaps).toEqual([]);
});

test.each([
  ['printer', { printerId: null }],
  ['printer', { printerId: 'deleted' }],
  ['time', { seconds: null }],
  ['material', buildMaterial({ itemId: null })],
  ['unmatchedMaterial', buildMaterial({ itemId: null, unmatchedName: 'Generic PLA' })],
  ['mismatchedMaterial', { tech: 'sla' }],
  ['materialQty', buildMaterial({ qty: null })],
  ['estimatedQty', buildMaterial({ estimated: true })],
  ['shortage', { quantity: 7 }],
  ['machineLine', { 'machine:a': { machineId: null, seconds: '60' } }],
  ['machineLine', { 'machine:a': { machineId: 'mk4', seconds: null } }],
  ['extraLine', buildExtra({})],
  ['extraLine', buildExtra({ qty: '1' })],
  ['extraLine', buildExtra({ itemId: 'pla' })],
  ['laborRate', { 'labor:painting': { minutes: '5', per: 'piece' } }],
  ['deletedChannel', { channelId: 'deleted' }],
])('the gap "%s" is reported for the fields %j', async (expected, fields) => {
  expect(listGapTypes(await quoteCalculation(fields))).toEqual([expected]);
});

test.each([
  ['tariff', NO_TARIFF],
  ['purchaseCost', update('machine', 'mk4', { purchaseCost: null })],
  ['unpricedStock', UNPRICED_RECEIPT],
  ['estimatedPrice', entry('older', 'pla', 'receipt', '1000', { at: T0 - 1 })],
])('the gap "%s" is reported when the workshop lacks that amount', async (expected, change) => {
  expect(listGapTypes(await quoteCalculation({}, [change]))).toEqual([expected]);
});

test('omissions are listed before estimates', async () => {
  const quote = await quoteCalculation(buildMaterial({ estimated: true }), [NO_TARIFF]);
  expect(listGapTypes(quote)).toEqual(['tariff', 'estimatedQty']);
});

test('without "See money" only the gaps of plain fields are reported', async () => {
  const quote = await quoteCalculation({ quantity: 7 }, [NO_TARIFF, UNPRICED_RECEIPT], false);
  expect(listGapTypes(quote)).toEqual(['shortage']);
});

test('a blank calculation has no price', async () => {
  const quote = buildQuote(await openRecords([]), blankCalculation(), true);
  expect(quote).toMatchObject({ price: null, problem: 'emptyJob' });
});

test('a job whose every cost is missing has no price', async () => {
  const changes = [NO_TARIFF, update('machine', 'mk4', { purchaseCost: null })];
  const quote = await quoteCalculation(buildMaterial({ qty: null }), changes);
  expect(quote.problem).toBe('missingCost');
});

test('a manual price is not counted as profit while the cost is missing', async () => {
  const calculation = { ...blankCalculation(), pricing: { mode: 'manual', value: '10' } };
  expect(buildQuote(await openRecords([]), calculation, true).price.profit).toBeNull();
});

describe.each([
  ['no material', buildMaterial({ qty: null }), undefined],
  ['a material that was free', {}, '5'],
])('a job with %s on a printer that costs nothing', (_, fields, expectedTotal) => {
  const calculation = { ...fields, pricing: { mode: 'targetProfit', value: '5' } };
  const changes = [
    settings({ kwhPrice: '0' }),
    update('machine', 'mk4', { purchaseCost: '0' }),
    update('entry', 'receipt1', { paid: '0' }),
    buildDraftChange(calculation),
  ];

  test(`is quoted at ${expectedTotal}`, async () => {
    const { price } = await quoteCalculation(calculation, changes);
    expect(price?.total.toDecimal()).toBe(expectedTotal);
  });

  test(`is frozen at ${expectedTotal}`, async () => {
    const records = await openRecords(changes);
    const line = buildCalculationLine(records, { kind: 'draft', id: 'draft1' });
    expect(freezeMoney(records, line, null).price?.total).toBe(expectedTotal);
  });
});

test('a frozen cost records its omitted lines', async () => {
  const records = await openRecords([NO_TARIFF]);
  const job = jobOf(records, buildCalculation());
  expect(freezeMoney(records, { job, source: null }, null).cost.omitted).toEqual(['electricity']);
});

describe('the terms of a job that costs 4.00', () => {
  const regularClient = client('ada', { discountPct: '10' });
  const channel = create('channel', 'shop', {
    name: 'Shop',
    fees: buildFees({ marketplacePct: '10' }),
  });

  test.each([
    ['take the markup of the settings', {}, settings({ markupPct: '100' }), '4'],
    ['take the tax of the settings', {}, settings({ tax: { kind: 'share', pct: '5' } }), '1.7'],
    ['take the discount of the client', { clientId: 'ada' }, regularClient, '1.4'],
    ['prefer a typed discount', { clientId: 'ada', discountPct: '0' }, regularClient, '2'],
    ['take the fee of the channel', { channelId: 'shop' }, channel, '1.4'],
    ['prefer a typed fee', { channelId: 'shop', marketplacePct: '5' }, channel, '1.7'],
  ])('%s', async (_, fields, change, expectedProfit) => {
    const { price } = await quoteCalculation(fields, [change]);
    expect(price.profit.toDecimal()).toBe(expectedProfit);
  });
});
