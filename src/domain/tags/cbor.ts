import { strToU8 } from 'fflate';
import { concatBytes, createDataView } from '../formats/bytes';
import { decodeText, encodeUnsigned, type ByteReader } from './bytes';

// CBOR (RFC 8949). cborg needs TextDecoder, which Hermes lacks, and cbor-x does not bound
// lengths by the input size, so a damaged tag could hang the app.

const MAJOR = { unsigned: 0, negative: 1, bytes: 2, text: 3, array: 4, map: 5, tag: 6, simple: 7 };
/** Values of the low five bits of an item's first byte. */
const INFO = { oneByte: 24, twoBytes: 25, fourBytes: 26, eightBytes: 27, indefinite: 31 };
const BREAK = 0xff;
const MAX_DEPTH = 16;

function readArgument(reader: ByteReader, info: number): number {
  if (info > INFO.eightBytes) {
    throw new RangeError(`CBOR additional information ${info} is not valid here`);
  }
  return info < INFO.oneByte ? info : reader.readUnsigned(2 ** (info - INFO.oneByte));
}

function decodeFloat16(bits: number): number {
  const sign = bits & 0x8000 ? -1 : 1;
  const exponent = (bits >> 10) & 0x1f;
  const fraction = bits & 0x3ff;
  if (exponent === 0x1f) {
    return fraction === 0 ? sign * Infinity : NaN;
  }
  if (exponent === 0) {
    return sign * fraction * 2 ** -24;
  }
  return sign * (fraction + 0x400) * 2 ** (exponent - 25);
}

/** Returns null for booleans and other simple values, which no field of a spool uses. */
function readFloat(reader: ByteReader, info: number): number | null {
  switch (info) {
    case INFO.twoBytes:
      return decodeFloat16(reader.readUnsigned(2));
    case INFO.fourBytes:
      return createDataView(reader.readBytes(4)).getFloat32(0);
    case INFO.eightBytes:
      return createDataView(reader.readBytes(8)).getFloat64(0);
    default:
      readArgument(reader, info);
      return null;
  }
}

/** Calls `readElement` for each element of a container of definite or indefinite length. */
function readElements<Element>(
  reader: ByteReader,
  info: number,
  readElement: () => Element,
): Element[] {
  const elements: Element[] = [];
  if (info === INFO.indefinite) {
    while (reader.peekByte() !== BREAK) {
      elements.push(readElement());
    }
    reader.readBytes(1);
    return elements;
  }
  const elementCount = readArgument(reader, info);
  while (elements.length < elementCount) {
    elements.push(readElement());
  }
  return elements;
}

function readString(reader: ByteReader, info: number): Uint8Array {
  if (info !== INFO.indefinite) {
    return reader.readBytes(readArgument(reader, info));
  }
  const chunks = readElements(reader, info, () => {
    const chunkInfo = reader.readUnsigned(1) & 0x1f;
    return reader.readBytes(readArgument(reader, chunkInfo));
  });
  return concatBytes(chunks);
}

/** Reads one item; a map becomes a `Map`. Throws a `RangeError` for malformed input. */
export function readCbor(reader: ByteReader, depth = 0): unknown {
  if (depth > MAX_DEPTH) {
    throw new RangeError(`CBOR nesting exceeds MAX_DEPTH ${MAX_DEPTH}`);
  }
  const initialByte = reader.readUnsigned(1);
  const info = initialByte & 0x1f;
  const readChild = () => readCbor(reader, depth + 1);
  switch (initialByte >> 5) {
    case MAJOR.unsigned:
      return readArgument(reader, info);
    case MAJOR.negative:
      return -1 - readArgument(reader, info);
    case MAJOR.bytes:
      return readString(reader, info);
    case MAJOR.text:
      return decodeText(readString(reader, info));
    case MAJOR.array:
      return readElements(reader, info, readChild);
    case MAJOR.map:
      return new Map(readElements(reader, info, () => [readChild(), readChild()] as const));
    case MAJOR.tag:
      readArgument(reader, info);
      return readChild();
    default:
      return readFloat(reader, info);
  }
}

export type CborValue = number | string | Uint8Array;

function encodeHead(majorType: number, argument: number): number[] {
  const typeBits = majorType << 5;
  if (argument < INFO.oneByte) {
    return [typeBits | argument];
  }
  if (argument <= 0xff) {
    return [typeBits | INFO.oneByte, argument];
  }
  if (argument <= 0xffff) {
    return [typeBits | INFO.twoBytes, ...encodeUnsigned(argument, 2)];
  }
  return [typeBits | INFO.fourBytes, ...encodeUnsigned(argument, 4)];
}

function encodeValue(value: CborValue): number[] {
  if (typeof value === 'string') {
    const textBytes = strToU8(value);
    return [...encodeHead(MAJOR.text, textBytes.length), ...textBytes];
  }
  if (typeof value !== 'number') {
    return [...encodeHead(MAJOR.bytes, value.length), ...value];
  }
  if (Number.isInteger(value) && value >= 0 && value <= 0xffffffff) {
    return encodeHead(MAJOR.unsigned, value);
  }
  const floatBytes = new Uint8Array(4);
  createDataView(floatBytes).setFloat32(0, value);
  return [(MAJOR.simple << 5) | INFO.fourBytes, ...floatBytes];
}

/** Encodes a map of indefinite length. Entries whose value is null or empty text are omitted. */
export function encodeCborMap(entries: readonly [number, CborValue | null][]): Uint8Array {
  const bytes = [(MAJOR.map << 5) | INFO.indefinite];
  for (const [key, value] of entries) {
    if (value !== null && value !== '') {
      bytes.push(...encodeValue(key), ...encodeValue(value));
    }
  }
  return Uint8Array.from([...bytes, BREAK]);
}
