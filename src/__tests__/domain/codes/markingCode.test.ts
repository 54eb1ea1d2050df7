import { parseMarkingCode } from '@/domain/codes/markingCode';

const GTIN = '04600000012346';
const SIGNATURE = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopq=';

const parseScan = text => parseMarkingCode(text.replaceAll('<GS>', '\u001d'));

const VALID_CODES = [
  [`01${GTIN}21Ab3dE5gH7jK9m<GS>93Zx4Q`, 'Ab3dE5gH7jK9m'],
  [`<GS>01${GTIN}215Qw8Er<GS>93a1B2`, '5Qw8Er'],
  [`]d201${GTIN}21Ab3dE5gH7jK9m<GS>91EE10<GS>92${SIGNATURE}`, 'Ab3dE5gH7jK9m'],
  [`\u00e801${GTIN}21Ab3dE5gH7jK9m<GS>91EE10<GS>92${SIGNATURE}${SIGNATURE}`, 'Ab3dE5gH7jK9m'],
  [`01${GTIN}21a"<%&'?<GS>8005012500<GS>93Zx4Q`, `a"<%&'?`],
  [`01${GTIN}215Qw8Er<GS>93a1B2<GS>3103000500`, '5Qw8Er'],
  [`01${GTIN}21ABCDEF93ABCDE<GS>93Zx4Q`, 'ABCDEF93ABCDE'],
  [`01${GTIN}1726123121X1`, 'X1'],
];

test.each(VALID_CODES)('%s has serial %s', (scan, serial) => {
  expect(parseScan(scan)).toMatchObject({ gtin: GTIN, serial });
});

test.each(VALID_CODES)('%s has serial %s when the reader drops every separator', (scan, serial) => {
  expect(parseMarkingCode(scan.replaceAll('<GS>', ''))).toMatchObject({ gtin: GTIN, serial });
});

test.each([
  ['010460000001234721Ab3dE5gH7jK9m<GS>93Zx4Q', 'checkDigit'],
  [`01${GTIN}93Zx4Q`, 'serialMissing'],
  [`01${GTIN}21ABCDEFGHIJKLMNOPQRSTU<GS>93Zx4Q`, 'serialTooLong'],
  [`01${GTIN}21Ab c<GS>93Zx4Q`, 'serialInvalid'],
])('%s is refused with %s', (scan, errorKey) => {
  expect(() => parseScan(scan)).toThrow(`scanner:errors.${errorKey}`);
});

test('a serial after a batch number is found', () => {
  expect(parseScan(`01${GTIN}10LOT21<GS>21S7`).serial).toBe('S7');
});

test('a 29-character pack code without identifiers is read', () => {
  expect(parseScan(`${GTIN}Ab3dE5gAAAAZx4Q`)).toMatchObject({ gtin: GTIN, serial: 'Ab3dE5g' });
});

test.each(['', '4600000012346', 'https://example.com/01'])('"%s" is not a marking code', text => {
  expect(parseScan(text)).toBeNull();
});
