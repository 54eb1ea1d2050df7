import type { OpenedFile } from '../../files';
import { decodeLatin1 } from '../../formats/bytes';

const BLOCK_BYTES = 64 * 1024;
export const MAX_HEAD_BYTES = 22 * BLOCK_BYTES;
export const MAX_TAIL_BYTES = 8 * BLOCK_BYTES;
/** More moves than a start or end script has, so the block lies in the print itself. */
const MIN_BODY_MOVE_COUNT = 100;

function isPrintBody(block: string): boolean {
  const moves = block.match(/[\r\n]G[0-3] /g) ?? [];
  return moves.length >= MIN_BODY_MOVE_COUNT;
}

function dropLastLine(text: string): string {
  return text.slice(0, Math.max(text.lastIndexOf('\n'), text.lastIndexOf('\r')) + 1);
}

function dropFirstLine(text: string): string {
  return text.replace(/^[^\r\n]*/, '');
}

/**
 * Reads inward from both ends of `file` until the print moves begin. Returns the complete lines
 * of both ends as one Latin-1 text.
 */
export async function readGcodeEnds(file: OpenedFile): Promise<string> {
  let head = '';
  let headEnd = 0;
  while (headEnd < Math.min(file.size, MAX_HEAD_BYTES)) {
    const block = decodeLatin1(await file.read(headEnd, BLOCK_BYTES));
    head += block;
    headEnd += BLOCK_BYTES;
    if (isPrintBody(block)) {
      break;
    }
  }

  let tail = '';
  let tailStart = file.size;
  while (tailStart > Math.max(headEnd, file.size - MAX_TAIL_BYTES)) {
    const length = Math.min(BLOCK_BYTES, tailStart - headEnd);
    tailStart -= length;
    const block = decodeLatin1(await file.read(tailStart, length));
    tail = block + tail;
    if (isPrintBody(block)) {
      break;
    }
  }

  const isWholeFile = tailStart <= headEnd;
  return isWholeFile ? head + tail : dropLastLine(head) + dropFirstLine(tail);
}
