import { BUILT_IN_ROLES } from '@/domain/access/sections';
import { MAX_LOGO_BYTES } from '@/domain/records/workshopFields';
import { version } from '../../package.json';
import { accessFaults, button, expect, field, storedRecords, test } from '../support/app';
import { loadWorkshopAsMember } from '../support/memberView';
import { clickMoreRow, getVisibleText, openFromMore } from '../support/office';
import { printer } from '../support/records';

async function selectCurrency(page, code) {
  await button(page, /^Currency/).click();
  await page.getByRole('searchbox').fill(code);
  await page.getByRole('radio', { name: code }).click();
}

/** Noise does not compress, so this PNG is far above the logo limit. */
async function buildNoisePng(page) {
  const dataUri = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 300 });
    const image = new ImageData(canvas.width, canvas.height);
    image.data.set(image.data.map((_, index) => Math.abs(Math.sin(index) * 1e6) % 256));
    canvas.getContext('2d').putImageData(image, 0, 0);
    return canvas.toDataURL();
  });
  return decodeDataUri(dataUri);
}

function decodeDataUri(dataUri) {
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

async function pickLogo(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a logo').click();
  await (await fileChooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

async function openBranding(page) {
  await openFromMore(page, 'Settings');
  await button(page, /^Branding/).click();
}

async function saveBranding(page) {
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Settings', level: 1 }).waitFor();
}

async function saveLargeLogo(page) {
  await openBranding(page);
  await pickLogo(page, await buildNoisePng(page));
  await button(page, 'Replace').waitFor();
  await saveBranding(page);
}

function getLogoUrl(page) {
  return page.evaluate(async () =>
    (await window.layerworth).services.mediaStore.getUrl('branding/logo'),
  );
}

test('More shows the version', async ({ page }) => {
  await page.goto('/more');

  await expect(page.getByText(`Layerworth ${version}`)).toBeVisible();
});

test('the workshop can be named', async ({ page }) => {
  await openFromMore(page, 'Settings');
  await button(page, /^Workshop name/).click();
  await field(page, 'Workshop name').fill('Nozzle Works');
  await button(page, 'Save').click();

  await expect(button(page, 'Workshop name Nozzle Works')).toBeVisible();
});

test('changing the currency first says that amounts are not converted', async ({ page }) => {
  await openFromMore(page, 'Settings');
  await selectCurrency(page, 'JPY');

  await expect(page.getByText('Amounts are not converted: $100.00 becomes ¥100')).toBeVisible();
});

for (const [code, expectedCost] of [
  ['JPY', '¥899.5'],
  ['KWD', 'KWD 899.500'],
]) {
  test(`changing the currency to ${code} keeps the decimal point`, async ({ page }) => {
    await openFromMore(page, 'Settings', [printer('mk4', { purchaseCost: '899.5' })]);
    await selectCurrency(page, code);
    await button(page, 'Change currency').click();
    await button(page, new RegExp(`^Currency .*${code}`)).waitFor();
    await page.goto('/equipment/mk4');

    await expect(page.getByTestId('purchase-cost')).toHaveText(expectedCost);
  });
}

test('the selected theme applies after a restart', async ({ page }) => {
  await openFromMore(page, 'Settings');
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect
    .poll(() =>
      page.evaluate(async () => (await window.layerworth).services.device.storage.getAllKeys()),
    )
    .toContain('preference/theme');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings', level: 1 })).toHaveCSS(
    'color',
    'rgb(26, 27, 29)',
  );
});

test('billing details and the footer are saved', async ({ page }) => {
  await openBranding(page);
  await field(page, 'Legal name').fill('Nozzle Works Ltd');
  await field(page, 'Footer').fill('Payable in 14 days');
  await saveBranding(page);

  expect(await storedRecords(page, 'settings')).toMatchObject([
    { legalName: 'Nozzle Works Ltd', footer: 'Payable in 14 days' },
  ]);
});

test('a large logo is scaled to fit the logo record', async ({ page }) => {
  await saveLargeLogo(page);

  const [logo] = await storedRecords(page, 'logo');
  expect(decodeDataUri(logo.dataUri).length).toBeLessThanOrEqual(MAX_LOGO_BYTES);
});

test('a saved logo is also put in the media store', async ({ page }) => {
  await saveLargeLogo(page);

  expect(await getLogoUrl(page)).not.toBeNull();
});

test('a removed logo leaves the record and the media store', async ({ page }) => {
  await saveLargeLogo(page);
  await button(page, /^Branding/).click();
  await button(page, 'Remove').click();
  await saveBranding(page);

  expect(await storedRecords(page, 'logo')).toMatchObject([{ dataUri: null }]);
  expect(await getLogoUrl(page)).toBeNull();
});

test('a file that is not an image is refused with a reason', async ({ page }) => {
  await openBranding(page);
  await pickLogo(page, Buffer.from('G1 X10 Y10'));

  await expect(page.getByText('That file is not a picture we can use.')).toBeVisible();
});

test('a member without Settings reaches only the device and account settings', async ({ page }) => {
  await page.goto('/');
  await loadWorkshopAsMember(page, BUILT_IN_ROLES.storekeeper);
  await clickMoreRow(page, 'Settings');

  await expect(page.getByRole('radiogroup', { name: 'Theme' })).toBeVisible();
  await expect(page.getByRole('switch')).toBeVisible();
  await expect(button(page, /^(Notifications|Account)/)).toHaveCount(2);
  expect(await getVisibleText(page)).not.toMatch(/Currency|Pricing|Branding|Workshop name/);
});

test('Settings and Branding are accessible', async ({ page }) => {
  await saveLargeLogo(page);
  expect(await accessFaults(page)).toEqual([]);
  await button(page, /^Branding/).click();
  expect(await accessFaults(page)).toEqual([]);
});
