import { blankCalculation } from '@/domain/pricing/calculation';
import { create, update } from '@/domain/records/change';
import { nextStamp, stampTime } from '@/domain/records/stamp';
import { PROTOCOL, UNSEQUENCED } from '@/domain/sync/protocol';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { client, entry, item, order, settings, T0 } from '../../../../test/support/records';

let workshop;

beforeEach(async () => {
  workshop = memoryWorkshop({ now: () => T0 });
  await workshop.setMember('owner', 'owner');
  await workshop.setMember('operator', 'operator');
});

function buildSet(seq, changes, time = T0) {
  return {
    seq,
    changes: changes.map(change => ({ ...change, stamp: nextStamp(null, time, 'd') })),
  };
}

function pushSets(userId, ...sets) {
  return workshop
    .serverFor(userId)
    .push({ protocol: PROTOCOL, workshopId: 'shop', deviceId: 'd', sets });
}

const listClientIds = () => workshop.database.rows('client').map(row => row.id);

test('a repeated push commits nothing', async () => {
  const set = buildSet(1, [client('a')]);
  const firstResponse = await pushSets('owner', set);
  expect(await pushSets('owner', set)).toEqual(firstResponse);
});

test('a refused change set is rolled back whole and does not block the next', async () => {
  await pushSets('operator', buildSet(1, [client('a'), item('pla')]), buildSet(2, [client('b')]));
  expect(listClientIds()).toEqual(['b']);
});

test('a repeated push reports the same refusal', async () => {
  const set = buildSet(1, [item('pla')]);
  await pushSets('operator', set);
  expect((await pushSets('operator', set)).outcomes).toMatchObject([{ seq: 1, refused: 'denied' }]);
});

test('a delayed upload request does not erase an unacknowledged refusal', async () => {
  const set = buildSet(1, [update('client', 'missing', { name: 'x' })]);
  await pushSets('owner', set);
  await pushSets('owner', buildSet(UNSEQUENCED, [client('a')]));
  expect((await pushSets('owner', set)).outcomes).toMatchObject([{ seq: 1, refused: 'missing' }]);
});

test('a future stamp is clamped to the server time', async () => {
  await pushSets('owner', buildSet(1, [client('a')], T0 + 86_400_000));
  expect(stampTime(workshop.database.rows('client')[0].created)).toBe(T0);
});

test('a field from a newer version is stored', async () => {
  await pushSets('owner', buildSet(1, [client('a', { loyaltyTier: 'gold' })]));
  expect(workshop.database.rows('client')[0].loyaltyTier).toBe('gold');
});

test.each([
  ['an out-of-range value', client('a', { discountPct: '101' })],
  ['a missing field', create('client', 'a', { name: 'a' })],
  ['a nested array', client('a', { matrix: [[1]] })],
  ['a metadata field', client('a', { by: 'someone' })],
  ['an oversized record', client('a', { blob: 'x'.repeat(300_000) })],
])('a change with %s is refused as invalid', async (_, change) => {
  const { outcomes } = await pushSets('owner', buildSet(1, [change]));
  expect(outcomes).toMatchObject([{ refused: 'invalid' }]);
});

test.each([
  ['owner', 'a server-owned field', order('o', 1, { publicToken: 'guessable' })],
  ['owner', 'a membership', update('member', 'operator', { roleId: 'coowner' })],
  ['operator', 'a money field', client('a', { discountPct: '5' })],
  ['operator', 'the settings', settings({ name: 'x' })],
  ['operator', 'a purchase receipt', entry('e', 'pla', 'receipt', '1')],
])('the %s is denied writing %s', async (userId, _, change) => {
  const { outcomes } = await pushSets(userId, buildSet(1, [change]));
  expect(outcomes).toMatchObject([{ refused: 'denied' }]);
});

test('a draft is accepted only from its author', async () => {
  await pushSets('operator', buildSet(1, [create('draft', 'd', blankCalculation())]));
  const { outcomes } = await pushSets('owner', buildSet(1, [update('draft', 'd', { name: 'x' })]));
  expect(outcomes).toMatchObject([{ refused: 'denied' }]);
});
