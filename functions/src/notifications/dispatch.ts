import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  listNotifications,
  listPrintEnds,
  type LoggedWrite,
} from '@/domain/notifications/changeLog';
import { WorkingCopy } from '@/domain/sync/workingCopy';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import type { Server } from '../services';
import { deliverNotifications } from './delivery';
import { schedulePrintEnd } from './printEnd';
import { getQueueCollection } from './queue';

const DEBOUNCE_MS = 1000;
const MAX_DEBOUNCE_MS = 30_000;

/** Resolves to the signal once it has not changed for `DEBOUNCE_MS`, so a burst reads each ledger once. */
async function debounceSignal(signalRef: DocumentReference): Promise<DocumentSnapshot> {
  const deadline = Date.now() + MAX_DEBOUNCE_MS;
  let signal = await signalRef.get();
  let previousRev: number | undefined;
  while (signal.get('rev') !== previousRev && Date.now() < deadline) {
    previousRev = signal.get('rev');
    await sleep(DEBOUNCE_MS);
    signal = await signalRef.get();
  }
  return signal;
}

/** Resolves to false if a commit has changed the signal since it was read. */
async function tryDeleteSignal(signal: DocumentSnapshot): Promise<boolean> {
  try {
    await signal.ref.delete({ lastUpdateTime: signal.updateTime });
    return true;
  } catch (error) {
    if (Object(error).code === GrpcStatus.FAILED_PRECONDITION) {
      return false;
    }
    throw error;
  }
}

/** Idempotent: queue entries are deleted only after their notifications have been delivered. */
async function drainQueue(server: Server, workshopId: string, now: number): Promise<void> {
  const workshop = new FirestoreWorkshop(server.firestore, workshopId);
  const { entries, notifications, printEnds } = await workshop.read(async reader => {
    // Later entries describe writes that `reader` does not see.
    const queue = getQueueCollection(workshop.ref).orderBy('rev');
    const { docs } = await queue.endAt(reader.pulse?.rev ?? 0).get();
    if (!server.services.push) {
      return { entries: docs, notifications: [], printEnds: [] };
    }
    const changeLog: LoggedWrite[] = docs.flatMap(entry => JSON.parse(entry.get('changeLog')));
    return new WorkingCopy(reader).compute(records => ({
      entries: docs,
      notifications: listNotifications(records, changeLog),
      printEnds: listPrintEnds(records, changeLog),
    }));
  });
  await deliverNotifications(server, workshop, notifications, now);
  await Promise.all(
    printEnds.map(printEnd => schedulePrintEnd(server, { ...printEnd, workshopId }, now)),
  );
  const batch = server.firestore.batch();
  entries.forEach(entry => batch.delete(entry.ref));
  await batch.commit();
}

/** Drains the queue until no commit has touched `signalRef` meanwhile, then deletes it. */
export async function handleSignal(
  server: Server,
  workshopId: string,
  signalRef: DocumentReference,
): Promise<void> {
  let signal = await debounceSignal(signalRef);
  while (signal.exists) {
    await drainQueue(server, workshopId, Date.now());
    if (await tryDeleteSignal(signal)) {
      return;
    }
    signal = await debounceSignal(signalRef);
  }
}
