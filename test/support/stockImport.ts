import { matchColumns } from '@/domain/stockImport/columns';
import { parseSpools } from '@/domain/stockImport/parseSpools';
import { readImportTable } from '@/domain/stockImport/table';
import { createMemoryFile } from './memoryFile';

export async function parseImportText(text, options = {}) {
  const table = await readImportTable(createMemoryFile(text));
  return parseSpools(table, { mapping: matchColumns(table.headers), ...options });
}
