import { readBackup } from '@/domain/backup/backupFile';
import type { OpenedFile } from '@/domain/files';

export async function inspect(file: OpenedFile) {
  const { records, ...summary } = await readBackup(file);
  return { ...summary, recordCount: records.length };
}
