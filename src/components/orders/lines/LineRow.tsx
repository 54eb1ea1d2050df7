import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Stack, Text } from '@/components/common';
import { exact } from '@/domain/numbers/exact';
import type { FrozenLine } from '@/domain/orders/lines';
import { materialNeeds, runsOf } from '@/domain/pricing/jobSize';
import type { Job, QuotedPrice } from '@/domain/records/calculationFields';
import { useFormat } from '@/hooks/useFormat';
import { useAccess } from '@/hooks/useReplica';
import type { Format } from '@/i18n/format';
import { joinDetails } from '@/i18n/joinDetails';
import { formatLineTitle } from '@/i18n/orderText';

interface Props {
  line: FrozenLine;
  isMovedToStock?: boolean;
  /** A control after the price, for a row without `onPress`. */
  action?: ReactNode;
  onPress?(): void;
}

/** Lists the materials and machine time of the whole job. */
function formatJobSummary(job: Job, format: Format): string {
  const materials = [...materialNeeds(job)].flatMap(([itemId, qty]) => {
    const material = job.materials.find(line => line.itemId === itemId);
    return material ? `${material.name} ${format.quantity(qty, material.unit)}` : [];
  });
  const machines = job.machines.map(
    ({ name, seconds }) => `${name} ${format.duration(runsOf(job).times(seconds))}`,
  );
  return joinDetails([...materials, ...machines]);
}

export function LineRow({ line, isMovedToStock, action, onPress }: Props) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const { seeMoney } = useAccess();

  function formatSubtitle(): string {
    if (isMovedToStock) {
      return t('lines.movedToStock');
    }
    return line.soldFromStock ? t('lines.fromStock') : formatJobSummary(line.job, format);
  }

  function renderPrice(price: QuotedPrice | null | undefined) {
    if (!price) {
      return <Badge label={t('lines.noPrice')} tone="warning" />;
    }
    return (
      <Stack gap="none" align="flex-end">
        <Text variant="strong">{format.formatStoredAmount(price.subtotal)}</Text>
        {price.listUnitPrice !== price.unitPrice && (
          <Text variant="small" tone="quiet" struck>
            {format.formatStoredAmount(exact(price.listUnitPrice).times(line.job.quantity))}
          </Text>
        )}
      </Stack>
    );
  }

  return (
    <ListRow
      title={formatLineTitle(line)}
      subtitle={formatSubtitle()}
      onPress={onPress}
      end={
        <>
          {seeMoney && !isMovedToStock && renderPrice(line.price)}
          {action}
        </>
      }
    />
  );
}
