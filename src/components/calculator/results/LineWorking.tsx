import { StyleSheet } from 'react-native';
import { Stack, Text } from '@/components/common';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, usePalette } from '@/theme';
import { useDeferredCalculator } from '../calculatorContext';
import { formatGapTitle } from '../gaps/gapText';
import type { BreakdownLine } from './breakdownLines';

export function LineWorking({ line }: { line: BreakdownLine }) {
  const format = useFormat();
  const { raised } = usePalette();
  const { calculation } = useDeferredCalculator();
  return (
    <Stack gap="sm" style={[styles.box, { backgroundColor: raised }]}>
      {line.workingRows.map(({ title, formula, amount }, index) => (
        <Stack key={index} row align="flex-start">
          <Stack gap="none" grow>
            {title ? <Text variant="label">{title}</Text> : null}
            <Text variant="small" tone="quiet">
              {formula}
            </Text>
          </Stack>
          {line.workingRows.length > 1 && <Text variant="label">{format.money(amount)}</Text>}
        </Stack>
      ))}
      {line.gaps.map((gap, index) => (
        <Text key={index} variant="small" tone="warning">
          {formatGapTitle(gap, calculation, format)}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, marginBottom: space.sm, borderRadius: radius.small },
});
