import { accessFaults, button, expect, openTab, seed, test } from '../support/app';
import { backgroundAndResume, getDevPanel, openWithStandIns } from '../support/hardware';
import { order, orderLine } from '../support/records';
import { buildPrice } from '../support/sales';

const REVENUE = '$4,321.00';
const UNLOCK_PROMPT = 'Unlock Finance and backups';

const getLockSwitch = page => page.getByRole('switch', { name: 'Fingerprint or face lock' });
const getLockedNotice = page => page.getByRole('heading', { name: 'This page is locked' });
const getVisibleRevenue = page => page.locator('#app').getByText(REVENUE).filter({ visible: true });

/** Runs `trigger`, responds to the stand-in's biometric prompt and returns its message. */
async function respondToPrompt(page, response, trigger) {
  const promptMessage = page.waitForEvent('dialog').then(async dialog => {
    await (response === 'accept' ? dialog.accept() : dialog.dismiss());
    return dialog.message();
  });
  await trigger();
  return promptMessage;
}

async function enableLock(page) {
  await respondToPrompt(page, 'accept', () => getLockSwitch(page).click());
  await expect(getLockSwitch(page)).toBeChecked();
}

async function openFinanceFromSettings(page) {
  await button(page, 'Back').click();
  await openTab(page, 'More');
  await button(page, /^Finance/).click();
}

async function openRestoreSheet(page) {
  const downloadEvent = page.waitForEvent('download');
  await button(page, 'Save a backup').click();
  const backupPath = await (await downloadEvent).path();
  const chooserEvent = page.waitForEvent('filechooser');
  await button(page, 'Choose a backup file').click();
  await (await chooserEvent).setFiles(backupPath);
  await expect(button(page, 'Replace and restore')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await openWithStandIns(page, '/settings');
  await seed(page, [
    order('sold', 1, { status: 'delivered', statusAt: Date.now() }),
    orderLine('line', 'sold', { price: buildPrice('4321') }),
  ]);
});

test('acceptance 11: Finance stays locked when the prompt is cancelled', async ({ page }) => {
  await enableLock(page);

  const message = await respondToPrompt(page, 'cancel', () => openFinanceFromSettings(page));

  expect(message).toBe(UNLOCK_PROMPT);
  await expect(getLockedNotice(page)).toBeVisible();
  await expect(page.getByText(REVENUE)).toHaveCount(0);
  expect(await accessFaults(page)).toEqual([]);
});

for (const path of ['/finance', '/backup']) {
  test(`acceptance 11: the deep link ${path} stays locked`, async ({ page }) => {
    await enableLock(page);
    await respondToPrompt(page, 'cancel', () => page.goto(path));
    await expect(getLockedNotice(page)).toBeVisible();
  });
}

test('acceptance 11: Finance locks again in the background', async ({ page }) => {
  await enableLock(page);
  await respondToPrompt(page, 'accept', () => openFinanceFromSettings(page));
  await expect(getVisibleRevenue(page)).not.toHaveCount(0);

  await respondToPrompt(page, 'cancel', () => backgroundAndResume(page));

  await expect(getLockedNotice(page)).toBeVisible();
  await expect(getVisibleRevenue(page)).toHaveCount(0);
});

test('a restore in progress is hidden while locked and returns on unlock', async ({ page }) => {
  await enableLock(page);
  await respondToPrompt(page, 'accept', () => page.goto('/backup'));
  await openRestoreSheet(page);

  await respondToPrompt(page, 'cancel', () => backgroundAndResume(page));
  await expect(button(page, 'Replace and restore')).toBeHidden();

  await respondToPrompt(page, 'accept', () => button(page, 'Unlock').click());
  await expect(button(page, 'Replace and restore')).toBeVisible();
});

test('leaving a locked page discards its pending confirmation', async ({ page }) => {
  await enableLock(page);
  await respondToPrompt(page, 'accept', () => button(page, /^Backup/).click());
  await button(page, 'Erase all records').click();
  await respondToPrompt(page, 'cancel', () => backgroundAndResume(page));

  await button(page, 'Back').click();

  await expect(getLockSwitch(page)).toBeVisible();
  await expect(page.getByText('Erase all records?')).toBeHidden();
});

test('switching the lock off needs a fingerprint', async ({ page }) => {
  await enableLock(page);

  await respondToPrompt(page, 'cancel', () => getLockSwitch(page).click());
  await expect(getLockSwitch(page)).toBeChecked();

  await respondToPrompt(page, 'accept', () => getLockSwitch(page).click());
  await expect(getLockSwitch(page)).not.toBeChecked();
});

test('Home and the widgets show no revenue while the lock is on', async ({ page }) => {
  await expect(getDevPanel(page)).toContainText(REVENUE);

  await enableLock(page);
  await button(page, 'Back').click();

  await expect(page.getByText('Revenue is hidden')).toBeVisible();
  await expect(page.getByText(REVENUE)).toHaveCount(0);
});

for (const [support, reason] of [
  ['noPasscode', 'This phone has no screen lock'],
  ['noPasscodeFallback', 'The lock needs Android 11 or newer'],
]) {
  test(`a device with ${support} cannot switch the lock on`, async ({ page }) => {
    await page.getByLabel('Lock support').selectOption(support);

    await getLockSwitch(page).click();

    await expect(page.getByText(reason)).toBeVisible();
    await expect(getLockSwitch(page)).not.toBeChecked();
  });
}
