import type { Tech } from '../records/calculationFields';
import type { Fields } from '../records/kinds';
import type { MachineType } from '../records/workshopFields';

/** The five types of machine, with filament and resin printers told apart. */
export const MACHINE_GROUPS = [
  'fdm',
  'sla',
  'dryer',
  'uvStation',
  'lamp',
  'ultrasonicBath',
] as const satisfies readonly (Tech | MachineType)[];

export type MachineGroup = (typeof MACHINE_GROUPS)[number];

export function isPrinterGroup(group: MachineGroup): group is Tech {
  return group === 'fdm' || group === 'sla';
}

export function groupOf({ type, tech }: Fields<'machine'>): MachineGroup {
  return type === 'printer' ? (tech ?? 'fdm') : type;
}

const USUAL_LIFETIME_HOURS = '5000';

/** A machine that is yet to be saved: its power may still be unknown. */
export type MachineDraft = Omit<Fields<'machine'>, 'watts'> & { watts: string | null };

export function blankMachine(group: MachineGroup, name = ''): MachineDraft {
  return {
    ...(isPrinterGroup(group) ? { type: 'printer', tech: group } : { type: group, tech: null }),
    name,
    brand: '',
    model: '',
    watts: null,
    wattsEstimated: false,
    lifetimeHours: USUAL_LIFETIME_HOURS,
    purchaseCost: null,
    upkeepPerHour: null,
    archived: false,
  };
}

/** A farm's second "Prusa MK4" becomes "Prusa MK4 #2". */
export function freeName(name: string, machines: readonly { name: string }[]): string {
  const taken = new Set(machines.map(machine => machine.name));
  let free = name;
  for (let number = 2; name !== '' && taken.has(free); number += 1) {
    free = `${name} #${number}`;
  }
  return free;
}
