import type { Change } from '@/domain/records/change';
import { takePushBatch, SYNC_LIMITS } from '@/domain/sync/protocol';
import type { Replica } from './replica';

/**
 * Saves many changes as small change sets, never splitting a group. Creating a
 * record that exists does nothing, so work that was cut short can be run again.
 */
export async function commitInBulk(
  replica: Replica,
  groups: readonly Change[][],
  onProgress?: (savedCount: number, totalCount: number) => void,
): Promise<void> {
  let savedCount = 0;
  while (savedCount < groups.length) {
    const batch = takePushBatch(
      groups
        .slice(savedCount, savedCount + SYNC_LIMITS.changesPerPush)
        .map(changes => ({ changes })),
    );
    await replica.commit(() => batch.flatMap(group => group.changes), { bulk: true });
    savedCount += batch.length;
    onProgress?.(savedCount, groups.length);
  }
}
