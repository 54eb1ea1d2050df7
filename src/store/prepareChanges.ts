import { withoutMoney } from '@/domain/access/reading';
import { mayChange } from '@/domain/access/writing';
import type { Change, StampedChange } from '@/domain/records/change';
import type { AnyRow, Kind } from '@/domain/records/kinds';
import { applyChange, latestStamp } from '@/domain/records/merge';
import { nextStamp } from '@/domain/records/stamp';
import { invalidField } from '@/domain/records/validate';
import { Refusal } from '@/domain/refusal';
import { SYNC_LIMITS } from '@/domain/sync/protocol';
import type { ReplicaState } from './replicaState';

interface Prepared {
  changes: StampedChange[];
  /** The records as the changes leave them. */
  rows: { kind: Kind; row: AnyRow }[];
}

/** Keeps only what alters the record, as plain JSON. Null when nothing does. */
function omitUnchangedFields(
  change: Change,
  row: AnyRow | undefined,
  seeMoney: boolean,
): Change | null {
  if (row?.deleted || (row && change.op === 'create')) {
    return null;
  }
  const permittedFields = seeMoney ? change.fields : withoutMoney(change.kind, change.fields);
  const changedFields = Object.entries<unknown>(JSON.parse(JSON.stringify(permittedFields))).filter(
    ([name, value]) => !row || JSON.stringify(value) !== JSON.stringify(row[name] ?? null),
  );
  return change.op === 'update' && changedFields.length === 0
    ? null
    : { ...change, fields: Object.fromEntries(changedFields) };
}

function assertWithinSizeLimits({ changes, rows }: Prepared): void {
  if (
    changes.length > SYNC_LIMITS.changesPerSet ||
    JSON.stringify(changes).length > SYNC_LIMITS.pushSize ||
    rows.some(({ row }) => JSON.stringify(row).length > SYNC_LIMITS.recordSize)
  ) {
    throw new Refusal('common:errors.tooLarge');
  }
}

/** Trims, checks and stamps an action's changes, by the rules the server will apply. */
export function prepareChanges(
  requestedChanges: readonly (Change | StampedChange)[],
  { link, deviceId, lastStamp }: ReplicaState,
  getRow: (kind: Kind, id: string) => AnyRow | undefined,
  now: number,
): Prepared {
  const changes: StampedChange[] = [];
  const rows = new Map<string, Prepared['rows'][number]>();
  let stamp = lastStamp ?? '';
  for (const requestedChange of requestedChanges) {
    const { kind, id } = requestedChange;
    const originalRow = getRow(kind, id);
    const currentRow = rows.get(`${kind}/${id}`)?.row ?? originalRow;
    const change = omitUnchangedFields(requestedChange, originalRow, link?.access.seeMoney ?? true);
    if (!change) {
      continue;
    }
    if (link && !mayChange(link, change, currentRow)) {
      throw new Refusal('common:errors.notAllowed');
    }
    const field = invalidField(change);
    if (field) {
      throw new Refusal('common:errors.invalid', { field });
    }
    // A stamp above `rowStamp` ensures that a wrong clock never blocks an edit.
    const rowStamp = currentRow ? latestStamp(currentRow) : '';
    stamp = nextStamp(rowStamp > stamp ? rowStamp : stamp, now, deviceId);
    // A change from `recreate` has its own stamp, which preserves the record's creation order.
    const stamped = { stamp, ...change };
    const row = applyChange(currentRow, stamped, link?.userId ?? null);
    if (row) {
      changes.push(stamped);
      rows.set(`${kind}/${id}`, { kind, row });
    }
  }
  const prepared = { changes, rows: [...rows.values()] };
  assertWithinSizeLimits(prepared);
  return prepared;
}
