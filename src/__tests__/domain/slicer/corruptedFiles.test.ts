import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { RecordSet } from '@/domain/records/records';
import { invalidField } from '@/domain/records/validate';
import { Refusal } from '@/domain/refusal';
import { confirmImport } from '@/domain/slicer/confirmImport';
import { buildImportPreview } from '@/domain/slicer/importPreview';
import { mergePlates } from '@/domain/slicer/plates';
import { readSlicerFile } from '@/domain/slicer/readSlicerFile';
import { buildGcode } from '../../../../dev/slicerFiles/gcodeFiles';
import {
  build3mf,
  buildAsciiStl,
  buildBinaryStl,
  buildMeshObjectXml,
  buildModelXml,
  buildZip,
  createBox,
} from '../../../../dev/slicerFiles/meshFiles';
import { createMemoryFile } from '../../../../test/support/memoryFile';
import {
  BINARY_GCODE,
  PRUSA_GCODE,
  SL1_FILE,
  SLICED_3MF_ENTRIES,
} from '../../../../test/support/slicerFiles';
import { GCODE_SAMPLES } from './gcodeSamples';

const BOX = createBox(10);
const MODEL_XML = buildModelXml(
  buildMeshObjectXml(1, BOX),
  '<item objectid="1" transform="1 0 0 0 1 0 0 0 1 100 100 0"/>',
);

const FILES = [
  ...GCODE_SAMPLES.map(({ slicer, head = '', tail = '' }) => [slicer, buildGcode(head, tail, 1)]),
  ['binary G-code', BINARY_GCODE],
  ['deflated sliced 3MF', buildZip(SLICED_3MF_ENTRIES)],
  ['stored sliced 3MF', buildZip(SLICED_3MF_ENTRIES, 0)],
  ['UFP', buildZip({ '3D/model.gcode': PRUSA_GCODE })],
  ['SL1', SL1_FILE],
  ['deflated unsliced 3MF', build3mf(BOX)],
  ['stored unsliced 3MF', buildZip({ '3D/3dmodel.model': MODEL_XML }, 0)],
  ['binary STL', buildBinaryStl(BOX)],
  ['ASCII STL', buildAsciiStl(BOX)],
];

/** Imports `bytes` and returns the names of the invalid fields in the resulting changes. */
async function listInvalidFields(bytes) {
  let content;
  try {
    content = await readSlicerFile(createMemoryFile(bytes));
  } catch (error) {
    if (error instanceof Refusal) {
      return [];
    }
    throw error;
  }
  const records = new RecordSet();
  const preview = buildImportPreview(records, {
    summary: mergePlates(content.plates),
    printerName: content.printerName,
    tech: content.tech ?? 'fdm',
    infillPct: 15,
    assumedDiameterMm: 1.75,
    edits: { itemIdsBySlot: {}, quantitiesBySlot: {} },
  });
  let idCount = 0;
  const changes = confirmImport(
    'draft',
    'file',
    preview,
  )({ records, newId: () => `id${idCount++}` });
  return changes.map(invalidField).filter(Boolean);
}

describe.each(FILES)('%s', (_, content) => {
  const original = Buffer.from(content);
  const offset = fc.nat(original.length - 1);

  test('is imported or refused when truncated anywhere', async () => {
    await fc.assert(
      fc.asyncProperty(offset, async length => {
        expect(await listInvalidFields(original.subarray(0, length))).toEqual([]);
      }),
    );
  });

  test('is imported or refused when any bytes are overwritten', async () => {
    const replacement = fc.oneof(
      fc.uint8Array({ minLength: 1, maxLength: 4 }),
      fc
        .constantFrom('\xff\xff\xff\xff', '\0\0\0\0', '9e99', '1e-40', '-', '99999999')
        .map(text => Buffer.from(text, 'latin1')),
    );
    const patches = fc.array(fc.tuple(offset, replacement), { minLength: 1, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(patches, async patchList => {
        const bytes = Buffer.from(original);
        patchList.forEach(([start, patch]) => Buffer.from(patch).copy(bytes, start));
        expect(await listInvalidFields(bytes)).toEqual([]);
      }),
      { numRuns: 200 },
    );
  });
});
