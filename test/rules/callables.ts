import { randomUUID } from 'node:crypto';
import { create } from '@/domain/records/change';
import { createReceipt } from '../support/localServer';
import { createEmail, createPhoneNumber } from '../support/mailbox';
import { order } from '../support/records';
import { buildPullRequest, buildPushRequest } from '../support/syncRequests';
import { ACTORS, MEMBERS, SIGNED_IN } from './actors';

const MANAGERS = ['coowner', 'owner'];
const ROLE = { name: 'Packer', sections: ['stock'], seeMoney: false };
const WRONG_CODE = { sessionToken: 'none', code: '000000' };

async function createRecord(workshop, buildChange) {
  const id = randomUUID();
  await workshop.saveChanges([buildChange(id)]);
  return id;
}

async function buildInvitationRequest({ workshop, users }) {
  const invitation = {
    name: '',
    email: users.invited.email,
    roleId: 'operator',
    status: 'invited',
    invitedBy: users.owner.userId,
    expiresAt: Date.now() + 3_600_000,
  };
  return { invitationId: await createRecord(workshop, id => create('member', id, invitation)) };
}

async function buildMemberRequest({ workshop }) {
  const { userId } = await workshop.addMember('operator');
  return { memberId: userId, roleId: 'storekeeper' };
}

async function buildOrderRequest({ workshop }) {
  return { orderId: await createRecord(workshop, id => order(id, 1)) };
}

/**
 * One row per callable.
 * - `allowed`: the actors that may call it. All others must be denied.
 * - `buildRequest({ workshop, users })`: the request, to which `workshopId` is added.
 * - `allowedResult`, `deniedResult`: the refusal key expected in place of success or
 *   PERMISSION_DENIED, for a callable that is guarded by a code, a passkey or an invitation.
 * - `deniedResults`: `deniedResult` for individual actors.
 */
export const CALLABLES = {
  push: {
    allowed: MEMBERS,
    buildRequest: ({ workshop }) => buildPushRequest(workshop, [order(randomUUID(), 1)]),
  },
  pull: { allowed: MEMBERS, buildRequest: ({ workshop }) => buildPullRequest(workshop) },
  claimUpload: {
    allowed: ['owner'],
    buildRequest: ({ workshop }) => buildPushRequest(workshop, []),
  },
  listWorkshops: { allowed: SIGNED_IN },

  createClientLink: { allowed: MANAGERS, buildRequest: buildOrderRequest },
  revokeClientLink: { allowed: MANAGERS, buildRequest: buildOrderRequest },
  getClientOrder: { allowed: ACTORS, buildRequest: () => ({ token: 'unknown' }) },

  inviteMember: {
    allowed: MANAGERS,
    buildRequest: () => ({ email: createEmail(), roleId: 'operator' }),
  },
  listInvitations: { allowed: SIGNED_IN },
  acceptInvitation: {
    allowed: ['invited'],
    buildRequest: buildInvitationRequest,
    deniedResult: 'team:errors.invalidInvitation',
  },
  declineInvitation: {
    allowed: ['invited'],
    buildRequest: buildInvitationRequest,
    deniedResult: 'OK',
  },
  changeMemberRole: { allowed: MANAGERS, buildRequest: buildMemberRequest },
  removeMember: { allowed: MANAGERS, buildRequest: buildMemberRequest },
  leaveWorkshop: {
    allowed: MEMBERS.filter(actor => actor !== 'owner'),
    deniedResults: { owner: 'team:errors.ownerCannotLeave' },
  },
  saveRole: { allowed: MANAGERS, buildRequest: () => ({ roleId: randomUUID(), role: ROLE }) },
  deleteRole: {
    allowed: MANAGERS,
    buildRequest: async ({ workshop }) => ({
      roleId: await createRecord(workshop, id => create('role', id, ROLE)),
    }),
  },
  redeemPurchase: { allowed: SIGNED_IN, buildRequest: () => ({ receipt: createReceipt() }) },
  registerPushToken: {
    allowed: SIGNED_IN,
    buildRequest: () => ({ pushToken: randomUUID(), mutedKinds: [] }),
  },
  unregisterPushToken: { allowed: ACTORS, buildRequest: () => ({ pushToken: randomUUID() }) },

  getSignInMethods: { allowed: ACTORS },
  sendCode: { allowed: ACTORS, buildRequest: () => ({ channel: 'email', address: createEmail() }) },
  signInWithCode: {
    allowed: ACTORS,
    buildRequest: () => ({ channel: 'email', address: createEmail(), ...WRONG_CODE }),
    allowedResult: 'signIn:errors.invalidCode',
  },
  linkPhoneNumber: {
    allowed: SIGNED_IN,
    buildRequest: () => ({ address: createPhoneNumber(), ...WRONG_CODE }),
    allowedResult: 'signIn:errors.invalidCode',
  },
  unlinkPhoneNumber: { allowed: SIGNED_IN },
  startPasskeyRegistration: { allowed: SIGNED_IN },
  finishPasskeyRegistration: {
    allowed: SIGNED_IN,
    buildRequest: () => ({ credential: { id: 'unknown' } }),
    allowedResult: 'signIn:errors.invalidPasskey',
  },
  startPasskeySignIn: { allowed: ACTORS },
  finishPasskeySignIn: {
    allowed: ACTORS,
    buildRequest: () => ({ credential: { id: 'unknown' } }),
    allowedResult: 'signIn:errors.invalidPasskey',
  },
  listPasskeys: { allowed: SIGNED_IN },
  deletePasskey: { allowed: SIGNED_IN, buildRequest: () => ({ passkeyId: 'unknown' }) },

  deleteWorkshop: { allowed: ['owner'] },
  deleteAccount: { allowed: SIGNED_IN },
};

export async function buildCallableRequest(name, fixture) {
  const request = await CALLABLES[name].buildRequest?.(fixture);
  return { workshopId: fixture.workshop.workshopId, ...request };
}
