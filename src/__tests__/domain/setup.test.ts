import { blankCalculation } from '@/domain/pricing/calculation';
import { create } from '@/domain/records/change';
import { isNewWorkshop } from '@/domain/setup';
import { entry, item, order, printer, settings } from '../../../test/support/records';
import { openReplica } from '../../../test/support/store';

const SETUP = [printer('mk4'), item('pla'), settings({ kwhPrice: '0.3' })];
const DRAFT = create('draft', 'draft1', blankCalculation());

test.each([
  ['no records', true, []],
  ['a complete setup', true, SETUP],
  ['a calculation but no setup', true, [DRAFT]],
  ['a complete setup and a calculation', false, [...SETUP, DRAFT]],
  ['an order', false, [order('order1', 1)]],
  ['a use of stock', false, [item('pla'), entry('use1', 'pla', 'use', '10')]],
  ['a low item', false, [item('pla', { minQty: '500' })]],
])('for a workshop with %s, isNewWorkshop is %s', async (_title, expected, changes) => {
  const { records } = await openReplica(changes);
  expect(isNewWorkshop(records)).toBe(expected);
});
