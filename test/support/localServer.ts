import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { getAdminApp, getAdminFirestore } from '../../dev/server/admin';
import { createLocalServices } from '../../dev/server/localServices';

/** The dependencies of a handler, for calling it in-process with a chosen time or service. */
export function createLocalServer(serviceOverrides = {}) {
  const firestore = getAdminFirestore();
  const services = { ...createLocalServices(firestore), ...serviceOverrides };
  return { firestore, auth: getAuth(getAdminApp()), services };
}

export function createReceipt({
  purchaseId = randomUUID(),
  plan = 'webTeam',
  expiresAt = Date.now() + 3_600_000,
} = {}) {
  return String(new URLSearchParams({ purchaseId, plan, expiresAt }));
}

/** Resolves once `query` matches no documents. */
export function waitUntilEmpty(query) {
  return new Promise((resolve, reject) => {
    const unsubscribe = query.onSnapshot(snapshot => {
      if (snapshot.empty) {
        unsubscribe();
        resolve();
      }
    }, reject);
  });
}
