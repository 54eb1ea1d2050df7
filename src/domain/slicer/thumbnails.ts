import { fromByteArray } from 'base64-js';

const MIME_TYPES = [
  { base64Prefix: 'iVBORw0KGg', mimeType: 'image/png' },
  { base64Prefix: '/9j/', mimeType: 'image/jpeg' },
];

/** Returns null unless `base64` encodes a PNG or a JPEG, which every platform can display. */
export function createImageUri(base64: string): string | null {
  const format = MIME_TYPES.find(({ base64Prefix }) => base64.startsWith(base64Prefix));
  if (!format || /[^A-Za-z0-9+/=]/.test(base64)) {
    return null;
  }
  return `data:${format.mimeType};base64,${base64}`;
}

export function encodeImage(bytes: Uint8Array): string | null {
  return createImageUri(fromByteArray(bytes));
}

export function selectLargestImage(imageUris: readonly (string | null)[]): string | null {
  const validUris = imageUris.filter(uri => uri !== null);
  return validUris.sort((a, b) => b.length - a.length)[0] ?? null;
}
