import { useTranslation } from 'react-i18next';
import { FigureRow, Stack, Text } from '@/components/common';
import type { Entry } from '@/domain/stock/entry';
import { getEntryEffect } from '@/domain/stock/entryEffect';
import { getMovement } from '@/domain/stock/getStock';
import type { Item } from '@/domain/stock/items';
import { isPurchase } from '@/domain/stock/receipts';
import { getBatchUnitCost } from '@/domain/stock/summary';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { DrawList } from './DrawList';
import { formatEstimate } from './formatEstimate';
import { ProductionInputs } from './ProductionInputs';

export function EntryFigures({ entry, item }: { entry: Entry; item: Item }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const movement = useRecords(records => getMovement(records, entry), [entry]);
  const { cost, isEstimated } = useRecords(records => getEntryEffect(records, entry), [entry]);
  const { unit } = item;

  const rows: [label: string, value: string][] = [
    [t('use.item'), item.name],
    [t('entry.date'), format.date(entry.at)],
    [t('entry.amount'), format.quantity(entry.qty, unit)],
  ];
  if (Number(entry.usedBefore) > 0) {
    rows.push([t('entry.usedBefore'), format.quantity(entry.usedBefore ?? 0, unit)]);
  }
  if (seeMoney && isPurchase(entry)) {
    rows.push([t('entry.paid'), format.money(entry.paid)]);
  } else if (seeMoney && movement) {
    rows.push([t('entry.cost'), formatEstimate(format.money(cost), isEstimated)]);
  }
  if (entry.shipping) {
    rows.push([t('entry.shipping'), format.money(entry.shipping)]);
  }
  if (seeMoney && movement?.received) {
    const unitCost = format.unitPrice(getBatchUnitCost(movement.received), unit);
    rows.push([t('entry.unitCost'), formatEstimate(unitCost, isEstimated)]);
  }
  if (movement) {
    rows.push([t('entry.stockAfter'), format.quantity(movement.qtyAfter, unit)]);
  }

  return (
    <>
      <Stack gap="sm">
        {rows.map(([label, value]) => (
          <FigureRow key={label} label={label} value={value} />
        ))}
        {entry.note ? <Text>{entry.note}</Text> : null}
      </Stack>
      {movement?.taken ? <DrawList taking={movement.taken} unit={unit} /> : null}
      {movement?.received && entry.productionId ? <ProductionInputs receipt={entry} /> : null}
    </>
  );
}
