import { blankCalculation } from '@/domain/pricing/calculation';
import { create } from '@/domain/records/change';
import { accessFaults, button, choose, expect, field, openSeededPage, test } from '../support/app';
import { fillSheet, submitSheet } from '../support/forms';
import { entry } from '../support/records';
import { buildPieceItem, PLA_SPOOL } from '../support/stock';

const VASE_MODEL = [
  buildPieceItem('vases', 'finished', { name: 'Vase' }),
  create('model', 'vase', {
    name: 'Vase',
    itemId: 'vases',
    templateId: null,
    archived: false,
    'component:pla': '100',
  }),
];

async function openVaseForm(page) {
  await button(page, 'Actions for Vase').click();
  await button(page, 'Edit model').click();
  await field(page, 'Name').waitFor();
}

async function moveOrderTo(page, status) {
  await button(page, 'Move to').click();
  await page.getByRole('dialog').getByText(status, { exact: true }).click();
  await page.getByText(`moved to ${status}`).waitFor();
}

test('acceptance 10: a model goes to stock and is sold, and its components are deducted once', async ({
  page,
}) => {
  await openSeededPage(page, '/catalog', [
    ...PLA_SPOOL,
    buildPieceItem('ring', 'consumable'),
    entry('rings', 'ring', 'receipt', '100', { paid: '10' }),
  ]);
  await button(page, 'Add a model').click();
  await fillSheet(page, { Name: 'Keychain', 'Per piece, component 1': '20' });
  await choose(page, 'Component 1', /^pla/);
  await button(page, 'Add component').click();
  await choose(page, 'Component 2', /^ring/);
  await submitSheet(page, { 'Per piece, component 2': '1' });
  await button(page, 'To stock: Keychain').click();
  await submitSheet(page, { 'Pieces made': '10' }, 'Add to stock');

  await page.goto('/orders/new');
  await button(page, /^Add item/).click();
  await page.getByRole('radio', { name: 'Stock', exact: true }).click();
  await choose(page, 'Finished good to sell', 'Keychain');
  await submitSheet(page, { Quantity: '4' }, 'Add');
  await button(page, 'Create order').click();
  for (const status of ['Ready', 'Printing', 'Delivered']) {
    await moveOrderTo(page, status);
  }

  await page.goto('/stock');
  const expectedRows = {
    Materials: /pla800 g/,
    Consumables: /ring90 pcs/,
    'Finished goods': /Keychain6 pcs.*\$0\.50 each/,
  };
  for (const [tab, expectedRow] of Object.entries(expectedRows)) {
    await page.getByRole('radio', { name: tab }).click();
    await expect(page.getByTestId('stock-item')).toContainText(expectedRow);
  }
});

test('a template fills in the name and components of a new model', async ({ page }) => {
  const template = create('template', 'template', {
    ...blankCalculation(),
    name: 'Cable clip',
    piecesPerPlate: 4,
    'material:main': { itemId: 'pla', qty: '50' },
  });
  await openSeededPage(page, '/catalog', [...PLA_SPOOL, template]);
  await button(page, 'Add model').click();
  await choose(page, 'Template', 'Cable clip');
  await submitSheet(page);
  await expect(page.getByTestId('catalog-model')).toContainText('Cable clip12.5 g pla');
});

test('a model that contains itself is refused with the reason', async ({ page }) => {
  await openSeededPage(page, '/catalog', [...PLA_SPOOL, ...VASE_MODEL]);
  await openVaseForm(page);
  await choose(page, 'Component 1', 'Vase');
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toContainText('Nothing can be made from itself');
});

test('the catalog and its form are accessible', async ({ page }) => {
  await openSeededPage(page, '/catalog', [...PLA_SPOOL, ...VASE_MODEL]);
  await page.getByTestId('catalog-model').waitFor();
  expect(await accessFaults(page)).toEqual([]);
  await openVaseForm(page);
  expect(await accessFaults(page)).toEqual([]);
});
