import { addDays, isValid, parse } from 'date-fns';
import { dayOf } from '../days';
import { Refusal } from '../refusal';
import type { Cell } from './table';

export type DateOrder = 'dayFirst' | 'monthFirst';

const NUMERIC_FORMATS = { dayFirst: ['d M yy', 'd M yyyy'], monthFirst: ['M d yy', 'M d yyyy'] };
const YEAR_FIRST_FORMATS = ['yyyy M d', 'yyyy MMMM d', 'yyyy M', 'yyyyMMdd'];
const OTHER_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy', 'MMMM yyyy', 'M yyyy'];

const TIME_SUFFIX = /[ T]\d{1,2}:\d{2}.*$/;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
// Makes two-digit years 20xx.
const REFERENCE_DATE = new Date(2050, 0, 1);
const MIN_YEAR = 1990;

/** Returns the calendar day in `text` as yyyy-MM-dd, or null. */
function parseDay(text: string, order: DateOrder): string | null {
  const dateText = text.normalize('NFKC').replace(TIME_SUFFIX, '');
  if (/^\d{5}([.,]\d+)?$/.test(dateText)) {
    return dayOf(addDays(SPREADSHEET_EPOCH, parseInt(dateText, 10)));
  }
  const tokens = dateText
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s.,/-]+/g, ' ')
    .trim();
  const isYearFirst = /^\d{4}/.test(tokens);
  const formats = isYearFirst ? YEAR_FIRST_FORMATS : [...NUMERIC_FORMATS[order], ...OTHER_FORMATS];
  for (const format of formats) {
    const date = parse(tokens, format, REFERENCE_DATE);
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) {
      return dayOf(date);
    }
  }
  return null;
}

export function parseDateCell(cell: Cell, order: DateOrder): string {
  const day = parseDay(cell.text, order);
  if (day === null) {
    throw new Refusal('stockImport:rowErrors.notDate', { ...cell });
  }
  return day;
}

/** Returns the orders in which `cell` is a valid date, or none if the order is irrelevant to it. */
function listPossibleOrders({ text }: Cell): DateOrder[] {
  const match = /^(\d{1,2})([./ -]) ?(\d{1,2})[./ -]+\d{2}/.exec(text);
  if (!match || Number(match[1]) === Number(match[3])) {
    return [];
  }
  // Dotted dates are day first in every locale that writes them.
  if (Number(match[1]) > 12 || (match[2] === '.' && Number(match[3]) <= 12)) {
    return ['dayFirst'];
  }
  return Number(match[3]) > 12 ? ['monthFirst'] : ['dayFirst', 'monthFirst'];
}

export function isAmbiguousDate(cell: Cell): boolean {
  return listPossibleOrders(cell).length > 1;
}

/** Returns the order of the first cell that is valid in only one, or null if there is none. */
export function detectDateOrder(cells: readonly Cell[]): DateOrder | null {
  return cells.map(listPossibleOrders).find(orders => orders.length === 1)?.[0] ?? null;
}
