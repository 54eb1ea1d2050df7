import type { Tech } from '../records/calculationFields';
import type { Fields, Row } from '../records/kinds';
import type { Records } from '../records/records';
import type { MachineType } from '../records/workshopFields';
import { byName, foldText, wordMatcher } from '../search';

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

export function groupOf({ type, tech }: MachineDraft): MachineGroup {
  return type === 'printer' ? (tech ?? 'fdm') : type;
}

const DEFAULT_LIFETIME_HOURS = '5000';

/** A machine that is yet to be saved: its power may still be unknown. */
export type MachineDraft = Omit<Fields<'machine'>, 'watts'> & { watts: string | null };

export function createBlankMachine(group: MachineGroup, name = ''): MachineDraft {
  return {
    ...(isPrinterGroup(group) ? { type: 'printer', tech: group } : { type: group, tech: null }),
    name,
    brand: '',
    model: '',
    watts: null,
    wattsEstimated: false,
    lifetimeHours: DEFAULT_LIFETIME_HOURS,
    purchaseCost: null,
    upkeepPerHour: null,
    archived: false,
  };
}

/** A farm's second "Prusa MK4" becomes "Prusa MK4 #2". */
export function findUniqueName(name: string, machines: readonly { name: string }[]): string {
  const existingNames = new Set(machines.map(machine => machine.name));
  let uniqueName = name;
  for (let number = 2; name !== '' && existingNames.has(uniqueName); number += 1) {
    uniqueName = `${name} #${number}`;
  }
  return uniqueName;
}

/** Returns every machine, in the order of `MACHINE_GROUPS` and by name within a group. */
export function listMachines(records: Records): Row<'machine'>[] {
  const machines = [...records.all('machine')].sort(byName);
  return MACHINE_GROUPS.flatMap(group => machines.filter(machine => groupOf(machine) === group));
}

export type MachineFilter = MachineGroup | 'all' | 'archived';

function isInFilter(machine: Row<'machine'>, filter: MachineFilter): boolean {
  if (machine.archived) {
    return filter === 'archived';
  }
  return filter === 'all' || filter === groupOf(machine);
}

export function filterMachines(
  machines: readonly Row<'machine'>[],
  filter: MachineFilter,
  query: string,
): Row<'machine'>[] {
  const hasQueryWords = wordMatcher(query);
  return machines
    .filter(machine => isInFilter(machine, filter))
    .filter(({ name, brand, model }) => hasQueryWords(foldText(`${name} ${brand} ${model}`)));
}
