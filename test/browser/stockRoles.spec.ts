import { createWorkshop } from '../../dev/server/fixtures';
import { button, expect, openTab } from '../support/app';
import { test } from '../support/cloudApp';
import { getTopSheet, submitSheet } from '../support/forms';
import { PLA_SPOOL } from '../support/stock';
import { buildPlaOrder } from '../support/stockApp';

const MONEY_TEXT = /\$|cost|price|paid|value/i;

let workshop;

test.beforeEach(async () => {
  workshop = await createWorkshop();
  await workshop.saveChanges([...PLA_SPOOL, ...buildPlaOrder('150', '3')]);
});

test('a storekeeper’s receipt is flagged for the owner to price', async ({ openDevice }) => {
  const storekeeper = await openDevice(await workshop.addMember('storekeeper'));
  await storekeeper.goto('/items/pla');
  await button(storekeeper, 'Receive').click();
  await submitSheet(storekeeper, { Spools: '2' });

  const owner = await openDevice(workshop.owner);
  await openTab(owner, 'Stock');
  await expect(owner.getByTestId('stock-item')).toContainText('No price3,000 g');
});

test('a storekeeper’s item page mentions no money', async ({ openDevice }) => {
  const storekeeper = await openDevice(await workshop.addMember('storekeeper'));
  await storekeeper.goto('/items/pla');
  await storekeeper.getByTestId('batch').click();
  await getTopSheet(storekeeper).waitFor();
  await expect(storekeeper.getByText(MONEY_TEXT).filter({ visible: true })).toHaveCount(0);
});

test('an operator without the Stock section logs use and waste from an order', async ({
  openDevice,
}) => {
  const operator = await openDevice(await workshop.addMember('operator'));
  await operator.goto('/orders/order');
  await button(operator, 'Failed print').click();
  await submitSheet(operator, { 'Failed at': '60' });
  await button(operator, 'Use materials').click();

  const owner = await openDevice(workshop.owner);
  await openTab(owner, 'Stock');
  await expect(owner.getByTestId('stock-item')).toContainText('760 g');
});
