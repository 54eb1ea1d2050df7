import { isWithinLogoLimit, LOGO_BOUNDS } from '@/domain/branding/logo';
import type { OpenedFile } from '@/domain/files';
import { Refusal } from '@/domain/refusal';
import type { LogoPicker } from '../office';
import { browserFiles } from './files';

const MAX_SOURCE_MEGABYTES = 30;
const DOWNSCALE_FACTOR = 0.8;

async function decodeImage(file: OpenedFile): Promise<ImageBitmap> {
  if (file.size > MAX_SOURCE_MEGABYTES * 1_000_000) {
    throw new Refusal('settings:logo.errors.fileTooLarge', { megabytes: MAX_SOURCE_MEGABYTES });
  }
  const bytes = (await file.read(0, file.size)) as Uint8Array<ArrayBuffer>;
  try {
    return await createImageBitmap(new Blob([bytes]));
  } catch {
    throw new Refusal('settings:logo.errors.unsupported');
  }
}

function encodePng(image: ImageBitmap, scale: number): string {
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error("canvas.getContext('2d') returned null");
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
}

export const browserLogoPicker: LogoPicker = {
  async pickImage() {
    const file = await browserFiles.pick();
    if (!file) {
      return null;
    }
    const image = await decodeImage(file);
    let scale = Math.min(1, LOGO_BOUNDS.width / image.width, LOGO_BOUNDS.height / image.height);
    let base64 = encodePng(image, scale);
    while (!isWithinLogoLimit(base64)) {
      scale *= DOWNSCALE_FACTOR;
      base64 = encodePng(image, scale);
    }
    image.close();
    return base64;
  },
};
