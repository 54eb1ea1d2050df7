import { useRef } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { exact } from '@/domain/numbers/exact';
import type { Tax } from '@/domain/records/calculationFields';
import { TaxField } from '../TaxField';
import type { PricingValues } from './pricingForm';

export function DefaultTaxField({ control }: { control: Control<PricingValues> }) {
  const { t } = useTranslation('calculator');
  const isTextInvalid = useRef(false);

  function validateTax({ kind, pct }: Tax): boolean | string {
    if (kind === 'share' && exact(pct).compare(100) >= 0) {
      return t('fees.nothingKept');
    }
    return !isTextInvalid.current;
  }

  const { field, fieldState } = useController({
    control,
    name: 'tax',
    rules: { validate: validateTax },
  });
  return (
    <TaxField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onFaulty={isInvalid => {
        isTextInvalid.current = isInvalid;
      }}
    />
  );
}
