import { Buffer } from 'node:buffer';
import { getSize } from '@/domain/mesh/mesh';
import { readSlicerFile } from '@/domain/slicer/readSlicerFile';
import {
  buildAsciiStl,
  buildBinaryStl,
  createBox,
  createCylinder,
} from '../../../../dev/slicerFiles/meshFiles';
import { createMemoryFile } from '../../../../test/support/memoryFile';

const BOX = createBox(10, 20, 30);
const INVERTED_BOX = { ...BOX, triangles: BOX.triangles.map(([a, b, c]) => [a, c, b]) };

async function readMesh(content) {
  const { plates } = await readSlicerFile(createMemoryFile(content));
  return plates[0].filaments[0].meshes[0];
}

test.each([
  ['binary', buildBinaryStl(BOX)],
  ['binary starting with "solid"', buildBinaryStl(BOX, 'solid box')],
  ['binary with a trailing byte', Buffer.concat([buildBinaryStl(BOX), Buffer.alloc(1)])],
  ['binary with a triangle count of 0', buildBinaryStl(BOX).fill(0, 80, 84)],
  ['binary with inverted normals', buildBinaryStl(INVERTED_BOX)],
  ['ASCII', buildAsciiStl(BOX)],
  ['ASCII with a leading space and CRLF', ` ${buildAsciiStl(BOX).replace(/\n/g, '\r\n')}`],
  ['ASCII with a byte order mark', `\ufeff${buildAsciiStl(BOX)}`],
  ['ASCII in uppercase', buildAsciiStl(BOX).toUpperCase()],
  ['ASCII with decimal commas', buildAsciiStl(BOX).replace(/\./g, ',')],
])('measures the volume of %s', async (_, content) => {
  expect((await readMesh(content)).volumeMm3).toBeCloseTo(6000);
});

test('measures the size', async () => {
  expect(getSize((await readMesh(buildBinaryStl(BOX))).bounds)).toEqual([10, 20, 30]);
});

test('sums the solids of one ASCII file', async () => {
  expect((await readMesh(buildAsciiStl(BOX).repeat(2))).volumeMm3).toBeCloseTo(12_000);
});

test.each([
  ['binary', buildBinaryStl],
  ['ASCII', buildAsciiStl],
])('reads a %s file that spans several chunks', async (_, buildStl) => {
  const mesh = await readMesh(buildStl(createCylinder(10, 10, 6000)));
  expect(mesh.volumeMm3).toBeCloseTo(Math.PI * 1000, 1);
});

test.each([
  ['a closed box', BOX, false],
  ['a box with a missing side', { ...BOX, triangles: BOX.triangles.slice(2) }, true],
])('reports whether %s is open', async (_, mesh, expected) => {
  expect((await readMesh(buildBinaryStl(mesh))).isOpen).toBe(expected);
});

test.each([
  ['a non-finite coordinate', buildBinaryStl(createBox(NaN))],
  [
    'an ASCII file that ends before "endsolid"',
    buildAsciiStl(BOX).replace(/endfacet\nendsolid.*/, ''),
  ],
])('refuses %s as damaged', async (_, content) => {
  await expect(readMesh(content)).rejects.toThrow('slicer:errors.damaged');
});

test('refuses a mesh without volume', async () => {
  await expect(readMesh(buildBinaryStl(createBox(0)))).rejects.toThrow('slicer:errors.unreadable');
});

test('refuses too many triangles from the header alone', async () => {
  const header = Buffer.alloc(512);
  header.writeUInt32LE(2_000_001, 80);
  const file = { ...createMemoryFile(header), size: 84 + 50 * 2_000_001 };
  await expect(readSlicerFile(file)).rejects.toThrow('slicer:errors.tooManyTriangles');
});
