import type { Metadata } from '../metadata';
import { CM3_PER_MM3 } from '../units';
import { parsePositiveNumber } from '../values';
import { ALL_SLOTS, type UsageEntry } from './usage';

/** Simplify3D states one total for all tools. Version 5 renamed the keys. */
export function readSimplify3dUsage(metadata: Metadata): UsageEntry[] {
  const length = metadata.getValue('filament length', 'material length');
  if (length === undefined || !/^[\d.,]+\s*mm\b/i.test(length)) {
    return [];
  }
  const volumeMm3 = metadata.getValue('plastic volume', 'material volume');
  return [
    {
      slot: 1,
      grams: parsePositiveNumber(metadata.getValue('plastic weight', 'material weight')),
      lengthMm: parsePositiveNumber(length),
      volumeCm3: parsePositiveNumber(volumeMm3, CM3_PER_MM3),
    },
  ];
}

export function readIdeaMakerUsage(metadata: Metadata): UsageEntry[] {
  return ALL_SLOTS.map(slot => ({
    slot,
    lengthMm: parsePositiveNumber(metadata.getValue(`material#${slot} used`)),
  }));
}

/** KISSlicer writes "305.09 mm  (0.734 cm^3)" for each used extruder. */
export function readKissSlicerUsage(metadata: Metadata): UsageEntry[] {
  return ALL_SLOTS.map(slot => {
    const value = metadata.getValue(`ext ${slot}`, `ext #${slot}`) ?? '';
    const [, length, volume] = /^([\d.,]+)\s*mm\s*\(([\d.,]+)\s*cm/i.exec(value) ?? [];
    return { slot, lengthMm: parsePositiveNumber(length), volumeCm3: parsePositiveNumber(volume) };
  });
}

/** Single totals, as written by KISSlicer 1.1 and by some of IceSL's printer profiles. */
export function readTotalUsage(metadata: Metadata): UsageEntry[] {
  return [
    {
      slot: 1,
      grams: parsePositiveNumber(metadata.getValue('filament_used_g', 'total filament used [g]')),
      lengthMm: parsePositiveNumber(metadata.getValue('filament_used_mm')),
      volumeCm3: parsePositiveNumber(metadata.getValue('estimated build volume')),
    },
  ];
}
