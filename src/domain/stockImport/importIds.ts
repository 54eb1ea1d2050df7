import { foldText } from '../search';
import type { ItemFields } from '../stock/items';
import type { ImportedSpool } from './spoolRow';

/** 64-bit FNV-1a in base 36. Stored ids derive from it, so it must not change. */
function hashText(text: string): string {
  let hash = 0xcbf29ce484222325n;
  for (let index = 0; index < text.length; index += 1) {
    hash = BigInt.asUintN(64, (hash ^ BigInt(text.charCodeAt(index))) * 0x100000001b3n);
  }
  return hash.toString(36);
}

/** Deterministic, so that two devices importing one file create the same item. */
export function getImportedItemId({ category, name, type, brand, color }: ItemFields): string {
  return `import-${hashText(foldText([category, name, type, brand, color].join('|')))}`;
}

/**
 * Returns the id prefix shared by the receipts of identical spools. It excludes the price, because
 * members without "See money" receive ids, and the count and remainder, which change over time.
 */
export function getPurchaseKey({
  item,
  spoolCount,
  initialQty,
  purchaseDay,
  spoolmanIds,
}: ImportedSpool): string {
  if (spoolmanIds) {
    return `import-spoolman-${spoolmanIds.spool}-${purchaseDay}`;
  }
  const qtyPerSpool = initialQty.over(spoolCount).toDecimal();
  return `import-${hashText([getImportedItemId(item), qtyPerSpool, purchaseDay].join('|'))}`;
}
