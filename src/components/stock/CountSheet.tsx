import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Segmented, Stack } from '@/components/common';
import { FormNumber, FormSheet } from '@/components/form';
import { showToast } from '@/contexts/overlays';
import { dayOf } from '@/domain/days';
import { exact, type Decimal, type Exact } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { update } from '@/domain/records/change';
import { calculateNetGrams, logEntry } from '@/domain/stock/consumption';
import { getStock } from '@/domain/stock/getStock';
import type { Item } from '@/domain/stock/items';
import { calculateQtyOnOtherSpools } from '@/domain/stock/receipts';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useRecords } from '@/hooks/useRecords';
import { ResultBox, type ResultRow } from './ResultBox';

interface Values {
  method: 'amount' | 'scale';
  qty: Decimal | null;
  grossGrams: Decimal | null;
  emptySpoolGrams: Decimal | null;
  spoolCount: Decimal | null;
  otherSpoolGrams: Decimal | null;
}

/** Returns null while a required field is blank. */
function calculateWeighedQty({ grossGrams, emptySpoolGrams, spoolCount }: Values): Exact | null {
  if (grossGrams === null || emptySpoolGrams === null || spoolCount === null) {
    return null;
  }
  return calculateNetGrams(grossGrams, emptySpoolGrams, spoolCount);
}

/** Returns null while the fields of the selected method are incomplete or invalid. */
function calculateCountedQty(values: Values): Exact | null {
  if (values.method === 'amount') {
    return values.qty === null ? null : exact(values.qty);
  }
  const weighedQty = calculateWeighedQty(values);
  if (!weighedQty || weighedQty.isNegative()) {
    return null;
  }
  return weighedQty.plus(values.otherSpoolGrams ?? 0);
}

export function CountSheet({ item, onClose }: { item: Item; onClose(): void }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const commitEntries = useLedgerCommit();
  const stock = useRecords(records => getStock(records, item.id), [item.id]);
  const form = useForm<Values>({
    defaultValues: {
      method: 'amount',
      qty: null,
      grossGrams: null,
      emptySpoolGrams: item.emptySpoolGrams,
      spoolCount: '1',
      otherSpoolGrams: calculateQtyOnOtherSpools(stock).toDecimal(),
    },
  });
  const { control } = form;
  const { field: method } = useController({ control, name: 'method' });
  const countedQty = calculateCountedQty(useWatch({ control }) as Values);
  const formatQty = (qty: Exact) => format.quantity(qty, item.unit);

  const rows: ResultRow[] = [{ label: t('count.expected'), value: formatQty(stock.qtyLeft) }];
  if (countedQty) {
    rows.push({ label: t('count.counted'), value: formatQty(countedQty) });
    const gain = countedQty.minus(stock.qtyLeft);
    if (gain.isPositive()) {
      rows.push({ label: t('count.gain'), value: formatQty(gain), tone: 'good' });
    } else if (gain.isNegative()) {
      rows.push({ label: t('count.loss'), value: formatQty(gain.times(-1)), tone: 'danger' });
    }
  }

  async function saveCount(_: Values, { emptySpoolGrams }: Partial<Values>) {
    if (!countedQty) {
      return false;
    }
    const count = { type: 'count', itemId: item.id, qty: countedQty.toDecimal() } as const;
    const isSaved = await commitEntries(context => [
      update('item', item.id, emptySpoolGrams ? { emptySpoolGrams } : {}),
      ...logEntry({ ...count, day: dayOf(context.now) })(context),
    ]);
    if (isSaved) {
      showToast({ message: t('count.saved', { name: item.name, qty: formatQty(countedQty) }) });
    }
    return isSaved;
  }

  return (
    <FormSheet
      title={t('count.title', { name: item.name })}
      form={form}
      onSave={saveCount}
      onClose={onClose}
    >
      {item.category === 'filament' && (
        <Segmented
          label={t('count.method')}
          options={[
            { value: 'amount', label: t('count.byAmount') },
            { value: 'scale', label: t('count.byScale') },
          ]}
          value={method.value}
          onChange={method.onChange}
        />
      )}
      {method.value === 'amount' ? (
        <FormNumber
          control={control}
          name="qty"
          rule={RULES[item.unit]}
          label={t('count.found')}
          hint={t('count.foundHint')}
          required
        />
      ) : (
        <>
          <FormNumber
            control={control}
            name="grossGrams"
            rule={RULES.g}
            label={t('count.gross')}
            check={(_, values) =>
              calculateWeighedQty(values)?.isNegative() ? t('count.belowTare') : undefined
            }
            required
          />
          <Stack row>
            <FormNumber
              control={control}
              name="emptySpoolGrams"
              rule={RULES.g}
              label={t('itemForm.emptySpool')}
              required
              grow
            />
            <FormNumber
              control={control}
              name="spoolCount"
              rule={RULES.count}
              label={t('count.spoolCount')}
              suffix="×"
              required
              grow
            />
          </Stack>
          <FormNumber
            control={control}
            name="otherSpoolGrams"
            rule={RULES.g}
            label={t('count.otherSpools')}
            hint={t('count.otherSpoolsHint')}
          />
        </>
      )}
      <ResultBox rows={rows} />
    </FormSheet>
  );
}
