import { useTranslation } from 'react-i18next';
import { useCalculator } from '../calculatorContext';
import { TaxField } from '../TaxField';
import { useFieldValidity } from './useFieldValidity';

export function DraftTaxField({ error }: { error: string | undefined }) {
  const { t } = useTranslation('calculator');
  const { editor, quote } = useCalculator();
  const validityProps = useFieldValidity(t('tax.rate'));
  return (
    <TaxField
      {...validityProps}
      keepsTextOnFocus
      error={error}
      value={quote.input.tax}
      onChange={tax => editor.applyPatch({ tax })}
    />
  );
}
