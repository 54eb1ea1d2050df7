import { useTranslation } from 'react-i18next';
import { sumIfKnown } from '@/domain/numbers/exact';
import { calculateOrderActualCost } from '@/domain/stock/actualCost';
import { filterConsumption } from '@/domain/stock/entry';
import { getMovement } from '@/domain/stock/getStock';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { FigureColumns } from './FigureColumns';
import { formatEstimate } from './formatEstimate';
import type { ResultRow } from './ResultBox';

/** An order's quoted cost beside its actual cost. */
export function OrderCostFigures({ orderId }: { orderId: string }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { quotedCost, actualCost, isEstimated } = useRecords(
    records => ({
      quotedCost: sumIfKnown(
        records.where('orderLine', 'orderId', orderId).map(line => line.cost?.total),
      ),
      actualCost: calculateOrderActualCost(records, orderId),
      isEstimated: filterConsumption(records.where('entry', 'orderId', orderId)).some(
        entry => getMovement(records, entry)?.taken?.estimated,
      ),
    }),
    [orderId],
  );

  const figures: ResultRow[] = [
    { label: t('order.quotedCost'), value: format.money(quotedCost), testID: 'quoted-cost' },
    {
      label: t('order.actualCost'),
      value: formatEstimate(format.money(actualCost), isEstimated),
      testID: 'actual-cost',
    },
  ];
  const difference = quotedCost ? actualCost?.minus(quotedCost) : undefined;
  if (difference?.isPositive()) {
    figures.push({
      label: t('order.difference'),
      value: `+${format.money(difference)}`,
      tone: 'danger',
    });
  } else if (difference?.isNegative()) {
    figures.push({ label: t('order.difference'), value: format.money(difference), tone: 'good' });
  }
  return <FigureColumns figures={figures} />;
}
