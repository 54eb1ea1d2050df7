import { accessFaults, button, expect, field, openSeededPage, test } from '../support/app';
import { submitSheet } from '../support/forms';
import { entry, item } from '../support/records';
import { buildPieceItem } from '../support/stock';

const INVENTORY = [
  item('pla', { name: 'Grün PLA', shelf: 'A1' }),
  entry('pla-spool', 'pla', 'receipt', '1000', { paid: '20' }),
  entry('pla-use', 'pla', 'use', '250', { at: Date.now() }),
  item('petg', { name: 'Blue PETG', type: 'PETG', shelf: 'B2' }),
  entry('petg-spool', 'petg', 'receipt', '1000', { paid: '26' }),
  buildPieceItem('box', 'packaging', { name: 'Mailer box', minQty: '10' }),
  entry('boxes', 'box', 'receipt', '50', { paid: '25' }),
  entry('box-use', 'box', 'use', '40'),
];

const getRows = page => page.getByTestId('stock-item');

test('the empty state links to the import', async ({ page }) => {
  await page.goto('/stock');
  await button(page, 'Import spools').click();
  await expect(page.getByRole('heading', { name: /Import/, level: 1 })).toBeVisible();
});

test('the low-stock link opens the tab that has low items', async ({ page }) => {
  await openSeededPage(page, '/', INVENTORY);
  await page.goto('/stock?only=low');
  await expect(getRows(page)).toHaveText([/Mailer boxLow/]);
});

test.describe('the inventory', () => {
  test.beforeEach(({ page }) => openSeededPage(page, '/stock', INVENTORY));

  test('shows quantity, shelf, days left and average cost', async ({ page }) => {
    await expect(getRows(page).filter({ hasText: 'PLA' })).toContainText(
      '750 gShelf A1 · lasts ~90 days$20.00/kg',
    );
  });

  test('is searched without regard to accents', async ({ page }) => {
    await page.getByRole('searchbox').fill('grun');
    await expect(getRows(page)).toHaveText([/Grün PLA/]);
  });

  test('is filtered by shelf', async ({ page }) => {
    await button(page, 'All shelves').click();
    await page.getByRole('radio', { name: 'Shelf B2' }).click();
    await expect(getRows(page)).toHaveText([/Blue PETG/]);
  });

  test('receives into an existing item', async ({ page }) => {
    await button(page, 'Receive').click();
    await page.getByRole('radio', { name: 'Blue PETG' }).click();
    await submitSheet(page, { 'Total paid': '30' });
    await expect(getRows(page).filter({ hasText: 'PETG' })).toContainText('2,000 g');
  });

  test('lists an item as low once its minimum is raised', async ({ page }) => {
    await getRows(page).filter({ hasText: 'PETG' }).click();
    await button(page, 'Edit item').click();
    await submitSheet(page, { Minimum: '1000' });
    await button(page, 'Back').click();
    await page.getByRole('checkbox', { name: 'Low stock (2)' }).click();
    await expect(getRows(page)).toHaveText([/Blue PETGLow/]);
  });

  test('moves an archived item behind the Archived filter', async ({ page }) => {
    await getRows(page).filter({ hasText: 'PETG' }).click();
    await button(page, 'Archive item').click();
    await button(page, 'Restore').waitFor();
    await button(page, 'Back').click();
    await expect(getRows(page)).toHaveText([/Grün PLA/]);
    await page.getByRole('checkbox', { name: 'Archived' }).click();
    await expect(getRows(page)).toHaveText([/Blue PETG/]);
  });

  test('adds an item without stock', async ({ page }) => {
    await button(page, 'Stock tools').click();
    await button(page, /^Add an item without stock/).click();
    await submitSheet(page, { Name: 'White ASA' });
    await expect(page.getByTestId('item-quantity')).toHaveText('0 g');
  });

  test('is accessible', async ({ page }) => {
    await getRows(page).first().waitFor();
    expect(await accessFaults(page)).toEqual([]);
  });
});

test.describe('the shopping list', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
  test.beforeEach(({ page }) => openSeededPage(page, '/shopping-list', INVENTORY));

  test('is shared as text', async ({ page }) => {
    await button(page, 'Share the list').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('Shopping list\nMailer box: 50 pcs');
  });

  test('opens the receive form with the suggested amount', async ({ page }) => {
    await page.getByTestId('shopping-row').click();
    await expect(field(page, 'Pieces in each')).toHaveValue('50');
  });

  test('drops an item once it is received', async ({ page }) => {
    await page.getByTestId('shopping-row').click();
    await submitSheet(page);
    await expect(page.getByText('Nothing to buy this week')).toBeVisible();
  });

  test('is accessible', async ({ page }) => {
    await page.getByTestId('shopping-row').waitFor();
    expect(await accessFaults(page)).toEqual([]);
  });
});
