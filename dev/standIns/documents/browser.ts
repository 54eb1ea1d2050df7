import type { MediaStore } from '@/services/documents';

const openCache = () => caches.open('layerworth-media');
const getCachePath = (key: string) => `/media/${key}`;

/** Keeps media in the browser's Cache Storage. */
export const cacheMediaStore: MediaStore = {
  async put(key, { bytes, mimeType }) {
    const cache = await openCache();
    const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType });
    await cache.put(getCachePath(key), new Response(blob));
  },

  async getUrl(key) {
    const cache = await openCache();
    const response = await cache.match(getCachePath(key));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async delete(key) {
    const cache = await openCache();
    await cache.delete(getCachePath(key));
  },
};
