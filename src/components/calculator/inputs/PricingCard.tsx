import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Segmented, Stack } from '@/components/common';
import { RULES } from '@/domain/numbers/rules';
import { buildPricingModePatch } from '@/domain/pricing/edits';
import { PRICING_MODES, type Pricing } from '@/domain/records/calculationFields';
import { useCalculator } from '../calculatorContext';
import { DraftNumberField } from './DraftNumberField';
import { KeepProfitBanner } from './KeepProfitBanner';
import { TermField } from './TermField';

export function PricingCard() {
  const { t } = useTranslation('calculator');
  const { editor, calculation, quote } = useCalculator();
  const { pricing, discountPct } = quote.input;
  const { mode } = pricing;
  // Restores the value of a mode when the user switches back to it.
  const previousPricings = useRef(new Map<Pricing['mode'], Pricing>());

  useEffect(() => {
    if (calculation.pricing?.value != null) {
      previousPricings.current.set(calculation.pricing.mode, calculation.pricing);
    }
  }, [calculation.pricing]);

  function switchMode(nextMode: Pricing['mode']) {
    if (nextMode === mode) {
      return;
    }
    const previousPricing = previousPricings.current.get(nextMode);
    editor.applyPatch(
      previousPricing ? { pricing: previousPricing } : buildPricingModePatch(nextMode, quote.price),
    );
  }

  return (
    <Card>
      <Segmented
        label={t('pricing.mode')}
        options={PRICING_MODES.map(value => ({ value, label: t(`pricing.modes.${value}`) }))}
        value={mode}
        onChange={switchMode}
      />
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
      <KeepProfitBanner />
    </Card>
  );
}
