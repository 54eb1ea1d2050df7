import { startOfDay } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useReplica } from './useReplica';

const POLL_INTERVAL_MS = 60_000;

const listeners = new Set<() => void>();
let stopPolling: (() => void) | undefined;

function startPolling(onTick: () => void): () => void {
  const intervalId = setInterval(onTick, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** All listeners share one timer, because every order card subscribes. */
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    stopPolling = startPolling(() => listeners.forEach(notify => notify()));
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopPolling?.();
    }
  };
}

/** Returns the timestamp of local midnight, and re-renders only when the day changes. */
export function useStartOfToday(): number {
  const replica = useReplica();
  return useSyncExternalStore(subscribeToClock, () => startOfDay(replica.now()).getTime());
}
