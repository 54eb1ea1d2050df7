import { Refusal } from '../../refusal';
import { hasHexAt, parseHex } from '../bytes';
import { FixedLayout, NTAG_HEADER_LENGTH, NTAG_IMAGE_LENGTH } from '../fixedLayout';
import { findId, findMaterialId } from '../materialTypes';
import { EMPTY_SPOOL, type SpoolData, type TagCodec } from '../spoolData';
// Ids from the TigerTag project's public database (CC0).
import ids from './tigerTagIds.json';

const MATERIALS: Record<number, string> = ids.materials;
const BRANDS: Record<number, string> = ids.brands;

const MARKERS = { standard: '5bf59264', plus: 'bc0fcb97', blank: '6c41a2e1' };
const CATEGORY_IDS = { filament: 142, resin: 173 };
const UNIT_IDS = { g: 21, ml: 48 };
const UNSPECIFIED_ID = 0xffff;
const NO_PRODUCT_ID = 0xffffffff;
const EPOCH_MS = Date.UTC(2000, 0, 1);

const DIAMETERS = [
  { id: 56, diameterMm: 1.75 },
  { id: 221, diameterMm: 2.85 },
];

/** `factor` converts a stored amount to `unit`. Lengths and areas have no stock unit. */
const UNITS: Record<number, { unit: SpoolData['unit']; factor: number }> = {
  10: { unit: 'g', factor: 0.001 },
  [UNIT_IDS.g]: { unit: 'g', factor: 1 },
  35: { unit: 'g', factor: 1000 },
  [UNIT_IDS.ml]: { unit: 'ml', factor: 1 },
  62: { unit: 'ml', factor: 10 },
  79: { unit: 'ml', factor: 1000 },
};

/** Offsets are relative to page 4. */
const FIELDS = {
  productId: [4, 4],
  materialId: [8, 2],
  categoryId: [12, 1],
  diameterId: [13, 1],
  brandId: [14, 2],
  color: [16, 4],
  netAmount: [20, 3],
  unitId: [23, 1],
  nozzleTemperature: [24, 4],
  bedTemperature: [30, 2],
  secondsSinceEpoch: [32, 4],
  name: [48, 28],
  remainingAmount: [76, 3],
} as const;

function createLayout(memory: Uint8Array): FixedLayout {
  return new FixedLayout(memory.subarray(NTAG_HEADER_LENGTH), 'bigEndian');
}

function readAmounts(layout: FixedLayout): Partial<SpoolData> {
  const conversion = UNITS[layout.readUnsigned(FIELDS.unitId)];
  const netAmount = layout.readOptional(FIELDS.netAmount);
  const remainingAmount = layout.readUnsigned(FIELDS.remainingAmount);
  if (!conversion || netAmount === null) {
    return {};
  }
  const { unit, factor } = conversion;
  // Zero is ambiguous between an empty spool and an unset field, and is treated as unset.
  const hasRemainingAmount = remainingAmount > 0;
  return {
    unit,
    netAmount: netAmount * factor,
    remainingAmount: hasRemainingAmount ? remainingAmount * factor : null,
  };
}

function getMaterialId({ type, category }: SpoolData): number {
  if (category === 'resin') {
    return findId(MATERIALS, type) ?? UNSPECIFIED_ID;
  }
  const materialId = findMaterialId(MATERIALS, type);
  if (materialId === null) {
    throw new Refusal('tags:errors.unsupportedMaterial');
  }
  return materialId;
}

/** True for a tag that was sold prepared for TigerTag and holds no spool yet. */
export function isBlankTigerTag(memory: Uint8Array): boolean {
  return hasHexAt(memory, NTAG_HEADER_LENGTH, MARKERS.blank);
}

export const tigerTagCodec: TagCodec = {
  chipType: 'ntag',
  supportsResin: true,

  hasMarker: memory =>
    [MARKERS.standard, MARKERS.plus].some(marker => hasHexAt(memory, NTAG_HEADER_LENGTH, marker)),

  decodeSpool(memory) {
    const layout = createLayout(memory);
    const spool: SpoolData = {
      ...EMPTY_SPOOL,
      ...readAmounts(layout),
      type: MATERIALS[layout.readUnsigned(FIELDS.materialId)] ?? '',
      brand: BRANDS[layout.readUnsigned(FIELDS.brandId)] ?? '',
      name: layout.readText(FIELDS.name),
      color: layout.readColor(FIELDS.color),
    };
    if (layout.readUnsigned(FIELDS.categoryId) === CATEGORY_IDS.resin) {
      // Resin tags reuse the diameter and temperature fields for mixing and washing settings.
      return { ...spool, category: 'resin' };
    }
    const diameterId = layout.readUnsigned(FIELDS.diameterId);
    return {
      ...spool,
      diameterMm: DIAMETERS.find(({ id }) => id === diameterId)?.diameterMm ?? null,
      nozzleTemperature: layout.readRange(FIELDS.nozzleTemperature),
      bedTemperature: layout.readRange(FIELDS.bedTemperature),
    };
  },

  encodeSpool(spool, { timestamp }) {
    const image = new Uint8Array(NTAG_IMAGE_LENGTH);
    image.set(parseHex(MARKERS.standard), NTAG_HEADER_LENGTH);
    const layout = createLayout(image);
    const diameter = DIAMETERS.find(({ diameterMm }) => diameterMm === spool.diameterMm);
    layout.writeUnsigned(FIELDS.productId, NO_PRODUCT_ID);
    layout.writeUnsigned(FIELDS.materialId, getMaterialId(spool));
    layout.writeUnsigned(FIELDS.categoryId, CATEGORY_IDS[spool.category]);
    layout.writeUnsigned(FIELDS.diameterId, diameter?.id ?? null);
    layout.writeUnsigned(FIELDS.brandId, findId(BRANDS, spool.brand) ?? UNSPECIFIED_ID);
    layout.writeColor(FIELDS.color, spool.color);
    layout.writeUnsigned(FIELDS.netAmount, spool.netAmount);
    layout.writeUnsigned(FIELDS.unitId, UNIT_IDS[spool.unit]);
    layout.writeRange(FIELDS.nozzleTemperature, spool.nozzleTemperature);
    layout.writeRange(FIELDS.bedTemperature, spool.bedTemperature);
    layout.writeUnsigned(FIELDS.secondsSinceEpoch, Math.max(0, timestamp - EPOCH_MS) / 1000);
    layout.writeText(FIELDS.name, spool.name);
    layout.writeUnsigned(FIELDS.remainingAmount, spool.remainingAmount);
    return image;
  },
};
