import { strToU8 } from 'fflate';
import { decodeUtf8 } from '../formats/bytes';

export function formatHex(bytes: Iterable<number>): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export function parseHex(hex: string): Uint8Array {
  const digitPairs = hex.match(/../g) ?? [];
  return Uint8Array.from(digitPairs.map(pair => parseInt(pair, 16)));
}

/** Like `subarray`, but throws a `RangeError` instead of returning fewer than `length` bytes. */
export function sliceBytes(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  if (offset < 0 || length < 0 || offset + length > bytes.length) {
    throw new RangeError(`offset ${offset} and length ${length} exceed ${bytes.length} bytes`);
  }
  return bytes.subarray(offset, offset + length);
}

export function hasHexAt(bytes: Uint8Array, offset: number, hex: string): boolean {
  return formatHex(bytes.subarray(offset, offset + hex.length / 2)) === hex;
}

/** Reads `bytes` as one big-endian unsigned integer. */
export function decodeUnsigned(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns `value` as `length` big-endian bytes. */
export function encodeUnsigned(value: number, length: number): Uint8Array {
  return parseHex(value.toString(16).padStart(length * 2, '0'));
}

/** Decodes UTF-8 up to the first zero byte. A truncated last character is dropped. */
export function decodeText(bytes: Uint8Array): string {
  const terminatorIndex = bytes.indexOf(0);
  const textBytes = terminatorIndex < 0 ? bytes : bytes.subarray(0, terminatorIndex);
  return decodeUtf8(textBytes).trim();
}

/** Encodes `text` as UTF-8, truncated at a character boundary to at most `maxLength` bytes. */
export function encodeText(text: string, maxLength: number): Uint8Array {
  const bytes = strToU8(text);
  let length = Math.min(bytes.length, maxLength);
  while (((bytes[length] ?? 0) & 0xc0) === 0x80) {
    length -= 1;
  }
  return bytes.subarray(0, length);
}

/** Reads consecutive fields. Every method throws a `RangeError` past the end of `bytes`. */
export class ByteReader {
  constructor(
    private readonly bytes: Uint8Array,
    public offset = 0,
  ) {}

  hasMore(): boolean {
    return this.offset < this.bytes.length;
  }

  peekByte(): number {
    return decodeUnsigned(sliceBytes(this.bytes, this.offset, 1));
  }

  readBytes(length: number): Uint8Array {
    const field = sliceBytes(this.bytes, this.offset, length);
    this.offset += length;
    return field;
  }

  readUnsigned(length: number): number {
    return decodeUnsigned(this.readBytes(length));
  }
}
