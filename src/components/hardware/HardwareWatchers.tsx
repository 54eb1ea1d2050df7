import { useLockInBackground } from '@/components/lock/lockSession';
import { useQuickActions } from './useQuickActions';
import { useWidgetUpdates } from './useWidgetUpdates';

export function HardwareWatchers() {
  useLockInBackground();
  useQuickActions();
  useWidgetUpdates();
  return null;
}
