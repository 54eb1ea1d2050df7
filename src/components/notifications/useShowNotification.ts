import { useCallback } from 'react';
import { useApp } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import type { NotificationMessage } from '@/domain/notifications/notification';
import { mutedKindsPreference } from './preferences';
import { useNotificationPermission } from './useNotificationPermission';

/** Returns a function that displays a message unless its kind is muted. It never rejects. */
export function useShowNotification(): (message: NotificationMessage) => Promise<void> {
  const { preferences, services } = useApp();
  const { requestPermissionOnce } = useNotificationPermission();
  return useCallback(
    async message => {
      if (preferences.get(mutedKindsPreference).includes(message.kind)) {
        return;
      }
      try {
        await requestPermissionOnce();
        await services.notifier?.showMessage(message);
      } catch {
        // Mobile browsers allow notifications only from a service worker.
        showToast({ tone: 'info', message: message.title });
      }
    },
    [preferences, services, requestPermissionOnce],
  );
}
