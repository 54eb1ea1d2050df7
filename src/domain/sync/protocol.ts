import { z } from 'zod';
import type { PlanId } from '../access/plans';
import type { Access } from '../access/sections';
import { id } from '../records/field';
import { KIND_NAMES, type AnyRow, type Kind } from '../records/kinds';
import { STAMP_PATTERN } from '../records/stamp';

export const PROTOCOL = 1;

/** Sizes are characters of JSON. */
export const SYNC_LIMITS = {
  recordSize: 300_000,
  changesPerSet: 400,
  /** A push stops taking change sets at this many changes, but holds at least one. */
  changesPerPush: 200,
  pushSize: 1_000_000,
  rowsPerPage: 2000,
  pageSize: 2_000_000,
};

const kind = z.enum(KIND_NAMES);

export const changeSetSchema = z.object({
  seq: z.int().min(0),
  bulk: z.literal(true).optional(),
  changes: z
    .array(
      z.object({
        op: z.enum(['create', 'update', 'delete']),
        kind,
        id,
        fields: z.record(z.string(), z.unknown()),
        stamp: z.string().regex(STAMP_PATTERN),
      }),
    )
    .max(SYNC_LIMITS.changesPerSet),
});

/** The sequence number of uploaded records, which only create and so repeat safely. */
export const UNSEQUENCED = 0;

export const pushRequestSchema = z.object({
  protocol: z.int(),
  workshopId: id,
  deviceId: z.string().regex(/^[0-9a-z]{1,28}$/),
  // Each set's content is checked on its own, so that a bad one cannot block the rest.
  sets: z
    .array(z.looseObject({ seq: z.int().min(0), changes: z.array(z.unknown()) }))
    .max(SYNC_LIMITS.changesPerSet)
    .refine(sets => sets.flatMap(set => set.changes).length <= SYNC_LIMITS.changesPerSet)
    .refine(sets => JSON.stringify(sets).length <= SYNC_LIMITS.pushSize * 1.1),
});

export const pullRequestSchema = z.object({
  protocol: z.int(),
  workshopId: id,
  /** Per kind: all of revision `rev` is held or, with `id`, up to that record. */
  cursors: z.record(z.string().max(40), z.object({ rev: z.int().min(0), id: id.optional() })),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type Cursors = PullRequest['cursors'];
export type Cursor = Cursors[string];

export type RefusalReason = 'denied' | 'invalid' | 'missing';

/** What the author must be told about a change set. */
export type Outcome =
  | { seq: number; refused: RefusalReason; index: number }
  | { seq: number; orderId: string; proposed: number; given: number };

export interface PushReply {
  /** Every change set of the request is settled as of this revision. */
  rev: number;
  outcomes: Outcome[];
}

export interface PullReply {
  now: number;
  rev: number;
  epoch: number;
  access: Access;
  plan: PlanId;
  rows: Partial<Record<Kind, AnyRow[]>>;
  cursors: Cursors;
  done: boolean;
}

/** All that a member may listen to: numbers that say something changed. */
export interface Pulse {
  rev: number;
  /** Rises when a role, a membership or the plan changes. */
  epoch: number;
  kinds: Partial<Record<Kind, number>>;
}

export type StopReason = 'notMember' | 'plan' | 'outdated';

/** The server will not sync with this device until something changes. */
export class SyncStop extends Error {
  constructor(
    readonly reason: StopReason,
    readonly plan?: PlanId,
  ) {
    super(`Sync stopped: ${reason}`);
  }
}

/** The server as a device sees it. Calls throw `SyncStop`, or any error worth a retry. */
export interface SyncServer {
  push(request: PushRequest): Promise<PushReply>;
  pull(request: PullRequest): Promise<PullReply>;
  /** The listener ends after `onError`. Returns an unsubscribe function. */
  watchPulse(workshopId: string, onPulse: (pulse: Pulse) => void, onError: () => void): () => void;
  /** Drops and reopens the listening connection. */
  reconnect(): Promise<void>;
}

/** As many of the first change sets as one push may carry. */
export function takePushBatch<Set extends { changes: unknown[] }>(sets: Iterable<Set>): Set[] {
  const batch: Set[] = [];
  let changeCount = 0;
  let size = 0;
  for (const set of sets) {
    changeCount += set.changes.length;
    size += JSON.stringify(set).length;
    const isFull = changeCount > SYNC_LIMITS.changesPerPush || size > SYNC_LIMITS.pushSize;
    if (isFull && batch.length > 0) {
      break;
    }
    batch.push(set);
  }
  return batch;
}
