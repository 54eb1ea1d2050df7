import { create } from '@/domain/records/change';
import { id as idSchema } from '@/domain/records/field';
import {
  buildMaterialMatchId,
  buildPrinterMatchId,
  matchMaterial,
  matchPrinter,
} from '@/domain/slicer/matching';
import { createFilament } from '@/domain/slicer/slicerFile';
import { item, printer } from '../../../../test/support/records';
import { createRecords } from './createRecords';

describe('matchPrinter', () => {
  const FILE_PRINTER = 'Original Prusa MK4 Input Shaper 0.4 nozzle';
  const mk4 = printer('mk4', { name: 'Left', brand: 'Prusa', model: 'MK4' });
  const mk4s = printer('mk4s', { name: 'Prusa MK4S' });
  const voron = printer('voron');
  const rememberedVoron = create('match', buildPrinterMatchId(FILE_PRINTER), { targetId: 'voron' });

  test.each([
    ['the same model', [mk4s, mk4, voron], 'mk4'],
    ['a printer named by its model alone', [mk4s, printer('MK4'), voron], 'MK4'],
    ['the remembered printer over the same model', [mk4, voron, rememberedVoron], 'voron'],
    [
      'the same model once the remembered one is archived',
      [mk4, mk4s, printer('voron', { archived: true }), rememberedVoron],
      'mk4',
    ],
    ['the only printer of the technology', [voron, printer('mars', { tech: 'sla' })], 'voron'],
    ['nothing among other models', [mk4s, voron], null],
  ])('selects %s', (_, changes, expected) => {
    expect(matchPrinter(createRecords(changes), FILE_PRINTER, 'fdm')).toBe(expected);
  });
});

describe('matchMaterial', () => {
  const filament = createFilament({
    type: 'PLA',
    color: '#161616',
    profileName: 'Bambu PLA Basic',
  });
  const black = item('black', { color: '#000000' });
  const white = item('white', { color: '#ffffff' });
  const rememberedWhite = create('match', buildMaterialMatchId(filament), { targetId: 'white' });

  test.each([
    ['the same type in a near color', [white, black], 'black'],
    ['the remembered item over the same color', [white, black, rememberedWhite], 'white'],
    [
      'the named brand among equal colors',
      [black, item('bambu', { color: '#000000', brand: 'Bambu Lab' })],
      'bambu',
    ],
    [
      'nothing among equal colors of other brands',
      [black, item('other', { color: '#000000' })],
      null,
    ],
    [
      'the only item of the type',
      [white, item('petg', { type: 'PETG', color: '#000000' })],
      'white',
    ],
    ['nothing of another type', [item('carbon', { type: 'PLA-CF', color: '#000000' })], null],
    ['nothing that is archived', [item('old', { archived: true })], null],
  ])('selects %s', (_, changes, expected) => {
    expect(matchMaterial(createRecords(changes), filament, [filament], 'fdm')).toBe(expected);
  });

  test('does not use one spool for the other color of a two-color print', () => {
    const filaments = [filament, createFilament({ slot: 2, type: 'PLA', color: '#ffffff' })];
    expect(matchMaterial(createRecords([white]), filament, filaments, 'fdm')).toBeNull();
  });
});

test('a long non-Latin name gives a valid record id', () => {
  expect(idSchema.safeParse(buildPrinterMatchId('Принтер №'.repeat(9))).success).toBe(true);
});
