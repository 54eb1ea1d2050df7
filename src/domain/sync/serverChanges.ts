import type { Change } from '../records/change';
import { applyChange, latestStamp } from '../records/merge';
import { nextStamp } from '../records/stamp';
import { buildCommit, type Commit, type WorkshopReader } from './database';
import { WorkingCopy } from './workingCopy';

/**
 * The commit for changes that the server itself makes, such as a membership or
 * a client link. No rights are checked here.
 */
export async function commitServerChanges(
  reader: WorkshopReader,
  changes: readonly Change[],
  now: number,
): Promise<Commit> {
  const copy = new WorkingCopy(reader);
  await copy.load(changes);
  for (const change of changes) {
    const before = copy.row(change.kind, change.id);
    const stamp = nextStamp(before ? latestStamp(before) : null, now, 'server');
    const row = applyChange(before, { ...change, stamp }, null);
    if (row && row !== before) {
      copy.put({ kind: change.kind, row, bulk: false });
    }
  }
  return buildCommit(reader.pulse ?? { rev: 0, epoch: 0, kinds: {} }, copy.writes());
}
