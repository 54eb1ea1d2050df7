import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useRecord } from '@/hooks/useRecords';
import { radius, space, usePalette } from '@/theme';
import { OrderCard } from '../OrderCard';
import { COLUMN_WIDTH } from './geometry';
import type { BoardDrag } from './useBoardDrag';

/** A copy of the dragged card that follows the pointer above all columns. */
export function DragPreview({ orderId, drag }: { orderId: string; drag: BoardDrag }) {
  const { viewport, pointer, grabOffset } = drag;
  const { accent, scrim } = usePalette();
  const order = useRecord('order', orderId);
  const positionStyle = useAnimatedStyle(() => {
    const position = pointer.get();
    if (position === null) {
      return { opacity: 0 };
    }
    return {
      opacity: 1,
      transform: [
        { translateX: position.x - viewport.get().x - grabOffset.get().x },
        { translateY: position.y - viewport.get().y - grabOffset.get().y },
      ],
    };
  });
  if (!order) {
    return null;
  }
  const boxShadow = `0 0 0 2px ${accent}, 0 12px 28px ${scrim}`;
  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[styles.preview, { boxShadow }, positionStyle]}
    >
      <OrderCard order={order} isOnBoard />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: COLUMN_WIDTH - 2 * space.sm,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
