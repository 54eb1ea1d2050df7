import { useTranslation } from 'react-i18next';
import type { Exact } from '@/domain/numbers/exact';
import type { Unit } from '@/domain/records/calculationFields';
import type { Taking } from '@/domain/stock/queue';
import { getBatchUnitCost } from '@/domain/stock/summary';
import { useFormat } from '@/hooks/useFormat';
import { useAccess } from '@/hooks/useReplica';
import { formatEstimate } from './formatEstimate';
import { ResultBox, type ResultRow } from './ResultBox';

/** The batches that `taking` drew on, and its shortage. */
export function DrawList({ taking, unit }: { taking: Taking; unit: Unit }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const formatCost = (cost: Exact | null, isEstimated: boolean) =>
    seeMoney ? formatEstimate(format.money(cost), isEstimated) : '';

  const rows = taking.draws.map(({ batch, qty, cost }): ResultRow => {
    const unitCost = getBatchUnitCost(batch);
    return {
      label: t(unitCost ? 'entry.drawPriced' : 'entry.draw', {
        qty: format.quantity(qty, unit),
        date: format.date(batch.at),
        price: format.unitPrice(unitCost, unit),
      }),
      value: formatCost(cost, batch.estimated),
    };
  });
  if (taking.shortage.isPositive()) {
    rows.push({
      label: t('entry.shortage', { qty: format.quantity(taking.shortage, unit) }),
      value: formatCost(taking.shortageCost, true),
      tone: 'warning',
    });
  }
  return <ResultBox title={t('entry.draws')} rows={rows} />;
}
