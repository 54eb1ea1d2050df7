import { buildModelJob, buildStockSaleJob } from '@/domain/catalog/jobs';
import { createModel, updateModel } from '@/domain/catalog/models';
import { moveLineToStock, moveModelToStock } from '@/domain/catalog/production';
import { blankCalculation } from '@/domain/pricing/calculation';
import { create, update } from '@/domain/records/change';
import { correctEntry, voidEntry } from '@/domain/stock/corrections';
import { getStock } from '@/domain/stock/getStock';
import { deductOrderStock, undoOrderDeduction } from '@/domain/stock/orderDeduction';
import { previewLedgerChanges } from '@/domain/stock/preview';
import { findLineReceipt } from '@/domain/stock/productionRuns';
import { entry, item, settings } from '../../../../test/support/records';
import {
  addOrderLine,
  buildPieceItem,
  getActualCost,
  getQtyLeft,
  getValueLeft,
  openStockReplica,
  openSyncedPair,
  PLA_SPOOL,
} from '../../../../test/support/stock';

const GOOD_ID = 'keychain~item';

const addStock = () => [
  ...PLA_SPOOL,
  buildPieceItem('ring', 'consumable'),
  entry('rings', 'ring', 'receipt', '100', { paid: '10' }),
  settings({ 'laborRate:operator': '30' }),
  create('template', 'template', {
    ...blankCalculation(),
    'labor:operator': { minutes: '1', per: 'piece' },
    'extra:delivery': { kind: 'delivery', per: 'order', itemId: null, qty: null },
    'extraAmount:delivery': '7',
  }),
];

// Ten pieces cost 10: PLA 4, rings 1 and labor 5.
const addModel = createModel('keychain', {
  name: 'Keychain',
  templateId: 'template',
  components: [
    { itemId: 'pla', qty: '20' },
    { itemId: 'ring', qty: '1' },
  ],
});
const addSetModel = createModel('set', {
  name: 'Set',
  templateId: null,
  components: [{ itemId: GOOD_ID, qty: '2' }],
});
const produceTen = moveModelToStock('keychain', 10);
const deductStock = deductOrderStock('order');
const moveLine = moveLineToStock('line', GOOD_ID);

function orderTen(context) {
  const source = { kind: 'template', id: 'template' };
  return addOrderLine('line', buildModelJob(context.records, 'keychain', 10), { source })(context);
}

function sellFour(context) {
  const job = buildStockSaleJob(context.records, GOOD_ID, 4);
  return addOrderLine('sale', job, { soldFromStock: true })(context);
}

const voidLineReceipt = context => voidEntry(findLineReceipt(context.records, 'line').id)(context);

async function runActions(...actions) {
  const replica = await openStockReplica(addStock());
  for (const action of [addModel, ...actions]) {
    await replica.commit(action);
    // Fills the cache, so that every test also covers its invalidation.
    getStock(replica.records, GOOD_ID);
  }
  return replica;
}

const getQuantities = device => ({
  pla: getQtyLeft(device),
  rings: getQtyLeft(device, 'ring'),
  goods: getQtyLeft(device, GOOD_ID),
});

describe('acceptance 10: components are deducted exactly once', () => {
  test.each([
    ['a model goes to stock', [produceTen]],
    ['an order reaches Ready and then goes to stock', [orderTen, deductStock, moveLine]],
    ['an order goes to stock and then reaches Ready', [orderTen, moveLine, deductStock]],
    ['an order goes to stock twice', [orderTen, moveLine, moveLine]],
    ['a move to stock is voided and repeated', [orderTen, moveLine, voidLineReceipt, moveLine]],
    ['undo follows the move to stock', [orderTen, moveLine, undoOrderDeduction('order')]],
  ])('when %s before a sale from stock', async (_, actions) => {
    const replica = await runActions(...actions, sellFour, deductStock);
    expect(getQuantities(replica)).toEqual({ pla: '800', rings: '90', goods: '6' });
  });
});

describe('the value of ten finished pieces', () => {
  const addWaste = () => [
    entry('waste', 'pla', 'waste', '100', { orderId: 'order', lineId: 'line' }),
  ];
  const setLaborRate = () => [settings({ 'laborRate:operator': '90' })];

  test.each([
    ['is their components and labor, without delivery', [produceTen], '10'],
    ['is the same for an order line', [orderTen, moveLine], '10'],
    [
      'follows a corrected component price',
      [produceTen, correctEntry('spool', { paid: '40' })],
      '14',
    ],
    ['ignores a later labor rate', [produceTen, setLaborRate], '10'],
    ['includes waste logged on the line later', [orderTen, moveLine, addWaste], '12'],
    [
      'is unknown while a component has no price',
      [produceTen, correctEntry('rings', { paid: null })],
      null,
    ],
  ])('%s', async (_, actions, expectedValue) => {
    expect(getValueLeft(await runActions(...actions), GOOD_ID)).toBe(expectedValue);
  });
});

test('a correction reaches goods that were made from other goods', async () => {
  const replica = await runActions(produceTen, addSetModel, moveModelToStock('set', 1));
  const valueBefore = getValueLeft(replica, 'set~item');
  await replica.commit(correctEntry('spool', { paid: '40' }));
  expect([valueBefore, getValueLeft(replica, 'set~item')]).toEqual(['2', '2.8']);
});

test('the preview of a component’s correction lists the sale of the finished good', async () => {
  const replica = await runActions(produceTen, sellFour, deductStock);
  const { orders } = previewLedgerChanges(replica.records, [
    update('entry', 'spool', { paid: '40' }),
  ]);
  expect([getActualCost(replica), orders[0].after.toDecimal()]).toEqual(['4', '5.6']);
});

test('an entry of an unrelated item does not replay a finished good', async () => {
  const replica = await runActions(produceTen);
  const stockBefore = getStock(replica.records, GOOD_ID);
  await replica.commit(() => [item('petg'), entry('other', 'petg', 'receipt', '1000')]);
  expect(getStock(replica.records, GOOD_ID)).toBe(stockBefore);
});

test('pieces that were sold before they went to stock can be drawn from the new batch', async () => {
  const produceLate = moveModelToStock('keychain', 10, { coversShortage: true });
  expect(getQtyLeft(await runActions(sellFour, deductStock, produceLate), GOOD_ID)).toBe('6');
});

test('an order line’s actual cost keeps its delivery', async () => {
  expect(getActualCost(await runActions(orderTen, deductStock))).toBe('17');
});

test('voiding a model’s receipt returns its components', async () => {
  const replica = await runActions(produceTen);
  const [receipt] = replica.records.where('entry', 'itemId', GOOD_ID);
  await replica.commit(voidEntry(receipt.id));
  expect(getQuantities(replica)).toEqual({ pla: '1000', rings: '100', goods: '0' });
});

test('a batch made in a cycle of goods is estimated at the newest price', async () => {
  const buildInput = (name, itemId) => ({
    name,
    templateId: null,
    components: [{ itemId, qty: '1' }],
  });
  const { records } = await runActions(
    produceTen,
    addSetModel,
    moveModelToStock('set', 1),
    updateModel('set', buildInput('Set', 'pla')),
    updateModel('keychain', buildInput('Keychain', 'set~item')),
    moveModelToStock('keychain', 1),
  );
  const { total, estimated } = getStock(records, GOOD_ID).lots.at(-1).batch;
  expect([total.toDecimal(), estimated]).toEqual(['1', true]);
});

describe('without "See money"', () => {
  test('a storekeeper’s finished goods get their full cost', async () => {
    const { owner, teammate, syncBoth } = await openSyncedPair('storekeeper', addStock, addModel);
    await teammate.replica.commit(produceTen);
    await syncBoth();
    expect(getValueLeft(owner, GOOD_ID)).toBe('10');
  });

  test('the server quotes an operator’s sale at the derived cost', async () => {
    const { owner, teammate, syncBoth } = await openSyncedPair(
      'operator',
      addStock,
      addModel,
      produceTen,
    );
    await teammate.replica.commit(sellFour);
    await syncBoth();
    expect(owner.records.get('orderLine', 'sale').cost.total).toBe('4');
  });

  test('a line that an operator and the owner both move to stock offline is received once', async () => {
    const { owner, teammate, syncBoth } = await openSyncedPair(
      'operator',
      addStock,
      addModel,
      orderTen,
    );
    await owner.replica.commit(moveLine);
    await teammate.replica.commit(moveLine);
    await teammate.sync();
    await syncBoth();
    expect(getQuantities(owner)).toEqual({ pla: '800', rings: '90', goods: '10' });
  });

  test('an operator can move a line to a new finished good', async () => {
    const { owner, teammate, syncBoth } = await openSyncedPair(
      'operator',
      addStock,
      addModel,
      orderTen,
    );
    await teammate.replica.commit(moveLineToStock('line', null));
    await syncBoth();
    expect(getValueLeft(owner, findLineReceipt(owner.records, 'line').itemId)).toBe('10');
  });
});
