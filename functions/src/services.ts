import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** External services that an entry supplies. A missing one disables its feature. */
export interface ServerServices {}

/** The dependencies of every function. */
export interface Server {
  firestore: Firestore;
  auth: Auth;
  services: ServerServices;
}

export function createProductionServices(): ServerServices {
  return {};
}
