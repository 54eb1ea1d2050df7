import { mergeBounds, sumVolumeMm3 } from '@/domain/mesh/mesh';
import { readSlicerFile } from '@/domain/slicer/readSlicerFile';
import { listMeshes } from '@/domain/slicer/slicerFile';
import {
  build3mf,
  buildMeshObjectXml,
  buildModelXml,
  buildZip,
  createBox,
  createCylinder,
} from '../../../../dev/slicerFiles/meshFiles';
import { createMemoryFile } from '../../../../test/support/memoryFile';
import { BAMBU_PROJECT_ENTRIES } from '../../../../test/support/slicerFiles';

const ROOT_PATH = '3D/3dmodel.model';
const CUBE = buildMeshObjectXml(1, createBox(10));
const CUBE_ITEM = '<item objectid="1"/>';

const readZip = entries => readSlicerFile(createMemoryFile(buildZip(entries)));
const buildAssembly = (id, components) =>
  `<object id="${id}"><components>${components}</components></object>`;

async function readMeshes(entries) {
  return (await readZip(entries)).plates.flatMap(listMeshes);
}

describe('geometry', () => {
  test.each([
    ['one object', buildModelXml(CUBE, CUBE_ITEM), 1000],
    ['inches', buildModelXml(CUBE, CUBE_ITEM, 'inch'), 254 ** 3],
    [
      'an object outside the build',
      buildModelXml(CUBE + buildMeshObjectXml(2, createBox(50)), CUBE_ITEM),
      1000,
    ],
    [
      'an unprintable item',
      buildModelXml(CUBE, `${CUBE_ITEM}<item objectid="1" printable="0"/>`),
      1000,
    ],
    [
      'a mirrored copy',
      buildModelXml(CUBE, `${CUBE_ITEM}<item objectid="1" transform="-1 0 0 0 1 0 0 0 1 0 0 0"/>`),
      2000,
    ],
    [
      'reordered attributes',
      buildModelXml(CUBE.replace(/(x="\S+") (y="\S+")/g, '$2 $1'), CUBE_ITEM),
      1000,
    ],
  ])('measures a model with %s', async (_, model, expected) => {
    expect(sumVolumeMm3(await readMeshes({ [ROOT_PATH]: model }))).toBeCloseTo(expected);
  });

  test('applies a component transform before the item transform', async () => {
    const assembly = buildAssembly(
      2,
      '<component objectid="1" transform="1 0 0 0 1 0 0 0 1 5 0 0"/>',
    );
    const item = '<item objectid="2" transform="0 2 0 -1 0 0 0 0 1 100 0 0"/>';
    const meshes = await readMeshes({ [ROOT_PATH]: buildModelXml(CUBE + assembly, item) });
    expect(mergeBounds(meshes)).toEqual({ min: [90, 10, 0], max: [100, 30, 10] });
  });

  test('follows a path into another model part', async () => {
    const meshes = await readMeshes({
      [ROOT_PATH]: buildModelXml(
        buildAssembly(1, '<component p:path="/3D/a.model" objectid="1"/>'),
        CUBE_ITEM,
      ),
      '3D/a.model': buildModelXml(CUBE, ''),
    });
    expect(sumVolumeMm3(meshes)).toBeCloseTo(1000);
  });

  test('finds the root part through the package relationships', async () => {
    const meshes = await readMeshes({
      '_rels/.rels':
        '<Relationships><Relationship Target="/a.model" Type="http://schemas.microsoft.com/3dmanufacturing/2013/01/3dmodel"/></Relationships>',
      'a.model': buildModelXml(CUBE, CUBE_ITEM),
    });
    expect(sumVolumeMm3(meshes)).toBeCloseTo(1000);
  });

  test('reads a part that spans several chunks', async () => {
    const { plates } = await readSlicerFile(
      createMemoryFile(build3mf(createCylinder(10, 10, 6000))),
    );
    expect(sumVolumeMm3(listMeshes(plates[0]))).toBeCloseTo(Math.PI * 1000, 1);
  });

  test.each([
    ['a component that contains itself', buildAssembly(1, '<component objectid="1"/>'), 'tooDeep'],
    ['a missing object', '', 'damaged'],
    ['a vertex index out of range', CUBE.replace('v1="0"', 'v1="99"'), 'damaged'],
    [
      'too many placed objects',
      buildAssembly(1, '<component objectid="2"/>'.repeat(200)) +
        buildAssembly(2, '<component objectid="3"/>'.repeat(200)) +
        buildAssembly(3, ''),
      'tooManyObjects',
    ],
    [
      'too many placed triangles',
      buildAssembly(1, '<component objectid="2"/>'.repeat(600)) +
        buildMeshObjectXml(2, createCylinder(1, 1, 1000)),
      'tooManyTriangles',
    ],
  ])('refuses %s', async (_, resources, errorKey) => {
    await expect(readZip({ [ROOT_PATH]: buildModelXml(resources, CUBE_ITEM) })).rejects.toThrow(
      `slicer:errors.${errorKey}`,
    );
  });
});

describe('a Bambu Studio project', () => {
  test('assigns copies to their plates', async () => {
    expect((await readZip(BAMBU_PROJECT_ENTRIES)).plates.map(plate => plate.number)).toEqual([
      1, 2,
    ]);
  });

  test('assigns an object to its filament', async () => {
    expect((await readZip(BAMBU_PROJECT_ENTRIES)).plates[0].filaments).toMatchObject([
      { slot: 2, type: 'PETG' },
    ]);
  });

  test('excludes modifiers', async () => {
    expect(sumVolumeMm3(await readMeshes(BAMBU_PROJECT_ENTRIES))).toBeCloseTo(2000);
  });

  test('yields its infill', async () => {
    expect((await readZip(BAMBU_PROJECT_ENTRIES)).infillPct).toBe(25);
  });
});

test('a PrusaSlicer project excludes support blockers', async () => {
  const box = createBox(10);
  const doubledBox = { ...box, triangles: [...box.triangles, ...box.triangles] };
  const meshes = await readMeshes({
    [ROOT_PATH]: buildModelXml(buildMeshObjectXml(1, doubledBox), CUBE_ITEM),
    'Metadata/Slic3r_PE_model.config': `<config><object id="1">
      <volume firstid="0" lastid="11"><metadata key="volume_type" value="ModelPart"/></volume>
      <volume firstid="12" lastid="23"><metadata key="volume_type" value="SupportBlocker"/></volume>
    </object></config>`,
  });
  expect(sumVolumeMm3(meshes)).toBeCloseTo(1000);
});
