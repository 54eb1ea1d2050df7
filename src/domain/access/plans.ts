import type { Access } from './sections';

export const PLAN_IDS = ['lite', 'basic', 'pro', 'webPlus', 'webTeam'] as const;
export type PlanId = (typeof PLAN_IDS)[number];
export const LIMITS = ['templates', 'activeOrders', 'machinesPerType'] as const;
export type Limit = (typeof LIMITS)[number];

interface Plan extends Record<Limit, number> {
  /** Whether documents carry the "Made with Layerworth" line. */
  brandLine: boolean;
  sync: boolean;
  members: boolean;
}

const pro: Plan = {
  templates: Infinity,
  activeOrders: Infinity,
  machinesPerType: Infinity,
  brandLine: false,
  sync: false,
  members: false,
};

export const PLANS: Record<PlanId, Plan> = {
  lite: { ...pro, templates: 10, activeOrders: 30, machinesPerType: 1, brandLine: true },
  basic: { ...pro, templates: 50, activeOrders: 200, machinesPerType: 5 },
  pro,
  webPlus: { ...pro, sync: true },
  webTeam: { ...pro, sync: true, members: true },
};

/** The owner needs a web plan to sync, and any other member needs the team plan. */
export function canSync(planId: PlanId, { owner }: Access): boolean {
  return owner ? PLANS[planId].sync : PLANS[planId].members;
}
