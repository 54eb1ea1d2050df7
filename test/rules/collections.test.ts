import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { KIND_NAMES } from '@/domain/records/kinds';
import { getAdminFirestore } from '../../dev/server/admin';
import { ACTORS, createActors } from './actors';
import { COLLECTIONS } from './collections';
import { connectClients, isAllowed, listAllowedOperations } from './firestoreAccess';

let clients;
let workshop;
let users;

function resolvePath(path) {
  return path
    .replace('{workshopId}', workshop.workshopId)
    .replace('{ownerId}', users.owner.userId)
    .replace('{id}', 'sample');
}

beforeAll(async () => {
  clients = await connectClients();
  ({ workshop, users } = await createActors());
  // Server-only documents are not created, because some fire triggers. Denial does not depend on them.
  const userRef = getAdminFirestore().doc(resolvePath('users/{ownerId}'));
  await userRef.set({ serverField: true });
  await userRef.collection('devices').doc('sample').set({ pushToken: 'previous' });
});

afterAll(() => clients.disconnect());

describe.each(COLLECTIONS)('$path', ({ path, data = { field: 1 }, allowed = {} }) => {
  test.each(ACTORS.map(actor => [actor, allowed[actor] ?? []]))(
    '%s is allowed %j',
    async (actor, expectedOperations) => {
      const ref = clients.getFirestore(users[actor]).doc(resolvePath(path));

      expect(await listAllowedOperations(ref, data)).toEqual(expectedOperations);
    },
  );
});

test.each([
  ['add a plan', { serverField: true, plan: 'webTeam' }],
  ['add a role', { serverField: true, roleId: 'owner' }],
  ['change a server-owned field', { serverField: false }],
  ['remove a server-owned field', { name: 'Owner' }],
])('a user cannot %s in their own document', async (_title, data) => {
  const ref = clients.getFirestore(users.owner).doc(resolvePath('users/{ownerId}'));

  expect(await isAllowed(ref.set(data))).toBe(false);
});

test('a user can create their own document', async () => {
  const ref = clients.getFirestore(users.stranger).doc(`users/${users.stranger.userId}`);

  expect(await isAllowed(ref.set({ name: 'Stranger' }))).toBe(true);
});

test.each(['stranger', 'invited', 'removed', 'operator'])(
  '%s cannot write their own membership',
  async actor => {
    const path = `workshops/${workshop.workshopId}/member/${users[actor].userId}`;
    const ref = clients.getFirestore(users[actor]).doc(path);

    expect(await isAllowed(ref.set({ fields: { roleId: 'owner', status: 'active' } }))).toBe(false);
  },
);

test('every collection named in functions/src has a row in COLLECTIONS', () => {
  const source = readdirSync('functions/src', { recursive: true })
    .filter(file => file.endsWith('.ts'))
    .map(file => readFileSync(join('functions/src', file), 'utf8'))
    .join('\n');
  const matches = source.matchAll(/(?:\.collection(?:Group)?\(|_COLLECTION = )'(\w+)'/g);
  const usedNames = [...matches].map(match => match[1]).filter(name => !KIND_NAMES.includes(name));
  const listedNames = COLLECTIONS.map(({ path }) => path.split('/').at(-2));

  expect(new Set(listedNames)).toEqual(new Set(usedNames));
});
