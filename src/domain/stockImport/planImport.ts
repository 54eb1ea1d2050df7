import { parseISO } from 'date-fns';
import { create, update, type Change } from '../records/change';
import type { Fields, Row } from '../records/kinds';
import type { Records } from '../records/records';
import { foldText } from '../search';
import type { ItemFields } from '../stock/items';
import { getImportedItemId, getPurchaseKey } from './importIds';
import type { ImportedSpool } from './spoolRow';

type ReceiptAmounts = Pick<Fields<'entry'>, 'qty' | 'usedBefore' | 'paid'>;

export interface PlannedReceipt {
  id: string;
  spool: ImportedSpool;
  /** Saved as one change set. */
  changes: Change[];
}

/** A part-used spool is a full receipt with `usedBefore`, so it keeps its cost per gram. */
export function getReceiptAmounts(spool: ImportedSpool): ReceiptAmounts {
  return {
    qty: spool.initialQty.toDecimal(),
    usedBefore: spool.initialQty.minus(spool.remainingQty).toDecimal(),
    paid: spool.totalPrice?.toDecimal() ?? null,
  };
}

function groupByPurchaseKey(spools: readonly ImportedSpool[]): Map<string, ImportedSpool[]> {
  const groups = new Map<string, ImportedSpool[]>();
  for (const spool of spools) {
    const key = getPurchaseKey(spool);
    const group = groups.get(key) ?? [];
    group.push(spool);
    groups.set(key, group);
  }
  return groups;
}

function listImportedReceipts(records: Records, purchaseKey: string): Row<'entry'>[] {
  const receipts: Row<'entry'>[] = [];
  let receipt = records.get('entry', `${purchaseKey}~0`);
  while (receipt) {
    receipts.push(receipt);
    receipt = records.get('entry', `${purchaseKey}~${receipts.length}`);
  }
  return receipts;
}

/** Removes one of `spools` per receipt: the one with equal amounts, else an edited one. */
function excludeImported(spools: ImportedSpool[], receipts: Row<'entry'>[]): ImportedSpool[] {
  const unmatchedSpools = [...spools];
  let editedCount = 0;
  for (const receipt of receipts.filter(({ voided }) => !voided)) {
    const index = unmatchedSpools.findIndex(spool => {
      const { usedBefore, paid } = getReceiptAmounts(spool);
      return (
        usedBefore === receipt.usedBefore && (receipt.paid === undefined || paid === receipt.paid)
      );
    });
    if (index >= 0) {
      unmatchedSpools.splice(index, 1);
    } else {
      editedCount += 1;
    }
  }
  return unmatchedSpools.slice(editedCount);
}

function createItemResolver(records: Records): (item: ItemFields) => string {
  const candidates = records
    .all('item')
    .filter(item => !item.archived)
    .map(item => ({ item, foldedName: foldText(item.name) }));
  const isCompatible = (left: string | null, right: string | null) =>
    !left || !right || foldText(left) === foldText(right);
  return imported => {
    const importedName = foldText(imported.name);
    const match = candidates.find(
      ({ item, foldedName }) =>
        foldedName === importedName &&
        item.unit === imported.unit &&
        item.category === imported.category &&
        isCompatible(item.type, imported.type) &&
        isCompatible(item.brand, imported.brand) &&
        isCompatible(item.color, imported.color),
    );
    return match?.item.id ?? getImportedItemId(imported);
  };
}

/** Dates the receipt after the item's last use or count, which it would otherwise reprice. */
function getReceiptTime(
  records: Records,
  itemId: string,
  spool: ImportedSpool,
  now: number,
): number {
  let time = spool.purchaseDay ? Math.min(parseISO(spool.purchaseDay).getTime(), now) : now;
  for (const entry of records.where('entry', 'itemId', itemId)) {
    if (entry.type !== 'receipt' && !entry.voided) {
      time = Math.max(time, entry.at + 1);
    }
  }
  return time;
}

function buildLabelChanges({ spoolmanIds }: ImportedSpool, itemId: string): Change[] {
  if (!spoolmanIds) {
    return [];
  }
  const codes = [`spoolman-s-${spoolmanIds.spool}`, `spoolman-f-${spoolmanIds.filament}`];
  return codes.map(code => create('label', code, { code, itemId }));
}

/** Returns the receipts for those `spools` that `records` does not hold yet, in save order. */
export function planImport(
  records: Records,
  spools: readonly ImportedSpool[],
  now: number,
): PlannedReceipt[] {
  const idsBySpool = new Map<ImportedSpool, string>();
  for (const [purchaseKey, group] of groupByPurchaseKey(spools)) {
    const receipts = listImportedReceipts(records, purchaseKey);
    for (const [index, spool] of excludeImported(group, receipts).entries()) {
      idsBySpool.set(spool, `${purchaseKey}~${receipts.length + index}`);
    }
  }

  // Save order breaks FIFO ties between receipts of the same day.
  const orderedSpools = [...spools].sort(
    (left, right) => (left.spoolmanIds?.spool ?? 0) - (right.spoolmanIds?.spool ?? 0),
  );
  const resolveItemId = createItemResolver(records);
  return orderedSpools.flatMap(spool => {
    const id = idsBySpool.get(spool);
    if (id === undefined) {
      return [];
    }
    const itemId = resolveItemId(spool.item);
    const at = getReceiptTime(records, itemId, spool, now);
    const changes = [
      records.get('item', itemId)
        ? update('item', itemId, { archived: false })
        : create('item', itemId, spool.item),
      create('entry', id, {
        itemId,
        type: 'receipt',
        at,
        voided: false,
        ...getReceiptAmounts(spool),
      }),
      ...buildLabelChanges(spool, itemId),
    ];
    return { id, spool, changes };
  });
}
