import { readFileSync } from 'node:fs';
import { createWorkshop } from '../../dev/server/fixtures';
import { buildZip } from '../../dev/slicerFiles/meshFiles';
import { button, choose, expect, field, openTab } from '../support/app';
import { getCostLine, getPrice, getProfit, toggleFold } from '../support/calculatorPage';
import { test, waitUntilSynced } from '../support/cloudApp';
import { fillFields, fillSheet, getTopSheet, pickFile, submitSheet } from '../support/forms';
import { addPayment, capturePrintedHtml, getOrderCard, printPdf } from '../support/orderPages';
import { CLIENT_BILLING, WORKSHOP_BILLING } from '../support/orders';
import { client, printer, settings } from '../support/records';

const WORKSHOP_CHANGES = [
  settings({
    ...WORKSHOP_BILLING,
    kwhPrice: '0.3',
    'laborRate:operator': '18',
    'laborRate:painting': '24',
  }),
  ...['Bambu Lab P1S', 'A1', 'X1E', 'MK4S', 'K1C'].map((name, index) =>
    printer(`fdm${index}`, { name }),
  ),
  printer('Mars', { tech: 'sla', watts: '40', purchaseCost: '400', lifetimeHours: '2000' }),
  client('cafe', CLIENT_BILLING),
];

// The red spool cost 24; its price here is a typing error.
const SPOOL_SHEET = `Name;Type;Color;Weight;Price;Remaining;Purchased
Black PLA;PLA;#000000;1000;20,00;100;13.01.2025
Black PLA;PLA;#000000;1000;30,00;;14.02.2025
White PLA;PLA;#ffffff;1000;22,00;;14.02.2025
Red PLA;PLA;#ff0000;1000;240,00;;14.02.2025
Blue PLA;PLA;#0000ff;750;21,00;;14.02.2025
Grey resin;Resin;;1000 ml;40,00;;14.02.2025`;

const TEN_KEYCHAINS_3MF = buildZip({
  'Metadata/project_settings.config': JSON.stringify({ printer_model: 'Bambu Lab P1S' }),
  'Metadata/slice_info.config': `<config><plate>
    <metadata key="index" value="1"/><metadata key="prediction" value="10800"/>
    <filament id="1" type="PLA" color="#000000" used_g="40"/>
    <filament id="2" type="PLA" color="#FFFFFF" used_g="20"/>
    <filament id="3" type="PLA" color="#FF0000" used_g="5"/>
    <filament id="4" type="PLA" color="#0000FF" used_g="10"/>
  </plate></config>`,
});

const selectRadio = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function moveOrder(page, status) {
  await button(page, 'Move to').click();
  await selectRadio(page, status);
  await expect(page.getByTestId('order-summary')).toContainText(status);
}

async function openItem(page, name) {
  await page.goto('/stock');
  await page.getByTestId('stock-item').filter({ hasText: name }).click();
}

async function importSpools(owner) {
  await owner.goto('/import-spools');
  await pickFile(owner, 'Choose a file', 'spools.csv', SPOOL_SHEET);
  await button(owner, 'Import 6 batches').click();
  await expect(owner.getByTestId('stock-item')).toHaveCount(5);
}

async function quoteKeychains(owner) {
  await openTab(owner, 'Calculator');
  await pickFile(owner, 'Import slicer file', 'Keychain.3mf', TEN_KEYCHAINS_3MF);
  await button(owner, 'Confirm').click();
  for (const title of ['Quantity', 'Labor', 'Fees and tax', 'Client and name']) {
    await toggleFold(owner, title);
  }
  await selectRadio(owner, 'Target profit');
  await fillFields(owner, {
    Pieces: '50',
    'Pieces per plate': '10',
    'Operator time': '10',
    'Marketplace fee': '6.5',
    'Acquiring fee': '3',
    'Fee per order': '0.25',
    Tax: '20',
    'Profit on the job': '60',
    Client: 'cafe',
  });
  await field(owner, 'Client').press('Enter');
  await choose(owner, 'Kind of tax', 'added on top');

  // Material 2.00 + 3.00 + 2.20 + 6.00 + 1.40, electricity 0.47, wear 2.70, labor 15.00.
  await expect(getCostLine(owner, 'total')).toHaveText('$32.77');
  // (32.77 + 60 + 0.25) / (1 − 0.095 × 1.2) / 50 = 2.10 a piece, plus 20 % VAT.
  await expect(getPrice(owner)).toHaveText('$126.00');
  // 126 − 21 VAT − (8.19 + 3.78 + 0.25) fees − 32.77.
  await expect(getProfit(owner)).toContainText('$60.01');
  await button(owner, 'Create order').click();
  await expect(owner.getByTestId('order-summary')).toContainText('$126.00');
}

async function quoteResinFigure(owner) {
  await button(owner, 'Back').click();
  await openTab(owner, 'Calculator');
  await button(owner, 'New calculation').click();
  await selectRadio(owner, 'SLA');
  await toggleFold(owner, 'Labor');
  await fillFields(owner, { Volume: '80', 'Print time': '6', 'Painting time': '90' });
  // Resin 3.20, electricity 0.07, wear 1.20 and painting 36.00, with a 50 % markup.
  await expect(getPrice(owner)).toHaveText('$60.71');
}

async function openKeychainOrder(page) {
  await page.goto('/orders');
  await getOrderCard(page, 1).click();
}

async function sendLinkAndInvoice(owner, clientPage) {
  await openKeychainOrder(owner);
  await button(owner, 'Share link').click();
  await owner.waitForFunction(() => document.body.textContent.includes('clipboard'));
  await clientPage.goto(await owner.evaluate(() => navigator.clipboard.readText()));
  await expect(clientPage.getByText('$126.00')).toBeVisible();

  const html = await capturePrintedHtml(owner, () => button(owner, 'Invoice').click());
  const { pageTexts } = await printPdf(
    owner.context(),
    html,
    test.info().outputPath('invoice.pdf'),
  );
  expect(pageTexts[0]).toContain('Subtotal $105.00 Tax 20% $21.00 Total $126.00');
}

async function takeAdvance(owner) {
  await addPayment(owner, 'Advance', '50');
  await expect(owner.getByTestId('balance-due')).toHaveText('$76.00');
}

async function printOfflineAndLosePlate(operator) {
  await openKeychainOrder(operator);
  await operator.context().setOffline(true);
  await button(operator, 'Start print timer').click();
  await button(operator, 'Start').click();
  await button(operator, 'Failed print').click();
  await submitSheet(operator, { 'Failed at': '60' });
  await moveOrder(operator, 'Ready');
  await operator.context().setOffline(false);
  await waitUntilSynced(operator);
}

async function correctReceipt(owner) {
  await openItem(owner, 'Red PLA');
  await owner.getByTestId('batch').click();
  await button(owner, 'Correct').click();
  await fillSheet(owner, { 'Total paid': '24' });
  // With waste: black 5.72, white 2.46, blue 1.57 and 18.17 of other costs. Red falls from 6.72 to 0.67.
  await expect(getTopSheet(owner)).toContainText('$34.64 → $28.59');
  await submitSheet(owner);
}

async function weighSpool(owner) {
  await openItem(owner, 'White PLA');
  await button(owner, 'Count').click();
  await selectRadio(owner, 'Use a scale');
  await submitSheet(owner, { 'Weight on the scale': '1128', 'Empty spool': '250' });
  await expect(owner.getByTestId('batch')).toContainText('878 g');
}

async function deliverAndRefund(owner) {
  await openKeychainOrder(owner);
  await moveOrder(owner, 'Delivered');
  await addPayment(owner, 'Payment', '76');
  await addPayment(owner, 'Refund', '25.20');
  await expect(owner.getByTestId('balance-due')).toHaveText('$0.00');
}

async function expectFinanceTotals(page) {
  await page.goto('/finance');
  const expectedRows = [
    'Delivered orders $126.00',
    'Refunds -$25.20',
    'VAT or sales tax -$16.80',
    'Revenue $84.00',
    'Actual cost -$28.59',
    'Marketplace and card fees -$12.22',
    'Other tax $0.00',
    // The count found 878 g of the expected 888 g.
    'Waste outside orders -$0.22',
    'Profit $42.97',
  ];
  await expect(page.getByTestId('profit-breakdown')).toHaveText(expectedRows.join(' '), {
    useInnerText: true,
  });
}

async function restoreOnEmptyDevice(owner, emptyDevice) {
  await owner.goto('/backup');
  const downloadEvent = owner.waitForEvent('download');
  await button(owner, 'Save a backup').click();
  const backup = readFileSync(await (await downloadEvent).path());
  await emptyDevice.goto('/backup');
  await pickFile(emptyDevice, 'Choose a backup file', 'backup.json', backup);
  await submitSheet(emptyDevice, {}, 'Replace and restore');
}

test('a week in a six-printer shop gives the independently calculated figures', async ({
  openDevice,
  page,
}) => {
  test.slow();
  const workshop = await createWorkshop();
  await workshop.saveChanges(WORKSHOP_CHANGES);
  const owner = await openDevice(workshop.owner, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const operator = await openDevice(await workshop.addMember('operator'));

  await importSpools(owner);
  await quoteKeychains(owner);
  await quoteResinFigure(owner);
  await sendLinkAndInvoice(owner, page);
  await takeAdvance(owner);
  await printOfflineAndLosePlate(operator);
  await correctReceipt(owner);
  await weighSpool(owner);
  await deliverAndRefund(owner);
  await expectFinanceTotals(owner);
  await restoreOnEmptyDevice(owner, page);
  await expectFinanceTotals(page);
});
