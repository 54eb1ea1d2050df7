import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/common';
import { buildPricingModePatch } from '@/domain/pricing/edits';
import { buildQuote } from '@/domain/pricing/quote';
import { PRICING_MODES, type Pricing } from '@/domain/records/calculationFields';
import { useDraftValue, useEditorState } from '../calculatorContext';

export function PricingModeSwitch() {
  const { t } = useTranslation('calculator');
  const { editor, canSeeMoney } = useEditorState();
  const pricing = useDraftValue(calculation => calculation.pricing);
  const mode = pricing?.mode ?? 'markup';
  // Restores the value of a mode when the user switches back to it.
  const previousPricings = useRef(new Map<Pricing['mode'], Pricing>());

  useEffect(() => {
    if (pricing && pricing.value !== null) {
      previousPricings.current.set(pricing.mode, pricing);
    }
  }, [pricing]);

  function switchMode(nextMode: Pricing['mode']) {
    if (nextMode === mode) {
      return;
    }
    const previousPricing = previousPricings.current.get(nextMode);
    if (previousPricing) {
      editor.applyPatch({ pricing: previousPricing });
      return;
    }
    const { price } = buildQuote(editor.replica.records, editor.calculation, canSeeMoney);
    editor.applyPatch(buildPricingModePatch(nextMode, price));
  }

  return (
    <Segmented
      label={t('pricing.mode')}
      options={PRICING_MODES.map(value => ({ value, label: t(`pricing.modes.${value}`) }))}
      value={mode}
      onChange={switchMode}
    />
  );
}
