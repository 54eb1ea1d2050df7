import { visibleRow } from '@/domain/access/reading';
import type { Access } from '@/domain/access/sections';
import { KIND_NAMES, KINDS } from '@/domain/records/kinds';
import { stampTime } from '@/domain/records/stamp';
import { PROTOCOL, type PullReply, type SyncServer } from '@/domain/sync/protocol';
import type { Replica } from '../replica';
import { drop, OUTBOX_TABLE, put, putLink, type SyncLink } from '../replicaState';
import type { TableWrite } from '../storage/tableStore';
import { linkOf } from './send';

// A smaller difference is the network's delay rather than a wrong clock.
const CLOCK_TOLERANCE_MS = 2000;

function sameAccess(a: Access, b: Access): boolean {
  return (
    a.seeMoney === b.seeMoney && a.owner === b.owner && a.sections.join() === b.sections.join()
  );
}

/** Removes at once what the new role forbids, and arranges to pull afresh. */
function changeRole(replica: Replica, access: Access): Promise<void> {
  return replica.transact(
    state => {
      const member = { userId: linkOf(replica).userId, access };
      const stripped = KIND_NAMES.flatMap(kind =>
        replica.storedRows(kind).flatMap(stored => {
          const row = visibleRow(member, kind, stored);
          return row === stored ? [] : { table: kind, id: stored.id, row };
        }),
      );
      return [...stripped, putLink(state, { access, cursors: {} })];
    },
    { bulk: true },
  );
}

interface Download {
  /** The link as it was when the first page was asked for. */
  from: SyncLink;
  last: PullReply;
  rows: TableWrite[];
  clockOffset: number;
}

/** Resolves to false when another tab pulled meanwhile, which makes these pages stale. */
async function applyDownload(replica: Replica, download: Download): Promise<boolean> {
  const { from, last, rows, clockOffset } = download;
  const { cursors, rev, epoch, now, plan } = last;
  let current = false;
  await replica.transact(
    state => {
      const link = linkOf(replica);
      current =
        JSON.stringify(link.cursors) === JSON.stringify(from.cursors) &&
        sameAccess(link.access, last.access);
      if (!current) {
        return [];
      }
      const arrived = replica.outbox
        .inOrder()
        .filter(entry => entry.seq <= link.settledSeq && rev >= link.settledRev);
      const ranAhead = state.lastStamp && stampTime(state.lastStamp) > now + CLOCK_TOLERANCE_MS;
      return [
        ...rows,
        ...arrived.map(entry => drop(OUTBOX_TABLE, entry.id)),
        putLink(
          { ...state, plan, lastStamp: ranAhead ? null : state.lastStamp },
          { cursors, rev, epoch, clockOffset, lastSyncAt: now },
        ),
      ];
    },
    Object.keys(from.cursors).length === 0 ? { bulk: true } : {},
  );
  return current;
}

/** Pulls every page, then applies them in one write, so half an action is never seen. */
export async function pullChanges(
  replica: Replica,
  server: SyncServer,
  onProgress: (records: number) => void,
): Promise<void> {
  const from = linkOf(replica);
  const rows: TableWrite[] = [];
  let { cursors } = from;
  for (;;) {
    const askedAt = replica.device.now();
    const page = await server.pull({ protocol: PROTOCOL, workshopId: from.workshopId, cursors });
    // The server read its clock at some time between the question and the answer.
    const ahead = page.now - Math.min(Math.max(page.now, askedAt), replica.device.now());
    if (!sameAccess(page.access, from.access)) {
      await changeRole(replica, page.access);
      break;
    }
    for (const kind of KIND_NAMES) {
      page.rows[kind]?.forEach(row => rows.push(put(kind, row)));
    }
    cursors = page.cursors;
    if (!page.done) {
      onProgress(rows.length);
      continue;
    }
    // A kind that this version does not know is pulled whole once it does.
    const known = Object.entries(cursors).filter(([kind]) => kind in KINDS);
    const last = { ...page, cursors: Object.fromEntries(known) };
    const clockOffset = Math.abs(ahead) > CLOCK_TOLERANCE_MS ? Math.round(ahead) : 0;
    if (await applyDownload(replica, { from, last, rows, clockOffset })) {
      return;
    }
    break;
  }
  return pullChanges(replica, server, onProgress);
}
