import { useNavigation } from '@react-navigation/native';
import { CalendarClock, User } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Figure, ListRow, RowGroup, Stack, Text } from '@/components/common';
import { isUnprofitable } from '@/domain/orders/profit';
import { isOverdue } from '@/domain/orders/schedule';
import { calculateOrderTotals } from '@/domain/orders/totals';
import type { Row } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { space } from '@/theme';
import { ColorDot } from '../ColorDot';
import { StatusBadge } from '../StatusBadge';

export function OrderSummaryCard({ order, onEdit }: { order: Row<'order'>; onEdit(): void }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const format = useFormat();
  const { seeMoney } = useAccess();
  const canOpenClient = useOpenRoutes().includes('Client');
  const isLate = isOverdue(order, useStartOfToday());
  const client = useRecord('client', order.clientId);
  const { total, hasLines, hasLoss } = useRecords(
    records => ({
      total: calculateOrderTotals(records, order.id).total,
      hasLines: records.where('orderLine', 'orderId', order.id).length > 0,
      hasLoss: isUnprofitable(records, order),
    }),
    [order],
  );

  function handleClientPress() {
    if (client && canOpenClient) {
      navigation.navigate('Client', { id: client.id });
    } else {
      onEdit();
    }
  }

  return (
    <RowGroup>
      <Stack gap="sm" testID="order-summary" style={styles.block}>
        <Stack row wrap gap="sm">
          {order.color && (
            <ColorDot color={order.color} role="img" aria-label={t(`color.${order.color}`)} />
          )}
          <StatusBadge status={order.status} />
          {isLate && <Badge label={t('filter.deadline.overdue')} tone="danger" />}
          {hasLoss && <Badge label={t('profit.unprofitable')} tone="danger" />}
        </Stack>
        {seeMoney && hasLines && total && <Figure value={format.formatStoredAmount(total)} />}
        {seeMoney && !total && (
          <Text variant="title" tone="warning">
            {t('lines.noTotal')}
          </Text>
        )}
      </Stack>
      <ListRow
        icon={User}
        tone="quiet"
        title={client?.name ?? t('noClient')}
        subtitle={[client?.phone, client?.email].filter(Boolean).join('\n')}
        onPress={handleClientPress}
      />
      <ListRow
        icon={CalendarClock}
        tone={isLate ? 'danger' : 'quiet'}
        title={
          order.deadline === null
            ? t('deadline.none')
            : t('deadline.due', { date: format.date(order.deadline) })
        }
        onPress={onEdit}
      />
      {order.notes !== '' && (
        <Text selectable style={styles.block}>
          {order.notes}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ block: { padding: space.lg } });
