import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { FormNumber, FormText } from '@/components/form';
import { RULES } from '@/domain/numbers/rules';
import { CATEGORY_UNITS, type ItemFields } from '@/domain/stock/items';

/** Minimum and shelf, inside a `FormProvider` that holds item fields. */
export function ItemStorageFields() {
  const { t } = useTranslation('stock');
  const { control } = useFormContext<ItemFields>();
  const category = useWatch({ control, name: 'category' });
  return (
    <Stack row>
      <FormNumber
        control={control}
        name="minQty"
        rule={RULES[CATEGORY_UNITS[category]]}
        label={t('itemForm.minimum')}
        hint={t('itemForm.minimumHint')}
        grow
      />
      <FormText control={control} name="shelf" label={t('itemForm.shelf')} grow />
    </Stack>
  );
}
