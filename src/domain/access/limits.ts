import type { Change } from '../records/change';
import type { Kind, Row } from '../records/kinds';
import type { Records } from '../records/records';
import { isActiveStatus } from '../records/orderFields';
import { PLANS, type Limit, type PlanId } from './plans';

/** The group a record counts in, or null where it counts in none. */
type Grouping<K extends Kind> = (row: Row<K>) => string | null;

function growsPast<K extends Kind>(
  records: Records,
  changes: readonly Change[],
  kind: K,
  groupOf: Grouping<K>,
  allowed: number,
): boolean {
  const touched = changes.filter(change => change.kind === kind);
  if (allowed === Infinity || touched.length === 0) {
    return false;
  }
  const growth = new Map<string | null, number>();
  const count = (row: Row<K>, step: number) =>
    growth.set(groupOf(row), (growth.get(groupOf(row)) ?? 0) + step);
  for (const change of touched) {
    const before = records.get(kind, change.id);
    if (before) {
      count(before, -1);
    }
    if (change.op === 'create' || (before && change.op === 'update')) {
      count({ ...before, ...change.fields } as Row<K>, 1);
    }
  }
  return [...growth].some(
    ([group, added]) =>
      group !== null &&
      added > 0 &&
      records.all(kind).filter(row => groupOf(row) === group).length + added > allowed,
  );
}

function getOrderLimitGroup({ status }: Row<'order'>): string | null {
  return isActiveStatus(status) ? 'active' : null;
}

/** Returns null for an archived machine. FDM and SLA printers are separate groups. */
export function getMachineLimitGroup({ archived, type, tech }: Row<'machine'>): string | null {
  if (archived) {
    return null;
  }
  return type === 'printer' ? `${type} ${tech}` : type;
}

/**
 * Returns the limit of `planId` that `changes` would exceed, or null. Only growth counts, so a
 * workshop that is over a limit after a downgrade can still edit its records.
 */
export function findExceededLimit(
  planId: PlanId,
  records: Records,
  changes: readonly Change[],
): Limit | null {
  const plan = PLANS[planId];
  if (growsPast(records, changes, 'template', () => 'all', plan.templates)) {
    return 'templates';
  }
  if (growsPast(records, changes, 'order', getOrderLimitGroup, plan.activeOrders)) {
    return 'activeOrders';
  }
  if (growsPast(records, changes, 'machine', getMachineLimitGroup, plan.machinesPerType)) {
    return 'machinesPerType';
  }
  return null;
}

export class LimitReached extends Error {
  constructor(readonly limit: Limit) {
    super(`Plan limit reached: ${limit}`);
  }
}
