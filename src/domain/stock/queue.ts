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

function costUpTo(batch: Batch, used: Exact, places: number): Exact | null {
  return batch.total && batch.total.times(used).over(batch.size).round(places);
}

export function qtyLeftIn({ batch, used }: Lot): Exact {
  return batch.size.minus(used);
}

export function valueLeftIn({ batch, spent }: Lot, places: number): Exact | null {
  return batch.total && spent && batch.total.round(places).minus(spent);
}

/** Batches in order of arrival; takings come from the oldest. */
export class FifoQueue {
  private head = 0;
  private readonly lots: Lot[];

  constructor(
    private readonly places: number,
    lots: readonly Lot[] = [],
  ) {
    this.lots = [...lots];
  }

  add(batch: Batch, used: Exact = ZERO): void {
    if (used.compare(batch.size) < 0) {
      this.lots.push({ batch, used, spent: costUpTo(batch, used, this.places) });
    }
  }

  /**
   * Each draw is the difference of two rounded running totals, so a batch's
   * draws add up to exactly what was paid for it.
   */
  take(qty: Exact, newestPrice: Exact | null): Taking {
    const draws: Draw[] = [];
    let wanted = qty;
    while (wanted.isPositive()) {
      const lot = this.lots[this.head];
      if (!lot) {
        break;
      }
      const { batch } = lot;
      const left = qtyLeftIn(lot);
      const empties = wanted.compare(left) >= 0;
      const drawn = empties ? left : wanted;
      const used = lot.used.plus(drawn);
      const spent = costUpTo(batch, used, this.places);
      draws.push({ batch, qty: drawn, cost: spent && lot.spent && spent.minus(lot.spent) });
      this.lots[this.head] = { batch, used, spent };
      this.head += empties ? 1 : 0;
      wanted = empties ? wanted.minus(drawn) : ZERO;
    }
    const short = wanted.isPositive();
    const shortageCost = short ? newestPrice && newestPrice.times(wanted).round(this.places) : ZERO;
    return {
      qty,
      draws,
      shortage: wanted,
      shortageCost,
      cost: sumIfKnown([...draws.map(draw => draw.cost), shortageCost]),
      estimated: short || draws.some(draw => draw.batch.estimated),
    };
  }

  /** The batches that have something left, oldest first. */
  open(): Lot[] {
    return this.lots.slice(this.head);
  }
}
