import { useDeferredValue, useMemo, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { DayField, FormNumber, FormSheet, FormText } from '@/components/form';
import { dayOf } from '@/domain/days';
import { RULES } from '@/domain/numbers/rules';
import type { Unit } from '@/domain/records/calculationFields';
import { correctEntry, type Correction } from '@/domain/stock/corrections';
import type { Entry } from '@/domain/stock/entry';
import { isPurchase } from '@/domain/stock/receipts';
import { useCommit } from '@/hooks/useCommit';
import { useAccess } from '@/hooks/useReplica';
import { ChangePreview } from './ChangePreview';
import { getPositiveQtyRule } from './quantityRules';

interface Props {
  title: string;
  entry: Entry;
  unit: Unit;
  onClose(): void;
}

export function CorrectionSheet({ title, entry, unit, onClose }: Props) {
  const { t } = useTranslation('stock');
  const commit = useCommit();
  const { seeMoney } = useAccess();
  const [initialDay] = useState(dayOf(entry.at));
  const form = useForm<Required<Correction>>({
    defaultValues: {
      qty: entry.qty,
      paid: entry.paid ?? null,
      shipping: entry.shipping ?? null,
      day: initialDay,
      note: entry.note ?? '',
    },
  });
  const { control } = form;
  const { field: dayField } = useController({ control, name: 'day' });
  const [qty, paid, shipping] = useWatch({ control, name: ['qty', 'paid', 'shipping'] });
  const day = dayField.value === initialDay ? undefined : dayField.value;
  const correction = useMemo(
    () => correctEntry(entry.id, { qty: qty ?? entry.qty, paid, shipping, day }),
    [entry.id, entry.qty, qty, paid, shipping, day],
  );
  // The preview replays the item, so it must not delay the keystroke.
  const previewedCorrection = useDeferredValue(correction);

  return (
    <FormSheet
      title={title}
      form={form}
      onSave={(_, changed) => commit(correctEntry(entry.id, changed))}
      onClose={onClose}
    >
      {seeMoney && isPurchase(entry) && (
        <Stack row>
          <FormNumber
            control={control}
            name="paid"
            rule={RULES.money}
            label={t('entry.paid')}
            grow
          />
          <FormNumber
            control={control}
            name="shipping"
            rule={RULES.money}
            label={t('entry.shipping')}
            grow
          />
        </Stack>
      )}
      <Stack row>
        <FormNumber
          control={control}
          name="qty"
          rule={entry.type === 'count' ? RULES[unit] : getPositiveQtyRule(unit)}
          label={t('entry.amount')}
          required
          grow
        />
        <DayField
          label={t('entry.date')}
          value={dayField.value}
          onChange={dayField.onChange}
          noFuture
          grow
        />
      </Stack>
      <FormText control={control} name="note" label={t('entry.note')} />
      {form.formState.isDirty && <ChangePreview action={previewedCorrection} />}
    </FormSheet>
  );
}
