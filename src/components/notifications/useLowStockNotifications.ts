import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { canSync } from '@/domain/access/plans';
import {
  buildLowStockNotification,
  canReceiveNotification,
} from '@/domain/notifications/notification';
import { useAccess, usePlan, useReplica } from '@/hooks/useReplica';
import { useWorkshopId } from '@/hooks/useWorkshopId';
import { formatNotification } from '@/i18n/notificationText';
import { watchLowStock } from '@/store/watchLowStock';
import { useShowNotification } from './useShowNotification';

/** Notifies locally, unless the server pushes the same notification. */
export function useLowStockNotifications(): void {
  const { t } = useTranslation('notifications');
  const { push } = useServices();
  const replica = useReplica();
  const access = useAccess();
  const plan = usePlan();
  const workshopId = useWorkshopId();
  const showNotification = useShowNotification();
  const isSentByServer = workshopId !== undefined && push !== undefined && canSync(plan, access);
  const isRecipient = canReceiveNotification(access, 'lowStock');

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
