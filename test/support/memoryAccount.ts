import { canSync } from '@/domain/access/plans';
import { LIST_WORKSHOPS } from '@/domain/server/syncCallables';
import { authorizeMember } from '@/domain/sync/authorization';
import { AccountManager } from '@/store/account/accountManager';
import { openStore } from '@/store/openStore';
import { memoryDevice, memoryStorage } from '../../dev/standIns/memoryDevice';

async function listMemberships({ database }, userId) {
  const member = await database
    .read(reader => authorizeMember(reader, userId, Date.now()))
    .catch(() => null);
  if (!member) {
    return [];
  }
  const { access, plan } = member;
  return [
    {
      workshopId: 'shop',
      workshopName: '',
      access,
      plan,
      planUntil: database.info.planUntil,
      canSync: canSync(plan, access),
    },
  ];
}

/** An `AccountServer` for one device, over a `memoryWorkshop`. */
export function createMemoryAccountServer(workshop) {
  const listeners = new Set();
  const server = {
    isOnline: true,
    user: null,
    setUser(uid) {
      server.user = uid
        ? { uid, email: null, emailVerified: true, phoneNumber: null, displayName: null }
        : null;
      listeners.forEach(listener => listener(server.user));
    },
    connect: async () => server.setUser(server.user?.uid),
    signOut: async () => server.setUser(null),
    watchUser(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    createSession(userId) {
      const syncServer = workshop.serverFor(userId);
      async function handleCall(callable) {
        if (callable === LIST_WORKSHOPS) {
          return { memberships: await listMemberships(workshop, userId) };
        }
        return { isGranted: workshop.database.rows('settings').length === 0 };
      }
      return {
        ...syncServer,
        push: requireConnection(syncServer.push),
        pull: requireConnection(syncServer.pull),
        call: requireConnection(handleCall),
      };
    },
  };

  function requireConnection(sendRequest) {
    return async request => {
      if (!server.isOnline) {
        throw new Error('The network is offline');
      }
      return sendRequest(request);
    };
  }
  return server;
}

/** Runs pending promises and one second of timers. Requires Jest's fake timers. */
export const runPendingWork = () => jest.advanceTimersByTimeAsync(1000);

/** Starts the store and an `AccountManager`, as the app does at launch. */
export async function launchAccountApp(
  server,
  storedValues = new Map(),
  storage = memoryStorage(storedValues),
) {
  const store = await openStore(memoryDevice({ storage }), 'USD');
  const { workshops } = store;
  const manager = new AccountManager(store, server);
  const stop = manager.start();
  await runPendingWork();
  return {
    manager,
    workshops,
    stop,
    async signIn(userId) {
      server.setUser(userId);
      await runPendingWork();
    },
    async saveChanges(...changes) {
      await workshops.replica.commit(() => changes);
      await runPendingWork();
    },
    restart() {
      stop();
      return launchAccountApp(server, storedValues);
    },
    listClientIds: () =>
      workshops.replica.records
        .all('client')
        .map(row => row.id)
        .sort(),
    getStoredText: () => [...storedValues.values()].join('\n'),
  };
}
