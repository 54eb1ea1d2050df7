import { update } from '@/domain/records/change';
import { createWorkshop } from '../../dev/server/fixtures';
import {
  accessFaults,
  button,
  expect,
  field,
  loadWorkshop,
  openTab,
  storedRecords,
} from '../support/app';
import { buildDraftChange, WORKSHOP_CHANGES } from '../support/calculator';
import { saveChanges, signIn, test, waitUntilSynced } from '../support/cloudApp';
import { client, entry, order } from '../support/records';

const WIDE = { viewport: { width: 1280, height: 800 } };

let workshop;

test.beforeEach(async () => {
  workshop = await createWorkshop();
  await workshop.saveChanges([...WORKSHOP_CHANGES, client('ada', { name: 'Ada' })]);
});

function setOffline(pages, isOffline) {
  return Promise.all(pages.map(page => page.context().setOffline(isOffline)));
}

const getPill = (page, status) => button(page, `Sync: ${status}`);

/** Holds each request to `functionName` until the returned function is called. */
async function holdRequests(page, functionName) {
  let releaseRequests;
  const release = new Promise(resolve => {
    releaseRequests = resolve;
  });
  await page.route(`**/${functionName}`, async route => {
    await release;
    await route.continue();
  });
  return releaseRequests;
}

test('a draft begun on the phone continues in a wide browser', async ({ openDevice }) => {
  const phone = await openDevice(workshop.owner);
  const desktop = await openDevice(workshop.owner, WIDE);

  await openTab(phone, 'Calculator');
  await field(phone, 'Weight').fill('137');
  await expect
    .poll(async () => JSON.stringify(await storedRecords(desktop, 'draft')))
    .toContain('"137"');
  await openTab(desktop, 'Calculator');

  await expect(field(desktop, 'Weight')).toHaveValue('137');
});

test('a remote edit keeps the text and cursor of the field being typed in', async ({
  openDevice,
}) => {
  const phone = await openDevice(workshop.owner);
  await saveChanges(phone, [buildDraftChange()]);
  const desktop = await openDevice(workshop.owner, WIDE);
  const readWeight = async page => (await storedRecords(page, 'draft'))[0]?.['material:0'].qty;
  await openTab(phone, 'Calculator');
  await field(phone, 'Weight').fill('19');
  await phone.keyboard.press('ArrowLeft');
  await expect.poll(() => readWeight(desktop)).toBe('19');

  await saveChanges(desktop, [
    update('draft', 'draft1', { 'material:0': { itemId: 'pla', qty: '777' } }),
  ]);
  await expect.poll(() => readWeight(phone)).toBe('777');
  await phone.keyboard.type('5');

  await expect(field(phone, 'Weight')).toHaveValue('159');
});

test('offline edits to different fields of a record both survive', async ({ openDevice }) => {
  const phone = await openDevice(workshop.owner);
  const desktop = await openDevice(await workshop.addMember('coowner'), WIDE);

  await setOffline([phone, desktop], true);
  await saveChanges(phone, [update('client', 'ada', { phone: '555 0100' })]);
  await saveChanges(desktop, [update('client', 'ada', { email: 'ada@example.com' })]);
  await setOffline([phone, desktop], false);

  for (const page of [phone, desktop]) {
    await expect
      .poll(() => storedRecords(page, 'client'))
      .toMatchObject([{ phone: '555 0100', email: 'ada@example.com' }]);
  }
});

test('offline uses of 300 g and 200 g leave 500 g on both devices', async ({ openDevice }) => {
  const phone = await openDevice(await workshop.addMember('storekeeper'));
  const desktop = await openDevice(workshop.owner, WIDE);

  await setOffline([phone, desktop], true);
  await saveChanges(phone, [entry('use1', 'pla', 'use', '300', { at: Date.now() })]);
  await saveChanges(desktop, [entry('use2', 'pla', 'use', '200', { at: Date.now() })]);
  await setOffline([phone, desktop], false);

  for (const page of [phone, desktop]) {
    await openTab(page, 'Stock');
    await expect(button(page, /PLA Black/)).toContainText('500 g');
  }
});

test('the author of a renumbered order is told its new number', async ({ openDevice }) => {
  const page = await openDevice(workshop.owner);
  await setOffline([page], true);
  await saveChanges(page, [order('second', 1)]);
  await workshop.saveChanges([order('first', 1)]);

  await getPill(page, 'Offline').click();
  await setOffline([page], false);

  await expect(page.getByText('Order #1 is now #2', { exact: true })).toBeVisible();
});

test('the offline pill opens the list of waiting changes', async ({ openDevice }) => {
  const page = await openDevice(workshop.owner);
  await setOffline([page], true);
  await saveChanges(page, [update('client', 'ada', { phone: '555 0100' })]);

  await getPill(page, 'Offline').click();

  await expect(page.getByText('Client changed')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});

test('the pill counts changes until the server accepts them', async ({ openDevice }) => {
  const page = await openDevice(workshop.owner);
  const releaseRequests = await holdRequests(page, 'push');

  await saveChanges(page, [client('bob')]);
  await saveChanges(page, [client('eve')]);
  await expect(getPill(page, 'Sending 2')).toBeVisible();
  releaseRequests();

  await expect(getPill(page, 'Synced')).toBeVisible();
});

test('a refused change shows what was entered until it is dismissed', async ({ openDevice }) => {
  const member = await workshop.addMember('coowner');
  const page = await openDevice(member);
  await setOffline([page], true);
  await saveChanges(page, [update('client', 'ada', { phone: '555 0100' })]);
  await workshop.setMember(member, 'operator');
  await setOffline([page], false);

  await getPill(page, '1 not saved').click();
  await expect(page.getByText('Your role does not allow this change')).toBeVisible();
  await expect(page.getByText('555 0100')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Dismiss').click();
  await expect(page.getByText('555 0100')).toBeHidden();
});

test('a change made while the plan has lapsed is sent on renewal', async ({ openDevice }) => {
  const page = await openDevice(workshop.owner);
  await workshop.setPlan('webTeam', Date.now() - 1);
  await expect(getPill(page, 'Paused')).toBeVisible();
  await saveChanges(page, [client('bob')]);

  await workshop.setPlan('webTeam');

  await expect.poll(() => workshop.readRow('client', 'bob')).toBeDefined();
});

test('a removed member loses the workshop and is told why', async ({ openDevice }) => {
  const member = await workshop.addMember('operator');
  const page = await openDevice(member);

  await workshop.setMember(member, 'operator', 'removed');

  await expect(page.getByText('You no longer have access to Test Workshop')).toBeVisible();
  await expect.poll(() => storedRecords(page, 'client')).toEqual([]);
});

test('a launch with the server unreachable works offline, then syncs', async ({
  openDevice,
  baseURL,
}) => {
  const page = await openDevice(workshop.owner);
  await page.route(
    url => url.origin !== baseURL,
    route => route.abort(),
  );
  await page.reload();
  await expect(getPill(page, 'Offline')).toBeVisible();
  await saveChanges(page, [update('client', 'ada', { phone: '555 0100' })]);

  await page.unrouteAll();
  await waitUntilSynced(page);

  expect(await workshop.readRow('client', 'ada')).toMatchObject({ phone: '555 0100' });
});

test('a return to the foreground pulls without waiting for the listener', async ({ page }) => {
  await page.route('**/google.firestore.v1.Firestore/**', route => route.abort());
  await page.goto('/');
  await signIn(page, workshop.owner);
  await waitUntilSynced(page);
  await workshop.saveChanges([client('bob')]);

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect.poll(() => storedRecords(page, 'client')).toHaveLength(2);
});

test('a first upload shows its progress', async ({ page }) => {
  const { owner } = await createWorkshop({ isEmpty: true });
  const releaseRequests = await holdRequests(page, 'push');
  await page.goto('/sync');
  await loadWorkshop(page);

  await signIn(page, owner);
  await expect(page.getByText(/^0 of \d+ records$/)).toBeVisible();
  releaseRequests();

  await expect(page.getByText('Up to date')).toBeVisible();
});

test('a first download shows its progress', async ({ page }) => {
  const releaseRequests = await holdRequests(page, 'pull');
  await page.goto('/sync');

  await signIn(page, workshop.owner);
  await expect(page.getByText('0 records so far')).toBeVisible();
  releaseRequests();

  await expect(page.getByText('Up to date')).toBeVisible();
});
