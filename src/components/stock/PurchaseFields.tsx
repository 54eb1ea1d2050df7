import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Segmented, Stack } from '@/components/common';
import { DayField, FormNumber } from '@/components/form';
import { exact, type Decimal, type Exact } from '@/domain/numbers/exact';
import { RULES } from '@/domain/numbers/rules';
import { CATEGORY_UNITS } from '@/domain/stock/items';
import { RESIN_DENSITY } from '@/domain/stock/materials';
import { calculateReceiptQty } from '@/domain/stock/receipts';
import { useFormat } from '@/hooks/useFormat';
import { useAccess } from '@/hooks/useReplica';
import { getPositiveQtyRule } from './quantityRules';
import { getPurchaseDensity, type ReceiveValues } from './receiveForm';
import { ResultBox } from './ResultBox';

/** Returns null while a required field is blank. */
function calculateTotalQty(values: ReceiveValues): Exact | null {
  if (values.packCount === null || values.packSize === null) {
    return null;
  }
  return calculateReceiptQty({ ...values, density: getPurchaseDensity(values) });
}

export function PurchaseFields() {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const { seeMoney } = useAccess();
  const { control } = useFormContext<ReceiveValues>();
  const values = useWatch({ control }) as ReceiveValues;
  const { field: soldBy } = useController({ control, name: 'soldBy' });
  const { field: day } = useController({ control, name: 'day' });
  const unit = CATEGORY_UNITS[values.category];
  const isByWeight = getPurchaseDensity(values) !== null;
  const packUnit = isByWeight ? 'g' : unit;
  const totalQty = calculateTotalQty(values);

  function validateTotalQty(currentValues: ReceiveValues): string | undefined {
    const qty = calculateTotalQty(currentValues);
    if (qty?.isZero()) {
      return t('common:fields.notPositive');
    }
    if (qty && qty.compare(RULES[unit].max) > 0) {
      return t('receive.tooLarge', { max: format.quantity(RULES[unit].max, unit) });
    }
    return undefined;
  }

  function validateUsedQty(usedQty: Decimal, currentValues: ReceiveValues): string | undefined {
    const qty = calculateTotalQty(currentValues);
    return qty && qty.compare(usedQty) <= 0 ? t('receive.nothingLeft') : undefined;
  }

  const results = [];
  const addedQty = totalQty?.minus(values.usedBefore ?? 0);
  if (totalQty && addedQty?.isPositive()) {
    results.push({ label: t('receive.total'), value: format.quantity(addedQty, unit) });
    if (values.paid !== null) {
      const totalCost = exact(values.paid).plus(values.shipping ?? 0);
      const value = format.unitPrice(totalCost.over(totalQty), unit);
      results.push({ label: t('entry.unitCost'), value });
    }
  }

  return (
    <>
      {values.category === 'resin' && (
        <Segmented
          label={t('receive.soldBy')}
          options={[
            { value: 'volume', label: t('receive.byVolume') },
            { value: 'weight', label: t('receive.byWeight') },
          ]}
          value={soldBy.value}
          onChange={soldBy.onChange}
        />
      )}
      <Stack row>
        <FormNumber
          control={control}
          name="packCount"
          rule={RULES.count}
          label={t(`receive.packCount.${unit}`)}
          suffix="×"
          selectTextOnFocus
          required
          grow
        />
        <FormNumber
          control={control}
          name="packSize"
          rule={getPositiveQtyRule(packUnit)}
          label={t(`receive.packSize.${packUnit}`)}
          check={(_, currentValues) => validateTotalQty(currentValues)}
          selectTextOnFocus
          required
          grow
        />
      </Stack>
      {isByWeight && (
        <FormNumber
          control={control}
          name="density"
          rule={RULES.density}
          label={t('itemForm.density')}
          suffix={t('itemForm.densityUnit')}
          placeholder={format.number(RESIN_DENSITY)}
          hint={t('receive.densityHint')}
        />
      )}
      {seeMoney && (
        <Stack row>
          <FormNumber
            control={control}
            name="paid"
            rule={RULES.money}
            label={t('entry.paid')}
            hint={t('receive.paidHint')}
            grow
          />
          <FormNumber
            control={control}
            name="shipping"
            rule={RULES.money}
            label={t('entry.shipping')}
            hint={t('receive.shippingHint')}
            grow
          />
        </Stack>
      )}
      <Stack row>
        <DayField label={t('entry.date')} value={day.value} onChange={day.onChange} noFuture grow />
        <FormNumber
          control={control}
          name="usedBefore"
          rule={RULES[unit]}
          label={t('receive.usedBefore')}
          placeholder={format.number(0)}
          check={validateUsedQty}
          grow
        />
      </Stack>
      <ResultBox rows={results} note={seeMoney ? undefined : t('receive.pricedLater')} />
    </>
  );
}
