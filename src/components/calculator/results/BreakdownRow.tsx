import { ChevronDown, ChevronUp } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/common';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, usePalette, type Tone } from '@/theme';
import { getLineColor, type BreakdownLine } from './breakdownLines';
import { LineWorking } from './LineWorking';
import { getProfitTone } from './profitText';

function getAmountTone({ name, amount, gaps }: BreakdownLine): Tone | undefined {
  if (amount === null || gaps.length > 0) {
    return 'warning';
  }
  return name === 'profit' ? getProfitTone(amount) : undefined;
}

/** A line of the breakdown, which expands to its working. */
export function BreakdownRow({ line }: { line: BreakdownLine }) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const color = getLineColor(line.name, usePalette());
  const [isExpanded, setIsExpanded] = useState(false);

  function formatAmount(): string {
    if (line.amount === null) {
      return t('unknown');
    }
    const amount = format.money(line.amount);
    if (line.gaps.length === 0) {
      return amount;
    }
    return line.amount.isZero() ? t('notSet') : t('breakdown.partial', { amount });
  }

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={[styles.dot, { backgroundColor: color }]} />
        <Text style={styles.label}>{t(`lines.${line.name}`)}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={14} />
        <Text tone={getAmountTone(line)} align="right" testID={`cost-${line.name}`} grow>
          {formatAmount()}
        </Text>
      </Touchable>
      {isExpanded && <LineWorking line={line} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
