import type { Unit } from '../records/calculationFields';
import { update, type Action } from '../records/change';
import type { Fields, Row } from '../records/kinds';
import type { Records } from '../records/records';
import { ITEM_CATEGORIES, type ItemCategory } from '../records/stockFields';
import { byName } from '../search';

export type Item = Row<'item'>;
export type ItemFields = Fields<'item'>;

export const CATEGORY_UNITS: Record<ItemCategory, Unit> = {
  filament: 'g',
  resin: 'ml',
  packaging: 'pcs',
  consumable: 'pcs',
  finished: 'pcs',
};

export function isMaterial(category: ItemCategory): boolean {
  return category === 'filament' || category === 'resin';
}

/** Returns the fields of a new item. Undefined values in `overrides` keep their defaults. */
export function buildItemFields(
  category: ItemCategory,
  overrides: Partial<ItemFields> = {},
): ItemFields {
  // A form keeps what was typed for a material after its category changes.
  const material = isMaterial(category) ? overrides : {};
  return {
    category,
    unit: CATEGORY_UNITS[category],
    name: overrides.name?.trim() ?? '',
    type: material.type?.trim() ?? '',
    brand: material.brand?.trim() ?? '',
    color: material.color?.toLowerCase() ?? null,
    density: material.density ?? null,
    emptySpoolGrams: material.emptySpoolGrams ?? null,
    minQty: overrides.minQty ?? null,
    shelf: overrides.shelf?.trim() ?? '',
    archived: overrides.archived ?? false,
  };
}

export function setItemArchived(itemId: string, archived: boolean): Action {
  return () => [update('item', itemId, { archived })];
}

const sortedItemsCache = new WeakMap<readonly Item[], readonly Item[]>();

/** Returns all items, archived ones included, sorted by name. */
export function listItems(records: Records): readonly Item[] {
  const items = records.all('item');
  let sortedItems = sortedItemsCache.get(items);
  if (!sortedItems) {
    sortedItems = [...items].sort(byName);
    sortedItemsCache.set(items, sortedItems);
  }
  return sortedItems;
}

/** Returns the unarchived items of `categories`, sorted by name. */
export function listActiveItems(
  records: Records,
  categories: readonly ItemCategory[] = ITEM_CATEGORIES,
): Item[] {
  return listItems(records).filter(item => !item.archived && categories.includes(item.category));
}

/** Unlike `listActiveItems`, this does not sort. */
export function hasActiveItems(
  records: Records,
  categories: readonly ItemCategory[] = ITEM_CATEGORIES,
): boolean {
  return records.all('item').some(item => !item.archived && categories.includes(item.category));
}
