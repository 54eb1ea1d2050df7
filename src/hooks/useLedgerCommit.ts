import { useTranslation } from 'react-i18next';
import { confirm } from '@/contexts/overlays';
import type { Action } from '@/domain/records/change';
import { previewLedgerChanges, type OrderCostChange } from '@/domain/stock/preview';
import { useCommit } from './useCommit';
import { useFormat } from './useFormat';
import { useReplica } from './useReplica';
import { useShortageConfirmation } from './useShortageConfirmation';

export const MAX_PREVIEW_ORDERS = 20;

/**
 * Like `useCommit`, for an action on the ledger. It first asks the user to confirm any new
 * shortage, and any change to the actual cost of orders other than the entries' own.
 */
export function useLedgerCommit(): (action: Action) => Promise<boolean> {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const replica = useReplica();
  const commit = useCommit();
  const confirmShortages = useShortageConfirmation();

  async function confirmCostChanges(costChanges: readonly OrderCostChange[]): Promise<boolean> {
    if (costChanges.length === 0) {
      return true;
    }
    const lines = costChanges.slice(0, MAX_PREVIEW_ORDERS).map(({ order, before, after }) =>
      t('preview.orderLine', {
        number: order.number,
        before: format.money(before),
        after: format.money(after),
      }),
    );
    if (costChanges.length > lines.length) {
      lines.push(t('preview.moreOrders', { count: costChanges.length - lines.length }));
    }
    return confirm({
      title: t('preview.orders', { count: costChanges.length }),
      message: `${lines.join('\n')}\n\n${t('preview.pricesStay')}`,
      confirmLabel: t('common:confirm'),
    });
  }

  return async action => {
    const changes = action(replica.context());
    const preview = previewLedgerChanges(replica.records, changes);
    const ownOrderIds = changes.map(
      ({ id, fields }) => fields.orderId ?? replica.records.get('entry', id)?.orderId,
    );
    const otherOrders = preview.orders.filter(({ order }) => !ownOrderIds.includes(order.id));
    if (!(await confirmShortages(preview.shortages))) {
      return false;
    }
    if (!(await confirmCostChanges(otherOrders))) {
      return false;
    }
    return commit(action);
  };
}
