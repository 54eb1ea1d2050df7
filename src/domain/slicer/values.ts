import { RULES } from '../numbers/rules';
import { readDuration } from '../numbers/typedDuration';

const MAX_NUMBER = 1e9;
const MAX_NAME_LENGTH = 80;

/** Parses the number that `text` starts with. Returns null for zero, which slicers write for "unset". */
export function parsePositiveNumber(text: string | undefined, scale = 1): number | null {
  const digits = /^\s*(\d*[.,]?\d+(?:e[-+]?\d+)?)/i.exec(text ?? '')?.[1];
  if (digits === undefined) {
    return null;
  }
  const scaled = Number(digits.replace(',', '.')) * scale;
  // Rounding removes the binary floating point error of the scaling.
  const value = Number(scaled.toFixed(7));
  return value > 0 && value <= MAX_NUMBER ? value : null;
}

/** Splits a per-slot list of numbers. Slicers write decimals, so without any point a comma between digits is one. */
export function splitNumberList(text: string | undefined): string[] {
  if (text === undefined) {
    return [];
  }
  const normalized = text.includes('.') ? text : text.replace(/(\d),(\d+)/g, '$1.$2');
  return normalized.replace(/[[\]]/g, '').split(/[,;|]/);
}

/** Splits a per-slot list of strings on semicolons outside double quotes. */
export function splitTextList(text: string | undefined): string[] {
  if (text === undefined) {
    return [];
  }
  const entries = `${text};`.match(/\s*"[^"]*"\s*;|[^;]*;/g) ?? [];
  return entries.map(entry => entry.slice(0, -1));
}

export function parseName(text: string | undefined): string | null {
  const name = (text ?? '').replace(/"/g, '').trim().slice(0, MAX_NAME_LENGTH);
  // Cura leaves unknown placeholders unexpanded, and Luban prints unset values.
  const isUnset = name === '' || /^(\{.*\}|undefined|null|nil)$/.test(name);
  return isUnset ? null : name;
}

/** Drops the alpha channel, if any. */
export function parseColor(text: string | undefined): string | null {
  return /#[0-9a-f]{6}/i.exec(text ?? '')?.[0].toLowerCase() ?? null;
}

/** Parses "744", "1d 2h 3m 4s", "10.16 minutes" or "2:11:47". */
export function parseSeconds(text: string | undefined): number | null {
  if (text === undefined) {
    return null;
  }
  if (/^[\d.,]+$/.test(text)) {
    const seconds = parsePositiveNumber(text);
    return seconds !== null && seconds <= RULES.seconds.max ? seconds : null;
  }
  const reading = readDuration(text, '.');
  return 'value' in reading ? parsePositiveNumber(reading.value ?? undefined) : null;
}
