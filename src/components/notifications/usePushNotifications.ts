import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApp } from '@/contexts/appContext';
import { buildPrintFinishedNotification } from '@/domain/notifications/notification';
import type { Records } from '@/domain/records/records';
import { REGISTER_PUSH_TOKEN, UNREGISTER_PUSH_TOKEN } from '@/domain/server/teamCallables';
import { useAccount } from '@/hooks/useAccount';
import { usePreference } from '@/hooks/usePreference';
import { mutedKindsPreference, pushTokenPreference } from './preferences';
import { useNotificationPermission } from './useNotificationPermission';
import { useShowNotification } from './useShowNotification';

function isScheduledLocally(records: Records, messageId: string): boolean {
  return records
    .where('printJob', 'state', 'running')
    .some(printJob => buildPrintFinishedNotification(records, printJob).id === messageId);
}

/** Keeps the server's copy of the push token and muted kinds current. `userId` null unregisters. */
function usePushRegistration(userId: string | null): void {
  const { preferences, services } = useApp();
  const [mutedKinds] = usePreference(mutedKindsPreference);

  async function updateRegistration() {
    const { cloud, push } = services;
    if (!cloud || !push) {
      return;
    }
    const previousToken = preferences.get(pushTokenPreference);
    const pushToken = userId === null ? null : await push.register();
    if (previousToken !== null && previousToken !== pushToken) {
      await cloud.call(UNREGISTER_PUSH_TOKEN, { pushToken: previousToken });
      await preferences.set(pushTokenPreference, null);
    }
    if (pushToken !== null) {
      await preferences.set(pushTokenPreference, pushToken);
      await cloud.call(REGISTER_PUSH_TOKEN, { pushToken, mutedKinds });
    }
  }

  // The scope runs updates in order; each is retried with backoff until the server has it.
  const { mutate: queueUpdate } = useMutation({
    mutationFn: updateRegistration,
    scope: { id: 'pushRegistration' },
    retry: true,
  });
  useEffect(() => queueUpdate(), [queueUpdate, userId, mutedKinds]);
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
