import { button, expect, field, watchErrors } from './app';
import { test as base } from './cloudApp';
import { readLatestCode } from './mailbox';

/** The emulator starts a process for each function on its first call. */
export const expectAfterCall = expect.configure({ timeout: 60_000 });

/** Adds `secondPage`: a signed-out page with its own storage. */
export const test = base.extend({
  actionTimeout: 60_000,
  secondPage: async ({ browser }, provide) => {
    const page = await browser.newPage();
    const errors = watchErrors(page);
    await provide(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

export function getDialog(page, name) {
  return page.getByRole('dialog', { name, exact: true });
}

/** Requests a code in the open code sheet, and resolves to the code that was sent. */
export async function requestCode(sheet, addressLabel, address) {
  await field(sheet, addressLabel).fill(address);
  await button(sheet, 'Send code').click();
  await expectAfterCall(field(sheet, 'Code')).toBeVisible();
  return readLatestCode(address);
}

export async function submitCode(sheet, code) {
  await field(sheet, 'Code').fill(code);
  await button(sheet, 'Continue').click();
}

export async function openSignInMethod(page, methodName) {
  await page.goto('/account');
  await button(page, 'Sign in').click();
  await button(page, methodName).click();
}

export async function signInWithEmailedCode(page, email) {
  await openSignInMethod(page, 'E-mail me a code');
  const sheet = page.getByRole('dialog');
  await submitCode(sheet, await requestCode(sheet, 'E-mail', email));
}
