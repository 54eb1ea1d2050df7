import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, Stack, Stat, Text } from '@/components/common';
import type { FinanceSummary } from '@/domain/finance/summary';
import { useFormat } from '@/hooks/useFormat';
import { getSignTone } from './getSignTone';
import { useFormatAmount } from './useFormatAmount';

export function SummaryCard({ summary }: { summary: FinanceSummary }) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  const formatAmount = useFormatAmount();
  const { revenue, profit, marginPct, orderCount, unpricedOrderCount } = summary;
  const allCosts = profit === null ? null : revenue.minus(profit);
  return (
    <Card>
      <Stack gap="none">
        <Stat
          maxVariant="figure"
          label={t('revenue')}
          value={formatAmount(revenue)}
          testID="revenue"
        />
        <Text variant="small" tone="quiet">
          {t('orderCount', { count: orderCount })}
        </Text>
        {unpricedOrderCount > 0 && (
          <Text variant="small" tone="warning">
            {t('unpricedOrders', { count: unpricedOrderCount })}
          </Text>
        )}
      </Stack>
      <Divider />
      <Stack row wrap>
        <Stat label={t('allCosts')} value={formatAmount(allCosts)} testID="all-costs" />
        <Stat
          label={t('profit')}
          value={formatAmount(profit)}
          tone={getSignTone(profit)}
          testID="period-profit"
        />
        <Stat label={t('margin')} value={format.percent(marginPct)} testID="margin" />
      </Stack>
    </Card>
  );
}
