import type { StampedChange } from './change';
import { KIND_NAMES, KINDS, type AnyRow, type Kind, type KindSpec } from './kinds';
import { fieldsOf } from './merge';
import { fieldOf } from './validate';

/** The kinds that users make, and so those that a backup or an upload carries. */
export const USER_KINDS = KIND_NAMES.filter(kind => {
  const { write, add }: KindSpec = KINDS[kind];
  return write.length > 0 || add;
});

/** The change that makes this record again elsewhere, less what the server owns. */
export function recreate(kind: Kind, row: AnyRow): StampedChange {
  const fields = Object.entries(fieldsOf(row)).filter(
    ([name]) => !fieldOf(kind, name)?.mark.startsWith('server'),
  );
  return { op: 'create', kind, id: row.id, fields: Object.fromEntries(fields), stamp: row.created };
}
