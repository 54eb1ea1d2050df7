import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import type { NotificationTarget } from '@/domain/notifications/notification';
import { useAccountManager } from '@/hooks/useAccount';
import { errorText } from '@/i18n/errorText';
import { useOpenRoutes } from '@/navigation/openRoutes';

/** Opens the tapped notification's workshop, then the first of its records that the role permits. */
export function useNotificationPress(): void {
  const { notifier } = useServices();
  const accountManager = useAccountManager();
  const navigation = useNavigation();
  const openRoutes = useOpenRoutes();
  // Held in state so that navigation uses the routes of the workshop that was just opened.
  const [pendingTarget, setPendingTarget] = useState<NotificationTarget | null>(null);

  useEffect(() => {
    return notifier?.onPress(async target => {
      try {
        if (target.workshopId) {
          await accountManager.openWorkshop(target.workshopId);
        }
        setPendingTarget(target);
      } catch (error) {
        showToast({ tone: 'danger', message: errorText(error) });
      }
    });
  }, [notifier, accountManager]);

  useEffect(() => {
    if (!pendingTarget) {
      return;
    }
    setPendingTarget(null);
    const { orderId, itemId, machineId } = pendingTarget;
    if (orderId && openRoutes.includes('Order')) {
      navigation.navigate('Order', { id: orderId });
    } else if (itemId && openRoutes.includes('Item')) {
      navigation.navigate('Item', { id: itemId });
    } else if (machineId && openRoutes.includes('Machine')) {
      navigation.navigate('Machine', { id: machineId });
    }
  }, [pendingTarget, openRoutes, navigation]);
}
