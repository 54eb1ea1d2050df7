import type { ChangeSet } from '@/domain/records/change';
import { recreate } from '@/domain/records/copy';
import {
  takePushBatch,
  PROTOCOL,
  SYNC_LIMITS,
  UNSEQUENCED,
  type Outcome,
  type PushReply,
  type SyncServer,
} from '@/domain/sync/protocol';
import type { Replica } from '../replica';
import {
  drop,
  NOTICE_TABLE,
  OUTBOX_TABLE,
  put,
  putLink,
  type OutboxEntry,
  type SyncLink,
  type SyncNotice,
} from '../replicaState';
import type { TableWrite } from '../storage/tableStore';
import { listUserRecords } from '../userRecords';

export function requireLink(replica: Replica): SyncLink {
  if (!replica.state.link) {
    throw new Error('Sync requires replica.state.link to be set');
  }
  return replica.state.link;
}

/** The change sets that the server has not answered yet. */
export function waitingEntries(replica: Replica): OutboxEntry[] {
  const settledSeq = replica.state.link?.settledSeq ?? 0;
  return replica.outbox.inOrder().filter(entry => entry.seq > settledSeq);
}

function pushChangeSets(
  replica: Replica,
  server: SyncServer,
  sets: ChangeSet[],
): Promise<PushReply> {
  return server.push({
    protocol: PROTOCOL,
    workshopId: requireLink(replica).workshopId,
    deviceId: replica.state.deviceId,
    sets: sets.map(({ seq, changes, bulk }) => ({ seq, changes, ...(bulk && { bulk }) })),
  });
}

function buildNoticeWrite(replica: Replica, outcome: Outcome, sets: ChangeSet[]): TableWrite {
  const metadata = { id: replica.newId(), at: replica.now() };
  if ('given' in outcome) {
    const { orderId, proposed, given } = outcome;
    return put<SyncNotice>(NOTICE_TABLE, {
      ...metadata,
      type: 'renumbered',
      orderId,
      proposed,
      given,
    });
  }
  const set =
    outcome.seq === UNSEQUENCED ? sets[outcome.index] : sets.find(({ seq }) => seq === outcome.seq);
  return put<SyncNotice>(NOTICE_TABLE, {
    ...metadata,
    type: 'refused',
    reason: outcome.refused,
    changes: set?.changes ?? [],
  });
}

/**
 * Sends the records that the workshop held before it synced. They do not change
 * meanwhile, because new actions go to the outbox, so a count is enough to resume.
 */
export async function uploadStoredRecords(
  replica: Replica,
  server: SyncServer,
  onProgress: (uploadedCount: number, totalCount: number) => void,
): Promise<void> {
  let uploadedCount = requireLink(replica).uploaded;
  if (uploadedCount === null) {
    return;
  }
  const records = listUserRecords(replica);
  while (uploadedCount !== null) {
    const startIndex: number = uploadedCount;
    onProgress(startIndex, records.length);
    const sets = takePushBatch(
      records
        .slice(startIndex, startIndex + SYNC_LIMITS.changesPerPush)
        .map(({ kind, row }): ChangeSet => ({
          seq: UNSEQUENCED,
          bulk: true,
          changes: [recreate(kind, row)],
        })),
    );
    const { outcomes } = await pushChangeSets(replica, server, sets);
    const endIndex = startIndex + sets.length;
    await replica.transact(state =>
      state.link?.uploaded === startIndex
        ? [
            ...outcomes.map(outcome => buildNoticeWrite(replica, outcome, sets)),
            putLink(state, { uploaded: endIndex < records.length ? endIndex : null }),
          ]
        : [],
    );
    uploadedCount = requireLink(replica).uploaded;
  }
}

/** Sends the head of the outbox. Resolves to whether more is waiting. */
export async function pushNext(replica: Replica, server: SyncServer): Promise<boolean> {
  let sets: OutboxEntry[] = [];
  let lastSeq = 0;
  await replica.transact(state => {
    sets = takePushBatch(waitingEntries(replica));
    lastSeq = sets[sets.length - 1]?.seq ?? 0;
    return lastSeq > requireLink(replica).sentSeq ? [putLink(state, { sentSeq: lastSeq })] : [];
  });
  if (sets.length === 0) {
    return false;
  }
  const reply = await pushChangeSets(replica, server, sets);
  await replica.transact(state => {
    // Another tab may have had the same answer first.
    const { settledSeq, settledRev } = requireLink(replica);
    const newOutcomes = reply.outcomes.filter(outcome => outcome.seq > settledSeq);
    return [
      ...newOutcomes.map(outcome => buildNoticeWrite(replica, outcome, sets)),
      ...newOutcomes.flatMap(outcome =>
        'refused' in outcome ? drop(OUTBOX_TABLE, String(outcome.seq)) : [],
      ),
      putLink(state, {
        settledSeq: Math.max(settledSeq, lastSeq),
        settledRev: Math.max(settledRev, reply.rev),
      }),
    ];
  });
  return waitingEntries(replica).length > 0;
}
