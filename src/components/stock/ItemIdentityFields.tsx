import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { FormText, SelectField } from '@/components/form';
import type { ItemCategory } from '@/domain/records/stockFields';
import { foldText } from '@/domain/search';
import { isMaterial, type ItemFields } from '@/domain/stock/items';
import { useRecords } from '@/hooks/useRecords';
import { ColorField } from './ColorField';

interface Props {
  /** The id that the item has, or will be saved under. */
  itemId: string;
  /** The category field is shown only if there are several. */
  categories: readonly ItemCategory[];
  onCategoryChange?(category: ItemCategory): void;
}

/** Category, name, type, brand and color, inside a `FormProvider` that holds item fields. */
export function ItemIdentityFields({ itemId, categories, onCategoryChange }: Props) {
  const { t } = useTranslation('stock');
  const { control } = useFormContext<ItemFields>();
  const { field: category } = useController({ control, name: 'category' });
  const { field: color } = useController({ control, name: 'color' });
  const name = useWatch({ control, name: 'name' });
  const items = useRecords(records => records.all('item'), []);
  const foldedName = foldText(name.trim());
  const isNameTaken = items.some(item => item.id !== itemId && foldText(item.name) === foldedName);

  function handleCategoryChange(value: ItemCategory) {
    category.onChange(value);
    onCategoryChange?.(value);
  }

  return (
    <>
      {categories.length > 1 && (
        <SelectField
          label={t('itemForm.category')}
          options={categories.map(value => ({ value, label: t(`category.${value}`) }))}
          value={category.value}
          onChange={handleCategoryChange}
        />
      )}
      <FormText
        control={control}
        name="name"
        label={t('itemForm.name')}
        placeholder={t(`itemForm.nameExample.${category.value}`)}
        hint={isNameTaken ? t('itemForm.nameTaken') : undefined}
        required
      />
      {isMaterial(category.value) && (
        <>
          <Stack row>
            <FormText
              control={control}
              name="type"
              label={t('itemForm.type')}
              placeholder={t(
                category.value === 'resin' ? 'itemForm.resinTypes' : 'itemForm.filamentTypes',
              )}
              autoCapitalize={category.value === 'resin' ? 'sentences' : 'characters'}
              autoCorrect={false}
              grow
            />
            <FormText control={control} name="brand" label={t('itemForm.brand')} grow />
          </Stack>
          <ColorField value={color.value} onChange={color.onChange} />
        </>
      )}
    </>
  );
}
