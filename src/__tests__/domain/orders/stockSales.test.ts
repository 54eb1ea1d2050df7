import { createModel } from '@/domain/catalog/models';
import { moveModelToStock } from '@/domain/catalog/production';
import { calculateHoursSold, calculatePayback } from '@/domain/equipment/payback';
import { createOrder, EMPTY_ORDER_DETAILS } from '@/domain/orders/createOrder';
import { buildLine, listLineSources } from '@/domain/orders/lineSources';
import { moveOrder } from '@/domain/orders/moveOrder';
import { calculateOrderProfit } from '@/domain/orders/profit';
import { update } from '@/domain/records/change';
import { createKeychainWorkshop } from '../../../../test/support/orders';
import { entry, printer } from '../../../../test/support/records';
import { buildPieceItem, getQtyLeft, openStockReplica } from '../../../../test/support/stock';

const SALE_EXTRAS = {
  'extra:post': { kind: 'delivery', per: 'order', itemId: null, qty: null },
  'extraAmount:post': '7',
  'extra:wrap': { kind: 'packaging', per: 'order', itemId: null, qty: null },
  'extraAmount:wrap': '1',
};

const addModel = (modelId, templateId) =>
  createModel(modelId, {
    name: 'Keychain',
    templateId,
    components: [{ itemId: 'PLA', qty: '100' }],
  });
const editTemplate = fields => () => [update('template', 'keychain', fields)];
const producePieces = quantity => moveModelToStock('model', quantity);
const deliverOrder = moveOrder('order', 'delivered');

/** Four pieces sell for 40 and cost 17.44: PLA 8, wear 1.44, delivery 7 and packaging 1. */
const orderFourFrom = origin => context => {
  const [source] = listLineSources(context.records, origin);
  const line = buildLine(context.records, source, 4);
  return createOrder('order', EMPTY_ORDER_DETAILS, [line])(context);
};
const sellFour = orderFourFrom('stock');

async function runActions(...actions) {
  const replica = await openStockReplica([...createKeychainWorkshop(SALE_EXTRAS), printer('XL')]);
  for (const action of [addModel('model', 'keychain'), ...actions]) {
    await replica.commit(action);
  }
  return replica;
}

const getProfit = ({ records }) =>
  calculateOrderProfit(records, records.get('order', 'order')).profit.toDecimal();
const getPayback = ({ records }, machineId) =>
  calculatePayback(records, records.get('machine', machineId));

describe.each([
  ['made to order', [orderFourFrom('catalog'), deliverOrder]],
  ['sold from a batch of ten', [producePieces(10), sellFour, deliverOrder]],
])('four pieces %s', (_, actions) => {
  test('bear the delivery and per-order packaging of their template', async () => {
    expect(getProfit(await runActions(...actions))).toBe('22.56');
  });

  test('earn their printer its wear and the profit', async () => {
    const { wear, profit } = getPayback(await runActions(...actions), 'MK4');
    expect([wear.toDecimal(), profit.toDecimal()]).toEqual(['1.44', '22.56']);
  });

  test('count toward the hours sold of their printer', async () => {
    const { records } = await runActions(...actions);
    expect(calculateHoursSold(records, 'MK4').toDecimal()).toBe('8');
  });
});

test('packaging per piece is in the cost of the goods, and is not charged again', async () => {
  const packEachPiece = editTemplate({
    'extra:wrap': { kind: 'packaging', per: 'piece', itemId: null, qty: null },
  });
  const replica = await runActions(packEachPiece, producePieces(10), sellFour, deliverOrder);
  expect(getProfit(replica)).toBe('19.56');
});

test('a sale does not deduct packaging that its template picks from stock', async () => {
  const replica = await runActions(
    () => [buildPieceItem('box', 'packaging'), entry('boxes', 'box', 'receipt', '10')],
    editTemplate({ 'extra:wrap': { kind: 'packaging', per: 'order', itemId: 'box', qty: '1' } }),
    producePieces(10),
    sellFour,
    deliverOrder,
  );
  expect(getQtyLeft(replica, 'box')).toBe('10');
});

test('two printers share a sale by the pieces that each made', async () => {
  const replica = await runActions(
    producePieces(1),
    editTemplate({ printerId: 'XL' }),
    producePieces(10),
    sellFour,
    deliverOrder,
  );
  const earnings = ['MK4', 'XL'].map(id => getPayback(replica, id).earned.toDecimal());
  expect(earnings).toEqual(['6', '18']);
});

test('a sale earns nothing until it is delivered', async () => {
  const replica = await runActions(producePieces(10), sellFour, moveOrder('order', 'ready'));
  expect(getPayback(replica, 'MK4').earned.toDecimal()).toBe('0');
});

test('a sale of two batches with an unknown cost is reported once', async () => {
  const replica = await runActions(
    () => [update('entry', 'spool', { paid: null })],
    producePieces(2),
    producePieces(2),
    sellFour,
    deliverOrder,
  );
  expect(getPayback(replica, 'MK4').unknownLineCount).toBe(1);
});

test('a sale is priced by the current model of its good, not by an archived one', async () => {
  const { records } = await runActions(
    () => [update('model', 'model', { archived: true })],
    addModel('successor', null),
    sellFour,
  );
  expect(records.all('orderLine')).toMatchObject([{ modelId: 'successor', source: null }]);
});
