import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  buildCommit,
  type Decision,
  type WorkshopDatabase,
  type WorkshopReader,
} from '@/domain/sync/database';
import { SyncStop, type Pulse } from '@/domain/sync/protocol';
import { enqueueChangeLog } from '../notifications/queue';
import { getDeviceLogRef, getPulseRef, getWorkshopsCollection } from './paths';
import { encodeRecord } from './recordDocument';
import { createWorkshopReader, type DocumentSource } from './workshopReader';

interface FirestoreDecision<Result> extends Decision<Result> {
  /** Adds other documents to the atomic batch. A failed `create` or precondition reruns `decide`. */
  addWrites?(batch: WriteBatch): void;
}

const WRITE_TIMEOUT_MS = 25_000;
const MIN_BACKOFF_MS = 20;
const MAX_BACKOFF_MS = 4000;
// From this size, an extra pulse read costs less than sending a batch that will conflict.
const LARGE_BATCH_ROW_COUNT = 20;
const CONFLICT_CODES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

/** Resolves to false if `batch` conflicted with another write. */
async function tryCommit(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes(Object(error).code)) {
      return false;
    }
    throw error;
  }
}

/** One workshop in Firestore. Every write to an existing workshop goes through `write`. */
export class FirestoreWorkshop implements WorkshopDatabase {
  readonly ref: DocumentReference;
  private readonly pulseRef: DocumentReference;

  constructor(
    private readonly firestore: Firestore,
    workshopId: string,
  ) {
    this.ref = getWorkshopsCollection(firestore).doc(workshopId);
    this.pulseRef = getPulseRef(this.ref);
  }

  read<Result>(select: (reader: WorkshopReader) => Promise<Result>): Promise<Result> {
    return this.firestore.runTransaction(
      async transaction => {
        const pulseSnapshot = await transaction.get(this.pulseRef);
        return select(createWorkshopReader(transaction, this.ref, pulseSnapshot));
      },
      { readOnly: true },
    );
  }

  /** Optimistic concurrency on the pulse: read-write transactions stall on locks under contention. */
  async write<Result>(
    decide: (reader: WorkshopReader) => Promise<FirestoreDecision<Result>>,
  ): Promise<Result> {
    const source: DocumentSource = {
      getAll: (...refs) => this.firestore.getAll(...refs),
      get: query => query.get(),
    };
    const deadline = Date.now() + WRITE_TIMEOUT_MS;
    for (let attemptCount = 1; Date.now() < deadline; attemptCount += 1) {
      const startedAt = Date.now();
      const pulseSnapshot = await this.pulseRef.get();
      const decision = await decide(createWorkshopReader(source, this.ref, pulseSnapshot));
      if (await this.tryApply(decision, pulseSnapshot)) {
        return decision.result;
      }
      // Scaling by the attempt's duration spreads large batches further apart than small ones.
      const baseMs = Math.max(MIN_BACKOFF_MS, Date.now() - startedAt);
      await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, baseMs * 2 ** attemptCount));
    }
    throw new Error(`Write to ${this.ref.path} still conflicted after ${WRITE_TIMEOUT_MS} ms`);
  }

  private async isPulseCurrent(pulseSnapshot: DocumentSnapshot): Promise<boolean> {
    const latestSnapshot = await this.pulseRef.get();
    return latestSnapshot.get('rev') === pulseSnapshot.get('rev');
  }

  /** Resolves to false if the pulse has changed since `pulseSnapshot`. */
  private async tryApply(
    { commit, addWrites }: FirestoreDecision<unknown>,
    pulseSnapshot: DocumentSnapshot,
  ): Promise<boolean> {
    if (!commit && !addWrites) {
      return this.isPulseCurrent(pulseSnapshot);
    }
    if (!pulseSnapshot.exists) {
      throw new SyncStop('notMember');
    }
    const { pulse, rows, device, info } = commit ?? buildCommit(pulseSnapshot.data() as Pulse, []);
    if (rows.length >= LARGE_BATCH_ROW_COUNT && !(await this.isPulseCurrent(pulseSnapshot))) {
      return false;
    }
    const batch = this.firestore.batch();
    batch.update(this.pulseRef, { ...pulse }, { lastUpdateTime: pulseSnapshot.updateTime });
    for (const write of rows) {
      batch.set(this.ref.collection(write.kind).doc(write.row.id), encodeRecord(write));
    }
    if (device) {
      batch.set(getDeviceLogRef(this.ref, device.key), device.log);
    }
    if (info) {
      batch.update(this.ref, info);
    }
    enqueueChangeLog(batch, this.ref, pulse.rev, rows);
    addWrites?.(batch);
    return tryCommit(batch);
  }
}
