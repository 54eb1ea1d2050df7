import {
  calculateElapsedSeconds,
  listRunningPrintJobs,
  startPrintJob,
  stopPrintJob,
} from '@/domain/orders/printJobs';
import { create } from '@/domain/records/change';
import { order, T0 } from '../../../../test/support/records';
import { openReplica } from '../../../../test/support/store';

const ONE_MINUTE_JOB = {
  orderId: null,
  machineId: 'MK4',
  startedAt: T0,
  seconds: 60,
  state: 'running',
  endedAt: null,
};

test.each([
  ['while it runs', {}, T0 + 20_500, 20],
  ['after its planned end', {}, T0 + 900_000, 60],
  ['on a clock that is behind', {}, T0 - 5000, 0],
  ['after it was stopped', { state: 'cancelled', endedAt: T0 + 10_000 }, T0 + 900_000, 10],
])('the elapsed seconds of a job %s', (_, fields, now, expected) => {
  expect(calculateElapsedSeconds({ ...ONE_MINUTE_JOB, ...fields }, now)).toBe(expected);
});

test.each([
  [59_999, 1],
  [60_000, 0],
])('%i ms into a one-minute job, %i jobs are running', async (elapsedMs, expectedCount) => {
  const { records } = await openReplica([create('printJob', 'job', ONE_MINUTE_JOB)]);
  expect(listRunningPrintJobs(records, T0 + elapsedMs)).toHaveLength(expectedCount);
});

test.each([
  ['quoted', 'printing'],
  ['ready', 'ready'],
])('starting a timer leaves a %s order as %s', async (status, expected) => {
  const replica = await openReplica([order('order', 1, { status })]);
  await replica.commit(startPrintJob({ orderId: 'order', machineId: 'MK4', seconds: 60 }));
  expect(replica.records.get('order', 'order').status).toBe(expected);
});

test('a job that has already ended cannot be cancelled', async () => {
  const replica = await openReplica([create('printJob', 'job', ONE_MINUTE_JOB)]);
  expect(stopPrintJob('job', 'cancelled')({ ...replica.context(), now: T0 + 60_000 })).toEqual([]);
});
