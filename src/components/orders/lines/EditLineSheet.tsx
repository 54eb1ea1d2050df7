import { Trash2 } from 'lucide-react-native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/common';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import { confirm } from '@/contexts/overlays';
import { RULES } from '@/domain/numbers/rules';
import { editOrderLine, removeOrderLine, type LineEdit } from '@/domain/orders/editOrder';
import { calculateManualPrice } from '@/domain/orders/lines';
import type { Row } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { formatLineTitle } from '@/i18n/orderText';
import { PricePreview } from './PricePreview';

interface Props {
  line: Row<'orderLine'>;
  clientId: string | null;
  onClose(): void;
}

export function EditLineSheet({ line, clientId, onClose }: Props) {
  const { t } = useTranslation('orders');
  const { seeMoney } = useAccess();
  const commit = useCommit();
  const form = useForm<LineEdit>({ defaultValues: { name: line.name, listUnitPrice: null } });
  const { control } = form;
  const listUnitPrice = useWatch({ control, name: 'listUnitPrice' });
  const typedPrice = useRecords(
    records =>
      listUnitPrice === null ? null : calculateManualPrice(records, line, clientId, listUnitPrice),
    [line, clientId, listUnitPrice],
  );
  const price = line.price ?? typedPrice;

  async function removeLine() {
    const isConfirmed = await confirm({
      title: t('lines.removeTitle', { title: formatLineTitle(line) }),
      message: t('lines.removeMessage'),
      confirmLabel: t('lines.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed && (await commit(removeOrderLine(line.id)))) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={formatLineTitle(line)}
      form={form}
      onSave={values => commit(editOrderLine(line.id, values))}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="name"
        label={t('lines.name')}
        placeholder={t('lines.untitled')}
      />
      {seeMoney && !line.price && (
        <FormNumber
          control={control}
          name="listUnitPrice"
          rule={RULES.money}
          label={t('lines.unitPrice')}
        />
      )}
      {price && <PricePreview price={price} quantity={line.job.quantity} />}
      {line.price && (
        <Text variant="small" tone="quiet">
          {t('lines.priceIsFixed')}
        </Text>
      )}
      <Button variant="danger" icon={Trash2} label={t('lines.remove')} onPress={removeLine} />
    </FormSheet>
  );
}
