import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space, useIsWide } from '@/theme';

interface Props {
  label: string;
  /** Wraps on a phone too, for a short list whose every choice should be visible. */
  wrap?: boolean;
}

/** Chips in one line that scrolls sideways. On a wide window they wrap, as a mouse cannot swipe. */
export function ChipRow({ label, wrap, children }: PropsWithChildren<Props>) {
  const isWide = useIsWide();
  if (wrap || isWide) {
    return (
      <View role="group" aria-label={label} style={styles.wrapped}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
