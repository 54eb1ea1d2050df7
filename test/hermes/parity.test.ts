import { Buffer } from 'node:buffer';
import { TAG_FORMATS } from '@/domain/tags/spoolData';
import {
  build3mf,
  buildAsciiStl,
  buildBinaryStl,
  buildZip,
  createCylinder,
} from '../../dev/slicerFiles/meshFiles';
import { generateWorkshop } from '../../dev/workshops/generate';
import { T0 } from '../support/records';
import { BINARY_GCODE, PRUSA_GCODE, SL1_FILE, SLICED_3MF_ENTRIES } from '../support/slicerFiles';
import { encodeImage } from '../support/spoolTags';
import { runInHermes } from './runInHermes';
import { runScenario } from './scenarios';

const WORKSHOP_ROWS = JSON.parse(
  JSON.stringify(generateWorkshop('sample', 1, T0)).replace('Sample Workshop', 'Zoë Жукова 🖨'),
);
const MESH = createCylinder(10, 20, 24);
const SHEET = '\uFEFFName;Weight (kg);Price;Remaining;Date\nGrün;0,75;1.021,5 €;40 %;3 Feb 2025';

const encodeBase64 = content => Buffer.from(content).toString('base64');

test.each([
  ['pricing', 'priceOrderLines', WORKSHOP_ROWS],
  ['FIFO replay', 'replayLedgers', WORKSHOP_ROWS],
  ['the merge', 'mergeEdits', 1],
  ['a backup', 'roundTripBackup', WORKSHOP_ROWS],
  ['a spreadsheet', 'readSpools', encodeBase64(SHEET)],
  ['G-code', 'readSlicerFile', encodeBase64(PRUSA_GCODE)],
  ['binary G-code', 'readSlicerFile', encodeBase64(BINARY_GCODE)],
  ['a sliced 3MF', 'readSlicerFile', encodeBase64(buildZip(SLICED_3MF_ENTRIES))],
  ['an unsliced 3MF', 'readSlicerFile', encodeBase64(build3mf(MESH))],
  ['an SL1', 'readSlicerFile', encodeBase64(SL1_FILE)],
  ['a binary STL', 'readSlicerFile', encodeBase64(buildBinaryStl(MESH))],
  ['an ASCII STL', 'readSlicerFile', encodeBase64(buildAsciiStl(MESH))],
  ...TAG_FORMATS.map(format => [`a tag (${format})`, 'readTag', encodeBase64(encodeImage(format))]),
])('Hermes and Node give the same result for %s', async (_, scenarioName, input) => {
  expect(runInHermes(scenarioName, input)).toBe(await runScenario(scenarioName, input));
});
