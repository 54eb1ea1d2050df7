import { acceptInvitation, declineInvitation, inviteMember } from '@/domain/team/invitations';
import { changeMemberRole, removeMember } from '@/domain/team/members';
import { saveRole } from '@/domain/team/roles';
import { createMemoryTeam } from '../../../../test/support/memoryTeam';
import { T0 } from '../../../../test/support/records';

const EMAIL = 'guest@example.com';
const WEEK_MS = 7 * 24 * 3_600_000;

let team;
beforeEach(async () => {
  team = await createMemoryTeam();
});

function sendInvitation(senderId, roleId, invitationId = 'invitation', email = EMAIL) {
  return inviteMember(team.createContext(senderId), { invitationId, email, roleId });
}

function joinWorkshop({ userId = 'guest', verifiedEmail = EMAIL, now = T0 } = {}) {
  const acceptance = { invitationId: 'invitation', verifiedEmail, name: 'Guest' };
  return acceptInvitation(team.createContext(userId, now), acceptance);
}

describe('inviteMember', () => {
  test.each([
    ['manager', 'coowner'],
    ['manager', 'cashier'],
    ['coowner', 'owner'],
  ])('%s cannot offer the role %s', async (senderId, roleId) => {
    await expect(sendInvitation(senderId, roleId)).rejects.toThrow('exceedsOwnRights');
  });

  test('requires the team plan', async () => {
    team.database.info.plan = 'webPlus';
    await expect(sendInvitation('owner', 'operator')).rejects.toThrow('needsTeamPlan');
  });

  test('rejects the address of an active member', async () => {
    await sendInvitation('owner', 'operator');
    await joinWorkshop();
    await expect(sendInvitation('owner', 'coowner', 'second')).rejects.toThrow('alreadyMember');
  });

  test('replaces a pending invitation to the same address', async () => {
    await sendInvitation('owner', 'coowner');
    await sendInvitation('owner', 'operator', 'second');
    await expect(joinWorkshop()).rejects.toThrow('invalidInvitation');
  });

  test('rejects the 101st member', async () => {
    for (let count = team.database.rows('member').length; count < 100; count += 1) {
      await sendInvitation('owner', 'operator', `id${count}`, `${count}@example.com`);
    }
    await expect(sendInvitation('owner', 'operator')).rejects.toThrow('teamFull');
  });
});

describe('acceptInvitation', () => {
  test('creates an active member with the offered role', async () => {
    await sendInvitation('owner', 'operator');
    await joinWorkshop({ now: T0 + WEEK_MS - 1 });
    expect(team.getRow('member', 'guest')).toMatchObject({ roleId: 'operator', status: 'active' });
  });

  test('reactivates a removed member', async () => {
    await removeMember(team.createContext('owner'), 'coowner');
    await sendInvitation('owner', 'packer');
    await joinWorkshop({ userId: 'coowner' });
    expect(team.getRow('member', 'coowner')).toMatchObject({ roleId: 'packer', status: 'active' });
  });

  test.each([
    ['another address', { verifiedEmail: 'other@example.com' }],
    ['an expired invitation', { now: T0 + WEEK_MS }],
  ])('rejects %s', async (_, options) => {
    await sendInvitation('owner', 'operator');
    await expect(joinWorkshop(options)).rejects.toThrow('invalidInvitation');
  });

  test('succeeds once under concurrent requests', async () => {
    await sendInvitation('owner', 'operator');
    const results = await Promise.allSettled([joinWorkshop(), joinWorkshop({ userId: 'second' })]);
    expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
  });

  test('does not change the role of an active member', async () => {
    await sendInvitation('coowner', 'operator');
    await expect(joinWorkshop({ userId: 'owner' })).rejects.toThrow('alreadyMember');
  });

  test.each([
    ['it is revoked', () => removeMember(team.createContext('owner'), 'invitation')],
    ['it is declined', () => declineInvitation(team.createContext('guest'), 'invitation', EMAIL)],
    ['its sender is removed', () => removeMember(team.createContext('owner'), 'manager')],
    [
      'its sender is demoted',
      () => changeMemberRole(team.createContext('owner'), 'manager', 'packer'),
    ],
    [
      'its role gains a right that its sender lacks',
      () => {
        const role = { name: 'Packer', sections: ['orders'], seeMoney: true };
        return saveRole(team.createContext('owner'), 'packer', role);
      },
    ],
  ])('rejects an invitation after %s', async (_, invalidateInvitation) => {
    await sendInvitation('manager', 'packer');
    await invalidateInvitation();
    await expect(joinWorkshop()).rejects.toThrow('invalidInvitation');
  });
});

test('declineInvitation ignores a request from another address', async () => {
  await sendInvitation('owner', 'operator');
  await declineInvitation(team.createContext('other'), 'invitation', 'other@example.com');
  expect(team.getRow('member', 'invitation').status).toBe('invited');
});
