import type { Row } from '../records/kinds';
import { fieldsOf, latestStamp } from '../records/merge';
import type { Records } from '../records/records';
import { stampTime } from '../records/stamp';
import { foldText, wordMatcher } from '../search';
import { listCalculations, listMaterialLines, type CalculationKind } from './defaults';
import { isEmptyCalculation } from './drafts';

export interface CalculationEntry {
  row: Row<CalculationKind>;
  /** The names of its client, materials and printer. */
  relatedNames: string[];
  editedAt: number;
}

function buildEntry(records: Records, row: Row<CalculationKind>): CalculationEntry {
  const relatedRows = [
    records.get('client', row.clientId),
    ...listMaterialLines(row).map(([, line]) => records.get('item', line.itemId)),
    records.get('machine', row.printerId),
  ];
  const relatedNames = relatedRows.flatMap(relatedRow => relatedRow?.name ?? []);
  return { row, relatedNames, editedAt: stampTime(latestStamp(row)) };
}

/** Returns the records of `kind` that match `query`, newest first, without empty drafts. */
export function searchCalculations(
  records: Records,
  kind: CalculationKind,
  query: string,
): CalculationEntry[] {
  const isMatch = wordMatcher(query);
  return listCalculations(records, kind)
    .filter(row => kind === 'template' || !isEmptyCalculation(fieldsOf(row)))
    .map(row => buildEntry(records, row))
    .filter(({ row, relatedNames }) => isMatch(foldText([row.name, ...relatedNames].join(' '))));
}
