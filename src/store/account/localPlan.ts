import type { Membership } from '@/domain/server/syncCallables';
import { getEffectivePlan } from '@/domain/sync/authorization';
import type { Replica } from '../replica';
import { putState } from '../replicaState';
import type { Workshops } from '../workshops';
import { findLocalSlot, loadReplica } from './slots';

/** A synced workshop receives its plan with each pull; the local one takes the account's own plan. */
export async function updateLocalPlan(
  workshops: Workshops,
  memberships: readonly Membership[],
): Promise<void> {
  const localSlot = findLocalSlot(workshops);
  if (!localSlot) {
    return;
  }
  const { plan = 'lite', planUntil = null } = memberships.find(({ access }) => access.owner) ?? {};
  const replica = await loadReplica(workshops, localSlot);
  await replica.transact(state => {
    const isUnchanged = state.plan === plan && state.planUntil === planUntil;
    return isUnchanged ? [] : [putState({ ...state, plan, planUntil })];
  });
}

/** For a signed-out device, which the server cannot tell of a renewal or a cancellation. */
export async function expireLocalPlan(replica: Replica): Promise<void> {
  const { plan, planUntil = null } = replica.state;
  const effectivePlan = getEffectivePlan({ plan, planUntil }, replica.now());
  if (effectivePlan !== plan) {
    await replica.transact(state => [putState({ ...state, plan: effectivePlan })]);
  }
}
