import { button, expect, field } from './app';

export const getDevPanel = page => page.locator('#dev-panel');

/** Loads `path` and expands the dev panel's hardware stand-ins. */
export async function openWithStandIns(page, path) {
  await page.goto(path);
  await getDevPanel(page).getByText('Dev panel').click();
  await getDevPanel(page).getByText('Hardware stand-ins').click();
}

export async function scanCode(page, text) {
  await field(page, 'Code text').fill(text);
  await button(page, 'Show to the camera').click();
}

/** Presents one of `SAMPLE_TAGS` as soon as the app waits for a tag. */
export async function presentTag(page, tagName) {
  await button(getDevPanel(page), tagName).click();
}

/** react-native-web derives AppState from the document's visibility. */
export async function backgroundAndResume(page) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

export function expectPageTitle(page, name) {
  return expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}
