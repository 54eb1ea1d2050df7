import { canSync, type PlanId } from '../access/plans';
import type { Member } from '../access/reading';
import { BUILT_IN_ROLES, type Access } from '../access/sections';
import type { Kind, Row } from '../records/kinds';
import type { WorkshopInfo, WorkshopReader } from './database';
import { PROTOCOL, SyncStop, type Pulse } from './protocol';

export interface Admitted extends Member {
  plan: PlanId;
  pulse: Pulse;
}

export function planAt({ plan, planUntil }: WorkshopInfo, now: number): PlanId {
  return planUntil === null || now < planUntil ? plan : 'lite';
}

export async function liveRow<K extends Kind>(
  reader: WorkshopReader,
  kind: K,
  id: string,
): Promise<Row<K> | undefined> {
  const [row] = await reader.rows([{ kind, id }]);
  return row?.deleted ? undefined : (row as Row<K> | undefined);
}

export async function accessOfRole(reader: WorkshopReader, roleId: string): Promise<Access> {
  const builtIn = Object.entries(BUILT_IN_ROLES).find(([id]) => id === roleId);
  if (builtIn) {
    return builtIn[1];
  }
  const role = await liveRow(reader, 'role', roleId);
  return { sections: role?.sections ?? [], seeMoney: role?.seeMoney ?? false, owner: false };
}

/** An active member and their rights, whatever the plan. */
export async function admitMember(
  reader: WorkshopReader,
  userId: string,
  now: number,
): Promise<Admitted> {
  const { pulse } = reader;
  const [info, member] = await Promise.all([reader.info(), liveRow(reader, 'member', userId)]);
  if (!pulse || !info || member?.status !== 'active') {
    throw new SyncStop('notMember');
  }
  const access = await accessOfRole(reader, member.roleId);
  return { userId, access, plan: planAt(info, now), pulse };
}

export async function admitToSync(
  reader: WorkshopReader,
  userId: string,
  protocol: number,
  now: number,
): Promise<Admitted> {
  const admitted = await admitMember(reader, userId, now);
  if (protocol < PROTOCOL) {
    throw new SyncStop('outdated');
  }
  if (!canSync(admitted.plan, admitted.access)) {
    throw new SyncStop('plan', admitted.plan);
  }
  return admitted;
}
