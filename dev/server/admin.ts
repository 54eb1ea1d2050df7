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

async function sendEmulatorRequest(method: string, port: number, path: string): Promise<void> {
  const response = await fetch(`http://${HOST}:${port}${path}`, { method });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status ${response.status}`);
  }
}

export function setTriggersEnabled(isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  return sendEmulatorRequest('PUT', getPort('hub'), `/functions/${action}`);
}

/** Deletes every document. The emulator's queries slow down as documents accumulate. */
export function clearFirestore(): Promise<void> {
  const path = `/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  return sendEmulatorRequest('DELETE', getPort('firestore'), path);
}
