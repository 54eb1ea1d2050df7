import { exact, type Exact } from '../numbers/exact';
import { RULES } from '../numbers/rules';
import {
  provenMark,
  readNumber,
  splitNumber,
  type DecimalMark,
  type NumberRule,
} from '../numbers/typedNumber';
import { Refusal } from '../refusal';
import type { Cell } from './table';

interface AmountUnit {
  measure: 'g' | 'ml' | 'percent';
  factor: number;
}

export interface Amount {
  /** As written, before `unit.factor`. */
  value: Exact;
  /** Null if neither the cell nor its header names a unit. */
  unit: AmountUnit | null;
}

const AMOUNT_UNITS: (AmountUnit & { pattern: RegExp })[] = [
  { measure: 'g', factor: 1, pattern: /^(g|gr|grams?|г)$/ },
  { measure: 'g', factor: 1000, pattern: /^(kgs?|кг)$/ },
  { measure: 'ml', factor: 1, pattern: /^(ml|мл)$/ },
  { measure: 'ml', factor: 1000, pattern: /^(l|л)$/ },
  { measure: 'percent', factor: 1, pattern: /^(%|percent)$/ },
];

const UNSUPPORTED_UNIT = /(^|[\s_([])(m|mm|meters|metres|ft|oz|lbs?)[)\]]?$/i;

function findUnit(text: string): AmountUnit | null {
  const words =
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[a-zа-я]+|%/g) ?? [];
  return AMOUNT_UNITS.find(unit => words.some(word => unit.pattern.test(word))) ?? null;
}

/** Converts full-width digits and exponent notation, which spreadsheets write but people do not. */
function normalizeNumber(text: string): { text: string; decimalMark?: DecimalMark } {
  const normalized = text.normalize('NFKC');
  if (/^\d+([.,]\d+)?e[+-]?\d+$/i.test(normalized)) {
    return { text: Number(normalized.replace(',', '.')).toFixed(6), decimalMark: '.' };
  }
  return { text: normalized };
}

export function parseNumberCell(cell: Cell, fileMark: DecimalMark, rule: NumberRule): Exact {
  const { text, decimalMark = fileMark } = normalizeNumber(cell.text);
  const result = readNumber(text, decimalMark, rule);
  if ('fault' in result) {
    throw new Refusal(`stockImport:rowErrors.${result.fault}`, { ...cell });
  }
  return exact(result.value ?? 0);
}

/** Parses a weight, volume or percentage. A unit in the cell overrides the header's. */
export function parseAmountCell(cell: Cell, fileMark: DecimalMark): Amount {
  const cellUnit = findUnit(cell.text);
  if (!cellUnit) {
    if (UNSUPPORTED_UNIT.test(cell.header)) {
      throw new Refusal('stockImport:rowErrors.otherUnit', { ...cell });
    }
    return { value: parseNumberCell(cell, fileMark, RULES.g), unit: findUnit(cell.header) };
  }
  const rule = cellUnit.measure === 'percent' ? RULES.share : RULES[cellUnit.measure];
  return { value: parseNumberCell(cell, fileMark, rule).over(cellUnit.factor), unit: cellUnit };
}

function getDigits(cell: Cell): string {
  return splitNumber(cell.text.normalize('NFKC'))?.digits ?? '';
}

/** True for "1,234", which is either a fraction or a thousand. */
export function isAmbiguousNumber(cell: Cell): boolean {
  const digits = getDigits(cell);
  return /[.,]/.test(digits) && provenMark(digits) === null;
}

/** A full spool of "1,000" is 1,000 g or 1 kg, never 1 g or 1,000 kg. */
function inferMarkFromWeight(cell: Cell): DecimalMark {
  const unit = findUnit(cell.text) ?? findUnit(cell.header);
  const hasComma = getDigits(cell).includes(',');
  const isFraction = unit?.factor === 1000;
  return hasComma === isFraction ? ',' : '.';
}

/** Returns the file's decimal mark, or null if its numbers prove neither mark or both. */
export function detectDecimalMark(numberCells: Cell[], weightCells: Cell[]): DecimalMark | null {
  let marks = numberCells.flatMap(cell => provenMark(getDigits(cell)) ?? []);
  if (marks.length === 0) {
    marks = weightCells.filter(isAmbiguousNumber).map(inferMarkFromWeight);
  }
  const [firstMark = null] = marks;
  return marks.every(mark => mark === firstMark) ? firstMark : null;
}
