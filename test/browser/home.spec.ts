import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { create } from '@/domain/records/change';
import { lockPreference } from '@/store/lockPreference';
import { SET_ASIDE_PREFIX } from '@/store/storage/values';
import { accessFaults, button, expect, field, seed, test } from '../support/app';
import { loadWorkshopAsMember } from '../support/memberView';
import { getVisibleText } from '../support/office';
import { entry, item, order, printer } from '../support/records';
import { buildDeliveredOrder, buildPrice, MID_MARCH } from '../support/sales';

const WORKSHOP = [
  ...buildDeliveredOrder(1, [{ price: buildPrice('120', { tax: '20', taxKind: 'added' }) }]),
  order('later', 2, { status: 'printing', deadline: '2025-03-20' }),
  order('overdue', 3, { status: 'inProgress', deadline: '2025-03-14' }),
  printer('mk4'),
  create('printJob', 'timer', {
    orderId: 'later',
    machineId: 'mk4',
    startedAt: MID_MARCH,
    seconds: 5400,
    state: 'running',
    endedAt: null,
  }),
  item('pla', { name: 'Red PLA', minQty: '500' }),
  entry('spool', 'pla', 'receipt', '400'),
];

async function openWorkingHome(page) {
  await page.clock.setFixedTime(MID_MARCH);
  await page.goto('/');
  await seed(page, WORKSHOP);
  await page.getByTestId('month-revenue').waitFor();
}

test('the first-run steps lead to a first price', async ({ page }) => {
  await page.goto('/');
  await button(page, /^Add your printer/).click();
  await button(page, /^Prusa MK4S/).click();
  await field(page, 'Purchase cost').fill('1000');
  await button(page, 'Save').click();

  await button(page, /^Add a spool or bottle/).click();
  await field(page, 'Name').fill('Red PLA');
  await field(page, 'Total paid').fill('20');
  await button(page, 'Save').click();

  await button(page, /^Set your rates/).click();
  await field(page, 'Price per kWh').fill('0.25');
  await button(page, 'Save').click();
  await page.getByText('3 of 3 done').waitFor();

  await button(page, 'New calculation').click();
  await field(page, 'Weight').fill('100');
  await field(page, 'Print time').fill('5');

  // (material 2.00 + power 0.10 + wear 1.00) × 1.5
  await expect(page.getByTestId('price-total').first()).toHaveText('$4.65');
});

test("Home shows the month's revenue without VAT", async ({ page }) => {
  await openWorkingHome(page);

  await expect(page.getByTestId('month-revenue')).toHaveText('$100.00');
});

test('Home lists orders in progress, the earliest deadline first', async ({ page }) => {
  await openWorkingHome(page);

  await expect(page.getByTestId(/^order-card/)).toHaveText([/^#3/, /^#2/]);
});

test('Home counts overdue orders', async ({ page }) => {
  await openWorkingHome(page);

  await expect(button(page, 'Open orders 2 1 overdue')).toBeVisible();
});

test('Home shows a running timer', async ({ page }) => {
  await openWorkingHome(page);

  await expect(page.getByRole('timer')).toHaveText('1h 30m');
});

test('the low-stock count opens the low items', async ({ page }) => {
  await openWorkingHome(page);
  await button(page, 'Low stock 1 Red PLA').click();

  await expect(page.getByRole('checkbox', { name: 'Low stock (1)' })).toBeChecked();
});

test('Home hides the revenue while the lock is on', async ({ page }) => {
  await openWorkingHome(page);
  await page.evaluate(
    async key => (await window.layerworth).preferences.set({ key }, true),
    lockPreference.key,
  );

  await button(page, /^Revenue is hidden/).waitFor();
  expect(await getVisibleText(page)).not.toContain('$100.00');
});

for (const [role, expectedTile, forbiddenPattern] of [
  ['operator', /^Open orders/, /\$|revenue|stock/i],
  ['storekeeper', /^Low stock/, /\$|revenue|order|calculation/i],
]) {
  test(`Home shows the ${role} only their sections`, async ({ page }) => {
    await page.goto('/');
    await loadWorkshopAsMember(page, BUILT_IN_ROLES[role]);
    await button(page, expectedTile).waitFor();

    expect(await getVisibleText(page)).not.toMatch(forbiddenPattern);
  });
}

test('Home is accessible on first run and in a working workshop', async ({ page }) => {
  await page.goto('/');
  await button(page, 'New calculation').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await openWorkingHome(page);
  expect(await accessFaults(page)).toEqual([]);
});

test("a storekeeper's Home lists the low items", async ({ page }) => {
  await page.goto('/');
  await loadWorkshopAsMember(page, BUILT_IN_ROLES.storekeeper);
  await seed(page, [item('abs', { name: 'ABS offcuts', minQty: '500' })]);

  await expect(page.getByTestId('stock-item').first()).toContainText('ABS offcuts');
});

test('Home reports records that could not be read', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(async prefix => {
    const { workshops } = await window.layerworth;
    const key = `${prefix}1/workshop/${workshops.current.getState().activeId}/client/0`;
    await workshops.device.storage.setMany({ [key]: '[{"id":' });
  }, SET_ASIDE_PREFIX);
  await page.reload();

  await expect(page.getByRole('alert')).toContainText('could not be read');
});
