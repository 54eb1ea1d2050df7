import { Buffer } from 'node:buffer';
import { decodeText } from '@/domain/tags/bytes';
import { parseImportText } from '../../../../test/support/stockImport';

// Hermes has no TextDecoder, so on a phone fflate uses its own decoder, which does not validate.
jest.mock('fflate', () => {
  delete globalThis.TextDecoder;
  return jest.requireActual('fflate');
});

const SHEET = 'Name;Weight;Price\nGrün 100%;1000;25\nGrün;1000;25\n';

test('a Windows-1252 spreadsheet is refused, not read with shifted columns', async () => {
  await expect(parseImportText(Buffer.from(SHEET, 'latin1'))).rejects.toThrow('errors.notText');
});

test('a UTF-8 spreadsheet keeps its names', async () => {
  const { spools } = await parseImportText(SHEET);
  expect(spools.map(spool => spool.item.name)).toEqual(['Grün 100%', 'Grün']);
});

test('tag text that ends inside a character keeps its whole characters', () => {
  expect(decodeText(Buffer.from('Café').subarray(0, -1))).toBe('Caf');
});
