import Papa from 'papaparse';
import { buildOrdersCsv } from '@/domain/orders/csv';
import { getCsvLabels } from '@/i18n/orderText';
import { buildCost, buildPrice, createTaxedLine } from '../../../../test/support/orders';
import { client, order, orderLine, settings, T0 } from '../../../../test/support/records';
import { buildPayment } from '../../../../test/support/sales';
import { openReplica } from '../../../../test/support/store';

const ORDER = order('order', 1, { clientId: 'client' });

async function exportBytes(changes, options = {}) {
  const { records } = await openReplica(changes);
  const defaults = { labels: getCsvLabels(), seeMoney: true, decimalMark: '.', now: T0 };
  return buildOrdersCsv(records, records.all('order'), { ...defaults, ...options }).bytes;
}

async function exportRows(changes, { delimiter = ',', ...options } = {}) {
  const text = new TextDecoder().decode(await exportBytes(changes, options));
  return Papa.parse(text, { delimiter, header: true, skipEmptyLines: true }).data;
}

test('the file starts with the UTF-8 byte order mark', async () => {
  expect([...(await exportBytes([ORDER])).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('an order with two lines is one row of their sums', async () => {
  const rows = await exportRows([
    ORDER,
    createTaxedLine('a', 'order'),
    createTaxedLine('b', 'order'),
  ]);
  expect(rows).toMatchObject([
    {
      Order: '1',
      Pieces: '8',
      Total: '216.00',
      Tax: '36.00',
      Fees: '10.86',
      'Actual cost': '74.82',
      Profit: '94.32',
    },
  ]);
});

test.each(['Café Пример', 'Smith, "Bob"; Jr.', 'Two\nlines'])(
  'the name %j is preserved',
  async name => {
    const [row] = await exportRows([client('client', { name }), ORDER]);
    expect(row.Client).toBe(name);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1+1', '=1+1\n2'])(
  'the name %j is escaped as text',
  async name => {
    const [row] = await exportRows([client('client', { name }), ORDER]);
    expect(row.Client).toBe(`'${name}`);
  },
);

test('the tax of a refunded order is what Finance counts', async () => {
  const [row] = await exportRows([
    order('order1', 1, { status: 'delivered' }),
    createTaxedLine('line', 'order1'),
    buildPayment(1, 'payment', '108'),
    buildPayment(1, 'refund', '54'),
  ]);
  expect(row.Tax).toBe('9.00');
});

test('a loss stays a number', async () => {
  const line = orderLine('line', 'order', { price: buildPrice('5'), cost: buildCost('7.5') });
  const [row] = await exportRows([ORDER, line]);
  expect(row.Profit).toBe('-2.50');
});

test('a decimal-comma locale gets semicolons and decimal commas', async () => {
  const [row] = await exportRows([ORDER, createTaxedLine('line', 'order')], {
    decimalMark: ',',
    delimiter: ';',
  });
  expect(row.Fees).toBe('5,43');
});

test('an unknown total is an empty cell', async () => {
  const [row] = await exportRows([ORDER, orderLine('line', 'order', { price: null })]);
  expect(row).toMatchObject({ Total: '', Profit: '', 'Balance due': '' });
});

test('an amount keeps its cents after a change to yen', async () => {
  const line = orderLine('line', 'order', { price: buildPrice('12.5') });
  const [row] = await exportRows([ORDER, line, settings({ currency: 'JPY' })]);
  expect(row.Total).toBe('12.5');
});

test('without "See money" the file has no money columns', async () => {
  const [row] = await exportRows([ORDER], { seeMoney: false });
  expect(Object.keys(row).join()).toBe(
    'Order,Created,Status,Status since,Client,Items,Pieces,Deadline,Color,Notes',
  );
});
