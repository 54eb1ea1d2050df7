import { useTranslation } from 'react-i18next';
import { Banner, Segmented, Stack, Text } from '@/components/common';
import { resolveEntryTime } from '@/domain/stock/entryTime';
import { getStock } from '@/domain/stock/getStock';
import type { Item } from '@/domain/stock/items';
import { findOpenShortage } from '@/domain/stock/shortages';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';

interface Props {
  item: Item;
  day: string;
  value: boolean;
  onChange(coversShortage: boolean): void;
}

/** Asks whether a shortage before `day` came from the batch being received. */
export function ShortageQuestion({ item, day, value, onChange }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const replica = useReplica();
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
  const selectedOption = value ? 'yes' : 'no';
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
        value={selectedOption}
        onChange={option => onChange(option === 'yes')}
      />
      <Text variant="small" tone="quiet">
        {t(`receive.shortage.${selectedOption}Hint`, details)}
      </Text>
    </Stack>
  );
}
