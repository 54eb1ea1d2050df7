import { extractText } from 'unpdf';
import { button, expect } from './app';
import { submitSheet } from './forms';

export const getOrderCard = (scope, number) =>
  scope.getByTestId(`order-card-${number}`).filter({ visible: true });
export const getColumn = (page, name) => page.getByRole('group', { name, exact: true });

export async function addPayment(page, kind, amount) {
  await button(page, 'Add payment').click();
  await page.getByRole('radio', { name: kind, exact: true }).click();
  await submitSheet(page, { Amount: amount });
}

/** Waits until `locator` is visible and has stopped moving, then returns its center. */
export async function getCenter(locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function expectDragPreviewAt(page, point) {
  async function measureDistance() {
    const { x, y, width, height } = await page.getByTestId('drag-preview').boundingBox();
    return Math.hypot(x + width / 2 - point.x, y + height / 2 - point.y);
  }
  await expect.poll(measureDistance).toBeLessThan(3);
}

/** Runs `startPrinting` and returns the HTML of the frame on which the app calls `print()`. */
export async function capturePrintedHtml(page, startPrinting) {
  const printedPages = await page.evaluateHandle(() => {
    const pages = [];
    function replacePrint({ target }) {
      if (target.tagName === 'IFRAME') {
        target.contentWindow.print = () => pages.push(target.srcdoc);
      }
    }
    document.addEventListener('load', replacePrint, { capture: true });
    return pages;
  });
  await startPrinting();
  const html = await page.waitForFunction(pages => pages[0], printedPages);
  return html.jsonValue();
}

/** Prints `html` to a PDF at `path`. Returns the text of each page and the width of each image. */
export async function printPdf(context, html, path) {
  const page = await context.newPage();
  await page.setContent(html);
  const pdfBuffer = await page.pdf({ format: 'A4', path });
  await page.close();
  const { text } = await extractText(new Uint8Array(pdfBuffer));
  // unpdf's `extractImages` needs Node 21 or later.
  const imageHeaders = pdfBuffer.toString('latin1').matchAll(/\/Subtype \/Image\s+\/Width (\d+)/g);
  return {
    pageTexts: text.map(pageText => pageText.replace(/\s+/g, ' ')),
    imageWidths: [...imageHeaders].map(([, width]) => Number(width)),
  };
}
