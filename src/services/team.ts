import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import type { NotificationMessage, NotificationTarget } from '@/domain/notifications/notification';
import type { PaidPlanId } from '@/domain/team/subscriptions';

export interface Purchase {
  plan: PaidPlanId;
  /** The account that made the purchase. */
  userId: string;
  /** The store's proof of purchase. Only the server interprets it. */
  receipt: string;
}

/** The app store's subscriptions. A purchase grants nothing until the server verifies it. */
export interface Billing {
  /** Resolves to the store account's current subscription, or null. Shows no UI. */
  getPlan(): Promise<Purchase | null>;
  /** Resolves to null if the user cancels. */
  purchase(plan: PaidPlanId, userId: string): Promise<Purchase | null>;
  /** Like `getPlan`, but may ask the user to sign in to the store. */
  restore(): Promise<Purchase | null>;
}

/** The app calls `register` and `onReceive`; the server calls `send`. */
export interface PushService {
  /** Resolves to this device's push token. */
  register(): Promise<string>;
  /** Rejects only on a failure that is worth a retry; an invalid `pushToken` is not one. */
  send(pushToken: string, message: NotificationMessage): Promise<void>;
  /** Reports messages that the system did not display itself. Returns an unsubscribe function. */
  onReceive(listener: (message: NotificationMessage) => void): () => void;
}

export type NotificationPermission = 'granted' | 'denied' | 'prompt';

export interface TimedMessage extends NotificationMessage {
  /** A timestamp on the device's clock. */
  endsAt: number;
}

/** The system's notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings?(): Promise<void>;
  showMessage(message: NotificationMessage): Promise<void>;
  /** Replaces the pending messages. Each is displayed at its `endsAt`. */
  scheduleMessages(messages: readonly TimedMessage[]): Promise<void>;
  /** Replaces the silent countdown notifications. */
  showTimers?(timers: readonly TimedMessage[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns an unsubscribe function. */
  onPress(listener: (target: NotificationTarget) => void): () => void;
}

/** Each method resolves to a WebAuthn credential as JSON, or to null if the user cancels. */
export interface Passkeys {
  createCredential(options: PublicKeyCredentialCreationOptionsJSON): Promise<unknown>;
  getCredential(options: PublicKeyCredentialRequestOptionsJSON): Promise<unknown>;
}

export type GoogleSignIn =
  | { flow: 'popup' }
  | {
      flow: 'idToken';
      /** Resolves to null if the user cancels. */
      requestIdToken(): Promise<string | null>;
    };

export interface TeamServices {
  notifier?: Notifier;
  passkeys?: Passkeys;
  googleSignIn?: GoogleSignIn;
  billing?: Billing;
  push?: Pick<PushService, 'register' | 'onReceive'>;
}
