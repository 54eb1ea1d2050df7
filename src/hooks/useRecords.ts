import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore, type DependencyList } from 'react';
import type { Kind, Row } from '@/domain/records/kinds';
import type { Records } from '@/domain/records/records';
import { liveQuery } from '@/store/liveQuery';
import { useReplica } from './useReplica';

/**
 * Like `useMemo` over the workshop's records. It runs again when a kind that it
 * read changes; a screen that is out of sight waits until it is shown again.
 */
export function useRecords<Value>(
  select: (records: Records) => Value,
  deps: DependencyList,
): Value {
  const replica = useReplica();
  const screen = useContext(NavigationContext);
  // The caller's dependencies are checked by lint, as for useMemo.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const read = useMemo(() => liveQuery(replica.records, select), [replica, ...deps]);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        replica.changes.subscribe(() => (screen?.isFocused() ?? true) && notify()),
        screen?.addListener('focus', notify),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [replica, screen],
  );
  return useSyncExternalStore(subscribe, read);
}

export function useRecord<K extends Kind>(
  kind: K,
  id: string | null | undefined,
): Row<K> | undefined {
  return useRecords(records => records.get(kind, id), [kind, id]);
}
