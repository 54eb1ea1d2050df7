import { CLAIM_UPLOAD, LIST_WORKSHOPS } from '@/domain/server/syncCallables';
import { PROTOCOL } from '@/domain/sync/protocol';
import { getAdminFirestore } from '../../dev/server/admin';
import { createUser, createWorkshop } from '../../dev/server/fixtures';
import { ensureOwnedWorkshop } from '../../functions/src/workshops/ownedWorkshop';
import { callFunction } from '../support/emulators';

async function listMemberships(user) {
  const { memberships } = await callFunction(user, LIST_WORKSHOPS);
  return memberships;
}

async function claimUpload({ owner, workshopId }, deviceId) {
  const request = { protocol: PROTOCOL, workshopId, deviceId };
  const { isGranted } = await callFunction(owner, CLAIM_UPLOAD, request);
  return isGranted;
}

test('concurrent ensureOwnedWorkshop calls create one workshop', async () => {
  const owner = await createUser();
  const ensureWorkshop = () => ensureOwnedWorkshop(getAdminFirestore(), owner, Date.now());

  const [firstId, secondId] = await Promise.all([ensureWorkshop(), ensureWorkshop()]);

  expect(secondId).toBe(firstId);
});

describe('listWorkshops', () => {
  test('returns the name, plan and access of an active membership', async () => {
    const workshop = await createWorkshop();
    const storekeeper = await workshop.addMember('storekeeper');

    expect(await listMemberships(storekeeper)).toEqual([
      {
        workshopId: workshop.workshopId,
        workshopName: 'Test Workshop',
        access: { sections: ['stock'], seeMoney: false, owner: false },
        plan: 'webTeam',
        planUntil: null,
        canSync: true,
      },
    ]);
  });

  test.each(['invited', 'removed'])('omits a membership with status %s', async status => {
    const workshop = await createWorkshop();
    const user = await workshop.addMember('operator', status);

    expect(await listMemberships(user)).toEqual([]);
  });

  test('reports an expired subscription as the free plan', async () => {
    const workshop = await createWorkshop();
    await workshop.setPlan('webTeam', Date.now() - 1);

    expect(await listMemberships(workshop.owner)).toMatchObject([{ plan: 'lite', canSync: false }]);
  });
});

describe('claimUpload', () => {
  test('grants exactly one of two concurrent devices', async () => {
    const workshop = await createWorkshop({ isEmpty: true });

    const grants = await Promise.all([claimUpload(workshop, 'a'), claimUpload(workshop, 'b')]);

    expect(grants.sort()).toEqual([false, true]);
  });

  test('grants the same device again', async () => {
    const workshop = await createWorkshop({ isEmpty: true });
    await claimUpload(workshop, 'a');

    expect(await claimUpload(workshop, 'a')).toBe(true);
  });

  test('is not granted for a workshop that has records', async () => {
    expect(await claimUpload(await createWorkshop(), 'a')).toBe(false);
  });
});
