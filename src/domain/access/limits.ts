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

/**
 * The limit that these changes would go over. Only growth counts, so a workshop
 * that is over a limit after a downgrade can still edit all it has.
 */
export function exceededLimit(
  planId: PlanId,
  records: Records,
  changes: readonly Change[],
): Limit | null {
  const over = <K extends Kind>(limit: Limit, kind: K, groupOf: Grouping<K>) =>
    growsPast(records, changes, kind, groupOf, PLANS[planId][limit]) ? limit : null;
  return (
    over('templates', 'template', () => 'all') ??
    over('activeOrders', 'order', order => (isActiveStatus(order.status) ? 'active' : null)) ??
    over('machinesPerType', 'machine', ({ archived, type, tech }) => {
      const group = type === 'printer' ? `${type} ${tech}` : type;
      return archived ? null : group;
    })
  );
}

export class LimitReached extends Error {
  constructor(readonly limit: Limit) {
    super(`Plan limit reached: ${limit}`);
  }
}
