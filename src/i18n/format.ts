import { parseISO } from 'date-fns';
import { currencyPlaces, MAX_CURRENCY_DECIMAL_PLACES } from '@/domain/numbers/currency';
import { exact, type Decimal, type Numeric } from '@/domain/numbers/exact';
import type { Unit } from '@/domain/records/calculationFields';
import type { Locale } from '@/services/core';
import { i18next } from '.';

type Figure = Numeric | null | undefined;

const { t } = i18next;
const RATE_EXTRA_PLACES = 2;

function once<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return key => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

function duration(seconds: Figure): string {
  if (seconds == null) {
    return t('unknown');
  }
  const total = exact(seconds).round(0).toNumber();
  const parts = [
    total >= 3600 && t('duration.hours', { value: Math.floor(total / 3600) }),
    (total % 3600 >= 60 || total === 0) &&
      t('duration.minutes', { value: Math.floor(total / 60) % 60 }),
    total % 60 > 0 && t('duration.seconds', { value: total % 60 }),
  ];
  return parts.filter(Boolean).join(' ');
}

const DATE_STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  time: { hour: 'numeric', minute: '2-digit' },
  month: { year: 'numeric', month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

function createFormat({ tag, decimalMark }: Locale, currency: string) {
  const places = currencyPlaces(currency);
  const figures = (options: Intl.NumberFormatOptions) => {
    const upTo = once(
      (maximumFractionDigits: number) =>
        new Intl.NumberFormat(tag, { ...options, maximumFractionDigits }),
    );
    return (value: Figure, most: number) =>
      value == null ? t('unknown') : upTo(most).format(Number(exact(value).toFixed(most)));
  };
  const plain = figures({});
  const inCurrency = figures({ style: 'currency', currency, minimumFractionDigits: places });
  const dates = once(
    (style: keyof typeof DATE_STYLES) => new Intl.DateTimeFormat(tag, DATE_STYLES[style]),
  );
  const money = (value: Figure) => inCurrency(value, places);
  const rate = (value: Figure) => inCurrency(value, places + RATE_EXTRA_PLACES);

  return {
    currency,
    money,
    /** Money that may be finer than the smallest coin, such as a tariff. */
    rate,
    /** Keeps the decimals of an amount stored under another currency: 12.5 in JPY is ¥12.5. */
    formatStoredAmount: (value: Figure) => inCurrency(value, MAX_CURRENCY_DECIMAL_PLACES),
    duration,
    number: (value: Figure, most = 2) => plain(value, most),
    /** Takes 15 for 15 %. */
    percent: (value: Figure, most = 1) => (value == null ? t('unknown') : `${plain(value, most)}%`),
    quantity: (value: Numeric, unit: Unit) =>
      t(`quantity.${unit}`, { value: plain(value, 2), count: exact(value).toNumber() }),
    /** Takes the price of one gram, millilitre or piece; shows it per kg, litre or piece. */
    unitPrice: (value: Figure, unit: Unit) =>
      value == null
        ? t('unknown')
        : t(`unitPrice.${unit}`, {
            price: unit === 'pcs' ? rate(value) : money(exact(value).times(1000)),
          }),
    /** Takes an instant, or a calendar day as yyyy-MM-dd. */
    date: (when: number | string, style: keyof typeof DATE_STYLES = 'date') =>
      dates(style).format(typeof when === 'string' ? parseISO(when) : when),
    /** A stored number as the user would type it. */
    typed: (value: Decimal) => value.replace('.', decimalMark),
  };
}

export type Format = ReturnType<typeof createFormat>;

const formats = once((locale: Locale) =>
  once((currency: string) => createFormat(locale, currency)),
);

/** The app's one set of formatters. An unknown figure shows as a dash, never as 0. */
export function formatFor(locale: Locale, currency: string): Format {
  return formats(locale)(currency);
}
