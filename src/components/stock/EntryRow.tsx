import { ArrowDownToLine, ArrowUpRight, Scale, Trash2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Stack, Text } from '@/components/common';
import type { Entry } from '@/domain/stock/entry';
import { getEntryEffect } from '@/domain/stock/entryEffect';
import { isPurchase } from '@/domain/stock/receipts';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { formatEntryTitle } from './entryTitle';
import { formatEstimate } from './formatEstimate';
import { ItemIcon } from './ItemIcon';

const TYPE_ICONS = {
  receipt: { icon: ArrowDownToLine, tone: 'good' },
  use: { icon: ArrowUpRight, tone: 'quiet' },
  waste: { icon: Trash2, tone: 'danger' },
  count: { icon: Scale, tone: 'info' },
} as const;

interface Props {
  entry: Entry;
  /** In an item's log the row names its order; in an order it names its item. */
  parent: 'item' | 'order';
  onPress(): void;
}

export function EntryRow({ entry, parent, onPress }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const { item, order, title, effect } = useRecords(
    records => ({
      item: records.get('item', entry.itemId),
      order: records.get('order', entry.orderId),
      title: formatEntryTitle(records, entry, format),
      effect: getEntryEffect(records, entry),
    }),
    [entry, format],
  );
  if (!item) {
    return null;
  }

  function formatOrder(): string | undefined {
    if (order) {
      return t('entry.order', { number: order.number });
    }
    return entry.orderId ? t('entry.someOrder') : undefined;
  }

  function renderStatus() {
    if (entry.voided) {
      return <Badge label={t('badges.voided')} />;
    }
    if (effect.isShort) {
      return <Badge label={t('badges.short')} tone="warning" />;
    }
    if (seeMoney && isPurchase(entry) && entry.paid == null) {
      return <Badge label={t('badges.noPrice')} tone="warning" />;
    }
    if (!seeMoney || !effect.cost) {
      return null;
    }
    return (
      <Text variant="small" tone="quiet">
        {formatEstimate(format.money(effect.cost), effect.isEstimated)}
      </Text>
    );
  }

  const date = format.date(entry.at);
  const identity =
    parent === 'item'
      ? {
          ...TYPE_ICONS[entry.type],
          title,
          subtitle: joinDetails([date, formatOrder(), entry.note]),
        }
      : {
          start: <ItemIcon item={item} size={28} />,
          title: item.name,
          subtitle: joinDetails([title, date]),
        };
  const sign = effect.qtyChange.isPositive() ? '+' : '';
  return (
    <ListRow
      {...identity}
      onPress={onPress}
      end={
        <Stack gap="none" align="flex-end">
          <Text variant="strong" struck={entry.voided} tone={entry.voided ? 'quiet' : undefined}>
            {sign + format.quantity(effect.qtyChange, item.unit)}
          </Text>
          {renderStatus()}
        </Stack>
      }
    />
  );
}
