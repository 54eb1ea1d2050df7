import { Refusal } from '../refusal';

/** A GS1 marking code. `gtin` and the case-sensitive `serial` identify one physical piece. */
export interface MarkingCode {
  gtin: string;
  serial: string;
  raw: string;
}

const GROUP_SEPARATOR = '\u001d';
/** The forms in which readers report the leading FNC1 character. */
const FNC1_PREFIXES = [']d2', ']Q3', GROUP_SEPARATOR, '\u00e8'];
const GTIN_IDENTIFIER = '01';
const SERIAL_IDENTIFIER = '21';
const GTIN_LENGTH = 14;
const MAX_SERIAL_LENGTH = 20;

/** Dates and weights have a fixed length, so no separator follows them. */
const FIXED_LENGTH_FIELDS = /^(?:1[1357]\d{6}|310\d{7})+/;
const SERIAL_CHARACTERS = /^[A-Za-z0-9!"%&'()*+,\-./:;<=>?_]+$/;
/** For readers that drop separators: the verification fields at the end delimit the serial. */
const SERIAL_BEFORE_VERIFICATION =
  /^(.{6,20}?)(?:8005\d{6})?(?:17\d{6})?(?:91.{4}92(?:.{44}|.{88})|93.{4})(?:3103\d{6})?$/;
/** Cigarette packs carry a GTIN, a serial, a price and a check code, with no identifiers. */
const PACK_CODE = /^(\d{14})([!-z]{7})[!-z]{8}$/;

function stripFnc1(text: string): string {
  return FNC1_PREFIXES.reduce(
    (rest, prefix) => (rest.startsWith(prefix) ? rest.slice(prefix.length) : rest),
    text,
  );
}

function hasValidCheckDigit(gtin: string): boolean {
  const weightedDigits = Array.from(gtin, (digit, index) => Number(digit) * (index % 2 ? 1 : 3));
  return weightedDigits.reduce((total, value) => total + value, 0) % 10 === 0;
}

/** `fields` is the text after the GTIN. Returns an empty string if it has no serial. */
function findSerial(fields: string): string {
  const segments = fields.split(GROUP_SEPARATOR);
  const serialField = segments
    .map(segment => segment.replace(FIXED_LENGTH_FIELDS, ''))
    .find(segment => segment.startsWith(SERIAL_IDENTIFIER));
  const serial = serialField?.slice(SERIAL_IDENTIFIER.length) ?? '';
  if (segments.length > 1) {
    return serial;
  }
  return SERIAL_BEFORE_VERIFICATION.exec(serial)?.[1] ?? serial;
}

function parsePackCode(text: string, raw: string): MarkingCode | null {
  const [, gtin, serial] = PACK_CODE.exec(text) ?? [];
  if (!gtin || !serial || !hasValidCheckDigit(gtin)) {
    return null;
  }
  return { gtin, serial, raw };
}

/** Returns null if `raw` is not a marking code. Throws a `Refusal` if it is an invalid one. */
export function parseMarkingCode(raw: string): MarkingCode | null {
  const text = stripFnc1(raw);
  const gtinEnd = GTIN_IDENTIFIER.length + GTIN_LENGTH;
  const gtin = text.slice(GTIN_IDENTIFIER.length, gtinEnd);
  if (!text.startsWith(GTIN_IDENTIFIER) || !/^\d{14}$/.test(gtin)) {
    return parsePackCode(text, raw);
  }
  if (!hasValidCheckDigit(gtin)) {
    throw new Refusal('scanner:errors.checkDigit');
  }
  const serial = findSerial(text.slice(gtinEnd));
  if (serial === '') {
    throw new Refusal('scanner:errors.serialMissing');
  }
  if (serial.length > MAX_SERIAL_LENGTH) {
    throw new Refusal('scanner:errors.serialTooLong', { max: MAX_SERIAL_LENGTH });
  }
  if (!SERIAL_CHARACTERS.test(serial)) {
    throw new Refusal('scanner:errors.serialInvalid');
  }
  return { gtin, serial, raw };
}
