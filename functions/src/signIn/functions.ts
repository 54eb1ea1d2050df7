import { Refusal } from '@/domain/refusal';
import {
  DELETE_PASSKEY,
  FINISH_PASSKEY_REGISTRATION,
  FINISH_PASSKEY_SIGN_IN,
  GET_SIGN_IN_METHODS,
  LINK_PHONE_NUMBER,
  LIST_PASSKEYS,
  SEND_CODE,
  SIGN_IN_WITH_CODE,
  START_PASSKEY_REGISTRATION,
  START_PASSKEY_SIGN_IN,
  UNLINK_PHONE_NUMBER,
} from '@/domain/server/signInCallables';
import { createCallable, createPublicCallable } from '../callable';
import type { Server } from '../services';
import { consumeCode, sendCode } from './codes';
import {
  finishRegistration,
  finishSignIn,
  readPasskeys,
  startRegistration,
  startSignIn,
} from './passkeys';
import { enforceIpRateLimit } from './rateLimits';
import { ensureEmailUser, ensurePhoneUser, linkPhoneNumber, readVerifiedUser } from './users';

function createCodeFunctions(server: Server) {
  const { firestore, auth } = server;
  return {
    ...createPublicCallable(SEND_CODE, async (request, { rawRequest, now }) => {
      await enforceIpRateLimit(firestore, 'codesPerIp', rawRequest, now);
      return { sessionToken: await sendCode(server, request, now) };
    }),
    ...createPublicCallable(SIGN_IN_WITH_CODE, async (request, { now }) => {
      const address = await consumeCode(firestore, request, now);
      const user =
        request.channel === 'email'
          ? await ensureEmailUser(server, address, now)
          : await ensurePhoneUser(auth, address);
      return { customToken: await auth.createCustomToken(user.uid) };
    }),
    ...createCallable(LINK_PHONE_NUMBER, async (request, { caller, now }) => {
      const user = await readVerifiedUser(auth, caller);
      const phoneNumber = await consumeCode(firestore, { ...request, channel: 'phone' }, now);
      await linkPhoneNumber(auth, user.uid, phoneNumber);
    }),
    ...createCallable(UNLINK_PHONE_NUMBER, async (_request, { caller }) => {
      const user = await readVerifiedUser(auth, caller);
      if (!user.email) {
        throw new Refusal('signIn:errors.lastMethod');
      }
      await auth.updateUser(user.uid, { phoneNumber: null });
    }),
  };
}

function createPasskeyFunctions(server: Server) {
  const { firestore, auth } = server;
  return {
    ...createCallable(START_PASSKEY_REGISTRATION, async (_request, { caller, rawRequest, now }) => {
      await enforceIpRateLimit(firestore, 'passkeyChallengesPerIp', rawRequest, now);
      return startRegistration(server, await readVerifiedUser(auth, caller), now);
    }),
    ...createCallable(FINISH_PASSKEY_REGISTRATION, async ({ credential }, { caller, now }) =>
      finishRegistration(server, await readVerifiedUser(auth, caller), credential, now),
    ),
    ...createPublicCallable(START_PASSKEY_SIGN_IN, async (_request, { rawRequest, now }) => {
      await enforceIpRateLimit(firestore, 'passkeyChallengesPerIp', rawRequest, now);
      return startSignIn(server, now);
    }),
    ...createPublicCallable(FINISH_PASSKEY_SIGN_IN, async ({ credential }, { now }) => {
      const userId = await finishSignIn(server, credential, now);
      return { customToken: await auth.createCustomToken(userId) };
    }),
    ...createCallable(LIST_PASSKEYS, async (_request, { caller }) => {
      const user = await readVerifiedUser(auth, caller);
      const snapshots = await readPasskeys(firestore, user.uid);
      const passkeys = snapshots.map(snapshot => ({
        passkeyId: snapshot.id,
        createdAt: snapshot.get('createdAt'),
      }));
      return { passkeys };
    }),
    ...createCallable(DELETE_PASSKEY, async ({ passkeyId }, { caller }) => {
      const user = await readVerifiedUser(auth, caller);
      const snapshots = await readPasskeys(firestore, user.uid);
      await snapshots.find(snapshot => snapshot.id === passkeyId)?.ref.delete();
    }),
  };
}

export function createSignInFunctions(server: Server) {
  const { mailer, smsSender, relyingParty } = server.services;
  return {
    ...createPublicCallable(GET_SIGN_IN_METHODS, async () => ({
      email: mailer !== undefined,
      phone: smsSender !== undefined,
      passkey: relyingParty !== undefined,
    })),
    ...createCodeFunctions(server),
    ...createPasskeyFunctions(server),
  };
}
