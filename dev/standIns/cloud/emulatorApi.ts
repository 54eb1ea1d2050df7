import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { CloudConfig } from '@/api/config';
import { createFirebaseApi, type FirebaseApi } from '@/api/firebaseApi';
import type { FirebaseClient } from '@/api/firebaseClient';
import deployment from '../../../deployment.json';
import { getPort } from '../../run/ports';
import { PROJECT_ID } from '../../server/project';

/** Returns the client from `createClient`, connected to the emulators on `host`. */
export function createEmulatorClient(
  createClient: (config: CloudConfig) => FirebaseClient,
  host: string,
  portOffset: number,
): FirebaseClient {
  const client = createClient({
    firebase: { projectId: PROJECT_ID, apiKey: 'emulator', authDomain: host },
    region: deployment.region,
    siteUrl: `http://${host}:${getPort('app', portOffset)}`,
  });
  const authUrl = `http://${host}:${getPort('auth', portOffset)}`;
  connectAuthEmulator(client.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, getPort('firestore', portOffset));
  connectFunctionsEmulator(client.functions, host, getPort('functions', portOffset));
  return client;
}

export function createEmulatorApi(...args: Parameters<typeof createEmulatorClient>): FirebaseApi {
  return createFirebaseApi(createEmulatorClient(...args));
}
