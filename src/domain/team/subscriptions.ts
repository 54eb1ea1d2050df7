import { PLAN_IDS, type PlanId } from '../access/plans';
import { Refusal } from '../refusal';
import { authorizeMember } from '../sync/authorization';
import type { WorkshopInfo } from '../sync/database';
import type { TeamContext } from './permissions';

export type PaidPlanId = Exclude<PlanId, 'lite'>;

export interface Subscription {
  plan: PaidPlanId;
  expiresAt: number;
}

type Entitlement = Pick<WorkshopInfo, 'plan' | 'planUntil'>;

export function comparePlans(first: PlanId, second: PlanId): number {
  return PLAN_IDS.indexOf(first) - PLAN_IDS.indexOf(second);
}

/** Returns the highest unexpired plan in `subscriptions`, or Lite. */
function selectEntitlement(subscriptions: readonly Subscription[], now: number): Entitlement {
  const [highest] = subscriptions
    .filter(({ expiresAt }) => expiresAt > now)
    .sort((first, second) => second.expiresAt - first.expiresAt)
    .sort((first, second) => comparePlans(second.plan, first.plan));
  if (!highest) {
    return { plan: 'lite', planUntil: null };
  }
  return { plan: highest.plan, planUntil: highest.expiresAt };
}

/**
 * Sets the workshop's plan from its verified subscriptions. `readSubscriptions` runs on every
 * write attempt, so concurrent purchases cannot leave a stale plan.
 */
export function applySubscriptions(
  { database, userId, now }: TeamContext,
  readSubscriptions: () => Promise<Subscription[]>,
): Promise<PlanId> {
  return database.write(async reader => {
    const { access, pulse } = await authorizeMember(reader, userId, now);
    if (!access.owner) {
      throw new Refusal('plans:errors.ownerOnly');
    }
    const [current, subscriptions] = await Promise.all([reader.info(), readSubscriptions()]);
    const info = selectEntitlement(subscriptions, now);
    if (current?.plan === info.plan && current.planUntil === info.planUntil) {
      return { result: info.plan };
    }
    const nextPulse = { ...pulse, rev: pulse.rev + 1, epoch: pulse.epoch + 1 };
    return { result: info.plan, commit: { pulse: nextPulse, rows: [], info } };
  });
}
