import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Segmented, Stack } from '@/components/common';
import { DayField, FormNumber, FormSheet } from '@/components/form';
import { dayOf } from '@/domain/days';
import type { Decimal, Exact } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { addPayment, findPaymentError, type PaymentInput } from '@/domain/orders/payments';
import type { Row } from '@/domain/records/kinds';
import { PAYMENT_KINDS, type PaymentKind } from '@/domain/records/orderFields';
import { useCommit } from '@/hooks/useCommit';
import { useFormat } from '@/hooks/useFormat';
import { useReplica } from '@/hooks/useReplica';

interface Props {
  order: Row<'order'>;
  balance: Exact | null;
  onClose(): void;
}

type PaymentValues = Omit<PaymentInput, 'amount'> & { amount: Decimal | null };

function getDefaultKind({ status }: Row<'order'>, balance: Exact | null): PaymentKind {
  if (balance?.isNegative()) {
    return 'refund';
  }
  return status === 'new' || status === 'quoted' ? 'advance' : 'payment';
}

/** Returns the amount of `kind` that brings `balance` to zero, or null if there is none. */
function getSettlingAmount(kind: PaymentKind, balance: Exact | null): Exact | null {
  if (balance === null || kind === 'tip') {
    return null;
  }
  const amount = kind === 'refund' ? balance.times(-1) : balance;
  return amount.isPositive() ? amount : null;
}

export function PaymentSheet({ order, balance, onClose }: Props) {
  const { t } = useTranslation('orders');
  const replica = useReplica();
  const format = useFormat();
  const commit = useCommit();
  const form = useForm<PaymentValues>({
    defaultValues: {
      kind: getDefaultKind(order, balance),
      amount: null,
      day: dayOf(replica.now()),
    },
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: dayField } = useController({ control, name: 'day' });
  const settlingAmount = getSettlingAmount(kindField.value, balance);

  function validateAmount(amount: Decimal, { kind }: PaymentValues) {
    const error = findPaymentError(replica.records, order.id, { kind, amount });
    return error ? t(`errors.${error}`) : undefined;
  }

  function fillAmount(amount: Exact) {
    form.setValue('amount', amount.toDecimal(), { shouldDirty: true, shouldValidate: true });
  }

  async function savePayment({ kind, amount, day }: PaymentValues) {
    return amount === null ? false : commit(addPayment(order.id, { kind, amount, day }));
  }

  return (
    <FormSheet title={t('payments.add')} form={form} onSave={savePayment} onClose={onClose}>
      <Segmented
        label={t('payments.kind')}
        options={PAYMENT_KINDS.map(kind => ({ value: kind, label: t(`payments.kinds.${kind}`) }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      <FormNumber
        control={control}
        name="amount"
        rule={RULES.money}
        label={t('payments.amount')}
        hint={t(`payments.hints.${kindField.value}`)}
        check={validateAmount}
        required
      />
      {settlingAmount && (
        <Stack row>
          <Chip
            role="button"
            label={t('payments.fullBalance', { amount: format.formatStoredAmount(settlingAmount) })}
            onPress={() => fillAmount(settlingAmount)}
          />
        </Stack>
      )}
      <DayField
        label={t('payments.date')}
        value={dayField.value}
        onChange={dayField.onChange}
        noFuture
      />
    </FormSheet>
  );
}
