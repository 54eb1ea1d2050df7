import { useForm } from 'react-hook-form';
import { FormNumber, FormSheet } from '@/components/form';
import type { Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import type { Change } from '@/domain/records/change';
import { useCommit } from '@/hooks/useCommit';

interface Props {
  title: string;
  label: string;
  hint: string;
  buildChanges(amount: Decimal | null): Change[];
  onClose(): void;
}

/** Asks for one money amount and saves it with `buildChanges`. */
export function AmountSheet({ title, label, hint, buildChanges, onClose }: Props) {
  const commit = useCommit();
  const form = useForm<{ amount: Decimal | null }>({ defaultValues: { amount: null } });
  return (
    <FormSheet
      title={title}
      form={form}
      onSave={({ amount }) => commit(() => buildChanges(amount))}
      onClose={onClose}
    >
      <FormNumber
        control={form.control}
        name="amount"
        rule={RULES.money}
        label={label}
        hint={hint}
        required
        autoFocus
      />
    </FormSheet>
  );
}
