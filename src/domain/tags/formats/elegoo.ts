import { Refusal } from '../../refusal';
import { decodeText, formatHex, hasHexAt, parseHex, sliceBytes } from '../bytes';
import { FixedLayout, NTAG_HEADER_LENGTH, NTAG_IMAGE_LENGTH } from '../fixedLayout';
import { findMaterialId } from '../materialTypes';
import { EMPTY_SPOOL, type SpoolData, type TagCodec } from '../spoolData';

// Retail tags and Elegoo's published guide use different layouts. Both are read; the retail
// layout is written.

const MARKER = '36eeeeeeee';
const RETAIL_MARKER_OFFSET = 64;
const GUIDE_MARKER_OFFSET = 16;
const EMPTY_NDEF_MESSAGE = '0300fe';
const BRAND = 'Elegoo';
const DIAMETER_SCALE = 100;

const RETAIL_FIELDS = {
  polymer: [72, 4],
  subtypeId: [76, 2],
  color: [80, 4],
  nozzleTemperature: [84, 4],
  diameter: [92, 2],
  netGrams: [94, 2],
} as const;

const GUIDE_FIELDS = {
  polymer: [23, 4],
  color: [31, 3],
  diameter: [34, 2],
  netGrams: [36, 2],
} as const;

/** The high byte of an id is the polymer and the low byte its variant, as ELG-RFID lists them. */
const SUBTYPES: Record<number, string> = {
  0x0000: 'PLA',
  0x0001: 'PLA+',
  0x0002: 'PLA Pro',
  0x0003: 'PLA Silk',
  0x0004: 'PLA-CF',
  0x0006: 'PLA Matte',
  0x0008: 'PLA Wood',
  0x0009: 'PLA Basic',
  0x000a: 'Rapid PLA+',
  0x000b: 'PLA Marble',
  0x000c: 'PLA Galaxy',
  0x0100: 'PETG',
  0x0101: 'PETG-CF',
  0x0102: 'PETG-GF',
  0x0103: 'PETG Pro',
  0x0104: 'PETG Translucent',
  0x0105: 'Rapid PETG',
  0x0200: 'ABS',
  0x0300: 'TPU',
  0x0301: 'TPU 95A',
  0x0302: 'Rapid TPU 95A',
  0x0400: 'PA',
  0x0500: 'CPE',
  0x0600: 'PC',
  0x0602: 'PC-FR',
  0x0700: 'PVA',
  0x0800: 'ASA',
  0x0900: 'BVOH',
  0x0a00: 'EVA',
  0x0b00: 'HIPS',
  0x0c00: 'PP',
  0x0d00: 'PPA',
  0x0e00: 'PPS',
};

function getPolymer(subtypeId: number): string {
  return SUBTYPES[subtypeId & 0xff00] ?? '';
}

/** Each letter's decimal ASCII code is stored as hex digits: "PLA" (80, 76, 65) is 00 80 76 65. */
function encodePolymer(polymer: string): Uint8Array {
  const digits = Array.from(polymer, letter => letter.charCodeAt(0)).join('');
  return parseHex(digits.padStart(8, '0'));
}

/** Also accepts plain ASCII, which the guide's examples use. */
function decodePolymer(bytes: Uint8Array): string {
  const letterBytes = bytes.filter(byte => byte !== 0);
  const letterCodes = Array.from(letterBytes, byte => Number(formatHex([byte])));
  const polymer = String.fromCharCode(...letterCodes);
  return /^[A-Z]+$/.test(polymer) ? polymer : decodeText(letterBytes);
}

function decodeRetailLayout(memory: Uint8Array): SpoolData {
  const layout = new FixedLayout(memory, 'bigEndian');
  const polymer = decodePolymer(sliceBytes(memory, ...RETAIL_FIELDS.polymer));
  const subtypeId = layout.readUnsigned(RETAIL_FIELDS.subtypeId);
  const subtype = getPolymer(subtypeId) === polymer ? SUBTYPES[subtypeId] : undefined;
  return {
    ...EMPTY_SPOOL,
    brand: BRAND,
    type: subtype ?? polymer,
    color: layout.readColor(RETAIL_FIELDS.color),
    netAmount: layout.readOptional(RETAIL_FIELDS.netGrams),
    diameterMm: layout.readOptional(RETAIL_FIELDS.diameter, DIAMETER_SCALE),
    nozzleTemperature: layout.readRange(RETAIL_FIELDS.nozzleTemperature),
  };
}

function decodeGuideLayout(memory: Uint8Array): SpoolData {
  const layout = new FixedLayout(memory, 'bigEndian');
  return {
    ...EMPTY_SPOOL,
    brand: BRAND,
    type: decodePolymer(sliceBytes(memory, ...GUIDE_FIELDS.polymer)),
    color: layout.readColor(GUIDE_FIELDS.color),
    netAmount: layout.readOptional(GUIDE_FIELDS.netGrams),
    diameterMm: layout.readOptional(GUIDE_FIELDS.diameter, DIAMETER_SCALE),
  };
}

export const elegooCodec: TagCodec = {
  chipType: 'ntag',
  supportsResin: false,

  hasMarker: memory =>
    [RETAIL_MARKER_OFFSET, GUIDE_MARKER_OFFSET].some(offset => hasHexAt(memory, offset, MARKER)),

  decodeSpool(memory) {
    const isRetailLayout = hasHexAt(memory, RETAIL_MARKER_OFFSET, MARKER);
    return isRetailLayout ? decodeRetailLayout(memory) : decodeGuideLayout(memory);
  },

  encodeSpool(spool) {
    const subtypeId = findMaterialId(SUBTYPES, spool.type);
    if (subtypeId === null) {
      throw new Refusal('tags:errors.unsupportedMaterial');
    }
    const image = new Uint8Array(NTAG_IMAGE_LENGTH);
    image.set(parseHex(EMPTY_NDEF_MESSAGE), NTAG_HEADER_LENGTH);
    image.set(parseHex(MARKER), RETAIL_MARKER_OFFSET);
    image.set(encodePolymer(getPolymer(subtypeId)), RETAIL_FIELDS.polymer[0]);
    const layout = new FixedLayout(image, 'bigEndian');
    layout.writeUnsigned(RETAIL_FIELDS.subtypeId, subtypeId);
    layout.writeColor(RETAIL_FIELDS.color, spool.color);
    layout.writeUnsigned(RETAIL_FIELDS.netGrams, spool.netAmount);
    layout.writeUnsigned(RETAIL_FIELDS.diameter, spool.diameterMm, DIAMETER_SCALE);
    layout.writeRange(RETAIL_FIELDS.nozzleTemperature, spool.nozzleTemperature);
    return image;
  },
};
