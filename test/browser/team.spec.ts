import { createUser, createWorkshop } from '../../dev/server/fixtures';
import { accessFaults, button, choose, field, seed, storedRecords } from '../support/app';
import { signIn, waitUntilSynced } from '../support/cloudApp';
import { createEmail } from '../support/mailbox';
import { order, orderLine } from '../support/records';
import { buildCost, buildPrice } from '../support/sales';
import {
  expectAfterCall as expect,
  getDialog,
  signInWithEmailedCode,
  test,
} from '../support/teamApp';

const ORDER_CHANGES = [
  order('o1', 1),
  orderLine('l1', 'o1', { name: 'Bracket', price: buildPrice('73.19'), cost: buildCost('11') }),
];

test('an invited operator sees money only once it is granted, and loses the workshop when removed', async ({
  page: ownerPage,
  secondPage: operatorPage,
}) => {
  test.slow();
  const email = createEmail();
  const price = operatorPage.getByText('$73.19');

  await test.step('the owner buys the team plan', async () => {
    await ownerPage.goto('/plan');
    await seed(ownerPage, ORDER_CHANGES);
    await signIn(ownerPage, await createUser());
    await expect(button(ownerPage, 'Restore purchase')).toBeVisible();
    await button(ownerPage, 'Choose Web Team').click();
    await expect(ownerPage.getByTestId('current-plan')).toHaveText('Web Team');
    await waitUntilSynced(ownerPage);
  });

  await test.step('the owner invites an operator', async () => {
    await ownerPage.goto('/team');
    await button(ownerPage, 'Invite someone').click();
    await field(ownerPage, 'E-mail').fill(email);
    await choose(ownerPage, 'Role', 'Operator');
    await button(ownerPage, 'Send invitation').click();
    await expect(ownerPage.getByRole('dialog')).toBeHidden();
    await expect(ownerPage.getByText('Operator · Invited until')).toBeVisible();
  });

  await test.step('the operator joins by e-mailed code and sees no money', async () => {
    await signInWithEmailedCode(operatorPage, email);
    await button(operatorPage, 'Join').click();
    await waitUntilSynced(operatorPage);
    await operatorPage.goto('/orders/o1');
    await expect(operatorPage.getByTestId('order-summary')).toBeVisible();
    await expect(operatorPage.getByText('$')).toHaveCount(0);
  });

  await test.step('a role with "See money" shows the price on the open page', async () => {
    await button(ownerPage, 'New role').click();
    await field(ownerPage, 'Role name').fill('Shift lead');
    await ownerPage.getByRole('checkbox', { name: 'Orders' }).click();
    await ownerPage.getByRole('switch', { name: 'See money' }).click();
    await button(ownerPage, 'Save').click();
    await button(ownerPage, new RegExp(email)).click();
    await choose(ownerPage, 'Role', 'Shift lead');
    await button(ownerPage, 'Save').click();
    await expect(operatorPage.getByTestId('order-summary')).toContainText('$73.19');
  });

  await test.step('removal erases the workshop from the device', async () => {
    await button(ownerPage, new RegExp(email)).click();
    await button(ownerPage, 'Remove from workshop').click();
    await button(ownerPage, 'Remove').click();
    await expect(getDialog(operatorPage, 'Workshop removed')).toBeVisible();
    await expect(price).toHaveCount(0);
    await expect.poll(() => storedRecords(operatorPage, 'order')).toEqual([]);
  });
});

test('the Team page and its sheets are accessible', async ({ openDevice }) => {
  const workshop = await createWorkshop();
  await workshop.addMember('operator');
  const page = await openDevice(workshop.owner);
  await page.goto('/team');
  for (const name of ['Invite someone', 'New role', /^Test operator/]) {
    await button(page, name).click();
    expect(await accessFaults(page)).toEqual([]);
    await button(page, 'Close').click();
  }
  expect(await accessFaults(page)).toEqual([]);
});

test('links to other sections open Home for a storekeeper', async ({ openDevice }) => {
  const workshop = await createWorkshop();
  const page = await openDevice(await workshop.addMember('storekeeper'));
  for (const path of [
    '/team',
    '/plan',
    '/finance',
    '/clients',
    '/orders',
    '/orders/o1',
    '/calculator',
  ]) {
    await page.goto(path);
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    await expect(page.getByRole('tab')).toHaveText(['Home', 'Stock', 'More']);
  }
});

test('leaving erases the workshop from the device', async ({ openDevice }) => {
  const workshop = await createWorkshop();
  await workshop.saveChanges(ORDER_CHANGES);
  const page = await openDevice(await workshop.addMember('operator'));
  await page.goto('/account');

  await button(page, 'Leave this workshop').click();
  await button(page, 'Leave').click();

  await expect.poll(() => storedRecords(page, 'order')).toEqual([]);
});

for (const [title, expectedToast] of [
  ['Delete workshop', 'Workshop deleted'],
  ['Delete account', 'Account deleted'],
]) {
  test(`"${title}" erases the workshop from every device`, async ({ openDevice }) => {
    const workshop = await createWorkshop();
    await workshop.saveChanges(ORDER_CHANGES);
    const operatorPage = await openDevice(await workshop.addMember('operator'));
    const ownerPage = await openDevice(workshop.owner);
    await ownerPage.goto('/account');

    await button(ownerPage, new RegExp(`^${title}`)).click();
    await field(ownerPage, 'Type “delete” to confirm').fill('Delete');
    await button(ownerPage, title).click();

    await expect(ownerPage.getByText(expectedToast)).toBeVisible();
    expect(await storedRecords(ownerPage, 'order')).toEqual([]);
    await expect.poll(() => storedRecords(operatorPage, 'order')).toEqual([]);
  });
}
