import { randomBytes } from 'node:crypto';
import {
  LINK_PHONE_NUMBER,
  SEND_CODE,
  SIGN_IN_WITH_CODE,
  START_PASSKEY_REGISTRATION,
  UNLINK_PHONE_NUMBER,
} from '@/domain/server/signInCallables';
import { createUser } from '../../dev/server/fixtures';
import { computeSha256 } from '../../functions/src/sha256';
import { consumeCode, sendCode } from '../../functions/src/signIn/codes';
import { enforceIpRateLimit } from '../../functions/src/signIn/rateLimits';
import { readVerifiedUser } from '../../functions/src/signIn/users';
import { callFunction } from '../support/emulators';
import { createLocalServer } from '../support/localServer';
import { createEmail, createPhoneNumber, readLatestCode, readMailbox } from '../support/mailbox';

const HOUR_MS = 3_600_000;
const server = createLocalServer();
const { firestore, auth } = server;

async function requestCode(address = createEmail(), channel = 'email') {
  const { sessionToken } = await callFunction(null, SEND_CODE, { channel, address });
  return { channel, address, sessionToken, code: await readLatestCode(address) };
}

/** Resolves to the user id in the custom token. */
async function submitCode(submission) {
  const { customToken } = await callFunction(null, SIGN_IN_WITH_CODE, submission);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

function corruptCode(submission) {
  return { ...submission, code: submission.code === '000000' ? '000001' : '000000' };
}

async function submitWrongCodes(submission, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(submitCode(corruptCode(submission))).rejects.toThrow('invalidCode');
  }
}

async function readCodeDocument(address) {
  return (await firestore.doc(`signInCodes/${computeSha256(address)}`).get()).data();
}

describe('a correct code', () => {
  test('signs in to the existing account, whatever the letter case', async () => {
    const user = await createUser();
    const submission = await requestCode(user.email);
    const address = ` ${user.email.toUpperCase()} `;
    expect(await submitCode({ ...submission, address })).toBe(user.userId);
  });

  test('creates a verified account for a new address', async () => {
    const email = createEmail();
    const userId = await submitCode(await requestCode(email));
    expect(await auth.getUser(userId)).toMatchObject({ email, emailVerified: true });
  });

  test('is accepted on the fifth attempt', async () => {
    const submission = await requestCode();
    await submitWrongCodes(submission, 4);
    expect(await submitCode(submission)).toEqual(expect.any(String));
  });

  test('is rejected on the sixth attempt', async () => {
    const submission = await requestCode();
    await submitWrongCodes(submission, 5);
    await expect(submitCode(submission)).rejects.toThrow('invalidCode');
  });

  test('is rejected when reused', async () => {
    const submission = await requestCode();
    await submitCode(submission);
    await expect(submitCode(submission)).rejects.toThrow('invalidCode');
  });

  test('is rejected after ten minutes', async () => {
    const request = consumeCode(firestore, await requestCode(), Date.now() + 10 * 60_000);
    await expect(request).rejects.toThrow('invalidCode');
  });

  test('is rejected after a newer code was sent', async () => {
    const submission = await requestCode();
    await requestCode(submission.address);
    await expect(submitCode(submission)).rejects.toThrow('invalidCode');
  });

  test('is rejected for another address', async () => {
    const [submission, { address }] = [await requestCode(), await requestCode()];
    await expect(submitCode({ ...submission, address })).rejects.toThrow('invalidCode');
  });

  test('is accepted once under concurrent requests', async () => {
    const submission = await requestCode();
    const requests = [1, 2, 3].map(() => consumeCode(firestore, submission, Date.now()));
    const results = await Promise.allSettled(requests);
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  });
});

test('only five of eight concurrent wrong attempts are evaluated', async () => {
  const submission = corruptCode(await requestCode());
  await Promise.allSettled(
    Array.from({ length: 8 }, () => consumeCode(firestore, submission, Date.now())),
  );
  expect(await readCodeDocument(submission.address)).toMatchObject({ attemptCount: 5 });
});

test.each(['code', 'sessionToken', 'address'])('the %s is not stored in clear', async field => {
  const submission = await requestCode();
  expect(Object.values(await readCodeDocument(submission.address))).not.toContain(
    submission[field],
  );
});

test('sendCode has the same response for a known and an unknown address', async () => {
  const { email } = await createUser();
  for (const address of [email, createEmail()]) {
    expect(await callFunction(null, SEND_CODE, { channel: 'email', address })).toEqual({
      sessionToken: expect.stringMatching(/^[\w-]{43}$/),
    });
  }
});

describe('rate limits', () => {
  test('an address gets five codes an hour, also under concurrent requests', async () => {
    const request = { channel: 'email', address: createEmail() };
    await Promise.allSettled(
      Array.from({ length: 7 }, () => sendCode(server, request, Date.now())),
    );
    expect(await readMailbox(request.address)).toHaveLength(5);
  });

  test('an address gets ten codes a day', async () => {
    const request = { channel: 'email', address: createEmail() };
    for (let hour = 0; hour < 10; hour += 1) {
      await sendCode(server, request, hour * HOUR_MS);
    }
    await expect(sendCode(server, request, 12 * HOUR_MS)).rejects.toThrow('rateLimited');
  });

  test('the limit per IP address ignores client-supplied X-Forwarded-For entries', async () => {
    const peerAddress = `2001:db8::${randomBytes(2).toString('hex')}`;
    function countRequest(index) {
      const headers = { 'x-forwarded-for': `192.0.2.${index}, ${peerAddress}` };
      return enforceIpRateLimit(firestore, 'codesPerIp', { headers }, Date.now());
    }
    for (let index = 0; index < 30; index += 1) {
      await countRequest(index);
    }
    await expect(countRequest(30)).rejects.toThrow('rateLimited');
  });
});

describe('an unverified password account', () => {
  test('does not share a user id with the person who proves its address', async () => {
    const unverifiedUser = await createUser({ emailVerified: false });
    const userId = await submitCode(await requestCode(unverifiedUser.email));
    expect(userId).not.toBe(unverifiedUser.userId);
  });

  test('loses its password when someone proves its address', async () => {
    const unverifiedUser = await createUser({ emailVerified: false });
    await submitCode(await requestCode(unverifiedUser.email));
    expect((await auth.getUserByEmail(unverifiedUser.email)).passwordHash).toBeUndefined();
  });

  test('cannot register a passkey', async () => {
    const unverifiedUser = await createUser({ emailVerified: false });
    const request = callFunction(unverifiedUser, START_PASSKEY_REGISTRATION);
    await expect(request).rejects.toThrow('unverifiedEmail');
  });
});

test('the token of a deleted account is rejected', async () => {
  const { userId, email } = await createUser();
  await auth.deleteUser(userId);
  const request = readVerifiedUser(auth, { userId, email, isEmailVerified: true });
  await expect(request).rejects.toThrow('staleSession');
});

describe('a linked phone number', () => {
  let user;
  let phoneNumber;
  beforeEach(async () => {
    user = await createUser();
    phoneNumber = createPhoneNumber();
    await callFunction(user, LINK_PHONE_NUMBER, await requestCode(phoneNumber, 'phone'));
  });

  test('signs in to its account', async () => {
    expect(await submitCode(await requestCode(phoneNumber, 'phone'))).toBe(user.userId);
  });

  test('no longer signs in to the account once unlinked', async () => {
    await callFunction(user, UNLINK_PHONE_NUMBER);
    expect(await submitCode(await requestCode(phoneNumber, 'phone'))).not.toBe(user.userId);
  });

  test('cannot be linked to a second account', async () => {
    const submission = await requestCode(phoneNumber, 'phone');
    const request = callFunction(await createUser(), LINK_PHONE_NUMBER, submission);
    await expect(request).rejects.toThrow('phoneInUse');
  });
});
