import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { create } from '@/domain/records/change';
import { buildWidgetContent } from '@/services/widgetContent';
import { lockPreference } from '@/store/lockPreference';
import { openStore } from '@/store/openStore';
import { freshLink, putState } from '@/store/replicaState';
import { memoryDevice } from '../../../dev/standIns/memoryDevice';
import { client, order, printer, T0 } from '../../../test/support/records';

const LOCALE = { tag: 'en-US', currency: 'USD', decimalMark: '.' };

function createPrintJob(id, seconds) {
  const fields = { orderId: null, machineId: id, startedAt: T0 - 60_000, endedAt: null };
  return create('printJob', id, { ...fields, seconds, state: 'running' });
}

async function buildRows(widgetName, { access, isLockEnabled = false } = {}) {
  const store = await openStore(memoryDevice({ now: () => T0 }), 'USD');
  const { replica } = store.workshops;
  const changes = [
    client('Ada'),
    order('open', 1, { status: 'printing', clientId: 'Ada' }),
    order('late', 2, { deadline: '2024-12-01' }),
    order('done', 3, { status: 'delivered' }),
    ...['Running', 'Ended'].map(name => printer(name)),
    createPrintJob('Running', 3600),
    createPrintJob('Ended', 30),
  ];
  await replica.commit(() => changes, { bulk: true });
  await store.preferences.set(lockPreference, isLockEnabled);
  if (access) {
    const link = freshLink({ workshopId: 'shop', userId: 'member', access }, 'download');
    await replica.transact(state => [putState({ ...state, link })]);
  }
  return buildWidgetContent(widgetName, store, LOCALE).rows;
}

test('statistics show the owner revenue and counts', async () => {
  expect(await buildRows('StatisticsWidget')).toMatchObject([
    { label: 'Revenue, Jan', value: '$0.00' },
    { label: 'Orders in progress', value: '2' },
    { label: 'Overdue', value: '1' },
    { label: 'Low stock', value: '0' },
  ]);
});

test.each([
  ['while the lock is on', { isLockEnabled: true }],
  ['without "See money"', { access: { ...BUILT_IN_ROLES.coowner, seeMoney: false } }],
])('statistics omit revenue %s', async (_case, options) => {
  const rows = await buildRows('StatisticsWidget', options);
  expect(rows.map(row => row.label)).toEqual(['Orders in progress', 'Overdue', 'Low stock']);
});

test('orders in progress are listed by deadline, each with its deep link', async () => {
  expect(await buildRows('OrdersWidget')).toMatchObject([
    { label: '#2', value: 'Overdue', url: 'layerworth://orders/late' },
    { label: '#1 Ada', value: 'Printing', url: 'layerworth://orders/open' },
  ]);
});

test('the print timer lists only prints that are still running', async () => {
  expect(await buildRows('PrintTimerWidget')).toMatchObject([{ label: 'Running' }]);
});

test.each(['OrdersWidget', 'PrintTimerWidget'])('%s is empty for a storekeeper', async name => {
  expect(await buildRows(name, { access: BUILT_IN_ROLES.storekeeper })).toEqual([]);
});
