import { remove, update } from '@/domain/records/change';
import { correctEntry, voidEntry } from '@/domain/stock/corrections';
import {
  deductOrderStock,
  deductOrderStockManually,
  findOrderShortages,
  undoOrderDeduction,
} from '@/domain/stock/orderDeduction';
import { entry, item, job, order, orderLine } from '../../../../test/support/records';
import {
  addOrderLine,
  buildPieceItem,
  buildPlaJob,
  getQtyLeft,
  openStockReplica,
  openSyncedPair,
  PLA_SPOOL,
} from '../../../../test/support/stock';

const addLine = addOrderLine('line', buildPlaJob('150'));
const deductManually = deductOrderStockManually('order');
const undoDeduction = undoOrderDeduction('order');
const moveToPrinting = () => [update('order', 'order', { status: 'printing' })];
const moveToReady = context => [
  update('order', 'order', { status: 'ready' }),
  ...deductOrderStock('order')(context),
];
const setQuantity = quantity => () => [
  update('orderLine', 'line', { job: buildPlaJob('150', { quantity }) }),
];
const addPieces = (lineId, quantity) => addOrderLine(lineId, buildPlaJob('150', { quantity }));
const removeLine = () => [remove('orderLine', 'line')];

async function runActions(...actions) {
  const replica = await openStockReplica();
  for (const action of actions) {
    await replica.commit(action);
  }
  return replica;
}

describe('an order for 150 g of a 1,000 g spool', () => {
  test.each([
    ['deducts on reaching Ready', [moveToReady], '850'],
    ['deducts once when moved back and forth', [moveToReady, moveToPrinting, moveToReady], '850'],
    ['deducts once when "Use materials" is repeated', [deductManually, deductManually], '850'],
    ['does not deduct at Ready after "Use materials"', [deductManually, moveToReady], '850'],
    ['returns the stock on undo', [deductManually, undoDeduction], '1000'],
    ['deducts at Ready after an earlier undo', [deductManually, undoDeduction, moveToReady], '850'],
    [
      'keeps an undo made at Ready',
      [moveToReady, undoDeduction, moveToPrinting, moveToReady],
      '1000',
    ],
    [
      'deducts on request after an undo at Ready',
      [moveToReady, undoDeduction, deductManually],
      '850',
    ],
    [
      'keeps a use that was voided in the log',
      [deductManually, voidEntry('line~pla~0'), moveToReady],
      '1000',
    ],
    [
      'keeps a corrected amount',
      [deductManually, correctEntry('line~pla~0', { qty: '140' }), moveToReady],
      '860',
    ],
    [
      'deducts only a line that was added later',
      [moveToReady, addOrderLine('second', buildPlaJob('50')), moveToReady],
      '800',
    ],
    [
      'deducts only the difference of a larger quantity',
      [deductManually, setQuantity(3), moveToReady],
      '550',
    ],
    [
      'returns nothing for a smaller quantity',
      [setQuantity(3), deductManually, setQuantity(1), moveToReady],
      '550',
    ],
    [
      'deducts once when its line is removed and added again',
      [
        moveToReady,
        removeLine,
        addOrderLine('second', buildPlaJob('150')),
        moveToReady,
        moveToReady,
      ],
      '850',
    ],
    [
      'reuses a removed line’s deduction for one line only',
      [
        moveToReady,
        removeLine,
        addOrderLine('second', buildPlaJob('150')),
        addOrderLine('third', buildPlaJob('150')),
        moveToReady,
      ],
      '700',
    ],
    [
      'deducts only the difference when its line is replaced by a larger one',
      [deductManually, removeLine, addPieces('second', 3), deductManually],
      '550',
    ],
    [
      'deducts only the difference when its line is replaced twice',
      [
        deductManually,
        removeLine,
        addPieces('second', 3),
        deductManually,
        () => [remove('orderLine', 'second')],
        addPieces('third', 4),
        deductManually,
      ],
      '400',
    ],
    [
      'deducts nothing more when its line is replaced by a smaller one',
      [setQuantity(3), deductManually, removeLine, addPieces('second', 2), deductManually],
      '550',
    ],
    [
      'deducts in full when its line is replaced by another part',
      [deductManually, removeLine, addOrderLine('second', buildPlaJob('200')), deductManually],
      '650',
    ],
    ['keeps the use of a removed line', [deductManually, removeLine], '850'],
    [
      'returns the use of a removed line on undo',
      [deductManually, removeLine, undoDeduction],
      '1000',
    ],
  ])('%s', async (_, actions, expectedQty) => {
    expect(getQtyLeft(await runActions(addLine, ...actions))).toBe(expectedQty);
  });
});

test.each([
  ['piece', '95'],
  ['plate', '97'],
  ['order', '99'],
])('packaging per %s of 5 pieces on 3 plates leaves %s of 100', async (per, expectedQty) => {
  const stock = { itemId: 'box', name: 'box', unit: 'pcs', qty: '1' };
  const extras = [{ key: 'box', kind: 'packaging', per, stock }];
  const replica = await runActions(
    () => [buildPieceItem('box', 'packaging'), entry('boxes', 'box', 'receipt', '100')],
    addOrderLine('line', buildPlaJob('10', { quantity: 5, piecesPerPlate: 2, extras })),
    moveToReady,
  );
  expect(getQtyLeft(replica, 'box')).toBe(expectedQty);
});

test('the shortage of an order sums its lines', async () => {
  const { records } = await runActions(addLine, addOrderLine('second', buildPlaJob('900')));
  const shortages = findOrderShortages(records, 'order');
  expect(shortages.map(({ missingQty }) => missingQty.toDecimal())).toEqual(['50']);
});

describe('an order with more deductions than one change set holds', () => {
  const itemIds = ['pla', 'red', 'green', 'blue'];
  const materials = itemIds.map(itemId => ({ itemId, name: itemId, unit: 'g', qty: '1' }));
  const addLargeOrder = () => [
    ...itemIds.map(itemId => item(itemId)),
    order('order', 1),
    ...Array.from({ length: 100 }, (_, index) =>
      orderLine(`line${index}`, 'order', { job: job({ materials }) }),
    ),
  ];

  test('asks for "Use materials" before it reaches Ready', async () => {
    await expect(runActions(addLargeOrder, moveToReady)).rejects.toThrow(
      'orders:errors.tooManyDeductions',
    );
  });

  test('is deducted in full by repeating "Use materials"', async () => {
    const replica = await runActions(addLargeOrder, deductManually, deductManually, moveToReady);
    expect(getQtyLeft(replica)).toBe('900');
  });
});

describe('an operator’s offline deduction that arrives after the owner’s', () => {
  test.each([
    ['deducts once', [deductManually], '850'],
    ['does not cancel an undo', [deductManually, undoDeduction], '1000'],
    ['does not add to a second deduction', [deductManually, undoDeduction, deductManually], '850'],
    [
      'does not cancel a correction',
      [deductManually, correctEntry('line~pla~0', { qty: '140' })],
      '860',
    ],
  ])('%s', async (_, ownerActions, expectedQty) => {
    const { owner, teammate, syncBoth } = await openSyncedPair(
      'operator',
      () => PLA_SPOOL,
      addLine,
    );
    await teammate.replica.commit(moveToReady);
    for (const action of ownerActions) {
      await owner.replica.commit(action);
    }
    await syncBoth();
    expect([getQtyLeft(owner), getQtyLeft(teammate)]).toEqual([expectedQty, expectedQty]);
  });
});

test('two offline devices that each undo and deduct again deduct once', async () => {
  const { owner, teammate, syncBoth } = await openSyncedPair(
    'operator',
    () => PLA_SPOOL,
    addLine,
    deductManually,
  );
  for (const { replica } of [owner, teammate]) {
    await replica.commit(undoDeduction);
    await replica.commit(deductManually);
  }
  await syncBoth();
  expect([getQtyLeft(owner), getQtyLeft(teammate)]).toEqual(['850', '850']);
});

test('undo and "Use materials" repair a line that was replaced and deducted concurrently', async () => {
  const { owner, teammate, syncBoth } = await openSyncedPair('operator', () => PLA_SPOOL, addLine);
  await teammate.replica.commit(deductManually);
  for (const action of [removeLine, addPieces('second', 1), deductManually]) {
    await owner.replica.commit(action);
  }
  await syncBoth();

  await owner.replica.commit(undoDeduction);
  await owner.replica.commit(deductManually);

  expect(getQtyLeft(owner)).toBe('850');
});
