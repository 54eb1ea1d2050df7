import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  onIdTokenChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';
import type { AccountUser } from '@/store/account/accountServer';
import { getErrorCode } from './errors';
import type { FirebaseClient } from './firebaseClient';

const POPUP_CANCELLATION_CODES = ['auth/popup-closed-by-user', 'auth/cancelled-popup-request'];

function requireUser({ auth }: FirebaseClient): User {
  if (!auth.currentUser) {
    throw new Error('No user is signed in');
  }
  return auth.currentUser;
}

function convertUser({ uid, email, emailVerified, phoneNumber, displayName }: User): AccountUser {
  return { uid, email, emailVerified, phoneNumber, displayName };
}

async function ignoreErrorCodes(request: Promise<unknown>, codes: string[]): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!codes.includes(getErrorCode(error))) {
      throw error;
    }
  }
}

export function createAuthApi(client: FirebaseClient) {
  const { auth } = client;
  return {
    watchUser(listener: (user: AccountUser | null) => void): void {
      onIdTokenChanged(auth, user => listener(user ? convertUser(user) : null));
    },
    async signUp(email: string, password: string) {
      await createUserWithEmailAndPassword(auth, email, password);
    },
    async signIn(email: string, password: string) {
      await signInWithEmailAndPassword(auth, email, password);
    },
    async signInWithCustomToken(token: string) {
      await signInWithCustomToken(auth, token);
    },
    async signInWithGoogle(idToken?: string) {
      if (idToken) {
        await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
        return;
      }
      if (!client.signInWithPopup) {
        throw new Error('idToken is required on a platform without a sign-in popup');
      }
      const popup = client.signInWithPopup(new GoogleAuthProvider());
      await ignoreErrorCodes(popup, POPUP_CANCELLATION_CODES);
    },
    sendVerificationEmail: () => sendEmailVerification(requireUser(client)),
    sendPasswordReset: (email: string) =>
      ignoreErrorCodes(sendPasswordResetEmail(auth, email), ['auth/user-not-found']),
    async reloadUser() {
      const user = requireUser(client);
      await user.reload();
      // Functions read `email_verified` from the token.
      await user.getIdToken(true);
    },
    signOut: () => auth.signOut(),
  };
}
