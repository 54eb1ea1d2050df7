import { mergePlates } from '@/domain/slicer/plates';
import { readSlicerFile } from '@/domain/slicer/readSlicerFile';
import { buildGcode, PRUSA_TAIL } from '../../../../dev/slicerFiles/gcodeFiles';
import { buildZip } from '../../../../dev/slicerFiles/meshFiles';
import { createMemoryFile } from '../../../../test/support/memoryFile';
import {
  PNG_BYTES,
  PNG_URI,
  SL1_FILE,
  SLICED_3MF_ENTRIES,
} from '../../../../test/support/slicerFiles';

const readZip = entries => readSlicerFile(createMemoryFile(buildZip(entries)));

describe('a sliced 3MF', () => {
  test('lists each plate under its own number', async () => {
    expect(await readZip(SLICED_3MF_ENTRIES)).toMatchObject({
      printerName: 'Bambu Lab P1S',
      plates: [
        { number: 2, seconds: 1200, thumbnailUri: PNG_URI, filaments: [{ grams: 6 }] },
        {
          number: 3,
          seconds: 2400,
          filaments: [{ grams: 4 }, { color: '#161616', density: 1.27 }],
        },
      ],
    });
  });

  test('sums its plates by slot', async () => {
    const { plates } = await readZip(SLICED_3MF_ENTRIES);
    expect(mergePlates(plates)).toMatchObject({
      seconds: 3600,
      filaments: [
        { type: 'PLA', grams: 10 },
        { type: 'PETG', grams: 2.5 },
      ],
    });
  });

  test('is read without its G-code', async () => {
    const entries = { 'Metadata/plate_2.gcode': buildGcode('', '', 50_000), ...SLICED_3MF_ENTRIES };
    const file = createMemoryFile(buildZip(entries, 0));
    await readSlicerFile(file);
    expect(file.bytesRead).toBeLessThan(70_000);
  });

  test('keeps its totals when the project settings are malformed', async () => {
    const { plates } = await readZip({
      ...SLICED_3MF_ENTRIES,
      'Metadata/project_settings.config': '{"a',
    });
    expect(plates[0].seconds).toBe(1200);
  });

  test('falls back to its G-code when it lists no totals', async () => {
    const { plates } = await readZip({
      'Metadata/slice_info.config': '<config></config>',
      'Metadata/plate_4.gcode': buildGcode('', PRUSA_TAIL, 200_000),
    });
    expect(plates).toMatchObject([{ number: 4, seconds: 5400, filaments: [{ grams: 42.5 }] }]);
  });

  test('is refused above the plate limit', async () => {
    const sliceInfo = `<config>${'<plate/>'.repeat(101)}</config>`;
    await expect(readZip({ 'Metadata/slice_info.config': sliceInfo })).rejects.toThrow(
      'slicer:errors.tooManyPlates',
    );
  });
});

test('a UFP yields its G-code totals and its thumbnail', async () => {
  const { plates } = await readZip({
    '/3D/model.gcode': ';PRINT.TIME:1680\n',
    '/Metadata/thumbnail.png': PNG_BYTES,
  });
  expect(plates).toMatchObject([{ seconds: 1680, thumbnailUri: PNG_URI }]);
});

test('an SL1 yields a resin print', async () => {
  expect(await readSlicerFile(createMemoryFile(SL1_FILE))).toMatchObject({
    tech: 'sla',
    printerName: 'Original Prusa SL1S SPEED',
    plates: [
      {
        seconds: 8720,
        thumbnailUri: PNG_URI,
        filaments: [
          { type: 'Tough', profileName: 'Prusa Orange Tough', volumeCm3: 6.602652, density: null },
        ],
      },
    ],
  });
});

test('an SL1 may quote its values', async () => {
  const { plates } = await readZip({ 'config.ini': 'printTime = "60"\nusedMaterial = "2.5"' });
  expect(plates).toMatchObject([{ seconds: 60, filaments: [{ volumeCm3: 2.5 }] }]);
});

test('a zip of unrelated files is refused as unreadable', async () => {
  await expect(readZip({ 'notes.txt': 'hello' })).rejects.toThrow('slicer:errors.unreadable');
});
