import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common';
import type { OrderStatus } from '@/domain/records/orderFields';
import { STATUS_TONES } from './tones';

export function StatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation('orders');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
