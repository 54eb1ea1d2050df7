import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Progress, Stack, Text, Touchable } from '@/components/common';
import type { Unit } from '@/domain/records/calculationFields';
import { getLotQtyLeft, getLotValueLeft, type Lot } from '@/domain/stock/queue';
import { getBatchUnitCost } from '@/domain/stock/summary';
import { useFormat } from '@/hooks/useFormat';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { space } from '@/theme';
import { formatEstimate } from './formatEstimate';

interface Props {
  lot: Lot;
  unit: Unit;
  decimalPlaces: number;
  isInUse: boolean;
  onPress(): void;
}

export function BatchRow({ lot, unit, decimalPlaces, isInUse, onPress }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const { batch } = lot;
  const qtyLeft = getLotQtyLeft(lot);
  const remainder = t('item.batchLeft', {
    left: format.quantity(qtyLeft, unit),
    size: format.quantity(batch.size, unit),
  });
  const unitCost = getBatchUnitCost(batch);
  const unitCostText = unitCost
    ? formatEstimate(format.unitPrice(unitCost, unit), batch.estimated)
    : null;

  return (
    <Touchable onPress={onPress} style={styles.row} testID="batch">
      <Stack row gap="sm">
        <Text variant="strong" grow>
          {remainder}
        </Text>
        {seeMoney && (
          <Text variant="strong">
            {formatEstimate(format.money(getLotValueLeft(lot, decimalPlaces)), batch.estimated)}
          </Text>
        )}
      </Stack>
      <View aria-hidden>
        <Progress
          label={remainder}
          share={qtyLeft.over(batch.size).toNumber()}
          tone={isInUse ? undefined : 'quiet'}
        />
      </View>
      <Stack row gap="xs">
        <Text variant="small" tone="quiet" grow>
          {joinDetails([format.date(batch.at), unitCostText])}
        </Text>
        {unitCost !== null && batch.estimated && (
          <Badge label={t('badges.estimate')} tone="warning" />
        )}
        {isInUse && <Badge label={t('badges.inUse')} tone="accent" />}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
