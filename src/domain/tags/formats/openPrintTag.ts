import { decodeLatin1 } from '../../formats/bytes';
import { ByteReader, decodeText, encodeText, formatHex, parseHex } from '../bytes';
import { encodeCborMap, readCbor } from '../cbor';
import { findMaterialId } from '../materialTypes';
import { buildMimeImage, findMimePayload } from '../ndef';
import type { SpoolData, TagCodec, TemperatureRange } from '../spoolData';
import {
  AUXILIARY_KEYS,
  CLASS_IDS,
  MAIN_KEYS,
  MATERIAL_TYPES,
  META_KEYS,
} from './openPrintTagKeys';

const MIME_TYPE = 'application/vnd.openprinttag';
const DEFAULT_DIAMETER_MM = 1.75;
const MAX_NAME_LENGTH = 31;
const MAX_ABBREVIATION_LENGTH = 7;
/** A SLIX2 chip has 320 bytes, of which the last block is a counter. */
const MAX_IMAGE_LENGTH = 312;
/** The recommended 32-byte auxiliary region, padded to a block, and the terminator. */
const TRAILER_LENGTH = 36;
/** An upper bound for the capability container, the NDEF headers and the meta section. */
const MAX_HEADER_LENGTH = 48;

type Section = ReadonlyMap<unknown, unknown>;

function readSection(reader: ByteReader): Section {
  const section = readCbor(reader);
  if (!(section instanceof Map)) {
    throw new RangeError(`the section that ends at offset ${reader.offset} is not a CBOR map`);
  }
  return section;
}

/** Rounds to two decimals, because a half float stores 1.24 as 1.2402. */
function getNumber(section: Section, key: number): number | null {
  const value = section.get(key);
  if (typeof value !== 'number' || !Number.isFinite(value) || value < 0) {
    return null;
  }
  return Number(value.toFixed(2));
}

function getText(section: Section, key: number): string | null {
  const value = section.get(key);
  return typeof value === 'string' ? value : null;
}

function getRange(section: Section, minKey: number, maxKey: number): TemperatureRange | null {
  const min = getNumber(section, minKey);
  const max = getNumber(section, maxKey);
  return min === null || max === null ? null : { min, max };
}

function getColor(main: Section): string | null {
  const bytes = main.get(MAIN_KEYS.color);
  const isColor = bytes instanceof Uint8Array && bytes.length >= 3;
  return isColor ? `#${formatHex(bytes.subarray(0, 3))}` : null;
}

function getMaterialType(main: Section): string {
  const typeId = getNumber(main, MAIN_KEYS.materialType);
  const standardType = typeId === null ? undefined : MATERIAL_TYPES[typeId];
  return standardType ?? getText(main, MAIN_KEYS.abbreviation) ?? '';
}

/** Printers rewrite the auxiliary section, so damage to it must not hide the main section. */
function readConsumedGrams(payload: Uint8Array, meta: Section): number | null {
  const offset = getNumber(meta, META_KEYS.auxiliaryOffset);
  if (offset === null) {
    return null;
  }
  try {
    return getNumber(readSection(new ByteReader(payload, offset)), AUXILIARY_KEYS.consumedGrams);
  } catch {
    return null;
  }
}

function getAmounts(
  main: Section,
  consumedGrams: number | null,
): Pick<SpoolData, 'unit' | 'netAmount' | 'remainingAmount'> {
  const netGrams =
    getNumber(main, MAIN_KEYS.actualGrams) ?? getNumber(main, MAIN_KEYS.nominalGrams);
  const volumeMl = getNumber(main, MAIN_KEYS.containerVolumeMl);
  if (netGrams === null && volumeMl !== null) {
    return { unit: 'ml', netAmount: volumeMl, remainingAmount: null };
  }
  if (netGrams === null || consumedGrams === null) {
    return { unit: 'g', netAmount: netGrams, remainingAmount: null };
  }
  return { unit: 'g', netAmount: netGrams, remainingAmount: Math.max(0, netGrams - consumedGrams) };
}

function truncateText(text: string, maxLength: number): string {
  return decodeText(encodeText(text, maxLength));
}

/** Returns the free-text type to store beside `typeId`, or null if `typeId` has to suffice. */
function buildAbbreviation(type: string, typeId: number | null): string | null {
  const abbreviation = truncateText(type, MAX_ABBREVIATION_LENGTH);
  const isStandardType = typeId !== null && MATERIAL_TYPES[typeId] === type;
  return isStandardType || abbreviation !== type ? null : abbreviation;
}

function encodeMainSection(spool: SpoolData): Uint8Array {
  const typeId = spool.category === 'resin' ? null : findMaterialId(MATERIAL_TYPES, spool.type);
  const amountKey = spool.unit === 'g' ? MAIN_KEYS.nominalGrams : MAIN_KEYS.containerVolumeMl;
  return encodeCborMap([
    [MAIN_KEYS.materialClass, CLASS_IDS[spool.category]],
    [MAIN_KEYS.materialType, typeId],
    [MAIN_KEYS.abbreviation, buildAbbreviation(spool.type, typeId)],
    [MAIN_KEYS.name, truncateText(spool.name, MAX_NAME_LENGTH)],
    [MAIN_KEYS.brand, truncateText(spool.brand, MAX_NAME_LENGTH)],
    [amountKey, spool.netAmount],
    [MAIN_KEYS.emptySpoolGrams, spool.emptySpoolGrams],
    [MAIN_KEYS.color, spool.color === null ? null : parseHex(spool.color.slice(1))],
    [MAIN_KEYS.density, spool.density],
    [MAIN_KEYS.diameter, spool.diameterMm],
    [MAIN_KEYS.minNozzleTemperature, spool.nozzleTemperature?.min ?? null],
    [MAIN_KEYS.maxNozzleTemperature, spool.nozzleTemperature?.max ?? null],
    [MAIN_KEYS.minBedTemperature, spool.bedTemperature?.min ?? null],
    [MAIN_KEYS.maxBedTemperature, spool.bedTemperature?.max ?? null],
  ]);
}

function encodeAuxiliarySection({ unit, netAmount, remainingAmount }: SpoolData): Uint8Array {
  if (unit !== 'g' || netAmount === null || remainingAmount === null) {
    return encodeCborMap([]);
  }
  return encodeCborMap([[AUXILIARY_KEYS.consumedGrams, netAmount - remainingAmount]]);
}

export const openPrintTagCodec: TagCodec = {
  chipType: 'iso15693',
  supportsResin: true,

  hasMarker: memory => decodeLatin1(memory).toLowerCase().includes(MIME_TYPE),

  decodeSpool(memory) {
    const payload = findMimePayload(memory, MIME_TYPE);
    if (!payload) {
      throw new RangeError(`memory has no NDEF record of type ${MIME_TYPE}`);
    }
    const metaReader = new ByteReader(payload);
    const meta = readSection(metaReader);
    const mainOffset = getNumber(meta, META_KEYS.mainOffset) ?? metaReader.offset;
    const main = readSection(new ByteReader(payload, mainOffset));
    const isResin = getNumber(main, MAIN_KEYS.materialClass) === CLASS_IDS.resin;
    const defaultDiameterMm = isResin ? null : DEFAULT_DIAMETER_MM;
    return {
      ...getAmounts(main, readConsumedGrams(payload, meta)),
      category: isResin ? 'resin' : 'filament',
      type: getMaterialType(main),
      brand: getText(main, MAIN_KEYS.brand) ?? '',
      name: getText(main, MAIN_KEYS.name) ?? '',
      color: getColor(main),
      density: getNumber(main, MAIN_KEYS.density),
      emptySpoolGrams: getNumber(main, MAIN_KEYS.emptySpoolGrams),
      diameterMm: getNumber(main, MAIN_KEYS.diameter) ?? defaultDiameterMm,
      nozzleTemperature: getRange(
        main,
        MAIN_KEYS.minNozzleTemperature,
        MAIN_KEYS.maxNozzleTemperature,
      ),
      bedTemperature: getRange(main, MAIN_KEYS.minBedTemperature, MAIN_KEYS.maxBedTemperature),
    };
  },

  encodeSpool(spool, { capacity }) {
    const main = encodeMainSection(spool);
    const requiredLength = Math.ceil((MAX_HEADER_LENGTH + main.length + TRAILER_LENGTH) / 8) * 8;
    const availableLength = Math.floor(Math.min(capacity, MAX_IMAGE_LENGTH) / 8) * 8;
    const imageLength = Math.max(requiredLength, availableLength);
    const { image, payloadOffset } = buildMimeImage(imageLength, MIME_TYPE);

    const trailerOffset = imageLength - TRAILER_LENGTH;
    const meta = encodeCborMap([[META_KEYS.auxiliaryOffset, trailerOffset - payloadOffset]]);
    image.set(meta, payloadOffset);
    image.set(main, payloadOffset + meta.length);
    image.set(encodeAuxiliarySection(spool), trailerOffset);
    return image;
  },
};
