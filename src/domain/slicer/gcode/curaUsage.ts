import type { Metadata } from '../metadata';
import { CM3_PER_MM3, MM_PER_METER } from '../units';
import { parsePositiveNumber } from '../values';
import { ALL_SLOTS, type UsageEntry } from './usage';

const PLACEHOLDER = '6666';
const AMOUNT_WITH_UNIT = /\d{1,12}(?:[.,]\d{1,20})?(?:e[-+]\d+)? ?(?:mm3|mm|m)\b/g;

/** CuraEngine writes its header before slicing, and only Cura's frontend fills the values in. */
export function hasCuraPlaceholders(metadata: Metadata): boolean {
  const amount = metadata.getValue('filament used', 'material') ?? '';
  const hasRealAmount = amount !== PLACEHOLDER && /[1-9]/.test(amount.replace(/mm3/g, ''));
  return metadata.getValue('time') === PLACEHOLDER && !hasRealAmount;
}

function parseAmount(text: string): UsageEntry {
  if (text.endsWith('mm3')) {
    return { volumeCm3: parsePositiveNumber(text, CM3_PER_MM3) };
  }
  if (text.endsWith('mm')) {
    return { lengthMm: parsePositiveNumber(text) };
  }
  return { lengthMm: parsePositiveNumber(text, MM_PER_METER) };
}

/** Cura's Marlin flavors, Creality Print 4 and Kiri:Moto list an amount and a unit for each slot. */
export function readMarlinUsage(metadata: Metadata): UsageEntry[] {
  const amounts = metadata.getValue('filament used')?.toLowerCase().match(AMOUNT_WITH_UNIT) ?? [];
  return amounts.map((amount, index) => ({ slot: index + 1, ...parseAmount(amount) }));
}

export function readGriffinUsage(metadata: Metadata): UsageEntry[] {
  return ALL_SLOTS.map(slot => {
    const volumeMm3 = metadata.getValue(`extruder_train.${slot - 1}.material.volume_used`);
    return { slot, volumeCm3: parsePositiveNumber(volumeMm3, CM3_PER_MM3) };
  });
}

export function readUltiGcodeUsage(metadata: Metadata): UsageEntry[] {
  const isUltiGcode = metadata.getValue('flavor')?.toLowerCase() === 'ultigcode';
  if (!isUltiGcode || hasCuraPlaceholders(metadata)) {
    return [];
  }
  return ['material', 'material2'].map((key, index) => ({
    slot: index + 1,
    volumeCm3: parsePositiveNumber(metadata.getValue(key), CM3_PER_MM3),
  }));
}

/** The misspelled keys are Luban's own. */
export function readLubanUsage(metadata: Metadata): UsageEntry[] {
  const grams = parsePositiveNumber(metadata.getValue('matierial_weight'));
  const lengthMm = parsePositiveNumber(metadata.getValue('matierial_length'), MM_PER_METER);
  return [{ slot: 1, grams, lengthMm }];
}
