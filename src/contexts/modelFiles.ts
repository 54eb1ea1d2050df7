import type { OpenedFile } from '@/domain/files';

// Route params must be serializable, so routes carry a `fileId` and the handles stay here.
const filesById = new Map<string, OpenedFile>();

export function registerModelFile(file: OpenedFile): string {
  const fileId = String(filesById.size + 1);
  filesById.set(fileId, file);
  return fileId;
}
