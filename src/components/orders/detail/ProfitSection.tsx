import { useTranslation } from 'react-i18next';
import { Banner, FigureRow, RowGroup, Section } from '@/components/common';
import { calculateOrderProfit } from '@/domain/orders/profit';
import type { Row } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { FigureBlock } from './FigureBlock';

export function ProfitSection({ order }: { order: Row<'order'> }) {
  const { t } = useTranslation('orders');
  const { formatStoredAmount } = useFormat();
  const { sale, cost, profit } = useRecords(
    records => calculateOrderProfit(records, order),
    [order],
  );
  if (order.status === 'cancelled' || sale.lines.length === 0 || sale.hasUnpricedLine) {
    return null;
  }

  const deductions = [
    { labelKey: 'refunds', amount: sale.refunds },
    { labelKey: 'tax', amount: sale.vat.plus(sale.otherTax) },
    { labelKey: 'fees', amount: sale.fees },
    { labelKey: 'cost', amount: cost },
  ] as const;
  const omittedCosts = new Set(sale.lines.flatMap(line => line.cost?.omitted ?? []));
  const omittedNames = [...omittedCosts].map(name => t(`profit.omittedCosts.${name}`)).join(', ');
  const profitTone = profit?.isNegative() ? 'danger' : 'good';

  return (
    <Section title={t('profit.title')}>
      <RowGroup>
        <FigureBlock>
          <FigureRow label={t('total')} value={formatStoredAmount(sale.total)} />
          {deductions
            .filter(({ amount }) => !amount?.isZero())
            .map(({ labelKey, amount }) => (
              <FigureRow
                key={labelKey}
                label={t(`profit.${labelKey}`)}
                value={formatStoredAmount(amount?.times(-1))}
              />
            ))}
        </FigureBlock>
        <FigureBlock>
          <FigureRow
            strong
            testID="order-profit"
            tone={profit ? profitTone : undefined}
            label={t('profit.title')}
            value={formatStoredAmount(profit)}
          />
        </FigureBlock>
      </RowGroup>
      {cost === null && <Banner tone="warning" message={t('profit.unknownCost')} />}
      {omittedNames !== '' && <Banner message={t('profit.omitted', { names: omittedNames })} />}
    </Section>
  );
}
