import { fromByteArray, toByteArray } from 'base64-js';
import { VALUES_PER_TRIANGLE } from '@/domain/mesh/mesh';
import type { SceneOptions } from './models';

/** About 1 MB as Base64, which keeps each WebView message small. */
const VALUES_PER_CHUNK = 20_000 * VALUES_PER_TRIANGLE;

/** Sent by the app to the viewer page, as JSON. */
export type AppMessage =
  { type: 'options'; options: SceneOptions } | { type: 'chunk'; base64: string };

/** Sent by the viewer page. The app responds to `ready` and `chunkReceived` with the next chunk. */
export type PageMessage = 'ready' | 'chunkReceived' | 'error';

function encodeChunk(values: Float32Array): string {
  return fromByteArray(new Uint8Array(values.buffer, values.byteOffset, values.byteLength));
}

/** Repacks `buffers` into equal chunks, each encoded only when it is requested. */
export function* encodeChunks(buffers: readonly Float32Array[]): Generator<string, void> {
  const chunk = new Float32Array(VALUES_PER_CHUNK);
  let chunkLength = 0;
  for (const buffer of buffers) {
    let offset = 0;
    while (offset < buffer.length) {
      const values = buffer.subarray(offset, offset + chunk.length - chunkLength);
      chunk.set(values, chunkLength);
      chunkLength += values.length;
      offset += values.length;
      if (chunkLength === chunk.length) {
        yield encodeChunk(chunk);
        chunkLength = 0;
      }
    }
  }
  if (chunkLength > 0) {
    yield encodeChunk(chunk.subarray(0, chunkLength));
  }
}

export function decodeChunk(base64: string): Float32Array {
  return new Float32Array(toByteArray(base64).buffer);
}
