import { accessFaults, button, choose, expect, storedRecords, test } from '../support/app';
import { pickFile } from '../support/forms';

const SHEET = [
  'Spools, spring',
  'Name;Type;Color;Weight (g);Price;Remaining (g);Purchased;Shelf',
  'Basic Black;PLA;#111111;1000;20,00;500;14.03.2025;A1',
  'Clear Blue;PETG;Blue;750;30;;02.04.2025;A2',
  'Mystery;PLA;;;12;;;',
].join('\n');

async function openPreview(page, content) {
  await page.goto('/import-spools');
  await pickFile(page, 'Choose a file', 'spools.csv', content);
}

test('the preview totals the readable rows and explains the unreadable one', async ({ page }) => {
  await openPreview(page, SHEET);
  await expect(page.getByTestId('import-summary')).toContainText('Filament1,250 gValue$40.00');
  await expect(page.getByText('Row 5 · MysteryIt has no weight.')).toBeVisible();
});

test('the preview has no accessibility violations', async ({ page }) => {
  await openPreview(page, SHEET);
  await button(page, /^Columns/).click();
  expect(await accessFaults(page)).toEqual([]);
});

test('importing the same file twice adds its batches once', async ({ page }) => {
  await openPreview(page, SHEET);
  await button(page, 'Import 2 batches').click();
  await expect(page.getByText('2 batches imported')).toBeVisible();
  await openPreview(page, SHEET);
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
  expect(await storedRecords(page, 'entry')).toHaveLength(2);
});

test('an unrecognized column can be assigned in the preview', async ({ page }) => {
  await openPreview(page, 'Name,Hmotnost,Price\nBlack,1000,20');
  await expect(page.getByText('No heading was recognized as the weight')).toBeVisible();
  await choose(page, 'Full weight', 'Hmotnost');
  await expect(button(page, 'Import 1 batch')).toBeEnabled();
});

test('an ambiguous number blocks the import until the decimal mark is selected', async ({
  page,
}) => {
  await openPreview(page, 'Name;Weight;Price\nBlack;1000;2,500');
  await expect(button(page, 'Import 1 batch')).toBeDisabled();
  await choose(page, 'Decimal mark', 'Comma');
  await button(page, 'Import 1 batch').click();
  await expect.poll(() => storedRecords(page, 'entry')).toMatchObject([{ paid: '2.5' }]);
});

test('a binary workbook is refused with the format to save it in', async ({ page }) => {
  await openPreview(page, [0x50, 0x4b, 0x03, 0x04, 0xff, 0xfe]);
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
});
