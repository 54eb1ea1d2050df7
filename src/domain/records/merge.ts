import type { StampedChange } from './change';
import { META_KEYS, type AnyRow, type Meta } from './kinds';
import { stampDevice, type Stamp } from './stamp';

export function fieldsOf<R extends Meta>(row: R): Omit<R, keyof Meta> {
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => !META_KEYS.includes(name)),
  ) as Omit<R, keyof Meta>;
}

/** The stamp of the record's last edit. */
export function latestStamp(row: Meta): Stamp {
  return Object.values(row.stamps ?? {}).reduce(
    (latest, stamp) => (stamp > latest ? stamp : latest),
    row.created,
  );
}

function mergeFields(row: AnyRow, { fields, stamp }: StampedChange): AnyRow {
  const newFields: Record<string, unknown> = {};
  const stamps: Record<string, Stamp> = {};
  for (const [name, value] of Object.entries(fields)) {
    const fieldStamp = row.stamps?.[name] ?? (name in row ? row.created : '');
    // A device's changes arrive in order, so its next one wins even when its
    // clock was put back in between.
    if (stamp > fieldStamp || stampDevice(stamp) === stampDevice(fieldStamp)) {
      newFields[name] = value;
      stamps[name] = stamp > fieldStamp ? stamp : fieldStamp;
    }
  }
  return Object.keys(newFields).length === 0
    ? row
    : { ...row, ...newFields, stamps: { ...row.stamps, ...stamps } };
}

/**
 * The one merge, on devices and on the server: the later stamp wins each field.
 * Returns the same row when the change alters nothing.
 */
export function applyChange(
  row: AnyRow | undefined,
  change: StampedChange,
  author: string | null,
): AnyRow | undefined {
  if (!row) {
    return change.op === 'create'
      ? {
          id: change.id,
          created: change.stamp,
          ...change.fields,
          ...(author ? { by: author } : {}),
        }
      : undefined;
  }
  if (row.deleted || change.op === 'create') {
    return row;
  }
  if (change.op === 'delete') {
    const { id, created, by } = row;
    return { id, created, deleted: true, ...(by ? { by } : {}) };
  }
  return mergeFields(row, change);
}
