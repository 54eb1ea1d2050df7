import { mayRead, visibleRow } from '../access/reading';
import { KIND_NAMES, type AnyRow } from '../records/kinds';
import { authorizeSync } from './authorization';
import type { WorkshopDatabase } from './database';
import { SYNC_LIMITS, type PullReply, type PullRequest } from './protocol';

/**
 * One page of what changed. The last page finishes every kind at one moment, and
 * a record that changed between pages comes again, so all pages together are
 * exactly the workshop at that moment.
 */
export function answerPull(
  database: WorkshopDatabase,
  userId: string,
  request: PullRequest,
  now: number,
  rowsPerPage = SYNC_LIMITS.rowsPerPage,
): Promise<PullReply> {
  return database.read(async reader => {
    const member = await authorizeSync(reader, userId, request.protocol, now);
    const { access, plan, pulse } = member;
    const rows: PullReply['rows'] = {};
    const cursors = { ...request.cursors };
    const page = { now, rev: pulse.rev, epoch: pulse.epoch, access, plan, rows, cursors };
    let rowsLeft = rowsPerPage;
    let sizeLeft = SYNC_LIMITS.pageSize;

    for (const kind of KIND_NAMES.filter(name => mayRead(access, name))) {
      const cursor = cursors[kind] ?? { rev: 0 };
      const latest = pulse.kinds[kind] ?? 0;
      if (cursor.rev >= latest && !cursor.id) {
        continue;
      }
      const permittedRows: AnyRow[] = [];
      rows[kind] = permittedRows;
      for (const row of await reader.changedAfter(kind, cursor, rowsLeft)) {
        const permittedRow = visibleRow(member, kind, row);
        if (permittedRow) {
          permittedRows.push(permittedRow);
          sizeLeft -= JSON.stringify(permittedRow).length;
        }
        rowsLeft -= 1;
        if (rowsLeft === 0 || sizeLeft <= 0) {
          cursors[kind] = { rev: row.rev ?? 0, id: row.id };
          return { ...page, done: false };
        }
      }
      cursors[kind] = { rev: latest };
    }
    return { ...page, done: true };
  });
}
