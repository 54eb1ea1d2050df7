import { button, expect, field, seed } from './app';
import { order, orderLine } from './records';
import { buildPlaJob } from './stock';

export async function openWithRecords(page, path, changes) {
  await page.goto(path);
  await seed(page, changes);
}

export const getTopSheet = page => page.getByRole('dialog').last();

/** Types `values`, keyed by field label, into the top sheet. */
export async function fillSheet(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(getTopSheet(page), label).fill(value);
  }
}

export async function submitSheet(page, values = {}, buttonName = 'Save') {
  await fillSheet(page, values);
  await button(getTopSheet(page), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Order #1, with one line that takes `grams` of item `pla` and is quoted at `materialCost`. */
export function buildPlaOrder(grams, materialCost) {
  const cost = {
    material: materialCost,
    electricity: '0',
    wear: '0',
    failures: '0',
    labor: '0',
    stockExtras: '0',
    otherExtras: '0',
    total: materialCost,
    wearByMachine: [],
  };
  return [
    order('order', 1),
    orderLine('line', 'order', { name: 'Vase', job: buildPlaJob(grams), cost, price: null }),
  ];
}
