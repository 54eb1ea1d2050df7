import { buildClientLink, CREATE_CLIENT_LINK } from '@/domain/orders/clientLink';
import { createWorkshop } from '../../dev/server/fixtures';
import { accessFaults, button, expect } from '../support/app';
import { test } from '../support/cloudApp';
import { callFunction } from '../support/emulators';
import { createTaxedLine, MARKUP_NAME } from '../support/orders';
import { client, order } from '../support/records';

const CLIPBOARD_ACCESS = { permissions: ['clipboard-read', 'clipboard-write'] };
const UNKNOWN_LINK = buildClientLink('', '0'.repeat(32));

async function createWorkshopWithOrder(lineFields = {}) {
  const workshop = await createWorkshop();
  await workshop.saveChanges([
    client('client', { name: MARKUP_NAME }),
    order('order', 7, { clientId: 'client', status: 'printing' }),
    createTaxedLine('line', 'order', lineFields),
  ]);
  return workshop;
}

async function openClientPage(page, lineFields) {
  const { owner, workshopId } = await createWorkshopWithOrder(lineFields);
  const { token } = await callFunction(owner, CREATE_CLIENT_LINK, { workshopId, orderId: 'order' });
  await page.goto(buildClientLink('', token));
}

async function copyLink(page) {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await button(page, 'Share link').click();
  await expect.poll(readClipboard).not.toBe('');
  return readClipboard();
}

test('acceptance 8: a client link shows the status and the quote without a login', async ({
  openDevice,
  page,
}) => {
  const workshop = await createWorkshopWithOrder();
  const owner = await openDevice(workshop.owner, CLIPBOARD_ACCESS);
  await owner.goto('/orders/order');

  await page.goto(await copyLink(owner));

  await expect(page.getByRole('heading', { name: 'Order #7' })).toBeVisible();
  await expect(page.getByText('Printing')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText('Camera mount 4 × $22.50 $25.00 −10% $90.00');
  await expect(page.getByRole('row', { name: 'Total $108.00' })).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});

test('revoking replaces the link, and the old one looks like an unknown link', async ({
  openDevice,
  context,
}) => {
  const workshop = await createWorkshopWithOrder();
  const owner = await openDevice(workshop.owner, CLIPBOARD_ACCESS);
  await owner.goto('/orders/order');
  const oldLink = await copyLink(owner);

  await button(owner, 'Revoke').click();
  await button(owner.getByRole('dialog'), 'Revoke').click();
  await expect(owner.getByText('The old link no longer works')).toBeVisible();

  const notFoundText = 'This link does not work Ask the workshop to send you a new one.';
  for (const [link, expectedText] of [
    [await copyLink(owner), /Order #7/],
    [oldLink, notFoundText],
    [UNKNOWN_LINK, notFoundText],
  ]) {
    const page = await context.newPage();
    await page.goto(link);
    await expect(page.getByRole('main')).toHaveText(expectedText);
  }
});

test('markup in a line name is text on the client page', async ({ page }) => {
  await openClientPage(page, { name: MARKUP_NAME });
  await expect(page.getByRole('listitem')).toContainText(MARKUP_NAME);
  await expect(page.locator('img')).toHaveCount(0);
});

test('an unpriced line shows no amount on the client page', async ({ page }) => {
  await openClientPage(page, { price: null });
  await expect(page.getByRole('listitem')).toContainText('To be quoted');
  await expect(page.getByRole('main')).not.toContainText('$');
});

test('a server failure is not reported as a broken link', async ({ page }) => {
  await page.route('**/api/getClientOrder', route => route.fulfill({ status: 503 }));
  await page.goto(UNKNOWN_LINK);
  await expect(page.getByRole('heading')).toHaveText('Your order could not be loaded');
});

test('the client page asks not to be indexed', async ({ page }) => {
  await page.goto(UNKNOWN_LINK);
  await expect(page.locator('meta[name=robots]')).toHaveAttribute('content', /noindex/);
});

test('the client page fetches its order with caching disabled', async ({ page }) => {
  const responsePromise = page.waitForResponse('**/api/getClientOrder');
  await openClientPage(page, {});
  const response = await responsePromise;
  expect(response.headers()['cache-control']).toBe('no-store');
});
