import { useTranslation } from 'react-i18next';
import type { Action } from '@/domain/records/change';
import { previewLedgerChanges } from '@/domain/stock/preview';
import { useFormat } from '@/hooks/useFormat';
import { MAX_PREVIEW_ORDERS } from '@/hooks/useLedgerCommit';
import { useRecords } from '@/hooks/useRecords';
import { useAccess, useReplica } from '@/hooks/useReplica';
import { mayRead } from '@/domain/access/reading';
import { ResultBox, type ResultRow } from './ResultBox';

/** Shows what `action` would do to stock and to orders' actual costs. Memoize `action`. */
export function ChangePreview({ action }: { action: Action }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const replica = useReplica();
  const access = useAccess();
  const { quantities, shortages, orders } = useRecords(
    records => previewLedgerChanges(records, action({ ...replica.context(), records })),
    [action, replica],
  );

  const quantityRows = quantities
    .filter(({ before, after }) => before.compare(after) !== 0)
    .map(({ item, before, after }) => ({
      label: item.name,
      value: t('preview.change', {
        before: format.quantity(before, item.unit),
        after: format.quantity(after, item.unit),
      }),
    }));
  const shortageRows = shortages.map(({ name, unit, missingQty }): ResultRow => ({
    label: t('preview.newShortage', { name }),
    value: format.quantity(missingQty, unit),
    tone: 'warning',
  }));
  const orderRows = orders.slice(0, MAX_PREVIEW_ORDERS).map(({ order, before, after }) => ({
    label: t('entry.order', { number: order.number }),
    value: t('preview.change', { before: format.money(before), after: format.money(after) }),
  }));
  if (orders.length > orderRows.length) {
    const count = orders.length - orderRows.length;
    orderRows.push({ label: t('preview.moreOrders', { count }), value: '' });
  }
  const canSeeOrderCosts = access.seeMoney && mayRead(access, 'orderLine');

  return (
    <>
      <ResultBox title={t('preview.stock')} rows={[...quantityRows, ...shortageRows]} />
      {orders.length > 0 && (
        <ResultBox
          title={t('preview.orders', { count: orders.length })}
          rows={orderRows}
          note={t('preview.pricesStay')}
        />
      )}
      {orders.length === 0 && canSeeOrderCosts && (
        <ResultBox rows={[]} note={t('preview.noOrders')} />
      )}
    </>
  );
}
