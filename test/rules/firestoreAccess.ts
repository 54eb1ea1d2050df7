import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { getPort, HOST } from '../../dev/run/ports';
import { PROJECT_ID } from '../../dev/server/project';

/** Client connections to the Firestore emulator, which has loaded firestore.rules. */
export async function connectClients() {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: getPort('firestore') },
  });
  const clients = new Map([[null, environment.unauthenticatedContext().firestore()]]);
  return {
    getFirestore(user) {
      if (!clients.has(user)) {
        const claims = { email: user.email, email_verified: user.emailVerified ?? true };
        clients.set(user, environment.authenticatedContext(user.userId, claims).firestore());
      }
      return clients.get(user);
    },
    disconnect: () => environment.cleanup(),
  };
}

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Attempts every operation on the existing document `ref`, writing `data`. Returns the allowed ones. */
export async function listAllowedOperations(ref, data) {
  const operations = {
    get: () => ref.get({ source: 'server' }),
    list: () => ref.parent.get({ source: 'server' }),
    create: () => ref.parent.doc().set(data),
    update: () => ref.update(data),
    delete: () => ref.delete(),
  };
  const allowedOperations = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    if (await isAllowed(runOperation())) {
      allowedOperations.push(name);
    }
  }
  return allowedOperations;
}
