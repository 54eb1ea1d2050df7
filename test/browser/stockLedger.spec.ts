import {
  accessFaults,
  button,
  choose,
  expect,
  field,
  openSeededPage,
  seed,
  storedRecords,
  test,
} from '../support/app';
import { fillSheet, getTopSheet, submitSheet } from '../support/forms';
import { entry, item, T0 } from '../support/records';
import { DAY_MS, PLA_SPOOL } from '../support/stock';

const getQuantity = page => page.getByTestId('item-quantity');
const openLogEntry = (page, text) =>
  page.getByTestId('log-entry').filter({ hasText: text }).click();

test('acceptance 3: 1.5 kg from batches at 20 and 30 costs 35 and leaves the batch at 30', async ({
  page,
}) => {
  await page.goto('/stock');
  await button(page, 'Add a spool').click();
  await submitSheet(page, { Name: 'Black PLA', 'Net weight each': '1 kg', 'Total paid': '20' });
  await page.getByTestId('stock-item').click();
  await button(page, 'Receive').click();
  await submitSheet(page, { 'Total paid': '30' });

  await button(page, 'Log use').click();
  await submitSheet(page, { Amount: '1.5 kg' });

  await expect(page.getByTestId('batch')).toHaveText([
    /500 g of 1,000 g left.*\$30\.00\/kg.*In use/,
  ]);
  await openLogEntry(page, 'Used');
  await expect(getTopSheet(page)).toContainText(
    /Cost\$35\.00.*1,000 g of .*\$20\.00500 g of .*\$15\.00/,
  );
});

test('a receipt multiplies spools and adds shipping', async ({ page }) => {
  await openSeededPage(page, '/items/pla', [item('pla')]);
  await button(page, 'Receive').click();
  await submitSheet(page, {
    Spools: '4',
    'Net weight each': '750',
    'Total paid': '55,50',
    Shipping: '4.50',
  });
  await expect(page.getByTestId('batch')).toContainText(/3,000 g left\$60\.00.*\$20\.00\/kg/);
});

test('a part-used spool keeps its cost per gram', async ({ page }) => {
  await openSeededPage(page, '/items/pla', [item('pla')]);
  await button(page, 'Receive').click();
  await submitSheet(page, { 'Total paid': '20', 'Already used': '400' });
  await expect(page.getByTestId('batch')).toContainText('600 g of 1,000 g left$12.00');
});

test('1 kg of resin at density 1.21 is received as 826 ml', async ({ page }) => {
  await page.goto('/stock');
  await button(page, 'Add a spool').click();
  await choose(page, 'Kind', 'Resin');
  await page.getByRole('radio', { name: 'By weight' }).click();
  await submitSheet(page, { Name: 'Tough resin', 'Net weight each': '1 kg', Density: '1.21' });
  await expect(page.getByTestId('stock-item')).toContainText('826 ml');
});

test('a receipt beyond the size limit is refused at its field', async ({ page }) => {
  await openSeededPage(page, '/items/pla', [item('pla')]);
  await button(page, 'Receive').click();
  await fillSheet(page, { Spools: '20000' });
  await button(page, 'Save').click();
  await expect(getTopSheet(page).getByRole('alert')).toHaveText(
    'One batch holds at most 10,000,000 g.',
  );
});

test('an unpriced batch has no value until its price is added', async ({ page }) => {
  await openSeededPage(page, '/items/pla', [item('pla'), entry('spool', 'pla', 'receipt', '1000')]);
  await expect(page.getByTestId('item-value')).toHaveText('—');
  await button(page, 'Add price').click();
  await submitSheet(page, { 'Total paid': '24' });
  await expect(page.getByTestId('item-value')).toHaveText('$24.00');
});

test('a count by scale subtracts the empty spool', async ({ page }) => {
  await openSeededPage(page, '/items/pla', PLA_SPOOL);
  await button(page, 'Count').click();
  await page.getByRole('radio', { name: 'Use a scale' }).click();
  await submitSheet(page, { 'Weight on the scale': '812', 'Empty spool': '250' });
  await expect(getQuantity(page)).toHaveText('562 g');
});

test('a typed count saves after a look at the scale fields', async ({ page }) => {
  await openSeededPage(page, '/items/pla', PLA_SPOOL);
  await button(page, 'Count').click();
  await page.getByRole('radio', { name: 'Use a scale' }).click();
  await page.getByRole('radio', { name: 'Type the amount' }).click();
  await submitSheet(page, { 'Amount found': '0' });
  await expect(getQuantity(page)).toHaveText('0 g');
});

test.describe('using 1,200 g of 1,000 g', () => {
  test.beforeEach(async ({ page }) => {
    await openSeededPage(page, '/items/pla', PLA_SPOOL);
    await button(page, 'Log use').click();
    await fillSheet(page, { Amount: '1200' });
    await button(page, 'Save').click();
    await page.getByText('pla: 200 g short').waitFor();
  });

  test('returns to the unsaved form when the shortage is declined', async ({ page }) => {
    await button(page, 'Cancel').click();
    await expect(field(page, 'Amount')).toHaveValue('1200');
    expect(await storedRecords(page, 'entry')).toHaveLength(1);
  });

  for (const [option, expectedQty] of [
    ['No, it is full', '1,000 g'],
    ['Yes, it did', '800 g'],
  ]) {
    test(`leaves ${expectedQty} of the next spool after "${option}"`, async ({ page }) => {
      await submitSheet(page, {}, 'Record shortage');
      await button(page, 'Receive').click();
      await page.getByRole('radio', { name: option }).click();
      await submitSheet(page, { 'Total paid': '30' });
      await expect(getQuantity(page)).toHaveText(expectedQty);
    });
  }
});

test('a voided entry stops counting until it is restored', async ({ page }) => {
  await openSeededPage(page, '/items/pla', [...PLA_SPOOL, entry('use', 'pla', 'use', '300')]);
  await openLogEntry(page, 'Used');
  await button(page, 'Void').click();
  await submitSheet(page, {}, 'Void entry');
  await expect(getQuantity(page)).toHaveText('1,000 g');

  await openLogEntry(page, 'Voided');
  await button(page, 'Restore').click();
  await submitSheet(page, {}, 'Restore entry');
  await expect(getQuantity(page)).toHaveText('700 g');
});

test('a back-dated receipt moves to the front of the queue', async ({ page }) => {
  const secondSpool = entry('second', 'pla', 'receipt', '750', { paid: '30', at: T0 + 5 * DAY_MS });
  await openSeededPage(page, '/items/pla', [...PLA_SPOOL, secondSpool]);
  await page.getByTestId('batch').filter({ hasText: '750 g' }).click();
  await button(page, 'Correct').click();
  await button(page, /^Date: /).click();
  await getTopSheet(page).getByText('2', { exact: true }).click();
  await submitSheet(page);
  await expect(page.getByTestId('batch').first()).toContainText(/750 g.*In use/);
});

test('a log of thousands of entries renders only the visible ones', async ({ page }) => {
  await openSeededPage(page, '/items/pla', PLA_SPOOL);
  for (let chunk = 0; chunk < 8; chunk += 1) {
    await seed(
      page,
      Array.from({ length: 375 }, (_, index) =>
        entry(`use-${chunk}-${index}`, 'pla', 'use', '0.1'),
      ),
    );
  }
  await expect(getQuantity(page)).toHaveText('700 g');
  expect(await page.getByTestId('log-entry').count()).toBeLessThan(50);
});

test('the item page and its sheets are accessible', async ({ page }) => {
  await openSeededPage(page, '/items/pla', [...PLA_SPOOL, entry('use', 'pla', 'use', '300')]);
  await getQuantity(page).waitFor();
  expect(await accessFaults(page)).toEqual([]);
  for (const buttonName of ['Receive', 'Log use', 'Count', 'Failed print', 'Edit item', /^Used/]) {
    await button(page, buttonName).click();
    await getTopSheet(page).waitFor();
    expect(await accessFaults(page)).toEqual([]);
    await button(page, 'Close').click();
  }
});
