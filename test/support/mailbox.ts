import { randomInt, randomUUID } from 'node:crypto';
import { getAdminFirestore } from '../../dev/server/admin';
import { MAILBOX_COLLECTION } from '../../dev/standIns/team/mailboxEntry';

export const createEmail = () => `${randomUUID()}@example.com`;
export const createPhoneNumber = () => `+1555${randomInt(1_000_000, 10_000_000)}`;

/** Returns the texts sent to `recipient`, oldest first. */
export async function readMailbox(recipient) {
  const query = getAdminFirestore().collection(MAILBOX_COLLECTION).where('to', '==', recipient);
  const entries = (await query.get()).docs.map(snapshot => snapshot.data());
  return entries.sort((first, second) => first.sentAt - second.sentAt).map(entry => entry.text);
}

export async function readLatestCode(recipient) {
  const texts = await readMailbox(recipient);
  return /^\d{6}/.exec(texts.at(-1))[0];
}
