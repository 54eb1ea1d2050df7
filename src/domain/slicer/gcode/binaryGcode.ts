import { unzlibSync } from 'fflate';
import type { OpenedFile } from '../../files';
import { createDataView, decodeUtf8 } from '../../formats/bytes';
import { Metadata, splitLines } from '../metadata';
import type { SlicerFile } from '../slicerFile';
import { encodeImage, selectLargestImage } from '../thumbnails';
import { summarizeGcode } from './textGcode';

// The layout is that of libbgcode's specification, version 1.
const FILE_HEADER_BYTES = 10;
const CHECKSUM_TYPE_OFFSET = 8;
const CRC32_BYTES = 4;
const BLOCK_TYPE = { gcode: 1, thumbnail: 5 };
const COMPRESSION = { none: 0, deflate: 1 };
const BLOCK_HEADER_BYTES = { uncompressed: 8, compressed: 12 };
const PARAMETER_BYTES = { thumbnail: 6, other: 2 };

const MAX_BLOCK_COUNT = 64;
const MAX_READ_BYTES = 1_900_000;
const MAX_DEFLATED_BYTES = 100_000;
const MAX_INFLATED_BYTES = 1_000_000;

interface Block {
  type: number;
  compression: number;
  size: number;
  dataOffset: number;
  dataSize: number;
}

async function readBlockHeader(file: OpenedFile, offset: number): Promise<Block> {
  const header = createDataView(await file.read(offset, BLOCK_HEADER_BYTES.compressed));
  const type = header.getUint16(0, true);
  const compression = header.getUint16(2, true);
  const size = header.getUint32(4, true);
  const isCompressed = compression !== COMPRESSION.none;
  const headerBytes = isCompressed
    ? BLOCK_HEADER_BYTES.compressed
    : BLOCK_HEADER_BYTES.uncompressed;
  const parameterBytes =
    type === BLOCK_TYPE.thumbnail ? PARAMETER_BYTES.thumbnail : PARAMETER_BYTES.other;
  return {
    type,
    compression,
    size,
    dataOffset: offset + headerBytes + parameterBytes,
    dataSize: isCompressed ? header.getUint32(8, true) : size,
  };
}

/** Lists the complete metadata and thumbnail blocks, which all precede the G-code blocks. */
async function listLeadingBlocks(file: OpenedFile): Promise<Block[]> {
  const fileHeader = await file.read(0, FILE_HEADER_BYTES);
  const checksumBytes = fileHeader[CHECKSUM_TYPE_OFFSET] === 0 ? 0 : CRC32_BYTES;
  const blocks: Block[] = [];
  let offset = FILE_HEADER_BYTES;
  while (offset + BLOCK_HEADER_BYTES.compressed <= file.size && blocks.length < MAX_BLOCK_COUNT) {
    const block = await readBlockHeader(file, offset);
    const dataEnd = block.dataOffset + block.dataSize;
    if (block.type === BLOCK_TYPE.gcode || dataEnd > file.size) {
      break;
    }
    blocks.push(block);
    offset = dataEnd + checksumBytes;
  }
  return blocks;
}

/** Returns no bytes for a damaged, oversized or Heatshrink block, so the other blocks still count. */
function unpackBlock(block: Block, data: Uint8Array): Uint8Array {
  if (block.compression === COMPRESSION.none) {
    return data;
  }
  const isOversized = block.dataSize > MAX_DEFLATED_BYTES || block.size > MAX_INFLATED_BYTES;
  if (block.compression !== COMPRESSION.deflate || isOversized) {
    return new Uint8Array();
  }
  try {
    return unzlibSync(data, { out: new Uint8Array(block.size) });
  } catch {
    return new Uint8Array();
  }
}

export async function readBinaryGcode(file: OpenedFile): Promise<SlicerFile> {
  const metadata = new Metadata();
  const imageUris: (string | null)[] = [];
  let remainingBytes = MAX_READ_BYTES;
  for (const block of await listLeadingBlocks(file)) {
    if (block.dataSize > remainingBytes) {
      continue;
    }
    remainingBytes -= block.dataSize;
    const bytes = unpackBlock(block, await file.read(block.dataOffset, block.dataSize));
    if (block.type === BLOCK_TYPE.thumbnail) {
      imageUris.push(encodeImage(bytes));
    } else {
      metadata.addLines(splitLines(decodeUtf8(bytes)));
    }
  }
  return summarizeGcode(metadata, selectLargestImage(imageUris));
}
