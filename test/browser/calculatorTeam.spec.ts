import { create } from '@/domain/records/change';
import { createWorkshop } from '../../dev/server/fixtures';
import { button, expect, field, openTab, storedRecords } from '../support/app';
import { buildCalculation, WORKSHOP_CHANGES } from '../support/calculator';
import { toggleFold } from '../support/calculatorPage';
import { test } from '../support/cloudApp';
import { fillFields } from '../support/forms';

const TEMPLATE = buildCalculation({
  name: 'Hook',
  pricing: { mode: 'markup', value: '100' },
  'extra:a': { kind: 'delivery', per: 'order', itemId: null, qty: null },
  'extraAmount:a': '5',
});

async function createSampleWorkshop() {
  const workshop = await createWorkshop();
  await workshop.saveChanges([...WORKSHOP_CHANGES, create('template', 'hook', TEMPLATE)]);
  return workshop;
}

async function startFromTemplate(page) {
  await openTab(page, 'Calculator');
  await button(page, 'Templates').click();
  await button(page, /^Hook/).click();
  await expect(field(page, 'Weight')).toHaveValue('150');
}

test('without "See money" the calculator shows no money', async ({ openDevice }) => {
  const workshop = await createSampleWorkshop();
  const operator = await openDevice(await workshop.addMember('operator'));
  await startFromTemplate(operator);
  await toggleFold(operator, 'Labor');
  await toggleFold(operator, 'Packaging and extras');

  await expect(operator.getByText('What the job takes')).toBeVisible();
  const moneyTexts = operator.getByText(/\$|USD|\b(cost|discount|markup|price|profit|rate|tax)\b/i);
  await expect(moneyTexts.filter({ visible: true })).toHaveCount(0);
});

test('the server prices an order that is created without "See money"', async ({ openDevice }) => {
  const workshop = await createSampleWorkshop();
  const owner = await openDevice(workshop.owner);
  const operator = await openDevice(await workshop.addMember('operator'));
  await startFromTemplate(operator);
  await field(operator, 'Weight').fill('200');
  await button(operator, 'Create order').click();

  await expect
    .poll(() => storedRecords(owner, 'orderLine'))
    .toMatchObject([{ cost: { total: '10' }, price: { total: '20' } }]);
});

test('an edit on a second device leaves the field being typed in alone', async ({ openDevice }) => {
  const workshop = await createSampleWorkshop();
  const phone = await openDevice(workshop.owner);
  const desktop = await openDevice(workshop.owner);
  await startFromTemplate(phone);
  await field(phone, 'Weight').fill('13');
  await phone.keyboard.press('ArrowLeft');
  await expect
    .poll(() => storedRecords(desktop, 'draft'))
    .toMatchObject([{ 'material:0': { qty: '13' } }]);

  await openTab(desktop, 'Calculator');
  await fillFields(desktop, { Weight: '900', 'Print time': '2' });
  await expect(field(phone, 'Print time')).toHaveValue('2h');
  await phone.keyboard.type('2');

  await expect(field(phone, 'Weight')).toHaveValue('123');
});
