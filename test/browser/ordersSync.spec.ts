import { create } from '@/domain/records/change';
import { createWorkshop } from '../../dev/server/fixtures';
import { button, choose, expect, openTab } from '../support/app';
import { signIn, test, waitUntilSynced } from '../support/cloudApp';
import { expectDragPreviewAt, getCenter, getColumn, getOrderCard } from '../support/orderPages';
import { createKeychainWorkshop, createTaxedLine } from '../support/orders';
import { client, order, T0 } from '../support/records';

const WIDE_WINDOW = { viewport: { width: 1600, height: 800 } };
const MONEY_FIELD_PATTERN = /"(price|pricing|cost|total|amount|payment|discountPct|publicToken)"/;

async function createWorkshopWithOrder() {
  const workshop = await createWorkshop();
  await workshop.saveChanges([
    ...createKeychainWorkshop(),
    client('Ada', { discountPct: '10' }),
    order('order', 7, { clientId: 'Ada', publicToken: 'not-for-operators' }),
    createTaxedLine('line', 'order'),
    create('payment', 'advance', { orderId: 'order', kind: 'advance', amount: '41.77', at: T0 }),
  ]);
  return workshop;
}

test('acceptance 5: an operator opens an order, and no price is returned or displayed', async ({
  page,
}) => {
  const workshop = await createWorkshopWithOrder();
  const responseBodies = [];
  await page.route('**/{pull,push,listWorkshops}', async route => {
    const response = await route.fetch();
    responseBodies.push(await response.text());
    await route.fulfill({ response });
  });
  await page.goto('/');
  await signIn(page, await workshop.addMember('operator'));
  await waitUntilSynced(page);

  await openTab(page, 'Orders');
  await getOrderCard(page, 7).click();

  await expect(button(page, /^4 × Camera mount/)).toBeVisible();
  await expect(page.locator('#app')).not.toContainText(
    /\$|price|cost|profit|payment|invoice|link/i,
  );
  expect(responseBodies.join()).toContain('Camera mount');
  expect(responseBodies.join()).not.toMatch(MONEY_FIELD_PATTERN);
  expect(responseBodies.join()).not.toMatch(/22\.5|37\.41|41\.77|not-for-operators/);
  await page.unrouteAll({ behavior: 'wait' });
});

test('acceptance 6: an order dragged to Printing offline reaches a second device', async ({
  openDevice,
}) => {
  const workshop = await createWorkshopWithOrder();
  const operator = await openDevice(await workshop.addMember('operator'), WIDE_WINDOW);
  const owner = await openDevice(workshop.owner);
  await openTab(owner, 'Orders');
  await openTab(operator, 'Orders');
  await button(operator, 'Show as a board').click();
  const end = await getCenter(getColumn(operator, 'Printing'));
  const start = await getCenter(getOrderCard(operator, 7));

  await operator.context().setOffline(true);
  await operator.mouse.move(start.x, start.y);
  await operator.mouse.down();
  await operator.mouse.move(end.x, end.y, { steps: 10 });
  await expectDragPreviewAt(operator, end);
  await operator.mouse.up();
  await expect(getOrderCard(getColumn(operator, 'Printing'), 7)).toBeVisible();
  expect(await workshop.readRow('order', 'order')).toMatchObject({ status: 'new' });
  await operator.context().setOffline(false);

  await expect(getOrderCard(owner, 7)).toContainText('Printing', { timeout: 10_000 });
  await getOrderCard(owner, 7).click();
  await expect(owner.getByTestId('status-history')).toContainText('Test operator');
});

test("an operator's new order reaches the owner with its price", async ({ openDevice }) => {
  const workshop = await createWorkshopWithOrder();
  const operator = await openDevice(await workshop.addMember('operator'));

  await openTab(operator, 'Orders');
  await button(operator, 'New order').click();
  await button(operator, /^Add item/).click();
  await choose(operator, 'Template or draft', 'Keychain');
  await button(operator, 'Add').click();
  await button(operator, 'Create order').click();

  const owner = await openDevice(workshop.owner);
  await openTab(owner, 'Orders');
  await expect(getOrderCard(owner, 8)).toContainText('$10.00');
});
