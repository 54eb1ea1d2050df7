import { buildModelJob } from '@/domain/catalog/jobs';
import { createModel, listTemplateComponents, updateModel } from '@/domain/catalog/models';
import { blankCalculation } from '@/domain/pricing/calculation';
import { create } from '@/domain/records/change';
import { keyedEntries } from '@/domain/records/keyedEntries';
import { calculateJobDemand } from '@/domain/stock/jobDemand';
import { buildPieceItem, openStockReplica, PLA_SPOOL } from '../../../../test/support/stock';

const TEMPLATE = create('template', 'template', {
  ...blankCalculation(),
  piecesPerPlate: 4,
  'material:main': { itemId: 'pla', qty: '50' },
});

const buildInput = (name, ...itemIds) => ({
  name,
  templateId: 'template',
  components: itemIds.map(itemId => ({ itemId, qty: '10' })),
});

let replica;

beforeEach(async () => {
  replica = await openStockReplica([...PLA_SPOOL, TEMPLATE, buildPieceItem('ring', 'consumable')]);
  await replica.commit(createModel('part', buildInput('Part', 'pla')));
});

const listPartComponents = () => keyedEntries(replica.records.get('model', 'part'), 'component');

test('a model cannot contain itself', async () => {
  const action = updateModel('part', buildInput('Part', 'part~item'));
  await expect(replica.commit(action)).rejects.toThrow('catalog:errors.containsItself');
});

test('a model cannot contain itself through other models', async () => {
  await replica.commit(createModel('set', buildInput('Set', 'part~item')));
  await replica.commit(createModel('kit', buildInput('Kit', 'set~item')));
  const action = updateModel('part', buildInput('Part', 'kit~item'));
  await expect(replica.commit(action)).rejects.toThrow('catalog:errors.containsItself');
});

test('an update removes the components that it omits', async () => {
  await replica.commit(updateModel('part', buildInput('Part', 'ring')));
  expect(listPartComponents()).toEqual([['ring', '10']]);
});

test('a component that is listed twice is summed', async () => {
  await replica.commit(updateModel('part', buildInput('Part', 'pla', 'pla')));
  expect(listPartComponents()).toEqual([['pla', '20']]);
});

test('renaming a model renames its finished good', async () => {
  await replica.commit(updateModel('part', buildInput('Hinge', 'pla')));
  expect(replica.records.get('item', 'part~item').name).toBe('Hinge');
});

test('a new model takes over the finished good of the same name', async () => {
  await replica.commit(() => [buildPieceItem('vases', 'finished', { name: 'Vase' })]);
  await replica.commit(createModel('vase', buildInput('Vase', 'pla')));
  expect(replica.records.get('model', 'vase').itemId).toBe('vases');
});

test('a template’s plate is divided into components per piece', () => {
  expect(listTemplateComponents(replica.records, 'template')).toEqual([
    { itemId: 'pla', qty: '12.5' },
  ]);
});

test('a model’s job takes its components, not its template’s materials', () => {
  const demands = calculateJobDemand(buildModelJob(replica.records, 'part', 7));
  expect(demands.map(({ qty }) => qty.toDecimal())).toEqual(['70']);
});
