import type { ShoppingRow } from '@/domain/stock/shoppingList';
import { i18next } from '@/i18n';
import type { Format } from '@/i18n/format';
import { joinDetails } from '@/i18n/joinDetails';

export function formatSuggestedAmount(row: ShoppingRow, format: Format): string {
  const { unit } = row.item;
  if (unit === 'pcs') {
    return format.quantity(row.suggestedQty, unit);
  }
  return i18next.t('stock:shopping.packs', {
    packCount: format.number(row.packCount),
    packSize: format.quantity(row.packSize, unit),
  });
}

/** Returns the list as plain text. It has no prices, because it may be sent to a supplier. */
export function formatShoppingList(rows: readonly ShoppingRow[], format: Format): string {
  const lines = rows.map(row =>
    i18next.t('stock:shopping.line', {
      name: joinDetails([row.item.name, row.item.brand]),
      amount: formatSuggestedAmount(row, format),
    }),
  );
  return [i18next.t('navigation:ShoppingList.title'), ...lines].join('\n');
}
