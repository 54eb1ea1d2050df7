import type { UserRecord } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { Refusal } from '@/domain/refusal';
import {
  ACCEPT_INVITATION,
  CHANGE_MEMBER_ROLE,
  DECLINE_INVITATION,
  DELETE_ROLE,
  INVITE_MEMBER,
  LEAVE_WORKSHOP,
  LIST_INVITATIONS,
  REMOVE_MEMBER,
  SAVE_ROLE,
} from '@/domain/server/teamCallables';
import { acceptInvitation, declineInvitation, inviteMember } from '@/domain/team/invitations';
import { changeMemberRole, leaveWorkshop, removeMember } from '@/domain/team/members';
import type { TeamContext } from '@/domain/team/permissions';
import { deleteRole, saveRole } from '@/domain/team/roles';
import type { Callable } from '@/domain/server/callable';
import { createCallable } from '../callable';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import type { Server } from '../services';
import { getDisplayName, readVerifiedUser } from '../signIn/users';
import { listInvitations, sendInvitationMail } from './invitations';

function getInvitee(user: UserRecord) {
  if (!user.email) {
    throw new Refusal('team:errors.invalidInvitation');
  }
  return { verifiedEmail: user.email.toLowerCase(), name: getDisplayName(user) };
}

export function createTeamFunctions(server: Server) {
  const { firestore, auth } = server;

  function createTeamCallable<Request extends { workshopId: string }, Response>(
    callable: Callable<Request, Response>,
    handleRequest: (request: Request, context: TeamContext, user: UserRecord) => Promise<Response>,
  ) {
    return createCallable(callable, async (request, { caller, now }) => {
      // A token from before an account takeover must not be able to grant lasting access.
      const user = await readVerifiedUser(auth, caller);
      const database = new FirestoreWorkshop(firestore, request.workshopId);
      return handleRequest(request, { database, userId: user.uid, now }, user);
    });
  }

  return {
    ...createTeamCallable(INVITE_MEMBER, async (request, context) => {
      const invitation = { ...request, invitationId: randomUUID() };
      await inviteMember(context, invitation);
      return {
        isMailSent: await sendInvitationMail(server, invitation, context.userId, context.now),
      };
    }),
    ...createCallable(LIST_INVITATIONS, async (_request, { caller, now }) => {
      if (!caller.email || !caller.isEmailVerified) {
        return { invitations: [] };
      }
      return { invitations: await listInvitations(firestore, caller.email.toLowerCase(), now) };
    }),
    ...createTeamCallable(ACCEPT_INVITATION, ({ invitationId }, context, user) =>
      acceptInvitation(context, { invitationId, ...getInvitee(user) }),
    ),
    ...createTeamCallable(DECLINE_INVITATION, ({ invitationId }, context, user) =>
      declineInvitation(context, invitationId, getInvitee(user).verifiedEmail),
    ),
    ...createTeamCallable(CHANGE_MEMBER_ROLE, ({ memberId, roleId }, context) =>
      changeMemberRole(context, memberId, roleId),
    ),
    ...createTeamCallable(REMOVE_MEMBER, ({ memberId }, context) =>
      removeMember(context, memberId),
    ),
    ...createTeamCallable(LEAVE_WORKSHOP, (_request, context) => leaveWorkshop(context)),
    ...createTeamCallable(SAVE_ROLE, ({ roleId, role }, context) =>
      saveRole(context, roleId, role),
    ),
    ...createTeamCallable(DELETE_ROLE, ({ roleId }, context) => deleteRole(context, roleId)),
  };
}
