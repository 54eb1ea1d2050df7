import { accessFaults, button, expect, openSeededPage, test } from '../support/app';
import { fillSheet, getTopSheet, submitSheet } from '../support/forms';
import { entry, item, orderLine } from '../support/records';
import { buildPlaJob, PLA_SPOOL } from '../support/stock';
import { buildPlaOrder } from '../support/stockApp';

const getStockCard = page => page.getByTestId('order-stock');

test.describe('an order for 150 g', () => {
  test.beforeEach(({ page }) =>
    openSeededPage(page, '/orders/order', [...PLA_SPOOL, ...buildPlaOrder('150', '3')]),
  );

  test('uses its materials until that is undone', async ({ page }) => {
    await button(page, 'Use materials').click();
    await expect(getStockCard(page)).toContainText('-150 g');
    await button(page, 'Undo deduction').click();
    await expect(getStockCard(page)).toContainText('Not deducted yetpla150 g');
  });

  test('carries 90 g of waste after a print failed at 60 %', async ({ page }) => {
    await button(page, 'Failed print').click();
    await submitSheet(page, { 'Failed at': '60' });
    await expect(getStockCard(page)).toContainText(/Actual cost\$4\.80.*Failed at 60%.*-90 g/);
  });

  test('adds an extra use to its actual cost', async ({ page }) => {
    await button(page, 'Extra use').click();
    await page.getByRole('radio', { name: /^pla/ }).click();
    await submitSheet(page, { Amount: '50' });
    await expect(page.getByTestId('actual-cost')).toHaveText('$4.00');
  });

  test('goes to stock at the cost of the uses that it already made', async ({ page }) => {
    await button(page, 'Use materials').click();
    await button(page, 'Undo deduction').waitFor();
    await button(page, 'To stock').click();
    await submitSheet(page, {}, 'Add to stock');

    await page.goto('/stock');
    await expect(page.getByTestId('stock-item')).toContainText('850 g');
    await page.getByRole('radio', { name: 'Finished goods' }).click();
    await expect(page.getByTestId('stock-item')).toContainText(/Vase1 pc.*\$3\.00 each/);
  });

  test('has an accessible stock card', async ({ page }) => {
    await button(page, 'Use materials').click();
    await button(page, 'Undo deduction').waitFor();
    expect(await accessFaults(page)).toEqual([]);
  });
});

test.describe('an order that used 600 g of a receipt typed as 200', () => {
  test.beforeEach(({ page }) =>
    openSeededPage(page, '/items/pla', [
      item('pla'),
      entry('spool', 'pla', 'receipt', '1000', { paid: '200' }),
      ...buildPlaOrder('600', '120'),
      entry('line~pla~0', 'pla', 'use', '600', {
        plannedQty: '600',
        orderId: 'order',
        lineId: 'line',
      }),
    ]),
  );

  test('is previewed before the receipt is corrected', async ({ page }) => {
    await page.getByTestId('batch').click();
    await button(page, 'Correct').click();
    await fillSheet(page, { 'Total paid': '20' });
    await expect(getTopSheet(page)).toContainText('Order #1$120.00 → $12.00');
  });

  test('changes only its actual cost after the correction', async ({ page }) => {
    await page.getByTestId('batch').click();
    await button(page, 'Correct').click();
    await submitSheet(page, { 'Total paid': '20' });

    await page.getByTestId('log-entry').filter({ hasText: 'Order #1' }).click();
    await button(getTopSheet(page), /^Order #1/).click();
    await expect(getStockCard(page)).toContainText('Quoted cost$120.00Actual cost$12.00');
  });
});

test('a new back-dated receipt asks before it changes an order’s cost', async ({ page }) => {
  const at = Date.now();
  await openSeededPage(page, '/items/pla', [
    item('pla'),
    entry('spool', 'pla', 'receipt', '1000', { paid: '20', at }),
    ...buildPlaOrder('600', '12'),
    entry('line~pla~0', 'pla', 'use', '600', {
      plannedQty: '600',
      orderId: 'order',
      lineId: 'line',
      at,
    }),
  ]);
  await button(page, 'Receive').click();
  await fillSheet(page, { 'Total paid': '30' });
  await button(page, /^Date: /).click();
  await button(page, 'Previous month').click();
  await getTopSheet(page).getByText('15', { exact: true }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Order #1: $12.00 → $18.00')).toBeVisible();
});

test('a failed print on an order with two lines takes the selected line’s plate', async ({
  page,
}) => {
  const secondLine = orderLine('second', 'order', { name: 'Lid', job: buildPlaJob('40') });
  await openSeededPage(page, '/orders/order', [
    ...PLA_SPOOL,
    ...buildPlaOrder('150', '3'),
    secondLine,
  ]);
  await button(page, 'Failed print').click();
  await page.getByRole('radio', { name: 'Lid' }).click();
  await submitSheet(page, { 'Failed at': '50' });
  await expect(getStockCard(page)).toContainText('-20 g');
});
