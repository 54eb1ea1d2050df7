import { accessFaults, button, choose, expect, field, openTab, test } from '../support/app';
import {
  getCostLine,
  getPrice,
  getProfit,
  getResults,
  openCalculator,
  openSampleDraft,
  toggleFold,
} from '../support/calculatorPage';
import { fillFields, submitSheet } from '../support/forms';
import { entry, item, printer, T0 } from '../support/records';

const RESIN_CHANGES = [
  printer('mars', { tech: 'sla' }),
  item('resin', { category: 'resin', unit: 'ml' }),
  entry('bottle', 'resin', 'receipt', '1000', { paid: '40' }),
];

test('acceptance 1: in an empty app, a new printer and batch price an FDM job by markup', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Calculator');

  await button(page, 'Printer: Add a printer').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('MK4S');
  await button(page, /MK4S/).first().click();
  await submitSheet(page, { 'Purchase cost': '1000' });
  await button(page, /^Material: /).click();
  await submitSheet(page, { Name: 'PLA Black', 'Total paid': '20' });
  await fillFields(page, { Weight: '150', 'Print time': '5', Markup: '60' });
  await page.getByTestId('gap-strip').click();
  await submitSheet(page, { 'Price per kWh': '0.25' });

  await expect(getCostLine(page, 'material')).toHaveText('$3.00');
  await expect(getCostLine(page, 'electricity')).toHaveText('$0.10');
  await expect(getCostLine(page, 'wear')).toHaveText('$1.00');
  await expect(getCostLine(page, 'total')).toHaveText('$4.10');
  await expect(getPrice(page)).toHaveText('$6.56');
});

test('a keystroke updates the price', async ({ page }) => {
  await openCalculator(page);
  await fillFields(page, { Weight: '12,5 g', 'Print time': '1h 30m' });
  // (0.25 + 0.08 + 0.30) × 1.5
  await expect(getPrice(page)).toHaveText('$0.95');
});

test('the material line opens to its batches', async ({ page }) => {
  const secondBatch = entry('receipt2', 'pla', 'receipt', '1000', { paid: '30', at: T0 + 1 });
  await openSampleDraft(page, { quantity: 10 }, [secondBatch]);
  await getCostLine(page, 'material').click();
  await expect(page.getByText('1,000 g at $20.00/kg + 500 g at $30.00/kg')).toBeVisible();
});

test('a second material adds to the material cost', async ({ page }) => {
  await openSampleDraft(page, {}, [
    item('petg'),
    entry('spool', 'petg', 'receipt', '1000', { paid: '30' }),
  ]);
  await button(page, 'Another material').click();
  await choose(page, 'Material 2', 'petg');
  await field(page, 'Weight 2').fill('50');
  await expect(getCostLine(page, 'material')).toHaveText('$4.50');
});

test('an SLA job is priced in millilitres', async ({ page }) => {
  await openSampleDraft(page, {}, RESIN_CHANGES);
  await page.getByRole('radio', { name: 'SLA' }).click();
  await expect(field(page, 'Volume')).toHaveValue('');
  await field(page, 'Volume').fill('50');
  await expect(getCostLine(page, 'material')).toHaveText('$2.00');
});

test('a technology switch can be undone', async ({ page }) => {
  await openSampleDraft(page, {}, RESIN_CHANGES);
  await page.getByRole('radio', { name: 'SLA' }).click();
  await button(page, 'Undo').click();
  await expect(getPrice(page)).toHaveText('$6.00');
});

test('full plates charge three plates for ten pieces', async ({ page }) => {
  await openSampleDraft(page);
  await toggleFold(page, 'Quantity');
  await fillFields(page, { Pieces: '10', 'Pieces per plate': '4' });
  await page.getByRole('switch', { name: 'Print full plates' }).click();
  await expect(getCostLine(page, 'total')).toHaveText('$12.00');
});

test('each kind of labor counts by its default', async ({ page }) => {
  await openSampleDraft(page, { quantity: 4, piecesPerPlate: 2 });
  await toggleFold(page, 'Labor');
  await fillFields(page, {
    'Operator time': '10',
    'Modeling time': '1h 30m',
    'Modeling rate': '30',
    'Painting time': '5',
    'Painting rate': '24',
  });
  // 2 plates × 3 + 1 order × 45 + 4 pieces × 2
  await expect(getCostLine(page, 'labor')).toHaveText('$59.00');
});

test('extras add stock at its FIFO cost to typed amounts', async ({ page }) => {
  await openSampleDraft(page, {}, [
    item('box', { category: 'packaging', unit: 'pcs' }),
    entry('boxes', 'box', 'receipt', '50', { paid: '20' }),
  ]);
  await toggleFold(page, 'Packaging and extras');
  await button(page, 'Packaging').click();
  await page.getByRole('switch', { name: 'Take from stock' }).click();
  await choose(page, 'Packaging item', 'box');
  await button(page, 'Delivery').click();
  await field(page, 'Delivery cost').fill('5');
  await expect(getCostLine(page, 'extras')).toHaveText('$5.40');
});

test('an extra machine adds wear for its own time', async ({ page }) => {
  await openSampleDraft(page, {}, [printer('dryer', { type: 'dryer', tech: null })]);
  await toggleFold(page, 'Drying');
  await button(page, 'Extra machine').click();
  await choose(page, 'Machine', 'dryer');
  await field(page, 'Running time').fill('2:00');
  // 0.80 + 900 / 5000 × 2
  await expect(getCostLine(page, 'wear')).toHaveText('$1.16');
});

test('the failure allowance adds the cost of reprints', async ({ page }) => {
  await openSampleDraft(page);
  await toggleFold(page, 'Failure allowance');
  await field(page, 'Prints that fail').fill('20');
  await expect(getCostLine(page, 'failures')).toHaveText('$1.00');
});

test('price and profit stay in view in the height that a keyboard leaves', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await openSampleDraft(page);
  await toggleFold(page, 'Fees and tax');
  await field(page, 'Tax').fill('5');
  for (const element of [field(page, 'Tax'), getPrice(page), getProfit(page)]) {
    await expect(element).toBeInViewport();
  }
});

test('pressing the price scrolls to the breakdown', async ({ page }) => {
  await openSampleDraft(page);
  await getPrice(page).click();
  await expect(getCostLine(page, 'total')).toBeInViewport();
});

test('from 900 px the breakdown stands beside the inputs', async ({ page }) => {
  await page.setViewportSize({ width: 900, height: 800 });
  await openSampleDraft(page);
  const inputBox = await field(page, 'Print time').boundingBox();
  const resultsBox = await getResults(page).boundingBox();
  expect(resultsBox.x).toBeGreaterThan(inputBox.x + inputBox.width);
});

test('the calculator has no accessibility violations with its sections open', async ({ page }) => {
  await openSampleDraft(page, {
    discountPct: '10',
    'machine:a': { machineId: null, seconds: null },
    'extra:a': { kind: 'packaging', per: 'order', itemId: null, qty: null },
  });
  for (const title of ['Client and', 'Quantity', 'Labor', 'Packaging and', 'Drying', 'Fees and']) {
    await toggleFold(page, title);
  }
  expect(await accessFaults(page)).toEqual([]);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('"1,234" is a decimal amount in euros', async ({ page }) => {
    await openSampleDraft(page, { pricing: { mode: 'manual', value: null } });
    await field(page, 'Price per piece').fill('1,234');
    await expect(getPrice(page)).toHaveText('1,23 €');
  });
});
