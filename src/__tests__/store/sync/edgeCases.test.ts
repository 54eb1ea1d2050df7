import { blankCalculation } from '@/domain/pricing/calculation';
import { create, update } from '@/domain/records/change';
import { updateSettings } from '@/domain/records/settings';
import { getStock } from '@/domain/stock/getStock';
import { deductOrderStock } from '@/domain/stock/orderDeduction';
import { listSoldLines } from '@/domain/stock/productionRuns';
import { pullChanges } from '@/store/sync/receive';
import { pushNext } from '@/store/sync/send';
import { memoryDevice } from '../../../../dev/standIns/memoryDevice';
import { memoryWorkshop, syncOnce } from '../../../../test/support/memoryWorkshop';
import { client, entry, item, job, order, orderLine } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const PLA_JOB = job({ materials: [{ itemId: 'pla', name: 'pla', unit: 'g', qty: '100' }] });
const ORDER_CHANGES = [order('o', 1), orderLine('l', 'o', { job: PLA_JOB })];

/** Returns an owner with 1,000 g of PLA bought for 20, and a synced member with `roleId`. */
async function createTeam(roleId, options) {
  const workshop = memoryWorkshop(options);
  const owner = await workshop.join('owner', 'owner', { start: 'upload' });
  await owner.save(item('pla'), entry('receipt', 'pla', 'receipt', '1000', { paid: '20' }));
  const member = await workshop.join('member', roleId);
  await syncInOrder(owner, member);
  return { workshop, owner, member };
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

function autosaveName({ replica }, name) {
  return replica.commit(() => [update('item', 'pla', { name })], { mergeKey: 'pla' });
}

test('offline uses of 300 g and 200 g leave 500 g on both devices', async () => {
  const { owner, member } = await createTeam('operator');
  await owner.save(entry('a', 'pla', 'use', '300'));
  await member.save(entry('b', 'pla', 'use', '200'));
  await syncInOrder(owner, member, owner);
  const quantities = [owner, member].map(({ records }) =>
    getStock(records, 'pla').qtyLeft.toNumber(),
  );
  expect(quantities).toEqual([500, 500]);
});

test('of two orders with one number, the second is renumbered and its author notified', async () => {
  const { owner, member } = await createTeam('operator');
  await owner.save(order('first', 1));
  await member.save(order('second', 1));
  await syncInOrder(owner, member);
  expect(member.records.get('order', 'second').number).toBe(2);
  expect(member.replica.notices()).toMatchObject([{ type: 'renumbered', proposed: 1, given: 2 }]);
});

test('no page of a pull is visible before the last one', async () => {
  const { owner, member } = await createTeam('operator', { rowsPerPage: 1 });
  await owner.save(...ORDER_CHANGES);
  await owner.sync();
  const orderCounts = [];
  const recordOrderCount = () => orderCounts.push(member.records.all('order').length);
  await pullChanges(member.replica, member.server, recordOrderCount);
  recordOrderCount();
  expect(orderCounts).toEqual([0, 0, 1]);
});

test('an interrupted first upload resumes at the failed request', async () => {
  const device = memoryDevice();
  await openReplica(
    Array.from({ length: 300 }, (_, index) => client(`c${index}`)),
    device,
  );
  const workshop = memoryWorkshop();
  const { replica, server } = await workshop.join('owner', 'owner', { device, start: 'upload' });
  const push = jest
    .fn(server.push)
    .mockImplementationOnce(server.push)
    .mockRejectedValueOnce(new Error('offline'));
  await expect(syncOnce(replica, { ...server, push })).rejects.toThrow('offline');
  await syncOnce(replica, { ...server, push });
  expect(push.mock.calls.map(([request]) => request.sets.length)).toEqual([200, 101, 101]);
  expect(workshop.database.rows('client')).toHaveLength(300);
});

test('a role with only Clients can tell that an order line went to stock', async () => {
  const { workshop, member } = await createTeam('sales');
  await workshop.serverWrites([
    create('role', 'sales', { name: 'Sales', sections: ['clients'], seeMoney: true }),
    ...ORDER_CHANGES,
    orderLine('stocked', 'o'),
    create('production', 'run', { itemId: 'vase', lineId: 'stocked', job: PLA_JOB, source: null }),
    entry('run~receipt', 'vase', 'receipt', '1', { productionId: 'run' }),
  ]);
  await member.sync();
  expect(listSoldLines(member.records, 'o').map(line => line.id)).toEqual(['l']);
});

describe('a setting saved before the first download', () => {
  test("is merged into the workshop's settings", async () => {
    const { workshop, owner } = await createTeam('operator');
    await owner.save(...updateSettings({ currency: 'EUR' }));
    const newDevice = await workshop.join('owner');
    await newDevice.save(...updateSettings({ name: 'Renamed' }));
    await syncInOrder(owner, newDevice);
    expect(newDevice.records.all('settings')).toMatchObject([{ name: 'Renamed', currency: 'EUR' }]);
  });

  test('is kept if the uploading device never sent any settings', async () => {
    const workshop = memoryWorkshop();
    const newDevice = await workshop.join('owner');
    await newDevice.save(...updateSettings({ name: 'Renamed' }));
    await newDevice.sync();
    expect(workshop.database.rows('settings')).toMatchObject([{ name: 'Renamed' }]);
  });
});

describe('a member without "See money"', () => {
  test('has an order line priced by the server', async () => {
    const { owner, member } = await createTeam('operator');
    await member.save(...ORDER_CHANGES);
    await syncInOrder(member, owner);
    // 100 g at 20/kg, with the default 50 % markup.
    expect(owner.records.get('orderLine', 'l')).toMatchObject({
      cost: { total: '2' },
      price: { total: '3' },
    });
  });

  test("has a copied template's money filled in by the server", async () => {
    const { owner, member } = await createTeam('operator');
    await owner.save(create('template', 't', { ...blankCalculation(), discountPct: '15' }));
    await member.save(
      create('template', 'copy', { ...blankCalculation(), source: { kind: 'template', id: 't' } }),
    );
    await syncInOrder(owner, member, owner);
    expect(owner.records.get('template', 'copy').discountPct).toBe('15');
  });

  test("deducts an order's stock without the Stock section", async () => {
    const { owner, member } = await createTeam('operator');
    await member.save(...ORDER_CHANGES);
    await member.replica.commit(deductOrderStock('o'));
    await syncInOrder(member, owner);
    expect(getStock(owner.records, 'pla').qtyLeft.toNumber()).toBe(900);
  });

  test('does not receive a field from a newer version, which may be money', async () => {
    const { owner, member } = await createTeam('operator');
    await owner.save(update('item', 'pla', { listPrice: '99' }));
    await syncInOrder(owner, member);
    expect(member.records.get('item', 'pla')).not.toHaveProperty('listPrice');
  });
});

describe('a role change', () => {
  test('removes money from the device before the new download completes', async () => {
    const { workshop, member } = await createTeam('coowner');
    await workshop.setMember('member', 'operator');
    const pull = jest
      .fn()
      .mockImplementationOnce(member.server.pull)
      .mockRejectedValue(new Error('offline'));
    await expect(syncOnce(member.replica, { ...member.server, pull })).rejects.toThrow('offline');
    expect(member.records.get('entry', 'receipt')).not.toHaveProperty('paid');
  });

  test('downloads money that was withheld', async () => {
    const { workshop, member } = await createTeam('operator');
    await workshop.setMember('member', 'coowner');
    await member.sync();
    expect(member.records.get('entry', 'receipt').paid).toBe('20');
  });

  test('replaces a now forbidden edit with a notice of what was entered', async () => {
    const { workshop, member } = await createTeam('storekeeper');
    await member.save(update('item', 'pla', { shelf: 'B2' }));
    await workshop.setMember('member', 'operator');
    await member.sync();
    expect(member.records.get('item', 'pla').shelf).toBe('');
    expect(member.replica.notices()).toMatchObject([
      { reason: 'denied', changes: [{ fields: { shelf: 'B2' } }] },
    ]);
  });
});

describe('autosaves', () => {
  test('are merged before they are sent', async () => {
    const { owner } = await createTeam('operator');
    await autosaveName(owner, 'P');
    await autosaveName(owner, 'PL');
    expect(owner.replica.outbox.inOrder()).toMatchObject([
      { changes: [{ fields: { name: 'PL' } }] },
    ]);
  });

  test('are not merged into a change set whose response was lost', async () => {
    const { owner, member } = await createTeam('operator');
    await autosaveName(owner, 'P');
    const push = request =>
      owner.server.push(request).then(() => Promise.reject(new Error('timeout')));
    await expect(pushNext(owner.replica, { push })).rejects.toThrow('timeout');
    await autosaveName(owner, 'PL');
    await syncInOrder(owner, member);
    expect(member.records.get('item', 'pla').name).toBe('PL');
  });
});
