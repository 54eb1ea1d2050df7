import { inviteMember } from '@/domain/team/invitations';
import { deleteRole, saveRole } from '@/domain/team/roles';
import { createMemoryTeam } from '../../../../test/support/memoryTeam';

const ROLE = { name: 'Helper', sections: ['orders'], seeMoney: false };

let team;
beforeEach(async () => {
  team = await createMemoryTeam();
});

describe('saveRole', () => {
  test('stores sections once each, in canonical order', async () => {
    const sections = ['stock', 'orders', 'stock'];
    await saveRole(team.createContext('owner'), 'helper', { ...ROLE, sections });
    expect(team.getRow('role', 'helper').sections).toEqual(['orders', 'stock']);
  });

  test('replaces an existing role', async () => {
    await saveRole(team.createContext('owner'), 'packer', { ...ROLE, seeMoney: true });
    expect(team.getRow('role', 'packer').seeMoney).toBe(true);
  });

  test.each([
    ['their own role', 'manager', {}, 'ownRights'],
    ['a role with a section they lack', 'helper', { sections: ['finance'] }, 'exceedsOwnRights'],
    ['a role with money they cannot see', 'packer', { seeMoney: true }, 'exceedsOwnRights'],
    ['a role that already exceeds theirs', 'cashier', {}, 'exceedsOwnRights'],
    ['a built-in role', 'operator', {}, 'builtInRole'],
  ])('a manager cannot save %s', async (_, roleId, fields, expectedError) => {
    const request = saveRole(team.createContext('manager'), roleId, { ...ROLE, ...fields });
    await expect(request).rejects.toThrow(expectedError);
  });

  test('rejects the id of a deleted role', async () => {
    await deleteRole(team.createContext('owner'), 'cashier');
    const request = saveRole(team.createContext('owner'), 'cashier', ROLE);
    await expect(request).rejects.toThrow('roleNotFound');
  });

  test('requires the team plan', async () => {
    team.database.info.plan = 'webPlus';
    const request = saveRole(team.createContext('owner'), 'helper', ROLE);
    await expect(request).rejects.toThrow('needsTeamPlan');
  });
});

describe('deleteRole', () => {
  test('deletes an unused role', async () => {
    await deleteRole(team.createContext('owner'), 'cashier');
    expect(team.getRow('role', 'cashier')).toBeUndefined();
  });

  test('rejects a role that a member holds', async () => {
    await expect(deleteRole(team.createContext('owner'), 'packer')).rejects.toThrow('roleInUse');
  });

  test('rejects a role that an invitation offers', async () => {
    const context = team.createContext('owner');
    await inviteMember(context, { invitationId: 'i1', email: 'a@example.com', roleId: 'cashier' });
    await expect(deleteRole(context, 'cashier')).rejects.toThrow('roleInUse');
  });
});
