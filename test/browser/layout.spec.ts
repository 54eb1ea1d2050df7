import { accessFaults, expect, seed, test } from '../support/app';
import { buildDraftChange } from '../support/calculator';
import { findLayoutFaults } from '../support/layout';
import { generateOversizedRows } from '../support/oversizedWorkshop';

const ROWS = generateOversizedRows();

function findId(kind, isMatch = _row => true) {
  return ROWS.find(record => record.kind === kind && isMatch(record.row)).row.id;
}

const DRAFT = buildDraftChange({
  printerId: findId('machine'),
  clientId: findId('client'),
  quantity: 50,
  discountPct: '10',
  'material:0': { itemId: findId('item'), qty: '80' },
});

/** `lastText` is drawn last, so the screen is complete once it appears. */
const SCREENS = [
  { name: 'Home', path: '/', lastText: 'Low stock' },
  { name: 'the calculator', path: '/calculator', lastText: 'Price by quantity' },
  { name: 'Orders', path: '/orders', lastText: 'UZS' },
  {
    name: 'an order',
    path: `/orders/${findId('order', order => order.status === 'delivered')}`,
    lastText: 'Status history',
  },
  { name: 'Stock', path: '/stock', lastText: '/kg' },
  { name: 'an item', path: `/items/${findId('item')}`, lastText: 'Usage log' },
  { name: 'the shopping list', path: '/shopping-list', lastText: '~UZS' },
  { name: 'the catalog', path: '/catalog', lastText: 'Cost each' },
  { name: 'a client', path: `/clients/${findId('client')}`, lastText: 'Still to pay' },
  { name: 'a machine', path: `/equipment/${findId('machine')}`, lastText: 'Wear charged' },
  { name: 'Finance', path: '/finance', lastText: 'so far' },
];

test.use({ viewport: { width: 360, height: 740 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.evaluate(async rows => {
    await (await window.layerworth).workshops.add({ account: null, rows });
  }, ROWS);
  await seed(page, [DRAFT]);
});

for (const { name, path, lastText } of SCREENS) {
  test(`${name} fits a small phone with long names and large amounts`, async ({ page }) => {
    await page.goto(path);
    await page.getByText(lastText).filter({ visible: true }).first().waitFor();

    expect(await findLayoutFaults(page)).toEqual([]);
    expect(await accessFaults(page)).toEqual([]);
  });
}

for (const [expectedFault, html] of [
  ['number is wrapped', '<p style="width: 40px; word-wrap: break-word">1,234,567.00</p>'],
  ['text overflows', '<p style="width: 40px; border: solid">Unbreakable</p>'],
  ['texts overlap', '<p style="height: 0; margin: 0">One</p><p style="margin: 0">Two</p>'],
]) {
  test(`the layout check reports "${expectedFault}"`, async ({ context }) => {
    const blankPage = await context.newPage();
    await blankPage.setContent(html);

    expect(await findLayoutFaults(blankPage)).toEqual([expect.stringContaining(expectedFault)]);
  });
}
