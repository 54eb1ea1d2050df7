import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { upsert } from '@/domain/records/change';
import { pullRequestSchema, pushRequestSchema } from '@/domain/sync/protocol';
import { answerPull } from '@/domain/sync/pull';
import { answerPush } from '@/domain/sync/push';
import { commitServerChanges } from '@/domain/sync/serverChanges';
import { freshLink, putState } from '@/store/replicaState';
import { pullChanges } from '@/store/sync/receive';
import { pushNext, uploadStoredRecords } from '@/store/sync/send';
import { Workshops } from '@/store/workshops';
import { MemoryDatabase } from '../../dev/standIns/memoryDatabase';
import { memoryDevice } from '../../dev/standIns/memoryDevice';

const cloneAsJson = value => JSON.parse(JSON.stringify(value));
const ignoreProgress = () => {};

export async function syncOnce(replica, server) {
  await uploadStoredRecords(replica, server, ignoreProgress);
  let hasMore = true;
  while (hasMore) {
    hasMore = await pushNext(replica, server);
  }
  await pullChanges(replica, server, ignoreProgress);
}

/** The real server code and real stores, with Firestore and the network in memory. */
export function memoryWorkshop({ now = () => Date.now(), rowsPerPage = undefined } = {}) {
  const database = new MemoryDatabase({ ownerId: 'owner', plan: 'webTeam', planUntil: null });

  const serverWrites = changes =>
    database.write(async reader => ({ commit: await commitServerChanges(reader, changes, now()) }));

  const setMember = (userId, roleId, status = 'active') =>
    serverWrites(upsert('member', userId, { name: userId, email: '', roleId, status }));

  const serverFor = userId => ({
    push: async request =>
      cloneAsJson(
        await answerPush(database, userId, pushRequestSchema.parse(cloneAsJson(request)), now()),
      ),
    pull: async request =>
      cloneAsJson(
        await answerPull(
          database,
          userId,
          pullRequestSchema.parse(cloneAsJson(request)),
          now(),
          rowsPerPage,
        ),
      ),
    watchPulse(_, onPulse) {
      const listener = commit => onPulse(commit.pulse);
      database.listeners.add(listener);
      return () => database.listeners.delete(listener);
    },
    reconnect: async () => {},
  });

  /** With `start: 'upload'` the device's own workshop becomes the shared one. */
  async function join(
    userId,
    roleId = userId,
    { device = memoryDevice({ now }), start = 'download' } = {},
  ) {
    await setMember(userId, roleId);
    const workshops = await Workshops.open(device, 'USD');
    const account = { userId, workshopId: 'shop' };
    const link = freshLink(
      { ...account, access: BUILT_IN_ROLES[roleId] ?? BUILT_IN_ROLES.storekeeper },
      start,
    );
    await (start === 'upload'
      ? workshops.replica.transact(state => [putState({ ...state, plan: 'webTeam', link })])
      : workshops.add({ account, rows: [], state: { plan: 'webTeam', link } }));
    const { replica } = workshops;
    const server = serverFor(userId);
    return {
      device,
      workshops,
      replica,
      server,
      records: replica.records,
      save: (...changes) => replica.commit(() => changes),
      sync: () => syncOnce(replica, server),
    };
  }

  return { database, serverWrites, setMember, serverFor, join };
}
