import type { ExtraKind, LaborKind, Per, Tech } from '../records/calculationFields';
import { keyedEntries } from '../records/keyedEntries';
import type { Row } from '../records/kinds';
import { latestStamp } from '../records/merge';
import type { Records } from '../records/records';
import { blankCalculation, type Calculation } from './calculation';

export type CalculationKind = 'draft' | 'template';
export type MaterialLine = NonNullable<Calculation[`material:${string}`]>;

export const TECH_MATERIALS = {
  fdm: { category: 'filament', unit: 'g' },
  sla: { category: 'resin', unit: 'ml' },
} as const;

export const DEFAULT_PER: Record<LaborKind | ExtraKind, Per> = {
  operator: 'plate',
  modeling: 'order',
  painting: 'piece',
  consumables: 'piece',
  packaging: 'order',
  delivery: 'order',
};

// Sorts before every generated id.
const FIRST_LINE_KEY = '0';

const BLANK_MATERIAL_LINE: MaterialLine = { itemId: null, qty: null };

export function getMaterialLine(calculation: Calculation, lineKey: string): MaterialLine {
  return calculation[`material:${lineKey}`] ?? BLANK_MATERIAL_LINE;
}

/** Returns the material lines by key, or one blank line if `calculation` has none. */
export function listMaterialLines(calculation: Calculation): [string, MaterialLine][] {
  const lines = keyedEntries(calculation, 'material');
  return lines.length > 0 ? lines : [[FIRST_LINE_KEY, BLANK_MATERIAL_LINE]];
}

/** Returns the records of `kind`, most recently edited first. */
export function listCalculations(records: Records, kind: CalculationKind): Row<CalculationKind>[] {
  return records
    .all(kind)
    .map(row => ({ row, stamp: latestStamp(row) }))
    .sort((left, right) => (left.stamp < right.stamp ? 1 : -1))
    .map(({ row }) => row);
}

/** Returns the first of `recentIds` that is a candidate, else the only candidate, else null. */
function selectDefaultId(
  candidates: readonly { id: string; archived: boolean }[],
  recentIds: readonly (string | null)[],
): string | null {
  const activeIds = candidates.filter(row => !row.archived).map(row => row.id);
  if (activeIds.length === 1) {
    return activeIds[0] ?? null;
  }
  return recentIds.find(id => id !== null && activeIds.includes(id)) ?? null;
}

/** Returns the printer and the material that were last used with `tech`. */
export function findDefaultSelection(records: Records, tech: Tech) {
  const drafts = listCalculations(records, 'draft');
  const recentPrinterIds = drafts.map(draft => draft.printerId);
  const recentItemIds = drafts.flatMap(draft =>
    keyedEntries(draft, 'material').map(([, line]) => line.itemId),
  );
  const printers = records.where('machine', 'tech', tech);
  const items = records.where('item', 'category', TECH_MATERIALS[tech].category);
  return {
    printerId: selectDefaultId(printers, recentPrinterIds),
    itemId: selectDefaultId(items, recentItemIds),
  };
}

function findDefaultTech(records: Records): Tech {
  const [latestDraft] = listCalculations(records, 'draft');
  if (latestDraft) {
    return latestDraft.tech;
  }
  const hasPrinter = (tech: Tech) => records.where('machine', 'tech', tech).length > 0;
  return hasPrinter('sla') && !hasPrinter('fdm') ? 'sla' : 'fdm';
}

/** Returns `fields` over the defaults. Material lines in `fields` replace the default line. */
export function buildNewCalculation(
  records: Records,
  fields: Partial<Calculation> = {},
): Calculation {
  const tech = fields.tech ?? findDefaultTech(records);
  const { printerId, itemId } = findDefaultSelection(records, tech);
  const calculation: Calculation = { ...blankCalculation(tech), printerId, ...fields };
  if (keyedEntries(calculation, 'material').length === 0) {
    calculation[`material:${FIRST_LINE_KEY}`] = { itemId, qty: null };
  }
  return calculation;
}
