import { update } from '@/domain/records/change';
import { evaluateLowStock } from '@/domain/stock/lowStock';
import { entry, item, T0 } from '../../../../test/support/records';
import { NOW, openStockReplica } from '../../../../test/support/stock';

const buildEntry = (id, type, qty, at = NOW) => entry(id, 'pla', type, qty, { at });
const RECEIPT = buildEntry('spool', 'receipt', '1000', T0);
const CROSSING_USE = buildEntry('crossing', 'use', '900');

/** Saves `changes` one by one for an item with a minimum of 200 g, and counts the alerts. */
async function countAlerts(changes) {
  const replica = await openStockReplica([]);
  let wasLow = false;
  let alertCount = 0;
  for (const change of [item('pla', { minQty: '200' }), ...changes]) {
    await replica.commit(() => [change]);
    const { isLow, shouldAlert } = evaluateLowStock(replica.records, 'pla', wasLow);
    wasLow = isLow;
    alertCount += Number(shouldAlert);
  }
  return alertCount;
}

test.each([
  ['a new item with no stock', 0, []],
  ['a quantity just above the minimum', 0, [RECEIPT, buildEntry('use', 'use', '799.9999')]],
  ['a quantity equal to the minimum', 1, [RECEIPT, buildEntry('use', 'use', '800')]],
  ['a further use below the minimum', 1, [RECEIPT, CROSSING_USE, buildEntry('next', 'use', '10')]],
  [
    'a late use that moves the crossing',
    1,
    [RECEIPT, CROSSING_USE, buildEntry('late', 'use', '850', T0 + 1)],
  ],
  ['a corrected receipt', 1, [RECEIPT, CROSSING_USE, update('entry', 'spool', { qty: '950' })]],
  [
    'a second crossing after restocking',
    2,
    [
      RECEIPT,
      CROSSING_USE,
      buildEntry('restock', 'receipt', '1000'),
      buildEntry('next', 'use', '1000'),
    ],
  ],
  ['an archived item', 0, [RECEIPT, update('item', 'pla', { archived: true }), CROSSING_USE]],
])('with %s, the alert count is %i', async (_, expectedCount, changes) => {
  expect(await countAlerts(changes)).toBe(expectedCount);
});
