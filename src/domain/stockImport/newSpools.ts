import { exact } from '../numbers/exact';
import type { Records } from '../records/records';
import { listEntrySequence, type Entry } from '../stock/entry';
import { getPurchaseKey } from './importIds';
import { getReceiptAmounts, type ImportedSpool } from './spoolRow';

export interface NewSpool {
  /** The id of its receipt, which every device derives alike. */
  id: string;
  spool: ImportedSpool;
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

function getReceiptId(purchaseKey: string, index: number): string {
  return `${purchaseKey}~${index}`;
}

function listImportedReceipts(records: Records, purchaseKey: string): Entry[] {
  return listEntrySequence(records, index => getReceiptId(purchaseKey, index));
}

/** A stored receipt without `packCount` is keyed as one spool of its row's total weight. */
function listUncountedReceipts(records: Records, spools: readonly ImportedSpool[]): Entry[] {
  const spoolsByCount = new Map(spools.map(spool => [spool.spoolCount, spool]));
  spoolsByCount.delete(1);
  return [...spoolsByCount].flatMap(([packCount, spool]) =>
    listImportedReceipts(records, getPurchaseKey({ ...spool, spoolCount: 1 }))
      .filter(receipt => receipt.packCount === undefined)
      .map(receipt => ({ ...receipt, packCount })),
  );
}

function hasSameAmounts(spool: ImportedSpool, receipt: Entry): boolean {
  const { qty, usedBefore, paid } = getReceiptAmounts(spool);
  const isPriceHidden = receipt.paid === undefined;
  return (
    qty === receipt.qty &&
    usedBefore === receipt.usedBefore &&
    (isPriceHidden || paid === receipt.paid)
  );
}

/** Returns the fullest `spoolCount` spools of a row, with their share of its price. */
function takeFullestSpools(spool: ImportedSpool, spoolCount: number): ImportedSpool {
  const share = exact(spoolCount).over(spool.spoolCount);
  const initialQty = spool.initialQty.times(share);
  const remainingQty = spool.remainingQty.compare(initialQty) < 0 ? spool.remainingQty : initialQty;
  const totalPrice = spool.totalPrice?.times(share) ?? null;
  return { ...spool, spoolCount, initialQty, remainingQty, totalPrice };
}

/** Removes the row that equals each receipt, then as many spools as the other receipts hold. */
function excludeImported(
  spools: readonly ImportedSpool[],
  receipts: readonly Entry[],
): ImportedSpool[] {
  const unmatchedSpools = [...spools];
  let editedCount = 0;
  for (const receipt of receipts.filter(({ voided }) => !voided)) {
    const index = unmatchedSpools.findIndex(spool => hasSameAmounts(spool, receipt));
    if (index >= 0) {
      unmatchedSpools.splice(index, 1);
    } else {
      editedCount += receipt.packCount ?? 1;
    }
  }
  return unmatchedSpools.flatMap(spool => {
    const newCount = spool.spoolCount - editedCount;
    editedCount = Math.max(0, editedCount - spool.spoolCount);
    return newCount > 0 ? takeFullestSpools(spool, newCount) : [];
  });
}

/** Returns the part of `spools` that `records` does not hold yet, in file order. */
export function findNewSpools(records: Records, spools: readonly ImportedSpool[]): NewSpool[] {
  const newSpools = [...groupByPurchaseKey(spools)].flatMap(([purchaseKey, group]) => {
    const receipts = listImportedReceipts(records, purchaseKey);
    return excludeImported(group, [...receipts, ...listUncountedReceipts(records, group)]).map(
      (spool, index) => ({ id: getReceiptId(purchaseKey, receipts.length + index), spool }),
    );
  });
  return newSpools.sort((left, right) => left.spool.rowNumber - right.spool.rowNumber);
}
