import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sum } from '@/domain/numbers/exact';
import { useFormat } from '@/hooks/useFormat';
import { radius, usePalette } from '@/theme';
import { getLineColor, type BreakdownLine } from './breakdownLines';

/** A stacked bar with one segment for each line whose amount is positive. */
export function BreakdownBar({ lines }: { lines: readonly BreakdownLine[] }) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const palette = usePalette();
  const positiveLines = lines.flatMap(({ name, amount }) =>
    amount?.isPositive() ? { name, amount } : [],
  );
  if (positiveLines.length === 0) {
    return null;
  }
  const total = sum(positiveLines.map(line => line.amount));
  const segments = positiveLines.map(({ name, amount }) => ({
    name,
    pct: amount.times(100).over(total),
  }));
  const label = segments
    .map(({ name, pct }) => `${t(`lines.${name}`)} ${format.percent(pct, 0)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {segments.map(({ name, pct }) => (
        <View
          key={name}
          style={[
            styles.segment,
            { flexGrow: pct.toNumber(), backgroundColor: getLineColor(name, palette) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 12, gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  segment: { flexBasis: 0, minWidth: 2 },
});
