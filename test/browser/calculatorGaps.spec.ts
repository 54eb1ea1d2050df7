import { update } from '@/domain/records/change';
import { button, choose, expect, field, storedRecords, test } from '../support/app';
import {
  getCostLine,
  getPrice,
  getResults,
  openCalculator,
  openSampleDraft,
  toggleFold,
} from '../support/calculatorPage';
import { submitSheet } from '../support/forms';
import { settings } from '../support/records';

const HALF_FILLED_LINE = { 'material:1': { itemId: null, qty: '20' } };

const openGap = (page, title) => getResults(page).getByRole('button', { name: title }).click();

const MISSING_AMOUNTS = [
  {
    title: 'Electricity tariff is not set',
    changes: [settings({ kwhPrice: null })],
    line: 'electricity',
    texts: { 'Price per kWh': '0.5' },
    expectedBefore: 'Not set',
    expectedAfter: '$0.40',
  },
  {
    title: 'No purchase cost for Prusa MK4',
    changes: [update('machine', 'mk4', { purchaseCost: null })],
    line: 'wear',
    texts: { 'Purchase cost': '500' },
    expectedBefore: 'Not set',
    expectedAfter: '$0.40',
  },
  {
    title: 'Painting rate is not set',
    fields: { 'labor:painting': { minutes: '30', per: 'piece' } },
    line: 'labor',
    texts: { 'Rate per hour': '25' },
    expectedBefore: 'Not set',
    expectedAfter: '$12.50',
  },
  {
    title: 'No price for PLA Black',
    changes: [update('entry', 'receipt1', { paid: null })],
    line: 'material',
    texts: { 'Total paid': '30' },
    expectedBefore: 'Unknown',
    expectedAfter: '$4.50',
  },
];

for (const {
  title,
  fields,
  changes,
  line,
  texts,
  expectedBefore,
  expectedAfter,
} of MISSING_AMOUNTS) {
  test(`"${title}" is filled in without leaving the calculator`, async ({ page }) => {
    await openSampleDraft(page, fields, changes);
    await expect(getCostLine(page, line)).toHaveText(expectedBefore);
    await openGap(page, title);
    await submitSheet(page, texts);
    await expect(getCostLine(page, line)).toHaveText(expectedAfter);
  });
}

test('a shortage is covered by receiving a batch in place', async ({ page }) => {
  await openSampleDraft(page, { quantity: 10 });
  await openGap(page, '500 g short of PLA Black');
  await submitSheet(page, { 'Total paid': '30' });
  await expect(getCostLine(page, 'material')).toHaveText('$35.00');
});

test('an unmatched material is matched in place', async ({ page }) => {
  await openSampleDraft(page, {
    'material:0': { itemId: null, qty: '150', unmatchedName: 'Generic PLA' },
  });
  await openGap(page, 'No stock is matched to “Generic PLA”');
  await choose(page, 'Material', 'PLA Black');
  await button(page, 'Done').click();
  await expect(getPrice(page)).toHaveText('$6.00');
});

test('a missing time is filled in from the price bar', async ({ page }) => {
  await openSampleDraft(page, { seconds: null });
  await page.getByTestId('gap-strip').getByText('Print time is missing').click();
  await field(page.getByRole('dialog'), 'Print time').fill('4');
  await button(page, 'Done').click();
  await expect(getPrice(page)).toHaveText('$6.00');
});

test('typing over an estimated weight removes its notice', async ({ page }) => {
  await openSampleDraft(page, { 'material:0': { itemId: 'pla', qty: '150', estimated: true } });
  await expect(page.getByTestId('gap-strip')).toHaveText('Weight is an estimate');
  await field(page, 'Weight').fill('160');
  await expect(page.getByTestId('gap-strip')).toBeHidden();
});

test('invalid text replaces the price with the name of its field', async ({ page }) => {
  await openSampleDraft(page);
  await field(page, 'Weight').fill('1e');
  await expect(page.getByTestId('price-problem')).toHaveText('Correct “Weight” first.');
});

test('a section with invalid text stays open', async ({ page }) => {
  await openSampleDraft(page);
  await toggleFold(page, 'Quantity');
  await field(page, 'Pieces').fill('-3');
  await toggleFold(page, 'Quantity');
  await expect(page.getByRole('alert')).toHaveText('This cannot be negative.');
});

test.describe('Create order', () => {
  test('opens an order at the calculated price', async ({ page }) => {
    await openSampleDraft(page);
    await field(page, 'Markup').fill('100');
    await button(page, 'Create order').click();
    await expect(page.getByTestId('order-summary')).toContainText('$8.00');
  });

  test('freezes a copy that later edits do not change', async ({ page }) => {
    await openSampleDraft(page);
    await button(page, 'Create order').click();
    await page.getByTestId('order-summary').waitFor();
    const orderUrl = page.url();
    await button(page, 'Back').click();
    await field(page, 'Print time').fill('8');
    await expect.poll(() => storedRecords(page, 'draft')).toMatchObject([{ seconds: '28800' }]);

    await page.goto(orderUrl);
    await expect(page.getByTestId('order-summary')).toContainText('$6.00');
  });

  test('is refused while a field shows an error', async ({ page }) => {
    await openSampleDraft(page);
    await field(page, 'Weight').fill('1e');
    await button(page, 'Create order').click();
    await expect(page.getByTestId('toast')).toHaveText('Correct “Weight” first.');
    expect(await storedRecords(page, 'order')).toEqual([]);
  });

  test('is refused for a blank calculation', async ({ page }) => {
    await openCalculator(page);
    await button(page, 'Create order').click();
    await expect(page.getByTestId('toast')).toHaveText('Fill in the job to begin.');
    expect(await storedRecords(page, 'order')).toEqual([]);
  });

  test('names a half-filled line before creating anything', async ({ page }) => {
    await openSampleDraft(page, HALF_FILLED_LINE);
    await button(page, 'Create order').click();
    await expect(page.getByRole('dialog')).toContainText('Material 2 is not chosen');
    expect(await storedRecords(page, 'order')).toEqual([]);
  });

  test('leaves a half-filled line out once confirmed', async ({ page }) => {
    await openSampleDraft(page, HALF_FILLED_LINE);
    await button(page, 'Create order').click();
    await button(page, 'Create anyway').click();
    await expect(page.getByTestId('order-summary')).toContainText('$6.00');
  });
});
