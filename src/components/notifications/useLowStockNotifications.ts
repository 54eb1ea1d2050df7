import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import {
  buildLowStockNotification,
  canReceiveNotification,
} from '@/domain/notifications/notification';
import { useAccess, useReplica } from '@/hooks/useReplica';
import { useWorkshopId } from '@/hooks/useWorkshopId';
import { formatNotification } from '@/i18n/notificationText';
import { watchLowStock } from '@/store/watchLowStock';
import { useShowNotification } from './useShowNotification';

/** Notifies locally, unless the server pushes the same notification. */
export function useLowStockNotifications(): void {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const replica = useReplica();
  const workshopId = useWorkshopId();
  const showNotification = useShowNotification();
  const isSentByServer = workshopId !== undefined && push !== undefined;
  const isRecipient = canReceiveNotification(useAccess(), 'lowStock');

  useEffect(() => {
    if (isSentByServer || !isRecipient) {
      return;
    }
    return watchLowStock(replica, item => {
      const notification = buildLowStockNotification(item, replica.newId());
      showNotification(formatNotification(t, notification, workshopId));
    });
  }, [isSentByServer, isRecipient, replica, workshopId, showNotification, t]);
}
