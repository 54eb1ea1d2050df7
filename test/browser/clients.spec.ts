import { accessFaults, button, expect, field, seed, storedRecords, test } from '../support/app';
import { loadWorkshopAsMember } from '../support/memberView';
import { clickMoreRow, getVisibleText, openFromMore } from '../support/office';
import { client } from '../support/records';
import { buildDeliveredOrder, buildPrice } from '../support/sales';

const CLIENTS = [
  client('cafe', { name: 'Café Grün', phone: '+1 200 555 0100', email: 'hi@example.com' }),
  client('bikes', { name: 'Bike Repair', category: 'Business' }),
  ...buildDeliveredOrder(1, [{ price: buildPrice('40') }], { clientId: 'cafe' }),
  ...buildDeliveredOrder(2, [{ price: buildPrice('15') }], { clientId: 'bikes' }),
];

function getClientRows(page) {
  return button(page, /^(Café Grün|Bike Repair)/);
}

async function openCafe(page) {
  await openFromMore(page, 'Clients', CLIENTS);
  await button(page, /^Café Grün/).click();
}

test('a new client is saved with a discount, a category and billing details', async ({ page }) => {
  await openFromMore(page, 'Clients');
  await button(page, 'Add a client').click();
  await field(page, 'Name').fill(' Drone Shop ');
  await field(page, 'Category').fill('Retail');
  await field(page, 'Discount').fill('7,5');
  await button(page, /^Billing details/).click();
  await field(page, 'Tax ID').fill('DE123');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Drone Shop' })).toBeVisible();
  expect(await storedRecords(page, 'client')).toMatchObject([
    { name: 'Drone Shop', category: 'Retail', discountPct: '7.5', taxId: 'DE123' },
  ]);
});

test('an invalid e-mail address is reported at its field', async ({ page }) => {
  await openCafe(page);
  await button(page, 'Edit client').click();
  await field(page, 'E-mail').fill('hi@example');
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('That does not look like an e-mail address.');
});

for (const query of ['grun', 'HI@example', '(200) 55-50']) {
  test(`searching for "${query}" finds one client`, async ({ page }) => {
    await openFromMore(page, 'Clients', CLIENTS);
    await page.getByRole('searchbox').fill(query);

    await expect(getClientRows(page)).toHaveText([/Café Grün/]);
  });
}

test('the list shows an edit after going back to it', async ({ page }) => {
  await openCafe(page);
  await button(page, 'Edit client').click();
  await field(page, 'Name').fill('Café Blau');
  await button(page, 'Save').click();
  await button(page, 'Back').click();

  await expect(button(page, /^Café Blau/)).toBeVisible();
});

test("a client's page lists only their orders", async ({ page }) => {
  await openCafe(page);

  await expect(button(page, /^#\d/)).toHaveText([/#1 Café Grün\$40\.00/]);
});

test('New order starts with the client selected', async ({ page }) => {
  await openCafe(page);
  await button(page, 'New order').click();

  await expect(button(page, 'Remove Café Grün as the client')).toBeVisible();
});

test('an archived client leaves the list', async ({ page }) => {
  await openCafe(page);
  await button(page, 'Archive').click();

  await expect(getClientRows(page)).toHaveText([/Bike Repair/]);
});

test('Undo brings an archived client back', async ({ page }) => {
  await openCafe(page);
  await button(page, 'Archive').click();
  await button(page, 'Undo').click();

  await expect(getClientRows(page)).toHaveCount(2);
});

test('an archived client can be restored from the Archived filter', async ({ page }) => {
  await openFromMore(page, 'Clients', [client('old', { name: 'Old Shop', archived: true })]);
  await page.getByRole('radio', { name: 'Archived' }).click();
  await button(page, /^Old Shop/).click();
  await button(page, 'Restore').click();

  await expect.poll(() => storedRecords(page, 'client')).toMatchObject([{ archived: false }]);
});

test('importing every contact adds each new person once', async ({ page }) => {
  await openFromMore(page, 'Clients', CLIENTS);
  await button(page, 'Import from contacts').click();
  await button(page, 'Select all').click();
  await button(page, 'Import 3 contacts').click();

  await expect(page.getByText('3 clients added')).toBeVisible();
  const clients = await storedRecords(page, 'client');
  expect(clients.map(({ name }) => name).sort()).toEqual([
    'Bike Repair',
    'Café Grün',
    'Sample Cosplay Guild',
    'Sample Drone Shop',
    'Sample Model Railway',
  ]);
});

test('a denied contacts permission can be granted in the system settings', async ({ page }) => {
  await openFromMore(page, 'Clients');
  await page.getByText('Dev panel').click();
  await page.getByLabel('Grant the contacts permission').uncheck();
  await page.getByText('Dev panel').click();

  await button(page, 'Import from contacts').click();
  await button(page, 'Open settings').click();
  await button(page, 'Try again').click();

  await expect(page.getByRole('checkbox', { name: /^Sample Drone Shop/ })).toBeVisible();
});

test('a member without See money sees no amounts or billing on a client', async ({ page }) => {
  await page.goto('/');
  await loadWorkshopAsMember(page, { sections: ['clients'], seeMoney: false, owner: false });
  await clickMoreRow(page, 'Clients');
  await button(page, /^Sample Board Game Café/).click();
  await page
    .getByTestId(/^order-card/)
    .first()
    .waitFor();

  expect(await getVisibleText(page)).not.toMatch(/\$|%|Billing|Still to pay/);
});

test('the client screens are accessible', async ({ page }) => {
  await openFromMore(page, 'Clients', CLIENTS);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Import from contacts').click();
  await button(page, 'Select all').click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Back').click();
  await button(page, /^Café Grün/).click();
  expect(await accessFaults(page)).toEqual([]);
  await button(page, 'Edit client').click();
  expect(await accessFaults(page)).toEqual([]);
});

test('the client field suggests a client while a phone number is typed', async ({ page }) => {
  await page.goto('/orders/new');
  await seed(page, CLIENTS);
  await field(page, 'Client').fill('200-555');

  await expect(getClientRows(page)).toHaveText([/Café Grün/]);
});

test('the client field adds an unknown name and selects it', async ({ page }) => {
  await page.goto('/orders/new');
  await field(page, 'Client').fill('Drone Shop');
  await button(page, 'Add “Drone Shop” as a new client').click();
  await button(page, 'Save').click();

  await expect(button(page, 'Remove Drone Shop as the client')).toBeVisible();
});

test('Show all clears a search that found nothing', async ({ page }) => {
  await openFromMore(page, 'Clients', CLIENTS);
  await page.getByRole('searchbox').fill('nobody');
  await button(page, 'Show all').click();

  await expect(getClientRows(page)).toHaveCount(2);
});
