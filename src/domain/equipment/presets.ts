import { foldText } from '../search';
import {
  createBlankMachine,
  MACHINE_GROUPS,
  type MachineDraft,
  type MachineGroup,
} from './machines';

type PresetRow = [brand: string, model: string, watts: number, basis?: 'published'];

// Average power while running, with PLA for filament printers. "published" marks
// the maker's own average; every other figure is shown as an estimate.
const PRESET_ROWS: Record<MachineGroup, PresetRow[]> = {
  fdm: [
    ['Bambu Lab', 'A1 mini', 80, 'published'],
    ['Bambu Lab', 'A1', 95, 'published'],
    ['Bambu Lab', 'P1P', 110, 'published'],
    ['Bambu Lab', 'P1S', 105, 'published'],
    ['Bambu Lab', 'P2S', 200, 'published'],
    ['Bambu Lab', 'X1 Carbon', 105, 'published'],
    ['Bambu Lab', 'X1E', 185, 'published'],
    ['Bambu Lab', 'H2S', 200, 'published'],
    ['Bambu Lab', 'H2D', 197, 'published'],
    ['Prusa', 'MK3S+', 80, 'published'],
    ['Prusa', 'MK4', 80, 'published'],
    ['Prusa', 'MK4S', 80, 'published'],
    ['Prusa', 'MINI+', 60],
    ['Prusa', 'CORE One', 90],
    ['Prusa', 'XL', 140],
    ['Creality', 'Ender-3 V2', 125],
    ['Creality', 'Ender-3 V3 SE', 100],
    ['Creality', 'Ender-3 V3 KE', 110],
    ['Creality', 'K1', 120],
    ['Creality', 'K1C', 120],
    ['Creality', 'K1 Max', 180],
    ['Creality', 'K2 Plus', 200],
    ['Elegoo', 'Neptune 4 Pro', 120],
    ['Elegoo', 'Centauri Carbon', 160],
    ['Anycubic', 'Kobra 3', 150],
    ['Anycubic', 'Kobra S1', 150],
    ['Flashforge', 'Adventurer 5M', 100],
    ['Qidi', 'Q1 Pro', 130],
    ['Sovol', 'SV06', 90],
    ['Voron', '2.4 (350 mm)', 200],
    ['', 'FDM printer, 300 mm bed', 190],
  ],
  sla: [
    ['Elegoo', 'Mars 4', 40],
    ['Elegoo', 'Mars 5', 40],
    ['Elegoo', 'Saturn 3', 60],
    ['Elegoo', 'Saturn 4 Ultra', 70],
    ['Anycubic', 'Photon Mono 2', 35],
    ['Anycubic', 'Photon Mono 4', 35],
    ['Anycubic', 'Photon Mono M5s', 60],
    ['Anycubic', 'Photon Mono M7', 60],
    ['Phrozen', 'Sonic Mini 8K', 40],
    ['Prusa', 'SL1S', 60],
    ['Formlabs', 'Form 3+', 65],
    ['Formlabs', 'Form 4', 150],
  ],
  dryer: [
    ['Sunlu', 'S2', 35],
    ['Sunlu', 'S4', 120],
    ['Creality', 'Space Pi', 60],
    ['Polymaker', 'PolyDryer', 45],
    ['Bambu Lab', 'AMS 2 Pro', 80],
  ],
  uvStation: [
    ['Elegoo', 'Mercury Plus', 35],
    ['Elegoo', 'Mercury XS', 35],
    ['Anycubic', 'Wash & Cure 3', 30],
    ['Formlabs', 'Form Wash', 20],
    ['Formlabs', 'Form Cure', 90],
  ],
  lamp: [
    ['', 'Small 405 nm lamp', 6],
    ['', 'Large 405 nm lamp', 20],
  ],
  ultrasonicBath: [
    ['', '2 L bath', 60],
    ['', '6 L bath', 180],
    ['', '6 L heated bath', 300],
  ],
};

interface Preset {
  group: MachineGroup;
  machine: MachineDraft;
}

export const PRESETS: readonly Preset[] = MACHINE_GROUPS.flatMap(group =>
  PRESET_ROWS[group].map(([brand, model, watts, basis]) => ({
    group,
    machine: {
      ...createBlankMachine(group, `${brand} ${model}`.trim()),
      brand,
      model,
      watts: String(watts),
      wattsEstimated: basis !== 'published',
    },
  })),
);

const splitWords = (text: string): string[] => foldText(text).match(/[a-z0-9]+/g) ?? [];

/** Joins every sequence of adjacent words, so that "Ender-3 V2" matches "ender3v2". */
function listWordSequences(text: string): Set<string> {
  const words = splitWords(text.slice(0, 200));
  return new Set(
    words.flatMap((_, from) => words.map((__, to) => words.slice(from, to + 1).join(''))),
  );
}

/** The preset that a slicer's name for a printer stands for, if any. */
export function presetNamed(name: string, groups: readonly MachineGroup[]): Preset | undefined {
  const sequences = listWordSequences(name);
  const hasBrand = ({ machine }: Preset) => sequences.has(splitWords(machine.brand)[0] ?? ' ');
  const joinedName = splitWords(name).join('');
  return PRESETS.filter(preset => {
    const model = splitWords(preset.machine.model).join('');
    // Without the brand, a word such as "mini" could belong to any maker.
    const isUnambiguous = hasBrand(preset) || joinedName.startsWith(model);
    return groups.includes(preset.group) && sequences.has(model) && isUnambiguous;
  }).sort((a, b) => b.machine.model.length - a.machine.model.length)[0];
}
