import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/components/common';
import { FormScreen } from '@/components/form';
import { NewOrderLines } from '@/components/orders/lines/NewOrderLines';
import { OrderDetailsFields, type OrderFormValues } from '@/components/orders/OrderDetailsFields';
import { createOrder, EMPTY_ORDER_DETAILS } from '@/domain/orders/createOrder';
import { useCommit } from '@/hooks/useCommit';
import { useReplica } from '@/hooks/useReplica';
import type { ScreenProps } from '@/navigation/types';

export default function NewOrderScreen({ route }: ScreenProps<'NewOrder'>) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { records, newId } = useReplica();
  const commit = useCommit();
  const [orderId] = useState(newId);
  const initialClient = records.get('client', route.params?.clientId);
  const form = useForm<OrderFormValues>({
    defaultValues: { ...EMPTY_ORDER_DETAILS, clientId: initialClient?.id ?? null, lines: [] },
  });
  const { control } = form;
  const { field: linesField } = useController({ control, name: 'lines' });
  const clientId = useWatch({ control, name: 'clientId' });

  return (
    <FormScreen
      form={form}
      saveLabel={t('new.create')}
      onSave={({ lines = [], ...details }) => commit(createOrder(orderId, details, lines))}
      onSaved={() => navigation.dispatch(StackActions.replace('Order', { id: orderId }))}
    >
      <NewOrderLines
        lines={linesField.value ?? []}
        clientId={clientId}
        onChange={linesField.onChange}
      />
      <Section title={t('details.title')}>
        <Card>
          <OrderDetailsFields control={control} />
        </Card>
      </Section>
    </FormScreen>
  );
}
