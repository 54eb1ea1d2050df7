import { create, remove, upsert } from '../records/change';
import type { Row } from '../records/kinds';
import { Refusal } from '../refusal';
import { readLiveRow, getEffectivePlan } from '../sync/authorization';
import type { WorkshopReader } from '../sync/database';
import { commitServerChanges } from '../sync/serverChanges';
import { readCurrentMembers } from './members';
import {
  assertCanManageAccess,
  assertTeamPlan,
  canManageAccess,
  commitAsManager,
  readRoleAccess,
  type TeamContext,
} from './permissions';

export const INVITATION_LIFETIME_DAYS = 7;
const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * 24 * 60 * 60 * 1000;
/** Counts active members and pending invitations. */
const MAX_TEAM_SIZE = 100;

interface NewInvitation {
  /** Must be random and unguessable. */
  invitationId: string;
  /** In lower case. */
  email: string;
  roleId: string;
}

/** Creates an invitation, replacing a pending one for the same `email`. */
export function inviteMember(context: TeamContext, { invitationId, email, roleId }: NewInvitation) {
  return commitAsManager(context, async (reader, manager) => {
    assertTeamPlan(manager);
    assertCanManageAccess(manager, await readRoleAccess(reader, roleId));
    const invitation = create('member', invitationId, {
      name: '',
      email,
      roleId,
      status: 'invited',
      invitedBy: manager.userId,
      expiresAt: context.now + INVITATION_LIFETIME_MS,
    });

    const members = await readCurrentMembers(reader);
    const existing = members.find(member => member.email === email);
    if (existing?.status === 'active') {
      throw new Refusal('team:errors.alreadyMember', { email });
    }
    if (existing) {
      assertCanManageAccess(manager, await readRoleAccess(reader, existing.roleId));
      return [remove('member', existing.id), invitation];
    }
    if (members.length >= MAX_TEAM_SIZE) {
      throw new Refusal('team:errors.teamFull', { max: MAX_TEAM_SIZE });
    }
    return [invitation];
  });
}

/**
 * Returns undefined unless the invitation is pending, unexpired, addressed to `verifiedEmail`,
 * and its sender could still grant its role.
 */
export async function readValidInvitation(
  reader: WorkshopReader,
  invitationId: string,
  verifiedEmail: string,
  now: number,
): Promise<Row<'member'> | undefined> {
  const invitation = await readLiveRow(reader, 'member', invitationId);
  if (invitation?.status !== 'invited' || invitation.email !== verifiedEmail) {
    return undefined;
  }
  const { invitedBy, expiresAt = 0 } = invitation;
  if (!invitedBy || now >= expiresAt) {
    return undefined;
  }
  const sender = await readLiveRow(reader, 'member', invitedBy);
  if (sender?.status !== 'active') {
    return undefined;
  }
  const senderAccess = await readRoleAccess(reader, sender.roleId);
  const offeredAccess = await readRoleAccess(reader, invitation.roleId);
  return canManageAccess(senderAccess, offeredAccess) ? invitation : undefined;
}

interface Acceptance {
  invitationId: string;
  verifiedEmail: string;
  name: string;
}

export function acceptInvitation(
  { database, userId, now }: TeamContext,
  { invitationId, verifiedEmail, name }: Acceptance,
): Promise<void> {
  return database.write(async reader => {
    const [info, invitation, membership] = await Promise.all([
      reader.info(),
      readValidInvitation(reader, invitationId, verifiedEmail, now),
      readLiveRow(reader, 'member', userId),
    ]);
    if (!info || !invitation) {
      throw new Refusal('team:errors.invalidInvitation');
    }
    if (membership?.status === 'active') {
      throw new Refusal('team:errors.alreadyMember', { email: verifiedEmail });
    }
    assertTeamPlan({ plan: getEffectivePlan(info, now) });
    const { email, roleId } = invitation;
    const changes = [
      remove('member', invitationId),
      ...upsert('member', userId, { name, email, roleId, status: 'active' }),
    ];
    return { result: undefined, commit: await commitServerChanges(reader, changes, now) };
  });
}

/** Deletes the invitation if it is addressed to `verifiedEmail`; otherwise does nothing. */
export function declineInvitation(
  { database, now }: TeamContext,
  invitationId: string,
  verifiedEmail: string,
): Promise<void> {
  return database.write(async reader => {
    const invitation = await readLiveRow(reader, 'member', invitationId);
    if (invitation?.status !== 'invited' || invitation.email !== verifiedEmail) {
      return { result: undefined };
    }
    const changes = [remove('member', invitationId)];
    return { result: undefined, commit: await commitServerChanges(reader, changes, now) };
  });
}
