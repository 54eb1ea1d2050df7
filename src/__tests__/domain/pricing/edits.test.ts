import { listMaterialLines } from '@/domain/pricing/defaults';
import {
  assignMaterial,
  buildClientPatch,
  buildTechPatch,
  buildTechUndoPatch,
} from '@/domain/pricing/edits';
import { buildCalculation, WORKSHOP_CHANGES } from '../../../../test/support/calculator';
import { client, item, printer } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const FDM_CALCULATION = buildCalculation({ 'material:1': { itemId: null, qty: '20' } });

let records;

beforeAll(async () => {
  ({ records } = await openReplica([
    ...WORKSHOP_CHANGES,
    printer('mars', { tech: 'sla' }),
    item('resin', { category: 'resin', unit: 'ml' }),
    client('regular', { discountPct: '10' }),
    client('newcomer'),
  ]));
});

function switchToSla() {
  return { ...FDM_CALCULATION, ...buildTechPatch(records, FDM_CALCULATION, 'sla', 'new') };
}

test('switching technology carries no quantity over', () => {
  expect(listMaterialLines(switchToSla())).toEqual([['new', { itemId: 'resin', qty: null }]]);
});

test('switching technology selects a printer of that technology', () => {
  expect(switchToSla().printerId).toBe('mars');
});

test('undoing a technology switch restores the material lines', () => {
  const switched = switchToSla();
  const restored = { ...switched, ...buildTechUndoPatch(switched, FDM_CALCULATION) };
  expect(listMaterialLines(restored)).toEqual(listMaterialLines(FDM_CALCULATION));
});

test('replacing filament with resin clears the quantity', () => {
  const line = { itemId: 'pla', qty: '150' };
  expect(assignMaterial(records, line, 'sla', 'resin').qty).toBeNull();
});

test('matching an imported material drops only its file name', () => {
  const line = { itemId: null, qty: '12', estimated: true, unmatchedName: 'Generic PLA' };
  const expected = { itemId: 'pla', qty: '12', estimated: true };
  expect(assignMaterial(records, line, 'fdm', 'pla')).toEqual(expected);
});

test('a client with a discount resets a typed discount', () => {
  expect(buildClientPatch(records, 'regular')).toEqual({ clientId: 'regular', discountPct: null });
});

test('a client without a discount keeps a typed discount', () => {
  expect(buildClientPatch(records, 'newcomer')).toEqual({ clientId: 'newcomer' });
});
