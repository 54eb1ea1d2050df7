import type { OpenedFile } from '@/domain/files';
import { decodeTagContent } from '@/domain/tags/tagContent';

export async function inspect(file: OpenedFile) {
  const { format, spool } = decodeTagContent(await file.read(0, file.size));
  const { netAmount, ...details } = spool;
  return { format, qty: netAmount, ...details };
}
