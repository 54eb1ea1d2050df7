import { client } from '../support/records';
import { accessFaults, expect, openTab, seed, storedRecords, test } from '../support/app';

test('the five tabs open, and become a side rail on a wide window', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Calculator', 'Orders', 'Stock', 'Home', 'More']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
  expect(await accessFaults(page)).toEqual([]);

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByRole('tablist', { name: 'Sections' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'More', selected: true })).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});

for (const [path, expectedEntry] of [
  ['/orders/new', 'Orders'],
  ['/clients/missing', 'Clients'],
  ['/finance', 'Finance'],
  ['/settings', 'More'],
]) {
  test(`the side rail selects ${expectedEntry} after a link to ${path}`, async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto(path);

    await expect(page.getByRole('tab', { selected: true })).toHaveText(expectedEntry);
  });
}

test('two tabs that save at once both keep their work', async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page.goto('/'), other.goto('/')]);

  const addClients = (tab, prefix) =>
    Array.from({ length: 20 }, (_, index) => seed(tab, [client(`${prefix}${index}`)]));
  await Promise.all([...addClients(page, 'a'), ...addClients(other, 'b')]);

  await expect.poll(async () => (await storedRecords(other, 'client')).length).toBe(40);
  await page.reload();
  expect(await storedRecords(page, 'client')).toHaveLength(40);
});
