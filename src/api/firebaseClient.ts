import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type AuthProvider, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { CloudConfig } from './config';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Only the SDK's browser build has a popup. */
  signInWithPopup?(provider: AuthProvider): Promise<unknown>;
}

export function createFirebaseClient(
  config: CloudConfig,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(config.firebase, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, config.region),
  };
}
