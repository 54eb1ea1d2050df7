import fc from 'fast-check';
import { estimatePrintedVolumeMm3 } from '@/domain/mesh/estimate';
import { measureMesh } from '@/domain/mesh/measure';
import { createBox } from '../../../../dev/slicerFiles/meshFiles';

function measureBox(width, depth, height) {
  const { vertices, triangles } = createBox(width, depth, height);
  const positions = triangles.flat().flatMap(index => vertices[index]);
  return measureMesh(Float32Array.from(positions), () => {});
}

test('100 % infill prints the whole volume', async () => {
  expect(estimatePrintedVolumeMm3(await measureBox(40), 100)).toBeCloseTo(64_000);
});

test('0 % infill prints walls of about 1 mm and skins of 0.8 mm', async () => {
  const shellVolumeMm3 = 100 ** 3 - 98 * 98 * 98.4;
  const ratio = estimatePrintedVolumeMm3(await measureBox(100), 0) / shellVolumeMm3;
  expect(ratio).toBeCloseTo(1, 1);
});

test.each([
  ['a thin wall', [100, 1.5, 100]],
  ['a thin plate', [100, 100, 1.5]],
])('%s is solid at any infill', async (_, size) => {
  expect(estimatePrintedVolumeMm3(await measureBox(...size), 0)).toBeCloseTo(15_000);
});

test('the estimate lies between the infill alone and the solid volume', async () => {
  const length = fc.integer({ min: 1, max: 300 });
  await fc.assert(
    fc.asyncProperty(fc.tuple(length, length, length), fc.nat(100), async (size, infillPct) => {
      const mesh = await measureBox(...size);
      const fraction = estimatePrintedVolumeMm3(mesh, infillPct) / mesh.volumeMm3;
      expect(fraction).toBeGreaterThanOrEqual(infillPct / 100);
      expect(fraction).toBeLessThanOrEqual(1);
    }),
  );
});
