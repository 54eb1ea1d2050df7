import { decodeChunk, encodeChunks } from '@/services/viewerProtocol';

const BUFFERS = [9, 270_000, 18].map(length => Float32Array.from({ length }, (_, index) => index));

test('chunks decode to the original values in order', () => {
  const decoded = Array.from(encodeChunks(BUFFERS), decodeChunk);
  expect(decoded.join()).toBe(BUFFERS.join());
});

test('chunks hold whole triangles and have a bounded size', () => {
  const triangleCounts = Array.from(encodeChunks(BUFFERS), chunk => decodeChunk(chunk).length / 9);
  expect(triangleCounts).toEqual([20_000, 10_003]);
});
