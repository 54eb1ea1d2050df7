import { SECTIONS } from '@/domain/access/sections';
import { create } from '@/domain/records/change';
import { KIND_NAMES, KINDS } from '@/domain/records/kinds';
import { encodeRecord } from '../../functions/src/firestore/recordDocument';
import { buildSampleRow } from '../support/sampleRecords';
import { ACTORS, createActors, hasSection, MEMBER_ACCESS } from './actors';
import { connectClients, isAllowed, listAllowedOperations } from './firestoreAccess';

let clients;
let workshop;
let users;

beforeAll(async () => {
  clients = await connectClients();
  ({ workshop, users } = await createActors());
  await workshop.importRows(
    KIND_NAMES.map(kind => buildSampleRow(kind, 'sample', users.owner.userId)),
  );
});

afterAll(() => clients.disconnect());

function getRecordRef(user, kind, id) {
  return clients.getFirestore(user).doc(`workshops/${workshop.workshopId}/${kind}/${id}`);
}

function listExpectedOperations(actor, kind) {
  if (!MEMBER_ACCESS[actor]?.seeMoney || !hasSection(actor, KINDS[kind].read)) {
    return [];
  }
  if (KINDS[kind].authorOnly) {
    return actor === 'owner' ? ['get'] : [];
  }
  return ['get', 'list'];
}

describe.each(KIND_NAMES)("direct access to the owner's %s record", kind => {
  test.each(ACTORS.map(actor => [actor, listExpectedOperations(actor, kind)]))(
    '%s is allowed %j',
    async (actor, expectedOperations) => {
      const data = encodeRecord(buildSampleRow(kind, 'sample', users[actor]?.userId));
      const ref = getRecordRef(users[actor], kind, 'sample');

      expect(await listAllowedOperations(ref, data)).toEqual(expectedOperations);
    },
  );
});

async function listReadableKinds(roleId, access) {
  await workshop.saveChanges([create('role', roleId, { name: roleId, ...access })]);
  const user = await workshop.addMember(roleId);
  const id = `by-${roleId}`;
  await workshop.importRows(KIND_NAMES.map(kind => buildSampleRow(kind, id, user.userId)));
  const results = await Promise.all(
    KIND_NAMES.map(kind => isAllowed(getRecordRef(user, kind, id).get())),
  );
  return KIND_NAMES.filter((_kind, index) => results[index]);
}

test.each(SECTIONS)('the %s section reads the kinds that the record table lists', async section => {
  const expectedKinds = KIND_NAMES.filter(kind => KINDS[kind].read.includes(section));

  expect(await listReadableKinds(section, { sections: [section], seeMoney: true })).toEqual(
    expectedKinds,
  );
});

test('a custom role with every section but without seeMoney reads no raw record', async () => {
  expect(await listReadableKinds('noMoney', { sections: SECTIONS, seeMoney: false })).toEqual([]);
});
