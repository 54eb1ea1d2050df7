import { button, openTab, seed } from './app';

/** Seeds `changes` into an empty workshop, then opens the More row that starts with `title`. */
export async function openFromMore(page, title, changes = []) {
  await page.goto('/more');
  await seed(page, changes);
  await clickMoreRow(page, title);
}

export async function clickMoreRow(page, title) {
  await openTab(page, 'More');
  await button(page, new RegExp(`^${title}`)).click();
}

export function getVisibleText(page) {
  return page.locator('#app').innerText();
}
