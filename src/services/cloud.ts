import type { AccountServer, UserSession } from '@/store/account/accountServer';

/** The backend. A failure that the user can act on rejects with a `Refusal`. */
export interface Cloud extends AccountServer {
  /** The website's origin, with no trailing slash. */
  siteUrl: string;
  /** Calls a function as the current user, or signed out. */
  call: UserSession['call'];
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signInWithCustomToken(token: string): Promise<void>;
  /** Without `idToken`, opens the browser's popup. Closing the popup is not an error. */
  signInWithGoogle(idToken?: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  /** Fetches the user's profile and a new ID token. */
  reloadUser(): Promise<void>;
}

export interface Network {
  /** Calls `listener` when connectivity changes. Returns an unsubscribe function. */
  watchConnection(listener: (isConnected: boolean) => void): () => void;
}

export interface CloudServices {
  /** Absent if deployment.json names no Firebase project. */
  cloud?: Cloud;
  network: Network;
}
