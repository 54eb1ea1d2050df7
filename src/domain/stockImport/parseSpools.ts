import type { DecimalMark } from '../numbers/typedNumber';
import { Refusal } from '../refusal';
import { detectDateOrder, isAmbiguousDate, type DateOrder } from './cellDates';
import { detectDecimalMark, isAmbiguousNumber } from './cellNumbers';
import type { ColumnMapping, ImportField } from './columns';
import { parseSpoolRow, type ImportedSpool } from './spoolRow';
import { getCell, type Cell, type ImportTable, type TableRow } from './table';

const NUMBER_FIELDS = ['weight', 'price', 'remaining', 'used', 'density', 'emptySpool'] as const;

export interface ImportOptions {
  mapping: ColumnMapping;
  /** Used only if the file does not determine it. */
  decimalMark?: DecimalMark;
  /** Used only if the file does not determine it. */
  dateOrder?: DateOrder;
}

export interface RowError {
  rowNumber: number;
  name: string;
  error: Refusal;
}

export interface ParsedSpools {
  spools: ImportedSpool[];
  rowErrors: RowError[];
  /** Archived and empty spools. */
  skippedCount: number;
  /** A cell whose value depends on `options.decimalMark`, if there is one. */
  ambiguousNumber: Cell | undefined;
  /** A cell whose value depends on `options.dateOrder`, if there is one. */
  ambiguousDate: Cell | undefined;
}

/** An unquoted delimiter shifts the later cells of `row` into the wrong columns. */
function assertNoExtraCells(row: TableRow, columnCount: number): void {
  if (row.cells.slice(columnCount).some(cell => cell !== '')) {
    throw new Refusal('stockImport:rowErrors.extraCells');
  }
}

export function parseSpools(table: ImportTable, options: ImportOptions): ParsedSpools {
  const { mapping } = options;
  const listCells = (field: ImportField) =>
    table.rows.flatMap(row => getCell(table, mapping, row, field) ?? []);
  const numberCells = NUMBER_FIELDS.flatMap(listCells);
  const dateCells = listCells('date');
  const detectedMark =
    table.format === 'json' ? '.' : detectDecimalMark(numberCells, listCells('weight'));
  const detectedOrder = detectDateOrder(dateCells);

  const result: ParsedSpools = {
    spools: [],
    rowErrors: [],
    skippedCount: 0,
    ambiguousNumber: detectedMark ? undefined : numberCells.find(isAmbiguousNumber),
    ambiguousDate: detectedOrder ? undefined : dateCells.find(isAmbiguousDate),
  };
  for (const row of table.rows) {
    try {
      assertNoExtraCells(row, table.headers.length);
      const spool = parseSpoolRow(row.rowNumber, {
        getCell: field => getCell(table, mapping, row, field),
        decimalMark: detectedMark ?? options.decimalMark ?? '.',
        dateOrder: detectedOrder ?? options.dateOrder ?? 'dayFirst',
      });
      if (spool) {
        result.spools.push(spool);
      } else {
        result.skippedCount += 1;
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const name = getCell(table, mapping, row, 'name')?.text ?? '';
      result.rowErrors.push({ rowNumber: row.rowNumber, name, error });
    }
  }
  return result;
}
