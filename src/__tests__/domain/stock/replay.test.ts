import { replayLedger } from '@/domain/stock/replay';

/** Entries take effect in list order unless they set `at`. */
function replayEntries(entries, decimalPlaces = 2) {
  const ledger = entries.map((entry, index) => ({
    id: `e${index}`,
    created: `c${index}`,
    at: index,
    ...entry,
  }));
  return replayLedger(ledger, decimalPlaces);
}

const buildReceipt = (qty, paid, fields = {}) => ({ type: 'receipt', qty, paid, ...fields });
const buildUse = (qty, fields = {}) => ({ type: 'use', qty, ...fields });
const buildCount = (qty, fields = {}) => ({ type: 'count', qty, ...fields });
const listCosts = stock =>
  stock.movements.filter(({ taken }) => taken).map(({ taken }) => taken.cost?.toDecimal() ?? null);

describe('two 1 kg batches at 20 and 30, with 1.5 kg used', () => {
  const stock = replayEntries([buildReceipt(1000, 20), buildReceipt(1000, 30), buildUse(1500)]);

  test('the use costs 35', () => {
    expect(listCosts(stock)).toEqual(['35']);
  });

  test('the remainder is half of the batch at 30', () => {
    expect([stock.qtyLeft.toDecimal(), stock.valueLeft.toDecimal()]).toEqual(['500', '15']);
  });
});

test.each([
  [2, ['3.33', '3.34', '3.33']],
  [0, ['3', '4', '3']],
  [3, ['3.333', '3.334', '3.333']],
])('draws add up to what was paid in a currency with %i decimals', (decimalPlaces, expected) => {
  const entries = [buildReceipt(3, 10), buildUse(1), buildUse(1), buildUse(1)];
  expect(listCosts(replayEntries(entries, decimalPlaces))).toEqual(expected);
});

test('shipping is part of the cost of a batch', () => {
  expect(
    listCosts(replayEntries([buildReceipt(1000, 20, { shipping: 5 }), buildUse(200)])),
  ).toEqual(['5']);
});

test('a part-used spool keeps its cost per gram', () => {
  const stock = replayEntries([buildReceipt(1000, 20, { usedBefore: 750 })]);
  expect(stock.valueLeft.toDecimal()).toBe('5');
});

test('a shortage is an estimate at the newest price', () => {
  const stock = replayEntries([buildReceipt(100, 2), buildReceipt(100, 3), buildUse(300)]);
  const { shortageCost, estimated } = stock.movements[2].taken;
  expect([shortageCost.toDecimal(), estimated]).toEqual(['3', true]);
});

test('a receipt after a shortage is not reduced', () => {
  const stock = replayEntries([buildUse(300), buildReceipt(1000, 20)]);
  expect(stock.qtyLeft.toDecimal()).toBe('1000');
});

test('an unpriced batch is an estimate at the newest known price', () => {
  const stock = replayEntries([buildReceipt(1000, 20), buildReceipt(500, null)]);
  const { total, estimated } = stock.lots[1].batch;
  expect([total.toDecimal(), estimated]).toEqual(['10', true]);
});

test('the cost is null if no batch has a price', () => {
  expect(listCosts(replayEntries([buildReceipt(1000, null), buildUse(10)]))).toEqual([null]);
});

test('a free batch costs zero', () => {
  expect(listCosts(replayEntries([buildReceipt(1000, 0), buildUse(10)]))).toEqual(['0']);
});

test('the loss of a count is drawn from the oldest batch', () => {
  const entries = [buildReceipt(1000, 20), buildReceipt(1000, 30), buildCount(1900)];
  expect(listCosts(replayEntries(entries))).toEqual(['2']);
});

test('the gain of a count enters at the newest price', () => {
  const stock = replayEntries([buildReceipt(1000, 20), buildReceipt(1000, 30), buildCount(2100)]);
  expect(stock.valueLeft.toDecimal()).toBe('53');
});

test('a late use dated before a count does not count twice', () => {
  const entries = [buildReceipt(1000, 20), buildCount(800, { at: 9 }), buildUse(200, { at: 5 })];
  expect(replayEntries(entries).qtyLeft.toDecimal()).toBe('800');
});

test('entries with the same timestamp replay in order of creation', () => {
  const entries = [
    buildUse(100, { at: 0, created: 'b' }),
    buildReceipt(1000, 20, { at: 0, created: 'a' }),
  ];
  expect(replayEntries(entries).qtyLeft.toDecimal()).toBe('900');
});
