import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClientField } from '@/components/clients/ClientField';
import { Chip, ChipRow } from '@/components/common';
import { DayField, FieldFrame, FormText } from '@/components/form';
import { useTextController } from '@/components/form/useTextController';
import type { OrderDetails } from '@/domain/orders/createOrder';
import type { LineInput } from '@/domain/orders/lines';
import { ORDER_COLORS } from '@/domain/records/orderFields';
import { ColorDot } from './ColorDot';

export interface OrderFormValues extends OrderDetails {
  /** Present only for a new order. */
  lines?: LineInput[];
}

export function OrderDetailsFields({ control }: { control: Control<OrderFormValues> }) {
  const { t } = useTranslation('orders');
  const client = useTextController(
    control,
    'clientId',
    ({ isTextInvalid }) => !isTextInvalid || t('fields.clientNotSelected'),
  );
  const { field: deadline } = useController({ control, name: 'deadline' });
  const { field: selectedColor } = useController({ control, name: 'color' });
  return (
    <>
      <ClientField
        ref={client.field.ref}
        value={client.field.value}
        error={client.error}
        onChange={client.field.onChange}
        onFaulty={client.onFaulty}
      />
      <DayField
        label={t('fields.deadline')}
        value={deadline.value}
        onChange={deadline.onChange}
        onClear={() => deadline.onChange(null)}
      />
      <FieldFrame label={t('fields.color')}>
        <ChipRow wrap label={t('fields.color')}>
          {ORDER_COLORS.map(color => (
            <Chip
              key={color}
              label={t(`color.${color}`)}
              start={<ColorDot color={color} />}
              selected={color === selectedColor.value}
              onPress={() => selectedColor.onChange(color === selectedColor.value ? null : color)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <FormText
        control={control}
        name="notes"
        label={t('fields.notes')}
        hint={t('fields.notesHint')}
        multiline
      />
    </>
  );
}
