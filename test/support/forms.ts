import { button, expect, field } from './app';

export const getTopSheet = page => page.getByRole('dialog').last();

/** Fills the text fields of `scope`; `textsByLabel` maps each label to its text. */
export async function fillFields(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await field(scope, label).fill(text);
  }
}

export function fillSheet(page, textsByLabel) {
  return fillFields(getTopSheet(page), textsByLabel);
}

/** Fills the top sheet, presses `buttonName` and waits until no sheet is open. */
export async function submitSheet(page, textsByLabel = {}, buttonName = 'Save') {
  await fillSheet(page, textsByLabel);
  await button(getTopSheet(page), buttonName).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Presses `buttonName` and selects a file with `name` and `content` in the picker. */
export async function pickFile(page, buttonName, name, content) {
  const chooserEvent = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
