import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { FormSheet } from '@/components/form';
import { editOrderDetails } from '@/domain/orders/editOrder';
import type { Row } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { OrderDetailsFields, type OrderFormValues } from '../OrderDetailsFields';

export function EditOrderSheet({ order, onClose }: { order: Row<'order'>; onClose(): void }) {
  const { t } = useTranslation('orders');
  const commit = useCommit();
  const { id, clientId, deadline, color, notes } = order;
  const form = useForm<OrderFormValues>({ defaultValues: { clientId, deadline, color, notes } });
  const selectedClientId = useWatch({ control: form.control, name: 'clientId' });
  const hasPrices = useRecords(
    records => records.where('orderLine', 'orderId', id).some(line => line.price),
    [id],
  );
  return (
    <FormSheet
      title={t('details.edit')}
      form={form}
      onSave={(_, changedDetails) => commit(editOrderDetails(id, changedDetails))}
      onClose={onClose}
    >
      <OrderDetailsFields control={form.control} />
      {hasPrices && selectedClientId !== clientId && <Banner message={t('details.pricesStay')} />}
    </FormSheet>
  );
}
