import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, Section, Text } from '@/components/common';
import type { Period } from '@/domain/finance/period';
import { calculateMonthlyTrend, getTrendRange } from '@/domain/finance/trend';
import { useRecords } from '@/hooks/useRecords';
import { TrendChart } from './TrendChart';
import { TrendTable } from './TrendTable';

export function MonthlyTrend({ period, now }: { period: Period; now: number }) {
  const { t } = useTranslation('finance');
  const { lastMonthStart, monthCount } = getTrendRange(period, now);
  const months = useRecords(
    records => calculateMonthlyTrend(records, lastMonthStart, monthCount),
    [lastMonthStart, monthCount],
  );
  const hasRevenue = months.some(month => month.revenue.isPositive());
  return (
    <Section title={t('trend.title')}>
      {hasRevenue ? (
        <Card>
          <TrendChart months={months} />
          <Divider />
          <TrendTable months={months} now={now} />
        </Card>
      ) : (
        <Card>
          <Text tone="quiet">{t('trend.empty')}</Text>
        </Card>
      )}
    </Section>
  );
}
