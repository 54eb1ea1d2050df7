import { update } from '@/domain/records/change';
import {
  accessFaults,
  button,
  expect,
  openSeededPage,
  seed,
  storedRecords,
  test,
} from '../support/app';
import { expectDragPreviewAt, getCenter, getColumn, getOrderCard } from '../support/orderPages';
import { order } from '../support/records';

const TOUCH_STEP_COUNT = 8;
const RIGHT_EDGE_X = 385;

async function openBoard(page, orderCount = 1) {
  const orders = Array.from({ length: orderCount }, (_, index) =>
    order(`order${index + 1}`, index + 1),
  );
  await openSeededPage(page, '/orders', orders);
  await button(page, 'Show as a board').click();
  return getCenter(getOrderCard(page, 1));
}

async function startMouseDrag(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 5 });
  await expectDragPreviewAt(page, end);
}

/** Puts a finger down at `start`, using Chromium's own touch input. */
async function startTouch(page, start) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position = start;
  await dispatchTouch('touchStart', [start]);
  return {
    async moveTo(end) {
      for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
        const ratio = step / TOUCH_STEP_COUNT;
        const x = position.x + (end.x - position.x) * ratio;
        const y = position.y + (end.y - position.y) * ratio;
        await dispatchTouch('touchMove', [{ x, y }]);
      }
      position = end;
    },
    endTouch: () => dispatchTouch('touchEnd', []),
  };
}

test('the board has the seven columns and is accessible', async ({ page }) => {
  await openBoard(page);
  const columns = page.getByTestId('order-board').getByRole('group');
  expect(await columns.evaluateAll(nodes => nodes.map(node => node.ariaLabel))).toEqual([
    'New',
    'Quoted',
    'In progress',
    'Printing',
    'Ready',
    'Delivered',
    'Cancelled',
  ]);
  expect(await accessFaults(page)).toEqual([]);
});

test('holding a card at the edge scrolls the board to the last column', async ({ page }) => {
  await startMouseDrag(page, await openBoard(page), { x: RIGHT_EDGE_X, y: 400 });
  await expect(getColumn(page, 'Cancelled')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getOrderCard(getColumn(page, 'Cancelled'), 1)).toBeVisible();
});

test('releasing a card above the board cancels the drag', async ({ page }) => {
  await startMouseDrag(page, await openBoard(page), { x: 325, y: 30 });
  await page.mouse.up();

  await expect(page.getByTestId('drag-preview')).toBeHidden();
  expect(await storedRecords(page, 'order')).toMatchObject([{ status: 'new' }]);
});

test('a drag ends when a teammate moves the dragged order', async ({ page }) => {
  await startMouseDrag(page, await openBoard(page), { x: 325, y: 400 });

  await seed(page, [update('order', 'order1', { status: 'ready' })]);

  await expect(page.getByTestId('drag-preview')).toBeHidden();
});

test('a click on a card opens its order', async ({ page }) => {
  await openBoard(page);
  await getOrderCard(page, 1).click();
  await expect(page.getByRole('heading', { name: 'Order #1' })).toBeVisible();
});

test('the "Move to" menu moves a card without dragging', async ({ page }) => {
  await openBoard(page);
  await button(page, 'Move order #1 to').click();
  await page.getByRole('radio', { name: 'Quoted' }).click();
  await expect(getOrderCard(getColumn(page, 'Quoted'), 1)).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a long press picks a card up and drags it to the next column', async ({ page }) => {
    const start = await openBoard(page);
    const end = { x: 325, y: 420 };

    const touch = await startTouch(page, start);
    await expectDragPreviewAt(page, start);
    await touch.moveTo(end);
    await expectDragPreviewAt(page, end);
    await touch.endTouch();

    await expect(getOrderCard(getColumn(page, 'Quoted'), 1)).toBeVisible();
  });

  test('a swipe that starts on a card scrolls its column', async ({ page }) => {
    await page.clock.install();
    await openBoard(page, 12);
    const start = await getCenter(getOrderCard(page, 5));
    // A paused clock keeps a slow test run from turning the swipe into a long press.
    await page.clock.pauseAt(Date.now() + 600_000);

    const touch = await startTouch(page, start);
    await touch.moveTo({ x: start.x, y: start.y - 350 });
    await touch.endTouch();
    await page.clock.resume();

    await expect(getOrderCard(page, 1)).not.toBeInViewport();
  });
});
