import { useEffect, useRef } from 'react';
import { useApp } from '@/contexts/appContext';
import { REGISTER_PUSH_TOKEN, UNREGISTER_PUSH_TOKEN } from '@/domain/server/teamCallables';
import { usePreference } from '@/hooks/usePreference';
import { mutedKindsPreference, pushTokenPreference } from './preferences';

const RETRY_DELAY_MS = 30_000;

/** Keeps the server's copy of the push token and muted kinds current. A null `userId` unregisters. */
export function usePushRegistration(userId: string | null): void {
  const { preferences, services } = useApp();
  const [mutedKinds] = usePreference(mutedKindsPreference);
  // Updates run in sequence, so that an earlier one cannot overwrite a later one.
  const lastUpdate = useRef(Promise.resolve());

  useEffect(() => {
    let isCurrent = true;
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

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

    function queueUpdate() {
      lastUpdate.current = lastUpdate.current.then(updateRegistration).catch(() => {
        if (isCurrent) {
          retryTimeoutId = setTimeout(queueUpdate, RETRY_DELAY_MS);
        }
      });
    }

    queueUpdate();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimeoutId);
    };
  }, [preferences, services, userId, mutedKinds]);
}
