import { exact } from '@/domain/numbers/exact';
import { calculateWhatIfPrice, calculateWhatIfRange } from '@/domain/pricing/whatIf';
import { buildFees, buildInput } from '../../../../test/support/pricing';

const LIST_PRICE = exact(10);

test('break-even covers the fees as well as the cost', () => {
  const terms = buildInput({ fees: buildFees({ marketplacePct: '20' }) });
  expect(calculateWhatIfRange(LIST_PRICE, exact(4), terms).breakEvenPct).toBe(50);
});

test.each([
  ['1', { minPct: 0, maxPct: 150, breakEvenPct: 10 }],
  ['30', { minPct: 50, maxPct: 320, breakEvenPct: 300 }],
])('the range extends to break-even at a cost of %s', (cost, expected) => {
  expect(calculateWhatIfRange(LIST_PRICE, exact(cost), buildInput())).toMatchObject(expected);
});

test('break-even beyond ten times the list price is not marked', () => {
  expect(calculateWhatIfRange(LIST_PRICE, exact(500), buildInput()).breakEvenPct).toBeNull();
});

test('the previewed percentage replaces the discount', () => {
  const price = calculateWhatIfPrice(LIST_PRICE, 80, exact(4), buildInput({ discountPct: '10' }));
  expect(price.total.toDecimal()).toBe('8');
});
