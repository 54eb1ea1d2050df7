import type { Cloud } from '@/services/cloud';
import type { AccountUser } from '@/store/account/accountServer';
import type { FirebaseApi } from './firebaseApi';
import { createApiRunner } from './lazyApi';
import { createUserSession } from './session';

/** `loadApi` imports the Firebase SDK. It runs on first use, so work without an account never loads it. */
export function createCloud(siteUrl: string, loadApi: () => Promise<FirebaseApi>): Cloud {
  const userListeners = new Set<(user: AccountUser | null) => void>();
  const runWithApi = createApiRunner(async () => {
    const api = await loadApi();
    api.watchUser(user => userListeners.forEach(listener => listener(user)));
    return api;
  });

  return {
    siteUrl,
    connect: () => runWithApi(() => undefined),
    watchUser(listener) {
      userListeners.add(listener);
      return () => userListeners.delete(listener);
    },
    createSession: userId => createUserSession(runWithApi, userId),
    call: (callable, request) => runWithApi(api => api.call(callable, request)),
    signUp: (email, password) => runWithApi(api => api.signUp(email, password)),
    signIn: (email, password) => runWithApi(api => api.signIn(email, password)),
    signInWithCustomToken: token => runWithApi(api => api.signInWithCustomToken(token)),
    signInWithGoogle: idToken => runWithApi(api => api.signInWithGoogle(idToken)),
    sendVerificationEmail: () => runWithApi(api => api.sendVerificationEmail()),
    sendPasswordReset: email => runWithApi(api => api.sendPasswordReset(email)),
    reloadUser: () => runWithApi(api => api.reloadUser()),
    signOut: () => runWithApi(api => api.signOut()),
  };
}
