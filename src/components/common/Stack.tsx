import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  row?: boolean;
  gap?: keyof typeof space | 'none';
  /** Across the stack. Rows centre their children unless told otherwise. */
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  grow?: boolean;
}

/** Lays children out in a column or a row, with a gap from the spacing scale. */
export function Stack({ row, gap = 'md', align, justify, wrap, grow, style, ...rest }: Props) {
  const layout = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
  };
  return (
    <View
      {...rest}
      style={[row && styles.row, wrap && styles.wrap, grow && styles.grow, layout, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
