import { useNavigation } from '@react-navigation/native';
import { ClipboardCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Section } from '@/components/common';
import { OrderCard } from '@/components/orders/OrderCard';
import { listOrdersInProgress } from '@/domain/orders/schedule';
import { useRecords } from '@/hooks/useRecords';
import { useOpenTab } from '@/navigation/useOpenTab';

const MAX_ORDER_COUNT = 5;

export function OrdersInProgress() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const orders = useRecords(records => listOrdersInProgress(records), []);
  return (
    <Section title={t('orders.title')}>
      {orders.length === 0 && (
        <Card flush>
          <ListRow
            icon={ClipboardCheck}
            tone="good"
            title={t('orders.emptyTitle')}
            subtitle={t('orders.emptyMessage')}
            onPress={() => navigation.navigate('NewOrder')}
          />
        </Card>
      )}
      {orders.slice(0, MAX_ORDER_COUNT).map(order => (
        <OrderCard key={order.id} order={order} />
      ))}
      {orders.length > MAX_ORDER_COUNT && (
        <Button
          variant="plain"
          label={t('orders.seeAll', { total: orders.length })}
          onPress={() => openTab('Orders')}
        />
      )}
    </Section>
  );
}
