import { currencyPlaces, MAX_CURRENCY_DECIMAL_PLACES } from '../numbers/currency';
import type { Decimal } from '../numbers/exact';

/** Resolves a key under `template` in documents.json. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

const MAX_PERCENT_DECIMAL_PLACES = 4;

/** Independent of the app's formatters, so that the client page does not load the app. */
export function createFormatter(localeTag: string, currency: string, translate: Translate) {
  const amountFormat = new Intl.NumberFormat(localeTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyPlaces(currency),
    maximumFractionDigits: MAX_CURRENCY_DECIMAL_PLACES,
  });
  const numberFormat = new Intl.NumberFormat(localeTag, {
    maximumFractionDigits: MAX_PERCENT_DECIMAL_PLACES,
  });
  const dayFormat = new Intl.DateTimeFormat(localeTag, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });
  return {
    translate,
    formatAmount: (amount: Decimal) => amountFormat.format(Number(amount)),
    formatNumber: (value: Decimal | number) => numberFormat.format(Number(value)),
    /** `day` is yyyy-MM-dd, which `Date` parses as UTC. */
    formatDay: (day: string) => dayFormat.format(new Date(day)),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
