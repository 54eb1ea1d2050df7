import { startOfDay } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useReplica } from './useReplica';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the timestamp of local midnight, and re-renders only when the day changes. */
export function useStartOfToday(): number {
  const replica = useReplica();
  return useSyncExternalStore(subscribeToClock, () => startOfDay(replica.now()).getTime());
}
