import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';

/** Chips in one line that scrolls sideways, out to the edges of the page or card. */
export function ChipRow({ label, children }: PropsWithChildren<{ label: string }>) {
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
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
