import fc from 'fast-check';
import { RULES } from '@/domain/numbers/rules';
import { readNumber } from '@/domain/numbers/typedNumber';

describe.each(['.', ','])('with the decimal mark "%s"', decimalMark => {
  test.each([
    ['1,24', 'g', '1.24'],
    ['1.24', 'g', '1.24'],
    ['12,5 g', 'g', '12.5'],
    ['1 234,50', 'money', '1234.5'],
    ['1\u202f234,50', 'money', '1234.5'],
    ['1,234.50', 'money', '1234.5'],
    ['1.234,50', 'money', '1234.5'],
    ['1’234.50', 'money', '1234.5'],
    ['1,234,567', 'money', '1234567'],
    ['12,34,567.8', 'money', '1234567.8'],
    ['0,125', 'money', '0.125'],
    ['.5', 'g', '0.5'],
    ['5.', 'g', '5'],
    [' 007 ', 'g', '7'],
    ['€ 12,-', 'money', '12'],
    ['12 eur', 'money', '12'],
    ['JPY 1200', 'money', '1200'],
    ['85 lei', 'money', '85'],
    ['1.5 KG', 'g', '1500'],
    ['0,5 l', 'ml', '500'],
    ['15 %', 'share', '15'],
    ['10 pcs', 'count', '10'],
    ['0.00005', 'g', '0.0001'],
    ['  ', 'g', null],
  ])('"%s" under the rule %s is %s', (text, ruleName, expected) => {
    expect(readNumber(text, decimalMark, RULES[ruleName])).toEqual({ value: expected });
  });

  test.each([
    ['1e', 'g', 'notNumber'],
    ['1e5', 'g', 'notNumber'],
    ['NaN', 'g', 'notNumber'],
    ['Infinity', 'money', 'notNumber'],
    ['1.2.3', 'g', 'notNumber'],
    ['1 2', 'g', 'notNumber'],
    ['1/2', 'g', 'notNumber'],
    ['-5', 'g', 'negative'],
    ['−0,5', 'money', 'negative'],
    ['10000001', 'g', 'tooLarge'],
    ['9'.repeat(60), 'money', 'tooLarge'],
    ['100.01', 'share', 'tooLarge'],
    ['100', 'failureShare', 'tooLarge'],
    ['2.5', 'count', 'notWhole'],
    ['0', 'count', 'notPositive'],
    ['12 ml', 'g', 'otherUnit'],
    ['12 g', 'ml', 'otherUnit'],
    ['5k', 'money', 'otherUnit'],
    ['25 cts', 'money', 'otherUnit'],
    ['80 mil', 'money', 'otherUnit'],
    ['300 min', 'lifetimeHours', 'otherUnit'],
  ])('"%s" under the rule %s is rejected as %s', (text, ruleName, expected) => {
    expect(readNumber(text, decimalMark, RULES[ruleName])).toEqual({ fault: expected });
  });
});

test.each([
  ['1,234', '.', '1234'],
  ['1,234', ',', '1.234'],
  ['1.234', '.', '1.234'],
  ['1.234', ',', '1234'],
])('the ambiguous "%s" with the decimal mark "%s" is %s', (text, decimalMark, expected) => {
  expect(readNumber(text, decimalMark, RULES.money)).toEqual({ value: expected });
});

test.each([
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-CH', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
])('any amount formatted for %s parses back to itself', (locale, decimalMark) => {
  const formatter = new Intl.NumberFormat(locale);
  fc.assert(
    fc.property(fc.nat(), thousandths => {
      const amount = thousandths / 1000;
      const result = readNumber(formatter.format(amount), decimalMark, RULES.money);
      expect(result).toEqual({ value: String(amount) });
    }),
  );
});

test('any text gives an error, a blank or a plain decimal', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,- ekg%') });
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(readNumber(text, '.', RULES.g).value ?? '0').toMatch(/^\d+(\.\d{1,4})?$/);
    }),
  );
});
