import { update } from '@/domain/records/change';
import { commitInBulk } from '@/store/commitInBulk';
import { NewerFormat } from '@/store/storage/values';
import { Workshops } from '@/store/workshops';
import { memoryDevice, memoryStorage } from '../../../dev/standIns/memoryDevice';
import { memoryWorkshop, syncOnce } from '../../../test/support/memoryWorkshop';
import { client, item } from '../../../test/support/records';

let storedValues, device, replica;

const reopenReplica = async () => (await Workshops.open(device, 'USD')).replica;
const findKey = suffix => [...storedValues.keys()].find(key => key.endsWith(suffix));
const listClientIds = ({ records }) => records.all('client').map(row => row.id);
const getTotalLength = values => Object.values(values).join('').length;

function addClients(count) {
  return commitInBulk(
    replica,
    Array.from({ length: count }, (_, index) => [client(`c${index}`)]),
  );
}

beforeEach(async () => {
  storedValues = new Map();
  device = memoryDevice({ storage: memoryStorage(storedValues) });
  replica = await reopenReplica();
});

test('an action on two kinds is one storage write', async () => {
  const setMany = jest.spyOn(device.storage, 'setMany');
  await replica.commit(() => [client('a'), item('pla')]);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a failed save leaves no trace in memory or in later saves', async () => {
  jest.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(replica.commit(() => [client('failed')])).rejects.toThrow('ENOSPC');
  await replica.commit(() => [client('saved')]);
  expect(listClientIds(replica)).toEqual(['saved']);
  expect(listClientIds(await reopenReplica())).toEqual(['saved']);
});

test('an action with one invalid change saves nothing', async () => {
  const changes = [client('a'), client('b', { discountPct: '-1' })];
  await expect(replica.commit(() => changes)).rejects.toThrow('common:errors.invalid');
  expect(listClientIds(replica)).toEqual([]);
});

test('a workshop that never syncs keeps no outbox', async () => {
  await addClients(3);
  expect(findKey('/_outbox/0')).toBeUndefined();
});

test('two replicas on one storage do not overwrite each other', async () => {
  const otherTab = await reopenReplica();
  await Promise.all([replica.commit(() => [client('a')]), otherTab.commit(() => [client('b')])]);
  expect(listClientIds(await reopenReplica())).toEqual(['a', 'b']);
});

test('an edit among 5,000 records rewrites one page', async () => {
  await addClients(5000);
  const setMany = jest.spyOn(device.storage, 'setMany');
  await replica.commit(() => [update('client', 'c2500', { name: 'edited' })]);
  expect(getTotalLength(setMany.mock.calls[0][0])).toBeLessThan(70_000);
});

test('records that grow move out of a full page without loss', async () => {
  await addClients(400);
  const address = 'x'.repeat(4000);
  await commitInBulk(
    replica,
    listClientIds(replica).map(id => [update('client', id, { address })]),
  );
  expect(Math.max(...[...storedValues.values()].map(value => value.length))).toBeLessThan(130_000);
  expect((await reopenReplica()).records.where('client', 'address', address)).toHaveLength(400);
});

test('an unreadable page is set aside and the other pages open', async () => {
  await replica.commit(() => [client('a'), item('pla')]);
  storedValues.set(findKey('/item/0'), '[{"id":');
  expect(listClientIds(await reopenReplica())).toEqual(['a']);
  expect([...storedValues]).toContainEqual([expect.stringMatching(/^unreadable\//), '[{"id":']);
});

test('an unreadable page of a synced workshop is downloaded again', async () => {
  const owner = await memoryWorkshop().join('owner', 'owner', { device, start: 'upload' });
  await owner.save(client('a'));
  await owner.sync();
  storedValues.set(findKey('/client/0'), 'corrupt');
  const reopenedReplica = await reopenReplica();
  await syncOnce(reopenedReplica, owner.server);
  expect(listClientIds(reopenedReplica)).toEqual(['a']);
});

test.each(['workshops', '/head'])('an unreadable %s value loses no records', async keySuffix => {
  await addClients(1);
  storedValues.set(findKey(keySuffix), 'corrupt');
  expect(listClientIds(await reopenReplica())).toEqual(['c0']);
});

test('a store in a newer format is refused and left unchanged', async () => {
  storedValues.set(findKey('/head'), '{"format":2}');
  const expectedValues = new Map(storedValues);
  await expect(reopenReplica()).rejects.toThrow(NewerFormat);
  expect(storedValues).toEqual(expectedValues);
});
