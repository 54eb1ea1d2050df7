/** Returns an `OpenedFile` over `content`, a string or bytes. */
export function createMemoryFile(content, name = 'file') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}
