// ISO 4217 minor units. A table rather than Intl, so that every device and the
// server round alike whatever locale data they carry.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const MAX_CURRENCY_DECIMAL_PLACES = 3;

export function currencyPlaces(currency: string): number {
  if (NO_DECIMALS.includes(currency)) {
    return 0;
  }
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}
