import { getPlannedEndTime } from '../orders/printJobs';
import type { AnyRow, Kind, Row } from '../records/kinds';
import { RecordSet, type Records } from '../records/records';
import { evaluateLowStock, isLowStock } from '../stock/lowStock';
import type { RowWrite } from '../sync/database';
import {
  buildLowStockNotification,
  buildNewOrderNotification,
  type WorkshopNotification,
} from './notification';

/** A committed write that may cause a notification. */
export interface LoggedWrite {
  kind: Kind;
  id: string;
  rev: number;
  /** The item whose stock level the write affects. */
  itemId?: string;
  /** The `LOGGED_FIELDS` of the replaced row; absent for a new record. */
  previousRow?: AnyRow;
}

export interface PrintEnd {
  printJobId: string;
  endsAt: number;
}

/** An update is logged only if it changes one of these fields. */
const LOGGED_FIELDS: Partial<Record<Kind, readonly string[]>> = {
  order: [],
  printJob: ['startedAt', 'seconds', 'state'],
  item: ['minQty', 'archived'],
  entry: ['itemId', 'type', 'qty', 'at', 'voided', 'usedBefore'],
};

function shouldLogWrite({ kind, row, previousRow, bulk }: RowWrite): boolean {
  const fieldNames = LOGGED_FIELDS[kind];
  if (bulk || !fieldNames) {
    return false;
  }
  return !previousRow || fieldNames.some(name => row[name] !== previousRow[name]);
}

function createLoggedWrite({ kind, row, previousRow }: RowWrite): LoggedWrite {
  const write: LoggedWrite = { kind, id: row.id, rev: row.rev ?? 0 };
  if (kind === 'item') {
    write.itemId = row.id;
  }
  if (kind === 'entry') {
    write.itemId = String(row.itemId ?? previousRow?.itemId);
  }
  if (previousRow) {
    write.previousRow = { id: previousRow.id, created: previousRow.created };
    for (const name of LOGGED_FIELDS[kind] ?? []) {
      write.previousRow[name] = previousRow[name];
    }
  }
  return write;
}

export function buildChangeLog(writes: readonly RowWrite[]): LoggedWrite[] {
  return writes.filter(shouldLogWrite).map(createLoggedWrite);
}

/** Evaluates `item` with `itemWrites` undone, so the server stores no per-item state. */
function wasLowBefore(records: Records, item: Row<'item'>, itemWrites: LoggedWrite[]): boolean {
  const previousRecords = new RecordSet();
  previousRecords.set('item', item.id, { ...item });
  for (const entry of records.where('entry', 'itemId', item.id)) {
    previousRecords.set('entry', entry.id, { ...entry });
  }
  for (const { kind, id, previousRow } of [...itemWrites].reverse()) {
    previousRecords.set(kind, id, previousRow);
  }
  const previousItem = previousRecords.get('item', item.id);
  return previousItem !== undefined && isLowStock(previousRecords, previousItem);
}

function listLowStockNotifications(records: Records, log: readonly LoggedWrite[]) {
  const notifications: WorkshopNotification[] = [];
  for (const itemId of new Set(log.map(write => write.itemId))) {
    const item = records.get('item', itemId);
    // Checking `minQty` first avoids reading the ledger of an item that cannot run low.
    if (!item || item.minQty === null) {
      continue;
    }
    const itemWrites = log.filter(write => write.itemId === item.id);
    const wasLow = wasLowBefore(records, item, itemWrites);
    if (evaluateLowStock(records, item.id, wasLow).shouldAlert) {
      notifications.push(buildLowStockNotification(item, String(itemWrites[0]?.rev)));
    }
  }
  return notifications;
}

/** `log` is in commit order, and `records` holds the state after its last write. */
export function listNotifications(
  records: Records,
  log: readonly LoggedWrite[],
): WorkshopNotification[] {
  const newOrderNotifications = log
    .filter(write => write.kind === 'order')
    .flatMap(write => records.get('order', write.id) ?? [])
    .map(order => buildNewOrderNotification(records, order));
  return [...newOrderNotifications, ...listLowStockNotifications(records, log)];
}

export function listPrintEnds(records: Records, log: readonly LoggedWrite[]): PrintEnd[] {
  return log
    .filter(write => write.kind === 'printJob')
    .flatMap(write => records.get('printJob', write.id) ?? [])
    .filter(printJob => printJob.state === 'running')
    .map(printJob => ({ printJobId: printJob.id, endsAt: getPlannedEndTime(printJob) }));
}
