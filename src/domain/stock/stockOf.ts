import type { Row } from '../records/kinds';
import type { Records } from '../records/records';
import { moneyPlaces } from '../records/settings';
import { replay, type Stock } from './replay';

export type ItemStock = Stock<Row<'entry'>>;

const replayed = new WeakMap<readonly Row<'entry'>[], ItemStock>();

/** An item's stock, replayed only when its own entries have changed. */
export function stockOf(records: Records, itemId: string): ItemStock {
  const entries = records.where('entry', 'itemId', itemId);
  const places = moneyPlaces(records);
  let stock = replayed.get(entries);
  if (stock?.places !== places) {
    stock = replay(entries, places);
    replayed.set(entries, stock);
  }
  return stock;
}
