import type { Records } from '@/domain/records/records';
import { isDeduction, type Entry } from '@/domain/stock/entry';
import { i18next } from '@/i18n';
import type { Format } from '@/i18n/format';

const t = i18next.getFixedT(null, 'stock');

function formatUseTitle(records: Records, entry: Entry): string {
  const production = records.get('production', entry.productionId);
  const finishedGood = records.get('item', production?.itemId);
  if (finishedGood) {
    return t('entry.usedForStock', { name: finishedGood.name });
  }
  const isSale =
    isDeduction(entry) && records.get('orderLine', entry.lineId)?.soldFromStock === true;
  return t(isSale ? 'entry.sold' : 'entry.types.use');
}

export function formatEntryTitle(records: Records, entry: Entry, format: Format): string {
  switch (entry.type) {
    case 'receipt':
      return t(entry.productionId ? 'entry.produced' : 'entry.types.receipt');
    case 'use':
      return formatUseTitle(records, entry);
    case 'waste':
      return entry.failedAtPct
        ? t('entry.failedAt', { percent: format.percent(entry.failedAtPct) })
        : t('entry.types.waste');
    case 'count': {
      const unit = records.get('item', entry.itemId)?.unit ?? 'pcs';
      return t('entry.types.count', { qty: format.quantity(entry.qty, unit) });
    }
  }
}
