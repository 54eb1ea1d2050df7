import { buildGcode } from '../../dev/slicerFiles/gcodeFiles';
import { buildBinaryStl, buildZip, createBox } from '../../dev/slicerFiles/meshFiles';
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
import { buildDraftChange, WORKSHOP_CHANGES } from '../support/calculator';
import { fillFields, pickFile } from '../support/forms';
import { item } from '../support/records';
import {
  BAMBU_PROJECT_ENTRIES,
  BINARY_GCODE,
  PRUSA_GCODE,
  SL1_FILE,
  SLICED_3MF_ENTRIES,
} from '../support/slicerFiles';

const importFile = (page, name, content) => pickFile(page, 'Import slicer file', name, content);
const selectPlate = (page, name) => page.getByRole('radio', { name }).click();

async function dropFile(page, name, text) {
  const dataTransfer = await page.evaluateHandle(
    file => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.text], file.name));
      return transfer;
    },
    { name, text },
  );
  await page.locator('#app').dispatchEvent('drop', { dataTransfer });
}

async function confirmPreview(page) {
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Slicer import' })).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/calculator');
  await seed(page, WORKSHOP_CHANGES);
  await expect(button(page, 'Import slicer file')).toBeVisible();
});

test('acceptance 2: a .gcode dropped onto the app fills the calculator with one Confirm', async ({
  page,
}) => {
  await dropFile(page, 'Wall hook.gcode', PRUSA_GCODE);
  await expect(page.getByRole('img', { name: 'Picture of the print' }).first()).toBeVisible();
  await expect(page.getByTestId('import-time')).toHaveText('1h 30m');
  await expect(page.getByTestId('import-quantity')).toHaveText('42.5 g');
  await confirmPreview(page);

  await expect(field(page, 'Weight')).toHaveValue('42.5');
  await expect(field(page, 'Print time')).toHaveValue('1h 30m');
  // (0.85 material + 0.08 electricity + 0.30 wear) with a 50 % markup.
  await expect(page.getByTestId('price-total')).toHaveText('$1.85');
});

test('a picked file is imported into the open draft', async ({ page }) => {
  await seed(page, [buildDraftChange()]);
  await page.goto('/calculator?draftId=draft1');
  await importFile(page, 'hook.gcode', PRUSA_GCODE);
  await confirmPreview(page);

  expect(await storedRecords(page, 'draft')).toMatchObject([{ id: 'draft1', seconds: '5400' }]);
});

test('only the selected plate of a sliced 3MF is imported', async ({ page }) => {
  await importFile(page, 'set.gcode.3mf', buildZip(SLICED_3MF_ENTRIES));
  await expect(page.getByTestId('import-quantity')).toHaveText('12.5 g');
  await selectPlate(page, 'Plate 2');
  await confirmPreview(page);

  await expect(field(page, 'Weight')).toHaveValue('6');
  await expect(field(page, 'Print time')).toHaveValue('20m');
});

test.describe('a time and a weight typed for one plate', () => {
  const getFigures = page => page.getByTestId(/^import-(time|quantity)$/);

  test.beforeEach(async ({ page }) => {
    await importFile(page, 'project.3mf', buildZip(BAMBU_PROJECT_ENTRIES));
    await selectPlate(page, 'Plate 1');
    await fillFields(page, { Infill: '100', 'Print time': '2', Weight: '50' });
  });

  test('do not apply to another plate that is selected in the viewer', async ({ page }) => {
    await button(page, 'View in 3D').click();
    await button(page, 'Send to calculator').waitFor();
    await selectPlate(page, 'Plate 2');
    await button(page, 'Send to calculator').click();
    await expect(getFigures(page)).toHaveText(['—', '1.27 g']);
  });

  test('are restored when that plate is selected again', async ({ page }) => {
    await selectPlate(page, 'Plate 2');
    await selectPlate(page, 'Plate 1');
    await expect(getFigures(page)).toHaveText(['2h', '50 g']);
  });
});

test('an unmatched material stays flagged in the calculator', async ({ page }) => {
  await importFile(page, 'cube.bgcode', BINARY_GCODE);
  await expect(page.getByText('Not matched')).toBeVisible();
  await confirmPreview(page);

  await expect(page.getByText('Your file names “PETG”.')).toBeVisible();
});

test('a selected material is matched again for the next file', async ({ page }) => {
  await seed(page, [item('pctg', { name: 'Clear PCTG', type: 'PCTG' })]);
  await importFile(page, 'first.bgcode', BINARY_GCODE);
  await expect(page.getByText('Not matched')).toBeVisible();
  await choose(page, 'Material', 'Clear PCTG');
  await confirmPreview(page);

  await page.goto('/slicer-import');
  await pickFile(page, 'Choose a file', 'second.bgcode', BINARY_GCODE);
  await expect(button(page, 'Material: Clear PCTG')).toBeVisible();
});

test('a length without a diameter is weighed with the selected one', async ({ page }) => {
  await importFile(page, 'cura.gcode', buildGcode(';TIME:600\n;Filament used: 10m', ''));
  await expect(page.getByTestId('import-quantity')).toHaveText('29.83 g');
  await page.getByRole('radio', { name: '2.85 mm' }).click();
  await expect(page.getByTestId('import-quantity')).toHaveText('79.1 g');
});

test('an SL1 switches the calculator to resin', async ({ page }) => {
  await importFile(page, 'die.sl1s', SL1_FILE);
  await confirmPreview(page);
  await expect(field(page, 'Volume')).toHaveValue('6.6');
});

test('a mesh reaches the calculator as an estimate with the typed time', async ({ page }) => {
  await importFile(page, 'cube.stl', buildBinaryStl(createBox(20)));
  await field(page, 'Infill').fill('100');
  await field(page, 'Print time').fill('0:45');
  await confirmPreview(page);

  await expect(field(page, 'Weight')).toHaveValue('9.92');
  await expect(field(page, 'Print time')).toHaveValue('45m');
  await expect(page.getByText('Estimated from the model')).toBeVisible();
});

test('an invalid weight disables Confirm', async ({ page }) => {
  await importFile(page, 'hook.gcode', PRUSA_GCODE);
  await expect(button(page, 'Confirm')).toBeEnabled();
  await field(page, 'Weight').fill('1e');
  await expect(button(page, 'Confirm')).toBeDisabled();
});

test('going back asks before discarding a typed value', async ({ page }) => {
  await importFile(page, 'hook.gcode', PRUSA_GCODE);
  await expect(button(page, 'Confirm')).toBeVisible();
  await field(page, 'Weight').fill('50');
  await button(page, 'Back').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

test('an unreadable file leads to manual entry', async ({ page }) => {
  await importFile(page, 'notes.gcode', 'G28\n');
  await expect(page.getByText('Could not read weight or time; enter manually')).toBeVisible();
  await button(page, 'Enter manually').click();
  await expect(field(page, 'Weight')).toHaveValue('');
});

test('a read in progress can be cancelled', async ({ page }) => {
  // Simulates storage that never responds.
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await importFile(page, 'hook.gcode', PRUSA_GCODE);
  await expect(page.getByRole('progressbar', { name: 'Reading the file' })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
});

for (const [name, content, buttonName] of [
  ['plates.3mf', buildZip(SLICED_3MF_ENTRIES), 'Confirm'],
  ['cube.stl', buildBinaryStl(createBox(2)), 'Confirm'],
  ['unreadable.gcode', 'G28', 'Enter manually'],
]) {
  test(`the preview of ${name} is accessible`, async ({ page }) => {
    await importFile(page, name, content);
    await expect(button(page, buttonName)).toBeVisible();
    expect(await accessFaults(page)).toEqual([]);
  });
}
