import { exact, QTY_PLACES, sum, ZERO, type Decimal, type Exact } from '../numbers/exact';
import { create, type Action } from '../records/change';
import type { Unit } from '../records/calculationFields';
import type { Records } from '../records/records';
import type { Entry } from './entry';
import { resolveEntryTime } from './entryTime';
import { findMovement, getStock, type ItemStock } from './getStock';
import { convertGramsToMl } from './materials';
import { collectSourceItemIds } from './productionRuns';
import { getLotQtyLeft, type Lot } from './queue';
import { getShortageCoveringTime } from './shortages';

interface Packs {
  packCount: Decimal;
  /** The net amount of one spool, bottle or pack. */
  packSize: Decimal;
  /** Set for resin bought by weight: `packSize` is then in grams. */
  density?: Decimal | null;
}

interface Purchase extends Packs {
  itemId: string;
  paid: Decimal | null;
  shipping?: Decimal | null;
  /** The part of the quantity that was already gone. `paid` is for the full quantity. */
  usedBefore?: Decimal | null;
  day: string;
  /** Dates the receipt before the open shortage, so that the replay draws it from this batch. */
  coversShortage?: boolean;
}

export const DEFAULT_PACK_SIZES: Record<Unit, Decimal> = { g: '1000', ml: '1000', pcs: '1' };

/** Returns the total quantity in the item's unit. */
export function calculateReceiptQty({ packCount, packSize, density }: Packs): Exact {
  const packQty = density ? convertGramsToMl(packSize, density) : exact(packSize);
  return packQty.times(packCount);
}

export function receiveStock(purchase: Purchase): Action {
  return ({ records, now, newId }) => {
    let at = resolveEntryTime('receipt', purchase.day, now);
    if (purchase.coversShortage) {
      at = getShortageCoveringTime(getStock(records, purchase.itemId), at);
    }
    return [
      create('entry', newId(), {
        type: 'receipt',
        itemId: purchase.itemId,
        qty: calculateReceiptQty(purchase).toDecimal(),
        packCount: Number(purchase.packCount),
        usedBefore: purchase.usedBefore ?? undefined,
        paid: purchase.paid,
        shipping: purchase.shipping ?? null,
        at,
        voided: false,
      }),
    ];
  };
}

export function isPurchase(entry: Entry): boolean {
  return entry.type === 'receipt' && entry.productionId === undefined;
}

function listPurchases(stock: ItemStock): Entry[] {
  return stock.movements.map(movement => movement.entry).filter(isPurchase);
}

/** Only meaningful with "See money": without it, every receipt lacks `paid`. */
export function listUnpricedReceipts(stock: ItemStock): Entry[] {
  return listPurchases(stock).filter(receipt => receipt.paid == null);
}

/** Returns the oldest unpriced receipt of `itemId`, or else of an item it was produced from. */
export function findUnpricedReceipt(records: Records, itemId: string): Entry | undefined {
  const itemIds = [...collectSourceItemIds(records, itemId)];
  return itemIds.flatMap(id => listUnpricedReceipts(getStock(records, id)))[0];
}

/** Returns the size of one pack of the latest purchase, or null if there is none. */
export function findLastPackSize(stock: ItemStock): Decimal | null {
  const receipt = listPurchases(stock)
    .filter(purchase => exact(purchase.qty).isPositive())
    .at(-1);
  if (!receipt) {
    return null;
  }
  const packSize = exact(receipt.qty).over(receipt.packCount ?? 1);
  return packSize.ceil().toDecimal();
}

/** Returns the stock on every spool but the one in use, so that weighing that one keeps the rest. */
export function calculateQtyOnOtherSpools(stock: ItemStock): Exact {
  const [lotInUse] = stock.lots;
  if (!lotInUse) {
    return ZERO;
  }
  const findLotEntry = ({ batch }: Lot) =>
    findMovement(stock, { id: batch.entryId, at: batch.at })?.entry;
  const spoolSize = lotInUse.batch.size.over(findLotEntry(lotInUse)?.packCount ?? 1);
  const fullSpoolCount = getLotQtyLeft(lotInUse).over(spoolSize).ceil().minus(1);
  // The gain of an earlier count is a batch, but not a spool of its own.
  const laterSpools = stock.lots.slice(1).filter(lot => findLotEntry(lot)?.type === 'receipt');
  return sum([spoolSize.times(fullSpoolCount), ...laterSpools.map(getLotQtyLeft)]).round(
    QTY_PLACES,
  );
}
