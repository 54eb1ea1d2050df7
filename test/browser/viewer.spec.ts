import { readFileSync } from 'node:fs';
import { encodeChunks } from '@/services/viewerProtocol';
import { build3mf, buildBinaryStl, createBox } from '../../dev/slicerFiles/meshFiles';
import { inlineViewerScript } from '../../scripts/viewerTransformer';
import { accessFaults, button, expect, field, test } from '../support/app';
import { pickFile } from '../support/forms';
import { PRUSA_GCODE } from '../support/slicerFiles';

const BOX = createBox(60, 10, 20);

async function openModel(page, content = buildBinaryStl(BOX)) {
  await page.goto('/viewer');
  await pickFile(page, 'Choose a file', 'model', content);
}

/** Counts the canvas pixels in the model's amber. */
async function countModelPixels(page) {
  const screenshot = await page.locator('canvas').screenshot();
  return page.evaluate(async bytes => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    let pixelCount = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      const isAmber = data[offset] - data[offset + 2] > 50;
      pixelCount += isAmber ? 1 : 0;
    }
    return pixelCount;
  }, Array.from(screenshot));
}

async function waitForModel(page) {
  await expect.poll(() => countModelPixels(page), { timeout: 60_000 }).toBeGreaterThan(5000);
  return countModelPixels(page);
}

for (const [format, buildFile] of Object.entries({ STL: buildBinaryStl, '3MF': build3mf })) {
  test(`draws a model from ${format} with its size and volume`, async ({ page }) => {
    await openModel(page, buildFile(BOX));
    await waitForModel(page);
    await expect(page.getByTestId('model-size')).toHaveText('60 × 10 × 20 mm');
    await expect(page.getByTestId('model-volume')).toHaveText('12 cm³');
  });
}

test('the viewer is accessible', async ({ page }) => {
  await openModel(page);
  await waitForModel(page);
  expect(await accessFaults(page)).toEqual([]);
});

test('dragging orbits the model', async ({ page }) => {
  await openModel(page);
  const initialCount = await waitForModel(page);
  await page.mouse.move(200, 250);
  await page.mouse.down();
  await page.mouse.move(120, 250);
  await page.mouse.up();
  // The box now shows its narrow end.
  await expect.poll(() => countModelPixels(page)).toBeLessThan(initialCount * 0.8);
});

test('the wheel zooms in', async ({ page }) => {
  await openModel(page);
  const initialCount = await waitForModel(page);
  await page.mouse.move(200, 250);
  await page.mouse.wheel(0, -600);
  await expect.poll(() => countModelPixels(page)).toBeGreaterThan(initialCount * 1.3);
});

test('Reset undoes the zoom button', async ({ page }) => {
  await openModel(page);
  const initialCount = await waitForModel(page);
  await button(page, 'Zoom in').click();
  await expect.poll(() => countModelPixels(page)).toBeGreaterThan(initialCount * 1.3);
  await button(page, 'Reset the view').click();
  await expect.poll(() => countModelPixels(page)).toBe(initialCount);
});

test('the weight for a typed infill goes to the calculator', async ({ page }) => {
  await openModel(page);
  await field(page, 'Infill').fill('100');
  await expect(page.getByTestId('model-weight')).toHaveText('14.88 g');
  await button(page, 'Send to calculator').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Calculator', level: 1 })).toBeVisible();
  await expect(field(page, 'Weight')).toHaveValue('14.88');
});

test('an infill above 100 is rejected', async ({ page }) => {
  await openModel(page);
  await field(page, 'Infill').fill('101');
  await expect(page.getByText('That is too large. The most is 100.')).toBeVisible();
  await expect(button(page, 'Send to calculator')).toBeDisabled();
});

test('a sliced file is offered to the calculator instead', async ({ page }) => {
  await openModel(page, PRUSA_GCODE);
  await button(page, 'Send to calculator').click();
  await expect(page.getByTestId('import-quantity')).toHaveText('42.5 g');
});

test('without WebGL the measurements remain', async ({ page }) => {
  await page.addInitScript(() => delete window.WebGL2RenderingContext);
  await openModel(page);
  await expect(page.getByText('The model cannot be drawn here')).toBeVisible();
  await expect(page.getByTestId('model-volume')).toHaveText('12 cm³');
});

test('three.js loads only once a model is shown', async ({ page }) => {
  const isThreeLoaded = () => page.evaluate(() => '__THREE__' in window);
  await page.goto('/viewer');
  await expect(button(page, 'Choose a file')).toBeVisible();
  expect(await isThreeLoaded()).toBe(false);

  await pickFile(page, 'Choose a file', 'model', buildBinaryStl(BOX));
  await expect.poll(isThreeLoaded).toBe(true);
});

for (const [platform, eventTarget] of Object.entries({ Android: 'document', iOS: 'window' })) {
  test(`the phone's inline page draws offline from ${platform} WebView messages`, async ({
    page,
    context,
  }) => {
    const html = inlineViewerScript(
      readFileSync('src/services/phone/models/viewerPage.html', 'utf8'),
    );
    const positions = Float32Array.from(BOX.triangles.flat().flatMap(index => BOX.vertices[index]));
    const [base64] = encodeChunks([positions]);
    const options = {
      bounds: { min: [0, 0, 0], max: [60, 10, 20] },
      colors: { background: '#141517', grid: '#4a4e55', model: '#f5a623' },
      zoom: 1,
      resetCount: 0,
    };

    await context.setOffline(true);
    await page.evaluate(() => {
      window.sentMessages = [];
      window.ReactNativeWebView = { postMessage: message => window.sentMessages.push(message) };
    });
    await page.setContent(html);
    for (const message of [
      { type: 'options', options },
      { type: 'chunk', base64 },
    ]) {
      await page.evaluate(
        ([target, data]) => window[target].dispatchEvent(new MessageEvent('message', { data })),
        [eventTarget, JSON.stringify(message)],
      );
    }

    await waitForModel(page);
    expect(await page.evaluate(() => window.sentMessages)).toEqual(['ready', 'chunkReceived']);
  });
}
