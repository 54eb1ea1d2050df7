import type { Metadata } from '../metadata';
import { CM3_PER_MM3, MM_PER_METER } from '../units';
import { parsePositiveNumber, splitNumberList } from '../values';
import { ALL_SLOTS, type UsageEntry } from './usage';

/** PrusaSlicer, SuperSlicer, OrcaSlicer and their forks list every slot up to the last used one. */
export function readPrusaUsage(metadata: Metadata): UsageEntry[] {
  const weights = splitNumberList(metadata.getValue('filament used [g]'));
  const lengths = splitNumberList(metadata.getValue('filament used [mm]'));
  const volumes = splitNumberList(metadata.getValue('filament used [cm3]'));
  return ALL_SLOTS.map((slot, index) => ({
    slot,
    grams: parsePositiveNumber(weights[index]),
    lengthMm: parsePositiveNumber(lengths[index]),
    volumeCm3: parsePositiveNumber(volumes[index]),
  }));
}

/** Bambu Studio lists only used slots. Recent versions number them under `filament`. */
export function readBambuUsage(metadata: Metadata): UsageEntry[] {
  const weights = splitNumberList(metadata.getValue('total filament weight [g]'));
  const lengths = splitNumberList(metadata.getValue('total filament length [mm]'));
  // The key says cm³, but the values are mm³.
  const volumes = splitNumberList(metadata.getValue('total filament volume [cm^3]'));
  const usedSlots = (metadata.getValue('filament') ?? '').split(/[,;]/).map(Number);
  return ALL_SLOTS.map((_, index) => ({
    slot: ALL_SLOTS.find(slot => slot === usedSlots[index]),
    grams: parsePositiveNumber(weights[index]),
    lengthMm: parsePositiveNumber(lengths[index]),
    volumeCm3: parsePositiveNumber(volumes[index], CM3_PER_MM3),
  }));
}

/** Slic3r writes "9mm (1cm3)" for each used slot, then its grams under the same key. */
export function readSlic3rUsage(metadata: Metadata): UsageEntry[] {
  const entries: UsageEntry[] = [];
  for (const value of metadata.getValues('filament used')) {
    const [, length, volume] = /^([\d.,]+) ?mm \(([\d.,]+) ?cm3\)/i.exec(value) ?? [];
    const lastEntry = entries[entries.length - 1];
    if (length !== undefined) {
      entries.push({
        lengthMm: parsePositiveNumber(length),
        volumeCm3: parsePositiveNumber(volume),
      });
    } else if (lastEntry && /^[\d.,]+ ?g?$/i.test(value)) {
      lastEntry.grams = parsePositiveNumber(value);
    }
  }
  return entries;
}

/** Slic3r 1.3.1 repeats one key per unit for each used slot. */
export function readSlic3rDevUsage(metadata: Metadata): UsageEntry[] {
  const volumes = metadata.getValues('filament_volume_cm3');
  const weights = metadata.getValues('filament mass_g');
  return metadata.getValues('filament_length_m').map((length, index) => ({
    lengthMm: parsePositiveNumber(length, MM_PER_METER),
    volumeCm3: parsePositiveNumber(volumes[index]),
    grams: parsePositiveNumber(weights[index]),
  }));
}
