import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { Refusal } from '@/domain/refusal';
import type { CodeRequest, CodeSubmission } from '@/domain/server/signInCallables';
import { normalizeAddress, type CodeChannel } from '@/domain/signIn/address';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/domain/signIn/code';
import { i18n } from '../i18n';
import type { Server, ServerServices } from '../services';
import { computeSha256 } from '../sha256';
import { enforceRateLimit } from './rateLimits';

const MAX_ATTEMPT_COUNT = 5;

interface CodeDocument {
  sessionHash: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

/** Keyed with `sessionToken`, which is not stored, so a stored hash cannot be brute-forced. */
function hashCode(code: string, sessionToken: string): string {
  return createHmac('sha256', sessionToken).update(code).digest('hex');
}

function getCodeRef(firestore: Firestore, address: string) {
  return firestore.collection('signInCodes').doc(computeSha256(address));
}

function parseAddress({ channel, address }: CodeRequest): string {
  const normalizedAddress = normalizeAddress(channel, address);
  if (!normalizedAddress) {
    throw new Refusal(`signIn:${channel}.invalid`);
  }
  return normalizedAddress;
}

function getCodeSender({ mailer, smsSender }: ServerServices, channel: CodeChannel) {
  if (channel === 'email' && mailer) {
    const subject = i18n.t('signIn:email.subject');
    return (to: string, text: string) => mailer.sendMail({ to, subject, text });
  }
  if (channel === 'phone' && smsSender) {
    return (to: string, text: string) => smsSender.sendSms({ to, text });
  }
  throw new Refusal('signIn:errors.methodUnavailable');
}

/**
 * Replaces the address's code and resolves to its session token. It never looks up an account,
 * so neither the response nor its timing reveals whether one exists.
 */
export async function sendCode(
  { firestore, services }: Server,
  request: CodeRequest,
  now: number,
): Promise<string> {
  const sendText = getCodeSender(services, request.channel);
  const address = parseAddress(request);
  await enforceRateLimit(firestore, 'codesPerAddressHourly', address, now);
  await enforceRateLimit(firestore, 'codesPerAddressDaily', address, now);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const sessionToken = randomBytes(32).toString('base64url');
  const codeDocument: CodeDocument = {
    sessionHash: computeSha256(sessionToken),
    codeHash: hashCode(code, sessionToken),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(now + CODE_LIFETIME_MINUTES * 60_000),
  };
  await getCodeRef(firestore, address).set(codeDocument);
  await sendText(address, i18n.t('signIn:code.message', { code, minutes: CODE_LIFETIME_MINUTES }));
  return sessionToken;
}

/** Deletes the code and resolves to the address that it proves. Every failure throws the same `Refusal`. */
export async function consumeCode(
  firestore: Firestore,
  submission: CodeSubmission,
  now: number,
): Promise<string> {
  const { code, sessionToken } = submission;
  const address = parseAddress(submission);
  const ref = getCodeRef(firestore, address);
  // Throwing inside the transaction would roll back `attemptCount`.
  const isAccepted = await firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data() as CodeDocument | undefined;
    if (stored?.sessionHash !== computeSha256(sessionToken)) {
      return false;
    }
    if (now >= stored.expiresAt.toMillis() || stored.attemptCount >= MAX_ATTEMPT_COUNT) {
      return false;
    }
    if (stored.codeHash !== hashCode(code, sessionToken)) {
      transaction.update(ref, { attemptCount: stored.attemptCount + 1 });
      return false;
    }
    transaction.delete(ref);
    return true;
  });
  if (!isAccepted) {
    throw new Refusal('signIn:errors.invalidCode');
  }
  return address;
}
