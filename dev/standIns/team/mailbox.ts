import { getPort } from '../../run/ports';
import { PROJECT_ID } from '../../server/project';
import { MAILBOX_COLLECTION, type MailboxEntry } from './mailboxEntry';

type RestFields = Record<keyof MailboxEntry, { stringValue: string; integerValue: string }>;

export type MailboxQuery = (
  field: 'to' | 'channel',
  values: string[],
) => Promise<Omit<MailboxEntry, 'channel'>[]>;

/** Reads the mailbox, oldest first, through the Firestore emulator's REST API. */
export function createMailboxQuery(host: string, portOffset: number): MailboxQuery {
  const origin = `http://${host}:${getPort('firestore', portOffset)}`;
  const url = `${origin}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`;
  return async (fieldPath, values) => {
    const value = { arrayValue: { values: values.map(stringValue => ({ stringValue })) } };
    const structuredQuery = {
      from: [{ collectionId: MAILBOX_COLLECTION }],
      where: { fieldFilter: { field: { fieldPath }, op: 'IN', value } },
    };
    const response = await fetch(url, {
      method: 'POST',
      // The emulator's documented token for administrative access.
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery }),
    });
    const results: { document?: { fields: RestFields } }[] = await response.json();
    return results
      .flatMap(result => result.document?.fields ?? [])
      .map(({ to, text, sentAt }) => ({
        to: to.stringValue,
        text: text.stringValue,
        sentAt: Number(sentAt.integerValue),
      }))
      .sort((first, second) => first.sentAt - second.sentAt);
  };
}
