import { UNSET_PRICING } from '@/domain/pricing/freeze';
import { buildHiddenPricingPatch } from '@/domain/pricing/hiddenPricing';
import { buildCalculation, WORKSHOP_CHANGES } from '../../../../test/support/calculator';
import { item, printer } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const WEIGHT_PATCH = { 'material:0': { itemId: 'pla', qty: '900' } };

async function buildPatch(mode, patch) {
  const { records } = await openReplica([
    ...WORKSHOP_CHANGES,
    printer('x1'),
    item('red', { color: '#ff0000' }),
    item('nylon', { type: 'PA' }),
  ]);
  const draft = buildCalculation({ pricing: { mode, value: '10' } });
  return buildHiddenPricingPatch(records, draft, patch);
}

test.each([
  ['weight', WEIGHT_PATCH],
  ['material type', { 'material:0': { itemId: 'nylon', qty: '150' } }],
  ['print time', { seconds: '60' }],
  ['pieces per plate', { piecesPerPlate: 4 }],
  ['labor', { 'labor:painting': { minutes: '30', per: 'piece' } }],
  ['extras', { 'extra:a': { kind: 'consumables', per: 'piece', itemId: 'red', qty: '1' } }],
])('a change of the %s unsets a manual price', async (_, patch) => {
  expect(await buildPatch('manual', patch)).toEqual({ pricing: UNSET_PRICING });
});

test.each([
  ['quantity', { quantity: 20 }],
  ['name', { name: 'For Ada' }],
  ['client', { clientId: 'ada' }],
  ['printer', { printerId: 'x1' }],
  ['color', { 'material:0': { itemId: 'red', qty: '150' } }],
])('a change of the %s keeps a manual price', async (_, patch) => {
  expect(await buildPatch('manual', patch)).toEqual({});
});

test('a change of the product unsets a target profit', async () => {
  expect(await buildPatch('targetProfit', WEIGHT_PATCH)).toEqual({ pricing: UNSET_PRICING });
});

test('a change of the product keeps a markup', async () => {
  expect(await buildPatch('markup', WEIGHT_PATCH)).toEqual({});
});
