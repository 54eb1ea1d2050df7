import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Figure, Stack, Text } from '@/components/common';
import {
  calculateMarginPct,
  calculatePrintSeconds,
  calculateProfitPerHour,
} from '@/domain/pricing/metrics';
import type { Price } from '@/domain/pricing/price';
import { useFormat } from '@/hooks/useFormat';
import { useDeferredCalculator } from '../calculatorContext';

export function ProfitMetrics({ price }: { price: Price }) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { calculation, quote } = useDeferredCalculator();
  const printSeconds = calculatePrintSeconds(calculation, calculation.seconds);
  const metrics = [
    { name: 'margin', value: format.percent(calculateMarginPct(price, quote.input.tax.kind)) },
    { name: 'profitPerHour', value: format.money(calculateProfitPerHour(price, printSeconds)) },
  ] as const;
  const tone = price.profit?.isNegative() ? 'danger' : undefined;

  return (
    <Stack row wrap gap="sm" align="stretch">
      {metrics.map(({ name, value }) => (
        <Card key={name} style={styles.card}>
          <Figure value={value} maxVariant="title" tone={tone} testID={`metric-${name}`} />
          <Text variant="small" tone="quiet">
            {t(`metrics.${name}`)}
          </Text>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, minWidth: '45%', gap: 0 } });
