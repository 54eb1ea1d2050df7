import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, Loading, Section, Text } from '@/components/common';
import type { Period } from '@/domain/finance/period';
import { calculateMonthlyTrend, getTrendRange } from '@/domain/finance/trend';
import { useRecords } from '@/hooks/useRecords';
import { TrendChart } from './TrendChart';
import { TrendTable } from './TrendTable';

export function MonthlyTrend({ period, now }: { period: Period; now: number }) {
  const { t } = useTranslation('finance');
  const { lastMonthStart, monthCount } = getTrendRange(period, now);
  // The trend reads up to twelve months of orders, so it follows the screen's first paint.
  const hasPainted = useDeferredValue(true, false);
  const months = useRecords(
    records => (hasPainted ? calculateMonthlyTrend(records, lastMonthStart, monthCount) : null),
    [hasPainted, lastMonthStart, monthCount],
  );

  function renderContent() {
    if (months === null) {
      return (
        <View style={styles.loading}>
          <Loading />
        </View>
      );
    }
    if (!months.some(month => month.revenue.isPositive())) {
      return <Text tone="quiet">{t('trend.empty')}</Text>;
    }
    return (
      <>
        <TrendChart months={months} />
        <Divider />
        <TrendTable months={months} now={now} />
      </>
    );
  }

  return (
    <Section title={t('trend.title')}>
      <Card>{renderContent()}</Card>
    </Section>
  );
}

// Reserves about the height of six months, so that the sections below do not jump.
const styles = StyleSheet.create({ loading: { height: 416 } });
