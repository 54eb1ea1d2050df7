import { remove, update } from '../records/change';
import type { Meta, Row } from '../records/kinds';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { authorizeMember, readLiveRow, type AuthorizedMember } from '../sync/authorization';
import type { WorkshopReader } from '../sync/database';
import { commitServerChanges } from '../sync/serverChanges';
import {
  assertCanManageAccess,
  commitAsManager,
  readRoleAccess,
  type TeamContext,
} from './permissions';

export function getMemberName({ name, email }: Row<'member'>): string {
  return name === '' ? email : name;
}

/** Returns the owner, the other active members, then the invitations, each group by name. */
export function listMembers(records: Records): Row<'member'>[] {
  const members = [...records.all('member')].sort((first, second) =>
    getMemberName(first).localeCompare(getMemberName(second)),
  );
  return [
    ...members.filter(({ roleId }) => roleId === 'owner'),
    ...members.filter(({ roleId, status }) => roleId !== 'owner' && status === 'active'),
    ...members.filter(({ status }) => status === 'invited'),
  ];
}

/** Returns the active members and the pending invitations. */
export async function readCurrentMembers(reader: WorkshopReader): Promise<Row<'member'>[]> {
  const rows: Meta[] = await reader.where('member', 'status', ['active', 'invited']);
  return rows as Row<'member'>[];
}

async function readManagedMember(
  reader: WorkshopReader,
  manager: AuthorizedMember,
  memberId: string,
) {
  const member = await readLiveRow(reader, 'member', memberId);
  if (!member || member.status === 'removed') {
    throw new Refusal('team:errors.memberNotFound');
  }
  if (memberId === manager.userId) {
    throw new Refusal('team:errors.ownRights');
  }
  assertCanManageAccess(manager, await readRoleAccess(reader, member.roleId));
  return member;
}

export function changeMemberRole(context: TeamContext, memberId: string, roleId: string) {
  return commitAsManager(context, async (reader, manager) => {
    const member = await readManagedMember(reader, manager, memberId);
    assertCanManageAccess(manager, await readRoleAccess(reader, roleId));
    if (member.status === 'invited') {
      return [update('member', memberId, { roleId, invitedBy: manager.userId })];
    }
    return [update('member', memberId, { roleId })];
  });
}

/** Removes a member or revokes an invitation. A member's row stays, because history refers to it. */
export function removeMember(context: TeamContext, memberId: string) {
  return commitAsManager(context, async (reader, manager) => {
    const member = await readManagedMember(reader, manager, memberId);
    if (member.status === 'invited') {
      return [remove('member', memberId)];
    }
    return [update('member', memberId, { status: 'removed' })];
  });
}

export function leaveWorkshop({ database, userId, now }: TeamContext): Promise<void> {
  return database.write(async reader => {
    const { access } = await authorizeMember(reader, userId, now);
    if (access.owner) {
      throw new Refusal('team:errors.ownerCannotLeave');
    }
    const changes = [update('member', userId, { status: 'removed' })];
    return { result: undefined, commit: await commitServerChanges(reader, changes, now) };
  });
}

/** Erases the name, address and drafts of `userId` from a workshop that they do not own. */
export function eraseMember({ database, userId, now }: TeamContext): Promise<void> {
  return database.write(async reader => {
    if (!reader.pulse) {
      return { result: undefined };
    }
    const drafts = await reader.where('draft', 'by', [userId]);
    const changes = [
      update('member', userId, { status: 'removed', name: '', email: '' }),
      ...drafts.map(draft => remove('draft', draft.id)),
    ];
    return { result: undefined, commit: await commitServerChanges(reader, changes, now) };
  });
}
