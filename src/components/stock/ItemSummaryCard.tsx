import { useTranslation } from 'react-i18next';
import { Badge, Card, Stack, Text } from '@/components/common';
import type { Item } from '@/domain/stock/items';
import { summarizeItem } from '@/domain/stock/summary';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { FigureColumns } from './FigureColumns';
import { formatEstimate } from './formatEstimate';
import { ItemIcon } from './ItemIcon';

export function ItemSummaryCard({ item, now }: { item: Item; now: number }) {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const { seeMoney } = useAccess();
  const summary = useRecords(records => summarizeItem(records, item, now), [item, now]);
  const { daysLeft, isEstimated } = summary;

  const moneyFigures = [
    {
      label: t('item.value'),
      value: formatEstimate(format.money(summary.valueLeft), isEstimated),
      testID: 'item-value',
    },
    {
      label: t('item.averageCost'),
      value: formatEstimate(format.unitPrice(summary.averageCost, item.unit), isEstimated),
      testID: 'item-average-cost',
    },
  ];
  const daysFigure = {
    label: t('item.lasts'),
    value:
      daysLeft === null || summary.qtyLeft.isZero()
        ? t('common:unknown')
        : t('item.days', { count: daysLeft, days: format.number(daysLeft) }),
  };
  const details = joinDetails([
    item.type === '' ? t(`category.${item.category}`) : item.type,
    item.brand,
    item.shelf ? t('shelf', { shelf: item.shelf }) : null,
    item.minQty ? t('item.minimum', { qty: format.quantity(item.minQty, item.unit) }) : null,
  ]);

  return (
    <Card>
      <Stack row gap="lg">
        <ItemIcon item={item} size={52} />
        <Stack grow gap="none">
          <Stack row wrap gap="sm">
            <Text variant="figure" testID="item-quantity">
              {format.quantity(summary.qtyLeft, item.unit)}
            </Text>
            {summary.isLow && <Badge label={t('badges.low')} tone="danger" />}
          </Stack>
          <Text variant="small" tone="quiet">
            {details}
          </Text>
        </Stack>
      </Stack>
      <FigureColumns figures={seeMoney ? [...moneyFigures, daysFigure] : [daysFigure]} />
    </Card>
  );
}
