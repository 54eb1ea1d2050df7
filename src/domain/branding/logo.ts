import { byteLength, toByteArray } from 'base64-js';
import type { MadeFile } from '../files';
import { MAX_LOGO_BYTES } from '../records/workshopFields';
import { Refusal } from '../refusal';

/** In pixels. A square image of this height fits `MAX_LOGO_BYTES` even as uncompressed RGBA. */
export const LOGO_BOUNDS = { width: 576, height: 192 };

/** The file signature of each supported format, in base64. */
const SIGNATURES = [
  { prefix: 'iVBORw0KGg', mimeType: 'image/png' },
  { prefix: '/9j/', mimeType: 'image/jpeg' },
  { prefix: 'UklGR', mimeType: 'image/webp' },
];

export function isWithinLogoLimit(base64: string): boolean {
  return byteLength(base64) <= MAX_LOGO_BYTES;
}

/** Reads the type from the signature, because pickers re-encode without updating the MIME type. */
export function buildLogoDataUri(base64: string): string {
  const signature = SIGNATURES.find(({ prefix }) => base64.startsWith(prefix));
  if (!signature) {
    throw new Refusal('settings:logo.errors.unsupported');
  }
  if (!isWithinLogoLimit(base64)) {
    throw new Refusal('settings:logo.errors.tooDetailed');
  }
  return `data:${signature.mimeType};base64,${base64}`;
}

/** `dataUri` must come from `buildLogoDataUri`. */
export function buildLogoFile(dataUri: string): MadeFile {
  const [format, base64 = ''] = dataUri.replace('data:image/', '').split(';base64,');
  return { name: `logo.${format}`, mimeType: `image/${format}`, bytes: toByteArray(base64) };
}
