import { accessFaults, button, expect, test } from '../support/app';
import { loadWorkshopAsMember } from '../support/memberView';
import { openFromMore } from '../support/office';
import { client, entry, item, printer } from '../support/records';
import {
  buildCost,
  buildDeliveredOrder,
  buildJobOnMachines,
  buildPayment,
  buildPrice,
  MID_MARCH,
} from '../support/sales';

const FEBRUARY_10 = new Date(2025, 1, 10, 12).getTime();

const WORKSHOP = [
  client('cafe'),
  printer('mk4'),
  ...buildDeliveredOrder(
    1,
    [
      {
        job: buildJobOnMachines(['mk4']),
        price: buildPrice('120', { tax: '20', taxKind: 'included', fees: '6' }),
        cost: buildCost('40'),
      },
    ],
    { clientId: 'cafe' },
  ),
  buildPayment(1, 'payment', '120'),
  buildPayment(1, 'tip', '5'),
  buildPayment(1, 'refund', '30'),
  ...buildDeliveredOrder(2, [{ price: buildPrice('25', { tax: '1.5' }), cost: buildCost('26') }]),
  ...buildDeliveredOrder(3, [{ price: buildPrice('80'), cost: buildCost('50') }], {
    statusAt: FEBRUARY_10,
  }),
  item('pla'),
  entry('spool', 'pla', 'receipt', '1000', { paid: '20' }),
  entry('waste', 'pla', 'waste', '100', { at: MID_MARCH }),
];

const MARCH_BREAKDOWN = [
  'Delivered orders $145.00',
  'Refunds -$30.00',
  'VAT or sales tax -$15.00',
  'Revenue $100.00',
  'Actual cost -$66.00',
  'Marketplace and card fees -$6.00',
  'Other tax -$1.50',
  'Waste outside orders -$2.00',
  'Profit $24.50',
];

async function expectRows(page, testId, rows) {
  await expect(page.getByTestId(testId)).toHaveText(rows.join(' '), { useInnerText: true });
}

async function openFinance(page, changes = WORKSHOP) {
  await page.clock.setFixedTime(MID_MARCH);
  await openFromMore(page, 'Finance', changes);
}

test("the month's lines add up from sales to profit", async ({ page }) => {
  await openFinance(page);

  await expectRows(page, 'profit-breakdown', MARCH_BREAKDOWN);
});

test('the summary shows revenue, costs, profit and margin', async ({ page }) => {
  await openFinance(page);

  await expect(page.getByTestId(/^(revenue|all-costs|period-profit|margin)$/)).toHaveText([
    '$100.00',
    '$75.50',
    '$24.50',
    '24.5%',
  ]);
});

test('tips and cash received have their own lines', async ({ page }) => {
  await openFinance(page);

  await expectRows(page, 'cash-breakdown', [
    'Advances and payments $120.00',
    'Tips $5.00',
    'Refunds paid -$30.00',
    'Cash received $95.00',
  ]);
});

test('an unprofitable order is listed with its loss and opens', async ({ page }) => {
  await openFinance(page);
  await button(page, /^#2 Vase.*-\$2\.50$/).click();

  await expect(page).toHaveURL(/orders\/order2$/);
});

test("the trend shows each month's revenue and profit", async ({ page }) => {
  await openFinance(page);

  await expect(page.getByRole('img', { name: /^Revenue and profit by month/ })).toContainText(
    'Feb',
  );
  await expect(page.getByTestId('trend-month').nth(1)).toHaveText('Feb$80.00$30.00');
});

test('Previous month shows the month before', async ({ page }) => {
  await openFinance(page);
  await button(page, 'Previous month').click();

  await expect(page.getByTestId('revenue')).toHaveText('$80.00');
});

test('a quarter sums its months', async ({ page }) => {
  await openFinance(page);
  await page.getByRole('radio', { name: 'Quarter' }).click();

  await expect(page.getByTestId('revenue')).toHaveText('$180.00');
});

test('a custom end before the start becomes a period of that one day', async ({ page }) => {
  await openFinance(page);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await button(page, /^To: /).click();
  await button(page, 'Previous month').click();
  await page.getByRole('radio', { name: 'Feb 10, 2025' }).click();

  await expect(button(page, 'From: Feb 10, 2025')).toBeVisible();
  await expect(page.getByTestId('revenue')).toHaveText('$80.00');
});

test('an unknown cost is stated and not shown as zero', async ({ page }) => {
  await openFinance(
    page,
    buildDeliveredOrder(1, [{ price: buildPrice('10'), cost: buildCost(null) }]),
  );

  await expect(page.getByTestId('profit-breakdown')).toContainText(
    /Actual costUnknown.*ProfitUnknown/,
  );
  await expect(button(page, /^#1 Vase/)).toContainText('Cost unknown');
});

for (const path of ['/clients/cafe', '/equipment/mk4']) {
  test(`archiving ${path} leaves the month unchanged`, async ({ page }) => {
    await openFinance(page);
    await page.goto(path);
    await button(page, 'Archive').click();
    await button(page, 'Undo').waitFor();
    await page.goto('/finance');

    await expectRows(page, 'profit-breakdown', MARCH_BREAKDOWN);
  });
}

test('a link to Finance opens Home for a member without See money', async ({ page }) => {
  await page.goto('/finance');
  await loadWorkshopAsMember(page, { sections: ['finance'], seeMoney: false, owner: false });
  await page.goto('/finance');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Home');
});

test('Finance is accessible', async ({ page }) => {
  await openFinance(page);

  expect(await accessFaults(page)).toEqual([]);
});
