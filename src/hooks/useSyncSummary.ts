import { useStore } from 'zustand';
import { waitingEntries } from '@/store/sync/send';
import type { SyncStatus } from '@/store/sync/syncLoop';
import { useAccountManager } from './useAccount';
import { useReplicaValue } from './useReplica';

export type SyncState =
  'synced' | 'sending' | 'connecting' | 'offline' | 'uploading' | 'downloading' | 'paused';

export interface SyncSummary {
  state: SyncState;
  status: SyncStatus;
  unsentCount: number;
  refusedCount: number;
}

function getSyncState({ phase }: SyncStatus, outboxCount: number): SyncState {
  if (phase === 'stopped') {
    return 'paused';
  }
  if (phase === 'connected') {
    return outboxCount > 0 ? 'sending' : 'synced';
  }
  return phase;
}

/** Returns null while the open workshop does not sync. */
export function useSyncSummary(): SyncSummary | null {
  const status = useStore(useAccountManager().sync.state, state => state.status);
  const outboxCount = useReplicaValue(replica => waitingEntries(replica).length);
  const refusedCount = useReplicaValue(
    replica => replica.notices().filter(notice => notice.type === 'refused').length,
  );
  if (!status) {
    return null;
  }
  const uploadCount = status.phase === 'uploading' ? status.total - status.done : 0;
  const state = getSyncState(status, outboxCount);
  return { state, status, unsentCount: outboxCount + uploadCount, refusedCount };
}
