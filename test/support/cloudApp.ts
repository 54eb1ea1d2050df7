import { test as base, expect, watchErrors } from './app';

/** Signs in as `user` without the sign-in form. */
export function signIn(page, { email, password }) {
  return page.evaluate(
    async login => (await window.layerworth).services.cloud.signIn(login.email, login.password),
    { email, password },
  );
}

/** Saves `changes` as one user action. Unlike `seed`, it is not a bulk write. */
export function saveChanges(page, changes) {
  return page.evaluate(
    async list => (await window.layerworth).workshops.replica.commit(() => list),
    changes,
  );
}

/** Waits until the open workshop has completed a pull and its outbox is empty. */
export async function waitUntilSynced(page) {
  const isSynced = () =>
    page.evaluate(async () => {
      const { state, outbox } = (await window.layerworth).workshops.replica;
      return Boolean(state.link?.lastSyncAt) && outbox.inOrder().length === 0;
    });
  await expect.poll(isSynced, { timeout: 60_000 }).toBe(true);
}

/** Adds `openDevice(user, contextOptions?)`: a page with its own storage, signed in and synced. */
export const test = base.extend({
  openDevice: async ({ browser }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async (user, contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      watchErrors(page, errors);
      await page.goto('/');
      await signIn(page, user);
      await waitUntilSynced(page);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});
