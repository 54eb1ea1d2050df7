import { create } from '@/domain/records/change';
import { accessFaults, button, expect, openTab, seed, storedRecords, test } from '../support/app';
import {
  backgroundAndResume,
  expectPageTitle,
  getDevPanel,
  openWithStandIns,
  scanCode,
} from '../support/hardware';
import { item, order } from '../support/records';

const ANDROID_SCAN = '<GS>0104600000012346215Qw8Er<GS>93a1B2';
const IOS_SCAN = '0104600000012346215Qw8Er93a1B2';

async function openWithRecords(page, path) {
  await openWithStandIns(page, path);
  await seed(page, [
    item('pla', { name: 'Black PLA' }),
    item('vase', { name: 'Spiral vase', category: 'finished', unit: 'pcs', type: '' }),
    order('first', 7),
    create('label', 'spoolman-s-12', { code: 'spoolman-s-12', itemId: 'pla' }),
  ]);
}

for (const [code, title] of [
  ['layerworth://items/vase', 'Spiral vase'],
  ['layerworth://orders/first', /#7/],
  ['WEB+SPOOLMAN:S-12', 'Black PLA'],
]) {
  test(`scanning ${code} opens its page`, async ({ page }) => {
    await openWithRecords(page, '/scanner');
    await scanCode(page, code);
    await expectPageTitle(page, title);
  });
}

test('an unknown code says so', async ({ page }) => {
  await openWithRecords(page, '/scanner');
  await scanCode(page, 'WIFI:S:workshop;;');
  await expect(page.getByRole('alert')).toContainText('not a Layerworth label');
});

test('a marking code is attached to the selected finished good', async ({ page }) => {
  await openWithRecords(page, '/scanner');

  await scanCode(page, ANDROID_SCAN);
  await button(page, 'Attach to a finished good').click();
  await page.getByRole('radio', { name: 'Spiral vase' }).click();

  await expect(page.getByText('Attached to this finished good')).toBeVisible();
  expect(await storedRecords(page, 'marking')).toMatchObject([
    { serial: '5Qw8Er', itemId: 'vase' },
  ]);
  expect(await accessFaults(page)).toEqual([]);
});

test('an order takes a marking code once, however the reader reports it', async ({ page }) => {
  await openWithRecords(page, '/orders/first');
  await button(page, /^Marking codes/).click();

  await scanCode(page, ANDROID_SCAN);
  await scanCode(page, IOS_SCAN);

  await expect(page.getByRole('alert')).toHaveText('This code is already attached to order #7.');
  await expect(page.getByTestId('marking-count')).toHaveText('1');
});

test('a marking code can be detached from its order', async ({ page }) => {
  await openWithRecords(page, '/orders/first');
  await button(page, /^Marking codes/).click();
  await scanCode(page, ANDROID_SCAN);
  await button(page, 'Done').click();

  await button(page, /1 code attached/).click();
  await button(page, 'Detach 5Qw8Er').click();
  await button(page, 'Detach').click();

  await expect(page.getByText('No codes are attached.')).toBeVisible();
});

test('a refused camera leads to the settings and works on return', async ({ page }) => {
  await openWithRecords(page, '/more');
  await page.getByLabel('Grant the camera permission').uncheck();
  await button(page, /^Scanner/).click();

  await button(page, 'Open settings').click();
  await backgroundAndResume(page);

  await expect(page.getByText('Point the camera at a QR label')).toBeVisible();
});

test('a QR label is printed with the name of its item', async ({ page }) => {
  await openWithRecords(page, '/items/pla');
  await button(page, /^QR label/).click();
  await expect(page.getByRole('img', { name: 'QR code for Black PLA' })).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Print label').click();

  await expect(page.frameLocator('#print-frame').locator('h1')).toHaveText('Black PLA');
});

for (const [action, title] of [
  ['New calculation', 'Calculator'],
  ['New order', 'New order'],
  ['Scan', 'Scanner'],
]) {
  test(`the quick action "${action}" opens its page`, async ({ page }) => {
    await openWithStandIns(page, '/');
    await openTab(page, 'More');
    await button(getDevPanel(page), action).click();
    await expectPageTitle(page, title);
  });
}
