import type { OpenedFile } from '@/domain/files';
import { Refusal } from '@/domain/refusal';
import { matchColumns } from '@/domain/stockImport/columns';
import { parseSpools } from '@/domain/stockImport/parseSpools';
import { summarizeSpools } from '@/domain/stockImport/summarizeSpools';
import { readImportTable } from '@/domain/stockImport/table';
import { errorText } from '@/i18n/errorText';

export async function inspect(file: OpenedFile) {
  const table = await readImportTable(file);
  const mapping = matchColumns(table.headers);
  if (!mapping.weight) {
    throw new Refusal('stockImport:columns.weightMissing');
  }
  const { spools, rowErrors, ambiguousNumber, ambiguousDate } = parseSpools(table, { mapping });
  if (ambiguousNumber) {
    throw new Refusal('stockImport:ambiguity.number', { ...ambiguousNumber });
  }
  const { filamentGrams, resinMl, value } = summarizeSpools(spools, 2);
  return {
    batches: spools.length,
    qtyLeft: filamentGrams.plus(resinMl),
    valueLeft: value,
    problems: rowErrors.length,
    rowErrors: rowErrors.map(({ error }) => errorText(error)),
    ambiguousDate: ambiguousDate?.text,
    purchaseDays: spools.map(spool => spool.purchaseDay),
  };
}
