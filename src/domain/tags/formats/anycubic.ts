import { hasHexAt, parseHex } from '../bytes';
import { FixedLayout, NTAG_IMAGE_LENGTH } from '../fixedLayout';
import { EMPTY_SPOOL, type SpoolData, type TagCodec } from '../spoolData';

const MARKER_OFFSET = 16;
const CURRENT_MARKER = '7b006500';
const MARKERS = ['7b006400', CURRENT_MARKER];
const FACTORY_BRAND_CODE = 'AC';
const DIAMETER_SCALE = 100;

const FIELDS = {
  productCode: [20, 16],
  brand: [40, 16],
  type: [60, 16],
  color: [80, 4],
  nozzleTemperature: [96, 4],
  bedTemperature: [116, 4],
  diameter: [120, 2],
  lengthMeters: [122, 2],
  netGrams: [124, 2],
} as const;

/** Factory tags have a product code, and abbreviate or omit the brand. */
function readBrand(layout: FixedLayout): string {
  const brand = layout.readText(FIELDS.brand);
  const hasProductCode = layout.readText(FIELDS.productCode) !== '';
  const isFactoryTag = hasProductCode && (brand === '' || brand === FACTORY_BRAND_CODE);
  return isFactoryTag ? 'Anycubic' : brand;
}

function calculateLengthMeters({ netAmount, density, diameterMm }: SpoolData): number | null {
  if (netAmount === null || density === null || diameterMm === null) {
    return null;
  }
  const crossSectionMm2 = Math.PI * (diameterMm / 2) ** 2;
  return netAmount / density / crossSectionMm2;
}

export const anycubicCodec: TagCodec = {
  chipType: 'ntag',
  supportsResin: false,

  hasMarker: memory => MARKERS.some(marker => hasHexAt(memory, MARKER_OFFSET, marker)),

  decodeSpool(memory) {
    const layout = new FixedLayout(memory, 'littleEndian');
    return {
      ...EMPTY_SPOOL,
      type: layout.readText(FIELDS.type),
      brand: readBrand(layout),
      color: layout.readColor(FIELDS.color),
      netAmount: layout.readOptional(FIELDS.netGrams),
      diameterMm: layout.readOptional(FIELDS.diameter, DIAMETER_SCALE),
      nozzleTemperature: layout.readRange(FIELDS.nozzleTemperature),
      bedTemperature: layout.readRange(FIELDS.bedTemperature),
    };
  },

  encodeSpool(spool) {
    const image = new Uint8Array(NTAG_IMAGE_LENGTH);
    image.set(parseHex(CURRENT_MARKER), MARKER_OFFSET);
    const layout = new FixedLayout(image, 'littleEndian');
    layout.writeText(FIELDS.type, spool.type);
    layout.writeText(FIELDS.brand, spool.brand);
    layout.writeColor(FIELDS.color, spool.color);
    layout.writeUnsigned(FIELDS.netGrams, spool.netAmount);
    layout.writeUnsigned(FIELDS.diameter, spool.diameterMm, DIAMETER_SCALE);
    layout.writeUnsigned(FIELDS.lengthMeters, calculateLengthMeters(spool));
    layout.writeRange(FIELDS.nozzleTemperature, spool.nozzleTemperature);
    layout.writeRange(FIELDS.bedTemperature, spool.bedTemperature);
    return image;
  },
};
