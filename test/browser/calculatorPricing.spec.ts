import { create } from '@/domain/records/change';
import {
  accessFaults,
  button,
  choose,
  expect,
  field,
  openTab,
  storedRecords,
  test,
} from '../support/app';
import {
  getCostLine,
  getPrice,
  getProfit,
  openSampleDraft,
  toggleFold,
} from '../support/calculatorPage';
import { fillFields, submitSheet } from '../support/forms';
import { buildFees } from '../support/pricing';
import { client } from '../support/records';

const CHANNEL = create('channel', 'market', {
  name: 'Market',
  fees: buildFees({ marketplacePct: '10', feePerOrder: '0.25' }),
});

const selectMode = (page, name) => page.getByRole('radio', { name }).click();

async function dragSliderToEnd(page) {
  const slider = page.getByRole('slider');
  await slider.hover();
  const { x, y, width } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width, y, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByTestId('what-if-total')).toHaveText('$9.00');
}

test('acceptance 4: a discount of 10% shows the struck price and the discounted price', async ({
  page,
}) => {
  await openSampleDraft(page);
  await field(page, 'Discount').fill('10');

  const listPrice = page.getByTestId('price-list');
  await expect(listPrice).toHaveText('$6.00');
  await expect(listPrice).toHaveCSS('text-decoration-line', 'line-through');
  await expect(getPrice(page)).toHaveText('$5.40');
});

test('"Keep my profit" sets the manual price that makes up for a discount', async ({ page }) => {
  await openSampleDraft(page, { discountPct: '10' });
  await button(page, 'Keep my profit').click();
  await expect(field(page, 'Price per piece')).toHaveValue('6.67');
  await expect(getProfit(page)).toHaveText('Profit $2.00');
});

test('a target profit is earned after fees', async ({ page }) => {
  await openSampleDraft(page, { marketplacePct: '20' });
  await selectMode(page, 'Target profit');
  await field(page, 'Profit on the job').fill('12');
  await expect(getPrice(page)).toHaveText('$20.00');
});

test('a manual price below the cost shows the loss', async ({ page }) => {
  await openSampleDraft(page);
  await selectMode(page, 'Manual');
  await field(page, 'Price per piece').fill('3');
  await expect(getProfit(page)).toHaveText('Loss $1.00');
});

test('a typed markup survives a look at another mode', async ({ page }) => {
  await openSampleDraft(page);
  await field(page, 'Markup').fill('85');
  await selectMode(page, 'Manual');
  await selectMode(page, 'Markup');
  await expect(field(page, 'Markup')).toHaveValue('85');
});

test('tax added on top raises what the client pays', async ({ page }) => {
  await openSampleDraft(page);
  await toggleFold(page, 'Fees and tax');
  await field(page, 'Tax').fill('20');
  await choose(page, 'Kind of tax', 'added on top');
  await expect(getPrice(page)).toHaveText('$7.20');
});

test('a fee and a tax that take the whole price are reported at their fields', async ({ page }) => {
  await openSampleDraft(page, { marketplacePct: '80', tax: { kind: 'share', pct: '20' } });
  const fieldsWithError = page.getByRole('alert').locator('..');
  await expect(fieldsWithError).toHaveText([/^Marketplace fee.*whole price/, /^Tax.*whole price/]);
});

test('dragging the what-if slider previews the profit', async ({ page }) => {
  await openSampleDraft(page);
  await dragSliderToEnd(page);
  await expect(page.getByTestId('what-if-profit')).toHaveText('Profit $5.00');
});

test('the what-if slider leaves the draft unchanged', async ({ page }) => {
  await openSampleDraft(page);
  const draftsBefore = await storedRecords(page, 'draft');
  await dragSliderToEnd(page);
  await expect(getPrice(page)).toHaveText('$6.00');
  expect(await storedRecords(page, 'draft')).toEqual(draftsBefore);
});

test('the what-if slider breaks even at its marker', async ({ page }) => {
  await openSampleDraft(page, { pricing: { mode: 'manual', value: '5' } });
  await page.getByTestId('break-even-marker').click({ force: true });
  await expect(page.getByTestId('what-if-profit')).toHaveText('Profit $0.00');
});

test('margin and profit per printer hour are shown', async ({ page }) => {
  await openSampleDraft(page);
  await expect(page.getByTestId(/^metric-/)).toHaveText(['33.3%', '$0.50']);
});

test('the unit price is shown at 1, 10, 50 and 100 pieces', async ({ page }) => {
  await openSampleDraft(page, { 'labor:operator': { minutes: '60', per: 'order' } });
  const expected = ['$33.00 each', '$8.70 each', '$6.54 each', '$6.27 each'];
  await expect(page.getByTestId(/^tier-/)).toHaveText(expected);
});

test('a client found by phone preloads the discount', async ({ page }) => {
  const regularClient = client('ada', { name: 'Ada', phone: '+1 202 555 0142', discountPct: '15' });
  await openSampleDraft(page, {}, [regularClient]);
  await toggleFold(page, 'Client and name');
  await field(page, 'Client').fill('5550142');
  await button(page, /Ada/).click();
  await expect(field(page, 'Discount')).toHaveValue('15');
});

test('clearing a preloaded discount removes it', async ({ page }) => {
  await openSampleDraft(page, { clientId: 'ada' }, [client('ada', { discountPct: '15' })]);
  await field(page, 'Discount').clear();
  await expect(getPrice(page)).toHaveText('$6.00');
});

test('a new client is added from the type-ahead', async ({ page }) => {
  await openSampleDraft(page);
  await toggleFold(page, 'Client and name');
  await field(page, 'Client').fill('Grace');
  await button(page, /as a new client/).click();
  await submitSheet(page, {});
  await expect(button(page, /^Client and name/)).toContainText('Grace');
});

test('a client who is typed but not selected blocks the order', async ({ page }) => {
  await openSampleDraft(page);
  await toggleFold(page, 'Client and name');
  await field(page, 'Client').fill('Grace');
  await button(page, 'Create order').click();
  await expect(page.getByTestId('toast')).toHaveText('Correct “Client” first.');
  expect(await storedRecords(page, 'order')).toEqual([]);
});

test('the price stays visible while a client is typed', async ({ page }) => {
  await openSampleDraft(page);
  await toggleFold(page, 'Client and name');
  await field(page, 'Client').fill('Grace');
  await button(page, /as a new client/).waitFor();
  await expect(getPrice(page)).toHaveText('$6.00');
});

test('a saved sales channel applies its fees', async ({ page }) => {
  await openSampleDraft(page, {}, [CHANNEL]);
  await toggleFold(page, 'Fees and tax');
  await choose(page, 'Sales channel', 'Market');
  await expect(getCostLine(page, 'fees')).toHaveText('$0.85');
});

test('typed fees are saved as a sales channel', async ({ page }) => {
  await openSampleDraft(page, { acquiringPct: '2.9' });
  await toggleFold(page, 'Fees and tax');
  await button(page, /^Sales channel: /).click();
  await button(page, 'Add a sales channel').click();
  await submitSheet(page, { Name: 'Card reader' });
  const expected = { name: 'Card reader', fees: { acquiringPct: '2.9' } };
  expect(await storedRecords(page, 'channel')).toMatchObject([expected]);
});

test.describe('pricing settings', () => {
  test.beforeEach(async ({ page }) => {
    await openSampleDraft(page, {}, [CHANNEL]);
    await page.goto('/settings/pricing');
    await field(page, 'Price per kWh').waitFor();
  });

  test('saved defaults reprice an open draft', async ({ page }) => {
    await fillFields(page, { 'Price per kWh': '0,5', Markup: '100' });
    await button(page, 'Save').click();
    await openTab(page, 'Calculator');
    await expect(getPrice(page)).toHaveText('$8.40');
  });

  test('a tax that takes the whole price is rejected', async ({ page }) => {
    await field(page, 'Tax').fill('100');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Fees and tax take the whole price.');
  });

  test('a channel whose fees reach 100% is rejected', async ({ page }) => {
    await button(page, /^Market/).click();
    await field(page, 'Acquiring fee').fill('90');
    await button(page.getByRole('dialog'), 'Save').click();
    await expect(page.getByRole('alert').first()).toContainText('must stay under 100%');
  });

  test('a channel is deleted after a confirmation', async ({ page }) => {
    await button(page, /^Market/).click();
    await button(page, 'Delete this channel').click();
    await button(page, 'Delete').click();
    await expect.poll(() => storedRecords(page, 'channel')).toEqual([]);
  });

  test('the page has no accessibility violations', async ({ page }) => {
    expect(await accessFaults(page)).toEqual([]);
  });
});
