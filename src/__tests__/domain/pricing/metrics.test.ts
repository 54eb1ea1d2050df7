import { exact } from '@/domain/numbers/exact';
import {
  calculateMarginPct,
  calculatePrintSeconds,
  calculateProfitPerHour,
  calculateQuantityTiers,
} from '@/domain/pricing/metrics';
import { buildInput } from '../../../../test/support/pricing';

const PRICE = { total: exact(120), tax: exact(20), profit: exact(30) };

test.each([
  ['share', '25'],
  ['included', '30'],
  ['added', '30'],
])('the margin with a tax of the kind "%s" is %s', (taxKind, expected) => {
  expect(calculateMarginPct(PRICE, taxKind).toDecimal()).toBe(expected);
});

test('a price of 0 has no margin', () => {
  expect(calculateMarginPct({ ...PRICE, total: exact(0) }, 'share')).toBeNull();
});

test('profit per hour counts the printer time of every run', () => {
  const printSeconds = calculatePrintSeconds({ quantity: 10, piecesPerPlate: 4 }, '14400');
  expect(calculateProfitPerHour(PRICE, printSeconds).toDecimal()).toBe('3');
});

test('a print time of 0 has no profit per hour', () => {
  expect(calculateProfitPerHour(PRICE, exact(0))).toBeNull();
});

test('quantity tiers spread per-order costs and reach later batches', () => {
  const input = buildInput({
    materials: [{ itemId: 'pla', qty: '20' }],
    labor: [{ kind: 'modeling', minutes: '60', rate: '30', per: 'order' }],
  });
  const unitPrices = calculateQuantityTiers(input).map(tier => tier.price.unitPrice.toDecimal());
  // The costs are 30.40, 34, 50 and 80.
  expect(unitPrices).toEqual(['45.6', '5.1', '1.5', '1.2']);
});
