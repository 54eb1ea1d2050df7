import { useTranslation } from 'react-i18next';
import { Card, Section, Stack, Text } from '@/components/common';
import { calculateQuantityTiers } from '@/domain/pricing/metrics';
import { useFormat } from '@/hooks/useFormat';
import { useDeferredCalculator } from '../calculatorContext';
import { formatProfit } from './profitText';

export function QuantityTiers() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { input } = useDeferredCalculator().quote;
  const tiers = calculateQuantityTiers(input);
  const firstEstimatedTier = tiers.find(tier => tier.isEstimated);

  return (
    <Section title={t('tiers.title')}>
      <Card>
        {tiers.map(({ quantity, price }) => (
          <Stack key={quantity} row align="flex-start">
            <Text grow>{format.quantity(quantity, 'pcs')}</Text>
            <Stack gap="none" align="flex-end">
              <Text variant="strong" testID={`tier-${quantity}`}>
                {format.unitPrice(price?.unitPrice, 'pcs')}
              </Text>
              <Text variant="small" tone={price?.profit?.isNegative() ? 'danger' : 'quiet'}>
                {formatProfit(price?.profit ?? null, format)}
              </Text>
            </Stack>
          </Stack>
        ))}
        {firstEstimatedTier ? (
          <Text variant="small" tone="quiet">
            {t('tiers.estimated', {
              quantity: format.quantity(firstEstimatedTier.quantity, 'pcs'),
            })}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}
