import { isCurrencyCode } from './currency';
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

const IGNORED_UNITS: Partial<Record<Measure, RegExp>> = {
  pcs: /^(pcs?|pieces?|x|×|шт)$/,
  money: /^([a-z]{0,3}[$€£¥₽₴₹₩₺₪₫฿₸₱₦]|lei|din|yen|rmb|zł|kč|kr|ft|fr|р|руб|грн)$/,
  percent: /^%$/,
  plain: /^(w|h|hours?|mm|g\/cm³)$/,
};

function getUnitFactor(unit: string, measure: Measure): number | undefined {
  const name = unit.toLowerCase();
  const isIgnored =
    IGNORED_UNITS[measure]?.test(name) || (measure === 'money' && isCurrencyCode(name));
  return name === '' || isIgnored ? 1 : UNIT_FACTORS[measure]?.get(name);
}

/** Returns the decimal mark of `digits`, or null if it has no mark or is ambiguous, as "1,234" is. */
export function provenMark(digits: string): DecimalMark | null {
  const marks = digits.match(/[.,]/g) ?? [];
  const lastMark = marks[marks.length - 1] as DecimalMark | undefined;
  if (!lastMark || /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    return null;
  }
  const isGroupSeparator = marks.length > 1 && marks.every(mark => mark === lastMark);
  if (isGroupSeparator) {
    return lastMark === '.' ? ',' : '.';
  }
  return lastMark;
}

// Thousands, or the lakh and crore groups of India.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([ '.,])(\d{2,3}\1)*\d{3}$/;

function parseDigits(digits: string, fallbackMark: DecimalMark): Decimal | null {
  const [integer = '', fraction = '', extra] = digits.split(provenMark(digits) ?? fallbackMark);
  const isValid =
    extra === undefined &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(integer) || GROUPED_DIGITS.test(integer));
  return isValid ? `0${integer.replace(/\D/g, '')}.${fraction}0` : null;
}

const MAX_TEXT_LENGTH = 40;

/** Splits "€ 1 234,50" or "12,5 g" into digits and the unit beside them. */
export function splitNumber(
  text: string,
): { digits: string; unit: string; negative: boolean } | null {
  const normalized = text.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  const parts =
    normalized.length <= MAX_TEXT_LENGTH &&
    /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?)[.,]?(?: ?([^\d.,]+)\.?)?$/.exec(normalized);
  if (!parts) {
    return null;
  }
  const [, prefix = '', digits = '', suffix = ''] = parts;
  return {
    digits,
    // "12,-" is how a round price is written in much of Europe.
    unit: (prefix + suffix).replace(/[-−–+ ]/g, ''),
    negative: /[-−–]/.test(prefix),
  };
}

/** Parses `text` and validates it against `rule`. `mark` applies only if `text` is ambiguous. */
export function readNumber(text: string, mark: DecimalMark, rule: NumberRule): Reading {
  if (text.trim() === '') {
    return { value: null };
  }
  const parts = splitNumber(text);
  const decimal = parts && parseDigits(parts.digits, mark);
  if (!parts || !decimal) {
    return { fault: /^\d+$/.test(text) ? 'tooLarge' : 'notNumber' };
  }
  const factor = getUnitFactor(parts.unit, rule.measure);
  if (factor === undefined) {
    return { fault: /^e$/i.test(parts.unit) ? 'notNumber' : 'otherUnit' };
  }
  const unrounded = exact(decimal).times(factor);
  const value = unrounded.round(rule.places);
  if (parts.negative && !unrounded.isZero()) {
    return { fault: 'negative' };
  }
  if (value.compare(rule.max) > 0) {
    return { fault: 'tooLarge' };
  }
  if (rule.places === 0 && value.compare(unrounded) !== 0) {
    return { fault: 'notWhole' };
  }
  if (rule.positive && value.isZero()) {
    return { fault: 'notPositive' };
  }
  return { value: value.toDecimal(rule.places) };
}
