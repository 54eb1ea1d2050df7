import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '@/components/common';
import { PrintTimerCard } from '@/components/orders/PrintTimerCard';
import { listRunningPrintJobs } from '@/domain/orders/printJobs';
import { useRecords } from '@/hooks/useRecords';

const COLLAPSED_TIMER_COUNT = 3;

export function RunningTimers({ now }: { now: number }) {
  const { t } = useTranslation('home');
  const [isExpanded, setIsExpanded] = useState(false);
  const printJobs = useRecords(records => listRunningPrintJobs(records, now), [now]);
  if (printJobs.length === 0) {
    return null;
  }
  const visibleJobs = isExpanded ? printJobs : printJobs.slice(0, COLLAPSED_TIMER_COUNT);
  const toggleButton = (
    <Button
      variant="plain"
      label={isExpanded ? t('timers.showFewer') : t('timers.showAll', { total: printJobs.length })}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <Section
      title={t('timers.title')}
      action={printJobs.length > COLLAPSED_TIMER_COUNT ? toggleButton : null}
    >
      {visibleJobs.map(printJob => (
        <PrintTimerCard key={printJob.id} printJob={printJob} />
      ))}
    </Section>
  );
}
