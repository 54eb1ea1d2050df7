import { randomUUID } from 'node:crypto';
import { create, update } from '@/domain/records/change';
import { nextStamp } from '@/domain/records/stamp';
import { PUSH } from '@/domain/server/syncCallables';
import { REGISTER_PUSH_TOKEN, UNREGISTER_PUSH_TOKEN } from '@/domain/server/teamCallables';
import { PROTOCOL } from '@/domain/sync/protocol';
import { createUser, createWorkshop } from '../../dev/server/fixtures';
import { deliverNotifications } from '../../functions/src/notifications/delivery';
import { registerDevice } from '../../functions/src/notifications/devices';
import { handlePrintEnd } from '../../functions/src/notifications/printEnd';
import { getQueueCollection } from '../../functions/src/notifications/queue';
import { callFunction } from '../support/emulators';
import { createLocalServer, waitUntilEmpty } from '../support/localServer';
import { readMailbox } from '../support/mailbox';
import { client, entry, item, order, printer } from '../support/records';

const LOW_STOCK = {
  id: 'lowStock~pla~1',
  kind: 'lowStock',
  target: { itemId: 'pla' },
  name: 'PLA',
};
const LOW_STOCK_CHANGES = [
  item('pla', { name: 'PLA', minQty: '200' }),
  entry('e1', 'pla', 'receipt', '1000', { paid: '77.77' }),
  entry('e2', 'pla', 'use', '900'),
];
const server = createLocalServer();

let workshop;
let members;
beforeEach(async () => {
  workshop = await createWorkshop();
  members = {
    owner: workshop.owner,
    operator: await workshop.addMember('operator'),
    storekeeper: await workshop.addMember('storekeeper'),
    removed: await workshop.addMember('coowner', 'removed'),
  };
  // Each member's push token is their user id.
  for (const { userId } of Object.values(members)) {
    await registerDevice(server.firestore, userId, { pushToken: userId, mutedKinds: [] });
  }
});

/** Pushes `changes` as the owner and waits until the trigger has handled them. */
async function pushChanges(changes, options = {}) {
  const deviceId = randomUUID().slice(0, 8);
  const stamp = nextStamp(null, Date.now(), deviceId);
  const sets = [{ seq: 1, changes: changes.map(change => ({ ...change, stamp })), ...options }];
  const { owner, workshopId, database } = workshop;
  const { outcomes } = await callFunction(owner, PUSH, {
    protocol: PROTOCOL,
    workshopId,
    deviceId,
    sets,
  });
  expect(outcomes).toEqual([]);
  await waitUntilEmpty(getQueueCollection(database.ref));
}

async function readMessages(recipient) {
  return (await readMailbox(recipient)).map(text => JSON.parse(text));
}

/** Lists a member's key once for each message that they received. */
async function listRecipients() {
  const recipients = [];
  for (const [key, { userId }] of Object.entries(members)) {
    recipients.push(...(await readMessages(userId)).map(() => key));
  }
  return recipients;
}

function deliverLowStock(sendingServer = server) {
  return deliverNotifications(sendingServer, workshop.database, [LOW_STOCK], Date.now());
}

describe('the trigger', () => {
  test('sends a new order to members with Orders, except its author', async () => {
    await pushChanges([client('ada'), order('o1', 7, { clientId: 'ada' })]);
    expect(await listRecipients()).toEqual(['operator']);
  });

  test('sends low stock to members with Stock, once per crossing', async () => {
    await pushChanges(LOW_STOCK_CHANGES);
    await pushChanges([entry('e3', 'pla', 'use', '10')]);
    expect(await listRecipients()).toEqual(['owner', 'storekeeper']);
  });

  test('sends a message that holds no amounts', async () => {
    await pushChanges(LOW_STOCK_CHANGES);
    expect(await readMessages(members.storekeeper.userId)).toEqual([
      {
        id: expect.stringMatching(/^lowStock~pla~\d$/),
        kind: 'lowStock',
        target: { workshopId: workshop.workshopId, itemId: 'pla' },
        title: 'Running low: PLA',
        body: 'It is now on the shopping list.',
      },
    ]);
  });

  test('sends nothing for bulk changes', async () => {
    await pushChanges([...LOW_STOCK_CHANGES, order('o1', 1)], { bulk: true });
    expect(await listRecipients()).toEqual([]);
  });
});

describe('deliverNotifications', () => {
  test('sends once when an invocation is repeated', async () => {
    await deliverLowStock();
    await deliverLowStock();
    expect(await listRecipients()).toEqual(['owner', 'storekeeper']);
  });

  test('sends on a retry after an invocation was terminated while sending', async () => {
    await new Promise(resolve => {
      function sendWithoutSettling() {
        resolve();
        return new Promise(() => {});
      }
      deliverLowStock(createLocalServer({ push: { send: sendWithoutSettling } }));
    });
    await deliverLowStock();
    expect(await listRecipients()).toEqual(['owner', 'storekeeper']);
  });

  test('sends on a retry after the push service failed', async () => {
    const failingServer = createLocalServer({
      push: { send: () => Promise.reject(new Error('Unavailable')) },
    });
    await expect(deliverLowStock(failingServer)).rejects.toThrow('Unavailable');
    await deliverLowStock();
    expect(await listRecipients()).toEqual(['owner', 'storekeeper']);
  });

  test.each([
    [
      'muted the kind',
      pushToken =>
        callFunction(members.storekeeper, REGISTER_PUSH_TOKEN, {
          pushToken,
          mutedKinds: ['lowStock'],
        }),
    ],
    ['signed out', pushToken => callFunction(null, UNREGISTER_PUSH_TOKEN, { pushToken })],
    [
      'switched account',
      async pushToken =>
        callFunction(await createUser(), REGISTER_PUSH_TOKEN, { pushToken, mutedKinds: [] }),
    ],
    ['lost the team plan', () => workshop.setPlan('webPlus')],
  ])('skips a device that %s', async (_, changeDevice) => {
    await changeDevice(members.storekeeper.userId);
    await deliverLowStock();
    expect(await listRecipients()).toEqual(['owner']);
  });
});

describe('a print timer', () => {
  const DAY_MS = 86_400_000;

  /** Resolves to the task that the trigger scheduled. */
  async function startPrintJob(seconds = 3600, startedAt = Date.now()) {
    const fields = {
      orderId: null,
      machineId: 'mk4',
      startedAt,
      seconds,
      state: 'running',
      endedAt: null,
    };
    await pushChanges([printer('mk4'), create('printJob', 'job', fields)]);
    const [scheduled] = await readMessages(workshop.workshopId);
    return scheduled;
  }

  test('schedules a task for its end time', async () => {
    const startedAt = Date.now();
    const { runAt } = await startPrintJob(3600, startedAt);
    expect(runAt).toBe(startedAt + 3_600_000);
  });

  test('notifies members with Orders or Printers once when its task repeats', async () => {
    const { task, runAt } = await startPrintJob();
    await handlePrintEnd(server, task, runAt);
    await handlePrintEnd(server, task, runAt);
    expect(await listRecipients()).toEqual(['owner', 'operator']);
  });

  test.each([{ state: 'cancelled' }, { seconds: 7200 }])(
    'ignores its task after the update %j',
    async fields => {
      const { task, runAt } = await startPrintJob();
      await workshop.saveChanges([update('printJob', 'job', fields)]);
      await handlePrintEnd(server, task, runAt);
      expect(await listRecipients()).toEqual([]);
    },
  );

  test('of 40 days is rescheduled when its first task runs', async () => {
    const { task, runAt } = await startPrintJob((40 * DAY_MS) / 1000);
    await handlePrintEnd(server, task, runAt);
    const [, rescheduled] = await readMessages(workshop.workshopId);
    expect(rescheduled.runAt).toBe(task.endsAt);
  });
});
