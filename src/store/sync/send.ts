import type { ChangeSet } from '@/domain/records/change';
import { recreate } from '@/domain/records/copy';
import {
  firstPush,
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

export function linkOf(replica: Replica): SyncLink {
  if (!replica.state.link) {
    throw new Error('This workshop does not sync');
  }
  return replica.state.link;
}

/** The change sets that the server has not answered yet. */
export function waitingEntries(replica: Replica): OutboxEntry[] {
  const settledSeq = replica.state.link?.settledSeq ?? 0;
  return replica.outbox.inOrder().filter(entry => entry.seq > settledSeq);
}

function send(replica: Replica, server: SyncServer, sets: ChangeSet[]): Promise<PushReply> {
  return server.push({
    protocol: PROTOCOL,
    workshopId: linkOf(replica).workshopId,
    deviceId: replica.state.deviceId,
    sets: sets.map(({ seq, changes, bulk }) => ({ seq, changes, ...(bulk && { bulk }) })),
  });
}

function noticeWrite(replica: Replica, outcome: Outcome, sets: ChangeSet[]): TableWrite {
  const stamp = { id: replica.newId(), at: replica.now() };
  if ('given' in outcome) {
    const { orderId, proposed, given } = outcome;
    return put<SyncNotice>(NOTICE_TABLE, {
      ...stamp,
      type: 'renumbered',
      orderId,
      proposed,
      given,
    });
  }
  const set =
    outcome.seq === UNSEQUENCED ? sets[outcome.index] : sets.find(({ seq }) => seq === outcome.seq);
  return put<SyncNotice>(NOTICE_TABLE, {
    ...stamp,
    type: 'refused',
    reason: outcome.refused,
    changes: set?.changes ?? [],
  });
}

/**
 * Sends the records that the workshop held before it synced. They stand still
 * meanwhile, because new actions go to the outbox, so a count is enough to resume.
 */
export async function uploadStored(
  replica: Replica,
  server: SyncServer,
  onProgress: (done: number, total: number) => void,
): Promise<void> {
  let done = linkOf(replica).uploaded;
  if (done === null) {
    return;
  }
  const records = listUserRecords(replica);
  while (done !== null) {
    const from: number = done;
    onProgress(from, records.length);
    const sets = firstPush(
      records.slice(from, from + SYNC_LIMITS.changesPerPush).map(({ kind, row }): ChangeSet => ({
        seq: UNSEQUENCED,
        bulk: true,
        changes: [recreate(kind, row)],
      })),
    );
    const { outcomes } = await send(replica, server, sets);
    const sent = from + sets.length;
    await replica.transact(state =>
      state.link?.uploaded === from
        ? [
            ...outcomes.map(outcome => noticeWrite(replica, outcome, sets)),
            putLink(state, { uploaded: sent < records.length ? sent : null }),
          ]
        : [],
    );
    done = linkOf(replica).uploaded;
  }
}

/** Sends the head of the outbox. Resolves to whether more is waiting. */
export async function pushNext(replica: Replica, server: SyncServer): Promise<boolean> {
  let sets: OutboxEntry[] = [];
  let lastSeq = 0;
  await replica.transact(state => {
    sets = firstPush(waitingEntries(replica));
    lastSeq = sets[sets.length - 1]?.seq ?? 0;
    return lastSeq > linkOf(replica).sentSeq ? [putLink(state, { sentSeq: lastSeq })] : [];
  });
  if (sets.length === 0) {
    return false;
  }
  const reply = await send(replica, server, sets);
  await replica.transact(state => {
    // Another tab may have had the same answer first.
    const { settledSeq, settledRev } = linkOf(replica);
    const news = reply.outcomes.filter(outcome => outcome.seq > settledSeq);
    return [
      ...news.map(outcome => noticeWrite(replica, outcome, sets)),
      ...news.flatMap(outcome =>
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
