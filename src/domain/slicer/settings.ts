import { RULES } from '../numbers/rules';
import type { Metadata } from './metadata';
import type { FilamentProperties } from './slicerFile';
import {
  parseColor,
  parseName,
  parsePositiveNumber,
  splitNumberList,
  splitTextList,
} from './values';

const MAX_DIAMETER_MM = 10;

/** The keys under which slicers store one property of a slot. */
interface PropertyKeys {
  /** The value lists all slots. */
  listKeys: string[];
  /** The key occurs once for each slot. */
  repeatedKeys?: string[];
  /** The key names the slot. */
  slotKeys?: string[];
}

function findSlotValue(
  metadata: Metadata,
  slot: number,
  splitList: (text: string | undefined) => string[],
  { listKeys, repeatedKeys = [], slotKeys = [] }: PropertyKeys,
): string | undefined {
  const lists = [
    ...listKeys.map(key => splitList(metadata.getLastValue(key))),
    ...repeatedKeys.map(key => metadata.getValues(key)),
  ];
  const list = lists.find(values => values.length > 0) ?? [];
  return list[slot - 1] ?? metadata.getValue(...slotKeys);
}

function getFlashPrintPrefix(slot: number): string {
  return slot === 1 ? 'right_extruder' : 'left_extruder';
}

function readType(metadata: Metadata, slot: number): string | null {
  // KISSlicer's "Material" is a type, while UltiGCode's is a volume.
  const isKissSlicer = metadata.getValue('fiber_dia_mm') !== undefined;
  const text = findSlotValue(metadata, slot, splitTextList, {
    listKeys: ['filament_type', 'filament type', 'material type', 'printmaterial'],
    repeatedKeys: isKissSlicer ? ['material'] : [],
    slotKeys: [
      `filament type #${slot}`,
      `${getFlashPrintPrefix(slot)}_material`,
      `nozzle_${slot - 1}_material`,
      `extruder ${slot - 1} material`,
    ],
  });
  return parseName(text);
}

function readProfileName(metadata: Metadata, slot: number): string | null {
  const text = findSlotValue(metadata, slot, splitTextList, {
    listKeys: ['filament_settings_id', 'filament_name', 'filament name', 'material name'],
    repeatedKeys: ['material_name'],
    slotKeys: [`filament name #${slot}`],
  });
  return parseProfileName(text);
}

/** Drops the printer or layer height that follows "@", as in "Generic PLA @BBL A1M". */
export function parseProfileName(text: string | undefined): string | null {
  return parseName(text?.split('@')[0]);
}

function isBambuFamily(metadata: Metadata): boolean {
  return metadata.getValue('sparse_infill_density', 'wall_loops') !== undefined;
}

function readColor(metadata: Metadata, slot: number): string | null {
  const readListedColor = (key: string) =>
    parseColor(findSlotValue(metadata, slot, splitTextList, { listKeys: [key] }));
  // PrusaSlicer displays the extruder's color. Bambu Studio and its forks leave that at a default.
  if (isBambuFamily(metadata)) {
    return readListedColor('filament_colour');
  }
  return readListedColor('extruder_colour') ?? readListedColor('filament_colour');
}

function readDiameter(metadata: Metadata, slot: number): number | null {
  const text = findSlotValue(metadata, slot, splitNumberList, {
    listKeys: ['filament_diameter', 'material diameter', 'filamentdiameters', 'filamentdiameter'],
    repeatedKeys: ['fiber_dia_mm'],
    slotKeys: [
      `filament diameter #${slot}`,
      `filament_diameter${slot - 1}`,
      `filament_diameter_mm_${slot - 1}`,
    ],
  });
  const diameterMm = parsePositiveNumber(text);
  return diameterMm !== null && diameterMm <= MAX_DIAMETER_MM ? diameterMm : null;
}

function readDensity(metadata: Metadata, slot: number): number | null {
  const text = findSlotValue(metadata, slot, splitNumberList, {
    listKeys: ['filament_density', 'material density', 'filamentdensities', 'filamentdensity'],
    slotKeys: [`${getFlashPrintPrefix(slot)}_material_density`],
  });
  const ideaMakerKgPerM3 = metadata.getValue(`filament density #${slot}`);
  const density = parsePositiveNumber(text) ?? parsePositiveNumber(ideaMakerKgPerM3, 0.001);
  return density !== null && density <= RULES.density.max ? density : null;
}

export function readFilamentProperties(metadata: Metadata, slot: number): FilamentProperties {
  return {
    type: readType(metadata, slot),
    profileName: readProfileName(metadata, slot),
    color: readColor(metadata, slot),
    diameterMm: readDiameter(metadata, slot),
    density: readDensity(metadata, slot),
  };
}

/** Returns 0 for slicers outside the Slic3r lineage. */
export function countConfiguredSlots(metadata: Metadata): number {
  return splitNumberList(metadata.getLastValue('filament_diameter')).length;
}

export function readPrinterName(metadata: Metadata): string | null {
  // PrusaSlicer's `printer_model` is a code such as "MK4IS", so its profile name reads better.
  const slic3rKeys = isBambuFamily(metadata)
    ? ['printer_model', 'printer_settings_id']
    : ['printer_settings_id', 'printer_model'];
  const otherKeys = [
    'target_machine.name',
    'machine name',
    'machine_type',
    'printer type',
    'printer',
    'machine',
    'profilename',
  ];
  return parseName(metadata.getValue(...slic3rKeys, ...otherKeys));
}

export function readInfillPct(metadata: Metadata): number | null {
  const infillPct = parseFloat(metadata.getValue('sparse_infill_density', 'fill_density') ?? '');
  return infillPct >= 0 && infillPct <= 100 ? infillPct : null;
}
