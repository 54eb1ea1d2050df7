import { useState } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form';
import { showToast } from '@/contexts/overlays';
import { dayOf } from '@/domain/days';
import { create, update, type Change } from '@/domain/records/change';
import type { ItemCategory } from '@/domain/records/stockFields';
import { getStock } from '@/domain/stock/getStock';
import { buildItemFields, CATEGORY_UNITS, type ItemFields } from '@/domain/stock/items';
import {
  calculateReceiptQty,
  DEFAULT_PACK_SIZES,
  findLastPackSize,
  receiveStock,
} from '@/domain/stock/receipts';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useRecord } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import { ItemIdentityFields } from './ItemIdentityFields';
import { ItemStorageFields } from './ItemStorageFields';
import { LaterCountNotice } from './LaterCountNotice';
import { PurchaseFields } from './PurchaseFields';
import { getPurchaseDensity, type ReceiveValues } from './receiveForm';
import { ShortageQuestion } from './ShortageQuestion';

interface Props {
  /** Without it, the sheet adds a new item together with its first batch. */
  itemId?: string;
  /** Item fields apply to a new item only. `packSize` is the net amount of one spool or pack. */
  prefill?: Partial<ItemFields> &
    Partial<Pick<ReceiveValues, 'packSize' | 'packCount' | 'usedBefore'>>;
  /** The categories that a new item may have. Defaults to that of `prefill`, or filament. */
  categories?: readonly ItemCategory[];
  onSaved?(itemId: string): void;
  onClose(): void;
}

export function ReceiveSheet({ itemId, prefill = {}, categories = [], onSaved, onClose }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const replica = useReplica();
  const commitEntries = useLedgerCommit();
  const item = useRecord('item', itemId);
  const [targetId] = useState(() => item?.id ?? replica.newId());

  function buildDefaultValues(): ReceiveValues {
    const source = item ?? prefill;
    const fields = buildItemFields(source.category ?? categories[0] ?? 'filament', source);
    const lastPackSize = findLastPackSize(getStock(replica.records, targetId));
    return {
      ...fields,
      packCount: prefill.packCount ?? '1',
      packSize: prefill.packSize ?? lastPackSize ?? DEFAULT_PACK_SIZES[fields.unit],
      soldBy: 'volume',
      usedBefore: prefill.usedBefore ?? null,
      paid: null,
      shipping: null,
      day: dayOf(replica.now()),
      coversShortage: false,
    };
  }

  const [defaultValues] = useState(buildDefaultValues);
  const form = useForm({ defaultValues });
  const day = useWatch({ control: form.control, name: 'day' });
  const { field: coversShortage } = useController({
    control: form.control,
    name: 'coversShortage',
  });

  function handleCategoryChange(category: ItemCategory) {
    const unit = CATEGORY_UNITS[category];
    if (unit !== form.getValues('unit')) {
      form.setValue('unit', unit);
      form.setValue('packSize', DEFAULT_PACK_SIZES[unit]);
    }
  }

  function buildItemChanges(values: ReceiveValues, changed: Partial<ReceiveValues>): Change[] {
    if (!item) {
      return [create('item', targetId, buildItemFields(values.category, values))];
    }
    return changed.density ? [update('item', targetId, { density: changed.density })] : [];
  }

  async function saveReceipt(values: ReceiveValues, changed: Partial<ReceiveValues>) {
    const purchase = {
      ...values,
      itemId: targetId,
      density: getPurchaseDensity(values),
    };
    const isSaved = await commitEntries(context => [
      ...buildItemChanges(values, changed),
      ...receiveStock(purchase)(context),
    ]);
    if (isSaved) {
      const addedQty = calculateReceiptQty(purchase).minus(values.usedBefore ?? 0);
      const qty = format.quantity(addedQty, values.unit);
      showToast({ message: t('receive.saved', { qty, name: values.name.trim() }) });
      onSaved?.(targetId);
    }
    return isSaved;
  }

  return (
    <FormProvider {...form}>
      <FormSheet
        title={item ? t('receive.title', { name: item.name }) : t('itemForm.newTitle')}
        form={form}
        onSave={saveReceipt}
        onClose={onClose}
      >
        {item ? (
          <ShortageQuestion
            item={item}
            day={day}
            value={coversShortage.value}
            onChange={coversShortage.onChange}
          />
        ) : (
          <ItemIdentityFields
            itemId={targetId}
            categories={categories}
            onCategoryChange={handleCategoryChange}
          />
        )}
        <PurchaseFields />
        {item ? (
          <LaterCountNotice itemId={item.id} type="receipt" day={day} />
        ) : (
          <ItemStorageFields />
        )}
      </FormSheet>
    </FormProvider>
  );
}
