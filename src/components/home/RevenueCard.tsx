import { useNavigation } from '@react-navigation/native';
import { ChevronRight } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Stack, Stat, Text } from '@/components/common';
import { getCalendarPeriod } from '@/domain/finance/period';
import { calculateRevenue } from '@/domain/finance/revenue';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { joinDetails } from '@/i18n/joinDetails';

export function RevenueCard({ now }: { now: number }) {
  const { t } = useTranslation(['home', 'finance']);
  const navigation = useNavigation();
  const format = useFormat();
  const monthStart = getCalendarPeriod('month', now).from;
  const { currentMonth, previousMonth } = useRecords(
    records => ({
      currentMonth: calculateRevenue(records, getCalendarPeriod('month', monthStart)),
      previousMonth: calculateRevenue(records, getCalendarPeriod('month', monthStart, -1)),
    }),
    [monthStart],
  );
  const details = [t('finance:orderCount', { count: currentMonth.orderCount })];
  if (previousMonth.orderCount > 0) {
    details.push(
      t('revenue.lastMonth', { amount: format.formatStoredAmount(previousMonth.revenue) }),
    );
  }
  return (
    <Card onPress={() => navigation.navigate('Finance')}>
      <Stack gap="none">
        <Stack row gap="none" align="flex-start">
          <Stat
            maxVariant="figure"
            label={t('revenue.title')}
            value={format.formatStoredAmount(currentMonth.revenue)}
            testID="month-revenue"
          />
          <Icon icon={ChevronRight} />
        </Stack>
        <Text variant="small" tone="quiet">
          {joinDetails(details)}
        </Text>
        {currentMonth.unpricedOrderCount > 0 && (
          <Text variant="small" tone="warning">
            {t('finance:unpricedOrders', { count: currentMonth.unpricedOrderCount })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
