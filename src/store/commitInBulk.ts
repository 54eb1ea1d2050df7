import type { Change } from '@/domain/records/change';
import { firstPush, SYNC_LIMITS } from '@/domain/sync/protocol';
import type { Replica } from './replica';

/**
 * Saves many changes as small change sets, never splitting a group. Creating a
 * record that exists does nothing, so work that was cut short can be run again.
 */
export async function commitInBulk(
  replica: Replica,
  groups: readonly Change[][],
  onProgress?: (done: number, total: number) => void,
): Promise<void> {
  let done = 0;
  while (done < groups.length) {
    const next = firstPush(
      groups.slice(done, done + SYNC_LIMITS.changesPerPush).map(changes => ({ changes })),
    );
    await replica.commit(() => next.flatMap(group => group.changes), { bulk: true });
    done += next.length;
    onProgress?.(done, groups.length);
  }
}
