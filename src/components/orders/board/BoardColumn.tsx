import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { LongList, Stack, Text } from '@/components/common';
import { listColumnOrders } from '@/domain/orders/filter';
import type { Row } from '@/domain/records/kinds';
import type { OrderStatus } from '@/domain/records/orderFields';
import { radius, space, usePalette } from '@/theme';
import { StatusBadge } from '../StatusBadge';
import { DraggableOrderCard } from './DraggableOrderCard';
import { COLUMN_WIDTH } from './geometry';
import type { BoardDrag } from './useBoardDrag';

const DRAW_DISTANCE = 250;
// A screenful of cards in one layout pass; the default batches of 2 take three.
const LIST_OVERRIDES = { initialDrawBatchSize: 7 };

interface Props {
  status: OrderStatus;
  columnIndex: number;
  /** The orders of all columns. */
  orders: readonly Row<'order'>[];
  /** False until the column has come near the viewport. */
  showCards: boolean;
  drag: BoardDrag;
  draggedOrderId: string | null;
  onMovePress(orderId: string): void;
}

export function BoardColumn(props: Props) {
  const { status, columnIndex, orders, showCards, drag, draggedOrderId, onMovePress } = props;
  const { t } = useTranslation('orders');
  const { page, border, accent, tones } = usePalette();
  const columnOrders = useMemo(() => listColumnOrders(orders, status), [orders, status]);
  const [hasScrolled, setHasScrolled] = useState(false);
  const { targetColumnIndex } = drag;
  const targetColor = tones.accent.tint;
  const highlightStyle = useAnimatedStyle(() =>
    targetColumnIndex.get() === columnIndex
      ? { backgroundColor: targetColor, borderColor: accent }
      : { backgroundColor: page, borderColor: border },
  );

  return (
    <Animated.View
      role="group"
      aria-label={t(`status.${status}`)}
      style={[styles.column, highlightStyle]}
    >
      <Stack row justify="space-between" style={styles.heading}>
        <StatusBadge status={status} />
        <Text variant="label" tone="quiet">
          {columnOrders.length}
        </Text>
      </Stack>
      {columnOrders.length === 0 && (
        <Text variant="small" tone="quiet" align="center" style={styles.empty}>
          {t('board.emptyColumn')}
        </Text>
      )}
      {showCards && columnOrders.length > 0 && (
        <LongList
          data={columnOrders}
          keyExtractor={order => order.id}
          showsVerticalScrollIndicator={false}
          // Each card registers gestures, so off-screen cards mount only once the column scrolls.
          drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
          onScroll={() => setHasScrolled(true)}
          overrideProps={LIST_OVERRIDES}
          renderItem={({ item: order }) => (
            <DraggableOrderCard
              order={order}
              drag={drag}
              isDragged={order.id === draggedOrderId}
              onMovePress={onMovePress}
            />
          )}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: COLUMN_WIDTH,
    paddingHorizontal: space.sm - 1,
    borderWidth: 1,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  heading: { paddingVertical: space.md, paddingLeft: space.xs, paddingRight: space.sm },
  empty: { padding: space.xl },
});
