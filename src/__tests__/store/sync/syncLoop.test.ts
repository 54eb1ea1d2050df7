import { update } from '@/domain/records/change';
import { SyncLoop } from '@/store/sync/syncLoop';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { client } from '../../../../test/support/records';

let workshop, member, server, loop;

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const countServerClients = () => workshop.database.rows('client').length;

beforeEach(async () => {
  jest.useFakeTimers();
  workshop = memoryWorkshop();
  member = await workshop.join('member', 'coowner');
  server = {
    ...member.server,
    push: jest.fn(member.server.push),
    reconnect: jest.fn(async () => {}),
  };
  loop = new SyncLoop(member.replica, server);
  await advanceTime(0);
});

afterEach(() => {
  loop.stop();
  jest.useRealTimers();
});

test('a local change is sent without delay', async () => {
  await member.save(client('a'));
  await advanceTime(0);
  expect(countServerClients()).toBe(1);
});

test("a pulse pulls a teammate's change", async () => {
  await workshop.serverWrites([client('a')]);
  await advanceTime(0);
  expect(member.records.all('client')).toHaveLength(1);
});

test('a burst of autosaves is sent in one push', async () => {
  await workshop.serverWrites([client('a')]);
  await advanceTime(0);
  for (const name of ['A', 'Ad', 'Ada']) {
    await member.replica.commit(() => [update('client', 'a', { name })], { mergeKey: 'a' });
    await advanceTime(100);
  }
  await advanceTime(1000);
  expect(server.push).toHaveBeenCalledTimes(1);
});

test('a failed push is retried with backoff until it succeeds', async () => {
  server.push.mockRejectedValue(new Error('offline'));
  await member.save(client('a'));
  await advanceTime(100_000);
  expect(server.push.mock.calls.length).toBeLessThan(15);
  server.push.mockImplementation(member.server.push);
  await advanceTime(30_000);
  expect(countServerClients()).toBe(1);
});

test('wake abandons a hanging request and pushes at once', async () => {
  server.push.mockReturnValueOnce(new Promise(() => {}));
  await member.save(client('a'));
  await advanceTime(0);
  await loop.wake();
  expect(countServerClients()).toBe(1);
});

test('wake cycles the listening connection', async () => {
  await loop.wake();
  expect(server.reconnect).toHaveBeenCalledTimes(1);
});

test.each([
  ['plan', () => Object.assign(workshop.database.info, { planUntil: 0 })],
  [
    'outdated',
    () =>
      server.push.mockImplementation(request => member.server.push({ ...request, protocol: 0 })),
  ],
  ['notMember', () => workshop.setMember('member', 'coowner', 'removed')],
])('sync stops with reason %s and keeps the outbox', async (reason, causeStop) => {
  await causeStop();
  await member.save(client('a'));
  await advanceTime(60_000);
  expect(loop.status.getState()).toEqual({ phase: 'stopped', reason });
  expect(member.replica.outbox.inOrder()).toHaveLength(1);
});

test('a renewed plan sends the changes saved while it had lapsed', async () => {
  workshop.database.info.planUntil = 0;
  await member.save(client('a'));
  await advanceTime(0);
  workshop.database.info.planUntil = null;
  await workshop.serverWrites([]);
  await advanceTime(0);
  expect(countServerClients()).toBe(1);
});
