import * as logger from 'firebase-functions/logger';
import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { create } from '@/domain/records/change';
import { KIND_NAMES } from '@/domain/records/kinds';
import { fieldOf } from '@/domain/records/validate';
import { PULL, PUSH } from '@/domain/server/syncCallables';
import { REGISTER_PUSH_TOKEN } from '@/domain/server/teamCallables';
import { freshLink } from '@/store/replicaState';
import { Workshops } from '@/store/workshops';
import { memoryDevice, memoryStorage } from '../../dev/standIns/memoryDevice';
import { convertToHttpsError } from '../../functions/src/errors';
import { getQueueCollection } from '../../functions/src/notifications/queue';
import { createActors } from '../rules/actors';
import { buildCallableRequest, CALLABLES } from '../rules/callables';
import { buildCalculation } from '../support/calculator';
import { callFunction } from '../support/emulators';
import { waitUntilEmpty } from '../support/localServer';
import { readMailbox } from '../support/mailbox';
import { syncOnce } from '../support/memoryWorkshop';
import { entry, item, order, orderLine } from '../support/records';
import {
  buildSampleFields,
  buildSampleRow,
  isMoneyField,
  SENTINEL_PATTERN,
} from '../support/sampleRecords';
import { pullAs, pushAs } from '../support/syncRequests';

jest.mock('firebase-functions/logger');

let fixture;
let workshop;

beforeAll(async () => {
  fixture = await createActors();
  workshop = fixture.workshop;
  // `main` is the id of the settings record, whose rates price an operator's order.
  await workshop.importRows(KIND_NAMES.map(kind => buildSampleRow(kind, 'main', undefined)));
});

/** The real store, syncing with the emulator and recording all that it receives and stores. */
async function openRecordingDevice(roleId) {
  const user = await workshop.addMember(roleId);
  const storedValues = new Map();
  const responses = [];
  async function callAndRecord(callable, request) {
    const response = await callFunction(user, callable, request);
    responses.push(response);
    return response;
  }
  const server = {
    push: request => callAndRecord(PUSH, request),
    pull: request => callAndRecord(PULL, request),
  };
  const workshops = await Workshops.open(
    memoryDevice({ storage: memoryStorage(storedValues) }),
    'USD',
  );
  const account = { userId: user.userId, workshopId: workshop.workshopId };
  const link = freshLink({ ...account, access: BUILT_IN_ROLES[roleId] }, 'download');
  await workshops.add({ account, rows: [], state: { plan: 'webTeam', link } });
  await syncOnce(workshops.replica, server);
  return {
    user,
    replica: workshops.replica,
    sync: () => syncOnce(workshops.replica, server),
    getResponseText: () => JSON.stringify(responses),
    getStoredText: () => [...storedValues.values()].join('\n'),
  };
}

test("a co-owner's device stores the sentinel value, so the other tests can detect it", async () => {
  const device = await openRecordingDevice('coowner');

  expect(device.getStoredText()).toMatch(SENTINEL_PATTERN);
});

describe.each(['operator', 'storekeeper'])('%s', roleId => {
  test('stores no sentinel value after the first download', async () => {
    const device = await openRecordingDevice(roleId);

    expect(device.getStoredText()).not.toMatch(SENTINEL_PATTERN);
  });

  test('pulls no money field, whatever its type', async () => {
    const { rows } = await pullAs(fixture.users[roleId], workshop);

    const pulledFields = Object.entries(rows).flatMap(([kind, kindRows]) =>
      kindRows.flatMap(row => Object.keys(row)).flatMap(name => fieldOf(kind, name) ?? []),
    );
    expect(pulledFields).not.toHaveLength(0);
    expect(pulledFields.filter(isMoneyField)).toEqual([]);
  });

  test('receives notifications with no sentinel value', async () => {
    const user = fixture.users[roleId];
    await callFunction(user, REGISTER_PUSH_TOKEN, { pushToken: user.userId, mutedKinds: [] });

    await pushAs(workshop.owner, workshop, [
      order(roleId, 2, { clientId: 'main' }),
      create('orderLine', roleId, { ...buildSampleFields('orderLine'), orderId: roleId }),
      item(roleId, { minQty: '200' }),
      entry(`${roleId}-1`, roleId, 'receipt', '1000', { paid: '73.1937' }),
      entry(`${roleId}-2`, roleId, 'use', '900'),
    ]);
    await waitUntilEmpty(getQueueCollection(workshop.database.ref));

    const notifications = await readMailbox(user.userId);
    expect(notifications).not.toHaveLength(0);
    expect(notifications.join('\n')).not.toMatch(SENTINEL_PATTERN);
  });
});

test('money that the server fills in for an operator is not returned', async () => {
  const device = await openRecordingDevice('operator');
  await device.replica.commit(() => [
    create('draft', 'copy', buildCalculation({ source: { kind: 'template', id: 'main' } })),
    order('byOperator', 1, { clientId: 'main' }),
    orderLine('byOperator', 'byOperator'),
  ]);

  await device.sync();

  expect(JSON.stringify(await workshop.readRow('draft', 'copy'))).toMatch(SENTINEL_PATTERN);
  expect(device.getResponseText()).not.toMatch(SENTINEL_PATTERN);
});

test('a co-owner who becomes an operator keeps no sentinel value in storage', async () => {
  const device = await openRecordingDevice('coowner');
  await workshop.setMember(device.user, 'operator');

  await device.sync();

  expect(device.getStoredText()).not.toMatch(SENTINEL_PATTERN);
});

test.each(Object.keys(CALLABLES))('%s returns no sentinel value to an operator', async name => {
  const operator = await workshop.addMember('operator');
  const request = { ...(await buildCallableRequest(name, fixture)), orderId: 'main' };

  const response = await callFunction(operator, { name }, request).catch(error => ({
    ...error,
    message: error.message,
  }));

  expect(JSON.stringify({ response })).not.toMatch(SENTINEL_PATTERN);
});

describe('an unexpected error that quotes an amount', () => {
  const error = new RangeError('amount 73.1937 is out of range');

  test('is returned without it', () => {
    expect(convertToHttpsError('push', error).toJSON()).toEqual({
      status: 'INTERNAL',
      message: 'push failed',
    });
  });

  test('is logged without it', () => {
    convertToHttpsError('push', error);

    const loggedText = JSON.stringify(logger.error.mock.lastCall);
    expect(loggedText).toContain('RangeError');
    expect(loggedText).not.toMatch(SENTINEL_PATTERN);
  });
});
