import type { OpenedFile } from '../files';
import { decodeLatin1 } from '../formats/bytes';
import { Refusal } from '../refusal';
import { normalizeHeader, type ColumnMapping, type ImportField } from './columns';
import { parseCsvRows } from './csvRows';
import { extractJson, parseJsonRows } from './jsonRows';

const MAX_MEGABYTES = 10;
const MAX_ROWS = 5000;
const MAX_CELL_LENGTH = 200;

const UNIT_CELL = /^[([]?(g|kg|grams|ml|l|units?)[)\]]?$/i;
const SYMBOLS_ONLY = /^[-=_*#`%$€£¥]*$/;
const TOTAL_LABEL = /^(grand total|sub ?total|totals?|sum|summe|gesamt|итого|всего):?$/i;

export interface TableRow {
  /** One-based, as a spreadsheet displays it. */
  rowNumber: number;
  cells: string[];
}

export interface ImportTable {
  format: 'csv' | 'json';
  headers: string[];
  rows: TableRow[];
}

export interface Cell {
  text: string;
  header: string;
}

export function getCell(
  table: ImportTable,
  mapping: ColumnMapping,
  row: TableRow,
  field: ImportField,
): Cell | null {
  for (const columnIndex of mapping[field] ?? []) {
    const text = row.cells[columnIndex];
    if (text) {
      return { text, header: table.headers[columnIndex] ?? '' };
    }
  }
  return null;
}

/** Collapses whitespace, drops the apostrophe that escapes a formula, and blanks "n/a". */
function cleanCell(cell: string): string {
  return (
    cell
      .normalize('NFC')
      // eslint-disable-next-line no-control-regex
      .replace(/[\s\u0000-\u001f]+/g, ' ')
      .trim()
      .replace(/^'(?=[=+@-])/, '')
      .replace(/^([-–—?]|n\/a)$/i, '')
      .slice(0, MAX_CELL_LENGTH)
  );
}

function isUnitRow({ cells }: TableRow): boolean {
  return cells.some(cell => UNIT_CELL.test(cell)) && !cells.some(cell => /^\d/.test(cell));
}

/** Appends a row of units below the header, if there is one, to the header names. */
function mergeUnitRow(table: ImportTable): ImportTable {
  const [firstRow, ...rows] = table.rows;
  if (!firstRow || !isUnitRow(firstRow)) {
    return table;
  }
  const headers = table.headers.map((header, columnIndex) => {
    const unit = firstRow.cells[columnIndex]?.replace(/[()[\]]/g, '');
    return unit ? `${header} (${unit})` : header;
  });
  return { ...table, headers, rows };
}

function isDataRow({ cells }: TableRow, headers: readonly string[]): boolean {
  const isBlank = SYMBOLS_ONLY.test(cells.join(''));
  const isTotal = TOTAL_LABEL.test(cells.find(cell => cell !== '') ?? '');
  const repeatsHeader = cells.join() === headers.join();
  return !isBlank && !isTotal && !repeatsHeader;
}

/** Rejects invalid UTF-8. Under Hermes, `decodeUtf8` would consume the delimiters after it. */
function decodeStrictUtf8(bytes: Uint8Array): string {
  try {
    return decodeURIComponent(escape(decodeLatin1(bytes)));
  } catch {
    throw new Refusal('stockImport:errors.notText');
  }
}

/** Reads a CSV or JSON `file` into headers and data rows. */
export async function readImportTable(file: OpenedFile): Promise<ImportTable> {
  if (file.size > MAX_MEGABYTES * 1e6) {
    throw new Refusal('stockImport:errors.tooLarge', { megabytes: MAX_MEGABYTES });
  }
  const text = decodeStrictUtf8(await file.read(0, file.size));
  const json = extractJson(text);
  const parsed = json ? parseJsonRows(json) : parseCsvRows(text);
  const headers = parsed.headers.map(cleanCell);
  if (headers.map(normalizeHeader).includes('settings extruder temp')) {
    throw new Refusal('stockImport:errors.filamentExport');
  }
  const rows: TableRow[] = [];
  for (const [rowIndex, cells] of parsed.rows.entries()) {
    const row = { rowNumber: parsed.firstRowNumber + rowIndex, cells: cells.map(cleanCell) };
    if (isDataRow(row, headers)) {
      rows.push(row);
    }
    if (rows.length > MAX_ROWS) {
      throw new Refusal('stockImport:errors.tooManyRows', { maxRows: MAX_ROWS });
    }
  }
  if (rows.length === 0) {
    throw new Refusal('stockImport:errors.noRows');
  }
  return mergeUnitRow({ format: json ? 'json' : 'csv', headers, rows });
}
