import { getAuth } from 'firebase-admin/auth';
import { getAdminApp } from '../../dev/server/admin';
import { createUser, createWorkshop } from '../../dev/server/fixtures';
import { accessFaults, button, field, seed, storedRecords } from '../support/app';
import { signIn } from '../support/cloudApp';
import { printer } from '../support/records';
import { expectAfterCall as expect, getDialog, test } from '../support/teamApp';

const PRICE_NOTE = 'Your app store shows the price before you pay';

const getUpgradeSheet = page => getDialog(page, 'Upgrade to add more');

async function openPlanPage(page, user) {
  await page.goto('/plan');
  await signIn(page, user);
  await expect(button(page, 'Restore purchase')).toBeVisible();
}

async function buyPlan(page, planName) {
  await button(page, `Choose ${planName}`).click();
  await expect(page.getByText(`You are on ${planName}`)).toBeVisible();
}

async function exceedMachineLimit(page) {
  await page.goto('/equipment');
  await seed(page, [printer('first')]);
  await button(page, 'Add a machine').click();
  await button(page, 'Mine is not listed').click();
  await field(page, 'Name').fill('Second printer');
  await field(page, 'Purchase cost').fill('400');
  await field(page, 'Average power').fill('120');
  await button(page, 'Save').click();
  await expect(getUpgradeSheet(page)).toContainText('Lite allows 1 machine of each type.');
}

test('a form over the limit keeps its values through sign-in and upgrade', async ({ page }) => {
  const user = await createUser();
  await exceedMachineLimit(page);

  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Sign in to upgrade').click();
  await field(page, 'E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await button(page, 'Sign in').click();
  await buyPlan(page, 'Basic');
  await button(page, 'Save').click();

  await expect
    .poll(() => storedRecords(page, 'machine'))
    .toContainEqual(expect.objectContaining({ name: 'Second printer', watts: '120' }));
});

test('the upgrade offer says where the price is shown', async ({ page }) => {
  await exceedMachineLimit(page);

  await expect(getUpgradeSheet(page)).toContainText(PRICE_NOTE);
});

test('the Plan page says where the price is shown before its first offer', async ({ page }) => {
  await page.goto('/plan');

  await expect(page.locator('#app')).toContainText(new RegExp(`${PRICE_NOTE}.*Choose Basic`));
});

test('the upgrade offer closes for an account that already has a plan', async ({ page }) => {
  const { owner } = await createWorkshop({ plan: 'pro', isEmpty: true });
  await exceedMachineLimit(page);

  await signIn(page, owner);

  await expect(page.getByText('You are on Pro')).toBeVisible();
  await expect(getUpgradeSheet(page)).toBeHidden();
});

test('an address verified while the upgrade offer is open can buy', async ({ page }) => {
  const user = await createUser({ emailVerified: false });
  await exceedMachineLimit(page);
  await signIn(page, user);
  await getAuth(getAdminApp()).updateUser(user.userId, { emailVerified: true });

  await button(page, 'Choose Basic').click();

  await expect(page.getByText('You are on Basic')).toBeVisible();
});

test('a plan holds while the server is unreachable', async ({ page }) => {
  await openPlanPage(page, await createUser());
  await buyPlan(page, 'Pro');

  const { origin } = new URL(page.url());
  await page.route(
    url => url.origin !== origin,
    route => route.abort(),
  );
  await page.reload();

  await expect(page.getByTestId('current-plan')).toHaveText('Pro');
});

test('a downgrade keeps the records over the new limit', async ({ page }) => {
  await openPlanPage(page, await createUser());
  await seed(
    page,
    [...'abcdef'].map(id => printer(id)),
  );
  await buyPlan(page, 'Web Plus');

  await buyPlan(page, 'Basic');

  await expect(page.getByText('6 of 5')).toBeVisible();
});

test('a purchase that did not reach the server is redeemed on the next launch', async ({
  page,
}) => {
  await page.route('**/redeemPurchase', route => route.abort());
  await openPlanPage(page, await createUser());
  await button(page, 'Choose Pro').click();
  await expect(page.getByText('The server could not be reached')).toBeVisible();

  await page.unroute('**/redeemPurchase');
  await page.reload();

  await expect(page.getByTestId('current-plan')).toHaveText('Pro');
});

test('an unverified account is stopped before the store charges it', async ({ page }) => {
  await openPlanPage(page, await createUser({ emailVerified: false }));

  await button(page, 'Choose Pro').click();

  await expect(page.getByText('Verify your e-mail address first')).toBeVisible();
  expect(
    await page.evaluate(async () => (await window.layerworth).services.billing.getPlan()),
  ).toBeNull();
});

test('the Plan page is accessible', async ({ page }) => {
  await page.goto('/plan');
  await expect(page.getByTestId('current-plan')).toHaveText('Lite');
  expect(await accessFaults(page)).toEqual([]);
});
