import { lockPreference } from '@/store/lockPreference';
import { usePreference } from './usePreference';

/** True while the lock is switched on, even after the user has unlocked a page. */
export function useIsLockEnabled(): boolean {
  const [isEnabled] = usePreference(lockPreference);
  return isEnabled;
}
