import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { size, space } from '@/theme';
import { KeyboardClearance } from './KeyboardClearance';
import { ScreenFooter } from './ScreenFooter';

interface Props {
  /** Stays in view below the content, also with the keyboard open. */
  footer?: ReactNode;
  /** Leaves room for two columns on a wide window. */
  wide?: boolean;
}

/** A scrolling page. Long lists use `ListScreen` instead. */
export function Screen({ footer, wide, children }: PropsWithChildren<Props>) {
  const bottomInset = useBottomInset();
  const maxWidth = wide ? size.twoColumns : size.column;
  const paddingBottom = space.xl + (footer ? 0 : bottomInset);
  return (
    <KeyboardClearance>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, { maxWidth, paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter maxWidth={maxWidth}>{footer}</ScreenFooter> : null}
    </KeyboardClearance>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  content: { flexGrow: 1, paddingTop: space.lg, gap: space.lg },
});
