import { useEffect } from 'react';
import { useApp } from '@/contexts/appContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsLockEnabled } from '@/hooks/useIsLockEnabled';
import { useAccess, useReplica } from '@/hooks/useReplica';
import { buildWidgetContent } from '@/services/widgetContent';

const DEBOUNCE_MS = 2000;

/**
 * Redraws the widgets after records change. It does so immediately when the lock or the role
 * changes, and when the app leaves the foreground, where Android suspends timers.
 */
export function useWidgetUpdates(): void {
  const app = useApp();
  const replica = useReplica();
  const access = useAccess();
  const isLockEnabled = useIsLockEnabled();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    const { widgets, locale } = app.services;
    if (!widgets) {
      return undefined;
    }
    const updateWidgets = () =>
      widgets.update(name => buildWidgetContent(name, app, locale)).catch(console.warn);

    updateWidgets();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = replica.changes.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(updateWidgets, DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [app, replica, access, isLockEnabled, isAppActive]);
}
