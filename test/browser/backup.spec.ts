import { readFileSync } from 'node:fs';
import { create } from '@/domain/records/change';
import { USER_KINDS } from '@/domain/records/copy';
import {
  accessFaults,
  button,
  expect,
  loadWorkshop,
  seed,
  storedRecords,
  test,
} from '../support/app';
import { pickFile } from '../support/forms';
import { client } from '../support/records';

async function readAllRecords(page) {
  const rowsByKind = {};
  for (const kind of USER_KINDS) {
    const rows = await storedRecords(page, kind);
    rowsByKind[kind] = rows.sort((left, right) => left.id.localeCompare(right.id));
  }
  return rowsByKind;
}

async function downloadBackup(page) {
  const downloadEvent = page.waitForEvent('download');
  await button(page, 'Save a backup').click();
  const download = await downloadEvent;
  return readFileSync(await download.path());
}

test('acceptance 12: backup offline, wipe and restore returns all records', async ({
  page,
  context,
}) => {
  await page.goto('/backup');
  await loadWorkshop(page);
  await seed(page, [create('logo', 'main', { dataUri: 'data:image/png;base64,AAAA' })]);
  const expectedRecords = await readAllRecords(page);
  await context.setOffline(true);

  const backup = await downloadBackup(page);
  await button(page, 'Erase all records').click();
  await button(page, 'Erase').click();
  await expect.poll(() => storedRecords(page, 'order')).toEqual([]);

  await pickFile(page, 'Choose a backup file', 'backup.json', backup);
  await expect(page.getByRole('dialog')).toContainText(/Sample Workshop.*Orders60Clients8/);
  await button(page, 'Replace and restore').click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  expect(await readAllRecords(page)).toEqual(expectedRecords);
});

test('a truncated backup is refused with its reason and changes nothing', async ({ page }) => {
  await page.goto('/backup');
  await seed(page, [client('ada')]);
  const backup = await downloadBackup(page);
  await pickFile(
    page,
    'Choose a backup file',
    'backup.json',
    backup.subarray(0, backup.length - 30),
  );
  await expect(
    page.getByText('This backup is cut short or damaged. Nothing was changed.'),
  ).toBeVisible();
  expect(await storedRecords(page, 'client')).toHaveLength(1);
});

test('an unreadable stored value is reported after a restart', async ({ page }) => {
  await page.goto('/backup');
  await seed(page, [client('ada')]);
  await page.evaluate(async () => {
    const { storage } = (await window.layerworth).services.device;
    const clientKey = (await storage.getAllKeys()).find(key => key.endsWith('/client/0'));
    await storage.setMany({ [clientKey]: '[{"id":"ada"' });
  });
  await page.reload();
  await expect(page.getByText('Some records could not be read', { exact: true })).toBeVisible();
});

test('the backup page has no accessibility violations', async ({ page }) => {
  await page.goto('/backup');
  await expect(button(page, 'Save a backup')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
});
