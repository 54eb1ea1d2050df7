import { SECTIONS } from '../access/sections';
import { remove, upsert } from '../records/change';
import type { Fields } from '../records/kinds';
import { Refusal } from '../refusal';
import { readLiveRow, type AuthorizedMember } from '../sync/authorization';
import type { WorkshopReader } from '../sync/database';
import { readCurrentMembers } from './members';
import {
  assertCanManageAccess,
  assertTeamPlan,
  commitAsManager,
  isBuiltInRole,
  readRoleAccess,
  type TeamContext,
} from './permissions';

async function assertCanEditRole(
  reader: WorkshopReader,
  manager: AuthorizedMember,
  roleId: string,
) {
  if (isBuiltInRole(roleId)) {
    throw new Refusal('team:errors.builtInRole');
  }
  const ownMembership = await readLiveRow(reader, 'member', manager.userId);
  if (ownMembership?.roleId === roleId) {
    throw new Refusal('team:errors.ownRights');
  }
  const [storedRole] = await reader.rows([{ kind: 'role', id: roleId }]);
  if (storedRole) {
    assertCanManageAccess(manager, await readRoleAccess(reader, roleId));
  }
}

/** Creates or replaces the custom role `roleId`. */
export function saveRole(context: TeamContext, roleId: string, role: Fields<'role'>) {
  return commitAsManager(context, async (reader, manager) => {
    assertTeamPlan(manager);
    await assertCanEditRole(reader, manager, roleId);
    const { name, seeMoney } = role;
    // Devices compare section lists in order, so the order must be canonical.
    const sections = SECTIONS.filter(section => role.sections.includes(section));
    assertCanManageAccess(manager, { sections, seeMoney, owner: false });
    return upsert('role', roleId, { name, sections, seeMoney });
  });
}

export function deleteRole(context: TeamContext, roleId: string) {
  return commitAsManager(context, async (reader, manager) => {
    await assertCanEditRole(reader, manager, roleId);
    const members = await readCurrentMembers(reader);
    if (members.some(member => member.roleId === roleId)) {
      throw new Refusal('team:errors.roleInUse');
    }
    return [remove('role', roleId)];
  });
}
