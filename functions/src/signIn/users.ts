import type { Auth, UserRecord } from 'firebase-admin/auth';
import { Refusal } from '@/domain/refusal';
import { assertVerifiedCaller, type Caller } from '../callable';
import { deleteAccount } from '../deletion/deleteAccount';
import type { Server } from '../services';

function ignoreUserNotFound(error: { code?: string }): undefined {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
}

/** An ID token outlives a deletion or takeover of its account, so it is compared with the account. */
export async function readCurrentUser(auth: Auth, caller: Caller): Promise<UserRecord> {
  const user = await auth.getUser(caller.userId).catch(ignoreUserNotFound);
  if (!user || user.disabled) {
    throw new Refusal('signIn:errors.staleSession');
  }
  if ((user.email ?? null) !== caller.email || user.emailVerified !== caller.isEmailVerified) {
    throw new Refusal('signIn:errors.staleSession');
  }
  return user;
}

/** Requires a verified e-mail address or, for an account with no address, a phone number. */
export async function readVerifiedUser(auth: Auth, caller: Caller): Promise<UserRecord> {
  assertVerifiedCaller(caller);
  return readCurrentUser(auth, caller);
}

/**
 * Anyone can register an unverified account for `provenEmail`. Such an account is replaced under a
 * new user id, so its password and tokens do not reach the address's real owner's data.
 */
export async function ensureEmailUser(
  server: Server,
  provenEmail: string,
  now: number,
): Promise<UserRecord> {
  const existingUser = await server.auth.getUserByEmail(provenEmail).catch(ignoreUserNotFound);
  if (existingUser?.emailVerified) {
    return existingUser;
  }
  if (existingUser) {
    await deleteAccount(server, existingUser.uid, now);
  }
  return server.auth.createUser({ email: provenEmail, emailVerified: true });
}

export async function ensurePhoneUser(auth: Auth, provenNumber: string): Promise<UserRecord> {
  const existingUser = await auth.getUserByPhoneNumber(provenNumber).catch(ignoreUserNotFound);
  return existingUser ?? auth.createUser({ phoneNumber: provenNumber });
}

export async function linkPhoneNumber(
  auth: Auth,
  userId: string,
  provenNumber: string,
): Promise<void> {
  const holder = await auth.getUserByPhoneNumber(provenNumber).catch(ignoreUserNotFound);
  if (holder && holder.uid !== userId) {
    throw new Refusal('signIn:errors.phoneInUse');
  }
  await auth.updateUser(userId, { phoneNumber: provenNumber });
}

export function getDisplayName({ displayName, email, phoneNumber }: UserRecord): string {
  return (displayName ?? email ?? phoneNumber ?? '').slice(0, 200);
}
