export interface Phone {
  /** The calling code, or empty for a number written the local way. */
  country: string;
  /** The digits after it, without leading zeros. */
  national: string;
}

// Calling codes of one or two digits; all others have three.
const CALLING_CODE = /^(1|7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{0,3})/;
const EXTENSION = /(ext|x|#|;|,).*$/i;

const stripLeadingZeros = (digits: string) => digits.replace(/^0+/, '');

function parseInternationalDigits(digits: string): Phone {
  const country = CALLING_CODE.exec(digits)?.[0] ?? '';
  return { country, national: stripLeadingZeros(digits.slice(country.length)) };
}

export const extractDigits = (text: string) => text.replace(/\D/g, '');

export function parsePhone(text: string): Phone {
  const digits = extractDigits(text.replace(/^[^\d+]*/, '').replace(EXTENSION, ''));
  return /^\D*\+/.test(text) || digits.startsWith('00')
    ? parseInternationalDigits(stripLeadingZeros(digits))
    : { country: '', national: stripLeadingZeros(digits) };
}

/** Digits among the spaces, dashes and direction marks that phones put in numbers. */
export function looksLikePhone(text: string): boolean {
  return /\d/.test(text) && /^[\d\s+()./\u200e-\u2015\u202a-\u202e-]+$/.test(text);
}

const MIN_DIGITS_AFTER_PREFIX = 3;

/** Whether `query`, perhaps with another dialing prefix, is part of the number. */
export function matchesPhoneQuery({ country, national }: Phone, query: Phone): boolean {
  const startsWithDigits = (digits: string) =>
    digits.length >= MIN_DIGITS_AFTER_PREFIX &&
    (national.startsWith(digits) || national.replace(/^(1|80?)/, '').startsWith(digits));
  if (query.country) {
    return country
      ? (country + national).startsWith(query.country + query.national)
      : startsWithDigits(query.national);
  }
  if (query.national === '') {
    return false;
  }
  // Some countries dial 8 before a local number, and people leave out the plus.
  const unprefixedDigits = country
    ? query.national.replace(/^80?/, '')
    : parseInternationalDigits(query.national).national;
  return (country + national).includes(query.national) || startsWithDigits(unprefixedDigits);
}

const INDEX_KEY_LENGTH = 6;

/** Returns the last digits, which no dialing prefix changes, or null for a short code. */
export function getPhoneIndexKey({ national }: Phone): string | null {
  return national.length < INDEX_KEY_LENGTH ? null : national.slice(-INDEX_KEY_LENGTH);
}

export function isSamePhone(a: Phone, b: Phone): boolean {
  return a.country && b.country
    ? a.country === b.country && a.national === b.national
    : a.national.endsWith(b.national) || b.national.endsWith(a.national);
}
