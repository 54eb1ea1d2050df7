import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useDerivedValue,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useServices } from '@/contexts/appContext';
import { ORDER_STATUSES } from '@/domain/records/orderFields';
import { useMoveOrder } from '../useMoveOrder';
import { calculateEdgeScrollOffset, findTargetColumnIndex, type Point } from './geometry';

export interface BoardDrag {
  /** The board's visible area in window coordinates. */
  viewport: SharedValue<Point & { width: number }>;
  /** In window coordinates. Null while no card is dragged. */
  pointer: SharedValue<Point | null>;
  /** The pointer's position within the card when it was picked up. */
  grabOffset: SharedValue<Point>;
  /** Null while no card is dragged or the pointer is above the board. */
  targetColumnIndex: DerivedValue<number | null>;
  startDrag(orderId: string): void;
  /** Ends the drag and moves its order to the target column. */
  dropCard(): void;
  /** Ends the drag without moving its order. */
  resetDrag(): void;
}

/** Limits the scroll distance of a frame that follows a stall. */
const MAX_FRAME_MS = 50;

export function useBoardDrag() {
  const { touchScrollGuard } = useServices();
  const moveOrder = useMoveOrder();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useScrollOffset(scrollRef);
  const viewport = useSharedValue({ x: 0, y: 0, width: 0 });
  const pointer = useSharedValue<Point | null>(null);
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const targetColumnIndex = useDerivedValue(() =>
    findTargetColumnIndex(pointer.get(), viewport.get(), scrollX.get()),
  );
  const [draggedOrderId, setDraggedOrderId] = useState<string | null>(null);
  // A short drag can finish before the render that follows `startDrag`.
  const draggedOrderIdRef = useRef<string | null>(null);

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    const position = pointer.get();
    if (position === null) {
      return;
    }
    const { x, width } = viewport.get();
    const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const offset = calculateEdgeScrollOffset(scrollX.get(), position.x - x, width, elapsedMs);
    if (offset !== scrollX.get()) {
      scrollTo(scrollRef, offset, 0, false);
    }
  }, false);

  useEffect(() => {
    edgeScrolling.setActive(draggedOrderId !== null);
  }, [edgeScrolling, draggedOrderId]);

  useFocusEffect(
    useCallback(
      () => touchScrollGuard?.install(() => pointer.get() !== null),
      [touchScrollGuard, pointer],
    ),
  );

  const resetDrag = useCallback(() => {
    draggedOrderIdRef.current = null;
    setDraggedOrderId(null);
    pointer.set(null);
  }, [pointer]);

  const drag = useMemo<BoardDrag>(() => {
    function startDrag(orderId: string) {
      draggedOrderIdRef.current = orderId;
      setDraggedOrderId(orderId);
    }

    function dropCard() {
      const columnIndex = findTargetColumnIndex(pointer.get(), viewport.get(), scrollX.get());
      const orderId = draggedOrderIdRef.current;
      const status = columnIndex === null ? undefined : ORDER_STATUSES[columnIndex];
      resetDrag();
      if (orderId !== null && status !== undefined) {
        moveOrder(orderId, status);
      }
    }

    return { viewport, pointer, grabOffset, targetColumnIndex, startDrag, dropCard, resetDrag };
  }, [viewport, pointer, grabOffset, targetColumnIndex, scrollX, moveOrder, resetDrag]);

  return { drag, draggedOrderId, scrollRef };
}
