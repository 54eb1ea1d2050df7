import { exact, type Decimal, type Numeric } from './exact';

export type DecimalMark = '.' | ',';

export type NumberFault =
  'notNumber' | 'notTime' | 'negative' | 'notPositive' | 'tooLarge' | 'notWhole' | 'otherUnit';

/** A blank reads as null. */
export type Reading = { value: Decimal | null } | { fault: NumberFault };

export type Measure = 'g' | 'ml' | 'pcs' | 'money' | 'percent' | 'minutes' | 'plain';

export interface NumberRule {
  measure: Measure;
  max: Numeric;
  /** More decimals than this are rounded off; with 0 they are refused. */
  places: number;
  positive?: boolean;
}

const UNIT_FACTORS: Partial<Record<Measure, Map<string, number>>> = {
  g: new Map([
    ...['g', 'gr', 'gram', 'grams', 'г'].map(name => [name, 1] as const),
    ...['kg', 'kgs', 'кг'].map(name => [name, 1000] as const),
  ]),
  ml: new Map([
    ...['ml', 'cc', 'cm³', 'мл'].map(name => [name, 1] as const),
    ...['l', 'л'].map(name => [name, 1000] as const),
  ]),
};

const HARMLESS_UNITS: Partial<Record<Measure, RegExp>> = {
  pcs: /^(pcs?|pieces?|x|×|шт)$/,
  money: /^([a-z]{0,3}[$€£¥₽₴₹₩₺₪₫฿₸₱₦]|[a-z]{3}|zł|kč|kr|ft|fr|р|руб|грн)$/,
  percent: /^%$/,
  plain: /^(w|h|hours?|mm|g\/cm³)$/,
};

function unitFactor(unit: string, measure: Measure): number | undefined {
  const name = unit.toLowerCase();
  return name === '' || HARMLESS_UNITS[measure]?.test(name) ? 1 : UNIT_FACTORS[measure]?.get(name);
}

/**
 * The decimal mark that these digits prove, or null where they have no mark or
 * could be read either way, as "1,234" can.
 */
export function provenMark(digits: string): DecimalMark | null {
  const marks = digits.match(/[.,]/g) ?? [];
  const last = marks[marks.length - 1] as DecimalMark | undefined;
  if (!last || /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    return null;
  }
  const repeated = marks.length > 1 && marks.every(mark => mark === last);
  return repeated === (last === '.') ? ',' : '.';
}

// Thousands, or the lakh and crore groups of India.
const GROUPED = /^[1-9]\d{0,2}([ '.,])(\d{2,3}\1)*\d{3}$/;

function toDecimal(digits: string, fallback: DecimalMark): Decimal | null {
  const [whole = '', fraction = '', extra] = digits.split(provenMark(digits) ?? fallback);
  const valid =
    extra === undefined && /^\d*$/.test(fraction) && (/^\d*$/.test(whole) || GROUPED.test(whole));
  return valid ? `0${whole.replace(/\D/g, '')}.${fraction}0` : null;
}

const MAX_TEXT = 40;

/** Splits "€ 1 234,50" or "12,5 g" into digits and the unit beside them. */
export function splitNumber(
  text: string,
): { digits: string; unit: string; negative: boolean } | null {
  const tidy = text.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  const parts =
    tidy.length <= MAX_TEXT &&
    /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?)[.,]?(?: ?([^\d.,]+)\.?)?$/.exec(tidy);
  if (!parts) {
    return null;
  }
  const [, before = '', digits = '', after = ''] = parts;
  return {
    digits,
    // "12,-" is how a round price is written in much of Europe.
    unit: (before + after).replace(/[-−–+ ]/g, ''),
    negative: /[-−–]/.test(before),
  };
}

/** Reads a number as people type it. `mark` settles only what is ambiguous. */
export function readNumber(text: string, mark: DecimalMark, rule: NumberRule): Reading {
  if (text.trim() === '') {
    return { value: null };
  }
  const parts = splitNumber(text);
  const decimal = parts && toDecimal(parts.digits, mark);
  if (!parts || !decimal) {
    return { fault: /^\d+$/.test(text) ? 'tooLarge' : 'notNumber' };
  }
  const factor = unitFactor(parts.unit, rule.measure);
  if (factor === undefined) {
    return { fault: /^e$/i.test(parts.unit) ? 'notNumber' : 'otherUnit' };
  }
  const typed = exact(decimal).times(factor);
  const value = typed.round(rule.places);
  if (parts.negative && !typed.isZero()) {
    return { fault: 'negative' };
  }
  if (value.compare(rule.max) > 0) {
    return { fault: 'tooLarge' };
  }
  if (rule.places === 0 && value.compare(typed) !== 0) {
    return { fault: 'notWhole' };
  }
  if (rule.positive && value.isZero()) {
    return { fault: 'notPositive' };
  }
  return { value: value.toDecimal(rule.places) };
}
