import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** True while a page is open over the tabs. Also works outside any navigator. */
export function useHasBackButton(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribe = container?.addListener('state', listener);
      return () => unsubscribe?.();
    },
    [container],
  );
  return useSyncExternalStore(subscribe, () => (container?.getRootState()?.index ?? 0) > 0);
}
