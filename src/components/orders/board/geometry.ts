import { ORDER_STATUSES } from '@/domain/records/orderFields';
import { space } from '@/theme/tokens';

export interface Point {
  x: number;
  y: number;
}

export const COLUMN_WIDTH = 288;
export const COLUMN_GAP = space.sm;
export const COLUMN_STRIDE = COLUMN_WIDTH + COLUMN_GAP;
export const BOARD_PADDING = space.lg;

const COLUMN_COUNT = ORDER_STATUSES.length;
const CONTENT_WIDTH = COLUMN_COUNT * COLUMN_STRIDE - COLUMN_GAP + 2 * BOARD_PADDING;
const EDGE_ZONE_WIDTH = 56;
const MAX_SCROLL_POINTS_PER_MS = 0.7;

/** Returns the index of the column nearest to `contentX`, an offset in the scrolled content. */
export function getColumnIndex(contentX: number): number {
  'worklet';
  const index = Math.floor((contentX - BOARD_PADDING + COLUMN_GAP / 2) / COLUMN_STRIDE);
  return Math.min(COLUMN_COUNT - 1, Math.max(0, index));
}

/** Both points are in window coordinates. Returns null if `pointer` is above the board. */
export function findTargetColumnIndex(pointer: Point | null, boardOrigin: Point, scrollX: number) {
  'worklet';
  if (pointer === null || pointer.y < boardOrigin.y) {
    return null;
  }
  return getColumnIndex(pointer.x - boardOrigin.x + scrollX);
}

function calculateEdgeDepth(distanceFromEdge: number): number {
  'worklet';
  return Math.min(1, Math.max(0, 1 - distanceFromEdge / EDGE_ZONE_WIDTH));
}

/** Returns the scroll offset after `elapsedMs`. The speed grows as `pointerX` nears an edge. */
export function calculateEdgeScrollOffset(
  scrollX: number,
  pointerX: number,
  viewportWidth: number,
  elapsedMs: number,
): number {
  'worklet';
  const speedRatio = calculateEdgeDepth(viewportWidth - pointerX) - calculateEdgeDepth(pointerX);
  const offset = scrollX + speedRatio * MAX_SCROLL_POINTS_PER_MS * elapsedMs;
  return Math.max(0, Math.min(CONTENT_WIDTH - viewportWidth, offset));
}
