import { createAuthApi } from './auth';
import type { FirebaseClient } from './firebaseClient';
import { createFirestoreApi } from './firestore';
import { createFunctionsApi } from './functions';

export function createFirebaseApi(client: FirebaseClient) {
  return { ...createAuthApi(client), ...createFirestoreApi(client), ...createFunctionsApi(client) };
}

export type FirebaseApi = ReturnType<typeof createFirebaseApi>;
