import { endOfDay, parseISO, setHours } from 'date-fns';
import { dayOf } from '../days';
import type { Entry } from './entry';
import type { ItemStock } from './getStock';

/**
 * Returns the effective timestamp of an entry dated `day` (yyyy-MM-dd): `now` for today. On a past
 * day, receipts come first, then uses and waste, then counts.
 */
export function resolveEntryTime(type: Entry['type'], day: string, now: number): number {
  if (day >= dayOf(now)) {
    return now;
  }
  const startOfDay = parseISO(day);
  switch (type) {
    case 'receipt':
      return startOfDay.getTime();
    case 'count':
      return endOfDay(startOfDay).getTime();
    default:
      return setHours(startOfDay, 12).getTime();
  }
}

/** Returns the first count after `timestamp`, which overrides the quantity of earlier entries. */
export function findLaterCount(stock: ItemStock, timestamp: number): Entry | undefined {
  return stock.movements.find(({ entry }) => entry.type === 'count' && entry.at > timestamp)?.entry;
}
