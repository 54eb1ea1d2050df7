import { createOrderFromCalculation } from '@/domain/orders/createOrder';
import { addOrderLine, removeOrderLine } from '@/domain/orders/editOrder';
import { buildCalculationLine } from '@/domain/orders/lines';
import { moveOrder, undoOrderMove } from '@/domain/orders/moveOrder';
import { listStatusChanges } from '@/domain/orders/status';
import { getStock } from '@/domain/stock/getStock';
import { deductOrderStockManually } from '@/domain/stock/orderDeduction';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { createKeychainWorkshop, KEYCHAIN_SOURCE } from '../../../../test/support/orders';
import { order, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const getGramsLeft = ({ records }) => getStock(records, 'PLA').qtyLeft.toDecimal();

async function openKeychainOrder() {
  const replica = await openReplica(createKeychainWorkshop());
  await replica.commit(createOrderFromCalculation('order', KEYCHAIN_SOURCE));
  return replica;
}

async function moveAndUndo(replica, status) {
  const previousOrder = replica.records.get('order', 'order');
  const changes = moveOrder('order', status)(replica.context());
  await replica.commit(() => changes);
  await replica.commit(undoOrderMove(previousOrder, changes));
}

test.each([
  [['printing'], '1000'],
  [['cancelled'], '1000'],
  [['ready'], '900'],
  [['delivered'], '900'],
  [['ready', 'printing', 'ready', 'delivered'], '900'],
])('moving through %j leaves %s g', async (statuses, expectedGrams) => {
  const replica = await openKeychainOrder();
  for (const status of statuses) {
    await replica.commit(moveOrder('order', status));
  }
  expect(getGramsLeft(replica)).toBe(expectedGrams);
});

test('the status, its log entry and the deduction are one change set', async () => {
  const replica = await openKeychainOrder();
  const changes = moveOrder('order', 'ready')(replica.context());
  expect(changes.map(change => change.kind)).toEqual(['order', 'statusChange', 'entry']);
});

test('undo returns the stock that the move deducted', async () => {
  const replica = await openKeychainOrder();
  await moveAndUndo(replica, 'ready');
  expect(getGramsLeft(replica)).toBe('1000');
});

test('an order deducts again when it reaches Ready after an undone move', async () => {
  const replica = await openKeychainOrder();
  await moveAndUndo(replica, 'ready');
  await replica.commit(moveOrder('order', 'ready'));
  expect(getGramsLeft(replica)).toBe('900');
});

test('undo keeps a deduction made before the move', async () => {
  const replica = await openKeychainOrder();
  await replica.commit(deductOrderStockManually('order'));
  await moveAndUndo(replica, 'ready');
  expect(getGramsLeft(replica)).toBe('900');
});

test('undo keeps the deduction of a line that was replaced before the move', async () => {
  const replica = await openKeychainOrder();
  const { records } = replica;
  await replica.commit(deductOrderStockManually('order'));
  await replica.commit(removeOrderLine(records.all('orderLine')[0].id));
  await replica.commit(addOrderLine('order', buildCalculationLine(records, KEYCHAIN_SOURCE)));
  await moveAndUndo(replica, 'ready');
  expect(getGramsLeft(replica)).toBe('900');
});

test('undo restores the delivery date', async () => {
  const replica = await openReplica([order('order', 1, { status: 'delivered', statusAt: T0 })]);
  await moveAndUndo(replica, 'cancelled');
  expect(replica.records.get('order', 'order')).toMatchObject({
    status: 'delivered',
    statusAt: T0,
  });
});

test('the history names the author of each of two concurrent moves', async () => {
  const workshop = memoryWorkshop();
  const owner = await workshop.join('owner');
  const operator = await workshop.join('operator');
  await owner.save(order('order', 1));
  await owner.sync();
  await operator.sync();

  await owner.replica.commit(moveOrder('order', 'quoted'));
  await operator.replica.commit(moveOrder('order', 'printing'));
  await operator.sync();
  await owner.sync();

  const history = listStatusChanges(owner.records, 'order');
  expect(history.map(({ authorName, to }) => `${authorName}: ${to}`).sort()).toEqual([
    'operator: printing',
    'owner: quoted',
  ]);
});
