import { ArrowRightLeft } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Stack } from '@/components/common';
import { getNextStatus } from '@/domain/orders/moveOrder';
import type { Row } from '@/domain/records/kinds';
import { MoveOrderSheet } from '../MoveOrderSheet';
import { useMoveOrder } from '../useMoveOrder';

export function OrderStatusBar({ order }: { order: Row<'order'> }) {
  const { t } = useTranslation('orders');
  const moveOrder = useMoveOrder();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const nextStatus = getNextStatus(order.status);
  return (
    <Stack row gap="sm">
      <Button
        icon={ArrowRightLeft}
        label={t('move.menu')}
        grow={!nextStatus}
        onPress={() => setIsMenuOpen(true)}
      />
      {nextStatus && (
        <Button
          variant="primary"
          grow
          label={t('move.next', { status: t(`status.${nextStatus}`) })}
          onPress={() => moveOrder(order.id, nextStatus)}
        />
      )}
      {isMenuOpen && <MoveOrderSheet order={order} onClose={() => setIsMenuOpen(false)} />}
    </Stack>
  );
}
