import { exact, sumIfKnown, ZERO, type Exact, type Numeric } from '../numbers/exact';
import { FifoQueue, getLotValueLeft, type Batch, type Lot, type Taking } from './queue';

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

export interface ReceiptCost {
  total: Exact;
  estimated: boolean;
}

/** The costs of receipts that store no amount, by entry id. */
type DerivedCosts = ReadonlyMap<string, ReceiptCost>;

/** The replay order: effective time, then creation stamp, then id. */
export function compareEntries(a: LedgerEntry, b: LedgerEntry): number {
  if (a.at !== b.at) {
    return a.at < b.at ? -1 : 1;
  }
  if (a.created !== b.created) {
    return a.created < b.created ? -1 : 1;
  }
  return a.id < b.id ? -1 : 1;
}

/** Returns null unless `entry` is a receipt with a known cost and a positive quantity. */
function getReceiptCost(entry: LedgerEntry, derivedCosts: DerivedCosts): ReceiptCost | null {
  if (entry.type !== 'receipt' || !exact(entry.qty).isPositive()) {
    return null;
  }
  if (entry.paid == null) {
    return derivedCosts.get(entry.id) ?? null;
  }
  return { total: exact(entry.paid).plus(entry.shipping ?? ZERO), estimated: false };
}

function findLastUnitPrice(
  entries: readonly LedgerEntry[],
  derivedCosts: DerivedCosts,
): Exact | null {
  for (const entry of [...entries].reverse()) {
    const cost = getReceiptCost(entry, derivedCosts);
    if (cost) {
      return cost.total.over(entry.qty);
    }
  }
  return null;
}

/** Derives one item's batches and costs. The result is independent of the order of `entries`. */
export function replayLedger<Entry extends LedgerEntry>(
  entries: readonly Entry[],
  decimalPlaces: number,
  derivedCosts: DerivedCosts = new Map(),
): Stock<Entry> {
  const sortedEntries = entries.filter(entry => !entry.voided).sort(compareEntries);
  const queue = new FifoQueue(decimalPlaces);
  // Entries older than every priced receipt are estimated at the last known price.
  let newestPrice = findLastUnitPrice(sortedEntries, derivedCosts);
  let qtyLeft = ZERO;
  let shortage = ZERO;

  function addBatch(entry: Entry, size: Exact): Movement<Entry> {
    const cost = getReceiptCost(entry, derivedCosts);
    const usedQty = exact(entry.usedBefore ?? ZERO);
    const received = {
      entryId: entry.id,
      at: entry.at,
      size,
      total: cost?.total ?? newestPrice?.times(size) ?? null,
      estimated: cost?.estimated ?? true,
    };
    queue.add(received, usedQty);
    if (cost) {
      newestPrice = cost.total.over(size);
    }
    if (usedQty.compare(size) < 0) {
      qtyLeft = qtyLeft.plus(size).minus(usedQty);
    }
    return { entry, taken: null, received, qtyAfter: qtyLeft };
  }

  function takeQty(entry: Entry, qty: Exact): Movement<Entry> {
    const taken = queue.take(qty, newestPrice);
    if (taken.shortage.isPositive()) {
      shortage = shortage.plus(taken.shortage);
      qtyLeft = ZERO;
    } else {
      qtyLeft = qtyLeft.minus(qty);
    }
    return { entry, taken, received: null, qtyAfter: qtyLeft };
  }

  function applyCount(entry: Entry, countedQty: Exact): Movement<Entry> {
    const gain = countedQty.minus(qtyLeft);
    if (gain.isZero()) {
      return { entry, taken: null, received: null, qtyAfter: qtyLeft };
    }
    return gain.isPositive() ? addBatch(entry, gain) : takeQty(entry, qtyLeft.minus(countedQty));
  }

  const handlers = { receipt: addBatch, use: takeQty, waste: takeQty, count: applyCount };
  const movements = sortedEntries.map(entry => handlers[entry.type](entry, exact(entry.qty)));
  const lots = queue.listOpenLots();
  const valueLeft = sumIfKnown(lots.map(lot => getLotValueLeft(lot, decimalPlaces)));
  return { lots, qtyLeft, valueLeft, shortage, newestPrice, movements, places: decimalPlaces };
}
