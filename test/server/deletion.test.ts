import { FieldPath } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import {
  DELETE_ACCOUNT,
  DELETE_WORKSHOP,
  REGISTER_PUSH_TOKEN,
} from '@/domain/server/teamCallables';
import { createUser, createWorkshop } from '../../dev/server/fixtures';
import { generateWorkshop } from '../../dev/workshops/generate';
import { readDevices } from '../../functions/src/notifications/devices';
import { callFunction } from '../support/emulators';
import { createLocalServer, waitUntilEmpty } from '../support/localServer';
import { T0 } from '../support/records';

const { firestore, auth } = createLocalServer();

test.each([DELETE_WORKSHOP, DELETE_ACCOUNT])(
  '$name removes all data of the owned workshop',
  async callable => {
    const workshop = await createWorkshop();
    const { owner, workshopId, database } = workshop;
    await workshop.importRows(generateWorkshop('sample', 1, T0));

    await callFunction(owner, callable, { workshopId });
    await waitUntilEmpty(
      firestore.collection('workshopDeletions').where(FieldPath.documentId(), '==', workshopId),
    );

    expect((await database.ref.get()).exists).toBe(false);
    expect(await database.ref.listCollections()).toEqual([]);
  },
);

describe('deleteAccount', () => {
  test('deletes the Auth user', async () => {
    const user = await createUser({ emailVerified: false });
    await callFunction(user, DELETE_ACCOUNT);
    await expect(auth.getUser(user.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('deletes push tokens', async () => {
    const user = await createUser();
    await callFunction(user, REGISTER_PUSH_TOKEN, { pushToken: randomUUID(), mutedKinds: [] });
    await callFunction(user, DELETE_ACCOUNT);
    expect(await readDevices(firestore, user.userId)).toEqual([]);
  });

  test('deletes passkeys', async () => {
    const user = await createUser();
    const passkeyRef = await firestore.collection('passkeys').add({ userId: user.userId });
    await callFunction(user, DELETE_ACCOUNT);
    expect((await passkeyRef.get()).exists).toBe(false);
  });

  test("erases the membership in another owner's workshop", async () => {
    const workshop = await createWorkshop();
    const operator = await workshop.addMember('operator');
    await callFunction(operator, DELETE_ACCOUNT);
    expect(await workshop.readRow('member', operator.userId)).toMatchObject({
      name: '',
      email: '',
      status: 'removed',
    });
  });

  test("deletes the user's drafts in another owner's workshop", async () => {
    const workshop = await createWorkshop();
    const operator = await workshop.addMember('operator');
    const row = { id: 'draft', created: '0000000000000a', by: operator.userId, name: 'Private' };
    await workshop.importRows([{ kind: 'draft', row }]);
    await callFunction(operator, DELETE_ACCOUNT);
    expect(await workshop.readRow('draft', 'draft')).not.toHaveProperty('name');
  });
});
