import { DEFAULT_MARKUP_PCT, NO_TAX } from '../pricing/priceInput';
import type { Fields } from './kinds';

/** The tariff and labor rates stay unset: a guess in a foreign currency would mislead. */
export function firstSettings(currency: string): Fields<'settings'> {
  return {
    name: '',
    currency,
    kwhPrice: null,
    tax: NO_TAX,
    markupPct: DEFAULT_MARKUP_PCT,
    failurePct: '0',
  };
}
