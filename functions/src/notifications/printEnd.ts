import { getFunctions } from 'firebase-admin/functions';
import type { PrintEnd } from '@/domain/notifications/changeLog';
import { buildPrintFinishedNotification } from '@/domain/notifications/notification';
import { getPlannedEndTime } from '@/domain/orders/printJobs';
import type { Records } from '@/domain/records/records';
import { WorkingCopy } from '@/domain/sync/workingCopy';
import { region } from '../../../deployment.json';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import type { Server } from '../services';
import { deliverNotifications } from './delivery';

export interface PrintEndTask extends PrintEnd {
  workshopId: string;
}

export interface TaskScheduler {
  scheduleTask(task: PrintEndTask, runAt: number): Promise<void>;
}

/** Cloud Tasks rejects a delay over 30 days, so a longer print is rescheduled in steps. */
const MAX_DELAY_MS = 29 * 24 * 60 * 60 * 1000;

export const cloudTaskScheduler: TaskScheduler = {
  scheduleTask(task, runAt) {
    const queue = getFunctions().taskQueue(`locations/${region}/functions/notifyPrintEnd`);
    return queue.enqueue(task, { scheduleTime: new Date(runAt) });
  },
};

export function schedulePrintEnd(
  { services }: Server,
  task: PrintEndTask,
  now: number,
): Promise<void> {
  return services.taskScheduler.scheduleTask(task, Math.min(task.endsAt, now + MAX_DELAY_MS));
}

/** Returns null if the job was stopped, deleted or given another end time. */
function buildTaskNotification(records: Records, { printJobId, endsAt }: PrintEndTask) {
  const printJob = records.get('printJob', printJobId);
  if (printJob?.state !== 'running' || getPlannedEndTime(printJob) !== endsAt) {
    return null;
  }
  return buildPrintFinishedNotification(records, printJob);
}

export async function handlePrintEnd(
  server: Server,
  task: PrintEndTask,
  now: number,
): Promise<void> {
  const workshop = new FirestoreWorkshop(server.firestore, task.workshopId);
  const notification = await workshop.read(reader =>
    new WorkingCopy(reader).compute(records => buildTaskNotification(records, task)),
  );
  if (!notification) {
    return;
  }
  if (now < task.endsAt) {
    await schedulePrintEnd(server, task, now);
    return;
  }
  await deliverNotifications(server, workshop, [notification], now);
}
