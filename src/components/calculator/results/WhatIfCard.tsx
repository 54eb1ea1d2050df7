import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section, Stack, Text } from '@/components/common';
import { exact, type Exact } from '@/domain/numbers/exact';
import type { Price } from '@/domain/pricing/price';
import { calculateWhatIfPrice, calculateWhatIfRange } from '@/domain/pricing/whatIf';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/joinDetails';
import { usePalette } from '@/theme';
import { useDeferredCalculator } from '../calculatorContext';
import { formatProfit, getProfitTone } from './profitText';
import { WhatIfSlider } from './WhatIfSlider';

/** Previews other prices. The selection is component state and never reaches the draft. */
export function WhatIfCard({ price, cost }: { price: Price; cost: Exact }) {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const markerColor = usePalette().tones.danger.ink;
  const { input } = useDeferredCalculator().quote;
  const [selection, setSelection] = useState<{ pricePct: number; baseKey: string } | null>(null);

  const range = calculateWhatIfRange(price.listUnitPrice, cost, input);
  // A change of the draft's price or cost discards the selection.
  const baseKey = [price.listUnitPrice.toDecimal(), cost.toDecimal(), range.currentPct].join();
  const pricePct = selection?.baseKey === baseKey ? selection.pricePct : range.currentPct;
  const preview = calculateWhatIfPrice(price.listUnitPrice, pricePct, cost, input);

  function describeChange(): string {
    const changePct = exact(pricePct).minus(100);
    if (changePct.isZero()) {
      return t('whatIf.listPrice');
    }
    if (changePct.isPositive()) {
      return t('whatIf.above', { percent: format.percent(changePct) });
    }
    return t('whatIf.below', { percent: format.percent(changePct.times(-1)) });
  }

  function describeUnitPrice({ unitPrice }: Price): string | null {
    return input.quantity > 1 ? format.unitPrice(unitPrice, 'pcs') : null;
  }

  return (
    <Section title={t('whatIf.title')}>
      <Card>
        <View>
          <Stack row wrap justify="space-between" align="baseline">
            <Text variant="title" testID="what-if-total">
              {format.money(preview.total)}
            </Text>
            <Text variant="strong" tone={getProfitTone(preview.profit)} testID="what-if-profit">
              {formatProfit(preview.profit, format)}
            </Text>
          </Stack>
          <Text variant="small" tone="quiet">
            {joinDetails([describeChange(), describeUnitPrice(preview), t('whatIf.previewOnly')])}
          </Text>
        </View>
        <WhatIfSlider
          range={range}
          pricePct={pricePct}
          valueText={describeChange()}
          onChange={selectedPct => setSelection({ pricePct: selectedPct, baseKey })}
        />
        {range.breakEvenPrice ? (
          <Stack row gap="sm">
            <View style={[styles.legendMarker, { backgroundColor: markerColor }]} />
            <Text variant="small" tone="quiet" testID="break-even" grow>
              {joinDetails([
                t('whatIf.breakEven', { price: format.money(range.breakEvenPrice.total) }),
                describeUnitPrice(range.breakEvenPrice),
              ])}
            </Text>
          </Stack>
        ) : null}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  legendMarker: { width: 2, height: 14 },
});
