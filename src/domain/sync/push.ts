import type { Member } from '../access/reading';
import { mayChange } from '../access/writing';
import type { ChangeSet, StampedChange } from '../records/change';
import type { AnyRow } from '../records/kinds';
import { applyChange, latestStamp } from '../records/merge';
import { nextStamp, stampTime, type Stamp } from '../records/stamp';
import { invalidField } from '../records/validate';
import { authorizeSync } from './authorization';
import { buildCommit, type WorkshopDatabase } from './database';
import { deriveMoneyFields, isCreatedWithoutMoney } from './fillMoney';
import { createOrderNumberAllocator, getProposedNumber } from './orderNumbers';
import {
  changeSetSchema,
  SYNC_LIMITS,
  UNSEQUENCED,
  type Outcome,
  type PushReply,
  type PushRequest,
  type RefusalReason,
} from './protocol';
import { WorkingCopy } from './workingCopy';

interface PushContext {
  member: Member;
  copy: WorkingCopy;
  clamp(stamp: Stamp, row: AnyRow | undefined): Stamp;
  allocateNumber(proposed: number): Promise<number>;
}

/** Clamps future stamps to `now`, keeping their order. */
function createStampClamp(now: number, deviceId: string): PushContext['clamp'] {
  let lastStamp = '';
  return (stamp, row) => {
    if (stampTime(stamp) <= now) {
      return stamp;
    }
    const rowStamp = row ? latestStamp(row) : '';
    lastStamp = nextStamp(rowStamp > lastStamp ? rowStamp : lastStamp, now, deviceId);
    return lastStamp;
  };
}

function parseChangeSet(raw: unknown): ChangeSet | undefined {
  const set = changeSetSchema.safeParse(raw).data;
  const isInvalid = (change: StampedChange) =>
    invalidField(change) !== undefined ||
    (change.op !== 'create' &&
      (set?.seq === UNSEQUENCED || (change.kind === 'order' && 'number' in change.fields)));
  return set?.changes.some(isInvalid) ? undefined : set;
}

/** Applies a change set to the working copy, up to the first change that fails. */
async function applySet(
  { member, copy, clamp, allocateNumber }: PushContext,
  { seq, changes, bulk }: ChangeSet,
): Promise<RefusalReason | Outcome[]> {
  const renumbered: Outcome[] = [];
  for (const change of changes) {
    const previousRow = copy.row(change.kind, change.id);
    if (!mayChange(member, change, previousRow)) {
      return 'denied';
    }
    if (!previousRow && change.op === 'update') {
      return 'missing';
    }
    if (previousRow && (previousRow.deleted || change.op === 'create')) {
      continue;
    }
    const fields = { ...change.fields };
    if (!member.access.seeMoney || (!bulk && isCreatedWithoutMoney(change))) {
      Object.assign(
        fields,
        await copy.compute(records => deriveMoneyFields(records, change, previousRow)),
      );
    }
    const proposed = getProposedNumber(change);
    const given = proposed && (await allocateNumber(proposed));
    if (given && given !== proposed) {
      fields.number = given;
      renumbered.push({ seq, orderId: change.id, proposed, given });
    }
    const stamp = clamp(change.stamp, previousRow);
    const row = applyChange(previousRow, { ...change, fields, stamp }, member.userId);
    if (row && JSON.stringify(row).length > SYNC_LIMITS.recordSize) {
      return 'invalid';
    }
    if (row && row !== previousRow) {
      copy.put({ kind: change.kind, row, bulk: Boolean(bulk) });
    }
  }
  return renumbered;
}

/** Applies `request.sets` in order, accepts or refuses each separately, and commits once. */
export function answerPush(
  database: WorkshopDatabase,
  userId: string,
  request: PushRequest,
  now: number,
): Promise<PushReply> {
  const deviceKey = `${userId}~${request.deviceId}`;
  const receivedSets = request.sets.map((raw, index) => ({
    seq: raw.seq,
    index,
    set: parseChangeSet(raw),
  }));
  const sequenceNumbers = receivedSets.map(({ seq }) => seq).filter(seq => seq !== UNSEQUENCED);

  return database.write(async reader => {
    const [member, deviceLog = { lastSeq: 0, outcomes: [] }] = await Promise.all([
      authorizeSync(reader, userId, request.protocol, now),
      reader.device(deviceKey),
    ]);
    const outcomes = deviceLog.outcomes.filter(({ seq }) => sequenceNumbers.includes(seq));
    const newSets = receivedSets.filter(
      ({ seq }) => seq === UNSEQUENCED || seq > deviceLog.lastSeq,
    );
    if (newSets.length === 0) {
      return { result: { rev: member.pulse.rev, outcomes } };
    }

    const changes = newSets.flatMap(({ set }) => set?.changes ?? []);
    const copy = new WorkingCopy(reader);
    const [allocateNumber] = await Promise.all([
      createOrderNumberAllocator(reader, changes),
      copy.load(changes),
    ]);
    const context = {
      member,
      copy,
      allocateNumber,
      clamp: createStampClamp(now, request.deviceId),
    };
    for (const { seq, index, set } of newSets) {
      const rollBack = copy.savePoint();
      const result = set ? await applySet(context, set) : 'invalid';
      if (typeof result === 'string') {
        rollBack();
        outcomes.push({ seq, index, refused: result });
      } else {
        outcomes.push(...result);
      }
    }

    if (sequenceNumbers.length === 0 && copy.writes().length === 0) {
      // A repeated upload must not move the pulse, which would trigger its sender to repeat it.
      return { result: { rev: member.pulse.rev, outcomes } };
    }
    const commit = buildCommit(member.pulse, copy.writes());
    // An upload request acknowledges nothing, so it must not replace the logged outcomes.
    if (sequenceNumbers.length > 0) {
      commit.device = {
        key: deviceKey,
        log: { lastSeq: Math.max(deviceLog.lastSeq, ...sequenceNumbers), outcomes },
      };
    }
    return { result: { rev: commit.pulse.rev, outcomes }, commit };
  });
}
