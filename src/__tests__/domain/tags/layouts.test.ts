import { formatHex, parseHex } from '@/domain/tags/bytes';
import { decodeTagContent } from '@/domain/tags/tagContent';
import { encodeImage, PLA_SPOOL } from '../../../../test/support/spoolTags';

// These images are assembled from the published layouts, independently of the encoders.

function buildMemory(hexByOffset) {
  const memory = new Uint8Array(180);
  Object.entries(hexByOffset).forEach(([offset, hex]) => memory.set(parseHex(hex), Number(offset)));
  return memory;
}

const encodeAscii = text => Buffer.from(text).toString('hex');
const encodeLength = hex => formatHex([hex.length / 2]);
const decodeSpool = memory => decodeTagContent(memory).spool;

test('Anycubic stores little-endian numbers and an ABGR color', () => {
  const memory = buildMemory({
    16: '7b006400',
    20: encodeAscii('SKU-1'),
    60: encodeAscii('PETG'),
    80: 'ff332211',
    96: 'e6000401',
    120: 'af004a01ee02',
  });
  expect(decodeSpool(memory)).toMatchObject({
    brand: 'Anycubic',
    type: 'PETG',
    color: '#112233',
    nozzleTemperature: { min: 230, max: 260 },
    diameterMm: 1.75,
    netAmount: 750,
  });
});

test.each([
  ['retail', { 64: '36eeeeeeee', 72: '806984710101', 80: '112233ff', 92: '00af01f4' }, 'PETG-CF'],
  ['guide', { 16: '36eeeeeeee', 23: '00656683', 31: '11223300af01f4' }, 'ABS'],
  ['guide (ASCII)', { 16: '36eeeeeeee', 23: '504c4120', 31: '11223300af01f4' }, 'PLA'],
])('the Elegoo %s layout is read', (_layout, fields, type) => {
  expect(decodeSpool(buildMemory(fields))).toMatchObject({
    type,
    color: '#112233',
    netAmount: 500,
  });
});

test.each([
  ['kilograms', '00000223', { unit: 'g', netAmount: 2000 }],
  ['litres', '0000014f', { unit: 'ml', netAmount: 1000 }],
  ['metres', '00014a95', { netAmount: null }],
])('a TigerTag amount in %s is converted', (_unit, amountHex, expected) => {
  expect(decodeSpool(buildMemory({ 16: 'bc0fcb97', 36: amountHex }))).toMatchObject(expected);
});

describe('OpenPrintTag', () => {
  function buildTag(payload, { header = 'e1402701', firstRecord = '' } = {}) {
    const type = encodeAscii('application/vnd.openprinttag');
    const message = `${firstRecord}52${encodeLength(type)}${encodeLength(payload)}${type}${payload}`;
    return parseHex(`${header}03${encodeLength(message)}${message}fe`);
  }

  test.each([
    ['a URI record first', { firstRecord: '910102550461' }],
    ['padding and another TLV first', { header: 'e14027010000fd02aabb' }],
    ['an 8-byte capability container', { header: 'e240000100000100' }],
  ])('finds its record with %s', (_case, framing) => {
    expect(decodeSpool(buildTag('a0a10901', framing)).type).toBe('PETG');
  });

  test.each([
    ['actual weight before nominal', 'a0a2101903e8111903f4', { netAmount: 1012 }],
    ['a half float', 'a0a1181df93cf6', { density: 1.24 }],
    ['a single float', 'a0a1181efa40366666', { diameterMm: 2.85 }],
    ['an RGBA color', 'a0a1134411223380', { color: '#112233' }],
    ['text of indefinite length', 'a0bf0a7f61416142ffff', { name: 'AB' }],
    ['unknown nested values', 'a0a218c89fa101f5c120ff0903', { type: 'ABS' }],
    ['an explicit main offset', 'a100050000a10904', { type: 'ASA' }],
    ['consumed weight', 'a10208a1101903e8a1001864', { remainingAmount: 900 }],
    ['a damaged auxiliary section', 'a10208a1101903e8bf00', { netAmount: 1000 }],
  ])('reads %s', (_case, payload, expected) => {
    expect(decodeSpool(buildTag(payload))).toMatchObject(expected);
  });

  test.each([
    ['text longer than the tag', 'a0a10a7affffffff'],
    ['an array longer than the tag', 'a0a1019affffffff'],
    ['deep nesting', `a0a101${'81'.repeat(100)}00`],
  ])('refuses %s', (_case, payload) => {
    expect(() => decodeSpool(buildTag(payload))).toThrow('damaged');
  });

  test('frames a SLIX2 image as the specification requires', () => {
    const image = encodeImage('openprinttag');
    expect(formatHex(image.subarray(0, 14))).toBe('e140270103ff012fc21c0000010d');
  });

  test.each([160, 256, 264])('fills a tag of %d bytes', capacity => {
    const image = encodeImage('openprinttag', PLA_SPOOL, capacity);
    expect([image.length, decodeSpool(image)]).toEqual([capacity, PLA_SPOOL]);
  });
});
