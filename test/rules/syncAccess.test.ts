import { KIND_NAMES, KINDS } from '@/domain/records/kinds';
import { isMoneyKind } from '@/domain/records/validate';
import { buildSampleFields, buildSampleRow } from '../support/sampleRecords';
import { pullAs, pushAs } from '../support/syncRequests';
import { createActors, hasSection, MEMBER_ACCESS, MEMBERS } from './actors';

// Non-members are rejected before any kind is read; callables.test.ts covers them.
const WRITE_OPERATIONS = ['create', 'update', 'delete'];

let workshop;
let users;

beforeAll(async () => {
  ({ workshop, users } = await createActors());
});

function listExpectedOperations(actor, kind) {
  const { read, write, add = [], authorOnly } = KINDS[kind];
  if (isMoneyKind(kind) && !MEMBER_ACCESS[actor].seeMoney) {
    return [];
  }
  const permissions = {
    pull: hasSection(actor, read) && !authorOnly,
    create: hasSection(actor, [...write, ...add]),
    update: hasSection(actor, write) && !authorOnly,
    delete: hasSection(actor, write) && !authorOnly,
  };
  return Object.keys(permissions).filter(operation => permissions[operation]);
}

async function listAllowedOperations(actor, kind) {
  const id = `sample-${actor}`;
  await workshop.importRows([buildSampleRow(kind, id, 'anotherMember')]);
  const writableMark = isMoneyKind(kind) ? 'money' : 'plain';
  const fields = buildSampleFields(kind, field => field.mark === writableMark);
  const editedFields = Object.fromEntries(Object.entries(fields).slice(-1));

  const { rows } = await pullAs(users[actor], workshop);
  const { outcomes } = await pushAs(users[actor], workshop, [
    // Without `productionId`, a receipt is not one that the Orders section authorizes.
    { op: 'create', kind, id: `new-${actor}`, fields: { ...fields, productionId: undefined } },
    { op: 'update', kind, id, fields: kind === 'entry' ? { type: 'count' } : editedFields },
    { op: 'delete', kind, id, fields: {} },
  ]);

  const refusedIndexes = outcomes.filter(outcome => outcome.refused).map(outcome => outcome.index);
  const writes = WRITE_OPERATIONS.filter((_operation, index) => !refusedIndexes.includes(index));
  return rows[kind]?.some(row => row.id === id) ? ['pull', ...writes] : writes;
}

describe.each(KIND_NAMES)("push and pull of another member's %s record", kind => {
  test.each(MEMBERS.map(actor => [actor, listExpectedOperations(actor, kind)]))(
    '%s is allowed %j',
    async (actor, expectedOperations) => {
      expect(await listAllowedOperations(actor, kind)).toEqual(expectedOperations);
    },
  );
});

async function listWritableFields(user, isSelected) {
  const id = `own-${user.userId}`;
  await workshop.importRows(KIND_NAMES.map(kind => buildSampleRow(kind, id, user.userId)));
  const changes = KIND_NAMES.flatMap(kind =>
    Object.entries(buildSampleFields(kind, isSelected)).map(([name, value]) => ({
      op: 'update',
      kind,
      id,
      fields: { [name]: value },
    })),
  );
  const { outcomes } = await pushAs(user, workshop, changes);
  const deniedIndexes = outcomes
    .filter(({ refused }) => refused === 'denied')
    .map(({ index }) => index);
  return changes.filter((_change, index) => !deniedIndexes.includes(index));
}

test.each(['operator', 'storekeeper'])('%s cannot push any money field', async actor => {
  expect(await listWritableFields(users[actor], field => field.mark === 'money')).toEqual([]);
});

test('the owner cannot push any server-owned field', async () => {
  expect(await listWritableFields(users.owner, field => field.mark.startsWith('server'))).toEqual(
    [],
  );
});
