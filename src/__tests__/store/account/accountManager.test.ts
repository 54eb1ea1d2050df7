import { create } from '@/domain/records/change';
import { firstSettings } from '@/domain/records/firstSettings';
import { moveLocalRecords } from '@/store/account/localRecords';
import { findLocalSlot, openLocalWorkshop } from '@/store/account/slots';
import { memoryStorage } from '../../../../dev/standIns/memoryDevice';
import {
  createMemoryAccountServer,
  launchAccountApp,
  runPendingWork,
} from '../../../../test/support/memoryAccount';
import { memoryWorkshop } from '../../../../test/support/memoryWorkshop';
import { client, settings } from '../../../../test/support/records';

const SHARED_RECORDS = [
  create('settings', 'main', { ...firstSettings('USD'), name: 'Shared' }),
  client('sharedClient'),
];

let workshop;
let server;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  workshop = memoryWorkshop();
  await workshop.setMember('owner', 'owner');
  server = createMemoryAccountServer(workshop);
  app = await launchAccountApp(server);
  await app.saveChanges(client('localClient'));
});

afterEach(() => jest.useRealTimers());

const listServerClientIds = () =>
  workshop.database
    .rows('client')
    .map(row => row.id)
    .sort();

async function setPlan(plan) {
  workshop.database.info = { ...workshop.database.info, plan };
  await workshop.serverWrites([]);
  await runPendingWork();
}

describe('first sign-in to an account with no records', () => {
  test('uploads the local workshop', async () => {
    await app.signIn('owner');
    expect(listServerClientIds()).toEqual(['localClient']);
  });

  test('on Pro, applies the plan locally and does not sync', async () => {
    await setPlan('pro');
    await app.signIn('owner');
    expect(app.workshops.replica.state).toMatchObject({ plan: 'pro', link: null });
  });

  test('uploads once a web plan is bought', async () => {
    await setPlan('pro');
    await app.signIn('owner');
    await setPlan('webPlus');

    await app.manager.refresh();
    await runPendingWork();

    expect(listServerClientIds()).toEqual(['localClient']);
  });

  test('retries if the server was unreachable', async () => {
    server.isOnline = false;
    await app.signIn('owner');
    server.isOnline = true;

    await jest.advanceTimersByTimeAsync(30_000);

    expect(listServerClientIds()).toEqual(['localClient']);
  });

  test.each([0, 1, 2, 3, 4, 5, 6])(
    'completes the upload after a crash at write %i',
    async writeCount => {
      app.stop();
      const storedValues = new Map();
      const storage = memoryStorage(storedValues);
      const crashingApp = await launchAccountApp(server, storedValues, storage);
      await crashingApp.saveChanges(client('localClient'));
      const { setMany } = storage;
      storage.setMany = jest.fn(async values => {
        if (storage.setMany.mock.calls.length > writeCount) {
          throw new Error('Simulated crash');
        }
        await setMany(values);
      });
      await crashingApp.signIn('owner');

      const restartedApp = await crashingApp.restart();
      await restartedApp.signIn('owner');

      expect(listServerClientIds()).toEqual(['localClient']);
    },
  );
});

describe('first sign-in to an account with records', () => {
  beforeEach(() => workshop.serverWrites(SHARED_RECORDS));

  test("opens the account's workshop without the local records", async () => {
    await app.signIn('owner');
    expect(app.listClientIds()).toEqual(['sharedClient']);
  });

  test('keeps the local workshop', async () => {
    await app.signIn('owner');
    await openLocalWorkshop(app.workshops);
    expect(app.listClientIds()).toEqual(['localClient']);
  });

  test('a refresh does not switch away from the local workshop', async () => {
    await app.signIn('owner');
    await openLocalWorkshop(app.workshops);
    await app.manager.refresh();
    expect(app.listClientIds()).toEqual(['localClient']);
  });

  test('moveLocalRecords sends the local records', async () => {
    await app.signIn('owner');
    await moveLocalRecords(app.workshops);
    await runPendingWork();
    expect(listServerClientIds()).toEqual(['localClient', 'sharedClient']);
  });

  test('moveLocalRecords fills only the settings that are empty', async () => {
    await app.saveChanges(settings({ name: 'Local', kwhPrice: '0.3' }));
    await app.signIn('owner');

    await moveLocalRecords(app.workshops);

    expect(app.workshops.replica.records.get('settings', 'main')).toMatchObject({
      name: 'Shared',
      kwhPrice: '0.3',
    });
  });

  test.each([
    ['another currency', 'owner', 'EUR', 'account:errors.currencyMismatch'],
    ['a role without the section', 'storekeeper', 'USD', 'common:errors.notAllowed'],
  ])(
    'moveLocalRecords refuses %s and keeps the local workshop',
    async (_title, roleId, currency, textKey) => {
      await workshop.setMember(roleId, roleId);
      await app.saveChanges(settings({ currency }));
      await app.signIn(roleId);

      await expect(moveLocalRecords(app.workshops)).rejects.toThrow(textKey);
      expect(findLocalSlot(app.workshops)).toBeDefined();
    },
  );
});

describe('with an unsent change', () => {
  beforeEach(async () => {
    await workshop.serverWrites(SHARED_RECORDS);
    await workshop.setMember('coowner', 'coowner');
    await app.signIn('coowner');
    server.isOnline = false;
    await app.saveChanges(client('unsentClient'));
  });

  test('an offline launch opens the workshop, signed in', async () => {
    const restartedApp = await app.restart();

    expect(restartedApp.manager.state.getState().user.uid).toBe('coowner');
    expect(restartedApp.listClientIds()).toEqual(['sharedClient', 'unsentClient']);
  });

  test('resume sends it without waiting for the backoff', async () => {
    await jest.advanceTimersByTimeAsync(100_000);
    server.isOnline = true;

    app.manager.resume();
    await jest.advanceTimersByTimeAsync(0);

    expect(listServerClientIds()).toContain('unsentClient');
  });

  test('sign-out opens the local workshop', async () => {
    await app.manager.signOut();
    expect(app.listClientIds()).toEqual(['localClient']);
  });

  test.each([{}, { erase: 'synced' }])(
    'signOut(%j) keeps it for the next sign-in',
    async options => {
      await app.manager.signOut(options);
      server.isOnline = true;

      await app.signIn('coowner');

      expect(listServerClientIds()).toContain('unsentClient');
    },
  );

  test('another member who signs in neither sees nor sends it', async () => {
    await app.manager.signOut();
    server.isOnline = true;

    await app.signIn('owner');

    expect(app.listClientIds()).toEqual(['sharedClient']);
  });

  test('a direct switch to another account closes the workshop', async () => {
    await app.signIn('stranger');
    expect(app.listClientIds()).toEqual(['localClient']);
  });

  test('a session that the server ends leaves a notice', async () => {
    await server.signOut();
    expect(app.manager.state.getState().notice).toEqual({ type: 'sessionEnded' });
  });

  test('a requested sign-out leaves no notice', async () => {
    await app.manager.signOut();
    expect(app.manager.state.getState().notice).toBeNull();
  });

  describe('after the member is removed', () => {
    beforeEach(async () => {
      server.isOnline = true;
      await workshop.setMember('coowner', 'coowner', 'removed');
      await runPendingWork();
    });

    test('no record of the workshop remains in storage', () => {
      expect(app.getStoredText()).not.toMatch(/sharedClient|unsentClient/);
    });

    test('the notice survives a restart', async () => {
      const { manager } = await app.restart();
      expect(manager.state.getState().notice).toEqual({
        type: 'removed',
        workshopName: 'Shared',
        unsentCount: 1,
      });
    });
  });
});

describe('signing out and removing data', () => {
  beforeEach(() => app.signIn('owner'));

  test('erases a fully synced workshop', async () => {
    await app.manager.signOut({ erase: 'synced' });
    expect(app.getStoredText()).not.toContain('localClient');
  });

  test('leaves exactly one local workshop', async () => {
    await app.manager.signOut({ erase: 'synced' });
    await runPendingWork();
    expect(app.workshops.current.getState().slots).toMatchObject([{ account: null }]);
  });

  test('keeps a workshop whose plan has lapsed, because it cannot be downloaded', async () => {
    await setPlan('lite');
    await app.manager.signOut({ erase: 'synced' });

    await app.signIn('owner');

    expect(app.listClientIds()).toEqual(['localClient']);
  });
});

describe('a Pro plan that is paid for one more day', () => {
  const DAY_MS = 86_400_000;

  async function getPlanAfterRestart(delayMs) {
    jest.setSystemTime(Date.now() + delayMs);
    const restartedApp = await app.restart();
    return restartedApp.workshops.replica.state.plan;
  }

  beforeEach(async () => {
    workshop.database.info = { ...workshop.database.info, planUntil: Date.now() + DAY_MS };
    await setPlan('pro');
    await app.signIn('owner');
  });

  test('lasts until then after sign-out', async () => {
    await app.manager.signOut();
    expect(await getPlanAfterRestart(DAY_MS / 2)).toBe('pro');
  });

  test('ends then after sign-out', async () => {
    await app.manager.signOut();
    expect(await getPlanAfterRestart(2 * DAY_MS)).toBe('lite');
  });

  test('is kept while signed in and offline, because it may have been renewed', async () => {
    server.isOnline = false;
    expect(await getPlanAfterRestart(2 * DAY_MS)).toBe('pro');
  });
});
