import { X } from 'lucide-react-native';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Stack } from '@/components/common';
import { FormNumber } from '@/components/form';
import { ItemSelect } from '@/components/stock/ItemSelect';
import { getPositiveQtyRule } from '@/components/stock/quantityRules';
import { ITEM_CATEGORIES } from '@/domain/records/stockFields';
import { useRecord } from '@/hooks/useRecords';
import { space } from '@/theme';
import type { ModelValues } from './modelForm';

interface Props {
  control: Control<ModelValues>;
  index: number;
  /** Undefined for the only component, which cannot be removed. */
  onRemove?(): void;
}

export function ComponentFields({ control, index, onRemove }: Props) {
  const { t } = useTranslation('catalog');
  const { field, fieldState } = useController({
    control,
    name: `components.${index}.itemId`,
    rules: { required: t('form.itemRequired') },
  });
  const item = useRecord('item', field.value);
  const position = index + 1;
  return (
    <Stack row gap="sm" align="flex-start">
      <ItemSelect
        label={t('form.component', { position })}
        categories={ITEM_CATEGORIES}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        grow
      />
      <View style={styles.quantity}>
        <FormNumber
          control={control}
          name={`components.${index}.qty`}
          rule={getPositiveQtyRule(item?.unit ?? 'g')}
          label={t('form.perPiece')}
          aria-label={t('form.perPieceOf', { position })}
          required
        />
      </View>
      {onRemove ? (
        <View style={styles.removeButton}>
          <IconButton icon={X} label={t('form.remove', { position })} onPress={onRemove} />
        </View>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  quantity: { width: 96 },
  removeButton: { marginTop: space.xl, marginHorizontal: -space.sm },
});
