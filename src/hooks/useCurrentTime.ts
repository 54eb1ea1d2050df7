import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useReplica } from './useReplica';

const ONE_MINUTE_MS = 60_000;

/**
 * Returns the workshop clock's timestamp, refreshed every `intervalMs` while the screen is
 * focused and whenever the app returns to the foreground.
 */
export function useCurrentTime(intervalMs = ONE_MINUTE_MS): number {
  const replica = useReplica();
  const [now, setNow] = useState(() => replica.now());
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(replica.now());
      updateTime();
      const intervalId = setInterval(updateTime, intervalMs);
      const subscription = AppState.addEventListener('change', updateTime);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, [replica, intervalMs]),
  );
  return now;
}
