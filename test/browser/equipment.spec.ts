import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { accessFaults, button, expect, field, test } from '../support/app';
import { loadWorkshopAsMember } from '../support/memberView';
import { clickMoreRow, getVisibleText, openFromMore } from '../support/office';
import { printer } from '../support/records';
import {
  buildCost,
  buildDeliveredOrder,
  buildJobOnMachines,
  buildPrice,
  MID_MARCH,
} from '../support/sales';

const WORKSHOP = [
  printer('mk4', { name: 'Prusa MK4', purchaseCost: '800', wattsEstimated: true }),
  printer('dryer', { name: 'Sunlu S2', type: 'dryer', tech: null }),
  ...buildDeliveredOrder(1, [
    {
      job: buildJobOnMachines(['mk4']),
      price: buildPrice('300'),
      cost: buildCost('110', { material: '100', wear: '10', wearByMachine: ['10'] }),
    },
  ]),
];

function getMachineCards(page) {
  return button(page, / h run/);
}

async function openPrinter(page) {
  await openFromMore(page, 'Equipment', WORKSHOP);
  await button(page, /^Prusa MK4/).click();
}

test('a machine added from a preset has its power marked as an estimate', async ({ page }) => {
  await openFromMore(page, 'Equipment');
  await button(page, 'Add a machine').click();
  await page.getByRole('radio', { name: 'UV stations' }).click();
  await button(page, /^Formlabs Form Cure/).click();
  await field(page, 'Purchase cost').fill('750');
  await button(page, 'Save').click();

  await expect(getMachineCards(page)).toHaveText([/Form CureUV station · 90 W, estimated/]);
});

test('a typed power is no longer an estimate', async ({ page }) => {
  await openPrinter(page);
  await button(page, 'Edit machine').click();
  await field(page, 'Average power').fill('88');
  await button(page, 'Save').click();

  await expect(page.getByText('FDM printer · 88 W', { exact: true })).toBeVisible();
});

test('the list filters by type', async ({ page }) => {
  await openFromMore(page, 'Equipment', WORKSHOP);
  await page.getByRole('radio', { name: 'Dryers' }).click();

  await expect(getMachineCards(page)).toHaveText([/Sunlu S2/]);
});

test("a printer's page shows its payback", async ({ page }) => {
  await openPrinter(page);

  await expect(page.getByTestId('earned')).toHaveText('$200.00');
  await expect(page.getByTestId('purchase-cost')).toHaveText('$800.00');
  await expect(page.getByTestId('payback')).toHaveText('25%');
});

test('a timer started on the page adds to the hours run', async ({ page }) => {
  await page.clock.setFixedTime(MID_MARCH);
  await openPrinter(page);
  await button(page, 'Start print timer').click();
  await field(page, 'Print time').fill('2h 30m');
  await button(page, 'Start').click();
  await page.getByRole('timer').waitFor();

  await page.clock.setFixedTime(MID_MARCH + 5 * 3_600_000);
  await page.reload();

  await expect(page.getByTestId('hours-run')).toHaveText('2.5 h');
});

test('an archived machine leaves the list', async ({ page }) => {
  await openPrinter(page);
  await button(page, 'Archive').click();

  await expect(getMachineCards(page)).toHaveText([/Sunlu S2/]);
});

test('Undo brings an archived machine back', async ({ page }) => {
  await openPrinter(page);
  await button(page, 'Archive').click();
  await button(page, 'Undo').click();

  await expect(getMachineCards(page)).toHaveCount(2);
});

test('an operator sees no money in the list, on the page or in the form', async ({ page }) => {
  const moneyPattern = /\$|USD|paid back|payback|earned|cost/i;
  await page.goto('/');
  await loadWorkshopAsMember(page, BUILT_IN_ROLES.operator);
  await clickMoreRow(page, 'Equipment');
  await expect(button(page, /^Prusa MK4S/)).not.toContainText(moneyPattern);

  await button(page, /^Prusa MK4S/).click();
  await page.getByTestId('hours-run').waitFor();
  expect(await getVisibleText(page)).not.toMatch(moneyPattern);

  await button(page, 'Edit machine').click();
  await expect(page.getByRole('dialog')).not.toContainText(moneyPattern);
});

test('the equipment screens are accessible', async ({ page }) => {
  await openPrinter(page);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Back').click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Add a machine').click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Mine is not listed').click();
  expect(await accessFaults(page)).toEqual([]);
});

test('the printer field offers neither archived printers nor other machines', async ({ page }) => {
  await openFromMore(page, 'Equipment', [...WORKSHOP, printer('old', { archived: true })]);
  await button(page, /^Prusa MK4/).click();
  await button(page, 'Start print timer').click();
  await button(page, 'Printer: Prusa MK4').click();

  await expect(page.getByRole('radio')).toHaveText([/^Prusa MK4/]);
});
