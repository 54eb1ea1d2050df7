import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { FormText, SelectField } from '@/components/form';
import type { ItemCategory } from '@/domain/records/stockFields';
import { isMaterial, type ItemFields } from '@/domain/stock/items';
import { ColorField } from './ColorField';

interface Props {
  /** The category field is shown only if there are several. */
  categories: readonly ItemCategory[];
  onCategoryChange?(category: ItemCategory): void;
}

/** Category, name, type, brand and color, inside a `FormProvider` that holds item fields. */
export function ItemIdentityFields({ categories, onCategoryChange }: Props) {
  const { t } = useTranslation('stock');
  const { control } = useFormContext<ItemFields>();
  const { field: category } = useController({ control, name: 'category' });
  const { field: color } = useController({ control, name: 'color' });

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
