import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { buildPrintFinishedNotification } from '@/domain/notifications/notification';
import { getPlannedEndTime, listRunningPrintJobs } from '@/domain/orders/printJobs';
import { useFormat } from '@/hooks/useFormat';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { usePreference } from '@/hooks/usePreference';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import { formatNotification } from '@/i18n/notificationText';
import type { TimedMessage } from '@/services/team';
import { mutedKindsPreference, showTimersPreference } from './preferences';
import { useNotificationPermission } from './useNotificationPermission';

/** Mirrors the running print jobs into the system's countdowns and scheduled notifications. */
export function usePrintTimerNotifications(): void {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const replica = useReplica();
  const format = useFormat();
  const isAppActive = useIsAppActive();
  const { permission, requestPermissionOnce } = useNotificationPermission();
  const [mutedKinds] = usePreference(mutedKindsPreference);
  const [shouldShowTimers] = usePreference(showTimersPreference);
  const startedJobs = useRecords(records => records.where('printJob', 'state', 'running'), []);
  // Updates run in sequence, because each one replaces what the previous one scheduled.
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    async function updateNotifications() {
      const { records, state } = replica;
      const endMessages: TimedMessage[] = [];
      const timers: TimedMessage[] = [];
      for (const printJob of listRunningPrintJobs(records, replica.now())) {
        const notification = buildPrintFinishedNotification(records, printJob);
        const endsAt = getPlannedEndTime(printJob) - (state.link?.clockOffset ?? 0);
        const endMessage = {
          ...formatNotification(t, notification, state.link?.workshopId),
          endsAt,
        };
        endMessages.push(endMessage);
        timers.push({
          ...endMessage,
          title: t('printTimer.title', { name: notification.name }),
          body: t('printTimer.body', { time: format.date(endsAt, 'dateTime') }),
        });
      }
      await notifier?.scheduleMessages(mutedKinds.includes('printFinished') ? [] : endMessages);
      await notifier?.showTimers?.(shouldShowTimers ? timers : []);
    }

    if (permission === 'granted') {
      lastUpdate.current = lastUpdate.current.then(updateNotifications).catch(console.warn);
    } else if (listRunningPrintJobs(replica.records, replica.now()).length > 0) {
      requestPermissionOnce().catch(console.warn);
    }
  }, [
    startedJobs,
    isAppActive,
    permission,
    mutedKinds,
    shouldShowTimers,
    replica,
    notifier,
    format,
    t,
    requestPermissionOnce,
  ]);
}
