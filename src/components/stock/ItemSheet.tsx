import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { FormNumber, FormSheet } from '@/components/form';
import { RULES } from '@/domain/numbers/rules';
import { create, update } from '@/domain/records/change';
import { ITEM_CATEGORIES, type ItemCategory } from '@/domain/records/stockFields';
import { buildItemFields, isMaterial, type Item, type ItemFields } from '@/domain/stock/items';
import { getDefaultDensity, RESIN_DENSITY } from '@/domain/stock/materials';
import { trimTexts } from '@/domain/trimTexts';
import { useCommit } from '@/hooks/useCommit';
import { useFormat } from '@/hooks/useFormat';
import { useReplica } from '@/hooks/useReplica';
import { ItemIdentityFields } from './ItemIdentityFields';
import { ItemStorageFields } from './ItemStorageFields';

interface Props {
  /** The item to edit. Without it, the sheet adds an item that has no stock yet. */
  item?: Item;
  category: ItemCategory;
  onAdded?(itemId: string): void;
  onClose(): void;
}

export function ItemSheet({ item, category: initialCategory, onAdded, onClose }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const commit = useCommit();
  const form = useForm<ItemFields>({ defaultValues: buildItemFields(initialCategory, item) });
  const { control } = form;
  const [category, type] = useWatch({ control, name: ['category', 'type'] });
  const { newId } = useReplica();
  const [itemId] = useState(() => item?.id ?? newId());

  async function saveItem(values: ItemFields, changed: Partial<ItemFields>) {
    if (item) {
      return commit(() => [update('item', item.id, trimTexts(changed))]);
    }
    const fields = buildItemFields(category, values);
    const isSaved = await commit(() => [create('item', itemId, fields)]);
    if (isSaved) {
      onAdded?.(itemId);
    }
    return isSaved;
  }

  return (
    <FormProvider {...form}>
      <FormSheet
        title={t(item ? 'itemForm.editTitle' : 'itemForm.newTitle')}
        form={form}
        onSave={saveItem}
        onClose={onClose}
      >
        <ItemIdentityFields itemId={itemId} categories={item ? [item.category] : ITEM_CATEGORIES} />
        <ItemStorageFields />
        {isMaterial(category) && (
          <Stack row>
            <FormNumber
              control={control}
              name="density"
              rule={RULES.density}
              label={t('itemForm.density')}
              suffix={t('itemForm.densityUnit')}
              placeholder={format.number(
                category === 'resin' ? RESIN_DENSITY : getDefaultDensity(type),
              )}
              grow
            />
            {category === 'filament' && (
              <FormNumber
                control={control}
                name="emptySpoolGrams"
                rule={RULES.g}
                label={t('itemForm.emptySpool')}
                grow
              />
            )}
          </Stack>
        )}
      </FormSheet>
    </FormProvider>
  );
}
