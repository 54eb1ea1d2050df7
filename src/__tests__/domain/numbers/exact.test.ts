import fc from 'fast-check';
import { exact, percent, sum, sumIfKnown } from '@/domain/numbers/exact';

const decimalArbitrary = fc
  .tuple(fc.bigInt({ min: -(10n ** 18n), max: 10n ** 18n }), fc.integer({ min: 0, max: 6 }))
  .map(([digits, decimalPlaces]) => exact(String(digits)).over(10 ** decimalPlaces));

test('0.1 plus 0.2 is exactly 0.3', () => {
  expect(exact(0.1).plus(0.2).compare('0.3')).toBe(0);
});

test('a division loses nothing before rounding', () => {
  expect(exact(1).over(3).times(3).compare(1)).toBe(0);
});

test('a negative divisor changes the sign', () => {
  expect(exact(1).over(-4).toDecimal()).toBe('-0.25');
});

test('a zero divisor throws a RangeError', () => {
  expect(() => exact(1).over('0.00')).toThrow(RangeError);
});

test('integers beyond 2^53 keep every digit', () => {
  expect(exact('9007199254740993').plus('0.01').toDecimal()).toBe('9007199254740993.01');
});

test('a number that prints with a negative exponent is converted exactly', () => {
  expect(exact(1.5e-7).toDecimal(8)).toBe('0.00000015');
});

test.each([
  ['1.005', 2, '1.01'],
  ['2.675', 2, '2.68'],
  ['1.00499', 2, '1.00'],
  ['2.5', 0, '3'],
  ['-1.005', 2, '-1.01'],
  ['-0.004', 2, '0.00'],
  ['0.0005', 3, '0.001'],
  ['99.995', 2, '100.00'],
  ['7', 2, '7.00'],
])('%s to %i decimal places is %s', (value, decimalPlaces, expected) => {
  expect(exact(value).toFixed(decimalPlaces)).toBe(expected);
});

test.each([
  ['100.00', '100'],
  ['0.000', '0'],
  ['1.50', '1.5'],
  ['0.1234567', '0.123457'],
])('%s is stored as %s', (value, expected) => {
  expect(exact(value).toDecimal()).toBe(expected);
});

test.each([
  ['2.01', '3'],
  ['2.00', '2'],
  ['-2.5', '-2'],
])('the ceiling of %s is %s', (value, expected) => {
  expect(exact(value).ceil().toDecimal()).toBe(expected);
});

test.each([
  ['1.10', '1.1', 0],
  ['1.09', '1.1', -1],
  ['-1', '-1.5', 1],
])('comparing %s with %s gives %i', (left, right, expected) => {
  expect(exact(left).compare(right)).toBe(expected);
});

test('percent converts 6.5 to 0.065', () => {
  expect(percent('6.5').toDecimal()).toBe('0.065');
});

test('10,000 cents sum to 100', () => {
  expect(sum(Array(10_000).fill('0.01')).toDecimal()).toBe('100');
});

test.each([null, undefined])('a sum with a %s part is unknown', unknownPart => {
  expect(sumIfKnown(['1', unknownPart])).toBeNull();
});

test('subtraction undoes addition', () => {
  fc.assert(
    fc.property(decimalArbitrary, decimalArbitrary, (left, right) => {
      expect(left.plus(right).minus(right).compare(left)).toBe(0);
    }),
  );
});

test('a value survives conversion to its stored form and back', () => {
  fc.assert(
    fc.property(decimalArbitrary, value => {
      expect(exact(value.toDecimal()).compare(value)).toBe(0);
    }),
  );
});
