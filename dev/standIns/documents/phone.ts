import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import type { MediaStore } from '@/services/documents';

const getFilePath = (key: string) => `${DocumentDirectoryPath}/media/${key}`;

/** Keeps media in the app's documents directory. */
export const fileMediaStore: MediaStore = {
  async put(key, { bytes }) {
    const filePath = getFilePath(key);
    await mkdir(filePath.slice(0, filePath.lastIndexOf('/')));
    await writeFile(filePath, fromByteArray(bytes), 'base64');
  },

  async getUrl(key) {
    const filePath = getFilePath(key);
    return (await exists(filePath)) ? `file://${filePath}` : null;
  },

  async delete(key) {
    const filePath = getFilePath(key);
    if (await exists(filePath)) {
      await unlink(filePath);
    }
  },
};
