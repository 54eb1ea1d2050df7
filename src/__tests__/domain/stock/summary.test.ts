import { getStock } from '@/domain/stock/getStock';
import { summarizeItem } from '@/domain/stock/summary';
import { entry, item, settings, T0 } from '../../../../test/support/records';
import {
  DAY_MS,
  getValueLeft,
  NOW,
  openStockReplica,
  PLA_SPOOL,
} from '../../../../test/support/stock';

async function summarizePla(changes, now = NOW) {
  const { records } = await openStockReplica([...PLA_SPOOL, ...changes]);
  return summarizeItem(records, records.get('item', 'pla'), now);
}

test('the average cost is weighted by what is left of each batch', async () => {
  const { averageCost } = await summarizePla([
    entry('second', 'pla', 'receipt', '1000', { paid: '30' }),
    entry('use', 'pla', 'use', '750'),
  ]);
  expect(averageCost.toDecimal()).toBe('0.028');
});

test('the average cost of a tiny remainder is not distorted by rounding', async () => {
  const { averageCost } = await summarizePla([entry('use', 'pla', 'use', '999.9')]);
  expect(averageCost.toDecimal()).toBe('0.02');
});

test('700 g lasts 70 days after 300 g of use and waste in 30 days', async () => {
  const { daysLeft } = await summarizePla([
    entry('use', 'pla', 'use', '200'),
    entry('waste', 'pla', 'waste', '100'),
  ]);
  expect(daysLeft).toBe(70);
});

test('use older than 30 days gives no forecast', async () => {
  const { daysLeft } = await summarizePla([entry('use', 'pla', 'use', '200')], T0 + 31 * DAY_MS);
  expect(daysLeft).toBeNull();
});

test('a new entry does not replay other items', async () => {
  const replica = await openStockReplica([...PLA_SPOOL, item('petg')]);
  const stockBefore = getStock(replica.records, 'pla');
  await replica.commit(() => [entry('other', 'petg', 'receipt', '1000')]);
  expect(getStock(replica.records, 'pla')).toBe(stockBefore);
});

test('a change of currency replays with its decimal places', async () => {
  const replica = await openStockReplica([...PLA_SPOOL, entry('use', 'pla', 'use', '60')]);
  const valueInDollars = getValueLeft(replica);
  await replica.commit(() => [settings({ currency: 'JPY' })]);
  expect([valueInDollars, getValueLeft(replica)]).toEqual(['18.8', '19']);
});
