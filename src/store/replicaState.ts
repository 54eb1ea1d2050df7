import type { PlanId } from '@/domain/access/plans';
import type { Member } from '@/domain/access/reading';
import type { Change, ChangeSet } from '@/domain/records/change';
import type { Stamp } from '@/domain/records/stamp';
import type { Cursors, RefusalReason } from '@/domain/sync/protocol';
import type { TableWrite } from './storage/tableStore';

/** Present from the moment a workshop starts to sync. */
export interface SyncLink extends Member {
  workshopId: string;
  /** How many records of the first upload are sent; null once it is over. */
  uploaded: number | null;
  cursors: Cursors;
  /** The pulse as of the last pull. */
  rev: number;
  epoch: number;
  /** Change sets up to here may have reached the server, so they are frozen. */
  sentSeq: number;
  /** Those up to here are accepted, and leave the outbox when `settledRev` is pulled. */
  settledSeq: number;
  settledRev: number;
  /** Server time less device time. */
  clockOffset: number;
  lastSyncAt: number | null;
}

export interface ReplicaState {
  id: 'state';
  deviceId: string;
  lastSeq: number;
  lastStamp: Stamp | null;
  /** The last plan that the server gave. */
  plan: PlanId;
  /** The end of the paid period. Set only on the workshop that belongs to no account. */
  planUntil?: number | null;
  link: SyncLink | null;
}

export interface OutboxEntry extends ChangeSet {
  id: string;
  /** Consecutive saves with the same key are merged until one is sent. */
  mergeKey?: string;
}

export type SyncNotice = { id: string; at: number } & (
  | { type: 'refused'; reason: RefusalReason; changes: Change[] }
  | { type: 'renumbered'; orderId: string; proposed: number; given: number }
);

// Kinds start with a letter, so these tables can never clash with one.
export const STATE_TABLE = '_state';
export const OUTBOX_TABLE = '_outbox';
export const NOTICE_TABLE = '_notice';

export function createInitialState(deviceId: string): ReplicaState {
  return { id: 'state', deviceId, lastSeq: 0, lastStamp: null, plan: 'lite', link: null };
}

export function freshLink(
  membership: Member & { workshopId: string },
  start: 'upload' | 'download',
): SyncLink {
  const { workshopId, userId, access } = membership;
  return {
    workshopId,
    userId,
    access,
    uploaded: start === 'upload' ? 0 : null,
    cursors: {},
    rev: 0,
    epoch: 0,
    sentSeq: 0,
    settledSeq: 0,
    settledRev: 0,
    clockOffset: 0,
    lastSyncAt: null,
  };
}

export function put<Row extends { id: string }>(table: string, row: Row): TableWrite {
  return { table, id: row.id, row };
}

export function drop(table: string, id: string): TableWrite {
  return { table, id, row: undefined };
}

export function putState(state: ReplicaState): TableWrite {
  return put(STATE_TABLE, state);
}

export function putLink(state: ReplicaState, link: Partial<SyncLink>): TableWrite {
  return putState({ ...state, link: state.link && { ...state.link, ...link } });
}
