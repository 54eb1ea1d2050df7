import {
  accessFaults,
  button,
  choose,
  expect,
  field,
  seed,
  storedRecords,
  test,
} from '../support/app';
import {
  backgroundAndResume,
  expectPageTitle,
  openWithStandIns,
  presentTag,
} from '../support/hardware';
import { item } from '../support/records';

const ORANGE_PETG = { name: 'Orange PETG', type: 'PETG', brand: 'Prusament', color: '#f26722' };

async function readTag(page, tagName) {
  await button(page, 'Read a tag').click();
  await presentTag(page, tagName);
}

async function writeTag(page, format, tagName) {
  await openWithStandIns(page, '/items/pla');
  await seed(page, [item('pla', { name: 'Black PLA', color: '#000000' })]);
  await button(page, /^NFC tags/).click();
  await choose(page, 'Format', format);
  await button(page, 'Write a tag').click();
  await presentTag(page, tagName);
}

test('an unknown tag fills the receive form', async ({ page }) => {
  await openWithStandIns(page, '/spool-tag');
  await readTag(page, 'OpenPrintTag spool');
  await expect(page.getByText('Prusament PETG Signal Orange')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);

  await button(page, /^Receive as a new material/).click();
  await expect(field(page, 'Net weight each')).toHaveValue('850');
  await button(page, 'Save').click();

  await expectPageTitle(page, 'Prusament PETG Signal Orange');
  expect(await storedRecords(page, 'item')).toMatchObject([
    { type: 'PETG', brand: 'Prusament', color: '#f26722', density: '1.27', emptySpoolGrams: '190' },
  ]);
});

test('a new spool of a known material is received into that material', async ({ page }) => {
  await openWithStandIns(page, '/spool-tag');
  await seed(page, [item('petg', ORANGE_PETG)]);
  await readTag(page, 'OpenPrintTag spool');

  await button(page, /^Receive as Orange PETG/).click();
  await button(page, 'Save').click();

  await expectPageTitle(page, 'Orange PETG');
  expect(await storedRecords(page, 'entry')).toMatchObject([{ itemId: 'petg', qty: '850' }]);
});

test('a part-used spool is received with the amount that its tag has left', async ({ page }) => {
  await openWithStandIns(page, '/spool-tag');
  await readTag(page, 'TigerTag part-used spool');

  await button(page, /^Receive as a new material/).click();
  await button(page, 'Save').click();

  await expectPageTitle(page, 'Prusament PETG Signal Orange');
  expect(await storedRecords(page, 'entry')).toMatchObject([{ qty: '850', usedBefore: '250' }]);
});

test('a linked tag opens its material', async ({ page }) => {
  await openWithStandIns(page, '/spool-tag');
  await seed(page, [item('petg', ORANGE_PETG)]);
  await readTag(page, 'Anycubic spool');
  await button(page, /^Link to a material/).click();
  await page.getByRole('radio', { name: 'Orange PETG' }).click();
  await expectPageTitle(page, 'Orange PETG');
  await button(page, 'Back').click();

  await readTag(page, 'Anycubic spool');

  await expectPageTitle(page, 'Orange PETG');
});

for (const [format, tagName] of [
  ['OpenPrintTag', 'Blank SLIX2'],
  ['TigerTag', 'Blank NTAG213'],
]) {
  test(`a blank tag is written as ${format} and linked`, async ({ page }) => {
    await writeTag(page, format, tagName);

    await expect(page.getByText('Tag written and checked')).toBeVisible();
    expect(await storedRecords(page, 'label')).toMatchObject([{ itemId: 'pla' }]);
    expect(await accessFaults(page)).toEqual([]);
  });
}

test('writing asks before it overwrites a spool', async ({ page }) => {
  await writeTag(page, 'Elegoo', 'Anycubic spool');
  await expect(page.getByRole('dialog')).toContainText('It holds Anycubic PETG.');

  await button(page, 'Overwrite').click();
  await presentTag(page, 'Anycubic spool');

  await expect(page.getByText('Tag written and checked')).toBeVisible();
});

for (const [tagName, message] of [
  ['Locked NTAG', 'This tag is locked against writing.'],
  ['Small NTAG', 'This tag is too small.'],
  ['NTAG lost mid-write', 'The tag was lost during writing'],
  ['Defective NTAG', 'The tag did not keep what was written.'],
  ['MIFARE Classic', 'This tag needs its maker’s keys'],
  ['Blank SLIX2', 'This format needs an NTAG213 or larger.'],
]) {
  test(`writing Anycubic to "${tagName}" says why it failed`, async ({ page }) => {
    await writeTag(page, 'Anycubic', tagName);

    await expect(page.getByRole('alert')).toContainText(message);
    expect(await storedRecords(page, 'label')).toEqual([]);
  });
}

test('waiting for a tag can be cancelled', async ({ page }) => {
  await page.goto('/spool-tag');
  await button(page, 'Read a tag').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Read a tag')).toBeVisible();
});

test('switched-off NFC leads to the settings and works on return', async ({ page }) => {
  await openWithStandIns(page, '/scanner');
  await page.getByLabel('NFC status').selectOption('disabled');
  await button(page, 'Read an NFC spool tag').click();

  await button(page, 'Open settings').click();
  await backgroundAndResume(page);

  await expect(button(page, 'Read a tag')).toBeVisible();
});
