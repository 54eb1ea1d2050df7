import { create, update } from '@/domain/records/change';
import { accessFaults, button, expect, field, seed, storedRecords, test } from '../support/app';
import { buildCalculation, buildDraftChange } from '../support/calculator';
import { getPrice, openCalculator, openSampleDraft, toggleFold } from '../support/calculatorPage';
import { fillFields, submitSheet } from '../support/forms';

const LISTED_CALCULATIONS = [
  create('template', 'hook', buildCalculation({ name: 'Hook', quantity: 3 })),
  buildDraftChange({ name: 'Vase', quantity: 2 }, 'vase'),
  buildDraftChange({ name: 'Clip' }, 'clip'),
];

const getMenuButtons = page => button(page, /^Actions for /);

async function runMenuAction(page, name, action) {
  await button(page, `Actions for ${name}`).click();
  await button(page, action).click();
}

test('a typed job is restored after a reload', async ({ page }) => {
  await openCalculator(page);
  await fillFields(page, { Weight: '150', 'Print time': '4' });
  await expect.poll(() => storedRecords(page, 'draft')).toMatchObject([{ seconds: '14400' }]);
  await page.reload();
  await expect(getPrice(page)).toHaveText('$6.00');
});

test('"New calculation" stores a draft only once it is edited', async ({ page }) => {
  await openSampleDraft(page);
  await button(page, 'New calculation').click();
  await button(page, 'New calculation').click();
  await field(page, 'Print time').fill('1');
  await expect
    .poll(() => storedRecords(page, 'draft'))
    .toMatchObject([{ seconds: '14400' }, { seconds: '3600' }]);
});

test.describe('an edit whose autosave failed', () => {
  test.beforeEach(async ({ page }) => {
    await openSampleDraft(page, {}, [buildDraftChange({ name: 'Vase', quantity: 2 }, 'vase')]);
    await page.evaluate(async () => {
      const { storage } = (await window.layerworth).services.device;
      const originalSetMany = storage.setMany;
      storage.setMany = async () => {
        storage.setMany = originalSetMany;
        throw new Error('QuotaExceededError');
      };
    });
    await field(page, 'Print time').fill('1');
    await button(page, 'Try again').waitFor();
  });

  async function openOtherDraft(page) {
    await button(page, 'Drafts and templates').click();
    await button(page, /^Vase/).click();
  }

  test('is stored by a retry', async ({ page }) => {
    await button(page, 'Try again').click();
    await expect
      .poll(() => storedRecords(page, 'draft'))
      .toContainEqual(expect.objectContaining({ id: 'draft1', seconds: '3600' }));
  });

  test('can be kept instead of starting a new calculation', async ({ page }) => {
    await button(page, 'New calculation').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Print time')).toHaveValue('1h');
  });

  test('can be kept instead of opening another draft', async ({ page }) => {
    await openOtherDraft(page);
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Print time')).toHaveValue('1h');
  });

  test('can be discarded to open another draft', async ({ page }) => {
    await openOtherDraft(page);
    await button(page, 'Discard').click();
    await expect(getPrice(page)).toHaveText('$12.00');
  });
});

test.describe('an external edit of the draft', () => {
  async function applyExternalEdit(page) {
    const fields = { name: 'Remote', seconds: '7200', 'material:0': { itemId: 'pla', qty: '9' } };
    await seed(page, [update('draft', 'draft1', fields)]);
    await expect(field(page, 'Print time')).toHaveValue('2h');
  }

  for (const label of ['Weight', 'Job name']) {
    test(`keeps the text and the cursor of "${label}" during typing`, async ({ page }) => {
      await openSampleDraft(page);
      await toggleFold(page, 'Client and name');
      await field(page, label).fill('13');
      await page.keyboard.press('ArrowLeft');
      await applyExternalEdit(page);
      await page.keyboard.type('2');
      await expect(field(page, label)).toHaveValue('123');
    });
  }

  test('keeps the cursor of a focused field before the first keystroke', async ({ page }) => {
    await openSampleDraft(page);
    await field(page, 'Weight').press('Home');
    await applyExternalEdit(page);
    await page.keyboard.type('2');
    await expect(field(page, 'Weight')).toHaveValue('2150');
  });

  test('appears in a focused field once it loses focus', async ({ page }) => {
    await openSampleDraft(page);
    await field(page, 'Weight').focus();
    await applyExternalEdit(page);
    await field(page, 'Weight').blur();
    await expect(field(page, 'Weight')).toHaveValue('9');
  });
});

test('"Save as template" adds the job to the templates', async ({ page }) => {
  await openSampleDraft(page);
  await button(page, 'Save as template').click();
  await submitSheet(page, { Name: 'Bracket' });
  await button(page, 'Templates').click();
  await expect(button(page, /^Bracket/)).toContainText('$6.00');
});

test.describe('the list of drafts and templates', () => {
  test.beforeEach(async ({ page }) => {
    await openCalculator(page, LISTED_CALCULATIONS);
    await button(page, 'Drafts and templates').click();
    await expect(getMenuButtons(page)).toHaveCount(2);
  });

  test('opens a draft in the calculator', async ({ page }) => {
    await button(page, /^Vase/).click();
    await expect(getPrice(page)).toHaveText('$12.00');
  });

  test('opens the same draft again after a new calculation', async ({ page }) => {
    await button(page, /^Vase/).click();
    await button(page, 'New calculation').click();
    await button(page, 'Drafts and templates').click();
    await button(page, /^Vase/).click();
    await expect(getPrice(page)).toHaveText('$12.00');
  });

  test('starts a blank calculation that a reload does not discard', async ({ page }) => {
    await button(page, 'New calculation').click();
    await field(page, 'Weight').fill('77');
    await expect.poll(() => storedRecords(page, 'draft')).toHaveLength(3);
    await page.reload();
    await expect(field(page, 'Weight')).toHaveValue('77');
  });

  test('starts from a template without changing it', async ({ page }) => {
    await page.getByRole('radio', { name: 'Templates' }).click();
    await button(page, /^Hook/).click();
    await expect(getPrice(page)).toHaveText('$18.00');
    await field(page, 'Print time').fill('1');
    await expect
      .poll(() => storedRecords(page, 'draft'))
      .toContainEqual(expect.objectContaining({ name: 'Hook', seconds: '3600' }));
    expect(await storedRecords(page, 'template')).toMatchObject([{ seconds: '14400' }]);
  });

  test('filters by the search text', async ({ page }) => {
    await page.getByRole('searchbox').fill('vas');
    await expect(getMenuButtons(page)).toHaveCount(1);
    await expect(button(page, /^Vase/)).toBeVisible();
  });

  test('renames a draft', async ({ page }) => {
    await runMenuAction(page, 'Vase', 'Rename');
    await submitSheet(page, { Name: 'Spiral vase' });
    await expect(button(page, /^Spiral vase/)).toBeVisible();
  });

  test('duplicates a template', async ({ page }) => {
    await page.getByRole('radio', { name: 'Templates' }).click();
    await runMenuAction(page, 'Hook', 'Duplicate');
    await expect(button(page, /^Hook \(copy\)/)).toContainText('$18.00');
  });

  test('deleting the open draft leaves a blank calculator', async ({ page }) => {
    await runMenuAction(page, 'Clip', 'Delete');
    await button(page.getByRole('dialog', { name: 'Delete “Clip”?' }), 'Delete').click();
    await expect(getMenuButtons(page)).toHaveCount(1);
    await button(page, 'Back').click();
    await expect(field(page, 'Weight')).toHaveValue('');
  });

  test('has no accessibility violations', async ({ page }) => {
    expect(await accessFaults(page)).toEqual([]);
  });
});
