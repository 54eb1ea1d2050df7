import type { TFunction } from 'i18next';
import { Check } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { LIMITS, PLANS, type PlanId } from '@/domain/access/plans';
import { Icon, Stack, Text } from '../common';

function listFeatures(t: TFunction<'plans'>, planId: PlanId): string[] {
  const plan = PLANS[planId];
  const finiteLimits = LIMITS.filter(limit => plan[limit] !== Infinity);
  const features = finiteLimits.map(limit => t(`features.${limit}`, { count: plan[limit] }));
  if (finiteLimits.length === 0) {
    features.push(t('features.unlimited'));
  }
  if (!plan.brandLine) {
    features.push(t('features.noBrandLine'));
  }
  if (plan.sync) {
    features.push(t('features.sync'));
  }
  if (plan.members) {
    features.push(t('features.members'));
  }
  return features;
}

export function PlanFeatures({ plan }: { plan: PlanId }) {
  const { t } = useTranslation('plans');
  return (
    <Stack gap="sm">
      {listFeatures(t, plan).map(feature => (
        <Stack key={feature} row gap="sm" align="flex-start">
          <Icon icon={Check} tone="good" />
          <Text grow>{feature}</Text>
        </Stack>
      ))}
    </Stack>
  );
}
