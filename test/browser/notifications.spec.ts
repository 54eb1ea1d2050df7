import { create, update } from '@/domain/records/change';
import { getAdminFirestore } from '../../dev/server/admin';
import { createWorkshop } from '../../dev/server/fixtures';
import { readDevices } from '../../functions/src/notifications/devices';
import { accessFaults, button, field, seed } from '../support/app';
import { signIn, waitUntilSynced } from '../support/cloudApp';
import { entry, item, order, printer } from '../support/records';
import { expectAfterCall as expect, test } from '../support/teamApp';

const STOCK_CHANGES = [
  item('pla', { name: 'Black PLA', minQty: '200' }),
  entry('e1', 'pla', 'receipt', '1000', { paid: '20' }),
];

// Headless Chromium has no notification centre, so the page gets one that records.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = function Notification(title) {
      this.title = title;
      this.close = () => {};
      window.shownNotifications.push(this);
    };
    window.Notification.permission = 'granted';
  }),
);

function listTitles(page) {
  return page.evaluate(() => window.shownNotifications.map(notification => notification.title));
}

async function logUse(page, grams) {
  await button(page, 'Log use').click();
  await field(page, 'Amount').fill(grams);
  await button(page.getByRole('dialog'), /^(Log use|Save)$/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function startHourLongPrint(page) {
  await page.clock.install();
  await page.goto('/');
  const startedAt = await page.evaluate(() => Date.now());
  const printJob = {
    orderId: 'o1',
    machineId: 'MK4',
    startedAt,
    seconds: 3600,
    state: 'running',
    endedAt: null,
  };
  await seed(page, [printer('MK4'), order('o1', 7), create('printJob', 'job', printJob)]);
  await expect(page.getByTestId('print-timer')).toBeVisible();
}

test('acceptance 7: low stock is pushed to the storekeeper and joins the shopping list', async ({
  page: storekeeperPage,
  openDevice,
}) => {
  test.slow();
  const workshop = await createWorkshop();
  await workshop.saveChanges(STOCK_CHANGES);
  const storekeeper = await workshop.addMember('storekeeper');
  await storekeeperPage.goto('/shopping-list');
  await signIn(storekeeperPage, storekeeper);
  await waitUntilSynced(storekeeperPage);
  await expect.poll(() => readDevices(getAdminFirestore(), storekeeper.userId)).toHaveLength(1);
  await expect(storekeeperPage.getByText('Nothing to buy this week')).toBeVisible();

  const ownerPage = await openDevice(workshop.owner);
  await ownerPage.goto('/items/pla');
  await logUse(ownerPage, '850');

  await expect.poll(() => listTitles(storekeeperPage)).toEqual(['Running low: Black PLA']);
  await expect(storekeeperPage.getByText('1 item to restock')).toBeVisible();
  await expect(storekeeperPage.getByText('Black PLA').filter({ visible: true })).toBeVisible();
});

test.describe('with no account', () => {
  test('low stock notifies once per crossing', async ({ page }) => {
    await page.goto('/items/pla');
    await seed(page, STOCK_CHANGES);

    await logUse(page, '850');
    await logUse(page, '50');

    expect(await listTitles(page)).toEqual(['Running low: Black PLA']);
  });

  test('a print timer notifies when it ends', async ({ page }) => {
    await startHourLongPrint(page);
    await page.clock.fastForward('01:00:00');
    expect(await listTitles(page)).toEqual(['Print finished on MK4']);
  });

  test('a cancelled print timer does not notify', async ({ page }) => {
    await startHourLongPrint(page);
    await seed(page, [update('printJob', 'job', { state: 'cancelled' })]);
    await expect(page.getByTestId('print-timer')).toBeHidden();

    await page.clock.fastForward('01:00:00');

    expect(await listTitles(page)).toEqual([]);
  });

  test('a kind that is switched off does not notify', async ({ page }) => {
    await startHourLongPrint(page);
    await page.goto('/settings/notifications');
    await page.getByRole('switch', { name: 'Finished prints' }).uncheck();

    await page.clock.fastForward('01:00:00');

    expect(await listTitles(page)).toEqual([]);
  });

  test('a tap opens the record', async ({ page }) => {
    await startHourLongPrint(page);
    await page.clock.fastForward('01:00:00');

    await page.evaluate(() => window.shownNotifications[0].onclick());

    await expect(page).toHaveURL(/\/orders\/o1$/);
  });
});

test('the Notifications page is accessible', async ({ page }) => {
  await page.goto('/settings/notifications');
  await expect(page.getByRole('switch')).toHaveCount(3);
  expect(await accessFaults(page)).toEqual([]);
});
