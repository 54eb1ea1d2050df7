import { canSync, type PlanId } from '../access/plans';
import type { Member } from '../access/reading';
import { BUILT_IN_ROLES, type Access } from '../access/sections';
import type { Kind, Row } from '../records/kinds';
import type { WorkshopInfo, WorkshopReader } from './database';
import { PROTOCOL, SyncStop, type Pulse } from './protocol';

export interface AuthorizedMember extends Member {
  plan: PlanId;
  pulse: Pulse;
}

export function getEffectivePlan(
  { plan, planUntil }: Pick<WorkshopInfo, 'plan' | 'planUntil'>,
  now: number,
): PlanId {
  return planUntil === null || now < planUntil ? plan : 'lite';
}

export async function readLiveRow<K extends Kind>(
  reader: WorkshopReader,
  kind: K,
  id: string,
): Promise<Row<K> | undefined> {
  const [row] = await reader.rows([{ kind, id }]);
  return row?.deleted ? undefined : (row as Row<K> | undefined);
}

export async function readEffectiveAccess(reader: WorkshopReader, roleId: string): Promise<Access> {
  const builtIn = Object.entries(BUILT_IN_ROLES).find(([id]) => id === roleId);
  if (builtIn) {
    return builtIn[1];
  }
  const role = await readLiveRow(reader, 'role', roleId);
  return { sections: role?.sections ?? [], seeMoney: role?.seeMoney ?? false, owner: false };
}

/** An active member and their rights, whatever the plan. */
export async function authorizeMember(
  reader: WorkshopReader,
  userId: string,
  now: number,
): Promise<AuthorizedMember> {
  const { pulse } = reader;
  const [info, member] = await Promise.all([reader.info(), readLiveRow(reader, 'member', userId)]);
  if (!pulse || !info || member?.status !== 'active') {
    throw new SyncStop('notMember');
  }
  const access = await readEffectiveAccess(reader, member.roleId);
  return { userId, access, plan: getEffectivePlan(info, now), pulse };
}

export async function authorizeSync(
  reader: WorkshopReader,
  userId: string,
  protocol: number,
  now: number,
): Promise<AuthorizedMember> {
  const member = await authorizeMember(reader, userId, now);
  if (protocol < PROTOCOL) {
    throw new SyncStop('outdated');
  }
  if (!canSync(member.plan, member.access)) {
    throw new SyncStop('plan', member.plan);
  }
  return member;
}
