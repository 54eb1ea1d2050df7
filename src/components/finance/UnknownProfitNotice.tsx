import { useTranslation } from 'react-i18next';
import { Banner, Stack } from '@/components/common';
import { listOrdersWithUnknownProfit, type FinanceSummary } from '@/domain/finance/summary';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { useOpenTab } from '@/navigation/useOpenTab';
import { OrderResultList } from './OrderResultList';

/** Says why the profit of `summary` is unknown, and lists the orders that cause it. */
export function UnknownProfitNotice({ summary }: { summary: FinanceSummary }) {
  const { t } = useTranslation('finance');
  const openTab = useOpenTab();
  const canOpenStock = useOpenRoutes().includes('Stock');
  const results = listOrdersWithUnknownProfit(summary);
  const costs = [summary.cost, summary.wasteOutsideOrders, summary.cancelledOrderCost];
  const stockAction = { label: t('incomplete.openStock'), onPress: () => openTab('Stock') };
  return (
    <Stack gap="sm">
      {costs.includes(null) ? (
        <Banner
          tone="warning"
          message={t('incomplete.unknownCost')}
          action={canOpenStock ? stockAction : undefined}
        />
      ) : (
        <Banner tone="warning" message={t('incomplete.unknownPrice')} />
      )}
      {results.length > 0 && <OrderResultList results={results} />}
    </Stack>
  );
}
