import { useTranslation } from 'react-i18next';
import { Swatch } from '@/components/common';
import { OptionSheet } from '@/components/form';
import type { Row } from '@/domain/records/kinds';
import { ORDER_STATUSES } from '@/domain/records/orderFields';
import { usePalette } from '@/theme';
import { STATUS_TONES } from './tones';
import { useMoveOrder } from './useMoveOrder';

export function MoveOrderSheet({ order, onClose }: { order: Row<'order'>; onClose(): void }) {
  const { t } = useTranslation('orders');
  const { tones } = usePalette();
  const moveOrder = useMoveOrder();
  return (
    <OptionSheet
      title={t('move.order', { number: order.number })}
      options={ORDER_STATUSES.map(status => ({
        value: status,
        label: t(`status.${status}`),
        start: <Swatch color={tones[STATUS_TONES[status]].ink} size={14} />,
      }))}
      value={order.status}
      onChange={status => moveOrder(order.id, status)}
      onClose={onClose}
    />
  );
}
