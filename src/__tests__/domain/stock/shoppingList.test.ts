import { buildShoppingList } from '@/domain/stock/shoppingList';
import { entry, item } from '../../../../test/support/records';
import { NOW, openStockReplica } from '../../../../test/support/stock';

/** An item that was bought as four 750 g spools for 60. */
const buildUsedItem = (id, usedQty, fields = {}) => [
  item(id, fields),
  entry(`${id}-receipt`, id, 'receipt', '3000', { packCount: 4, paid: '60' }),
  entry(`${id}-use`, id, 'use', usedQty),
];

async function buildList(changes) {
  const { records } = await openStockReplica(changes);
  return buildShoppingList(records, NOW);
}

test.each([
  ['is at its minimum', true, '100', { minQty: '2900' }],
  ['runs out in 7 days', true, '2430', {}],
  ['runs out in 8 days', false, '2370', {}],
  ['is archived', false, '3000', { minQty: '100', archived: true }],
])('an item that %s is listed: %s', async (_, isListed, usedQty, fields) => {
  const rows = await buildList(buildUsedItem('pla', usedQty, fields));
  expect(rows.length === 1).toBe(isListed);
});

test('the suggestion is whole spools for 14 days above the minimum', async () => {
  // 14 days of 90 g, plus the 600 g minimum, less the 300 g left, is 1,560 g.
  const [row] = await buildList(buildUsedItem('pla', '2700', { minQty: '600' }));
  expect([row.packCount.toDecimal(), row.packSize.toDecimal()]).toEqual(['3', '750']);
});

test('the suggestion is priced at the newest batch', async () => {
  const [row] = await buildList(buildUsedItem('pla', '2700', { minQty: '600' }));
  expect(row.estimatedCost.toDecimal()).toBe('45');
});

test('the item that runs out first comes first', async () => {
  const rows = await buildList([...buildUsedItem('abs', '2500'), ...buildUsedItem('pla', '2900')]);
  expect(rows.map(row => row.item.id)).toEqual(['pla', 'abs']);
});
