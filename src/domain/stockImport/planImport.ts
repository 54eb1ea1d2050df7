import { parseISO } from 'date-fns';
import { buildSpoolmanLabelId } from '../codes/labels';
import { create, update, type Change } from '../records/change';
import type { Records } from '../records/records';
import { foldText } from '../search';
import { getImportedItemId } from './importIds';
import { findNewSpools, type NewSpool } from './newSpools';
import { getReceiptAmounts, type ImportedSpool } from './spoolRow';

export interface PlannedReceipt extends NewSpool {
  /** Saved as one change set. */
  changes: Change[];
}

function createItemResolver(records: Records): (spool: ImportedSpool) => string {
  const candidates = records
    .all('item')
    .filter(item => !item.archived)
    .map(item => ({ item, foldedName: foldText(item.name) }));
  const isCompatible = (left: string | null, right: string | null) =>
    !left || !right || foldText(left) === foldText(right);
  return ({ item: imported, exactColor }) => {
    const importedName = foldText(imported.name);
    const match = candidates.find(
      ({ item, foldedName }) =>
        foldedName === importedName &&
        item.category === imported.category &&
        isCompatible(item.type, imported.type) &&
        isCompatible(item.brand, imported.brand) &&
        isCompatible(item.color, exactColor),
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
  const codes = [
    buildSpoolmanLabelId('spool', spoolmanIds.spool),
    buildSpoolmanLabelId('filament', spoolmanIds.filament),
  ];
  return codes.map(code => create('label', code, { code, itemId }));
}

/** Returns the receipts for those `spools` that `records` does not hold yet, in save order. */
export function planImport(
  records: Records,
  spools: readonly ImportedSpool[],
  now: number,
): PlannedReceipt[] {
  // Save order breaks FIFO ties between receipts of the same day.
  const newSpools = findNewSpools(records, spools).sort(
    (left, right) => (left.spool.spoolmanIds?.spool ?? 0) - (right.spool.spoolmanIds?.spool ?? 0),
  );
  const resolveItemId = createItemResolver(records);
  return newSpools.map(({ id, spool }) => {
    const itemId = resolveItemId(spool);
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
