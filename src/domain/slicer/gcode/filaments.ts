import { READ_LIMITS } from '../../formats/limits';
import type { Metadata } from '../metadata';
import { countConfiguredSlots, readFilamentProperties } from '../settings';
import { createFilament, hasAmount, type Filament, type FilamentProperties } from '../slicerFile';
import { calculateFilamentVolumeCm3, DEFAULT_DIAMETER_MM } from '../units';
import { parsePositiveNumber, splitNumberList } from '../values';
import { readGriffinUsage, readLubanUsage, readMarlinUsage, readUltiGcodeUsage } from './curaUsage';
import {
  readIdeaMakerUsage,
  readKissSlicerUsage,
  readSimplify3dUsage,
  readTotalUsage,
} from './otherUsage';
import { readBambuUsage, readPrusaUsage, readSlic3rDevUsage, readSlic3rUsage } from './slic3rUsage';
import { ALL_SLOTS, type UsageEntry } from './usage';

// Forks and post-processors rewrite the banner, so a dialect is recognized by its keys.
const USAGE_READERS = [
  readPrusaUsage,
  readBambuUsage,
  readSlic3rUsage,
  readSlic3rDevUsage,
  readGriffinUsage,
  readUltiGcodeUsage,
  readLubanUsage,
  readIdeaMakerUsage,
  readSimplify3dUsage,
  readKissSlicerUsage,
  readMarlinUsage,
  readTotalUsage,
];

const PLASTIC_DENSITY = { min: 0.8, max: 2 };
const SPOOL_WEIGHT_STEP_GRAMS = 50;

function readUsage(metadata: Metadata): UsageEntry[] {
  for (const readEntries of USAGE_READERS) {
    const entries = readEntries(metadata).filter(hasAmount);
    if (entries.length > 0) {
      return entries.slice(0, READ_LIMITS.filamentCount);
    }
  }
  return [];
}

/** Returns the properties on which all configured slots agree, for usage whose slot is unknown. */
function readSharedProperties(metadata: Metadata): FilamentProperties {
  const slots = ALL_SLOTS.slice(0, countConfiguredSlots(metadata));
  const allProperties = slots.map(slot => readFilamentProperties(metadata, slot));
  function getSharedValue<Key extends keyof FilamentProperties>(key: Key) {
    const value = allProperties[0]?.[key] ?? null;
    return allProperties.every(properties => properties[key] === value) ? value : null;
  }
  return {
    type: getSharedValue('type'),
    profileName: getSharedValue('profileName'),
    color: getSharedValue('color'),
    diameterMm: getSharedValue('diameterMm'),
    density: getSharedValue('density'),
  };
}

/**
 * Cura forks write "Filament Weight" for either the print or the whole spool. Returns it only if
 * it is no round spool size and agrees with the filament's length.
 */
function readPrintWeight(metadata: Metadata, filament: Filament): number | null {
  const weights = splitNumberList(metadata.getValue('filament weight'));
  const grams = parsePositiveNumber(weights[filament.slot - 1]);
  if (grams === null || filament.lengthMm === null || grams % SPOOL_WEIGHT_STEP_GRAMS === 0) {
    return null;
  }
  const diameterMm = filament.diameterMm ?? DEFAULT_DIAMETER_MM;
  const density = grams / calculateFilamentVolumeCm3(filament.lengthMm, diameterMm);
  return density >= PLASTIC_DENSITY.min && density <= PLASTIC_DENSITY.max ? grams : null;
}

/** For a file that states no amounts, the materials alone are still worth keeping. */
function readFilamentsWithoutUsage(
  metadata: Metadata,
  selectedSlots: readonly number[],
): Filament[] {
  const slots = selectedSlots.length > 0 ? selectedSlots : [1];
  return slots
    .map(slot => createFilament({ ...readFilamentProperties(metadata, slot), slot }))
    .filter(filament => filament.type !== null);
}

/** Returns the slots of `usedCount` unnumbered usage entries, or an empty list if ambiguous. */
function inferSlots(metadata: Metadata, usedCount: number, selectedSlots: readonly number[]) {
  if (usedCount >= countConfiguredSlots(metadata)) {
    return ALL_SLOTS;
  }
  return selectedSlots.length === usedCount ? selectedSlots : [];
}

/** `selectedSlots` are the slots of the tool changes that were seen, in ascending order. */
export function readFilaments(metadata: Metadata, selectedSlots: readonly number[]): Filament[] {
  const usage = readUsage(metadata);
  if (usage.length === 0) {
    return readFilamentsWithoutUsage(metadata, selectedSlots);
  }
  const inferredSlots = inferSlots(metadata, usage.length, selectedSlots);
  return usage.map((entry, index) => {
    const slot = entry.slot ?? inferredSlots[index];
    const properties =
      slot === undefined ? readSharedProperties(metadata) : readFilamentProperties(metadata, slot);
    const filament = createFilament({ ...properties, ...entry, slot: slot ?? index + 1 });
    return { ...filament, grams: filament.grams ?? readPrintWeight(metadata, filament) };
  });
}
