import { sumIfKnown, ZERO, type Exact } from '../numbers/exact';

export interface Batch {
  /** The receipt, or the count, that brought it in. */
  entryId: string;
  at: number;
  size: Exact;
  /** What the whole batch cost; null when the item has no price at all. */
  total: Exact | null;
  /** The total was taken from another batch's price. */
  estimated: boolean;
}

/** A batch and how much of it is gone. */
export interface Lot {
  batch: Batch;
  used: Exact;
  /** The rounded cost of the part that is gone. */
  spent: Exact | null;
}

export interface Draw {
  batch: Batch;
  qty: Exact;
  cost: Exact | null;
}

export interface Taking {
  qty: Exact;
  draws: Draw[];
  /** The part that no batch covered, and its cost at the newest price. */
  shortage: Exact;
  shortageCost: Exact | null;
  cost: Exact | null;
  estimated: boolean;
}

function calculateUsedCost(batch: Batch, used: Exact, decimalPlaces: number): Exact | null {
  return batch.total && batch.total.times(used).over(batch.size).round(decimalPlaces);
}

export function getLotQtyLeft({ batch, used }: Lot): Exact {
  return batch.size.minus(used);
}

export function getLotValueLeft({ batch, spent }: Lot, decimalPlaces: number): Exact | null {
  return batch.total && spent && batch.total.round(decimalPlaces).minus(spent);
}

/** Batches in order of arrival; takings come from the oldest. */
export class FifoQueue {
  private headIndex = 0;
  private readonly lots: Lot[];

  constructor(
    private readonly decimalPlaces: number,
    lots: readonly Lot[] = [],
  ) {
    this.lots = [...lots];
  }

  add(batch: Batch, used: Exact = ZERO): void {
    if (used.compare(batch.size) < 0) {
      this.lots.push({ batch, used, spent: calculateUsedCost(batch, used, this.decimalPlaces) });
    }
  }

  /**
   * Each draw is the difference of two rounded running totals, so a batch's
   * draws add up to exactly what was paid for it.
   */
  take(qty: Exact, newestPrice: Exact | null): Taking {
    const draws: Draw[] = [];
    let remainingQty = qty;
    while (remainingQty.isPositive()) {
      const lot = this.lots[this.headIndex];
      if (!lot) {
        break;
      }
      const { batch } = lot;
      const lotQty = getLotQtyLeft(lot);
      const emptiesLot = remainingQty.compare(lotQty) >= 0;
      const drawnQty = emptiesLot ? lotQty : remainingQty;
      const used = lot.used.plus(drawnQty);
      const spent = calculateUsedCost(batch, used, this.decimalPlaces);
      draws.push({ batch, qty: drawnQty, cost: spent && lot.spent && spent.minus(lot.spent) });
      this.lots[this.headIndex] = { batch, used, spent };
      this.headIndex += emptiesLot ? 1 : 0;
      remainingQty = emptiesLot ? remainingQty.minus(drawnQty) : ZERO;
    }
    const isShort = remainingQty.isPositive();
    const shortageCost = isShort
      ? newestPrice && newestPrice.times(remainingQty).round(this.decimalPlaces)
      : ZERO;
    return {
      qty,
      draws,
      shortage: remainingQty,
      shortageCost,
      cost: sumIfKnown([...draws.map(draw => draw.cost), shortageCost]),
      estimated: isShort || draws.some(draw => draw.batch.estimated),
    };
  }

  /** The batches that have something left, oldest first. */
  listOpenLots(): Lot[] {
    return this.lots.slice(this.headIndex);
  }
}
