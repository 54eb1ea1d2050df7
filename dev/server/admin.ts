import { initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { getLoopbackEnvironment } from '../run/loopback';
import { getPort, HOST } from '../run/ports';
import { ADMIN_APP_OPTIONS, PROJECT_ID } from './project';

let adminApp: App | undefined;

/** Returns an Admin SDK app connected to this checkout's emulators. */
export function getAdminApp(): App {
  if (!adminApp) {
    Object.assign(process.env, getLoopbackEnvironment(), {
      FIRESTORE_EMULATOR_HOST: `${HOST}:${getPort('firestore')}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${getPort('auth')}`,
      CLOUD_TASKS_EMULATOR_HOST: `${HOST}:${getPort('tasks')}`,
    });
    adminApp = initializeApp(ADMIN_APP_OPTIONS, 'emulators');
  }
  return adminApp;
}

export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp());
}

/** Deletes every document. The emulator's queries slow down as documents accumulate. */
export async function clearFirestore(): Promise<void> {
  const path = `/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`http://${HOST}:${getPort('firestore')}${path}`, {
    method: 'DELETE',
  });
  if (!response.ok) {
    throw new Error(`DELETE ${path} returned status ${response.status}`);
  }
}
