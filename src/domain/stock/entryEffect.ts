import { exact, sum, ZERO, type Exact } from '../numbers/exact';
import type { Records } from '../records/records';
import { moneyPlaces } from '../records/settings';
import { isUseOrWaste, type Entry } from './entry';
import { getMovement } from './getStock';
import { FifoQueue, getLotQtyLeft } from './queue';

interface EntryEffect {
  /** Negative for what left the stock. For a voided entry, the change that it would have made. */
  qtyChange: Exact;
  /** Null if the cost is unknown or the entry moved nothing. */
  cost: Exact | null;
  isEstimated: boolean;
  isShort: boolean;
}

function getNominalQtyChange(entry: Entry): Exact {
  if (entry.type === 'count') {
    return ZERO;
  }
  return isUseOrWaste(entry) ? ZERO.minus(entry.qty) : exact(entry.qty);
}

export function getEntryEffect(records: Records, entry: Entry): EntryEffect {
  const movement = getMovement(records, entry);
  if (movement?.taken) {
    const { qty, cost, estimated, shortage } = movement.taken;
    return {
      qtyChange: ZERO.minus(qty),
      cost,
      isEstimated: estimated,
      isShort: shortage.isPositive(),
    };
  }
  if (movement?.received) {
    // A part-used spool adds only its remainder, at the same cost per gram.
    const queue = new FifoQueue(moneyPlaces(records));
    queue.add(movement.received, exact(entry.usedBefore ?? ZERO));
    const qtyChange = sum(queue.listOpenLots().map(getLotQtyLeft));
    const { cost } = queue.take(qtyChange, null);
    return { qtyChange, cost, isEstimated: movement.received.estimated, isShort: false };
  }
  return { qtyChange: getNominalQtyChange(entry), cost: null, isEstimated: false, isShort: false };
}
