import { Refusal } from '@/domain/refusal';
import { decodeErrorDetails } from '@/domain/server/callable';

const MESSAGE_KEYS_BY_CODE: Record<string, string> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/network-request-failed': 'unreachable',
  'auth/operation-not-allowed': 'methodDisabled',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/popup-blocked': 'popupBlocked',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'wrongCredentials',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'wrongCredentials',
  'functions/deadline-exceeded': 'unreachable',
  // The SDK reports a network failure as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
};

export function getErrorCode(error: unknown): string {
  return String(Object(error).code);
}

/** Returns the `Refusal` or `SyncStop` that a Firebase `error` stands for, or else `error` itself. */
export function translateError(error: unknown): unknown {
  const messageKey = MESSAGE_KEYS_BY_CODE[getErrorCode(error)];
  if (messageKey) {
    return new Refusal(`account:errors.${messageKey}`);
  }
  return decodeErrorDetails(Object(error).details) ?? error;
}
