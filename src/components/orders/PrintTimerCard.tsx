import { Check, X } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Progress, Stack, Text } from '@/components/common';
import { confirm } from '@/contexts/overlays';
import { dayOf } from '@/domain/days';
import {
  calculateElapsedSeconds,
  getPlannedEndTime,
  isPrintJobRunning,
  stopPrintJob,
} from '@/domain/orders/printJobs';
import type { Row } from '@/domain/records/kinds';
import { useCommit } from '@/hooks/useCommit';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';

const TICK_INTERVAL_MS = 1000;

export function PrintTimerCard({ printJob }: { printJob: Row<'printJob'> }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const commit = useCommit();
  const now = useCurrentTime(TICK_INTERVAL_MS);
  const machine = useRecord('machine', printJob.machineId);
  const order = useRecord('order', printJob.orderId);

  const printer = machine?.name ?? t('timer.printer');
  const isRunning = isPrintJobRunning(printJob, now);
  const elapsedSeconds = calculateElapsedSeconds(printJob, now);
  const endTime = getPlannedEndTime(printJob);
  const endText = format.date(endTime, dayOf(endTime) === dayOf(now) ? 'time' : 'dateTime');

  async function stopTimer(state: 'finished' | 'cancelled') {
    const isConfirmed = await confirm({
      title: t(`timer.${state}.title`),
      message: t('timer.stopMessage', { duration: format.duration(elapsedSeconds), printer }),
      confirmLabel: t(`timer.${state}.confirm`),
      cancelLabel: t('timer.keepRunning'),
      destructive: state === 'cancelled',
    });
    if (isConfirmed) {
      await commit(stopPrintJob(printJob.id, state));
    }
  }

  return (
    <Card testID="print-timer">
      <Stack row gap="sm">
        <Stack gap="none" grow>
          <Text variant="label" tone="quiet" numberOfLines={2}>
            {order ? t('timer.forOrder', { printer, number: order.number }) : printer}
          </Text>
          <Text role="timer" variant="title" tone={isRunning ? undefined : 'good'}>
            {isRunning ? format.duration(printJob.seconds - elapsedSeconds) : t('timer.done')}
          </Text>
        </Stack>
        {isRunning && (
          <>
            <IconButton
              icon={X}
              variant="raised"
              label={t('timer.cancelled.button', { printer })}
              onPress={() => stopTimer('cancelled')}
            />
            <IconButton
              icon={Check}
              variant="raised"
              label={t('timer.finished.button', { printer })}
              onPress={() => stopTimer('finished')}
            />
          </>
        )}
      </Stack>
      <Stack gap="sm">
        <Progress
          label={t('timer.progress', { printer })}
          share={elapsedSeconds / printJob.seconds}
          tone={isRunning ? undefined : 'good'}
        />
        <Stack row justify="space-between">
          <Text variant="small" tone="quiet">
            {format.percent(Math.floor((elapsedSeconds * 100) / printJob.seconds))}
          </Text>
          <Text variant="small" tone="quiet">
            {isRunning ? t('timer.endsAt', { time: endText }) : endText}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}
