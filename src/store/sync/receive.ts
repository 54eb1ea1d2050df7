import { visibleRow } from '@/domain/access/reading';
import type { Access } from '@/domain/access/sections';
import { KIND_NAMES, KINDS } from '@/domain/records/kinds';
import { stampTime } from '@/domain/records/stamp';
import { PROTOCOL, type Cursors, type PullReply, type SyncServer } from '@/domain/sync/protocol';
import type { Replica } from '../replica';
import { drop, OUTBOX_TABLE, put, putLink } from '../replicaState';
import type { TableWrite } from '../storage/tableStore';
import { requireLink } from './send';

// A smaller difference is the network's delay rather than a wrong clock.
const CLOCK_TOLERANCE_MS = 2000;

function isSameAccess(a: Access, b: Access): boolean {
  return (
    a.seeMoney === b.seeMoney && a.owner === b.owner && a.sections.join() === b.sections.join()
  );
}

/** Removes at once what the new role forbids, and resets the cursors. */
function changeRole(replica: Replica, access: Access): Promise<void> {
  return replica.transact(
    state => {
      const member = { userId: requireLink(replica).userId, access };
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
  /** The cursors of the first request. */
  startCursors: Cursors;
  lastPage: PullReply;
  rows: TableWrite[];
  clockOffset: number;
}

/** The server read `serverTime` at some device time between `sentAt` and `receivedAt`. */
function estimateClockOffset(serverTime: number, sentAt: number, receivedAt: number): number {
  const offset = serverTime - Math.min(Math.max(serverTime, sentAt), receivedAt);
  return Math.abs(offset) > CLOCK_TOLERANCE_MS ? Math.round(offset) : 0;
}

/** Resolves to null if the member's access has changed, which invalidates the cursors. */
async function downloadPages(
  replica: Replica,
  server: SyncServer,
  onProgress: (rowCount: number) => void,
): Promise<Download | null> {
  const { workshopId, access, cursors: startCursors } = requireLink(replica);
  const rows: TableWrite[] = [];
  let cursors = startCursors;
  for (;;) {
    const sentAt = replica.device.now();
    const page = await server.pull({ protocol: PROTOCOL, workshopId, cursors });
    const clockOffset = estimateClockOffset(page.now, sentAt, replica.device.now());
    if (!isSameAccess(page.access, access)) {
      await changeRole(replica, page.access);
      return null;
    }
    for (const kind of KIND_NAMES) {
      page.rows[kind]?.forEach(row => rows.push(put(kind, row)));
    }
    if (page.done) {
      return { startCursors, lastPage: page, rows, clockOffset };
    }
    cursors = page.cursors;
    onProgress(rows.length);
  }
}

/** Resolves to false if another tab pulled meanwhile, which makes `download` stale. */
async function applyDownload(replica: Replica, download: Download): Promise<boolean> {
  const { startCursors, lastPage, rows, clockOffset } = download;
  const { rev, epoch, now, plan } = lastPage;
  // A kind that this version does not know is pulled whole once it does.
  const cursors = Object.fromEntries(
    Object.entries(lastPage.cursors).filter(([kind]) => kind in KINDS),
  );
  let isCurrent = false;
  await replica.transact(
    state => {
      const link = requireLink(replica);
      isCurrent =
        JSON.stringify(link.cursors) === JSON.stringify(startCursors) &&
        isSameAccess(link.access, lastPage.access);
      if (!isCurrent) {
        return [];
      }
      const appliedEntries = replica.outbox
        .inOrder()
        .filter(entry => entry.seq <= link.settledSeq && rev >= link.settledRev);
      const hasFutureStamp =
        state.lastStamp && stampTime(state.lastStamp) > now + CLOCK_TOLERANCE_MS;
      return [
        ...rows,
        ...appliedEntries.map(entry => drop(OUTBOX_TABLE, entry.id)),
        putLink(
          { ...state, plan, lastStamp: hasFutureStamp ? null : state.lastStamp },
          { cursors, rev, epoch, clockOffset, lastSyncAt: now },
        ),
      ];
    },
    Object.keys(startCursors).length === 0 ? { bulk: true } : {},
  );
  return isCurrent;
}

/** Pulls every page, then applies them in one write, so half an action is never seen. */
export async function pullChanges(
  replica: Replica,
  server: SyncServer,
  onProgress: (rowCount: number) => void,
): Promise<void> {
  let isApplied = false;
  while (!isApplied) {
    const download = await downloadPages(replica, server, onProgress);
    isApplied = download !== null && (await applyDownload(replica, download));
  }
}
