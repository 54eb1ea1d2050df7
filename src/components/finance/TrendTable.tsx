import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FigureRow, Stack, Text } from '@/components/common';
import { isInPeriod } from '@/domain/finance/period';
import type { TrendMonth } from '@/domain/finance/trend';
import { useFormat } from '@/hooks/useFormat';
import { getSignTone } from './getSignTone';
import { useFormatAmount } from './useFormatAmount';

/** The most characters that fit an amount column on a 360-point screen. */
const MAX_COLUMN_LENGTH = 13;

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

  function renderStackedMonth(month: TrendMonth) {
    return (
      <Stack key={month.period.from} accessible gap="xs" testID="trend-month">
        <Stack row>
          <Text variant="label" grow>
            {format.date(month.period.from, 'month')}
          </Text>
          {renderChange(month)}
        </Stack>
        <FigureRow label={t('revenue')} value={formatAmount(month.revenue)} />
        <FigureRow label={t('profit')} value={formatAmount(month.profit)} />
      </Stack>
    );
  }

  const newestFirst = [...months].reverse();
  const hasLongAmount = months
    .flatMap(month => [month.revenue, month.profit])
    .some(amount => formatAmount(amount).length > MAX_COLUMN_LENGTH);
  if (hasLongAmount) {
    return <Stack gap="lg">{newestFirst.map(renderStackedMonth)}</Stack>;
  }

  return (
    <Stack gap="sm">
      <Stack row gap="sm">
        <Text variant="caps" tone="quiet" style={styles.monthColumn}>
          {t('period.month')}
        </Text>
        <Text variant="caps" tone="quiet" align="right" grow>
          {t('revenue')}
        </Text>
        <Text variant="caps" tone="quiet" align="right" grow>
          {t('profit')}
        </Text>
      </Stack>
      {newestFirst.map(month => (
        <Stack key={month.period.from} accessible row gap="sm" testID="trend-month">
          <Stack row wrap gap="none" style={styles.monthColumn}>
            <Text variant="label" style={styles.monthName}>
              {format.date(month.period.from, 'shortMonth')}
            </Text>
            {renderChange(month)}
          </Stack>
          <Text variant="label" align="right" grow>
            {formatAmount(month.revenue)}
          </Text>
          <Text
            variant="label"
            tone={month.profit?.isNegative() ? 'danger' : undefined}
            align="right"
            grow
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
  monthName: { minWidth: 40 },
});
