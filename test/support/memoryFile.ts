/** Returns an `OpenedFile` over `content`, a string or bytes, that counts the bytes read. */
export function createMemoryFile(content, name = 'file') {
  const bytes =
    typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
  const file = {
    name,
    size: bytes.length,
    bytesRead: 0,
    async read(offset, length) {
      const chunk = bytes.slice(offset, offset + length);
      file.bytesRead += chunk.length;
      return chunk;
    },
  };
  return file;
}
