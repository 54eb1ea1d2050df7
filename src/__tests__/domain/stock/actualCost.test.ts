import { moveLineToStock } from '@/domain/catalog/production';
import { deleteOrder } from '@/domain/orders/editOrder';
import { remove } from '@/domain/records/change';
import { calculateWasteOutsideOrders } from '@/domain/stock/actualCost';
import { deductOrderStock, undoOrderDeduction } from '@/domain/stock/orderDeduction';
import { entry, settings, T0 } from '../../../../test/support/records';
import {
  addOrderLine,
  buildPlaJob,
  getActualCost,
  NOW,
  openStockReplica,
  openSyncedPair,
  PLA_SPOOL,
} from '../../../../test/support/stock';

const deductStock = deductOrderStock('order');
const addEntry =
  (type, qty, fields = {}) =>
  () => [entry('entry', 'pla', type, qty, fields)];
const addWaste = addEntry('waste', '90', { orderId: 'order', lineId: 'line' });
const removeLine = lineId => () => [remove('orderLine', lineId)];

/** The line is quoted at 14: material 3, failure allowance 1 and labor 10. */
async function runActions(actions) {
  const replica = await openStockReplica([
    ...PLA_SPOOL,
    settings({ failurePct: '25', 'laborRate:operator': '20' }),
  ]);
  const labor = [{ kind: 'operator', minutes: '30', per: 'order' }];
  for (const action of [addOrderLine('line', buildPlaJob('150', { labor })), ...actions]) {
    await replica.commit(action);
  }
  return replica;
}

describe('the actual cost', () => {
  test.each([
    ['is the quoted cost until stock is used', [], '14'],
    ['drops the failure allowance once deducted', [deductStock], '13'],
    [
      'counts the material once when a line is replaced',
      [deductStock, removeLine('line'), addOrderLine('second', buildPlaJob('150'))],
      '3',
    ],
    [
      'includes the pieces that a larger replacement has yet to deduct',
      [
        deductStock,
        removeLine('line'),
        addOrderLine('second', buildPlaJob('150', { quantity: 3 })),
      ],
      '9',
    ],
    ['includes waste', [deductStock, addWaste], '14.8'],
    ['keeps the quoted material while only waste is logged', [addWaste], '14.8'],
    ['returns to the quoted cost on undo', [deductStock, undoOrderDeduction('order')], '14'],
    [
      'includes a use with no line',
      [deductStock, addEntry('use', '50', { orderId: 'order' })],
      '14',
    ],
    [
      'includes the use of a removed line',
      [addOrderLine('second', buildPlaJob('250')), deductStock, removeLine('second')],
      '18',
    ],
  ])('%s', async (_, actions, expectedCost) => {
    expect(getActualCost(await runActions(actions))).toBe(expectedCost);
  });
});

describe('waste outside orders', () => {
  test.each([
    ['includes waste with no order', [addEntry('waste', '100')], '2'],
    ['includes the loss of a count', [addEntry('count', '950')], '1'],
    ['includes the waste of an order with no lines left', [addWaste, removeLine('line')], '1.8'],
    ['excludes waste that a line carries', [addWaste], '0'],
    ['excludes uses', [addEntry('use', '100')], '0'],
    ['excludes the end of the period', [addEntry('waste', '100', { at: NOW })], '0'],
  ])('%s', async (_, actions, expectedCost) => {
    const { records } = await runActions(actions);
    expect(calculateWasteOutsideOrders(records, T0, NOW).toDecimal()).toBe(expectedCost);
  });
});

describe('stock that a teammate deducts offline for an order that the owner deletes', () => {
  const addSecondLine = addOrderLine('second', buildPlaJob('250'));

  test.each([
    ['is waste', [deductStock], '3'],
    ['is waste also on a line that the teammate added', [addSecondLine, deductStock], '8'],
    ['is not waste if it went to stock', [addSecondLine, moveLineToStock('second', null)], '0'],
  ])('%s', async (_, teammateActions, expectedCost) => {
    const { owner, teammate, syncBoth } = await openSyncedPair(
      'operator',
      () => PLA_SPOOL,
      addOrderLine('line', buildPlaJob('150')),
    );
    await owner.replica.commit(deleteOrder('order'));
    for (const action of teammateActions) {
      await teammate.replica.commit(action);
    }

    await syncBoth();

    expect(calculateWasteOutsideOrders(owner.records, T0, Infinity).toDecimal()).toBe(expectedCost);
  });
});
