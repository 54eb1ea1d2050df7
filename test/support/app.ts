import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

// Chromium logs each request that fails, which offline and refusal tests cause on purpose.
const EXPECTED = /Failed to load resource|net::ERR_|Could not reach Cloud Firestore/;

/** Collects a page's console errors and uncaught exceptions. */
export function watchErrors(page, errors = []) {
  page.on('pageerror', error => errors.push(String(error.stack ?? error)));
  page.on('console', message => {
    if (message.type() === 'error' && !EXPECTED.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Any error in the console fails the test. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors = watchErrors(page);
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** Saves changes, as made by `create` and `update`, into the open workshop. */
export const seed = (page, changes) =>
  page.evaluate(async list => (await window.layerworth).seed(list), changes);

export async function openSeededPage(page, path, changes) {
  await page.goto(path);
  await seed(page, changes);
}

export const loadWorkshop = (page, size = 'sample') =>
  page.evaluate(async name => (await window.layerworth).load(name), size);

export const storedRecords = (page, kind) =>
  page.evaluate(async name => (await window.layerworth).workshops.replica.records.all(name), kind);

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Picks an option of a select field. */
export async function choose(page, label, option) {
  await button(page, new RegExp(`^${label}: `))
    .last()
    .click();
  await page
    .getByRole('dialog', { name: label, exact: true })
    .getByRole('radio', { name: option })
    .first()
    .click();
}

/** Serious axe findings, and controls smaller than a thumb. */
export async function accessFaults(page) {
  // react-native-web removes the dialog role from a modal that another modal covers.
  const { violations } = await new AxeBuilder({ page })
    .exclude('#dev-panel')
    .exclude('[aria-modal]:not([role])')
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 160)}`));
  const small = await page
    .locator(
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
    .evaluateAll(controls =>
      controls
        .filter(
          control => !control.closest('#dev-panel, [aria-hidden=true]') && control.offsetWidth > 0,
        )
        .filter(
          control =>
            control.offsetHeight < 44 || (control.offsetWidth < 44 && !control.matches('input')),
        )
        .map(control => `small target: ${control.ariaLabel ?? control.textContent}`),
    );
  return [...serious, ...small];
}
