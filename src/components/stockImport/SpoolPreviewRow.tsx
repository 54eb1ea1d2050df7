import { useTranslation } from 'react-i18next';
import type { ImportedSpool } from '@/domain/stockImport/spoolRow';
import { useFormat } from '@/hooks/useFormat';
import { useAccess } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { Card, ListRow, Stack, Swatch, Text } from '../common';

export function SpoolPreviewRow({ spool }: { spool: ImportedSpool }) {
  const { t } = useTranslation('stockImport');
  const format = useFormat();
  const { seeMoney } = useAccess();
  const { item, initialQty, remainingQty, totalPrice, purchaseDay } = spool;
  const details = [item.brand, item.type, purchaseDay ? format.date(purchaseDay) : '', item.shelf];
  return (
    <Card flush>
      <ListRow
        start={<Swatch color={item.color} />}
        title={item.name}
        subtitle={joinDetails(details)}
        end={
          <Stack gap="none" align="flex-end">
            <Text variant="label">
              {t('rows.remaining', {
                remaining: format.number(remainingQty),
                initial: format.quantity(initialQty, item.unit),
              })}
            </Text>
            {seeMoney && (
              <Text variant="small" tone={totalPrice ? 'quiet' : 'warning'}>
                {totalPrice
                  ? format.unitPrice(totalPrice.over(initialQty), item.unit)
                  : t('rows.noPrice')}
              </Text>
            )}
          </Stack>
        }
      />
    </Card>
  );
}
