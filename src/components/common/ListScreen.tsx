import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { size, space } from '@/theme';
import { KeyboardClearance } from './KeyboardClearance';
import { LongList } from './LongList';
import { ScreenFooter } from './ScreenFooter';

interface Props<Item> {
  /** Search, buttons and chips, which stay above the list. */
  toolbar?: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: ReactNode;
  /** Fixed below the list. */
  footer?: ReactNode;
}

export function ListScreen<Item>({
  toolbar,
  header,
  items,
  keyOf,
  renderItem,
  empty,
  footer,
}: Props<Item>) {
  const bottomInset = useBottomInset();
  const paddingBottom = space.lg + (footer ? 0 : bottomInset);
  const listHeader = (
    <View style={[styles.column, !toolbar && styles.first, !!header && styles.header]}>
      {header}
    </View>
  );
  return (
    <KeyboardClearance>
      {toolbar ? <View style={[styles.column, styles.toolbar]}>{toolbar}</View> : null}
      {items.length === 0 ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.fill, { paddingBottom }]}
        >
          {listHeader}
          <View style={[styles.column, styles.fill]}>{empty}</View>
        </ScrollView>
      ) : (
        <LongList
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => (
            <View style={[styles.column, styles.item]}>{renderItem(item)}</View>
          )}
          ListHeaderComponent={listHeader}
          contentContainerStyle={{ paddingBottom }}
        />
      )}
      {footer ? <ScreenFooter maxWidth={size.column}>{footer}</ScreenFooter> : null}
    </KeyboardClearance>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  toolbar: { paddingTop: space.md, paddingBottom: space.sm, gap: space.xs },
  first: { paddingTop: space.lg },
  header: { paddingBottom: space.sm, gap: space.lg },
  item: { paddingBottom: space.sm },
  fill: { flexGrow: 1 },
});
