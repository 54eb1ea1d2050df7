import { exact, sumIfKnown, ZERO, type Exact, type Numeric } from '../numbers/exact';
import { FifoQueue, valueLeftIn, type Batch, type Lot, type Taking } from './queue';

export interface LedgerEntry {
  id: string;
  created: string;
  type: 'receipt' | 'use' | 'waste' | 'count';
  qty: Numeric;
  at: number;
  voided?: boolean;
  usedBefore?: Numeric;
  paid?: Numeric | null;
  shipping?: Numeric | null;
}

/** What one entry did: a count may take, bring in, or do neither. */
export interface Movement<Entry> {
  entry: Entry;
  taken: Taking | null;
  received: Batch | null;
  qtyAfter: Exact;
}

export interface Stock<Entry = LedgerEntry> {
  lots: readonly Lot[];
  qtyLeft: Exact;
  valueLeft: Exact | null;
  /** All that was ever taken beyond the stock. */
  shortage: Exact;
  /** Per gram, millilitre or piece, unrounded. */
  newestPrice: Exact | null;
  /** In the order of replay, without voided entries. */
  movements: readonly Movement<Entry>[];
  places: number;
}

function inReplayOrder(a: LedgerEntry, b: LedgerEntry): number {
  if (a.at !== b.at) {
    return a.at - b.at;
  }
  return (a.created === b.created ? a.id < b.id : a.created < b.created) ? -1 : 1;
}

function unitPriceOf({ type, paid, shipping, qty }: LedgerEntry): Exact | null {
  return type === 'receipt' && paid != null && exact(qty).isPositive()
    ? exact(paid)
        .plus(shipping ?? ZERO)
        .over(qty)
    : null;
}

function lastPriceIn(entries: readonly LedgerEntry[]): Exact | null {
  return entries.reduceRight<Exact | null>((found, entry) => found ?? unitPriceOf(entry), null);
}

/** Derives one item's batches and costs from its entries, in whatever order they came. */
export function replay<Entry extends LedgerEntry>(
  entries: readonly Entry[],
  places: number,
): Stock<Entry> {
  const ordered = entries.filter(entry => !entry.voided).sort(inReplayOrder);
  const queue = new FifoQueue(places);
  // Entries older than every priced batch borrow the newest price there is.
  let price = lastPriceIn(ordered);
  let qtyLeft = ZERO;
  let shortage = ZERO;

  function receive(entry: Entry, size: Exact): Movement<Entry> {
    const own = unitPriceOf(entry);
    const gone = exact(entry.usedBefore ?? ZERO);
    price = own ?? price;
    const total = price && price.times(size);
    const received = { entryId: entry.id, at: entry.at, size, total, estimated: !own };
    queue.add(received, gone);
    qtyLeft = gone.compare(size) < 0 ? qtyLeft.plus(size).minus(gone) : qtyLeft;
    return { entry, taken: null, received, qtyAfter: qtyLeft };
  }

  function take(entry: Entry, qty: Exact): Movement<Entry> {
    const taken = queue.take(qty, price);
    if (taken.shortage.isPositive()) {
      shortage = shortage.plus(taken.shortage);
      qtyLeft = ZERO;
    } else {
      qtyLeft = qtyLeft.minus(qty);
    }
    return { entry, taken, received: null, qtyAfter: qtyLeft };
  }

  function count(entry: Entry, found: Exact): Movement<Entry> {
    const gain = found.minus(qtyLeft);
    if (gain.isZero()) {
      return { entry, taken: null, received: null, qtyAfter: qtyLeft };
    }
    return gain.isPositive() ? receive(entry, gain) : take(entry, qtyLeft.minus(found));
  }

  const steps = { receipt: receive, use: take, waste: take, count };
  const movements = ordered.map(entry => steps[entry.type](entry, exact(entry.qty)));
  const lots = queue.open();
  const valueLeft = sumIfKnown(lots.map(lot => valueLeftIn(lot, places)));
  return { lots, qtyLeft, valueLeft, shortage, newestPrice: price, movements, places };
}

/** What taking `qty` would cost now. Nothing is deducted. */
export function quoteTaking(stock: Stock<unknown>, qty: Exact): Taking {
  return new FifoQueue(stock.places, stock.lots).take(qty, stock.newestPrice);
}
