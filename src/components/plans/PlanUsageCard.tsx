import { useTranslation } from 'react-i18next';
import { LIMITS, PLANS, type Limit } from '@/domain/access/plans';
import { calculatePlanUsage } from '@/domain/team/planUsage';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { usePlan } from '@/hooks/useReplica';
import { Card, FigureRow, Progress, Stack, Text } from '../common';

export function PlanUsageCard() {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const plan = usePlan();
  const usage = useRecords(records => calculatePlanUsage(records), []);

  function renderUsage(limit: Limit) {
    const label = t(`usage.${limit}`);
    const usedCount = usage[limit];
    const maxCount = PLANS[plan][limit];
    if (maxCount === Infinity) {
      return <FigureRow key={limit} label={label} value={format.number(usedCount)} />;
    }
    const tone = usedCount >= maxCount ? 'warning' : undefined;
    const value = t('usage.limited', { used: format.number(usedCount), max: maxCount });
    return (
      <Stack key={limit} gap="xs">
        <FigureRow label={label} value={value} tone={tone} />
        <Progress label={label} share={usedCount / maxCount} tone={tone ?? 'info'} />
      </Stack>
    );
  }

  return (
    <Card>
      <Stack gap="none">
        <Text variant="label" tone="quiet">
          {t('current')}
        </Text>
        <Text variant="figure" testID="current-plan">
          {t(`${plan}.name`)}
        </Text>
      </Stack>
      {LIMITS.map(renderUsage)}
    </Card>
  );
}
