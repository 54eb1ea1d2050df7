import type { Exact } from '@/domain/numbers/exact';
import { i18next } from '@/i18n';
import type { Format } from '@/i18n/format';

export function formatDaysLeft(
  { qtyLeft, daysLeft }: { qtyLeft: Exact; daysLeft: number | null },
  format: Format,
): string {
  if (qtyLeft.isZero()) {
    return i18next.t('stock:outOfStock');
  }
  if (daysLeft === null) {
    return i18next.t('stock:lastsUnknown');
  }
  return i18next.t('stock:lasts', { count: daysLeft, days: format.number(daysLeft) });
}
