import {
  browserPopupRedirectResolver,
  indexedDBLocalPersistence,
  signInWithPopup,
} from 'firebase/auth';
import type { CloudConfig } from '@/api/config';
import { createFirebaseApi, type FirebaseApi } from '@/api/firebaseApi';
import { createFirebaseClient, type FirebaseClient } from '@/api/firebaseClient';

export function createBrowserClient(config: CloudConfig): FirebaseClient {
  const client = createFirebaseClient(config, indexedDBLocalPersistence);
  return {
    ...client,
    // Passing the resolver here, not to `initializeAuth`, defers Google's iframe until it is needed.
    signInWithPopup: provider =>
      signInWithPopup(client.auth, provider, browserPopupRedirectResolver),
  };
}

export function createBrowserApi(config: CloudConfig): FirebaseApi {
  return createFirebaseApi(createBrowserClient(config));
}
