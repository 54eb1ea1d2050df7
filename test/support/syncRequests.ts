import { randomUUID } from 'node:crypto';
import { nextStamp } from '@/domain/records/stamp';
import { PULL, PUSH } from '@/domain/server/syncCallables';
import { PROTOCOL } from '@/domain/sync/protocol';
import { callFunction } from './emulators';

/** Builds a push from a new device, with one change set per entry of `changes`. */
export function buildPushRequest({ workshopId }, changes) {
  const deviceId = randomUUID().slice(0, 8);
  const stamp = nextStamp(null, Date.now(), deviceId);
  const sets = changes.map((change, index) => ({
    seq: index + 1,
    changes: [{ ...change, stamp }],
  }));
  return { protocol: PROTOCOL, workshopId, deviceId, sets };
}

export function buildPullRequest({ workshopId }, cursors = {}) {
  return { protocol: PROTOCOL, workshopId, cursors };
}

export function pushAs(user, workshop, changes) {
  return callFunction(user, PUSH, buildPushRequest(workshop, changes));
}

export function pullAs(user, workshop, cursors = {}) {
  return callFunction(user, PULL, buildPullRequest(workshop, cursors));
}
