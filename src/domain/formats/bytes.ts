import { DecodeUTF8, strFromU8 } from 'fflate';

/** Maps each byte to one character, so chunks may be cut anywhere and may hold binary data. */
export function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

/** Drops an incomplete trailing sequence, on which `strFromU8` would throw under Hermes. */
export function decodeUtf8(bytes: Uint8Array): string {
  let text = '';
  const decoder = new DecodeUTF8(decoded => {
    text = decoded;
  });
  decoder.push(bytes);
  return text;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
