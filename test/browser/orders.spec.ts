import {
  accessFaults,
  button,
  choose,
  expect,
  field,
  openSeededPage,
  storedRecords,
  test,
} from '../support/app';
import { addPayment, getOrderCard } from '../support/orderPages';
import {
  buildCost,
  buildPrice,
  createKeychainWorkshop,
  createTaxedLine,
  createVaseCatalog,
} from '../support/orders';
import { client, job, order, orderLine } from '../support/records';

const DANGER_COLOR = 'rgb(255, 143, 135)';

function createPrintOrder(grams) {
  const printJob = job({
    materials: [{ itemId: 'PLA', name: 'PLA', unit: 'g', qty: grams }],
    machines: [{ machineId: 'MK4', name: 'MK4', seconds: '7200' }],
  });
  return [
    ...createKeychainWorkshop(),
    order('order', 1, { status: 'printing' }),
    orderLine('line', 'order', { job: printJob, price: buildPrice('10'), cost: buildCost('4') }),
  ];
}

async function startTimer(page) {
  await button(page, 'Start print timer').click();
  await button(page, 'Start').click();
  await expect(page.getByRole('timer')).toHaveText('2h');
}

async function listLiveUses(page) {
  const entries = await storedRecords(page, 'entry');
  return entries.filter(entry => entry.type === 'use' && !entry.voided);
}

test("a new order from a template opens with the client's discount applied", async ({ page }) => {
  await openSeededPage(page, '/orders', [
    ...createKeychainWorkshop(),
    client('Ada', { discountPct: '10' }),
  ]);

  await button(page, 'New order').click();
  await button(page, /^Add item/).click();
  await choose(page, 'Template or draft', 'Keychain');
  await field(page, 'Quantity').fill('3');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Add').click();
  await field(page, 'Client').fill('Ada');
  await field(page, 'Client').press('Enter');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Create order').click();

  await expect(page.getByTestId('order-summary')).toContainText('$27.00');
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Back').click();
  await expect(getOrderCard(page, 1)).toContainText('3 × Keychain');
  expect(await accessFaults(page)).toEqual([]);
});

test("a catalog line takes its template's price and deducts the model's components", async ({
  page,
}) => {
  await openSeededPage(page, '/orders/order', [
    ...createVaseCatalog(),
    order('order', 1, { status: 'printing' }),
  ]);

  await button(page, /^Add item/).click();
  await page.getByRole('radio', { name: 'Catalog' }).click();
  await choose(page, 'Model to print', 'Vase');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Add').click();
  await button(page, 'Mark as Ready').click();

  await expect(page.getByTestId('order-summary')).toContainText('$20.00');
  await expect.poll(() => listLiveUses(page)).toMatchObject([{ itemId: 'PLA', qty: '100' }]);
});

test('selling from stock deducts only the finished good', async ({ page }) => {
  await openSeededPage(page, '/orders/order', [
    ...createVaseCatalog(),
    order('order', 1, { status: 'printing' }),
  ]);

  await button(page, /^Add item/).click();
  await page.getByRole('radio', { name: 'Stock' }).click();
  await choose(page, 'Finished good to sell', 'vase');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Add').click();
  await button(page, 'Mark as Ready').click();

  await expect.poll(() => listLiveUses(page)).toMatchObject([{ itemId: 'vase', qty: '2' }]);
});

test('an edit saves the deadline, color and notes', async ({ page }) => {
  await page.clock.setFixedTime('2025-03-10T12:00:00');
  await openSeededPage(page, '/orders/order', [order('order', 1)]);

  await button(page, 'Edit order').click();
  await button(page, /^Deadline: /).click();
  await button(page, 'Today').click();
  await page.getByRole('checkbox', { name: 'Green' }).click();
  await field(page, 'Notes').fill('Gift wrap');
  await button(page, 'Save').click();

  await expect
    .poll(() => storedRecords(page, 'order'))
    .toMatchObject([{ deadline: '2025-03-10', color: 'green', notes: 'Gift wrap' }]);
});

test('deleting an order asks first and returns to the list', async ({ page }) => {
  await openSeededPage(page, '/orders', [order('order', 1)]);
  await getOrderCard(page, 1).click();

  await button(page, 'Delete order').click();
  await button(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No orders yet' })).toBeVisible();
});

test('search and filters narrow the list together', async ({ page }) => {
  await openSeededPage(page, '/orders', [
    client('Ada'),
    order('first', 1, { color: 'red', clientId: 'Ada', notes: 'rush' }),
    order('second', 2, { color: 'red', clientId: 'Ada' }),
    order('third', 3, { color: 'red', notes: 'rush' }),
    order('fourth', 4, { clientId: 'Ada', notes: 'rush' }),
    order('fifth', 5, { color: 'red', clientId: 'Ada', notes: 'rush', status: 'ready' }),
  ]);

  await button(page, 'Status').click();
  await page.getByRole('radio', { name: 'New' }).click();
  await button(page, 'Color').click();
  await page.getByRole('radio', { name: 'Red' }).click();
  await button(page, 'Client').click();
  await page.getByRole('radio', { name: 'Ada' }).click();
  await page.getByRole('searchbox').fill('rush');

  await expect(page.getByTestId(/^order-card/).filter({ visible: true })).toHaveText([/#1/]);
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a card turns red at local midnight after its deadline', async ({ page }) => {
    await page.clock.install({ time: new Date('2025-03-10T23:00:00-07:00') });
    await openSeededPage(page, '/orders', [order('order', 1, { deadline: '2025-03-10' })]);
    await expect(getOrderCard(page, 1)).toContainText('Due today');

    await page.clock.fastForward('01:01:00');

    await expect(button(page, /1 day overdue/)).toHaveCSS('border-top-color', DANGER_COLOR);
  });
});

test('the balance due follows an advance and a refund but not a tip', async ({ page }) => {
  await openSeededPage(page, '/orders/order', [
    order('order', 1),
    createTaxedLine('line', 'order'),
  ]);

  await addPayment(page, 'Advance', '50');
  await addPayment(page, 'Tip', '5');
  await addPayment(page, 'Refund', '10');

  await expect(page.getByTestId('balance-due')).toHaveText('$68.00');
});

test('an order has no total until its unpriced line gets a price', async ({ page }) => {
  await openSeededPage(page, '/orders/order', [
    order('order', 1),
    orderLine('priced', 'order', { price: buildPrice('10') }),
    orderLine('unpriced', 'order', { price: null }),
  ]);
  await expect(page.getByTestId('order-summary')).toContainText('No total yet');

  await button(page, 'Set price').click();
  await field(page, 'Price per piece').fill('4.50');
  await button(page, 'Save').click();

  await expect(page.getByTestId('order-summary')).toContainText('$14.50');
});

test('an order priced below its cost is flagged', async ({ page }) => {
  await openSeededPage(page, '/orders', [
    order('order', 1),
    orderLine('line', 'order', { price: buildPrice('3'), cost: buildCost('4') }),
  ]);
  await expect(getOrderCard(page, 1)).toContainText('Unprofitable');
});

test('undo returns the stock that reaching Ready deducted', async ({ page }) => {
  await openSeededPage(page, '/orders/order', createPrintOrder('100'));
  await button(page, 'Mark as Ready').click();
  await expect.poll(() => listLiveUses(page)).toMatchObject([{ qty: '100' }]);

  await button(page, 'Undo').click();

  await expect.poll(() => listLiveUses(page)).toEqual([]);
});

test('declining a shortage leaves the order in its status', async ({ page }) => {
  await openSeededPage(page, '/orders/order', createPrintOrder('1200'));

  await button(page, 'Mark as Ready').click();
  await expect(page.getByRole('dialog')).toContainText('200 g');
  await button(page, 'Cancel').click();

  await expect(button(page, 'Mark as Ready')).toHaveAttribute('aria-busy', 'false');
  expect(await storedRecords(page, 'order')).toMatchObject([{ status: 'printing' }]);
});

test('a print timer keeps running across a restart until it finishes', async ({ page }) => {
  await page.clock.setFixedTime('2025-03-10T09:00:00Z');
  await openSeededPage(page, '/orders/order', createPrintOrder('100'));
  await startTimer(page);
  expect(await accessFaults(page)).toEqual([]);

  await page.clock.setFixedTime('2025-03-10T09:30:00Z');
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('1h 30m');

  await page.clock.setFixedTime('2025-03-10T12:00:00Z');
  await page.reload();
  await expect(page.getByText(/^Finished Mar/)).toBeVisible();
});

test('a print stopped early records the time that it ran', async ({ page }) => {
  await page.clock.setFixedTime('2025-03-10T09:00:00Z');
  await openSeededPage(page, '/orders/order', createPrintOrder('100'));
  await startTimer(page);

  await page.clock.setFixedTime('2025-03-10T09:45:00Z');
  await button(page, 'Stop the print on MK4').click();
  await button(page, 'Stop print').click();

  await expect(page.getByText('45m', { exact: true })).toBeVisible();
});

test('without sync, the client link button says what it needs', async ({ page }) => {
  await openSeededPage(page, '/orders/order', [order('order', 1)]);
  await button(page, 'Share link').click();
  await expect(page.getByText(/sign in and choose Web Plus or Web Team/)).toBeVisible();
});

test('an order is not saved until the typed client is selected', async ({ page }) => {
  await openSeededPage(page, '/orders/order', [client('Ada'), order('order', 1)]);
  await button(page, 'Edit order').click();
  await field(page, 'Client').fill('Ada');

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/^Choose or add the client/);
  await field(page, 'Client').press('Enter');
  await button(page, 'Save').click();

  await expect.poll(() => storedRecords(page, 'order')).toMatchObject([{ clientId: 'Ada' }]);
});
