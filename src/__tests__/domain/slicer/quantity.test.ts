import { calculateQuantity } from '@/domain/slicer/quantity';
import { createFilament } from '@/domain/slicer/slicerFile';

const DEFAULT_OPTIONS = { tech: 'fdm', infillPct: 100, assumedDiameterMm: 1.75 };
const MESH = { volumeMm3: 8000, horizontalAreaMm2: 800, verticalAreaMm2: 1600 };

test.each([
  ['stated grams are kept', { grams: 5, lengthMm: 10_000 }, {}, '5'],
  [
    'a length uses the stated diameter and density',
    { lengthMm: 1000, diameterMm: 3, density: 1 },
    {},
    '7.07',
  ],
  [
    'a length without a diameter uses the assumed one',
    { lengthMm: 1000, density: 1 },
    { assumedDiameterMm: 2.85 },
    '6.38',
  ],
  [
    'a volume outranks a length without a diameter',
    { lengthMm: 1000, volumeCm3: 7, density: 1 },
    {},
    '7',
  ],
  ['a missing density comes from the type', { volumeCm3: 10, type: 'ABS' }, {}, '10.5'],
  [
    'the density of the stock item wins',
    { volumeCm3: 10, density: 1.24 },
    { item: { type: 'PLA', density: '1.4' } },
    '14',
  ],
  ['resin stays in milliliters', { volumeCm3: 6.602652 }, { tech: 'sla' }, '6.6'],
  ['a mesh is weighed as PLA by default', { meshes: [MESH] }, {}, '9.92'],
  ['a resin mesh is solid', { meshes: [MESH] }, { tech: 'sla', infillPct: 15 }, '8'],
  ['a mesh without infill has no weight', { meshes: [MESH] }, { infillPct: null }, null],
  ['no amount gives no weight', { type: 'PLA' }, {}, null],
])('%s', (_, fields, options, expected) => {
  expect(calculateQuantity(createFilament(fields), { ...DEFAULT_OPTIONS, ...options }).qty).toBe(
    expected,
  );
});
