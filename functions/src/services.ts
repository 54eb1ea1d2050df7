import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Subscription } from '@/domain/team/subscriptions';
import type { PushService } from '@/services/team';
import { cloudTaskScheduler, type TaskScheduler } from './notifications/printEnd';
import { createSmtpMailer } from './signIn/smtpMailer';

export interface Mailer {
  sendMail(mail: { to: string; subject: string; text: string }): Promise<void>;
}

interface SmsSender {
  sendSms(sms: { to: string; text: string }): Promise<void>;
}

export interface VerifiedPurchase extends Subscription {
  /** Stable across the renewals and plan changes of one subscription. */
  purchaseId: string;
}

interface ReceiptVerifier {
  /** Resolves to the subscription's current state at the store, or null if `receipt` is invalid. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

export interface RelyingParty {
  id: string;
  origins: string[];
}

/** External services that an entry supplies. A missing one disables its feature. */
export interface ServerServices {
  taskScheduler: TaskScheduler;
  mailer?: Mailer;
  smsSender?: SmsSender;
  push?: Pick<PushService, 'send'>;
  receiptVerifier?: ReceiptVerifier;
  relyingParty?: RelyingParty;
}

/** The dependencies of every function. */
export interface Server {
  firestore: Firestore;
  auth: Auth;
  services: ServerServices;
}

export function createProductionServices(): ServerServices {
  const { SMTP_URL, MAIL_FROM, PASSKEY_RP_ID, PASSKEY_ORIGINS } = process.env;
  const services: ServerServices = { taskScheduler: cloudTaskScheduler };
  if (SMTP_URL && MAIL_FROM) {
    services.mailer = createSmtpMailer(SMTP_URL, MAIL_FROM);
  }
  if (PASSKEY_RP_ID && PASSKEY_ORIGINS) {
    const origins = PASSKEY_ORIGINS.split(',').map(origin => origin.trim());
    services.relyingParty = { id: PASSKEY_RP_ID, origins };
  }
  return services;
}
