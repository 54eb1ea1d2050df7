import type { OpenedFile } from '../files';
import { createDataView, decodeLatin1 } from '../formats/bytes';
import {
  assertByteCount,
  assertTriangleCount,
  createDamagedFileError,
  READ_LIMITS,
} from '../formats/limits';
import type { ProgressListener } from '../formats/progress';
import { VALUES_PER_TRIANGLE } from './mesh';
import { TripleBuffer } from './tripleBuffer';

const TRIANGLE_COUNT_OFFSET = 80;
const HEADER_BYTES = 84;
const TRIANGLE_BYTES = 50;
const NORMAL_BYTES = 12;
/** Some exporters append padding after the last triangle. */
const MAX_TRAILING_BYTES = 1024;
const TRIANGLES_PER_CHUNK = 10_000;

const ASCII_CHUNK_BYTES = 256 * 1024;
const MAX_VERTEX_LINE_LENGTH = 256;

/** Returns null if the header's triangle count disagrees with `fileSize`: not a binary STL. */
export function getBinaryTriangleCount(head: Uint8Array, fileSize: number): number | null {
  if (head.length < HEADER_BYTES + TRIANGLE_BYTES) {
    return null;
  }
  const declaredCount = createDataView(head).getUint32(TRIANGLE_COUNT_OFFSET, true);
  const bodyBytes = fileSize - HEADER_BYTES;
  if (declaredCount === 0) {
    // Streaming exporters leave the count at zero.
    return bodyBytes % TRIANGLE_BYTES === 0 ? bodyBytes / TRIANGLE_BYTES : null;
  }
  const trailingBytes = bodyBytes - declaredCount * TRIANGLE_BYTES;
  return trailingBytes >= 0 && trailingBytes <= MAX_TRAILING_BYTES ? declaredCount : null;
}

export async function readBinaryStl(
  file: OpenedFile,
  triangleCount: number,
  onProgress: ProgressListener,
): Promise<Float32Array> {
  assertTriangleCount(triangleCount);
  const positions = new Float32Array(triangleCount * VALUES_PER_TRIANGLE);
  for (let first = 0; first < triangleCount; first += TRIANGLES_PER_CHUNK) {
    await onProgress(first / triangleCount);
    const count = Math.min(TRIANGLES_PER_CHUNK, triangleCount - first);
    const bytes = await file.read(HEADER_BYTES + first * TRIANGLE_BYTES, count * TRIANGLE_BYTES);
    copyTriangles(createDataView(bytes), positions.subarray(first * VALUES_PER_TRIANGLE));
  }
  return positions;
}

function copyTriangles(source: DataView, target: Float32Array): void {
  let targetIndex = 0;
  for (let offset = NORMAL_BYTES; offset < source.byteLength; offset += TRIANGLE_BYTES) {
    for (let valueIndex = 0; valueIndex < VALUES_PER_TRIANGLE; valueIndex += 1) {
      target[targetIndex] = source.getFloat32(offset + valueIndex * 4, true);
      targetIndex += 1;
    }
  }
}

/** A binary STL may also start with "solid", so `getBinaryTriangleCount` is checked first. */
export function isAsciiStl(headText: string): boolean {
  return /^[^\w;]*solid/i.test(headText);
}

function parseCoordinate(text = ''): number {
  const value = Number(text);
  return Number.isNaN(value) ? Number(text.replace(',', '.')) : value;
}

export async function readAsciiStl(
  file: OpenedFile,
  onProgress: ProgressListener,
): Promise<Float32Array> {
  assertByteCount(file.size, READ_LIMITS.streamedBytes);
  const vertexPattern = /vertex\s+([-+.,\d]\S{0,63})\s+(\S{1,64})\s+(\S{1,64})\s/gi;
  const vertices = new TripleBuffer();
  let completeVertexCount = 0;
  let remainder = '';
  for (let offset = 0; offset < file.size; offset += ASCII_CHUNK_BYTES) {
    await onProgress(offset / file.size);
    const text = remainder + decodeLatin1(await file.read(offset, ASCII_CHUNK_BYTES));
    let parsedLength = 0;
    for (let match = vertexPattern.exec(text); match; match = vertexPattern.exec(text)) {
      vertices.addTriple(
        parseCoordinate(match[1]),
        parseCoordinate(match[2]),
        parseCoordinate(match[3]),
      );
      parsedLength = vertexPattern.lastIndex;
    }
    assertTriangleCount(vertices.count / 3);
    const unparsedText = text.slice(parsedLength);
    if (/end ?solid/i.test(unparsedText)) {
      completeVertexCount = vertices.count;
    }
    remainder = unparsedText.slice(-MAX_VERTEX_LINE_LENGTH);
  }
  // A truncated mesh would yield a plausible but wrong volume.
  if (vertices.count !== completeVertexCount || vertices.count % 3 !== 0) {
    throw createDamagedFileError();
  }
  return vertices.getValues();
}
