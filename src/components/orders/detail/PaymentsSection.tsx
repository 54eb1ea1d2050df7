import { Plus, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, IconButton, ListRow, RowGroup, Section, Text } from '@/components/common';
import { confirm } from '@/contexts/overlays';
import { exact } from '@/domain/numbers/exact';
import { listPayments, removePayment } from '@/domain/orders/payments';
import { calculateOrderTotals } from '@/domain/orders/totals';
import type { Row } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { FigureBlock } from './FigureBlock';
import { PaymentSheet } from './PaymentSheet';

export function PaymentsSection({ order }: { order: Row<'order'> }) {
  const { t } = useTranslation(['orders', 'common']);
  const format = useFormat();
  const { formatStoredAmount } = format;
  const commit = useCommit();
  const [isAdding, setIsAdding] = useState(false);
  const payments = useRecords(records => listPayments(records, order.id), [order.id]);
  const { balance, credited } = useRecords(
    records => calculateOrderTotals(records, order.id),
    [order.id],
  );

  function formatPaymentAmount({ kind, amount }: Row<'payment'>): string {
    return formatStoredAmount(kind === 'refund' ? exact(amount).times(-1) : amount);
  }

  function formatPaymentTitle({ kind, amount }: Row<'payment'>): string {
    return `${t(`payments.kinds.${kind}`)} ${formatStoredAmount(amount)}`;
  }

  async function deletePayment(payment: Row<'payment'>) {
    const isConfirmed = await confirm({
      title: t('payments.deleteTitle', { title: formatPaymentTitle(payment) }),
      message: t('payments.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await commit(removePayment(payment.id));
    }
  }

  return (
    <Section title={t('payments.title')}>
      <RowGroup>
        {payments.map(payment => (
          <ListRow
            key={payment.id}
            title={t(`payments.kinds.${payment.kind}`)}
            subtitle={format.date(payment.at)}
            end={
              <>
                <Text variant="strong">{formatPaymentAmount(payment)}</Text>
                <IconButton
                  icon={Trash2}
                  label={t('payments.delete', { title: formatPaymentTitle(payment) })}
                  onPress={() => deletePayment(payment)}
                />
              </>
            }
          />
        ))}
        <FigureBlock>
          {credited.isPositive() && (
            <FigureRow label={t('payments.credited')} value={formatStoredAmount(credited)} />
          )}
          {balance?.isNegative() ? (
            <FigureRow
              strong
              tone="warning"
              label={t('payments.owedToClient')}
              value={formatStoredAmount(balance.times(-1))}
            />
          ) : (
            <FigureRow
              strong
              testID="balance-due"
              tone={balance?.isZero() ? 'good' : undefined}
              label={t('payments.balance')}
              value={formatStoredAmount(balance)}
            />
          )}
        </FigureBlock>
        <ListRow
          icon={Plus}
          title={t('payments.add')}
          end={null}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      {isAdding && (
        <PaymentSheet order={order} balance={balance} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
