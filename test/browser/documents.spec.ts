import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { create, update } from '@/domain/records/change';
import {
  accessFaults,
  button,
  expect,
  field,
  openSeededPage,
  seed,
  storedRecords,
  test,
} from '../support/app';
import { capturePrintedHtml, printPdf } from '../support/orderPages';
import { CLIENT_BILLING, createTaxedLine, MARKUP_NAME, WORKSHOP_BILLING } from '../support/orders';
import { client, order, settings } from '../support/records';

const LOGO_SIZE = 96;
const ORDER = [
  settings(WORKSHOP_BILLING),
  client('client', CLIENT_BILLING),
  order('order', 7, { clientId: 'client', deadline: '2025-02-14' }),
  createTaxedLine('line', 'order'),
];

async function seedLogo(page) {
  const dataUri = await page.evaluate(size => {
    const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
    const context = canvas.getContext('2d');
    context.fillStyle = '#1a5bb8';
    context.arc(size / 2, size / 2, size / 2, 0, 2 * Math.PI);
    context.fill();
    return canvas.toDataURL();
  }, LOGO_SIZE);
  await seed(page, [create('logo', 'main', { dataUri })]);
}

async function printDocument(page, buttonName) {
  const html = await capturePrintedHtml(page, () => button(page, buttonName).click());
  return printPdf(page.context(), html, test.info().outputPath('document.pdf'));
}

test("acceptance 9: an invoice PDF has the logo and the client's billing details", async ({
  page,
}) => {
  await openSeededPage(page, '/orders/order', ORDER);
  await seedLogo(page);

  const { pageTexts, imageWidths } = await printDocument(page, 'Invoice');

  expect(imageWidths).toContain(LOGO_SIZE);
  expect(pageTexts).toHaveLength(1);
  const [text] = pageTexts;
  expect(text).toMatch(/Invoice INV-[0-9A-Z]{5}-0001/);
  expect(text).toContain('Café Пример GmbH Musterstraße 1 10115 Berlin Tax ID: DE999999999');
  expect(text).toContain('Sample Prints LLC 12 Example Street');
  expect(text).toContain('Subtotal $90.00 Tax 20% $18.00 Total $108.00');
  expect(text).toContain('Payment within 14 days. Thank you! Made with Layerworth');
});

test('acceptance 9: the CSV export has one row per order', async ({ page }) => {
  await openSeededPage(page, '/orders', [
    ...ORDER,
    createTaxedLine('second', 'order'),
    client('formula', { name: '=1+1' }),
    order('other', 8, { clientId: 'formula' }),
    createTaxedLine('third', 'other'),
  ]);

  const downloadPromise = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const download = await downloadPromise;

  const csv = readFileSync(await download.path(), 'utf8');
  expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Order: '7', Client: 'Café Пример', Total: '216.00' },
    { Order: '8', Client: "'=1+1", Total: '108.00' },
  ]);
});

test('markup in a client name and a line name is text in the PDF', async ({ page }) => {
  await openSeededPage(page, '/orders/order', [
    client('client', { name: MARKUP_NAME }),
    order('order', 7, { clientId: 'client' }),
    createTaxedLine('line', 'order', { name: MARKUP_NAME }),
  ]);

  const { pageTexts } = await printDocument(page, 'Delivery note');

  expect(pageTexts[0]).toContain(`DELIVER TO ${MARKUP_NAME}`);
  expect(pageTexts[0]).toContain(`1 ${MARKUP_NAME} 4`);
});

test('a long quote continues over several pages with its table heading', async ({ page }) => {
  const names = Array.from({ length: 29 }, (_, index) => `Part ${index + 100}`);
  const lines = names.map((name, index) =>
    createTaxedLine(`part${index + 100}`, 'order', { name }),
  );
  await openSeededPage(page, '/orders/order', [...ORDER, ...lines]);

  const { pageTexts } = await printDocument(page, 'Quote');

  expect(pageTexts.join(' ').match(/Part \d+/g)).toEqual(names);
  expect(pageTexts[1]).toContain('ITEM QTY UNIT PRICE AMOUNT');
  expect(pageTexts.at(-1)).toContain('Total $3,240.00');
});

test('missing billing details warn before an invoice and can be filled in', async ({ page }) => {
  await openSeededPage(page, '/orders/order', [
    ...ORDER,
    update('client', 'client', { address: '' }),
  ]);

  await button(page, 'Invoice').click();
  await expect(page.getByText('The client’s address is missing.')).toBeVisible();
  expect(await storedRecords(page, 'document')).toEqual([]);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Add').click();
  await button(page, /^Billing details/).click();
  await field(page, 'Address').fill('5 New Road');
  await button(page, 'Save').click();
  const { pageTexts } = await printDocument(page, 'Issue invoice');

  expect(pageTexts[0]).toContain('5 New Road');
});

test('an issued invoice prints the same after the client and the currency change', async ({
  page,
}) => {
  await openSeededPage(page, '/orders/order', ORDER);
  const originalHtml = await capturePrintedHtml(page, () => button(page, 'Invoice').click());

  await seed(page, [
    settings({ currency: 'JPY' }),
    update('client', 'client', { address: 'Moved' }),
  ]);
  await page.reload();

  expect(await capturePrintedHtml(page, () => button(page, /INV-/).click())).toBe(originalHtml);
});
