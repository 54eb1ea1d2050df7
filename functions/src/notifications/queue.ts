import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { buildChangeLog } from '@/domain/notifications/changeLog';
import type { RowWrite } from '@/domain/sync/database';

export const SIGNALS_COLLECTION = 'notificationSignals';
/** A new signal id per interval means that a failed dispatcher cannot block later notifications. */
const SIGNAL_INTERVAL_MS = 5 * 60_000;

export function getQueueCollection(workshopRef: DocumentReference) {
  return workshopRef.collection('notificationQueue');
}

/**
 * Adds the change log of revision `rev` to `batch`. Only the creation of a signal triggers a
 * function, so a burst of pushes costs one invocation rather than one per record.
 */
export function enqueueChangeLog(
  batch: WriteBatch,
  workshopRef: DocumentReference,
  rev: number,
  writes: readonly RowWrite[],
): void {
  const changeLog = buildChangeLog(writes);
  if (changeLog.length === 0) {
    return;
  }
  const signalId = String(Math.floor(Date.now() / SIGNAL_INTERVAL_MS));
  batch.set(getQueueCollection(workshopRef).doc(), { rev, changeLog: JSON.stringify(changeLog) });
  batch.set(workshopRef.collection(SIGNALS_COLLECTION).doc(signalId), { rev });
}
