import { currencyPlaces } from '../numbers/currency';
import { create, update, type Change } from './change';
import { SOLE_ID, type Fields } from './kinds';
import type { Records } from './records';

// Stands in only while a joined workshop's first download is under way.
const NOT_DOWNLOADED: Fields<'settings'> = { name: '', currency: 'USD' };

export function settingsOf(records: Records): Fields<'settings'> {
  return records.get('settings', SOLE_ID) ?? NOT_DOWNLOADED;
}

/** Creates the record if no upload or download has delivered it yet; an update alone would be dropped. */
export function updateSettings(fields: Partial<Fields<'settings'>>): Change[] {
  return [create('settings', SOLE_ID, NOT_DOWNLOADED), update('settings', SOLE_ID, fields)];
}

/** Decimals of the workshop's currency. */
export function moneyPlaces(records: Records): number {
  return currencyPlaces(settingsOf(records).currency);
}
