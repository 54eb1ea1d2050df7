import type { Change } from '../records/change';
import type { AnyRow, Kind, Row } from '../records/kinds';
import { RecordSet, type Records } from '../records/records';

/** Sorts after every real stamp, as the stamp of a record created now would. */
const UNSAVED_STAMP = '~';

/** Returns a read-only view of `records` with the creates and updates in `changes` applied. */
export function overlayChanges(records: Records, changes: readonly Change[]): Records {
  const changed = new RecordSet();
  for (const { op, kind, id, fields } of changes) {
    const row = (changed.get(kind, id) ?? records.get(kind, id)) as AnyRow | undefined;
    if (row && op === 'update') {
      changed.set(kind, id, { ...row, ...fields });
    } else if (!row && op === 'create') {
      changed.set(kind, id, { id, created: UNSAVED_STAMP, ...fields });
    }
  }

  // Caches key on list identity, so unaffected lists pass through and merged ones are memoized.
  const mergedLists = new Map<string, readonly unknown[]>();

  function mergeRows<K extends Kind>(
    kind: K,
    cacheKey: string,
    baseRows: readonly Row<K>[],
    changedRows: readonly Row<K>[],
  ): readonly Row<K>[] {
    if (!mergedLists.has(cacheKey)) {
      const keptRows = baseRows.filter(row => !changed.get(kind, row.id));
      const isUnaffected = keptRows.length === baseRows.length && changedRows.length === 0;
      mergedLists.set(cacheKey, isUnaffected ? baseRows : [...keptRows, ...changedRows]);
    }
    return mergedLists.get(cacheKey) as readonly Row<K>[];
  }

  return {
    get: (kind, id) => changed.get(kind, id) ?? records.get(kind, id),
    all: kind => mergeRows(kind, kind, records.all(kind), changed.all(kind)),
    where: (kind, field, value) =>
      mergeRows(
        kind,
        `${kind}/${field}/${value}`,
        records.where(kind, field, value),
        changed.where(kind, field, value),
      ),
  };
}
