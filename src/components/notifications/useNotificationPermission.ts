import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { useApp } from '@/contexts/appContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { NotificationPermission } from '@/services/team';
import { hasRequestedPermissionPreference } from './preferences';

const usePermissionState = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

/** `permission` is null until it has been read, and if the platform has no notifications. */
export function useNotificationPermission() {
  const { preferences, services } = useApp();
  const { notifier } = services;
  const isAppActive = useIsAppActive();
  const { permission } = usePermissionState();

  useEffect(() => {
    notifier
      ?.getPermission()
      .then(currentPermission => usePermissionState.setState({ permission: currentPermission }))
      .catch(console.warn);
  }, [notifier, isAppActive]);

  const requestPermission = useCallback(async () => {
    const isUndecided = (await notifier?.getPermission()) === 'prompt';
    if (notifier && isUndecided) {
      usePermissionState.setState({ permission: await notifier.requestPermission() });
    }
  }, [notifier]);

  /** Prompts the first time that there is something to notify about, and never again. */
  const requestPermissionOnce = useCallback(async () => {
    if (!preferences.get(hasRequestedPermissionPreference)) {
      await preferences.set(hasRequestedPermissionPreference, true);
      await requestPermission();
    }
  }, [preferences, requestPermission]);

  return { permission, requestPermission, requestPermissionOnce };
}
