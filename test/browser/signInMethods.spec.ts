import { getAuth } from 'firebase-admin/auth';
import { FINISH_PASSKEY_SIGN_IN } from '@/domain/server/signInCallables';
import { getPort } from '../../dev/run/ports';
import { getAdminApp, getAdminFirestore } from '../../dev/server/admin';
import { createUser } from '../../dev/server/fixtures';
import { getPasskeysCollection } from '../../functions/src/firestore/paths';
import { accessFaults, button } from '../support/app';
import { signIn } from '../support/cloudApp';
import { callFunction } from '../support/emulators';
import { createEmail, createPhoneNumber } from '../support/mailbox';
import {
  expectAfterCall as expect,
  openSignInMethod,
  requestCode,
  submitCode,
  test,
} from '../support/teamApp';

async function openAccount(page) {
  const user = await createUser();
  await page.goto('/account');
  await signIn(page, user);
  return user;
}

async function signOut(page) {
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('a wrong code shows an error beside the field', async ({ page }) => {
  await openSignInMethod(page, 'E-mail me a code');
  const sheet = page.getByRole('dialog');
  const code = await requestCode(sheet, 'E-mail', createEmail());

  await submitCode(sheet, code === '000000' ? '000001' : '000000');

  await expect(sheet.getByRole('alert')).toContainText('That code is wrong');
  expect(await accessFaults(page)).toEqual([]);
});

test('a phone number added on the Account page signs in with a texted code', async ({ page }) => {
  const phoneNumber = createPhoneNumber();
  const sheet = page.getByRole('dialog');
  const user = await openAccount(page);
  await button(page, 'Add a phone number').click();
  await submitCode(sheet, await requestCode(sheet, 'Phone number', phoneNumber));
  await expect(button(page, 'Remove phone number')).toBeVisible();
  await signOut(page);

  await openSignInMethod(page, 'Text me a code');
  await submitCode(sheet, await requestCode(sheet, 'Phone number', phoneNumber));

  await expect(page.getByText(user.email)).toBeVisible();
});

test('a Google ID token signs in through the SDK', async ({ page }) => {
  await openSignInMethod(page, 'Continue with Google');
  await expect(page.getByText('google@example.com')).toBeVisible();
});

test.describe('a passkey', () => {
  // WebAuthn rejects an IP address as a relying party id.
  test.use({ baseURL: `http://localhost:${getPort('builtApp')}` });

  let user;
  test.beforeEach(async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await session.send('WebAuthn.enable');
    await session.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });
    user = await openAccount(page);
    await button(page, 'Add a passkey').click();
    await expect(button(page, 'Remove passkey')).toBeVisible();
  });

  test('signs in to its account', async ({ page }) => {
    await signOut(page);
    await openSignInMethod(page, 'Use a passkey');
    await expect(page.getByText(user.email)).toBeVisible();
  });

  test('cannot be replayed', async ({ page }) => {
    await signOut(page);
    const responsePromise = page.waitForResponse('**/finishPasskeySignIn');
    await openSignInMethod(page, 'Use a passkey');
    const { data } = (await responsePromise).request().postDataJSON();
    // Synced passkeys keep no signature counter, so the challenge alone must reject a replay.
    const { docs } = await getPasskeysCollection(getAdminFirestore())
      .where('userId', '==', user.userId)
      .get();
    await docs[0].ref.update({ counter: 0 });

    await expect(callFunction(null, FINISH_PASSKEY_SIGN_IN, data)).rejects.toThrow(
      'invalidPasskey',
    );
  });

  test('is rejected once removed', async ({ page }) => {
    await button(page, 'Remove passkey').click();
    await button(page, 'Remove').click();
    await expect(page.getByText(/^Added /)).toBeHidden();
    await signOut(page);

    await openSignInMethod(page, 'Use a passkey');

    await expect(page.getByText('That passkey was not accepted')).toBeVisible();
  });

  test("is rejected after the account's address changes", async ({ page }) => {
    await signOut(page);
    await getAuth(getAdminApp()).updateUser(user.userId, { email: createEmail() });

    await openSignInMethod(page, 'Use a passkey');

    await expect(page.getByText('That passkey was not accepted')).toBeVisible();
  });
});
