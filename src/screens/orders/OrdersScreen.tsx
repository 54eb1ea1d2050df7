import { useNavigation } from '@react-navigation/native';
import { ClipboardList, Columns3, List, Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  EmptyState,
  IconButton,
  ListScreen,
  NoMatches,
  SearchField,
  Stack,
  Text,
} from '@/components/common';
import { OrderBoard } from '@/components/orders/board/OrderBoard';
import { ExportOrdersButton } from '@/components/orders/ExportOrdersButton';
import { MoveOrderSheet } from '@/components/orders/MoveOrderSheet';
import { OrderCard } from '@/components/orders/OrderCard';
import { OrderFilterChips } from '@/components/orders/OrderFilterChips';
import { EMPTY_ORDER_FILTER, filterOrders, listOrders, searchOrders } from '@/domain/orders/filter';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import { usePreference } from '@/hooks/usePreference';
import { useRecord, useRecords } from '@/hooks/useRecords';
import type { Preference } from '@/store/preferences';
import { space } from '@/theme';

const boardPreference: Preference<boolean> = {
  key: 'ordersBoard',
  schema: z.boolean(),
  fallback: false,
};

export default function OrdersScreen() {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const today = useStartOfToday();
  const [isBoard, setIsBoard] = usePreference(boardPreference);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_ORDER_FILTER);
  const [movingOrderId, setMovingOrderId] = useState<string | null>(null);
  const movingOrder = useRecord('order', movingOrderId);
  const allOrders = useRecords(listOrders, []);
  const orders = useRecords(
    records => searchOrders(records, filterOrders(allOrders, filter, today), query),
    [allOrders, filter, today, query],
  );

  const openNewOrder = () => navigation.navigate('NewOrder');

  function toggleBoard() {
    setFilter({ ...filter, status: null });
    setIsBoard(!isBoard);
  }

  function clearFilters() {
    setQuery('');
    setFilter(EMPTY_ORDER_FILTER);
  }

  const toolbar = allOrders.length > 0 && (
    <>
      <Stack row gap="sm">
        <SearchField label={t('search')} value={query} onChange={setQuery} />
        <IconButton
          icon={isBoard ? List : Columns3}
          variant="raised"
          label={t(isBoard ? 'showList' : 'showBoard')}
          onPress={toggleBoard}
        />
        <IconButton icon={Plus} variant="primary" label={t('new.title')} onPress={openNewOrder} />
      </Stack>
      <OrderFilterChips filter={filter} hideStatus={isBoard} onChange={setFilter} />
    </>
  );
  const listHeader = orders.length > 0 && (
    <Stack row style={styles.listHeader}>
      <Text variant="caps" tone="quiet" grow>
        {t('count', { count: orders.length })}
      </Text>
      <ExportOrdersButton orders={orders} />
    </Stack>
  );
  const emptyState =
    allOrders.length === 0 ? (
      <EmptyState
        icon={ClipboardList}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ icon: Plus, label: t('new.title'), onPress: openNewOrder }}
      />
    ) : (
      <NoMatches hint={t('noMatch')} onReset={clearFilters} />
    );

  return (
    <>
      {isBoard && allOrders.length > 0 ? (
        <>
          <Stack gap="xs" style={styles.boardToolbar}>
            {toolbar}
          </Stack>
          <OrderBoard orders={orders} onMovePress={setMovingOrderId} />
        </>
      ) : (
        <ListScreen
          toolbar={toolbar}
          header={listHeader}
          items={orders}
          keyOf={order => order.id}
          renderItem={order => <OrderCard order={order} onMovePress={setMovingOrderId} />}
          empty={emptyState}
        />
      )}
      {movingOrder && <MoveOrderSheet order={movingOrder} onClose={() => setMovingOrderId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: -space.sm, marginRight: -space.sm },
  boardToolbar: { paddingTop: space.md, paddingBottom: space.sm, paddingHorizontal: space.lg },
});
