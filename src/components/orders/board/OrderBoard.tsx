import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Row } from '@/domain/records/kinds';
import { ORDER_STATUSES } from '@/domain/records/orderFields';
import { useBottomInset } from '@/hooks/useBottomInset';
import { space } from '@/theme';
import { BoardColumn } from './BoardColumn';
import { DragPreview } from './DragPreview';
import { BOARD_PADDING, COLUMN_GAP, COLUMN_STRIDE, getColumnIndex } from './geometry';
import { useBoardDrag } from './useBoardDrag';

interface Props {
  orders: readonly Row<'order'>[];
  onMovePress(orderId: string): void;
}

export function OrderBoard({ orders, onMovePress }: Props) {
  const { width: windowWidth } = useWindowDimensions();
  const paddingBottom = space.md + useBottomInset();
  const { drag, draggedOrderId, scrollRef } = useBoardDrag();
  const viewportRef = useRef<View>(null);
  // Columns mount their cards on first sight and keep them: unmounting would end an active drag.
  const [lastSeenIndex, setLastSeenIndex] = useState(0);
  const lastMountedIndex = Math.max(lastSeenIndex, getColumnIndex(windowWidth));

  function measureViewport() {
    viewportRef.current?.measureInWindow((x, y, width) => drag.viewport.set({ x, y, width }));
  }

  function handleScroll(scrollX: number) {
    const upcomingIndex = getColumnIndex(scrollX + windowWidth + COLUMN_STRIDE);
    setLastSeenIndex(index => Math.max(index, upcomingIndex));
  }

  return (
    <View ref={viewportRef} onLayout={measureViewport} style={styles.viewport}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        testID="order-board"
        snapToInterval={COLUMN_STRIDE}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
        contentContainerStyle={[styles.columns, { paddingBottom }]}
      >
        {ORDER_STATUSES.map((status, columnIndex) => (
          <BoardColumn
            key={status}
            status={status}
            columnIndex={columnIndex}
            orders={orders}
            showCards={columnIndex <= lastMountedIndex}
            drag={drag}
            draggedOrderId={draggedOrderId}
            onMovePress={onMovePress}
          />
        ))}
      </Animated.ScrollView>
      {draggedOrderId !== null && <DragPreview orderId={draggedOrderId} drag={drag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_PADDING },
});
