import { dayOf } from '@/domain/days';
import { correctEntry } from '@/domain/stock/corrections';
import { getStock } from '@/domain/stock/getStock';
import { getDefaultDensity } from '@/domain/stock/materials';
import {
  calculateQtyOnOtherSpools,
  calculateReceiptQty,
  findLastPackSize,
  findUnpricedReceipt,
  receiveStock,
} from '@/domain/stock/receipts';
import { findOpenShortage } from '@/domain/stock/shortages';
import { entry, item, T0 } from '../../../../test/support/records';
import {
  DAY_MS,
  getQtyLeft,
  getValueLeft,
  NOW,
  openStockReplica,
  openSyncedPair,
  PLA_SPOOL,
} from '../../../../test/support/stock';

const PURCHASE = { itemId: 'pla', packCount: '1', packSize: '1000', paid: '30', day: dayOf(NOW) };

test('a receipt is spools × net weight, for the total paid plus shipping', async () => {
  const replica = await openStockReplica([item('pla')]);
  await replica.commit(
    receiveStock({ ...PURCHASE, packCount: '3', packSize: '750', paid: '54', shipping: '4.99' }),
  );
  expect([getQtyLeft(replica), getValueLeft(replica)]).toEqual(['2250', '58.99']);
});

test.each([
  [3, '3000', '2000', '1000'],
  [2, '2000', '1500', '750'],
  [1, '100', '1000', '1000'],
])(
  '%i spools corrected from %s g to %s g weigh %s g each',
  async (packCount, qty, correctedQty, expectedSize) => {
    const replica = await openStockReplica([
      item('pla'),
      entry('spools', 'pla', 'receipt', qty, { packCount }),
    ]);
    await replica.commit(correctEntry('spools', { qty: correctedQty }));
    expect(findLastPackSize(getStock(replica.records, 'pla'))).toBe(expectedSize);
  },
);

test('a part-used spool adds only its remainder', async () => {
  const replica = await openStockReplica([item('pla')]);
  await replica.commit(receiveStock({ ...PURCHASE, usedBefore: '400' }));
  expect([getQtyLeft(replica), getValueLeft(replica)]).toEqual(['600', '18']);
});

test('1 kg of resin at density 1.21 is 826 ml', () => {
  const qty = calculateReceiptQty({ packCount: '1', packSize: '1000', density: '1.21' });
  expect(qty.toDecimal()).toBe('826');
});

test('a storekeeper’s receipt reaches the owner flagged as unpriced', async () => {
  const { owner, teammate, syncBoth } = await openSyncedPair('storekeeper', () => PLA_SPOOL);
  await teammate.replica.commit(receiveStock({ ...PURCHASE, packSize: '750', paid: null }));
  await syncBoth();
  expect(findUnpricedReceipt(owner.records, 'pla').qty).toBe('750');
});

describe('after a shortage of 200 g', () => {
  const changes = [...PLA_SPOOL, entry('use', 'pla', 'use', '1200', { at: T0 + DAY_MS })];

  test.each([
    [false, '1000'],
    [true, '800'],
  ])('a receipt with coversShortage %s leaves %s g', async (coversShortage, expectedQty) => {
    const replica = await openStockReplica(changes);
    await replica.commit(receiveStock({ ...PURCHASE, coversShortage }));
    expect(getQtyLeft(replica)).toBe(expectedQty);
  });

  test('a covering receipt replaces the estimate with its own price', async () => {
    const replica = await openStockReplica(changes);
    await replica.commit(receiveStock({ ...PURCHASE, coversShortage: true }));
    const { cost, estimated } = getStock(replica.records, 'pla').movements.at(-1).taken;
    expect([cost.toDecimal(), estimated]).toEqual(['26', false]);
  });

  test('a further use adds to the open shortage', async () => {
    const { records } = await openStockReplica([
      ...changes,
      entry('next', 'pla', 'use', '50', { at: NOW }),
    ]);
    expect(findOpenShortage(getStock(records, 'pla'), NOW).missingQty.toDecimal()).toBe('250');
  });

  test.each(['receipt', 'count'])('a later %s closes the shortage', async type => {
    const { records } = await openStockReplica([
      ...changes,
      entry('next', 'pla', type, '500', { at: NOW }),
    ]);
    expect(findOpenShortage(getStock(records, 'pla'), NOW)).toBeNull();
  });
});

test.each([
  ['1', '2000'],
  ['1000', '1000'],
  ['1438', '1000'],
  ['2438', '0'],
  ['3000', '0'],
])('with %s g of three spools used, %s g is on spools not in use', async (usedQty, expectedQty) => {
  const { records } = await openStockReplica([
    item('pla'),
    entry('spools', 'pla', 'receipt', '3000', { packCount: 3 }),
    entry('use', 'pla', 'use', usedQty),
  ]);
  expect(calculateQtyOnOtherSpools(getStock(records, 'pla')).toDecimal()).toBe(expectedQty);
});

test.each([
  ['PLA+', '1.24'],
  ['petg', '1.27'],
  ['PETG-CF', '1.3'],
  ['Generic ABS', '1.05'],
  ['ABS-like', '1.1'],
  ['TPU95A', '1.21'],
  ['PA6', '1.17'],
  ['', '1.24'],
])('the default density of "%s" is %s', (type, expectedDensity) => {
  expect(getDefaultDensity(type)).toBe(expectedDensity);
});
