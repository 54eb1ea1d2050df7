import { Inflate } from 'fflate';
import type { OpenedFile } from '../files';
import { Refusal } from '../refusal';
import { concatBytes, createDataView, decodeUtf8 } from './bytes';
import { assertByteCount, createDamagedFileError, READ_LIMITS } from './limits';
import { normalizeZipPath, readZipDirectory, type ZipEntry } from './zipDirectory';

const METHOD_STORED = 0;
const METHOD_DEFLATE = 8;
const LOCAL_HEADER_SIZE = 30;
const READ_CHUNK_BYTES = 512 * 1024;
// Deflate expands at most 1,032 times, so one chunk never inflates past 17 MB.
const INFLATE_CHUNK_BYTES = 16 * 1024;
/** A valid stream's input never runs this far ahead of its output. */
const MAX_INPUT_SURPLUS_BYTES = 256 * 1024;

type ChunkDecoder = (chunk: Uint8Array) => Uint8Array;

/** Returns a stateful function that inflates consecutive chunks of one raw deflate stream. */
function createInflater(): ChunkDecoder {
  let output: Uint8Array = new Uint8Array();
  const inflate = new Inflate(inflated => {
    output = inflated;
  });
  return chunk => {
    try {
      inflate.push(chunk);
    } catch {
      throw createDamagedFileError();
    }
    return output;
  };
}

function createChunkDecoder(entry: ZipEntry): ChunkDecoder {
  const isSupported = [METHOD_STORED, METHOD_DEFLATE].includes(entry.compressionMethod);
  if (entry.isEncrypted || !isSupported) {
    throw new Refusal('slicer:errors.unsupportedZip');
  }
  return entry.compressionMethod === METHOD_DEFLATE ? createInflater() : chunk => chunk;
}

/** Random access to the entries of a zip file. */
export class ZipArchive {
  private readonly entriesByPath: Map<string, ZipEntry>;

  private constructor(
    private readonly file: OpenedFile,
    readonly entries: readonly ZipEntry[],
  ) {
    this.entriesByPath = new Map(entries.map(entry => [entry.path, entry]));
  }

  static async openFile(file: OpenedFile): Promise<ZipArchive> {
    return new ZipArchive(file, await readZipDirectory(file));
  }

  findEntry(path: string): ZipEntry | undefined {
    return this.entriesByPath.get(normalizeZipPath(path));
  }

  /** Passes the unpacked content to `onChunk`. Throws as soon as it exceeds `entry.size`. */
  async streamEntry(entry: ZipEntry, onChunk: (bytes: Uint8Array) => unknown): Promise<void> {
    const decodeChunk = createChunkDecoder(entry);
    const dataOffset = await this.findDataOffset(entry);
    let unpackedSize = 0;
    for (let offset = 0; offset < entry.compressedSize; offset += READ_CHUNK_BYTES) {
      const length = Math.min(READ_CHUNK_BYTES, entry.compressedSize - offset);
      const packed = await this.file.read(dataOffset + offset, length);
      for (let start = 0; start < packed.length; start += INFLATE_CHUNK_BYTES) {
        const chunk = decodeChunk(packed.subarray(start, start + INFLATE_CHUNK_BYTES));
        unpackedSize += chunk.length;
        const isStalled = offset + start - unpackedSize > MAX_INPUT_SURPLUS_BYTES;
        if (unpackedSize > entry.size || isStalled) {
          throw createDamagedFileError();
        }
        await onChunk(chunk);
      }
    }
    if (unpackedSize < entry.size) {
      throw createDamagedFileError();
    }
  }

  async readBytes(entry: ZipEntry): Promise<Uint8Array> {
    assertByteCount(entry.size, READ_LIMITS.bufferedBytes);
    const chunks: Uint8Array[] = [];
    await this.streamEntry(entry, chunk => chunks.push(chunk));
    return concatBytes(chunks);
  }

  /** Returns an empty string if the archive has no entry at `path`. */
  async readText(path: string): Promise<string> {
    const entry = this.findEntry(path);
    return entry ? decodeUtf8(await this.readBytes(entry)) : '';
  }

  private async findDataOffset(entry: ZipEntry): Promise<number> {
    if (entry.headerOffset + LOCAL_HEADER_SIZE + entry.compressedSize > this.file.size) {
      throw createDamagedFileError();
    }
    const header = createDataView(await this.file.read(entry.headerOffset, LOCAL_HEADER_SIZE));
    const nameLength = header.getUint16(26, true);
    const extraLength = header.getUint16(28, true);
    return entry.headerOffset + LOCAL_HEADER_SIZE + nameLength + extraLength;
  }
}
