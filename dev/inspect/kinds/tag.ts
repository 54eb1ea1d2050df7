import type { OpenedFile } from '@/domain/files';
import { decodeTagContent, MAX_MEMORY_LENGTH } from '@/domain/tags/tagContent';

export async function inspect(file: OpenedFile) {
  const { format, spool } = decodeTagContent(await file.read(0, MAX_MEMORY_LENGTH));
  const { netAmount, ...details } = spool;
  return { format, qty: netAmount, ...details };
}
