import type { Numeric } from '@/domain/numbers/exact';
import type { Records } from '@/domain/records/records';
import type { Format } from '@/i18n/format';
import type { ResultRow } from './ResultBox';

/** Returns the item's name as the label, and `qty` in the item's unit as the value. */
export function describeDemand(
  records: Records,
  { itemId, qty }: { itemId: string; qty: Numeric },
  format: Format,
): ResultRow {
  const item = records.get('item', itemId);
  return { label: item?.name ?? '', value: format.quantity(qty, item?.unit ?? 'pcs') };
}
