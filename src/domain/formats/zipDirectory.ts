import type { OpenedFile } from '../files';
import { createDataView, decodeLatin1 } from './bytes';
import { assertByteCount, createDamagedFileError, READ_LIMITS } from './limits';

// Record layouts are those of PKWARE's APPNOTE.TXT, sections 4.3.12 to 4.3.16 and 4.5.3.
const END_RECORD = { signature: 'PK\x05\x06', size: 22, maxCommentSize: 0xffff };
const ZIP64_END_SIGNATURE = 'PK\x06\x06';
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ENTRY_HEADER = { signature: 0x02014b50, size: 46 };

export interface ZipEntry {
  /** As returned by `normalizeZipPath`. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

/** 3MF part names are case-insensitive, and may be percent-encoded or start with a slash. */
export function normalizeZipPath(path: string): string {
  return path
    .replace(/%([0-9a-f]{2})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\\/g, '/')
    .replace(/^\.?\//, '')
    .toLowerCase();
}

function getUint64(view: DataView, offset: number): number {
  if (offset + 8 > view.byteLength) {
    throw createDamagedFileError();
  }
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(file: OpenedFile): Promise<{ offset: number; size: number }> {
  const tailSize = Math.min(file.size, END_RECORD.size + END_RECORD.maxCommentSize);
  const tail = await file.read(file.size - tailSize, tailSize);
  const tailText = decodeLatin1(tail);
  const view = createDataView(tail);

  const recordOffset = tailText.lastIndexOf(END_RECORD.signature);
  if (recordOffset < 0 || recordOffset + END_RECORD.size > tail.length) {
    throw createDamagedFileError();
  }
  const size = view.getUint32(recordOffset + 12, true);
  const offset = view.getUint32(recordOffset + 16, true);
  if (size !== ZIP64_MARKER && offset !== ZIP64_MARKER) {
    return { offset, size };
  }

  const zip64Offset = tailText.lastIndexOf(ZIP64_END_SIGNATURE, recordOffset);
  if (zip64Offset < 0) {
    throw createDamagedFileError();
  }
  return { size: getUint64(view, zip64Offset + 40), offset: getUint64(view, zip64Offset + 48) };
}

function findZip64Values(extraFields: DataView): number {
  let offset = 0;
  while (offset + 4 <= extraFields.byteLength) {
    if (extraFields.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      return offset + 4;
    }
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
  throw createDamagedFileError();
}

/** Replaces each field of `entry` that holds `ZIP64_MARKER` with its 64-bit value. */
function applyZip64Values(entry: ZipEntry, extraFields: DataView): void {
  const fields = ['size', 'compressedSize', 'headerOffset'] as const;
  const markedFields = fields.filter(field => entry[field] === ZIP64_MARKER);
  markedFields.forEach((field, index) => {
    entry[field] = getUint64(extraFields, findZip64Values(extraFields) + index * 8);
  });
}

/** Reads only the central directory. fflate's own unzip needs the whole file. */
export async function readZipDirectory(file: OpenedFile): Promise<ZipEntry[]> {
  const directory = await locateDirectory(file);
  if (directory.offset + directory.size > file.size) {
    throw createDamagedFileError();
  }
  assertByteCount(directory.size, READ_LIMITS.bufferedBytes);
  const bytes = await file.read(directory.offset, directory.size);
  const view = createDataView(bytes);

  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + ENTRY_HEADER.size <= bytes.length) {
    if (view.getUint32(offset, true) !== ENTRY_HEADER.signature) {
      throw createDamagedFileError();
    }
    const nameOffset = offset + ENTRY_HEADER.size;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const entry = {
      path: normalizeZipPath(decodeLatin1(bytes.subarray(nameOffset, extraOffset))),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      compressionMethod: view.getUint16(offset + 10, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Values(entry, createDataView(bytes.subarray(extraOffset, commentOffset)));
    entries.push(entry);
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}
