import { remove, update } from '@/domain/records/change';
import { KIND_NAMES } from '@/domain/records/kinds';
import { PULL, PUSH } from '@/domain/server/syncCallables';
import { SYNC_LIMITS } from '@/domain/sync/protocol';
import { answerPull } from '@/domain/sync/pull';
import { createWorkshop } from '../../dev/server/fixtures';
import { fieldOverrides } from '../../firestore.indexes.json';
import { buildDraftChange, WORKSHOP_CHANGES } from '../support/calculator';
import { callFunction } from '../support/emulators';
import { client, job, order, orderLine } from '../support/records';
import { buildPullRequest, buildPushRequest, pullAs, pushAs } from '../support/syncRequests';

let workshop;
let owner;

beforeEach(async () => {
  workshop = await createWorkshop();
  owner = workshop.owner;
});

const buildClients = count => Array.from({ length: count }, (_, index) => client(`c${index}`));

describe('push', () => {
  test('a repeated request does not undo a later edit', async () => {
    await workshop.saveChanges([client('ada')]);
    const request = buildPushRequest(workshop, [update('client', 'ada', { phone: 'first' })]);
    await callFunction(owner, PUSH, request);
    const { rev } = await pushAs(owner, workshop, [update('client', 'ada', { phone: 'second' })]);

    await callFunction(owner, PUSH, request);

    expect(await workshop.readRow('client', 'ada')).toMatchObject({ phone: 'second', rev });
  });

  test('concurrent orders that propose one number all get distinct numbers', async () => {
    const orderIds = ['a', 'b', 'c', 'd', 'e', 'f'];

    await Promise.all(orderIds.map(id => pushAs(owner, workshop, [order(id, 1)])));

    const { rows } = await pullAs(owner, workshop);
    expect(rows.order.map(row => row.number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('a taken number is found among more proposals than one Firestore query accepts', async () => {
    await workshop.saveChanges([order('existing', 40)]);
    const orders = Array.from({ length: 40 }, (_, index) => order(`o${index}`, index + 1));

    const { outcomes } = await pushAs(owner, workshop, orders);

    expect(outcomes).toMatchObject([{ proposed: 40, given: 41 }]);
  });

  test.each([
    ['a nested array', { future: [[1]] }],
    ['a reserved key', { future: { __name__: 1 } }],
    ['an oversized record', { future: 'x'.repeat(SYNC_LIMITS.recordSize) }],
  ])('a change set with %s is refused without blocking the next', async (_title, fields) => {
    const { outcomes } = await pushAs(owner, workshop, [client('bad', fields), client('good')]);

    expect(outcomes).toEqual([{ seq: 1, index: 0, refused: 'invalid' }]);
  });

  test('text that ends in half an emoji is stored', async () => {
    await pushAs(owner, workshop, [client('ada', { name: '😀 Ada \ud83d' })]);

    expect(await workshop.readRow('client', 'ada')).toMatchObject({ name: '😀 Ada \ufffd' });
  });

  test.each([
    [
      'too many changes',
      () => buildPushRequest(workshop, buildClients(SYNC_LIMITS.changesPerSet + 1)),
    ],
    [
      'too many characters',
      () =>
        buildPushRequest(workshop, [client('a', { name: 'x'.repeat(2 * SYNC_LIMITS.pushSize) })]),
    ],
    ['a path as workshopId', () => buildPushRequest({ workshopId: 'a/member/b' }, [])],
    ['no payload', () => null],
  ])('a request with %s is rejected', async (_title, buildRequest) => {
    await expect(callFunction(owner, PUSH, buildRequest())).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
    });
  });

  test("an operator's order line is priced from the stored records", async () => {
    await workshop.saveChanges(WORKSHOP_CHANGES);
    const operator = await workshop.addMember('operator');
    const line = orderLine('line', 'o1', {
      source: { kind: 'draft', id: 'draft1' },
      job: job({
        materials: [{ itemId: 'pla', name: 'PLA', unit: 'g', qty: '150' }],
        machines: [{ machineId: 'mk4', name: 'MK4', seconds: '14400' }],
      }),
    });

    await pushAs(operator, workshop, [buildDraftChange(), order('o1', 1), line]);

    const { price } = await workshop.readRow('orderLine', 'line');
    expect(Number(price.total)).toBe(6);
  });
});

describe('pull', () => {
  test('pages through one revision without gaps or repeats', async () => {
    await workshop.saveChanges(buildClients(7));
    const pulledIds = [];

    let page = { cursors: {}, done: false };
    while (!page.done) {
      const request = buildPullRequest(workshop, page.cursors);
      page = await answerPull(workshop.database, owner.userId, request, Date.now(), 3);
      pulledIds.push(...(page.rows.client ?? []).map(row => row.id));
    }

    expect(pulledIds).toEqual(buildClients(7).map(change => change.id));
  });

  test('returns only what changed after the cursors, including tombstones', async () => {
    await workshop.saveChanges(buildClients(3));
    const { cursors } = await pullAs(owner, workshop);
    await pushAs(owner, workshop, [remove('client', 'c1')]);

    const { rows } = await pullAs(owner, workshop, cursors);

    expect(rows).toEqual({ client: [expect.objectContaining({ id: 'c1', deleted: true })] });
  });

  test('stops a client with an older protocol', async () => {
    const request = { ...buildPullRequest(workshop), protocol: 0 };

    await expect(callFunction(owner, PULL, request)).rejects.toMatchObject({ reason: 'outdated' });
  });
});

describe.each([
  ['push', user => pushAs(user, workshop, [client('ada')])],
  ['pull', user => pullAs(user, workshop)],
])('the plan check of %s', (_name, syncAs) => {
  test.each(['lite', 'basic', 'pro'])('stops the owner on %s', async plan => {
    await workshop.setPlan(plan);

    await expect(syncAs(owner)).rejects.toMatchObject({ reason: 'plan', plan });
  });

  test('stops a member on webPlus', async () => {
    const coowner = await workshop.addMember('coowner');
    await workshop.setPlan('webPlus');

    await expect(syncAs(coowner)).rejects.toMatchObject({ reason: 'plan', plan: 'webPlus' });
  });
});

describe('firestore.indexes.json', () => {
  test.each(['fields', 'stamps'])('exempts the %s map of every kind', fieldPath => {
    const exemptKinds = fieldOverrides
      .filter(override => override.fieldPath === fieldPath && override.indexes.length === 0)
      .map(override => override.collectionGroup);

    expect(exemptKinds.sort()).toEqual([...KIND_NAMES].sort());
  });

  test('a query on a field that it does not index fails on the emulator too', async () => {
    const query = workshop.database.read(reader => reader.where('client', 'name', ['Ada']));

    await expect(query).rejects.toThrow('no index for fields.name of client');
  });
});
