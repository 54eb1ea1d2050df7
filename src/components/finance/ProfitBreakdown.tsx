import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, FigureRow, Section, Text } from '@/components/common';
import type { FinanceSummary } from '@/domain/finance/summary';
import { getSignTone } from './getSignTone';
import { useFormatAmount } from './useFormatAmount';

type Deduction =
  'refunds' | 'vat' | 'cost' | 'fees' | 'otherTax' | 'wasteOutsideOrders' | 'cancelledOrderCost';

export function ProfitBreakdown({ summary }: { summary: FinanceSummary }) {
  const { t } = useTranslation('finance');
  const formatAmount = useFormatAmount();
  const { total, revenue, profit, cancelledOrderCost } = summary;
  const hasCancelledOrderCost = cancelledOrderCost === null || cancelledOrderCost.isPositive();

  function renderDeduction(field: Deduction) {
    const negatedAmount = summary[field]?.times(-1) ?? null;
    return <FigureRow label={t(`breakdown.${field}`)} value={formatAmount(negatedAmount)} />;
  }

  return (
    <Section title={t('breakdown.title')}>
      <Card testID="profit-breakdown">
        <FigureRow label={t('breakdown.total')} value={formatAmount(total)} />
        {renderDeduction('refunds')}
        {renderDeduction('vat')}
        <Divider />
        <FigureRow strong label={t('revenue')} value={formatAmount(revenue)} />
        {renderDeduction('cost')}
        {renderDeduction('fees')}
        {renderDeduction('otherTax')}
        {renderDeduction('wasteOutsideOrders')}
        {hasCancelledOrderCost && renderDeduction('cancelledOrderCost')}
        <Divider />
        <FigureRow
          strong
          label={t('profit')}
          value={formatAmount(profit)}
          tone={getSignTone(profit)}
        />
      </Card>
      <Text variant="small" tone="quiet">
        {t('breakdown.method')}
      </Text>
    </Section>
  );
}
