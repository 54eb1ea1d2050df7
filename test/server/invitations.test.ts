import { ACCEPT_INVITATION, INVITE_MEMBER, LIST_INVITATIONS } from '@/domain/server/teamCallables';
import { readCurrentMembers } from '@/domain/team/members';
import { createUser, createWorkshop } from '../../dev/server/fixtures';
import { callFunction } from '../support/emulators';
import { readMailbox } from '../support/mailbox';

async function inviteUser(user) {
  const { owner, workshopId, database } = await createWorkshop();
  const email = user.email.toUpperCase();
  await callFunction(owner, INVITE_MEMBER, { workshopId, email, roleId: 'operator' });
  const members = await database.read(readCurrentMembers);
  return { workshopId, invitationId: members.find(member => member.status === 'invited').id };
}

test('an invitation is mailed to its address', async () => {
  const user = await createUser();
  await inviteUser(user);
  expect(await readMailbox(user.email)).toEqual([expect.stringContaining('invited you')]);
});

test('an invitation is listed for its verified address', async () => {
  const user = await createUser();
  const invitation = await inviteUser(user);
  expect(await callFunction(user, LIST_INVITATIONS)).toEqual({
    invitations: [{ ...invitation, workshopName: 'Test Workshop', senderName: 'Test owner' }],
  });
});

test('an invitation is not listed for an unverified address', async () => {
  const user = await createUser({ emailVerified: false });
  await inviteUser(user);
  expect(await callFunction(user, LIST_INVITATIONS)).toEqual({ invitations: [] });
});

test('an unverified address cannot accept its invitation', async () => {
  const user = await createUser({ emailVerified: false });
  const request = callFunction(user, ACCEPT_INVITATION, await inviteUser(user));
  await expect(request).rejects.toThrow('unverifiedEmail');
});
