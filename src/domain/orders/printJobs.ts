import { create, update, type Action } from '../records/change';
import type { Fields, Row } from '../records/kinds';
import type { OrderStatus } from '../records/orderFields';
import type { Records } from '../records/records';
import { setOrderStatus } from './status';

type PrintJob = Fields<'printJob'>;

const STATUSES_BEFORE_PRINTING: readonly OrderStatus[] = ['new', 'quoted', 'inProgress'];

export function getPlannedEndTime(printJob: PrintJob): number {
  return printJob.startedAt + printJob.seconds * 1000;
}

/** A job ends at its planned end time without a write, so `state` alone is not sufficient. */
export function isPrintJobRunning(printJob: PrintJob, now: number): boolean {
  return printJob.state === 'running' && now < getPlannedEndTime(printJob);
}

/** Returns the whole seconds the machine has run, from 0 to `printJob.seconds`, in any state. */
export function calculateElapsedSeconds(printJob: PrintJob, now: number): number {
  const elapsedSeconds = Math.floor(((printJob.endedAt ?? now) - printJob.startedAt) / 1000);
  return Math.min(printJob.seconds, Math.max(0, elapsedSeconds));
}

/** Returns the jobs still running at `now`, the first to end first. */
export function listRunningPrintJobs(records: Records, now: number): Row<'printJob'>[] {
  return records
    .where('printJob', 'state', 'running')
    .filter(printJob => isPrintJobRunning(printJob, now))
    .sort((first, second) => getPlannedEndTime(first) - getPlannedEndTime(second));
}

/** Starts a timer, and moves its order to Printing if it has not got that far. */
export function startPrintJob(input: Pick<PrintJob, 'orderId' | 'machineId' | 'seconds'>): Action {
  return context => {
    const { records, now, newId } = context;
    const changes = [
      create('printJob', newId(), { ...input, startedAt: now, state: 'running', endedAt: null }),
    ];
    const order = records.get('order', input.orderId);
    if (order && STATUSES_BEFORE_PRINTING.includes(order.status)) {
      changes.push(...setOrderStatus(order.id, 'printing')(context));
    }
    return changes;
  };
}

export function stopPrintJob(printJobId: string, state: 'finished' | 'cancelled'): Action {
  return ({ records, now }) => {
    const printJob = records.get('printJob', printJobId);
    if (!printJob || !isPrintJobRunning(printJob, now)) {
      return [];
    }
    return [update('printJob', printJobId, { state, endedAt: now })];
  };
}
