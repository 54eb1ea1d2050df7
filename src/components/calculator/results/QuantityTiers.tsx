import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Section, Stack, Text } from '@/components/common';
import { calculateQuantityTiers } from '@/domain/pricing/metrics';
import { useFormat } from '@/hooks/useFormat';
import { useCalculator } from '../calculatorContext';
import { formatProfit } from './profitText';

export function QuantityTiers() {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { input } = useCalculator().quote;
  const tiers = calculateQuantityTiers(input);
  const firstEstimatedTier = tiers.find(tier => tier.isEstimated);

  return (
    <Section title={t('tiers.title')}>
      <Card>
        {tiers.map(({ quantity, price }) => (
          <Stack key={quantity} row>
            <Text>{format.quantity(quantity, 'pcs')}</Text>
            <Text
              variant="small"
              tone={price?.profit?.isNegative() ? 'danger' : 'quiet'}
              align="right"
              grow
            >
              {formatProfit(price?.profit ?? null, format)}
            </Text>
            <Text variant="strong" align="right" testID={`tier-${quantity}`} style={styles.price}>
              {format.unitPrice(price?.unitPrice, 'pcs')}
            </Text>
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

const styles = StyleSheet.create({ price: { minWidth: '35%', maxWidth: '45%' } });
