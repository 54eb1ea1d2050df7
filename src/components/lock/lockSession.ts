import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** Held in memory only, so the app always starts locked. */
export const useLockSession = create(() => ({ isUnlocked: false }));

export function setUnlocked(isUnlocked: boolean): void {
  useLockSession.setState({ isUnlocked });
}

export function useLockInBackground(): void {
  useEffect(() => {
    // "inactive" is ignored: iOS reports it while its own Face ID prompt is shown.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        setUnlocked(false);
      }
    });
    return () => {
      subscription.remove();
      // Android can destroy the activity and keep this module's state in memory.
      setUnlocked(false);
    };
  }, []);
}
