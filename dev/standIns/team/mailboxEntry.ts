export const MAILBOX_COLLECTION = 'devMailbox';

export interface MailboxEntry {
  channel: 'mail' | 'sms' | 'push' | 'task';
  /** An e-mail address, phone number, push token or workshop id, by `channel`. */
  to: string;
  text: string;
  sentAt: number;
}
