import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTextController } from '@/components/form/useTextController';
import { exact } from '@/domain/numbers/exact';
import { TaxField } from '../TaxField';
import type { PricingValues } from './pricingForm';

export function DefaultTaxField({ control }: { control: Control<PricingValues> }) {
  const { t } = useTranslation('calculator');
  const { field, error, onFaulty } = useTextController(
    control,
    'tax',
    ({ isTextInvalid, value }) => {
      const isNothingKept = value.kind === 'share' && exact(value.pct).compare(100) >= 0;
      return isNothingKept ? t('fees.nothingKept') : !isTextInvalid;
    },
  );
  return (
    <TaxField
      ref={field.ref}
      value={field.value}
      error={error}
      onChange={field.onChange}
      onFaulty={onFaulty}
    />
  );
}
