import { readBackup } from '@/domain/backup/backupFile';
import { getStock } from '@/domain/stock/getStock';
import { restoreBackup } from '@/store/restore';
import { Workshops } from '@/store/workshops';
import { memoryDevice, memoryStorage } from '../../../dev/standIns/memoryDevice';
import backupFixture from '../../../test/fixtures/format1/backup.json';
import storeFixture from '../../../test/fixtures/format1/store.json';
import { createMemoryFile } from '../../../test/support/memoryFile';
import { memoryWorkshop, syncOnce } from '../../../test/support/memoryWorkshop';

// The fixtures were written by version 1.0.0. If a test fails, add a migration; do not edit them.

function openStoreFixture() {
  const storage = memoryStorage(new Map(Object.entries(storeFixture)));
  return Workshops.open(memoryDevice({ storage }), 'EUR');
}

async function readStoredRecords() {
  const workshops = await openStoreFixture();
  const localSlot = workshops.current.getState().slots.find(slot => !slot.account);
  return (await workshops.read(localSlot.id)).records;
}

async function readRestoredRecords() {
  const workshops = await Workshops.open(memoryDevice(), 'EUR');
  await restoreBackup(workshops, await readBackup(createMemoryFile(JSON.stringify(backupFixture))));
  return workshops.replica.records;
}

describe.each([
  ['store', readStoredRecords],
  ['backup', readRestoredRecords],
])('a format 1 %s', (_, readRecords) => {
  test('opens with every field of every kind', async () => {
    const records = await readRecords();
    for (const [kind, expectedRows] of Object.entries(backupFixture.records)) {
      expect(expectedRows.map(row => records.get(kind, row.id))).toMatchObject(expectedRows);
    }
  });

  test('replays to the same stock value', async () => {
    expect(getStock(await readRecords(), 'pla').valueLeft.toDecimal()).toBe('15');
  });
});

test('the outbox of a format 1 store is still sent', async () => {
  const { replica } = await openStoreFixture();
  const workshop = memoryWorkshop();
  await workshop.setMember('member', 'operator');
  await syncOnce(replica, workshop.serverFor('member'));
  expect(workshop.database.rows('client')).toMatchObject([{ id: 'unsent' }]);
});
