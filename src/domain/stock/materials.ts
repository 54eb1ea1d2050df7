import { exact, type Decimal, type Exact, type Numeric } from '../numbers/exact';

const PLA_DENSITY = '1.24';
export const RESIN_DENSITY = '1.1';

/**
 * In g/cm³; the first matching pattern wins. Filament values are medians of the product lines in
 * SpoolmanDB (MIT), and the resin value is an estimate.
 */
const DENSITIES: readonly [pattern: RegExp, density: Decimal][] = [
  [/RESIN|\bABS LIKE\b/, RESIN_DENSITY],
  [/\bWOOD\b/, '1.18'],
  [/\bPLA CF/, '1.23'],
  [/\bPLA\b/, PLA_DENSITY],
  [/\bPETG CF/, '1.3'],
  [/\bPETG?\b/, '1.27'],
  [/\bPCTG\b/, '1.24'],
  [/\bPC\b/, '1.2'],
  [/\bABS\b/, '1.05'],
  [/\bASA\b/, '1.07'],
  [/\b(TPU|TPE|FLEX)/, '1.21'],
  [/\bPA12 CF/, '1.06'],
  [/\b(PA\d*|PAHT|NYLON)\b/, '1.17'],
  [/\bHIPS\b/, '1.05'],
  [/\bPVA\b/, '1.2'],
  [/\bPVB\b/, '1.1'],
  [/\bPP\b/, '0.9'],
  [/\bPOM\b/, '1.4'],
  [/\bPEEK\b/, '1.32'],
  [/\bPEI\b/, '1.27'],
];

/** Returns the typical density of material `type` in g/cm³, or that of PLA for an unknown type. */
export function getDefaultDensity(type: string): Decimal {
  const normalizedType = type.toUpperCase().replace(/[^A-Z0-9]+/g, ' ');
  const match = DENSITIES.find(([pattern]) => pattern.test(normalizedType));
  return match ? match[1] : PLA_DENSITY;
}

/** Rounds to a whole millilitre, since `density` is rarely known to more than three digits. */
export function convertGramsToMl(grams: Numeric, density: Numeric): Exact {
  return exact(grams).over(density).round(0);
}
