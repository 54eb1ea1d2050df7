import { useTranslation } from 'react-i18next';
import type { PlanId } from '@/domain/access/plans';
import { comparePlans } from '@/domain/team/subscriptions';
import { usePlan } from '@/hooks/useReplica';
import { Badge, Button, Card, Stack, Text } from '../common';
import { PlanFeatures } from './PlanFeatures';

export function PlanCard({ plan, onSelect }: { plan: PlanId; onSelect?(): unknown }) {
  const { t } = useTranslation('plans');
  const currentPlan = usePlan();
  const isCurrent = plan === currentPlan;
  const isNextTier = comparePlans(plan, currentPlan) === 1;
  const name = t(`${plan}.name`);
  return (
    <Card tone={isCurrent ? 'accent' : undefined}>
      <Stack row align="flex-start">
        <Stack gap="none" grow>
          <Text role="heading" aria-level={3} variant="heading">
            {name}
          </Text>
          <Text variant="small" tone="quiet">
            {t(`${plan}.summary`)}
          </Text>
        </Stack>
        {isCurrent && <Badge tone="accent" label={t('currentBadge')} />}
      </Stack>
      <PlanFeatures plan={plan} />
      {onSelect && !isCurrent && (
        <Button
          variant={isNextTier ? 'primary' : 'secondary'}
          label={t('choose', { plan: name })}
          onPress={onSelect}
        />
      )}
    </Card>
  );
}
