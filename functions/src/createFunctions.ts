import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { region } from '../../deployment.json';
import { createClientLinkFunctions } from './clientLink/functions';
import { createDeletionFunctions } from './deletion/functions';
import { createNotificationFunctions } from './notifications/functions';
import { createPurchaseFunctions } from './purchases/functions';
import type { Server, ServerServices } from './services';
import { createSignInFunctions } from './signIn/functions';
import { createSyncFunctions } from './sync/functions';
import { createTeamFunctions } from './team/functions';
import { createWorkshopFunctions } from './workshops/functions';

/** Returns every deployed function, keyed by name. */
export function createFunctions(app: App, services: ServerServices) {
  setGlobalOptions({ region, memory: '512MiB' });
  const server: Server = { firestore: getFirestore(app), auth: getAuth(app), services };
  return {
    ...createSignInFunctions(server),
    ...createTeamFunctions(server),
    ...createPurchaseFunctions(server),
    ...createNotificationFunctions(server),
    ...createDeletionFunctions(server),
    ...createSyncFunctions(server),
    ...createWorkshopFunctions(server),
    ...createClientLinkFunctions(server),
  };
}
