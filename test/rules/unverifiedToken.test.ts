import { getAuth } from 'firebase-admin/auth';
import { LIST_WORKSHOPS, PULL, PUSH } from '@/domain/server/syncCallables';
import { DELETE_WORKSHOP, INVITE_MEMBER } from '@/domain/server/teamCallables';
import { PROTOCOL } from '@/domain/sync/protocol';
import { getAdminApp } from '../../dev/server/admin';
import { createWorkshop } from '../../dev/server/fixtures';
import { createTeamFunctions } from '../../functions/src/team/functions';
import { callFunction } from '../support/emulators';
import { createLocalServer } from '../support/localServer';
import { connectClients, isAllowed } from './firestoreAccess';

// After Google sign-in takes over a password account, its creator still holds such a token.
describe("a token with the owner's user id and an unverified address", () => {
  let workshop;
  beforeAll(async () => {
    workshop = await createWorkshop();
    await getAuth(getAdminApp()).updateUser(workshop.owner.userId, { emailVerified: false });
  });

  test.each([LIST_WORKSHOPS, PULL, PUSH, INVITE_MEMBER, DELETE_WORKSHOP])(
    'cannot call $name',
    async callable => {
      const request = {
        workshopId: workshop.workshopId,
        protocol: PROTOCOL,
        cursors: {},
        deviceId: 'a',
        sets: [],
        email: 'second@example.com',
        roleId: 'coowner',
      };
      await expect(callFunction(workshop.owner, callable, request)).rejects.toThrow(
        'unverifiedEmail',
      );
    },
  );

  test('cannot read a record', async () => {
    const clients = await connectClients();
    const firestore = clients.getFirestore({ ...workshop.owner, emailVerified: false });
    const request = firestore.doc(`workshops/${workshop.workshopId}/settings/main`).get();
    expect(await isAllowed(request).finally(clients.disconnect)).toBe(false);
  });
});

test('a phone token issued before the account gained its address cannot invite', async () => {
  const { owner, workshopId } = await createWorkshop();
  const inviteMember = createTeamFunctions(createLocalServer())[INVITE_MEMBER.name];
  const request = {
    data: { workshopId, email: 'second@example.com', roleId: 'coowner' },
    auth: { uid: owner.userId, token: { phone_number: '+12025550100' } },
  };
  await expect(inviteMember.run(request)).rejects.toMatchObject({
    details: { textKey: 'signIn:errors.staleSession' },
  });
});
