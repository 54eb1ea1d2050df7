export interface Phone {
  /** The calling code, or empty for a number written the local way. */
  country: string;
  /** The digits after it, without leading zeros. */
  national: string;
}

// Calling codes of one or two digits; all others have three.
const CALLING_CODE = /^(1|7|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{0,3})/;
const EXTENSION = /(ext|x|#|;|,).*$/i;

const withoutZeros = (digits: string) => digits.replace(/^0+/, '');

function international(digits: string): Phone {
  const country = CALLING_CODE.exec(digits)?.[0] ?? '';
  return { country, national: withoutZeros(digits.slice(country.length)) };
}

export const digitsOf = (text: string) => text.replace(/\D/g, '');

export function readPhone(text: string): Phone {
  const digits = digitsOf(text.replace(/^[^\d+]*/, '').replace(EXTENSION, ''));
  return /^\D*\+/.test(text) || digits.startsWith('00')
    ? international(withoutZeros(digits))
    : { country: '', national: withoutZeros(digits) };
}

/** Digits among the spaces, dashes and direction marks that phones put in numbers. */
export function looksLikePhone(text: string): boolean {
  return /\d/.test(text) && /^[\d\s+()./\u200e-\u2015\u202a-\u202e-]+$/.test(text);
}

const FEWEST_DIGITS_AFTER_PREFIX = 3;

/** Whether what was typed, perhaps with another prefix, is part of this number. */
export function phoneHolds({ country, national }: Phone, typed: Phone): boolean {
  const startsLike = (start: string) =>
    start.length >= FEWEST_DIGITS_AFTER_PREFIX &&
    (national.startsWith(start) || national.replace(/^(1|80?)/, '').startsWith(start));
  if (typed.country) {
    return country
      ? (country + national).startsWith(typed.country + typed.national)
      : startsLike(typed.national);
  }
  if (typed.national === '') {
    return false;
  }
  // Some countries dial 8 before a local number, and people leave out the plus.
  const bare = country
    ? typed.national.replace(/^80?/, '')
    : international(typed.national).national;
  return (country + national).includes(typed.national) || startsLike(bare);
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
