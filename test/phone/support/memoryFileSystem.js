const { Buffer } = require('node:buffer');

const files = new Map();

const normalizePath = path => path.replace(/^file:\/\//, '');

function getContent(path) {
  const content = files.get(normalizePath(path));
  if (!content) {
    throw new Error(`ENOENT: no such file "${path}"`);
  }
  return content;
}

/** The subset of @dr.pogodin/react-native-fs that the app calls, backed by a Map. */
module.exports = {
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/temporary',
  mkdir: async () => {},
  exists: async path => files.has(normalizePath(path)),
  stat: async path => ({ size: getContent(path).length }),
  readFile: async (path, encoding = 'utf8') => getContent(path).toString(encoding),
  read: async (path, length, offset, encoding = 'utf8') =>
    getContent(path).toString(encoding, offset, offset + length),
  async writeFile(path, content, encoding = 'utf8') {
    files.set(normalizePath(path), Buffer.from(content, encoding));
  },
  async unlink(path) {
    files.delete(normalizePath(path));
  },
};
