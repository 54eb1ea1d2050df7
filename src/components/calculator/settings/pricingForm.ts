import type { Decimal } from '@/domain/numbers/exact';
import { DEFAULT_MARKUP_PCT, NO_TAX } from '@/domain/pricing/priceInput';
import type { LaborKind, Tax } from '@/domain/records/calculationFields';
import type { Fields } from '@/domain/records/kinds';

export type PricingValues = Record<`laborRate:${LaborKind}` | 'kwhPrice', Decimal | null> & {
  markupPct: Decimal;
  failurePct: Decimal;
  tax: Tax;
};

export function buildPricingValues(settings: Fields<'settings'>): PricingValues {
  return {
    kwhPrice: settings.kwhPrice ?? null,
    'laborRate:operator': settings['laborRate:operator'] ?? null,
    'laborRate:modeling': settings['laborRate:modeling'] ?? null,
    'laborRate:painting': settings['laborRate:painting'] ?? null,
    markupPct: settings.markupPct ?? DEFAULT_MARKUP_PCT,
    failurePct: settings.failurePct ?? '0',
    tax: settings.tax ?? NO_TAX,
  };
}
