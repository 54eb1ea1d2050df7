import { useTranslation } from 'react-i18next';
import { Card, ListRow, Stack, Text } from '@/components/common';
import type { ShoppingRow } from '@/domain/stock/shoppingList';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/joinDetails';
import { formatDaysLeft } from './formatDaysLeft';
import { formatEstimate } from './formatEstimate';
import { ItemIcon } from './ItemIcon';
import { formatSuggestedAmount } from './shoppingText';

export function ShoppingCard({ row, onPress }: { row: ShoppingRow; onPress(): void }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { item, qtyLeft, estimatedCost } = row;
  const remainder = qtyLeft.isZero()
    ? null
    : t('shopping.left', { qty: format.quantity(qtyLeft, item.unit) });
  return (
    <Card flush testID="shopping-row">
      <ListRow
        start={<ItemIcon item={item} />}
        title={item.name}
        subtitle={joinDetails([remainder, formatDaysLeft(row, format)])}
        onPress={onPress}
        end={
          <Stack gap="none" align="flex-end">
            <Text variant="strong" tone="accent">
              {formatSuggestedAmount(row, format)}
            </Text>
            {estimatedCost ? (
              <Text variant="small" tone="quiet">
                {formatEstimate(format.money(estimatedCost), true)}
              </Text>
            ) : null}
          </Stack>
        }
      />
    </Card>
  );
}
