import type { Records } from '../records/records';
import type { ItemCategory } from '../records/stockFields';
import { byName, foldText, wordMatcher } from '../search';
import type { Entry } from './entry';
import { listItems, type Item } from './items';
import { isLowStock } from './lowStock';
import { compareEntries } from './replay';

export const STOCK_TABS = ['materials', 'packaging', 'consumables', 'finished'] as const;
export type StockTab = (typeof STOCK_TABS)[number];

export const TAB_CATEGORIES: Record<StockTab, readonly [ItemCategory, ...ItemCategory[]]> = {
  materials: ['filament', 'resin'],
  packaging: ['packaging'],
  consumables: ['consumable'],
  finished: ['finished'],
};

export interface InventoryFilter {
  query: string;
  /** An empty string matches every shelf. */
  shelf: string;
  isLowOnly: boolean;
  isArchived: boolean;
}

export const EMPTY_FILTER: InventoryFilter = {
  query: '',
  shelf: '',
  isLowOnly: false,
  isArchived: false,
};

export function isFilterActive({ query, shelf, isLowOnly, isArchived }: InventoryFilter): boolean {
  return query.trim() !== '' || shelf !== '' || isLowOnly || isArchived;
}

/** Returns the items that match `filter`, by tab and sorted by name. */
export function filterInventory(
  records: Records,
  filter: InventoryFilter,
): Record<StockTab, Item[]> {
  const matchesQuery = wordMatcher(filter.query);
  const items = listItems(records).filter(
    item =>
      item.archived === filter.isArchived &&
      (filter.shelf === '' || foldText(item.shelf) === foldText(filter.shelf)) &&
      matchesQuery(foldText(`${item.name} ${item.type} ${item.brand} ${item.shelf}`)) &&
      (!filter.isLowOnly || isLowStock(records, item)),
  );
  const filterByTab = (tab: StockTab) =>
    items.filter(item => TAB_CATEGORIES[tab].includes(item.category));
  return {
    materials: filterByTab('materials'),
    packaging: filterByTab('packaging'),
    consumables: filterByTab('consumables'),
    finished: filterByTab('finished'),
  };
}

/** Returns the shelves in use, sorted. Spellings that differ only in case count as one. */
export function listShelves(records: Records): string[] {
  const shelves = new Map<string, { name: string }>();
  for (const { shelf, archived } of records.all('item')) {
    if (shelf !== '' && !archived) {
      shelves.set(foldText(shelf), { name: shelf });
    }
  }
  return [...shelves.values()].sort(byName).map(({ name }) => name);
}

/** Returns every entry of `itemId`, voided ones included, newest first. */
export function listUsageLog(records: Records, itemId: string): Entry[] {
  return [...records.where('entry', 'itemId', itemId)].sort(compareEntries).reverse();
}
