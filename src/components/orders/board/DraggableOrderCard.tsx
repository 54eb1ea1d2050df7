import { useNavigation } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  PointerType,
  useCompetingGestures,
  usePanGesture,
  type PanGestureActiveEvent,
  type PanGestureBeginEvent,
  type PanGestureDeactivateEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Row } from '@/domain/records/kinds';
import { space } from '@/theme';
import { OrderCard } from '../OrderCard';
import type { BoardDrag } from './useBoardDrag';

interface Props {
  order: Row<'order'>;
  drag: BoardDrag;
  isDragged: boolean;
  onMovePress(orderId: string): void;
}

const LONG_PRESS_MS = 250;
const MOUSE_DRAG_DISTANCE = 6;

/** A finger picks the card up with a long press, so that swipes scroll. A mouse drags at once. */
export const DraggableOrderCard = memo(({ order, drag, isDragged, onMovePress }: Props) => {
  const navigation = useNavigation();
  const { pointer, grabOffset, startDrag, dropCard, resetDrag } = drag;
  const orderId = order.id;
  const shouldIgnorePress = useSharedValue(false);

  const handleBegin = ({ x, y }: PanGestureBeginEvent) => {
    'worklet';
    shouldIgnorePress.set(false);
    grabOffset.set({ x, y });
  };
  const handleActivate = ({ absoluteX, absoluteY }: PanGestureActiveEvent) => {
    'worklet';
    shouldIgnorePress.set(true);
    pointer.set({ x: absoluteX, y: absoluteY });
    scheduleOnRN(startDrag, orderId);
  };
  const handleUpdate = ({ absoluteX, absoluteY }: PanGestureActiveEvent) => {
    'worklet';
    pointer.set({ x: absoluteX, y: absoluteY });
  };
  const handleDeactivate = ({ canceled }: PanGestureDeactivateEvent) => {
    'worklet';
    scheduleOnRN(canceled ? resetDrag : dropCard);
  };

  // The worklets Babel plugin rejects object spread in a gesture's configuration.
  const longPressDrag = usePanGesture({
    onBegin: handleBegin,
    onActivate: handleActivate,
    onUpdate: handleUpdate,
    onDeactivate: handleDeactivate,
    activateAfterLongPress: LONG_PRESS_MS,
  });
  const mouseDrag = usePanGesture({
    onBegin: ({ pointerType, handlerTag }) => {
      'worklet';
      if (pointerType !== PointerType.MOUSE) {
        GestureStateManager.fail(handlerTag);
      }
    },
    onActivate: handleActivate,
    onUpdate: handleUpdate,
    onDeactivate: handleDeactivate,
    minDistance: MOUSE_DRAG_DISTANCE,
  });
  const gesture = useCompetingGestures(longPressDrag, mouseDrag);

  // A teammate's change can remove the card in mid-drag, after which no gesture callback fires.
  useEffect(() => {
    if (isDragged) {
      return resetDrag;
    }
  }, [isDragged, resetDrag]);

  function handlePress() {
    // Releasing the mouse after a drag also clicks the card.
    if (shouldIgnorePress.get()) {
      shouldIgnorePress.set(false);
      return;
    }
    navigation.navigate('Order', { id: orderId });
  }

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={[styles.item, isDragged && styles.dragged]}>
        <OrderCard order={order} isOnBoard onPress={handlePress} onMovePress={onMovePress} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: space.sm },
  dragged: { opacity: 0.3 },
});
