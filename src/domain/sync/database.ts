import type { PlanId } from '../access/plans';
import type { AnyRow, Kind } from '../records/kinds';
import type { Cursor, Outcome, Pulse } from './protocol';

export interface WorkshopInfo {
  ownerId: string;
  plan: PlanId;
  /** When a subscription runs out; null for a plan with no end. */
  planUntil: number | null;
}

/** What the server remembers of one user's device. */
export interface DeviceLog {
  lastSeq: number;
  /** Kept until the device moves on, in case the reply was lost. */
  outcomes: Outcome[];
}

export interface RecordKey {
  kind: Kind;
  id: string;
}

/** One workshop on the server. Rows include tombstones. */
export interface WorkshopReader {
  /** Read before anything else; null when there is no such workshop. */
  pulse: Pulse | null;
  info(): Promise<WorkshopInfo | undefined>;
  device(key: string): Promise<DeviceLog | undefined>;
  rows(keys: readonly RecordKey[]): Promise<(AnyRow | undefined)[]>;
  where(kind: Kind, field: string, values: readonly (string | number)[]): Promise<AnyRow[]>;
  /** In order of revision, then id. */
  changedAfter(kind: Kind, cursor: Cursor, limit: number): Promise<AnyRow[]>;
  highestOrderNumber(): Promise<number>;
}

export interface RowWrite {
  kind: Kind;
  row: AnyRow;
  /** Written by an upload, an import or a restore. */
  bulk: boolean;
  /** The stored row that `row` replaces; undefined for a new record. */
  previousRow?: AnyRow;
}

export interface Commit {
  pulse: Pulse;
  rows: RowWrite[];
  device?: { key: string; log: DeviceLog };
  /** Merged into the workshop's info in the same atomic write. */
  info?: Partial<WorkshopInfo>;
}

export interface Decision<Result> {
  result: Result;
  commit?: Commit;
}

export interface WorkshopDatabase {
  /** All reads see one consistent snapshot. */
  read<Result>(select: (reader: WorkshopReader) => Promise<Result>): Promise<Result>;
  /** Commits atomically if the pulse has not moved, and else runs `decide` again. */
  write<Result>(decide: (reader: WorkshopReader) => Promise<Decision<Result>>): Promise<Result>;
}

/** Gives the rows the next revision, and moves the pulse to match. */
export function buildCommit(pulse: Pulse, writes: readonly RowWrite[]): Commit {
  const rev = pulse.rev + 1;
  const changesAccess = writes.some(({ kind }) => kind === 'member' || kind === 'role');
  return {
    pulse: {
      rev,
      epoch: pulse.epoch + (changesAccess ? 1 : 0),
      kinds: { ...pulse.kinds, ...Object.fromEntries(writes.map(({ kind }) => [kind, rev])) },
    },
    rows: writes.map(write => ({ ...write, row: { ...write.row, rev } })),
  };
}
