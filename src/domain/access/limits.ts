import type { Change } from '../records/change';
import type { Kind, Row } from '../records/kinds';
import type { Records } from '../records/records';
import { isActiveStatus } from '../records/orderFields';
import { PLANS, type Limit, type PlanId } from './plans';

/** The group a record counts in, or null where it counts in none. */
type Grouping<K extends Kind> = (row: Row<K>) => string | null;

function exceedsLimit<K extends Kind>(
  records: Records,
  changes: readonly Change[],
  kind: K,
  getGroup: Grouping<K>,
  maxCount: number,
): boolean {
  const kindChanges = changes.filter(change => change.kind === kind);
  if (maxCount === Infinity || kindChanges.length === 0) {
    return false;
  }
  const deltaByGroup = new Map<string | null, number>();
  const addDelta = (row: Row<K>, delta: number) =>
    deltaByGroup.set(getGroup(row), (deltaByGroup.get(getGroup(row)) ?? 0) + delta);
  for (const change of kindChanges) {
    const before = records.get(kind, change.id);
    if (before) {
      addDelta(before, -1);
    }
    if (change.op === 'create' || (before && change.op === 'update')) {
      addDelta({ ...before, ...change.fields } as Row<K>, 1);
    }
  }
  return [...deltaByGroup].some(
    ([group, delta]) =>
      group !== null &&
      delta > 0 &&
      records.all(kind).filter(row => getGroup(row) === group).length + delta > maxCount,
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
  if (exceedsLimit(records, changes, 'template', () => 'all', plan.templates)) {
    return 'templates';
  }
  if (exceedsLimit(records, changes, 'order', getOrderLimitGroup, plan.activeOrders)) {
    return 'activeOrders';
  }
  if (exceedsLimit(records, changes, 'machine', getMachineLimitGroup, plan.machinesPerType)) {
    return 'machinesPerType';
  }
  return null;
}

export class LimitReached extends Error {
  constructor(readonly limit: Limit) {
    super(`Plan limit reached: ${limit}`);
  }
}
