import {
  createOrder,
  createOrderFromCalculation,
  EMPTY_ORDER_DETAILS,
} from '@/domain/orders/createOrder';
import { buildCalculationLine, listOrderLines } from '@/domain/orders/lines';
import { buildLine, listLineSources } from '@/domain/orders/lineSources';
import { calculateOrderTotals } from '@/domain/orders/totals';
import { blankCalculation } from '@/domain/pricing/calculation';
import { create, remove, update } from '@/domain/records/change';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import {
  createKeychainWorkshop,
  createVaseCatalog,
  KEYCHAIN_SOURCE,
} from '../../../../test/support/orders';
import { client, order, settings } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const orderKeychain = createOrderFromCalculation('order', KEYCHAIN_SOURCE);
const getTotal = ({ records }) => calculateOrderTotals(records, 'order').total?.toDecimal() ?? null;

test('an order takes the number after the highest one', async () => {
  const replica = await openReplica([...createKeychainWorkshop(), order('earlier', 41)]);
  await replica.commit(orderKeychain);
  expect(replica.records.get('order', 'order').number).toBe(42);
});

test("an order from a calculation applies its client's discount", async () => {
  const replica = await openReplica([
    client('ada', { discountPct: '10' }),
    ...createKeychainWorkshop({ clientId: 'ada', quantity: 3 }),
  ]);
  await replica.commit(orderKeychain);
  expect(getTotal(replica)).toBe('27');
});

test("a discount typed after selecting the client replaces the client's", async () => {
  const replica = await openReplica([
    client('reseller', { discountPct: '20' }),
    ...createKeychainWorkshop({ clientId: 'reseller', discountPct: '0' }),
  ]);
  await replica.commit(orderKeychain);
  expect(getTotal(replica)).toBe('10');
});

test('a deleted calculation is refused', async () => {
  const replica = await openReplica();
  await expect(replica.commit(orderKeychain)).rejects.toThrow('orders:errors.calculationMissing');
});

test('more than 100 lines are refused', async () => {
  const replica = await openReplica(createKeychainWorkshop());
  const lines = Array(101).fill(buildCalculationLine(replica.records, KEYCHAIN_SOURCE));
  await expect(replica.commit(createOrder('order', EMPTY_ORDER_DETAILS, lines))).rejects.toThrow(
    'orders:errors.tooManyLines',
  );
});

test.each([
  ['the settings change', settings({ kwhPrice: '9', tax: { kind: 'added', pct: '20' } })],
  ['the currency loses its decimals', settings({ currency: 'JPY' })],
  ['the client gets a discount', update('client', 'ada', { discountPct: '50' })],
  ['the printer is deleted', remove('machine', 'MK4')],
  ['the template is deleted', remove('template', 'keychain')],
  ['the receipt is corrected', update('entry', 'spool', { paid: '200' })],
])('price and quoted cost stay when %s', async (_, change) => {
  const replica = await openReplica([
    client('ada'),
    ...createKeychainWorkshop({ clientId: 'ada', pricing: { mode: 'markup', value: '50' } }),
  ]);
  await replica.commit(orderKeychain);

  await replica.commit(() => [change]);

  const { total, quotedCost } = calculateOrderTotals(replica.records, 'order');
  expect([total.toDecimal(), quotedCost.toDecimal()]).toEqual(['3.54', '2.36']);
});

describe('an order created without "See money"', () => {
  async function createOrderAsOperator() {
    const workshop = memoryWorkshop();
    const owner = await workshop.join('owner', 'owner', { start: 'upload' });
    await owner.save(...createKeychainWorkshop());
    await owner.sync();
    const operator = await workshop.join('operator');
    await operator.sync();
    await operator.replica.commit(orderKeychain);
    await operator.sync();
    await owner.sync();
    return { owner, operator };
  }

  test('is priced by the server', async () => {
    const { owner } = await createOrderAsOperator();
    expect(getTotal(owner)).toBe('10');
  });

  test('has no total for its author', async () => {
    const { operator } = await createOrderAsOperator();
    expect(getTotal(operator)).toBeNull();
  });
});

describe('line sources', () => {
  async function orderTwoPieces(origin, overrides = {}) {
    const replica = await openReplica(createVaseCatalog());
    const [source] = listLineSources(replica.records, origin);
    const line = { ...buildLine(replica.records, source, 2), ...overrides };
    await replica.commit(createOrder('order', EMPTY_ORDER_DETAILS, [line]));
    return listOrderLines(replica.records, 'order')[0];
  }

  test("a catalog line costs the model's components", async () => {
    expect(await orderTwoPieces('catalog')).toMatchObject({
      soldFromStock: false,
      cost: { material: '2', wear: '0.72' },
      price: { total: '20' },
    });
  });

  test('a stock line costs only the finished goods', async () => {
    expect(await orderTwoPieces('stock')).toMatchObject({
      soldFromStock: true,
      cost: { total: '6' },
      price: { total: '20' },
    });
  });

  test('a model whose template was deleted takes the default markup', async () => {
    const replica = await openReplica(createVaseCatalog());
    await replica.commit(() => [remove('template', 'keychain')]);
    const [source] = listLineSources(replica.records, 'catalog');
    const line = buildLine(replica.records, source, 2);
    await replica.commit(createOrder('order', EMPTY_ORDER_DETAILS, [line]));
    expect(getTotal(replica)).toBe('3');
  });

  test('a typed price replaces the calculated one', async () => {
    const line = await orderTwoPieces('calculation', { listUnitPrice: '7.25' });
    expect(line.price.total).toBe('14.5');
  });

  test('an empty draft is not offered', async () => {
    const { records } = await openReplica([create('draft', 'empty', blankCalculation())]);
    expect(listLineSources(records, 'calculation')).toEqual([]);
  });
});
