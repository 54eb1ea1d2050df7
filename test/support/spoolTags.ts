import fc from 'fast-check';
import { EMPTY_SPOOL } from '@/domain/tags/spoolData';
import { CODECS } from '@/domain/tags/tagContent';

export const PLA_SPOOL = {
  ...EMPTY_SPOOL,
  type: 'PLA',
  color: '#112233',
  netAmount: 1000,
  diameterMm: 1.75,
  nozzleTemperature: { min: 190, max: 230 },
};

export function encodeImage(format, spool = PLA_SPOOL, capacity = 320) {
  return CODECS[format].encodeSpool(spool, { capacity, timestamp: Date.UTC(2025, 0, 1) });
}

function createText(maxBytes) {
  return fc
    .string({
      unit: fc.constantFrom('a', 'Z', '9', '+', ' ', 'ü', 'ж', '黑', '🧵'),
      maxLength: maxBytes,
    })
    .map(text => text.trim())
    .filter(text => Buffer.byteLength(text) <= maxBytes);
}

function createRange(limit) {
  const bound = fc.integer({ min: 1, max: limit });
  return fc.option(fc.record({ min: bound, max: bound }));
}

const color = fc.option(fc.nat(0xffffff).map(rgb => `#${rgb.toString(16).padStart(6, '0')}`));
const commonFields = {
  color,
  netAmount: fc.integer({ min: 100, max: 0xffff }),
  diameterMm: fc.constantFrom(1.75, 2.85),
  nozzleTemperature: createRange(500),
};
const namedFields = {
  bedTemperature: createRange(250),
  remainingAmount: fc.option(fc.integer({ min: 1, max: 100 })),
};

const STORABLE_FIELDS = {
  openprinttag: {
    ...commonFields,
    ...namedFields,
    type: fc.constantFrom('PLA', 'PETG', 'PA12', 'PEBA', 'EVA', 'Nylon'),
    brand: createText(31),
    name: createText(31),
    density: fc.option(fc.integer({ min: 50, max: 2500 }).map(hundredths => hundredths / 100)),
    emptySpoolGrams: fc.option(fc.nat(2000)),
  },
  anycubic: {
    ...commonFields,
    type: createText(16),
    brand: createText(16),
    bedTemperature: createRange(250),
  },
  elegoo: {
    ...commonFields,
    type: fc.constantFrom('PLA', 'PLA+', 'PETG-CF', 'TPU 95A', 'PA', 'HIPS', 'PPS'),
    brand: fc.constant('Elegoo'),
  },
  tigertag: {
    ...commonFields,
    ...namedFields,
    type: fc.constantFrom('PLA', 'PLA+', 'PETG HF', 'PA6-CF', 'PC-ABS'),
    brand: fc.constantFrom('', 'eSUN', 'Bambu Lab', 'Proto-Pasta'),
    name: createText(28),
  },
};

/** Generates filament spools that use only the fields and values `format` can store. */
export function createSpoolArbitrary(format) {
  return fc.record(STORABLE_FIELDS[format]).map(fields => ({ ...EMPTY_SPOOL, ...fields }));
}
