import { readBackup, writeBackup } from '@/domain/backup/backupFile';
import { create, update } from '@/domain/records/change';
import { createMemoryFile } from '../../../../test/support/memoryFile';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { client, order, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const serializeRecords = records => new TextDecoder().decode(writeBackup(records, T0).bytes);
const readText = text => readBackup(createMemoryFile(text));
const findRow = (backup, kind) => backup.records.find(record => record.kind === kind).row;

async function createBackupText(changes = [client('ada', { discountPct: '5' })]) {
  const replica = await openReplica(changes);
  return serializeRecords(replica.records);
}

async function createSyncedBackupText() {
  const workshop = memoryWorkshop();
  const owner = await workshop.join('user-42', 'owner', { start: 'upload' });
  await owner.save(order('o1', 1));
  await owner.sync();
  await workshop.serverWrites([update('order', 'o1', { publicToken: 'secret-token' })]);
  await owner.sync();
  return serializeRecords(owner.records);
}

test('a backup keeps non-ASCII text', async () => {
  const text = await createBackupText([client('c', { name: 'Zoë Жукова 🖨' })]);
  expect(findRow(await readText(text), 'client').name).toBe('Zoë Жукова 🖨');
});

test('a backup keeps the logo', async () => {
  const dataUri = 'data:image/png;base64,AAAA';
  const text = await createBackupText([create('logo', 'main', { dataUri })]);
  expect(findRow(await readText(text), 'logo').dataUri).toBe(dataUri);
});

test('a backup keeps fields added by a newer version', async () => {
  const text = await createBackupText([client('c', { loyaltyTier: 'gold' })]);
  expect(findRow(await readText(text), 'client').loyaltyTier).toBe('gold');
});

test.each(['user-42', 'webTeam', 'roleId', 'secret-token'])(
  'a backup of a synced workshop omits %s',
  async value => {
    expect(await createSyncedBackupText()).not.toContain(value);
  },
);

test('a backup saved again with indentation and a BOM gives the same records', async () => {
  const text = await createBackupText();
  const reformattedText = `\uFEFF${JSON.stringify(JSON.parse(text), null, 2)}\r\n`;
  expect(await readText(reformattedText)).toEqual(await readText(text));
});

test('a backup truncated at any length is refused', async () => {
  const text = await createBackupText();
  for (let length = 20; length < text.length; length += 1) {
    await expect(readText(text.slice(0, length))).rejects.toThrow('backup:errors.truncated');
  }
});

test.each(['', 'G1 X10 Y10', '[]', '{"app":"other","format":1}', '{"name": '])(
  'the foreign file %j is refused',
  async text => {
    await expect(readText(text)).rejects.toThrow('backup:errors.foreign');
  },
);

test.each([
  ['a higher format version', '"format":1', '"format":2', 'newer'],
  ['an unknown record kind', '"records":{', '"records":{"supplier":[],', 'newer'],
  ['an out-of-range value', '"discountPct":"5"', '"discountPct":"500"', 'invalidRecord'],
  ['a null record', '"client":[', '"client":[null,', 'invalidRecord'],
  ['no settings record', '"id":"main"', '"id":"other"', 'truncated'],
])('a backup with %s is refused', async (_, original, replacement, errorKey) => {
  const text = (await createBackupText()).replace(original, replacement);
  await expect(readText(text)).rejects.toThrow(`backup:errors.${errorKey}`);
});

test('an oversized file is refused after one short read', async () => {
  const read = jest.fn(createMemoryFile('{"app":"layerworth"').read);
  await expect(readBackup({ name: 'big', size: 201e6, read })).rejects.toThrow('errors.tooLarge');
  expect(read.mock.calls).toEqual([[0, 200]]);
});
