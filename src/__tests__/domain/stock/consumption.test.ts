import { dayOf } from '@/domain/days';
import {
  calculateNetGrams,
  calculatePlateDemand,
  logEntry,
  logFailedPrint,
} from '@/domain/stock/consumption';
import { resolveEntryTime } from '@/domain/stock/entryTime';
import { T0 } from '../../../../test/support/records';
import {
  addOrderLine,
  buildPlaJob,
  getQtyLeft,
  NOW,
  openStockReplica,
  openSyncedPair,
  PLA_SPOOL,
} from '../../../../test/support/stock';

const ON_ORDER = { day: dayOf(NOW), orderId: 'order', lineId: 'line' };
const logFailedPlate = logFailedPrint(calculatePlateDemand(buildPlaJob('150')), '60', ON_ORDER);

test('a print of 150 g that failed at 60 % is 90 g of waste on its order', async () => {
  const replica = await openStockReplica();
  await replica.commit(logFailedPlate);
  expect(replica.records.where('entry', 'orderId', 'order')).toMatchObject([
    { type: 'waste', qty: '90' },
  ]);
});

test('two failed plates are both logged', async () => {
  const replica = await openStockReplica();
  await replica.commit(logFailedPlate);
  await replica.commit(logFailedPlate);
  expect(getQtyLeft(replica)).toBe('820');
});

test.each([
  [{ quantity: 25, piecesPerPlate: 10 }, '150'],
  [{ quantity: 4, piecesPerPlate: 10 }, '60'],
  [{ quantity: 4, piecesPerPlate: 10, fullPlates: true }, '150'],
])('one plate of a job with %j takes %s g', (size, expectedQty) => {
  const [demand] = calculatePlateDemand(buildPlaJob('150', size));
  expect(demand.qty.toDecimal()).toBe(expectedQty);
});

test('812 g gross less a 250 g spool is 562 g', () => {
  expect(calculateNetGrams('812', '250', 1).toDecimal()).toBe('562');
});

test('on a past day, receipts come before uses and counts come last', () => {
  const types = ['count', 'use', 'receipt'];
  const getTimestamp = type => resolveEntryTime(type, dayOf(T0), NOW);
  expect(types.sort((a, b) => getTimestamp(a) - getTimestamp(b))).toEqual([
    'receipt',
    'use',
    'count',
  ]);
});

test('the offline uses of an owner and an operator are both kept', async () => {
  const { owner, teammate, syncBoth } = await openSyncedPair(
    'operator',
    () => PLA_SPOOL,
    addOrderLine('line', buildPlaJob('150')),
  );
  await owner.replica.commit(logEntry({ type: 'use', itemId: 'pla', qty: '100', day: dayOf(NOW) }));
  await teammate.replica.commit(logEntry({ ...ON_ORDER, type: 'use', itemId: 'pla', qty: '30' }));
  await syncBoth();
  expect([getQtyLeft(owner), getQtyLeft(teammate)]).toEqual(['870', '870']);
});
