import { open, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { OpenedFile } from '@/domain/files';

export async function openDiskFile(path: string): Promise<OpenedFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    size,
    async read(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const handle = await open(path);
      await handle.read(bytes, 0, bytes.length, offset).finally(() => handle.close());
      return bytes;
    },
  };
}

export async function readJson<Value>(file: OpenedFile): Promise<Value> {
  return JSON.parse(new TextDecoder().decode(await file.read(0, file.size)));
}
