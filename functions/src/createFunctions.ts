import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { region } from '../../deployment.json';
import type { Server, ServerServices } from './services';
import { createSyncFunctions } from './sync/functions';
import { createWorkshopFunctions } from './workshops/functions';

/** Returns every deployed function, keyed by name. */
export function createFunctions(app: App, services: ServerServices) {
  setGlobalOptions({ region, memory: '512MiB' });
  const server: Server = { firestore: getFirestore(app), auth: getAuth(app), services };
  return {
    ...createSyncFunctions(server),
    ...createWorkshopFunctions(server),
  };
}
