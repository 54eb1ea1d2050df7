import { watchLowStock } from '@/store/watchLowStock';
import { memoryWorkshop } from '../../../test/support/memoryWorkshop';
import { entry, item } from '../../../test/support/records';
import { openReplica } from '../../../test/support/store';

const STOCKED = [item('pla', { minQty: '200' }), entry('e1', 'pla', 'receipt', '1000')];
const LARGE_USE = entry('e2', 'pla', 'use', '900');

function watchReplica(replica) {
  const listener = jest.fn();
  watchLowStock(replica, listener);
  return listener;
}

test('reports a second crossing after a restock', async () => {
  const replica = await openReplica(STOCKED);
  const listener = watchReplica(replica);
  await replica.commit(() => [LARGE_USE]);
  await replica.commit(() => [entry('e3', 'pla', 'receipt', '1000')]);
  await replica.commit(() => [entry('e4', 'pla', 'use', '1000')]);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores an item that was already low at launch', async () => {
  const replica = await openReplica([...STOCKED, LARGE_USE]);
  const listener = watchReplica(replica);
  await replica.commit(() => [entry('e3', 'pla', 'use', '10')]);
  expect(listener).not.toHaveBeenCalled();
});

test('ignores a bulk change', async () => {
  const replica = await openReplica(STOCKED);
  const listener = watchReplica(replica);
  await replica.commit(() => [LARGE_USE], { bulk: true });
  expect(listener).not.toHaveBeenCalled();
});

test("ignores a teammate's restore that arrives by sync", async () => {
  const { join } = memoryWorkshop();
  const [owner, storekeeper] = [await join('owner'), await join('storekeeper')];
  await storekeeper.sync();
  const listener = watchReplica(storekeeper.replica);
  await owner.replica.commit(() => [...STOCKED, LARGE_USE], { bulk: true });
  await owner.sync();
  await storekeeper.sync();
  expect(listener).not.toHaveBeenCalled();
});
