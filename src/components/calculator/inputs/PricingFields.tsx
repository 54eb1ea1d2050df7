import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { RULES } from '@/domain/numbers/rules';
import { useCalculator } from '../calculatorContext';
import { DraftNumberField } from './DraftNumberField';
import { TermField } from './TermField';

export function PricingFields() {
  const { t } = useTranslation('calculator');
  const { editor, quote } = useCalculator();
  const { pricing, discountPct } = quote.input;
  const { mode } = pricing;
  return (
    <Stack row>
      <DraftNumberField
        key={mode}
        grow
        rule={mode === 'markup' ? RULES.markup : RULES.money}
        label={t(`pricing.values.${mode}`)}
        value={pricing.value}
        onChange={value => editor.applyPatch({ pricing: { mode, value } })}
      />
      <TermField
        grow
        name="discountPct"
        rule={RULES.share}
        label={t('pricing.discount')}
        value={discountPct}
      />
    </Stack>
  );
}
