import { getCurrencies, getLocales, getNumberFormatSettings } from 'react-native-localize';
import type { Locale } from './core';

/** The library serves phones and browsers alike. */
export function getSystemLocale(): Locale {
  return {
    // A POSIX system reports tags such as "en-US@posix", which Intl refuses.
    tag: getLocales()[0]?.languageTag.split('@')[0] ?? 'en-US',
    currency: getCurrencies()[0] ?? 'USD',
    decimalMark: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
  };
}
