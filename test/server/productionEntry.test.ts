import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { getAdminApp } from '../../dev/server/admin';
import { PROJECT_ID } from '../../dev/server/project';
import { MAILBOX_COLLECTION } from '../../dev/standIns/team/mailboxEntry';
import { createSmtpMailer } from '../../functions/src/signIn/smtpMailer';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { createReceipt } from '../support/localServer';

// `getAdminApp` sets the environment that keeps the entry's default app on the emulators.
getAdminApp();
process.env.GCLOUD_PROJECT = PROJECT_ID;
const productionFunctions = require('../../functions/src');

function runFunction(name, data = {}) {
  const auth = { uid: 'user', token: { email: 'user@example.com', email_verified: true } };
  return productionFunctions[name].run({ data, auth, rawRequest: { headers: {} } });
}

test.each(['basic', 'pro', 'webPlus', 'webTeam'])('a %s purchase is rejected', async plan => {
  const request = runFunction('redeemPurchase', { receipt: createReceipt({ plan }) });
  await expect(request).rejects.toThrow('plans:errors.unavailable');
});

test('no unconfigured sign-in method is offered', async () => {
  expect(await runFunction('getSignInMethods')).toEqual({
    email: false,
    phone: false,
    passkey: false,
  });
});

test.each([
  ['sendCode', { channel: 'email', address: 'user@example.com' }],
  ['sendCode', { channel: 'phone', address: '+15555550100' }],
  ['startPasskeySignIn', {}],
])('%s is rejected for %j', async (name, data) => {
  await expect(runFunction(name, data)).rejects.toThrow('methodUnavailable');
});

test('the bundle contains no mailbox', async () => {
  const outputFile = 'build/production-functions/index.js';
  await bundleFunctions('functions/src/index.ts', outputFile);
  expect(readFileSync(outputFile, 'utf8').includes(MAILBOX_COLLECTION)).toBe(false);
});

/** Starts a minimal SMTP server on loopback that records every line it receives. */
async function startSmtpServer(receivedLines) {
  const smtpServer = createServer(socket => {
    let isReadingData = false;
    socket.write('220 localhost\r\n');
    createInterface({ input: socket }).on('line', line => {
      receivedLines.push(line);
      if (isReadingData && line !== '.') {
        return;
      }
      isReadingData = line === 'DATA';
      socket.write(isReadingData ? '354 Continue\r\n' : '250 OK\r\n');
    });
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return smtpServer;
}

test('the SMTP mailer delivers to the configured server', async () => {
  const receivedLines = [];
  const smtpServer = await startSmtpServer(receivedLines);
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.address().port}`,
    'app@example.com',
  );

  await mailer
    .sendMail({ to: 'user@example.com', subject: 'Code', text: '123456' })
    .finally(() => smtpServer.close());

  expect(receivedLines).toEqual(
    expect.arrayContaining(['MAIL FROM:<app@example.com>', 'RCPT TO:<user@example.com>', '123456']),
  );
});
