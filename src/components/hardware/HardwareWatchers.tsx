import { useLockInBackground } from '@/components/lock/lockSession';

export function HardwareWatchers() {
  useLockInBackground();
  return null;
}
