import { buildChangeLog, listNotifications } from '@/domain/notifications/changeLog';
import { update } from '@/domain/records/change';
import { WorkingCopy } from '@/domain/sync/workingCopy';
import { memoryDevice } from '../../../../dev/standIns/memoryDevice';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { entry, item, order } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const STOCKED = [item('pla', { minQty: '200' }), entry('receipt', 'pla', 'receipt', '1000')];
const LOW = [...STOCKED, entry('use', 'pla', 'use', '900')];

/** Uploads `uploadedChanges`, syncs each of `changes`, and lists the kinds of notification. */
async function listNotificationKinds(uploadedChanges, changes) {
  const { database, join } = memoryWorkshop();
  const changeLog = [];
  database.listeners.add(commit => changeLog.push(...buildChangeLog(commit.rows)));
  const device = memoryDevice();
  await openReplica(uploadedChanges, device);
  const owner = await join('owner', 'owner', { device, start: 'upload' });
  await owner.sync();
  for (const change of changes) {
    await owner.save(change);
    await owner.sync();
  }
  const notifications = await database.read(reader =>
    new WorkingCopy(reader).compute(records => listNotifications(records, changeLog)),
  );
  return notifications.map(notification => notification.kind);
}

test.each([
  ['a use down to exactly the minimum', STOCKED, [entry('a', 'pla', 'use', '800')]],
  [
    'two uses below the minimum',
    STOCKED,
    [entry('a', 'pla', 'use', '850'), entry('b', 'pla', 'use', '10')],
  ],
  [
    'a raised minimum',
    [...STOCKED, entry('use', 'pla', 'use', '600')],
    [update('item', 'pla', { minQty: '500' })],
  ],
  [
    'a corrected use',
    [...STOCKED, entry('use', 'pla', 'use', '90')],
    [update('entry', 'use', { qty: '900' })],
  ],
])('%s causes one low-stock notification', async (_, uploadedChanges, changes) => {
  expect(await listNotificationKinds(uploadedChanges, changes)).toEqual(['lowStock']);
});

test.each([
  ['a first upload', [...LOW, order('o1', 1)], []],
  ['a use that stays above the minimum', STOCKED, [entry('a', 'pla', 'use', '799')]],
  ['a use of an item that was uploaded low', LOW, [entry('a', 'pla', 'use', '10')]],
  ['a correction of the entry that crossed', LOW, [update('entry', 'use', { qty: '950' })]],
  ['a new item with no stock', [], [item('petg', { minQty: '200' })]],
  ['an edit of an order', [order('o1', 1)], [update('order', 'o1', { notes: 'Red' })]],
])('%s causes no notification', async (_, uploadedChanges, changes) => {
  expect(await listNotificationKinds(uploadedChanges, changes)).toEqual([]);
});
