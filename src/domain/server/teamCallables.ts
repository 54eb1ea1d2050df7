import { z } from 'zod';
import type { PlanId } from '../access/plans';
import { NOTIFICATION_KINDS, type NotificationKind } from '../notifications/notification';
import { id, name } from '../records/field';
import type { Fields } from '../records/kinds';
import { roleFields } from '../records/teamFields';
import { emailSchema } from '../signIn/address';
import type { Callable } from './callable';

type InWorkshop<Request = object> = Request & { workshopId: string };

const workshopRequest = z.object({ workshopId: id });
const pushToken = z.string().min(1).max(4096);

export const INVITE_MEMBER: Callable<
  InWorkshop<{ email: string; roleId: string }>,
  { isMailSent: boolean }
> = {
  name: 'inviteMember',
  requestSchema: workshopRequest.extend({ email: emailSchema, roleId: id }),
};

export interface Invitation {
  workshopId: string;
  invitationId: string;
  workshopName: string;
  senderName: string;
}

export const LIST_INVITATIONS: Callable<object, { invitations: Invitation[] }> = {
  name: 'listInvitations',
  requestSchema: z.object({}),
};

export const ACCEPT_INVITATION: Callable<InWorkshop<{ invitationId: string }>, void> = {
  name: 'acceptInvitation',
  requestSchema: workshopRequest.extend({ invitationId: id }),
};

export const DECLINE_INVITATION: typeof ACCEPT_INVITATION = {
  name: 'declineInvitation',
  requestSchema: ACCEPT_INVITATION.requestSchema,
};

export const CHANGE_MEMBER_ROLE: Callable<
  InWorkshop<{ memberId: string; roleId: string }>,
  void
> = {
  name: 'changeMemberRole',
  requestSchema: workshopRequest.extend({ memberId: id, roleId: id }),
};

export const REMOVE_MEMBER: Callable<InWorkshop<{ memberId: string }>, void> = {
  name: 'removeMember',
  requestSchema: workshopRequest.extend({ memberId: id }),
};

export const LEAVE_WORKSHOP: Callable<InWorkshop, void> = {
  name: 'leaveWorkshop',
  requestSchema: workshopRequest,
};

export const SAVE_ROLE: Callable<InWorkshop<{ roleId: string; role: Fields<'role'> }>, void> = {
  name: 'saveRole',
  requestSchema: workshopRequest.extend({
    roleId: id,
    role: z.object({
      name: name.trim().min(1),
      sections: roleFields.sections.schema.min(1),
      seeMoney: z.boolean(),
    }),
  }),
};

export const DELETE_ROLE: Callable<InWorkshop<{ roleId: string }>, void> = {
  name: 'deleteRole',
  requestSchema: workshopRequest.extend({ roleId: id }),
};

/** Applies to the one workshop that the caller owns, and creates it if there is none. */
export const REDEEM_PURCHASE: Callable<{ receipt: string }, { plan: PlanId }> = {
  name: 'redeemPurchase',
  requestSchema: z.object({ receipt: z.string().min(1).max(100_000) }),
};

export const REGISTER_PUSH_TOKEN: Callable<
  { pushToken: string; mutedKinds: NotificationKind[] },
  void
> = {
  name: 'registerPushToken',
  requestSchema: z.object({
    pushToken,
    mutedKinds: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
  }),
};

/** Needs no sign-in, because a device calls it after signing out. */
export const UNREGISTER_PUSH_TOKEN: Callable<{ pushToken: string }, void> = {
  name: 'unregisterPushToken',
  requestSchema: z.object({ pushToken }),
};

export const DELETE_WORKSHOP: Callable<InWorkshop, void> = {
  name: 'deleteWorkshop',
  requestSchema: workshopRequest,
};

export const DELETE_ACCOUNT: Callable<object, void> = {
  name: 'deleteAccount',
  requestSchema: z.object({}),
};
