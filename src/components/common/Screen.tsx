import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { size, space, usePalette } from '@/theme';
import { KeyboardClearance } from './KeyboardClearance';

interface Props {
  /** Stays in view below the content, also with the keyboard open. */
  footer?: ReactNode;
  /** Leaves room for two columns on a wide window. */
  wide?: boolean;
}

/** A scrolling page. Long lists use `ListScreen` instead. */
export function Screen({ footer, wide, children }: PropsWithChildren<Props>) {
  const { card, border } = usePalette();
  const bottom = useBottomInset();
  const width = { maxWidth: wide ? size.twoColumns : size.column };
  const end = { paddingBottom: space.xl + (footer ? 0 : bottom) };
  return (
    <KeyboardClearance>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, width, end]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View
          style={[
            styles.footer,
            { backgroundColor: card, borderColor: border, paddingBottom: bottom },
          ]}
        >
          <View style={[styles.column, styles.footerContent, width]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardClearance>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  content: { flexGrow: 1, paddingTop: space.lg, gap: space.lg },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingVertical: space.md, gap: space.sm },
});
