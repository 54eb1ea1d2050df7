import type { SpoolData } from './spoolData';

/** "pla cf" and "PLA-CF" both become "PLACF". */
function normalizeName(name: string): string {
  return name.toUpperCase().replace(/[^A-Z0-9+]/g, '');
}

/** Returns the key of `name` in `namesById`, ignoring case and punctuation, or null. */
export function findId(namesById: Readonly<Record<number, string>>, name: string): number | null {
  const normalizedName = normalizeName(name);
  const entry = Object.entries(namesById).find(
    ([, candidate]) => normalizeName(candidate) === normalizedName,
  );
  return entry ? Number(entry[0]) : null;
}

/** Like `findId`, but falls back to the first known word of `type`: "Silk PLA" gives PLA's id. */
export function findMaterialId(
  typesById: Readonly<Record<number, string>>,
  type: string,
): number | null {
  const candidates = [type, ...type.split(/[^A-Za-z0-9]+/)];
  const ids = candidates.map(candidate => findId(typesById, candidate));
  return ids.find(id => id !== null) ?? null;
}

type Temperatures = Pick<SpoolData, 'nozzleTemperature' | 'bedTemperature'>;

const TYPICAL_TEMPERATURES = [
  { pattern: /\bPLA\b/i, nozzle: { min: 190, max: 230 }, bed: { min: 50, max: 60 } },
  { pattern: /\bPETG\b/i, nozzle: { min: 230, max: 260 }, bed: { min: 70, max: 90 } },
  { pattern: /\b(ABS|ASA)\b/i, nozzle: { min: 240, max: 280 }, bed: { min: 90, max: 110 } },
  { pattern: /\bTPU\b/i, nozzle: { min: 220, max: 240 }, bed: { min: 30, max: 60 } },
];

/** Returns initial values for the write form, or nulls if `type` is not a common filament. */
export function getTypicalTemperatures(type: string): Temperatures {
  const match = TYPICAL_TEMPERATURES.find(({ pattern }) => pattern.test(type));
  return { nozzleTemperature: match?.nozzle ?? null, bedTemperature: match?.bed ?? null };
}
