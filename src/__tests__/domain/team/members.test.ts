import { changeMemberRole, eraseMember, leaveWorkshop, removeMember } from '@/domain/team/members';
import { createMemoryTeam } from '../../../../test/support/memoryTeam';

let team;
beforeEach(async () => {
  team = await createMemoryTeam();
});

describe('changeMemberRole', () => {
  test.each(['owner', 'coowner'])('%s can promote an operator to co-owner', async userId => {
    await changeMemberRole(team.createContext(userId), 'operator', 'coowner');
    expect(team.getRow('member', 'operator').roleId).toBe('coowner');
  });

  test('increments the access epoch', async () => {
    const { epoch } = team.database.pulse;
    await changeMemberRole(team.createContext('owner'), 'operator', 'storekeeper');
    expect(team.database.pulse.epoch).toBe(epoch + 1);
  });

  test.each([
    ['stranger', 'operator', 'storekeeper', 'notMember'],
    ['operator', 'packer', 'packer', 'notAllowed'],
    ['manager', 'manager', 'coowner', 'ownRights'],
    ['owner', 'owner', 'operator', 'ownRights'],
    ['coowner', 'owner', 'operator', 'exceedsOwnRights'],
    ['owner', 'coowner', 'owner', 'exceedsOwnRights'],
    ['manager', 'packer', 'cashier', 'exceedsOwnRights'],
    ['manager', 'packer', 'storekeeper', 'exceedsOwnRights'],
    ['manager', 'coowner', 'packer', 'exceedsOwnRights'],
    ['owner', 'operator', 'constructor', 'roleNotFound'],
    ['owner', 'stranger', 'operator', 'memberNotFound'],
  ])('%s cannot give %s the role %s', async (userId, memberId, roleId, expectedError) => {
    const request = changeMemberRole(team.createContext(userId), memberId, roleId);
    await expect(request).rejects.toThrow(expectedError);
  });
});

describe('removeMember', () => {
  test('marks the member as removed', async () => {
    await removeMember(team.createContext('manager'), 'packer');
    expect(team.getRow('member', 'packer').status).toBe('removed');
  });

  test('works after the team plan has expired', async () => {
    team.database.info.planUntil = 1;
    await removeMember(team.createContext('owner'), 'operator');
    expect(team.getRow('member', 'operator').status).toBe('removed');
  });

  test.each([
    ['coowner', 'owner'],
    ['manager', 'coowner'],
  ])('%s cannot remove %s', async (userId, memberId) => {
    const request = removeMember(team.createContext(userId), memberId);
    await expect(request).rejects.toThrow('exceedsOwnRights');
  });
});

describe('leaveWorkshop', () => {
  test('removes a caller who does not hold the Team section', async () => {
    await leaveWorkshop(team.createContext('operator'));
    expect(team.getRow('member', 'operator').status).toBe('removed');
  });

  test('rejects the owner', async () => {
    await expect(leaveWorkshop(team.createContext('owner'))).rejects.toThrow('ownerCannotLeave');
  });
});

test('eraseMember clears the personal data of the member row', async () => {
  await eraseMember(team.createContext('operator'));
  expect(team.getRow('member', 'operator')).toMatchObject({
    name: '',
    email: '',
    status: 'removed',
  });
});
