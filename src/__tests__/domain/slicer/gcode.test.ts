import { Buffer } from 'node:buffer';
import { readSlicerFile } from '@/domain/slicer/readSlicerFile';
import { buildGcode, PRUSA_TAIL } from '../../../../dev/slicerFiles/gcodeFiles';
import { createMemoryFile } from '../../../../test/support/memoryFile';
import {
  BINARY_GCODE,
  PNG_BASE64,
  PNG_URI,
  PRUSA_GCODE,
} from '../../../../test/support/slicerFiles';
import { GCODE_SAMPLES } from './gcodeSamples';

async function readPlate(content) {
  const { plates } = await readSlicerFile(createMemoryFile(content));
  return plates[0];
}

describe.each(GCODE_SAMPLES)('$slicer', ({ head = '', tail = '', seconds, filaments }) => {
  const gcode = buildGcode(head, tail);

  test('yields the stated time and filaments', async () => {
    expect(await readPlate(gcode)).toMatchObject({ seconds, filaments });
  });

  test.each([
    ['CRLF line endings', gcode.replace(/\n/g, '\r\n')],
    ['CR line endings', gcode.replace(/\n/g, '\r')],
    ['a byte order mark', `\ufeff${gcode}`],
    ['trailing spaces', gcode.replace(/\n/g, '  \n')],
    ['no final line break', gcode.trimEnd()],
    ['decimal commas', gcode.replace(/(\d)\.(\d)/g, '$1,$2')],
  ])('reads the same with %s', async (_, variant) => {
    expect(await readPlate(variant)).toEqual(await readPlate(gcode));
  });
});

describe('text G-code', () => {
  test('is refused when it states nothing', async () => {
    await expect(readPlate(buildGcode('', ''))).rejects.toThrow('slicer:errors.unreadable');
  });

  test('names the printer by its profile', async () => {
    const { printerName } = await readSlicerFile(createMemoryFile(PRUSA_GCODE));
    expect(printerName).toBe('Original Prusa MK4 0.4 nozzle');
  });

  test('is read only at its ends', async () => {
    const file = createMemoryFile(buildGcode('', PRUSA_TAIL, 200_000));
    await readSlicerFile(file);
    expect(file.bytesRead).toBeLessThan(140_000);
  });

  test('is read for at most 2 MB when it holds no moves', async () => {
    const file = createMemoryFile('; comment\n'.repeat(500_000) + PRUSA_TAIL);
    await readSlicerFile(file);
    expect(file.bytesRead).toBeLessThanOrEqual(2_000_000);
  });

  test('yields a header that follows a large thumbnail', async () => {
    const image = `;gimage:${'0'.repeat(1000)}\r`.repeat(400);
    const plate = await readPlate(buildGcode(`${image};TIME:90`, '', 100_000));
    expect(plate.seconds).toBe(90);
  });

  test('yields totals that precede a large settings block', async () => {
    const settings = '\n; some_setting = 1'.repeat(10_000);
    const plate = await readPlate(buildGcode('', PRUSA_TAIL + settings, 100_000));
    expect(plate.seconds).toBe(5400);
  });

  test.each([
    ['a PrusaSlicer block', PRUSA_GCODE, PNG_URI],
    ['a Luban line', `;thumbnail: data:image/png;base64,${PNG_BASE64}\n;TIME:90`, PNG_URI],
    ['a QOI block', '; thumbnail_QOI begin 1x1\n; cW9pZgAA\n; thumbnail_QOI end\n;TIME:90', null],
  ])('maps %s to its thumbnail URI', async (_, gcode, expected) => {
    expect((await readPlate(gcode)).thumbnailUri).toBe(expected);
  });

  test('takes totals from the binary header of a FlashPrint .gx', async () => {
    const header = Buffer.alloc(58);
    header.write('xgcode 1.0\n');
    header.writeUInt32LE(892, 28);
    header.writeUInt32LE(936, 32);
    const gcode = buildGcode('\n;right_extruder_material: PLA', '');
    expect(await readPlate(Buffer.concat([header, Buffer.from(gcode)]))).toMatchObject({
      seconds: 892,
      filaments: [{ type: 'PLA', lengthMm: 936 }],
    });
  });
});

describe('binary G-code', () => {
  test('combines plain, thumbnail and deflated blocks', async () => {
    expect(await readPlate(BINARY_GCODE)).toMatchObject({
      seconds: 1926,
      thumbnailUri: PNG_URI,
      filaments: [{ type: 'PETG', grams: 3.01, density: 1.27 }],
    });
  });

  test('keeps the complete blocks of a truncated file', async () => {
    expect(await readPlate(BINARY_GCODE.subarray(0, 150))).toMatchObject({
      seconds: 1926,
      filaments: [{ grams: 3.01, density: null }],
    });
  });
});
