import { readBackup, writeBackup } from '@/domain/backup/backupFile';
import { remove, update } from '@/domain/records/change';
import { putState } from '@/store/replicaState';
import { restoreBackup } from '@/store/restore';
import { Workshops } from '@/store/workshops';
import { memoryDevice } from '../../../dev/standIns/memoryDevice';
import { createMemoryFile } from '../../../test/support/memoryFile';
import { memoryWorkshop } from '../../../test/support/memoryWorkshop';
import { client, settings, T0 } from '../../../test/support/records';
import { openReplica } from '../../../test/support/store';

async function createBackup(changes) {
  const { records } = await openReplica(changes);
  return readBackup(createMemoryFile(writeBackup(records, T0).bytes));
}

async function openLocalWorkshops(device = memoryDevice()) {
  const workshops = await Workshops.open(device, 'USD');
  await workshops.replica.commit(() => [client('current')]);
  return workshops;
}

async function joinSyncedOwner(...changes) {
  const owner = await memoryWorkshop().join('owner', 'owner', { start: 'upload' });
  for (const change of changes) {
    await owner.save(change);
  }
  await owner.sync();
  return owner;
}

const listClientNames = ({ replica }) =>
  replica.records
    .all('client')
    .map(row => row.name)
    .sort();

describe('a local workshop', () => {
  test('is replaced by the backup', async () => {
    const workshops = await openLocalWorkshops();
    await restoreBackup(workshops, await createBackup([client('restored')]));
    expect(listClientNames(workshops)).toEqual(['restored']);
  });

  test('keeps its plan', async () => {
    const workshops = await openLocalWorkshops();
    await workshops.replica.transact(state => [putState({ ...state, plan: 'basic' })]);
    await restoreBackup(workshops, await createBackup([]));
    expect(workshops.replica.state.plan).toBe('basic');
  });

  test('gets a new device id', async () => {
    const workshops = await openLocalWorkshops();
    const previousId = workshops.replica.state.deviceId;
    await restoreBackup(workshops, await createBackup([]));
    expect(workshops.replica.state.deviceId).not.toBe(previousId);
  });

  test.each([1, 2, 3])('is unchanged when storage write %i fails', async failingWrite => {
    const device = memoryDevice();
    const workshops = await openLocalWorkshops(device);
    const backup = await createBackup([client('restored')]);
    const { setMany } = device.storage;
    let writeCount = 0;
    device.storage.setMany = values => {
      writeCount += 1;
      return writeCount === failingWrite ? Promise.reject(new Error('ENOSPC')) : setMany(values);
    };
    await expect(restoreBackup(workshops, backup)).rejects.toThrow('ENOSPC');
    expect(listClientNames(await Workshops.open(device, 'USD'))).toEqual(['current']);
  });
});

describe('a synced workshop', () => {
  test('gains missing records and keeps its own', async () => {
    const owner = await joinSyncedOwner(client('current'));
    await restoreBackup(owner.workshops, await createBackup([client('restored')]));
    await owner.sync();
    expect(listClientNames(owner)).toEqual(['current', 'restored']);
  });

  test('keeps edits made after the backup', async () => {
    const owner = await joinSyncedOwner(client('a'), update('client', 'a', { name: 'edited' }));
    await restoreBackup(owner.workshops, await createBackup([client('a')]));
    await owner.sync();
    expect(listClientNames(owner)).toEqual(['edited']);
  });

  test('keeps deletions made after the backup', async () => {
    const owner = await joinSyncedOwner(client('a'), remove('client', 'a'));
    await restoreBackup(owner.workshops, await createBackup([client('a')]));
    await owner.sync();
    expect(listClientNames(owner)).toEqual([]);
  });

  test('refuses a backup until the first download has brought its currency', async () => {
    const { workshops } = await memoryWorkshop().join('owner');
    const backup = await createBackup([client('restored')]);
    await expect(restoreBackup(workshops, backup)).rejects.toThrow('notDownloaded');
  });

  test('refuses a backup in another currency', async () => {
    const owner = await joinSyncedOwner();
    const backup = await createBackup([settings({ currency: 'JPY' })]);
    await expect(restoreBackup(owner.workshops, backup)).rejects.toThrow('currencyMismatch');
  });
});
