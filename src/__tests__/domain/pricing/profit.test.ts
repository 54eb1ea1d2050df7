import { exact } from '@/domain/numbers/exact';
import { calculatePrice } from '@/domain/pricing/price';
import { calculateRequestedProfit, findMinimumListPrice } from '@/domain/pricing/profit';
import { buildFees, buildInput } from '../../../../test/support/pricing';

const COST = exact(4);
const PROFIT = exact(2);

test.each([
  ['markup', '50', '2'],
  ['targetProfit', '7.5', '7.5'],
  ['manual', '9', undefined],
])('the mode %s with the value %s requests a profit of %s', (mode, value, expected) => {
  const input = buildInput({ pricing: { mode, value } });
  expect(calculateRequestedProfit(input, COST)?.toDecimal()).toBe(expected);
});

test.each([
  // 6.66 × 0.9 rounds to 5.99.
  ['a discount', { discountPct: '10' }, '6.67'],
  // 7.49 less its fee of 1.50 leaves 5.99.
  ['a percent fee', { fees: buildFees({ marketplacePct: '20' }) }, '7.5'],
  // 7 × 0.85 is 5.95.
  ['unit price rounding', { quantity: 7 }, '0.86'],
])('the minimum list price makes up for %s', (_, fields, expected) => {
  expect(findMinimumListPrice(PROFIT, COST, buildInput(fields)).toDecimal()).toBe(expected);
});

test.each([
  ['a full discount', { discountPct: '100' }],
  ['a fee that takes the whole price', { fees: buildFees({ marketplacePct: '100' }) }],
])('no list price earns a profit under %s', (_, fields) => {
  expect(findMinimumListPrice(PROFIT, COST, buildInput(fields))).toBeNull();
});

test('the profit is still earned when the search reaches its step limit', () => {
  const terms = buildInput({ fees: buildFees({ marketplacePct: '99.9999' }) });
  const listPrice = findMinimumListPrice(PROFIT, COST, terms);
  expect(calculatePrice(listPrice, COST, terms).profit.compare(PROFIT)).toBeGreaterThanOrEqual(0);
});
