import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '@/components/common';
import { isInPeriod } from '@/domain/finance/period';
import type { TrendMonth } from '@/domain/finance/trend';
import { useFormat } from '@/hooks/useFormat';
import { getSignTone } from './getSignTone';
import { useFormatAmount } from './useFormatAmount';

/** The chart's figures as text, newest month first. */
export function TrendTable({ months, now }: { months: readonly TrendMonth[]; now: number }) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  const formatAmount = useFormatAmount();

  function renderChange({ period, revenueChangePct }: TrendMonth) {
    // A partial month is not comparable with a whole one.
    if (isInPeriod(now, period)) {
      return (
        <Text variant="small" tone="quiet">
          {t('trend.soFar')}
        </Text>
      );
    }
    if (revenueChangePct === null) {
      return null;
    }
    const roundedPct = revenueChangePct.round(0);
    const percent = format.percent(roundedPct);
    return (
      <Text variant="small" tone={getSignTone(roundedPct)}>
        {roundedPct.isPositive() ? t('trend.increase', { percent }) : percent}
      </Text>
    );
  }

  return (
    <Stack gap="sm">
      <Stack row gap="sm">
        <Text variant="caps" tone="quiet" style={styles.monthColumn}>
          {t('period.month')}
        </Text>
        <Text variant="caps" tone="quiet" align="right" style={styles.amountColumn}>
          {t('revenue')}
        </Text>
        <Text variant="caps" tone="quiet" align="right" style={styles.amountColumn}>
          {t('profit')}
        </Text>
      </Stack>
      {[...months].reverse().map(month => (
        <Stack key={month.period.from} accessible row wrap gap="sm" testID="trend-month">
          <Stack row wrap gap="none" style={styles.monthColumn}>
            <Text variant="label" style={styles.monthName}>
              {format.date(month.period.from, 'shortMonth')}
            </Text>
            {renderChange(month)}
          </Stack>
          <Text variant="label" align="right" style={styles.amountColumn}>
            {formatAmount(month.revenue)}
          </Text>
          <Text
            variant="label"
            tone={month.profit?.isNegative() ? 'danger' : undefined}
            align="right"
            style={styles.amountColumn}
          >
            {formatAmount(month.profit)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  monthColumn: { width: '30%' },
  // A longer amount widens its cell, so that it never breaks between digits.
  amountColumn: { minWidth: '31%', flexGrow: 1 },
  monthName: { minWidth: 40 },
});
