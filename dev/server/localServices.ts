import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { PAID_PLAN_IDS } from '@/domain/team/planUsage';
import type { ServerServices } from '../../functions/src/services';
import { getPort } from '../run/ports';
import { MAILBOX_COLLECTION, type MailboxEntry } from '../standIns/team/mailboxEntry';

const localReceiptSchema = z.object({
  purchaseId: z.string(),
  plan: z.enum(PAID_PLAN_IDS),
  expiresAt: z.coerce.number(),
});

/** Stand-ins that write every outgoing mail, SMS, push and task to the local mailbox. */
export function createLocalServices(firestore: Firestore): ServerServices {
  async function addToMailbox(channel: MailboxEntry['channel'], to: string, text: string) {
    const entry: MailboxEntry = { channel, to, text, sentAt: Date.now() };
    await firestore.collection(MAILBOX_COLLECTION).add(entry);
  }
  return {
    mailer: { sendMail: ({ to, text }) => addToMailbox('mail', to, text) },
    smsSender: { sendSms: ({ to, text }) => addToMailbox('sms', to, text) },
    push: {
      send: (pushToken, message) => addToMailbox('push', pushToken, JSON.stringify(message)),
    },
    // The Cloud Tasks emulator ignores delays, so tasks are recorded and not run.
    taskScheduler: {
      scheduleTask: (task, runAt) =>
        addToMailbox('task', task.workshopId, JSON.stringify({ task, runAt })),
    },
    receiptVerifier: {
      async verifyReceipt(receipt) {
        const fields = Object.fromEntries(new URLSearchParams(receipt));
        return localReceiptSchema.safeParse(fields).data ?? null;
      },
    },
    // WebAuthn rejects an IP address as a relying party id.
    relyingParty: {
      id: 'localhost',
      origins: [`http://localhost:${getPort('app')}`, `http://localhost:${getPort('builtApp')}`],
    },
  };
}
