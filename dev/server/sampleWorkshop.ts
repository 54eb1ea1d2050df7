import { getAuth } from 'firebase-admin/auth';
import { generateWorkshop } from '../workshops/generate';
import { getAdminApp } from './admin';
import { createUser, createWorkshop } from './fixtures';
import { TEST_LOGINS } from './testLogins';

/** Creates the test logins and their workshop, unless the emulators restored earlier data. */
export async function seedSampleWorkshop(): Promise<void> {
  const { users } = await getAuth(getAdminApp()).listUsers(1);
  if (users.length > 0) {
    return;
  }
  const owner = await createUser(TEST_LOGINS.owner);
  // The plan is set last, so that a device that signs in meanwhile cannot claim the first upload.
  const workshop = await createWorkshop({ owner, plan: 'lite', isEmpty: true });
  await workshop.importRows(generateWorkshop('sample', 1, Date.now()));
  await workshop.setMember(await createUser(TEST_LOGINS.operator), 'operator');
  await workshop.setMember(await createUser(TEST_LOGINS.storekeeper), 'storekeeper');
  await workshop.setPlan('webTeam');
}
