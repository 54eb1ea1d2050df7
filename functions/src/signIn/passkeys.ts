import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import type { UserRecord } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { getPasskeysCollection } from '../firestore/paths';
import type { RelyingParty, Server } from '../services';
import { computeSha256 } from '../sha256';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;

interface PasskeyDocument {
  userId: string;
  /** The account's address at registration. The passkey stops working if it changes. */
  email: string | null;
  credentialId: string;
  publicKey: Uint8Array;
  counter: number;
  createdAt: number;
}

/** Imported on demand, to keep it out of the cold start of every other function. */
function loadWebAuthn() {
  return import('@simplewebauthn/server');
}

function getRelyingParty({ services }: Server): RelyingParty {
  if (!services.relyingParty) {
    throw new Refusal('signIn:errors.methodUnavailable');
  }
  return services.relyingParty;
}

function getChallengeRef(firestore: Firestore, challenge: string) {
  return firestore.collection('passkeyChallenges').doc(computeSha256(challenge));
}

/** `userId` is null for a sign-in. Returns `options` without `undefined`, which callables turn into null. */
async function issueChallenge<Options extends { challenge: string }>(
  firestore: Firestore,
  options: Options,
  userId: string | null,
  now: number,
): Promise<Options> {
  const expiresAt = Timestamp.fromMillis(now + CHALLENGE_LIFETIME_MS);
  await getChallengeRef(firestore, options.challenge).create({ userId, expiresAt });
  return JSON.parse(JSON.stringify(options));
}

function buildExpectations(server: Server, userId: string | null, now: number) {
  const { id, origins } = getRelyingParty(server);
  function consumeChallenge(challenge: string): Promise<boolean> {
    return server.firestore.runTransaction(async transaction => {
      const snapshot = await transaction.get(getChallengeRef(server.firestore, challenge));
      transaction.delete(snapshot.ref);
      return snapshot.get('userId') === userId && now < snapshot.get('expiresAt').toMillis();
    });
  }
  return { expectedRPID: id, expectedOrigin: origins, expectedChallenge: consumeChallenge };
}

export async function readPasskeys(firestore: Firestore, userId: string) {
  const { docs } = await getPasskeysCollection(firestore).where('userId', '==', userId).get();
  return docs;
}

export async function startRegistration(server: Server, user: UserRecord, now: number) {
  const { generateRegistrationOptions } = await loadWebAuthn();
  const passkeys = await readPasskeys(server.firestore, user.uid);
  const options = await generateRegistrationOptions({
    rpID: getRelyingParty(server).id,
    rpName: 'Layerworth',
    userID: new Uint8Array(Buffer.from(user.uid)),
    userName: user.email ?? user.phoneNumber ?? user.uid,
    excludeCredentials: passkeys.map(passkey => ({ id: passkey.get('credentialId') })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return issueChallenge(server.firestore, options, user.uid, now);
}

export async function finishRegistration(
  server: Server,
  user: UserRecord,
  credential: unknown,
  now: number,
) {
  const { verifyRegistrationResponse } = await loadWebAuthn();
  const result = await verifyRegistrationResponse({
    ...buildExpectations(server, user.uid, now),
    response: credential as RegistrationResponseJSON,
  }).catch(() => null);
  if (!result?.verified) {
    throw new Refusal('signIn:errors.invalidPasskey');
  }
  const { id: credentialId, publicKey, counter } = result.registrationInfo.credential;
  const passkey: PasskeyDocument = {
    userId: user.uid,
    email: user.email ?? null,
    credentialId,
    publicKey,
    counter,
    createdAt: now,
  };
  await getPasskeysCollection(server.firestore).doc(computeSha256(credentialId)).create(passkey);
}

/** Names no credentials, so it reveals nothing about any account. */
export async function startSignIn(server: Server, now: number) {
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: getRelyingParty(server).id,
    userVerification: 'required',
  });
  return issueChallenge(server.firestore, options, null, now);
}

/** Resolves to the id of the user that `credential` authenticates. */
export async function finishSignIn(
  server: Server,
  credential: unknown,
  now: number,
): Promise<string> {
  const { verifyAuthenticationResponse } = await loadWebAuthn();
  const response = credential as AuthenticationResponseJSON;
  const ref = getPasskeysCollection(server.firestore).doc(computeSha256(response.id));
  const passkey = (await ref.get()).data() as PasskeyDocument | undefined;
  if (!passkey) {
    throw new Refusal('signIn:errors.invalidPasskey');
  }
  const result = await verifyAuthenticationResponse({
    ...buildExpectations(server, null, now),
    response,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(() => null);
  const user = await server.auth.getUser(passkey.userId);
  if (!result?.verified || (user.email ?? null) !== passkey.email) {
    throw new Refusal('signIn:errors.invalidPasskey');
  }
  await ref.update({ counter: result.authenticationInfo.newCounter });
  return user.uid;
}
