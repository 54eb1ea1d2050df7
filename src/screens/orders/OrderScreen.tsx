import { useNavigation } from '@react-navigation/native';
import { ClipboardX, Pencil } from 'lucide-react-native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, Screen, Stack } from '@/components/common';
import { ClientLinkSection } from '@/components/documents/ClientLinkSection';
import { DocumentsSection } from '@/components/documents/DocumentsSection';
import { DeleteOrderButton } from '@/components/orders/detail/DeleteOrderButton';
import { EditOrderSheet } from '@/components/orders/detail/EditOrderSheet';
import { OrderLinesSection } from '@/components/orders/detail/OrderLinesSection';
import { OrderStatusBar } from '@/components/orders/detail/OrderStatusBar';
import { OrderSummaryCard } from '@/components/orders/detail/OrderSummaryCard';
import { PaymentsSection } from '@/components/orders/detail/PaymentsSection';
import { PrintTimerSection } from '@/components/orders/detail/PrintTimerSection';
import { ProfitSection } from '@/components/orders/detail/ProfitSection';
import { StatusHistorySection } from '@/components/orders/detail/StatusHistorySection';
import { CodesCard } from '@/components/scanner/CodesCard';
import { OrderStockCard } from '@/components/stock/OrderStockCard';
import { useRecord } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import type { ScreenProps } from '@/navigation/types';
import { useOpenTab } from '@/navigation/useOpenTab';
import { useIsWide } from '@/theme';

export default function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const { seeMoney } = useAccess();
  const order = useRecord('order', route.params.id);
  const [isEditing, setIsEditing] = useState(false);
  const orderNumber = order?.number;

  const renderEditButton = useCallback(
    () => <IconButton icon={Pencil} label={t('details.edit')} onPress={() => setIsEditing(true)} />,
    [t],
  );

  useLayoutEffect(() => {
    if (orderNumber === undefined) {
      navigation.setOptions({ headerRight: undefined });
      return;
    }
    navigation.setOptions({
      title: t('titleWithNumber', { number: orderNumber }),
      headerRight: renderEditButton,
    });
  }, [navigation, orderNumber, renderEditButton, t]);

  if (!order) {
    return (
      <Screen>
        <EmptyState
          icon={ClipboardX}
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: () => openTab('Orders') }}
        />
      </Screen>
    );
  }

  return (
    <Screen wide footer={<OrderStatusBar order={order} />}>
      <Stack row={isWide} gap="lg" align="stretch">
        <Stack grow={isWide} gap="lg">
          <OrderSummaryCard order={order} onEdit={() => setIsEditing(true)} />
          <OrderLinesSection order={order} />
          <PrintTimerSection order={order} />
          {seeMoney && <PaymentsSection order={order} />}
        </Stack>
        <Stack grow={isWide} gap="lg">
          {seeMoney && <DocumentsSection order={order} />}
          {seeMoney && <ClientLinkSection order={order} />}
          <OrderStockCard orderId={order.id} />
          {seeMoney && <ProfitSection order={order} />}
          <CodesCard orderId={order.id} />
          <StatusHistorySection orderId={order.id} />
          {seeMoney && <DeleteOrderButton order={order} />}
        </Stack>
      </Stack>
      {isEditing && <EditOrderSheet order={order} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
