import { blankCalculation } from '@/domain/pricing/calculation';
import { create } from '@/domain/records/change';
import { keyedEntries } from '@/domain/records/keyedEntries';
import { confirmImport } from '@/domain/slicer/confirmImport';
import { buildImportPreview } from '@/domain/slicer/importPreview';
import { createFilament } from '@/domain/slicer/slicerFile';
import { item, printer } from '../../../../test/support/records';
import { createRecords } from './createRecords';

const WORKSHOP = [printer('mk4'), printer('voron'), item('pla'), item('petg', { type: 'PETG' })];
const PLA = createFilament({ type: 'PLA', grams: 12.5 });
const ASA = createFilament({ type: 'ASA', profileName: 'Generic ASA', grams: 3 });
const MESH = createFilament({
  meshes: [{ volumeMm3: 1000, horizontalAreaMm2: 200, verticalAreaMm2: 400 }],
});
const EXISTING_DRAFT = create('draft', 'draft', {
  ...blankCalculation(),
  name: 'Bracket',
  quantity: 5,
  printerId: 'voron',
  seconds: '999',
  'material:0': { itemId: 'petg', qty: '80' },
});

function importFilament(
  filament,
  { changes = [], edits = {}, printerName = null, seconds = 60 } = {},
) {
  const records = createRecords([...WORKSHOP, ...changes]);
  const preview = buildImportPreview(records, {
    summary: { seconds, filaments: [filament], thumbnailUri: null },
    printerName,
    draftId: 'draft',
    tech: 'fdm',
    infillPct: 100,
    assumedDiameterMm: 1.75,
    edits: { itemIdsBySlot: {}, quantitiesBySlot: {}, ...edits },
  });
  const importChanges = confirmImport(
    'draft',
    'Hook.gcode.3mf',
    preview,
  )({ records, newId: () => 'line' });
  const draft = createRecords([...changes, ...importChanges]).get('draft', 'draft');
  return {
    draft,
    lines: keyedEntries(draft, 'material').map(([, line]) => line),
    matchChanges: importChanges.filter(change => change.kind === 'match'),
  };
}

test('names a new draft after the file', () => {
  expect(importFilament(PLA).draft.name).toBe('Hook');
});

test('replaces the material lines of an existing draft', () => {
  expect(importFilament(PLA, { changes: [EXISTING_DRAFT] }).lines).toEqual([
    { itemId: 'pla', qty: '12.5' },
  ]);
});

test('keeps the fields of an existing draft that the file does not describe', () => {
  const { draft } = importFilament(PLA, { changes: [EXISTING_DRAFT] });
  expect(draft).toMatchObject({ name: 'Bracket', quantity: 5, printerId: 'voron' });
});

test('clears the previous time when the file states none', () => {
  expect(
    importFilament(PLA, { changes: [EXISTING_DRAFT], seconds: null }).draft.seconds,
  ).toBeNull();
});

test('flags an unmatched material by name', () => {
  expect(importFilament(ASA).lines).toEqual([
    { itemId: null, qty: '3', unmatchedName: 'Generic ASA' },
  ]);
});

test('estimates a mesh in the material of the draft', () => {
  expect(importFilament(MESH, { changes: [EXISTING_DRAFT] }).lines).toEqual([
    { itemId: 'petg', qty: '1.27', estimated: true },
  ]);
});

test('does not mark a typed weight as an estimate', () => {
  expect(importFilament(MESH, { edits: { quantitiesBySlot: { 1: '9' } } }).lines).toEqual([
    { itemId: null, qty: '9' },
  ]);
});

test('remembers a selected material', () => {
  const { matchChanges } = importFilament(ASA, { edits: { itemIdsBySlot: { 1: 'petg' } } });
  expect(importFilament(ASA, { changes: matchChanges }).lines[0].itemId).toBe('petg');
});

test('remembers a selected printer', () => {
  const { matchChanges } = importFilament(PLA, {
    printerName: 'MyKlipper',
    edits: { printerId: 'voron' },
  });
  expect(
    importFilament(PLA, { printerName: 'MyKlipper', changes: matchChanges }).draft.printerId,
  ).toBe('voron');
});

test('does not remember an automatic match', () => {
  expect(importFilament(PLA, { printerName: 'mk4' }).matchChanges).toEqual([]);
});
