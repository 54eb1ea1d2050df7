import fc from 'fast-check';
import { Refusal } from '@/domain/refusal';
import { create } from '@/domain/records/change';
import { invalidField } from '@/domain/records/validate';
import { buildItemFields } from '@/domain/stock/items';
import { EMPTY_SPOOL, TAG_FORMATS } from '@/domain/tags/spoolData';
import { buildReceivePrefill } from '@/domain/tags/stockMapping';
import { decodeTagContent, listWritableFormats } from '@/domain/tags/tagContent';
import { createSpoolArbitrary, encodeImage, PLA_SPOOL } from '../../../../test/support/spoolTags';

/** Returns null for a `Refusal`; any other error fails the test. */
function tryDecode(memory) {
  try {
    return decodeTagContent(memory);
  } catch (error) {
    if (error instanceof Refusal) {
      return null;
    }
    throw error;
  }
}

describe.each(TAG_FORMATS)('%s', format => {
  test('decodes the values that were encoded', () => {
    fc.assert(
      fc.property(createSpoolArbitrary(format), spool => {
        expect(decodeTagContent(encodeImage(format, spool))).toEqual({ format, spool });
      }),
    );
  });

  test('a corrupted tag is refused or yields a valid stock item', () => {
    const corruptions = fc.array(fc.tuple(fc.nat(159), fc.nat(255)), {
      minLength: 1,
      maxLength: 12,
    });
    fc.assert(
      fc.property(createSpoolArbitrary(format), corruptions, (spool, replacements) => {
        const memory = encodeImage(format, spool);
        replacements.forEach(([offset, byte]) => memory.set([byte], offset));

        const prefill = buildReceivePrefill(tryDecode(memory)?.spool ?? EMPTY_SPOOL);

        const change = create('item', 'spool', buildItemFields(prefill.category, prefill));
        expect(invalidField(change)).toBeUndefined();
      }),
      { numRuns: 3000 },
    );
  });

  test('a truncated tag is refused or decodes to the same values', () => {
    const memory = encodeImage(format);
    const expected = decodeTagContent(memory);
    for (let length = 0; length < memory.length; length += 1) {
      expect([null, expected]).toContainEqual(tryDecode(memory.subarray(0, length)));
    }
  });
});

test.each(listWritableFormats('resin'))('%s stores a resin bottle in millilitres', format => {
  const bottle = { ...EMPTY_SPOOL, category: 'resin', unit: 'ml', netAmount: 500, name: 'Grey' };
  expect(decodeTagContent(encodeImage(format, bottle)).spool).toEqual(bottle);
});

test.each([
  ['openprinttag', 'Silk pla', 'PLA'],
  ['elegoo', 'petg cf', 'PETG-CF'],
  ['elegoo', 'ABS-GF', 'ABS'],
  ['tigertag', 'PLA Matte', 'PLA'],
])('%s stores type "%s" as %s', (format, type, expectedType) => {
  const memory = encodeImage(format, { ...PLA_SPOOL, type });
  expect(decodeTagContent(memory).spool.type).toBe(expectedType);
});

test.each(['elegoo', 'tigertag'])('%s refuses a type that it has no id for', format => {
  expect(() => encodeImage(format, { ...PLA_SPOOL, type: 'Wax' })).toThrow('unsupportedMaterial');
});

test('an amount that overflows its field is refused', () => {
  const spool = { ...PLA_SPOOL, netAmount: 70_000 };
  expect(() => encodeImage('anycubic', spool)).toThrow('valueTooLarge');
});

test('a long name is truncated at a character boundary', () => {
  const memory = encodeImage('tigertag', { ...PLA_SPOOL, name: '黑'.repeat(10) });
  expect(decodeTagContent(memory).spool.name).toBe('黑'.repeat(9));
});

test('memory with no known marker is refused', () => {
  expect(() => decodeTagContent(new Uint8Array(160).fill(7))).toThrow('unknownFormat');
});
