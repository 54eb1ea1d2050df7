import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { moveOrder, undoOrderMove } from '@/domain/orders/moveOrder';
import type { Change } from '@/domain/records/change';
import { isDeductingStatus, type OrderStatus } from '@/domain/records/orderFields';
import { findOrderShortages } from '@/domain/stock/orderDeduction';
import { useCommit } from '@/hooks/useCommit';
import { useReplica } from '@/hooks/useReplica';
import { useShortageConfirmation } from '@/hooks/useShortageConfirmation';

/** Returns a function that confirms any stock shortage, moves the order and offers undo. */
export function useMoveOrder(): (orderId: string, status: OrderStatus) => Promise<void> {
  const { t } = useTranslation(['orders', 'common']);
  const { records } = useReplica();
  const commit = useCommit();
  const confirmShortages = useShortageConfirmation();

  return useCallback(
    async (orderId, status) => {
      const order = records.get('order', orderId);
      if (!order || order.status === status) {
        return;
      }
      const shortages = isDeductingStatus(status) ? findOrderShortages(records, orderId) : [];
      if (!(await confirmShortages(shortages))) {
        return;
      }
      let changes: Change[] = [];
      const isSaved = await commit(context => {
        changes = moveOrder(orderId, status)(context);
        return changes;
      });
      if (!isSaved) {
        return;
      }
      const hasDeductedStock = changes.some(change => change.kind === 'entry');
      showToast({
        tone: 'good',
        message: t(hasDeductedStock ? 'move.doneWithStock' : 'move.done', {
          number: order.number,
          status: t(`status.${status}`),
        }),
        action: { label: t('common:undo'), onPress: () => commit(undoOrderMove(order, changes)) },
      });
    },
    [records, commit, confirmShortages, t],
  );
}
