// ISO 4217 minor units. A table rather than Intl, so that every device and the
// server round alike whatever locale data they carry.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const TWO_DECIMALS = `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN
  BWP BYN BZD CAD CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS
  GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL
  MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP
  PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TOP
  TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`.split(/\s+/);
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');
const CURRENCY_CODES = new Set([...NO_DECIMALS, ...TWO_DECIMALS, ...THREE_DECIMALS]);

export const MAX_CURRENCY_DECIMAL_PLACES = 3;

export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODES.has(text.toUpperCase());
}

export function currencyPlaces(currency: string): number {
  if (NO_DECIMALS.includes(currency)) {
    return 0;
  }
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}
