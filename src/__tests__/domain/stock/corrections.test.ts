import { dayOf } from '@/domain/days';
import { correctEntry, restoreEntry, voidEntry } from '@/domain/stock/corrections';
import { deductOrderStock } from '@/domain/stock/orderDeduction';
import { previewLedgerChanges } from '@/domain/stock/preview';
import { entry, item, T0 } from '../../../../test/support/records';
import {
  addOrderLine,
  buildPlaJob,
  DAY_MS,
  getActualCost,
  getQtyLeft,
  openStockReplica,
} from '../../../../test/support/stock';

let replica;

// The receipt was typed as 200 instead of 20, and an order has used 600 g of it.
beforeEach(async () => {
  replica = await openStockReplica([
    item('pla'),
    entry('spool', 'pla', 'receipt', '1000', { paid: '200' }),
  ]);
  await replica.commit(addOrderLine('line', buildPlaJob('600')));
  await replica.commit(deductOrderStock('order'));
});

const previewAction = action => previewLedgerChanges(replica.records, action(replica.context()));

const listCostChanges = action =>
  previewAction(action).orders.map(({ order, before, after }) => [
    order.number,
    before?.toDecimal(),
    after?.toDecimal(),
  ]);

const addSecondSpool = () =>
  replica.commit(() => [
    entry('second', 'pla', 'receipt', '1000', { paid: '30', at: T0 + DAY_MS }),
  ]);

test('correcting 200 to 20 takes the actual cost from 120 to 12', async () => {
  const costBefore = getActualCost(replica);
  await replica.commit(correctEntry('spool', { paid: '20' }));
  expect([costBefore, getActualCost(replica)]).toEqual(['120', '12']);
});

test('a correction leaves the order’s price and quoted cost unchanged', async () => {
  const lineBefore = replica.records.get('orderLine', 'line');
  await replica.commit(correctEntry('spool', { paid: '20' }));
  expect(replica.records.get('orderLine', 'line')).toEqual(lineBefore);
});

test('a correction without a day keeps the entry’s timestamp', async () => {
  await replica.commit(correctEntry('spool', { qty: '750' }));
  expect(replica.records.get('entry', 'spool').at).toBe(T0);
});

test('the preview lists the order with both costs', () => {
  expect(listCostChanges(correctEntry('spool', { paid: '20' }))).toEqual([[1, '120', '12']]);
});

test('a preview changes nothing', () => {
  previewAction(correctEntry('spool', { paid: '20' }));
  expect(getActualCost(replica)).toBe('120');
});

test('the preview omits an order that did not draw on the corrected batch', async () => {
  await addSecondSpool();
  expect(listCostChanges(correctEntry('second', { paid: '35' }))).toEqual([]);
});

test('back-dating a batch to the front of the queue moves the order onto it', async () => {
  await addSecondSpool();
  const action = correctEntry('second', { day: dayOf(T0 - DAY_MS) });
  expect(listCostChanges(action)).toEqual([[1, '120', '18']]);
});

test('the preview of voiding a used receipt reports the shortage', () => {
  const { shortages } = previewAction(voidEntry('spool'));
  expect(shortages.map(({ missingQty }) => missingQty.toDecimal())).toEqual(['600']);
});

test('restoring a voided receipt brings the stock back', async () => {
  await replica.commit(voidEntry('spool'));
  await replica.commit(restoreEntry('spool'));
  expect(getQtyLeft(replica)).toBe('400');
});

test('restoring an order’s deduction is refused', async () => {
  await replica.commit(voidEntry('line~pla~0'));
  await expect(replica.commit(restoreEntry('line~pla~0'))).rejects.toThrow(
    'stock:entry.redoFromOrder',
  );
});
