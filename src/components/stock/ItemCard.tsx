import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Stack, Text } from '@/components/common';
import type { Item } from '@/domain/stock/items';
import { summarizeItem } from '@/domain/stock/summary';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { space } from '@/theme';
import { formatDaysLeft } from './formatDaysLeft';
import { formatEstimate } from './formatEstimate';
import { ItemIcon } from './ItemIcon';

interface Props {
  item: Item;
  now: number;
  onPress(): void;
}

export function ItemCard({ item, now, onPress }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const summary = useRecords(records => summarizeItem(records, item, now), [item, now]);
  const needsPrice = seeMoney && summary.hasUnpricedReceipt;
  const shelf = item.shelf ? t('shelf', { shelf: item.shelf }) : null;
  return (
    <Card onPress={onPress} testID="stock-item">
      <Stack row>
        <ItemIcon item={item} />
        <Stack grow gap="xs">
          <Stack row align="flex-start">
            <Stack row wrap grow gap="xs">
              <Text variant="strong" numberOfLines={2} style={styles.name}>
                {item.name}
              </Text>
              {summary.isLow && <Badge label={t('badges.low')} tone="danger" />}
              {needsPrice && <Badge label={t('badges.noPrice')} tone="warning" />}
            </Stack>
            <Text variant="strong" tone={summary.isLow ? 'danger' : undefined}>
              {format.quantity(summary.qtyLeft, item.unit)}
            </Text>
          </Stack>
          <Stack row gap="sm" align="flex-start">
            <Text variant="small" tone="quiet" numberOfLines={2} grow>
              {joinDetails([shelf, formatDaysLeft(summary, format)])}
            </Text>
            {summary.averageCost ? (
              <Text variant="small" tone="quiet">
                {formatEstimate(
                  format.unitPrice(summary.averageCost, item.unit),
                  summary.isEstimated,
                )}
              </Text>
            ) : null}
          </Stack>
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1, marginRight: space.xs } });
