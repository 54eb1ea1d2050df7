import { strToU8 } from 'fflate';
import { ByteReader, decodeText, encodeUnsigned } from './bytes';

// NDEF framing on an NFC Forum Type 5 (ISO 15693) tag.

const TLV = { padding: 0x00, ndefMessage: 0x03, terminator: 0xfe, longLength: 0xff };
const RECORD_FLAGS = { first: 0x80, last: 0x40, short: 0x10, hasId: 0x08 };
const TYPE_FORMAT_MASK = 0x07;
const TYPE_FORMAT_MIME = 0x02;

/** Returns the value of the first NDEF TLV, or null if `memory` has none. */
function findMessage(memory: Uint8Array): Uint8Array | null {
  const [magicNumber, , sizeByte] = memory;
  if (magicNumber !== 0xe1 && magicNumber !== 0xe2) {
    return null;
  }
  // A size byte of zero marks the 8-byte form of the capability container.
  const reader = new ByteReader(memory, sizeByte === 0 ? 8 : 4);
  while (reader.hasMore() && reader.peekByte() !== TLV.terminator) {
    const type = reader.readUnsigned(1);
    if (type === TLV.padding) {
      continue;
    }
    const lengthByte = reader.readUnsigned(1);
    const length = lengthByte === TLV.longLength ? reader.readUnsigned(2) : lengthByte;
    const value = reader.readBytes(length);
    if (type === TLV.ndefMessage) {
      return value;
    }
  }
  return null;
}

/** Returns null if no record has `mimeType`. Throws a `RangeError` if `memory` is truncated. */
export function findMimePayload(memory: Uint8Array, mimeType: string): Uint8Array | null {
  const reader = new ByteReader(findMessage(memory) ?? new Uint8Array());
  while (reader.hasMore()) {
    const header = reader.readUnsigned(1);
    const typeLength = reader.readUnsigned(1);
    const payloadLength = reader.readUnsigned(header & RECORD_FLAGS.short ? 1 : 4);
    const idLength = header & RECORD_FLAGS.hasId ? reader.readUnsigned(1) : 0;
    const type = reader.readBytes(typeLength);
    reader.readBytes(idLength);
    const payload = reader.readBytes(payloadLength);
    const isMimeRecord = (header & TYPE_FORMAT_MASK) === TYPE_FORMAT_MIME;
    if (isMimeRecord && decodeText(type).toLowerCase() === mimeType) {
      return payload;
    }
  }
  return null;
}

/**
 * Returns an image of `imageLength` bytes (a multiple of 8) that one record of `mimeType` fills.
 * Its zeroed payload runs from `payloadOffset` up to the terminator in the last byte.
 */
export function buildMimeImage(imageLength: number, mimeType: string) {
  // Magic number, version 1.0 with free access, size in units of 8 bytes, multiple-block reads.
  const capabilityContainer = [0xe1, 0x40, imageLength / 8, 0x01];
  const tlvLength = imageLength - capabilityContainer.length - 1;
  const hasShortLength = tlvLength - 2 < TLV.longLength;
  const tlvHeader = hasShortLength
    ? [TLV.ndefMessage, tlvLength - 2]
    : [TLV.ndefMessage, TLV.longLength, ...encodeUnsigned(tlvLength - 4, 2)];

  const type = strToU8(mimeType);
  const recordHeaderLength = 6 + type.length;
  const payloadLength = tlvLength - tlvHeader.length - recordHeaderLength;
  const headers = [
    ...capabilityContainer,
    ...tlvHeader,
    RECORD_FLAGS.first | RECORD_FLAGS.last | TYPE_FORMAT_MIME,
    type.length,
    ...encodeUnsigned(payloadLength, 4),
    ...type,
  ];

  const image = new Uint8Array(imageLength);
  image.set(headers);
  image[imageLength - 1] = TLV.terminator;
  return { image, payloadOffset: headers.length };
}
