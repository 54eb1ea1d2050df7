import { getAuth } from 'firebase-admin/auth';
import { getAdminApp } from '../../dev/server/admin';
import { createUser, createWorkshop } from '../../dev/server/fixtures';
import { accessFaults, button, expect, field, storedRecords } from '../support/app';
import { saveChanges, signIn, test, waitUntilSynced } from '../support/cloudApp';
import { findAuthLink } from '../support/emulators';
import { createEmail } from '../support/mailbox';
import { client } from '../support/records';

async function openSignInForm(page) {
  await page.goto('/account');
  await button(page, 'Sign in').click();
}

async function submitCredentials(page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

async function waitForAuthLink(email, requestType) {
  await expect.poll(() => findAuthLink(email, requestType)).toBeDefined();
  return findAuthLink(email, requestType);
}

async function listClientIds(page) {
  return (await storedRecords(page, 'client')).map(row => row.id).sort();
}

async function signInWithLocalRecords(page) {
  const workshop = await createWorkshop();
  await workshop.saveChanges([client('shared')]);
  await page.goto('/account');
  await saveChanges(page, [client('local')]);
  await signIn(page, workshop.owner);
  await waitUntilSynced(page);
  return workshop;
}

test('the Firebase SDK is loaded only when the sign-in form opens', async ({ page }) => {
  const scriptTexts = [];
  page.on('response', response => {
    if (response.url().endsWith('.js')) {
      scriptTexts.push(response.text());
    }
  });
  const isSdkLoaded = async () =>
    (await Promise.all(scriptTexts)).join().includes('identitytoolkit');

  await page.goto('/account');
  await button(page, 'Sign in').waitFor();
  expect(await isSdkLoaded()).toBe(false);

  await button(page, 'Sign in').click();
  await expect.poll(isSdkLoaded).toBe(true);
});

test('a new account is verified through the e-mailed link', async ({ page }) => {
  const email = createEmail();
  await openSignInForm(page);
  await page.getByRole('radio', { name: 'Create account' }).click();
  await submitCredentials(page, { email, password: 'a long password' });
  await button(page, 'I have verified').click();
  await expect(page.getByText('Not verified yet')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await fetch(await waitForAuthLink(email, 'VERIFY_EMAIL'));
  await button(page, 'I have verified').click();

  await expect(page.getByText('Your e-mail is verified.')).toBeVisible();
});

test('a reset password signs in', async ({ page }) => {
  const { email } = await createUser();
  await openSignInForm(page);
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send link').click();
  await expect(page.getByRole('dialog', { name: 'Reset password' })).toBeHidden();

  const resetUrl = new URL(await waitForAuthLink(email, 'PASSWORD_RESET'));
  resetUrl.searchParams.set('newPassword', 'the-new-password');
  await fetch(resetUrl);
  await submitCredentials(page, { email, password: 'the-new-password' });

  await expect(button(page, 'Sign out')).toBeVisible();
});

test('an address with capitals and surrounding spaces signs in', async ({ page }) => {
  const { email, password } = await createUser();
  await openSignInForm(page);

  await submitCredentials(page, { email: ` ${email.toUpperCase()} `, password });

  await expect(button(page, 'Sign out')).toBeVisible();
});

test('a wrong password is reported', async ({ page }) => {
  const { email } = await createUser();
  await openSignInForm(page);

  await submitCredentials(page, { email, password: 'wrong password' });

  await expect(page.getByText('The e-mail or password is wrong')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});

test('a sign-in that failed offline succeeds on retry', async ({ page, context }) => {
  const user = await createUser();
  await page.goto('/account');
  await button(page, 'Sign in').waitFor();
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await submitCredentials(page, user);
  await expect(page.getByText('Check your connection and try again').first()).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Sign in').click();

  await expect(button(page, 'Sign out')).toBeVisible();
});

test("the user switches between the local workshop and the account's", async ({ page }) => {
  await signInWithLocalRecords(page);

  await page.getByRole('radio', { name: /On this device/ }).click();
  await expect.poll(() => listClientIds(page)).toEqual(['local']);

  await page.getByRole('radio', { name: /Test Workshop/ }).click();
  await expect.poll(() => listClientIds(page)).toEqual(['shared']);
  expect(await accessFaults(page)).toEqual([]);
});

test("local records are added to the account's workshop", async ({ page }) => {
  const workshop = await signInWithLocalRecords(page);

  await button(page, 'Add to this workshop').click();
  await button(page, 'Add records').click();

  await expect.poll(() => workshop.readRow('client', 'local')).toBeDefined();
});

test('signing out warns of an unsent change, and the next sign-in sends it', async ({
  page,
  context,
}) => {
  const workshop = await signInWithLocalRecords(page);
  await context.setOffline(true);
  await saveChanges(page, [client('unsent')]);

  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change is not sent yet')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect.poll(() => listClientIds(page)).toEqual(['local']);
  await context.setOffline(false);
  await signIn(page, workshop.owner);

  await expect.poll(() => workshop.readRow('client', 'unsent')).toBeDefined();
});

test('a sign-in in one tab opens the workshop in the other', async ({ page, context }) => {
  const otherTab = await context.newPage();
  await otherTab.goto('/');

  await signInWithLocalRecords(page);

  await expect(button(otherTab, 'Sync: Synced')).toBeVisible();
});

test('a disabled account is signed out with a notice at the next launch', async ({ page }) => {
  const { owner } = await signInWithLocalRecords(page);
  await getAuth(getAdminApp()).updateUser(owner.userId, { disabled: true });

  await page.reload();

  await expect(page.getByRole('dialog', { name: 'You were signed out' })).toBeVisible();
});
