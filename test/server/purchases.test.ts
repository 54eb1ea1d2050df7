import { randomUUID } from 'node:crypto';
import { LIST_WORKSHOPS } from '@/domain/server/syncCallables';
import { DELETE_WORKSHOP, REDEEM_PURCHASE } from '@/domain/server/teamCallables';
import { createUser, createWorkshop } from '../../dev/server/fixtures';
import { renewSubscriptions } from '../../functions/src/purchases/purchases';
import { callFunction } from '../support/emulators';
import { createLocalServer, createReceipt } from '../support/localServer';

function redeemPurchase(user, receipt) {
  return callFunction(user, REDEEM_PURCHASE, { receipt });
}

async function readOwnedWorkshop(user) {
  const { memberships } = await callFunction(user, LIST_WORKSHOPS);
  return memberships.find(membership => membership.access.owner);
}

test('a first purchase creates a workshop on the purchased plan', async () => {
  const user = await createUser();
  await redeemPurchase(user, createReceipt({ plan: 'basic' }));
  expect(await readOwnedWorkshop(user)).toMatchObject({ plan: 'basic', canSync: false });
});

test('concurrent requests from two accounts redeem a purchase once', async () => {
  const receipt = createReceipt();
  const users = [await createUser(), await createUser()];
  const results = await Promise.allSettled(users.map(user => redeemPurchase(user, receipt)));
  const errorKeys = results.flatMap(result => result.reason?.textKey ?? []);
  expect(errorKeys).toEqual(['plans:errors.alreadyRedeemed']);
});

test('redeeming a receipt twice does not extend the plan', async () => {
  const user = await createUser();
  const expiresAt = Date.now() + 3_600_000;
  const receipt = createReceipt({ expiresAt });
  await redeemPurchase(user, receipt);
  await redeemPurchase(user, receipt);
  expect((await readOwnedWorkshop(user)).planUntil).toBe(expiresAt);
});

test('a downgrade of the same subscription replaces the plan', async () => {
  const user = await createUser();
  const purchaseId = randomUUID();
  await redeemPurchase(user, createReceipt({ purchaseId, plan: 'webTeam' }));
  await redeemPurchase(user, createReceipt({ purchaseId, plan: 'pro' }));
  expect((await readOwnedWorkshop(user)).plan).toBe('pro');
});

test('an expired subscription grants no plan', async () => {
  const response = await redeemPurchase(await createUser(), createReceipt({ expiresAt: 1 }));
  expect(response.plan).toBe('lite');
});

test('an invalid receipt is rejected', async () => {
  await expect(redeemPurchase(await createUser(), 'invalid')).rejects.toThrow('invalidReceipt');
});

test('an unverified account cannot redeem a purchase', async () => {
  const user = await createUser({ emailVerified: false });
  await expect(redeemPurchase(user, createReceipt())).rejects.toThrow('unverifiedEmail');
});

test("a co-owner's purchase does not change the owner's plan", async () => {
  const workshop = await createWorkshop();
  await redeemPurchase(await workshop.addMember('coowner'), createReceipt({ plan: 'basic' }));
  expect((await readOwnedWorkshop(workshop.owner)).plan).toBe('webTeam');
});

test('deleting a workshop releases its subscription', async () => {
  const user = await createUser();
  const receipt = createReceipt();
  await redeemPurchase(user, receipt);
  const { workshopId } = await readOwnedWorkshop(user);
  await callFunction(user, DELETE_WORKSHOP, { workshopId });
  expect(await redeemPurchase(user, receipt)).toEqual({ plan: 'webTeam' });
});

test('renewSubscriptions extends a plan that the store has renewed', async () => {
  const user = await createUser();
  // A distant expiry keeps the purchases of other tests out of the renewal window.
  const purchase = { purchaseId: randomUUID(), plan: 'pro', expiresAt: Date.UTC(2100, 0) };
  const renewedPurchase = { ...purchase, expiresAt: Date.UTC(2100, 1) };
  await redeemPurchase(user, createReceipt(purchase));

  const receiptVerifier = { verifyReceipt: async () => renewedPurchase };
  await renewSubscriptions(createLocalServer({ receiptVerifier }), purchase.expiresAt);

  expect((await readOwnedWorkshop(user)).planUntil).toBe(renewedPurchase.expiresAt);
});
