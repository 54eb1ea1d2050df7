import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Segmented, Stack, Text } from '@/components/common';
import { DayField, FormNumber, FormSheet, FormText } from '@/components/form';
import { showToast } from '@/contexts/overlays';
import { dayOf } from '@/domain/days';
import type { Decimal } from '@/domain/numbers/exact';
import { logEntry } from '@/domain/stock/consumption';
import { getStock } from '@/domain/stock/getStock';
import type { Item } from '@/domain/stock/items';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import { LaterCountNotice } from './LaterCountNotice';
import { getPositiveQtyRule } from './quantityRules';

interface Values {
  type: 'use' | 'waste';
  qty: Decimal;
  day: string;
  note: string;
}

interface Props {
  item: Item;
  /** Adds the entry to this order's actual cost, on top of its deductions. */
  orderId?: string;
  onClose(): void;
}

export function LogUseSheet({ item, orderId, onClose }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const commitEntries = useLedgerCommit();
  const qtyLeft = useRecords(records => getStock(records, item.id).qtyLeft, [item.id]);
  const today = dayOf(useReplica().now());
  const form = useForm<Values>({
    defaultValues: { type: 'use', qty: undefined, day: today, note: '' },
  });
  const { control } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { field: day } = useController({ control, name: 'day' });

  async function saveEntry(values: Values) {
    const isSaved = await commitEntries(logEntry({ ...values, itemId: item.id, orderId }));
    if (isSaved) {
      const qty = format.quantity(values.qty, item.unit);
      showToast({ message: t('use.saved', { qty, name: item.name }) });
    }
    return isSaved;
  }

  return (
    <FormSheet
      title={t('use.title', { name: item.name })}
      form={form}
      onSave={saveEntry}
      onClose={onClose}
    >
      {orderId ? <Text tone="quiet">{t('use.extraHint')}</Text> : null}
      <Segmented
        label={t('use.kind')}
        options={[
          { value: 'use', label: t('use.used') },
          { value: 'waste', label: t('use.wasted') },
        ]}
        value={type.value}
        onChange={type.onChange}
      />
      <Stack row>
        <FormNumber
          control={control}
          name="qty"
          rule={getPositiveQtyRule(item.unit)}
          label={t('entry.amount')}
          hint={t('use.inStock', { qty: format.quantity(qtyLeft, item.unit) })}
          required
          grow
        />
        <DayField label={t('entry.date')} value={day.value} onChange={day.onChange} noFuture grow />
      </Stack>
      <FormText control={control} name="note" label={t('entry.note')} />
      <LaterCountNotice itemId={item.id} type={type.value} day={day.value} />
    </FormSheet>
  );
}
