import type { Change } from '../records/change';
import { KINDS, type AnyRow, type KindSpec } from '../records/kinds';
import { fieldOf, isMoneyKind } from '../records/validate';
import { isUseOrWaste } from '../stock/entry';
import type { Member } from './reading';
import { hasAnySection, type Access } from './sections';

type Values = Record<string, unknown>;

function isCausedByOrder(entry: Values): boolean {
  return isUseOrWaste(entry)
    ? Boolean(entry.orderId ?? entry.productionId)
    : entry.type === 'receipt' && Boolean(entry.productionId);
}

/** The stock records that work on orders and printers causes, without Stock. */
function mayChangeStockRecord(access: Access, change: Change, row: AnyRow | undefined): boolean {
  const { op, kind, fields } = change;
  const hasOrders = access.sections.includes('orders');
  if (kind === 'item') {
    return hasOrders && op === 'create' && fields.category === 'finished';
  }
  if (kind !== 'entry' || op === 'delete') {
    return false;
  }
  if (op === 'create') {
    return isUseOrWaste(fields)
      ? hasAnySection(access, ['orders', 'printers'])
      : hasOrders && isCausedByOrder(fields);
  }
  return hasOrders && !!row && isCausedByOrder(row) && isCausedByOrder({ ...row, ...fields });
}

function maySetField(access: Access, change: Change, name: string): boolean {
  const mark = fieldOf(change.kind, name)?.mark ?? 'money';
  return mark === 'plain' || (mark === 'money' && access.seeMoney);
}

/** Checked on the device for immediate feedback, and enforced on the server. */
export function mayChange(
  { userId, access }: Member,
  change: Change,
  row: AnyRow | undefined,
): boolean {
  const { write, add = [], authorOnly }: KindSpec = KINDS[change.kind];
  const hasSection =
    hasAnySection(access, write) ||
    (change.op === 'create' && hasAnySection(access, add)) ||
    mayChangeStockRecord(access, change, row);
  return (
    hasSection &&
    (access.seeMoney || !isMoneyKind(change.kind)) &&
    !(authorOnly && change.op !== 'create' && row?.by && row.by !== userId) &&
    Object.keys(change.fields).every(name => maySetField(access, change, name))
  );
}
