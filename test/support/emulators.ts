import { decodeErrorDetails } from '@/domain/server/callable';
import { region } from '../../deployment.json';
import { getPort, HOST } from '../../dev/run/ports';
import { PROJECT_ID } from '../../dev/server/project';

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function fetchIdToken({ email, password }) {
  const url = `http://${HOST}:${getPort('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
  const { idToken, error } = await postJson(url, { email, password, returnSecureToken: true });
  if (error) {
    throw new Error(`Sign-in as ${email} failed: ${error.message}`);
  }
  return idToken;
}

/** Returns the link in the Auth emulator's last mail of `requestType` to `email`, if any. */
export async function findAuthLink(email, requestType) {
  const url = `http://${HOST}:${getPort('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.findLast(code => code.email === email && code.requestType === requestType)
    ?.oobLink;
}

/**
 * Calls `callable` on the Functions emulator as `user`, or signed out if `user` is null.
 * Rejects with the server's `Refusal`, `SyncStop` or an `Error`, each with `status` set.
 */
export async function callFunction(user, callable, request = {}) {
  const url = `http://${HOST}:${getPort('functions')}/${PROJECT_ID}/${region}/${callable.name}`;
  const headers = user ? { Authorization: `Bearer ${await fetchIdToken(user)}` } : {};
  const { result, error } = await postJson(url, { data: request }, headers);
  if (error) {
    const decodedError = decodeErrorDetails(error.details) ?? new Error(error.message);
    throw Object.assign(decodedError, { status: error.status });
  }
  return result;
}
