import { PLANS } from '../access/plans';
import { BUILT_IN_ROLES, type Access } from '../access/sections';
import type { Change } from '../records/change';
import type { Row } from '../records/kinds';
import { Refusal } from '../refusal';
import { authorizeMember, readLiveRow, type AuthorizedMember } from '../sync/authorization';
import type { WorkshopDatabase, WorkshopReader } from '../sync/database';
import { commitServerChanges } from '../sync/serverChanges';

/** The workshop, caller and server time of one request. */
export interface TeamContext {
  database: WorkshopDatabase;
  userId: string;
  now: number;
}

type BuiltInRoleId = keyof typeof BUILT_IN_ROLES;

export function isBuiltInRole(roleId: string): roleId is BuiltInRoleId {
  return Object.keys(BUILT_IN_ROLES).includes(roleId);
}

export function getCustomRoleAccess({ sections, seeMoney }: Row<'role'>): Access {
  return { sections, seeMoney, owner: false };
}

/** Whether `manager` may grant or revoke `target`: it must hold Team and every right in `target`. */
export function canManageAccess(manager: Access, target: Access): boolean {
  if (!manager.sections.includes('team') || target.owner) {
    return false;
  }
  if (target.seeMoney && !manager.seeMoney) {
    return false;
  }
  return target.sections.every(section => manager.sections.includes(section));
}

export function assertCanManageAccess(manager: AuthorizedMember, target: Access): void {
  if (!canManageAccess(manager.access, target)) {
    throw new Refusal('team:errors.exceedsOwnRights');
  }
}

export function assertTeamPlan({ plan }: Pick<AuthorizedMember, 'plan'>): void {
  if (!PLANS[plan].members) {
    throw new Refusal('team:errors.needsTeamPlan');
  }
}

/** Throws a `Refusal` if `roleId` names no role. */
export async function readRoleAccess(reader: WorkshopReader, roleId: string): Promise<Access> {
  if (isBuiltInRole(roleId)) {
    return BUILT_IN_ROLES[roleId];
  }
  const role = await readLiveRow(reader, 'role', roleId);
  if (!role) {
    throw new Refusal('team:errors.roleNotFound');
  }
  return getCustomRoleAccess(role);
}

/** Commits the result of `buildChanges` for a caller who holds the Team section. */
export function commitAsManager(
  { database, userId, now }: TeamContext,
  buildChanges: (reader: WorkshopReader, manager: AuthorizedMember) => Promise<Change[]>,
): Promise<void> {
  return database.write(async reader => {
    const manager = await authorizeMember(reader, userId, now);
    if (!manager.access.sections.includes('team')) {
      throw new Refusal('common:errors.notAllowed');
    }
    const changes = await buildChanges(reader, manager);
    return { result: undefined, commit: await commitServerChanges(reader, changes, now) };
  });
}
