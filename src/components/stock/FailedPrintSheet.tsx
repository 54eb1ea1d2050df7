import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumber, FormSheet, FormText } from '@/components/form';
import { showToast } from '@/contexts/overlays';
import { dayOf } from '@/domain/days';
import { exact, type Decimal } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { calculateFailedQty, logFailedPrint } from '@/domain/stock/consumption';
import type { Item } from '@/domain/stock/items';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useReplica } from '@/hooks/useReplica';
import { getPositiveQtyRule } from './quantityRules';
import { ResultBox } from './ResultBox';

const PROGRESS_RULE = { ...RULES.share, positive: true };

interface Values {
  /** In the order of `materials`. */
  plate: { qty: Decimal }[];
  failedAtPct: Decimal;
  note: string;
}

interface Props {
  /** The materials on the plate, with the amount of each if it is known. */
  materials: readonly { item: Item; plateQty?: Decimal }[];
  orderLine?: { orderId: string; lineId: string };
  onClose(): void;
}

export function FailedPrintSheet({ materials, orderLine, onClose }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const replica = useReplica();
  const commitEntries = useLedgerCommit();
  const form = useForm<Values>({
    defaultValues: {
      plate: materials.map(({ plateQty }) => ({ qty: plateQty })),
      failedAtPct: undefined,
      note: '',
    },
  });
  const { control } = form;
  const [plate, failedAtPct] = useWatch({ control, name: ['plate', 'failedAtPct'] });
  const plateDemand = materials.map(({ item }, index) => ({
    item,
    itemId: item.id,
    qty: exact(plate[index]?.qty ?? 0),
  }));
  const wasteRows = plateDemand.map(({ item, qty }) => ({
    label: item.name,
    value: format.quantity(calculateFailedQty(qty, failedAtPct ?? 0), item.unit),
  }));

  async function saveWaste(values: Values) {
    const details = { ...orderLine, note: values.note, day: dayOf(replica.now()) };
    const isSaved = await commitEntries(logFailedPrint(plateDemand, values.failedAtPct, details));
    if (isSaved) {
      showToast({ message: t('failedPrint.saved') });
    }
    return isSaved;
  }

  return (
    <FormSheet title={t('actions.failedPrint')} form={form} onSave={saveWaste} onClose={onClose}>
      <FormNumber
        control={control}
        name="failedAtPct"
        rule={PROGRESS_RULE}
        label={t('failedPrint.failedAt')}
        hint={t('failedPrint.failedAtHint')}
        required
      />
      {materials.map(({ item }, index) => (
        <FormNumber
          key={item.id}
          control={control}
          name={`plate.${index}.qty`}
          rule={getPositiveQtyRule(item.unit)}
          label={t('failedPrint.plate', { name: item.name })}
          required
        />
      ))}
      <FormText control={control} name="note" label={t('entry.note')} />
      <ResultBox
        title={t('failedPrint.waste')}
        rows={wasteRows}
        note={t(orderLine ? 'failedPrint.onOrder' : 'failedPrint.outsideOrder')}
      />
    </FormSheet>
  );
}
