import type { Decimal } from '@/domain/numbers/exact';
import type { ItemFields } from '@/domain/stock/items';
import { RESIN_DENSITY } from '@/domain/stock/materials';

export interface ReceiveValues extends ItemFields {
  packCount: Decimal;
  packSize: Decimal;
  /** Applies to resin only. */
  soldBy: 'volume' | 'weight';
  usedBefore: Decimal | null;
  paid: Decimal | null;
  shipping: Decimal | null;
  day: string;
  coversShortage: boolean;
}

/** Returns the density that converts `packSize` from grams, or null if no conversion applies. */
export function getPurchaseDensity({ category, soldBy, density }: ReceiveValues): Decimal | null {
  if (category !== 'resin' || soldBy !== 'weight') {
    return null;
  }
  return density ?? RESIN_DENSITY;
}
