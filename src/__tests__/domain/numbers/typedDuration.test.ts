import fc from 'fast-check';
import { parseMinutes, readDuration } from '@/domain/numbers/typedDuration';

test.each([
  ['1.5', '5400'],
  ['1,5', '5400'],
  ['1:30', '5400'],
  ['1h 30m', '5400'],
  ['1h30', '5400'],
  ['1 Hour, 30 Minutes', '5400'],
  ['90 min', '5400'],
  ['1:30:15', '5415'],
  ['26:05', '93900'],
  ['1d 2h 3m 4s', '93784'],
  ['1:', '3600'],
  ['0', '0'],
  ['', null],
])('"%s" is %s seconds', (text, expected) => {
  expect(readDuration(text, '.')).toEqual({ value: expected });
});

test.each([
  ['1e', 'notTime'],
  ['soon', 'notTime'],
  ['1:75', 'notTime'],
  ['1 30', 'notTime'],
  ['30m 1h', 'notTime'],
  ['1h 2h', 'notTime'],
  ['-1', 'negative'],
  ['10001', 'tooLarge'],
])('"%s" is rejected as %s', (text, expected) => {
  expect(readDuration(text, '.')).toEqual({ fault: expected });
});

test.each(['90', '90 min', '1,5 h', '1:30', '1h 30m'])('"%s" is 90 minutes of labor', text => {
  expect(parseMinutes(text, '.')).toEqual({ value: '90' });
});

test.each([
  ['1e', 'notTime'],
  ['-5', 'negative'],
  ['100001', 'tooLarge'],
  ['2000 h', 'tooLarge'],
])('"%s" minutes of labor is rejected as %s', (text, expected) => {
  expect(parseMinutes(text, '.')).toEqual({ fault: expected });
});

test('any text gives an error, a blank or a plain decimal', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789.,:- hms') });
  fc.assert(
    fc.property(textArbitrary, text => {
      expect(readDuration(text, '.').value ?? '0').toMatch(/^\d+(\.\d{1,4})?$/);
    }),
  );
});
