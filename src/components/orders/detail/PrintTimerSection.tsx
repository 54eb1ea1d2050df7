import { CircleCheck, CircleX, Timer } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, Text } from '@/components/common';
import { compareByCreation } from '@/domain/orders/lines';
import {
  calculateElapsedSeconds,
  getPlannedEndTime,
  isPrintJobRunning,
} from '@/domain/orders/printJobs';
import type { Row } from '@/domain/records/kinds';
import { isActiveStatus } from '@/domain/records/orderFields';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import { PrintTimerCard } from '../PrintTimerCard';
import { StartTimerSheet } from '../StartTimerSheet';

export function PrintTimerSection({ order }: { order: Row<'order'> }) {
  const { t } = useTranslation('orders');
  const replica = useReplica();
  const format = useFormat();
  const now = useCurrentTime();
  const [isStarting, setIsStarting] = useState(false);
  const printJobs = useRecords(
    records => [...records.where('printJob', 'orderId', order.id)].sort(compareByCreation),
    [order.id],
  );
  const runningJobs = printJobs.filter(printJob => isPrintJobRunning(printJob, now));
  const endedJobs = printJobs.filter(printJob => !isPrintJobRunning(printJob, now));
  const canStart = isActiveStatus(order.status);
  if (!canStart && printJobs.length === 0) {
    return null;
  }

  function renderEndedJob(printJob: Row<'printJob'>) {
    const isCancelled = printJob.state === 'cancelled';
    const time = format.date(printJob.endedAt ?? getPlannedEndTime(printJob), 'dateTime');
    return (
      <ListRow
        key={printJob.id}
        icon={isCancelled ? CircleX : CircleCheck}
        tone={isCancelled ? 'quiet' : 'good'}
        title={replica.records.get('machine', printJob.machineId)?.name ?? t('timer.printer')}
        subtitle={t(isCancelled ? 'timer.cancelled.at' : 'timer.finished.at', { time })}
        end={<Text tone="quiet">{format.duration(calculateElapsedSeconds(printJob, now))}</Text>}
      />
    );
  }

  return (
    <Section title={t('timer.title')}>
      {runningJobs.map(printJob => (
        <PrintTimerCard key={printJob.id} printJob={printJob} />
      ))}
      {(canStart || endedJobs.length > 0) && (
        <RowGroup>
          {endedJobs.map(renderEndedJob)}
          {canStart && (
            <ListRow
              icon={Timer}
              title={t('timer.start')}
              end={null}
              onPress={() => setIsStarting(true)}
            />
          )}
        </RowGroup>
      )}
      {isStarting && <StartTimerSheet orderId={order.id} onClose={() => setIsStarting(false)} />}
    </Section>
  );
}
