import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Segmented, Stack, Text } from '@/components/common';
import { resolveEntryTime } from '@/domain/stock/entryTime';
import { getStock } from '@/domain/stock/getStock';
import type { Item } from '@/domain/stock/items';
import { findOpenShortage } from '@/domain/stock/shortages';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import type { ReceiveValues } from './receiveForm';

/** Asks whether a shortage before `day` came from the batch being received. */
export function ShortageQuestion({ item, day }: { item: Item; day: string }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const replica = useReplica();
  const { control } = useFormContext<ReceiveValues>();
  const { field } = useController({ control, name: 'coversShortage' });
  const shortage = useRecords(
    records =>
      findOpenShortage(getStock(records, item.id), resolveEntryTime('receipt', day, replica.now())),
    [item.id, day, replica],
  );
  if (!shortage) {
    return null;
  }
  const details = {
    qty: format.quantity(shortage.missingQty, item.unit),
    date: format.date(shortage.firstAt),
  };
  const question = t('receive.shortage.question', details);
  return (
    <Stack gap="sm">
      <Banner tone="warning" message={question} />
      <Segmented
        label={question}
        options={[
          { value: 'no', label: t('receive.shortage.no') },
          { value: 'yes', label: t('receive.shortage.yes') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="small" tone="quiet">
        {t(`receive.shortage.${field.value}Hint`, details)}
      </Text>
    </Stack>
  );
}
