import { getMachineLimitGroup } from '../access/limits';
import { PLAN_IDS, PLANS, type Limit, type PlanId } from '../access/plans';
import { isActiveStatus } from '../records/orderFields';
import type { Records } from '../records/records';
import { comparePlans, type PaidPlanId } from './subscriptions';

export const PAID_PLAN_IDS = PLAN_IDS.filter(plan => plan !== 'lite');

function countLargestMachineGroup(records: Records): number {
  const counts = new Map<string, number>();
  for (const machine of records.all('machine')) {
    const group = getMachineLimitGroup(machine);
    if (group !== null) {
      counts.set(group, (counts.get(group) ?? 0) + 1);
    }
  }
  return Math.max(0, ...counts.values());
}

export function calculatePlanUsage(records: Records): Record<Limit, number> {
  return {
    templates: records.all('template').length,
    activeOrders: records.all('order').filter(order => isActiveStatus(order.status)).length,
    machinesPerType: countLargestMachineGroup(records),
  };
}

/** Returns the plans above `currentPlan` whose `limit` exceeds `usedCount`, lowest first. */
export function listUpgradePlans(
  currentPlan: PlanId,
  limit: Limit,
  usedCount: number,
): PaidPlanId[] {
  return PAID_PLAN_IDS.filter(
    plan => comparePlans(plan, currentPlan) > 0 && PLANS[plan][limit] > usedCount,
  );
}
