import type { Row } from '@/domain/records/kinds';
import { evaluateLowStock, listLowStockItems } from '@/domain/stock/lowStock';
import { liveQuery } from './liveQuery';
import type { Replica } from './replica';

/**
 * Calls `listener` when an action in this app instance takes an item to its minimum. Pulled and
 * bulk changes only update the baseline. Returns an unsubscribe function.
 */
export function watchLowStock(replica: Replica, listener: (item: Row<'item'>) => void): () => void {
  const getLowItems = liveQuery(replica.records, listLowStockItems);
  let previousItems = getLowItems();
  let previousStamp = replica.state.lastStamp;

  return replica.changes.subscribe(({ bulk }) => {
    const lowItems = getLowItems();
    const isOwnAction = !bulk && replica.state.lastStamp !== previousStamp;
    if (isOwnAction && lowItems !== previousItems) {
      const previousIds = new Set(previousItems.map(item => item.id));
      lowItems
        .filter(({ id }) => evaluateLowStock(replica.records, id, previousIds.has(id)).shouldAlert)
        .forEach(item => listener(item));
    }
    previousItems = lowItems;
    previousStamp = replica.state.lastStamp;
  });
}
