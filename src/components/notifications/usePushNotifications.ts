import { useEffect } from 'react';
import { useApp } from '@/contexts/appContext';
import { buildPrintFinishedNotification } from '@/domain/notifications/notification';
import type { Records } from '@/domain/records/records';
import { useAccount } from '@/hooks/useAccount';
import { useNotificationPermission } from './useNotificationPermission';
import { usePushRegistration } from './usePushRegistration';
import { useShowNotification } from './useShowNotification';

function isScheduledLocally(records: Records, messageId: string): boolean {
  return records
    .where('printJob', 'state', 'running')
    .some(printJob => buildPrintFinishedNotification(records, printJob).id === messageId);
}

export function usePushNotifications(): void {
  const { services, workshops } = useApp();
  const { user, memberships } = useAccount();
  const showNotification = useShowNotification();
  const { requestPermissionOnce } = useNotificationPermission();
  const hasSyncedWorkshop = memberships?.some(membership => membership.canSync) ?? false;
  const recipientId = user && hasSyncedWorkshop ? user.uid : null;
  usePushRegistration(recipientId);

  useEffect(() => {
    if (!services.push || recipientId === null) {
      return;
    }
    requestPermissionOnce().catch(console.warn);
    return services.push.onReceive(message => {
      if (!isScheduledLocally(workshops.replica.records, message.id)) {
        showNotification(message);
      }
    });
  }, [services, workshops, recipientId, showNotification, requestPermissionOnce]);
}
