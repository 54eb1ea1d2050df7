import { listMissingBilling } from '@/domain/documents/billing';
import { buildDocumentHtml } from '@/domain/documents/documentHtml';
import {
  findCurrentDocument,
  getDocumentLogo,
  issueDocument,
} from '@/domain/documents/issueDocument';
import { create, remove, update } from '@/domain/records/change';
import { translateTemplate } from '@/i18n/orderText';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import {
  buildPrice,
  CLIENT_BILLING,
  createTaxedLine,
  MARKUP_NAME,
  WORKSHOP_BILLING,
} from '../../../../test/support/orders';
import { client, order, orderLine, settings, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const INVOICE_REQUEST = {
  orderId: 'order',
  type: 'invoice',
  localeTag: 'en-US',
  hasBrandLine: false,
};
const EMPTY_ORDER = [
  settings(WORKSHOP_BILLING),
  create('logo', 'main', { dataUri: 'data:image/png;base64,AAAA' }),
  client('client', CLIENT_BILLING),
  order('order', 7, { clientId: 'client' }),
];
const ORDER = [...EMPTY_ORDER, createTaxedLine('line', 'order')];

const createPayment = (kind, amount) =>
  create('payment', kind, { orderId: 'order', kind, amount, at: T0 });

const LATER_CHANGES = [
  ['the currency', settings({ currency: 'JPY' })],
  ["the workshop's details", settings({ address: 'Elsewhere', footer: '' })],
  ['the logo', update('logo', 'main', { dataUri: 'data:image/png;base64,BBBB' })],
  ['the client', remove('client', 'client')],
  ['the lines', remove('orderLine', 'line')],
  ['the payments', createPayment('payment', '50')],
];

async function openIssuedDocument(changes, request = {}) {
  const replica = await openReplica(changes);
  await replica.commit(issueDocument('document', { ...INVOICE_REQUEST, ...request }));
  return replica;
}

function renderHtml({ records }) {
  const issued = records.get('document', 'document');
  return buildDocumentHtml(issued, getDocumentLogo(records, issued), translateTemplate);
}

async function renderText(changes, request = {}) {
  const [, body] = renderHtml(await openIssuedDocument(changes, request)).split('<body>');
  return body
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

describe('the template', () => {
  test.each([
    ['added', '120', /\$100\.00 Subtotal \$100\.00 Tax 20% \$20\.00 Total \$120\.00 Payment/],
    ['included', '100', /\$100\.00 Total \$100\.00 Includes VAT 20% \$20\.00 Payment/],
    ['share', '100', /\$100\.00 Total \$100\.00 Payment/],
  ])('shows tax of kind %s', async (kind, total, expected) => {
    const price = buildPrice('100', { tax: '20', total, taxTerms: { kind, pct: '20' } });
    const changes = [...EMPTY_ORDER, orderLine('line', 'order', { price })];
    expect(await renderText(changes, { type: 'quote' })).toMatch(expected);
  });

  test('sums tax per rate', async () => {
    const price = buildPrice('100', {
      tax: '7',
      total: '107',
      taxTerms: { kind: 'added', pct: '7' },
    });
    const changes = [
      ...ORDER,
      orderLine('reduced', 'order', { price }),
      createTaxedLine('second', 'order'),
    ];
    expect(await renderText(changes)).toContain('Tax 20% $36.00 Tax 7% $7.00 Total $323.00');
  });

  test('an invoice deducts an advance but not a tip', async () => {
    const text = await renderText([
      ...ORDER,
      createPayment('advance', '30'),
      createPayment('tip', '5'),
    ]);
    expect(text).toContain('Paid $30.00 Amount due $78.00');
  });

  test.each(['quote', 'invoice'])('a %s shows no cost, fee or profit', async type => {
    expect(await renderText(ORDER, { type })).not.toMatch(/37\.41|5\.43|47\.16|cost|profit/i);
  });

  test('a delivery note lists quantities without prices', async () => {
    expect(await renderText(ORDER, { type: 'deliveryNote' })).toContain(
      'Qty 1 Camera mount 4 Handed over',
    );
  });

  test.each([true, false])('the Layerworth line follows hasBrandLine = %s', async hasBrandLine => {
    const text = await renderText(ORDER, { hasBrandLine });
    expect(text.includes('Made with Layerworth')).toBe(hasBrandLine);
  });

  test('escapes markup in every text field', async () => {
    const replaceValues = fields =>
      Object.fromEntries(Object.keys(fields).map(name => [name, MARKUP_NAME]));
    const replica = await openIssuedDocument([
      settings(replaceValues(WORKSHOP_BILLING)),
      client('client', replaceValues(CLIENT_BILLING)),
      order('order', 7, { clientId: 'client' }),
      createTaxedLine('line', 'order', { name: MARKUP_NAME }),
    ]);
    expect(renderHtml(replica)).not.toContain('<img');
  });
});

describe('an issued document', () => {
  test.each(LATER_CHANGES)('renders the same after a change to %s', async (_, change) => {
    const replica = await openIssuedDocument(ORDER);
    const originalHtml = renderHtml(replica);
    await replica.commit(() => [change]);
    expect(renderHtml(replica)).toBe(originalHtml);
  });

  test('is current while nothing has changed', async () => {
    const { records } = await openIssuedDocument(ORDER);
    expect(findCurrentDocument(records, INVOICE_REQUEST).id).toBe('document');
  });

  test.each(LATER_CHANGES)('is no longer current after a change to %s', async (_, change) => {
    const replica = await openIssuedDocument(ORDER);
    await replica.commit(() => [change]);
    expect(findCurrentDocument(replica.records, INVOICE_REQUEST)).toBeUndefined();
  });

  test('shares its copy of the logo with later documents', async () => {
    const replica = await openIssuedDocument(ORDER);
    await replica.commit(issueDocument('second', INVOICE_REQUEST));
    expect(replica.records.all('documentLogo')).toHaveLength(1);
  });
});

describe('invoice numbers', () => {
  test('are consecutive on one device, whatever other documents it issues', async () => {
    const replica = await openIssuedDocument(ORDER);
    await replica.commit(issueDocument('quote', { ...INVOICE_REQUEST, type: 'quote' }));
    await replica.commit(issueDocument('second', INVOICE_REQUEST));
    expect(replica.records.get('document', 'second').number).toMatch(/^INV-[0-9A-Z]{5}-0002$/);
  });

  test('differ between two offline devices', async () => {
    const workshop = memoryWorkshop();
    const owner = await workshop.join('owner', 'owner', { start: 'upload' });
    await owner.save(...ORDER);
    await owner.sync();
    const coowner = await workshop.join('coowner');
    await coowner.sync();

    await owner.replica.commit(issueDocument('first', INVOICE_REQUEST));
    await coowner.replica.commit(issueDocument('second', INVOICE_REQUEST));
    await coowner.sync();
    await owner.sync();

    expect(new Set(owner.records.all('document').map(({ number }) => number)).size).toBe(2);
  });
});

test.each([
  ['noLines', remove('orderLine', 'line')],
  ['unpriced', orderLine('unpriced', 'order', { price: null })],
  ['cancelled', update('order', 'order', { status: 'cancelled' })],
])('an invoice is refused with %s', async (errorKey, change) => {
  await expect(openIssuedDocument([...ORDER, change])).rejects.toThrow(
    `documents:errors.${errorKey}`,
  );
});

test.each([
  [[], update('client', 'client', { legalName: '', taxId: '' })],
  [['workshopDetails'], settings({ address: ' ' })],
  [['clientDetails'], update('client', 'client', { address: '' })],
  [['client'], update('order', 'order', { clientId: null })],
])('missing billing details are reported as %j', async (expected, change) => {
  const { records } = await openReplica([...ORDER, change]);
  expect(listMissingBilling(records, records.get('order', 'order'))).toEqual(expected);
});
