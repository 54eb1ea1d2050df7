import { estimatePrintedVolumeMm3 } from '../mesh/estimate';
import { sumVolumeMm3 } from '../mesh/mesh';
import { exact, type Decimal } from '../numbers/exact';
import { RULES } from '../numbers/rules';
import type { Tech } from '../records/calculationFields';
import type { ItemFields } from '../stock/items';
import { getDefaultDensity } from '../stock/materials';
import type { Filament } from './slicerFile';
import { calculateFilamentVolumeCm3, CM3_PER_MM3 } from './units';

const DECIMAL_PLACES = 2;
/** Keeps a tiny amount from being rounded to zero. */
const MIN_QTY = 0.01;

export interface QuantityOptions {
  tech: Tech;
  /** Null while the user has cleared the field. */
  infillPct: number | null;
  /** Applies if the file states a length but no diameter. */
  assumedDiameterMm: number;
  /** The stock item that will be printed with. */
  item?: Pick<ItemFields, 'type' | 'density'>;
}

/** How a quantity was obtained. */
type QuantitySource =
  | { kind: 'missing' | 'stated' | 'solidMesh' }
  | { kind: 'mesh'; density: number }
  | { kind: 'volume'; density: number; volumeCm3: number }
  | { kind: 'length'; density: number; lengthMm: number; diameterMm: number };

export interface Quantity {
  /** Grams for FDM, milliliters for SLA. */
  qty: Decimal | null;
  source: QuantitySource;
}

export function isDiameterAssumed({ grams, volumeCm3, lengthMm, diameterMm }: Filament): boolean {
  return lengthMm !== null && grams === null && volumeCm3 === null && diameterMm === null;
}

function getDensity(filament: Filament, item: QuantityOptions['item']): number {
  const type = item?.type ? item.type : (filament.type ?? '');
  return Number(item?.density ?? filament.density ?? getDefaultDensity(type));
}

function createQuantity(value: number, source: QuantitySource): Quantity {
  if (value > RULES.g.max) {
    return { qty: null, source: { kind: 'missing' } };
  }
  return { qty: exact(Math.max(value, MIN_QTY)).toDecimal(DECIMAL_PLACES), source };
}

function estimateMeshQuantity(
  filament: Filament,
  { tech, infillPct, item }: QuantityOptions,
): Quantity {
  if (tech === 'sla') {
    return createQuantity(sumVolumeMm3(filament.meshes) * CM3_PER_MM3, { kind: 'solidMesh' });
  }
  const density = getDensity(filament, item);
  if (infillPct === null) {
    return { qty: null, source: { kind: 'mesh', density } };
  }
  const volumeMm3 = filament.meshes.reduce(
    (total, mesh) => total + estimatePrintedVolumeMm3(mesh, infillPct),
    0,
  );
  return createQuantity(volumeMm3 * CM3_PER_MM3 * density, { kind: 'mesh', density });
}

export function calculateQuantity(filament: Filament, options: QuantityOptions): Quantity {
  if (filament.meshes.length > 0) {
    return estimateMeshQuantity(filament, options);
  }
  const { grams, lengthMm, volumeCm3 } = filament;
  const statedValue = options.tech === 'sla' ? volumeCm3 : grams;
  if (statedValue !== null) {
    return createQuantity(statedValue, { kind: 'stated' });
  }

  const density = getDensity(filament, options.item);
  // Slicers round a volume more coarsely than a length, so a length with a known diameter wins.
  if (lengthMm !== null && (filament.diameterMm !== null || volumeCm3 === null)) {
    const diameterMm = filament.diameterMm ?? options.assumedDiameterMm;
    const derivedGrams = calculateFilamentVolumeCm3(lengthMm, diameterMm) * density;
    return createQuantity(derivedGrams, { kind: 'length', density, lengthMm, diameterMm });
  }
  if (volumeCm3 !== null) {
    return createQuantity(volumeCm3 * density, { kind: 'volume', density, volumeCm3 });
  }
  return { qty: null, source: { kind: 'missing' } };
}
