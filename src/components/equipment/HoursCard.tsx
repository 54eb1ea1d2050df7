import { useTranslation } from 'react-i18next';
import { Card, Stack, Stat, Text } from '@/components/common';
import { calculateHoursRun, calculateHoursSold } from '@/domain/equipment/payback';
import type { Numeric } from '@/domain/numbers/exact';
import type { Row } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';

export function HoursCard({ machine, now }: { machine: Row<'machine'>; now: number }) {
  const { t } = useTranslation('equipment');
  const format = useFormat();
  const isPrinter = machine.type === 'printer';
  const hoursRun = useRecords(records => calculateHoursRun(records, machine, now), [machine, now]);
  const hoursSold = useRecords(records => calculateHoursSold(records, machine.id), [machine.id]);
  const formatHours = (hours: Numeric) => t('page.hours', { hours: format.number(hours, 1) });
  return (
    <Card>
      <Stack row wrap>
        <Stat label={t('page.hoursRun')} value={formatHours(hoursRun)} testID="hours-run" />
        {isPrinter && <Stat label={t('page.hoursSold')} value={formatHours(hoursSold)} />}
        <Stat label={t('form.lifetime')} value={formatHours(machine.lifetimeHours)} />
      </Stack>
      <Text variant="small" tone="quiet">
        {t(isPrinter ? 'page.printerHoursMethod' : 'page.otherHoursMethod')}
      </Text>
    </Card>
  );
}
