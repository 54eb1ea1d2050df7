import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { space, usePalette } from '@/theme';

export function ScreenFooter({ maxWidth, children }: PropsWithChildren<{ maxWidth: number }>) {
  const { card, border } = usePalette();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.footer, { backgroundColor: card, borderColor: border, paddingBottom }]}>
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
});
