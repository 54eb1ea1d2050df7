import { buildNewCalculation, listMaterialLines } from '@/domain/pricing/defaults';
import { copyCalculation, createTemplate, duplicateCalculation } from '@/domain/pricing/drafts';
import { searchCalculations } from '@/domain/pricing/search';
import { create } from '@/domain/records/change';
import {
  buildCalculation,
  buildDraftChange,
  WORKSHOP_CHANGES,
} from '../../../../test/support/calculator';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { client, item, printer } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const DRAFT = { kind: 'draft', id: 'draft1' };

const openWorkshop = (...changes) => openReplica([...WORKSHOP_CHANGES, ...changes]);

describe('a new calculation', () => {
  test('selects the only printer', async () => {
    const { records } = await openWorkshop();
    expect(buildNewCalculation(records).printerId).toBe('mk4');
  });

  test('selects none of several unused printers', async () => {
    const { records } = await openWorkshop(printer('x1'));
    expect(buildNewCalculation(records).printerId).toBeNull();
  });

  test('selects the printer and the material of the latest draft', async () => {
    const { records } = await openWorkshop(
      printer('x1'),
      item('petg'),
      buildDraftChange(),
      buildDraftChange({ printerId: 'x1', 'material:0': { itemId: 'petg', qty: '5' } }, 'draft2'),
    );
    const expected = { printerId: 'x1', 'material:0': { itemId: 'petg', qty: null } };
    expect(buildNewCalculation(records)).toMatchObject(expected);
  });

  test('skips a last used printer that is archived', async () => {
    const { records } = await openWorkshop(
      printer('x1', { archived: true }),
      buildDraftChange({ printerId: 'x1' }),
    );
    expect(buildNewCalculation(records).printerId).toBe('mk4');
  });

  test('starts as SLA in a workshop with only resin printers', async () => {
    const { records } = await openReplica([printer('mars', { tech: 'sla' })]);
    expect(buildNewCalculation(records).tech).toBe('sla');
  });

  test('adds no default line to the given material lines', async () => {
    const { records } = await openWorkshop();
    const calculation = buildNewCalculation(records, { 'material:a': { itemId: null, qty: '5' } });
    expect(listMaterialLines(calculation)).toEqual([['a', { itemId: null, qty: '5' }]]);
  });
});

describe('copying', () => {
  test('a template keeps everything but the client', async () => {
    const replica = await openWorkshop(buildDraftChange({ clientId: 'ada', failurePct: '5' }));
    await replica.commit(createTemplate('draft1', 'Bracket'));
    const expected = buildCalculation({ name: 'Bracket', failurePct: '5', source: DRAFT });
    expect(replica.records.all('template')).toMatchObject([expected]);
  });

  test('the name of a duplicate is truncated to the maximum length', async () => {
    const replica = await openWorkshop(buildDraftChange());
    await replica.commit(duplicateCalculation(DRAFT, 'x'.repeat(207)));
    expect(replica.records.all('draft').map(draft => draft.name.length)).toEqual([0, 200]);
  });

  test('a missing source is refused', async () => {
    const replica = await openWorkshop();
    await expect(replica.commit(createTemplate('missing', 'Bracket'))).rejects.toThrow(
      'calculator:errors.deleted',
    );
  });

  test('the server adds the money of a template to the copy that an operator makes', async () => {
    const workshop = memoryWorkshop();
    const pricing = { mode: 'manual', value: '25' };
    await workshop.serverWrites([create('template', 'vase', buildCalculation({ pricing }))]);
    const operator = await workshop.join('operator');
    await operator.sync();

    await operator.replica.commit(copyCalculation({ kind: 'template', id: 'vase' }, DRAFT));
    await operator.sync();

    expect(workshop.database.rows('draft')).toMatchObject([{ pricing }]);
  });
});

describe('search', () => {
  test.each([
    ['', ['clip', 'vase']],
    ['GRUNE', ['vase']],
    ['lovelace', ['clip']],
    ['pla vase', ['vase']],
    ['nylon', []],
  ])('"%s" finds %j', async (query, expectedIds) => {
    const { records } = await openWorkshop(
      client('ada', { name: 'Ada Lovelace' }),
      buildDraftChange({ name: 'Grüne Vase' }, 'vase'),
      buildDraftChange({ name: 'Clip', clientId: 'ada' }, 'clip'),
      buildDraftChange({ seconds: null, 'material:0': { itemId: 'pla', qty: null } }, 'empty'),
    );
    const entries = searchCalculations(records, 'draft', query);
    expect(entries.map(entry => entry.row.id)).toEqual(expectedIds);
  });
});
