import { CachesDirectoryPath, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { OpenedFile } from '@/domain/files';
import type { Files } from '../core';

/** Another app's file may not allow seeking, so ranges are read from a copy. */
export async function openCopy(uri: string, name: string): Promise<OpenedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri);
  const { size } = await stat(path);
  return {
    name,
    size,
    async read(offset, maxLength) {
      // To the library, a length of 0 means the rest of the file.
      const length = Math.min(maxLength, size - offset);
      return toByteArray(length > 0 ? await read(path, length, offset, 'base64') : '');
    },
  };
}

export const phoneFiles: Files = {
  async pick() {
    try {
      const [file] = await pick();
      return await openCopy(file.uri, file.name ?? 'file');
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },

  async share({ name, mimeType, bytes }) {
    await writeFile(`${CachesDirectoryPath}/${name}`, fromByteArray(bytes), 'base64');
    const url = `file://${CachesDirectoryPath}/${encodeURIComponent(name)}`;
    const { success } = await Share.open({ url, type: mimeType, failOnCancel: false });
    return success;
  },
};
