import { currencyPlaces } from '@/domain/numbers/currency';

test.each([
  ['USD', 2],
  ['EUR', 2],
  ['JPY', 0],
  ['KRW', 0],
  ['KWD', 3],
])('%s has %i decimal places', (currency, expected) => {
  expect(currencyPlaces(currency)).toBe(expected);
});
