import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * A recycling list. Browsers hide a covered screen with `display: none`, where
 * FlashList would draw every row, so there it unmounts and later finds its place.
 */
export function LongList<Item>(props: FlashListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const firstVisible = useRef(0);
  const covered = !useIsFocused() && Platform.OS === 'web';
  const last = (props.data?.length ?? 0) - 1;
  const resumeAt = useRef(0);
  if (covered) {
    resumeAt.current = firstVisible.current;
    return null;
  }
  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      initialScrollIndex={Math.max(0, Math.min(resumeAt.current, last)) || undefined}
      {...props}
      onScroll={event => {
        firstVisible.current = list.current?.getFirstVisibleIndex() ?? 0;
        props.onScroll?.(event);
      }}
    />
  );
}
