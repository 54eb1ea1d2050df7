import { button, field, openTab, seed } from './app';
import { buildDraftChange, WORKSHOP_CHANGES } from './calculator';

/** Opens the Calculator tab in the sample workshop, after applying `changes` to it. */
export async function openCalculator(page, changes = []) {
  await page.goto('/');
  await seed(page, WORKSHOP_CHANGES);
  await seed(page, changes);
  await openTab(page, 'Calculator');
  await field(page, 'Print time').waitFor();
}

/** Opens a draft that costs $4.00 and sells for $6.00, before `fields` and `changes`. */
export function openSampleDraft(page, fields = {}, changes = []) {
  return openCalculator(page, [...changes, buildDraftChange(fields)]);
}

export function toggleFold(page, title) {
  return button(page, new RegExp(`^${title}`))
    .first()
    .click();
}

export const getPrice = page => page.getByTestId('price-total');
export const getProfit = page => page.getByTestId('price-profit');
export const getCostLine = (page, line) => page.getByTestId(`cost-${line}`);
export const getResults = page => page.getByTestId('calculator-results');
