import type { OpenedFile } from '@/domain/files';
import type { Files } from '../core';

export function openBrowserFile(file: File): OpenedFile {
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

const URL_LIFETIME_MS = 60_000;

export const browserFiles: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? openBrowserFile(file) : null);
      };
      input.click();
    }),

  async share({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }),
    );
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
    return true;
  },
};
