import { useLowStockNotifications } from './useLowStockNotifications';
import { useNotificationPress } from './useNotificationPress';
import { usePrintTimerNotifications } from './usePrintTimerNotifications';
import { usePushNotifications } from './usePushNotifications';

export function NotificationWatcher() {
  useLowStockNotifications();
  usePrintTimerNotifications();
  usePushNotifications();
  useNotificationPress();
  return null;
}
