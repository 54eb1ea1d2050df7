import { StyleSheet, View } from 'react-native';
import { FigureRow } from '@/components/common';
import { space, usePalette } from '@/theme';

interface Props {
  label: string;
  value: string;
  testID: string;
}

/** A sum under a rule. */
export function TotalRow(figureProps: Props) {
  const { border } = usePalette();
  return (
    <View style={[styles.row, { borderColor: border }]}>
      <FigureRow strong {...figureProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingVertical: space.md },
});
