import { useNavigation } from '@react-navigation/native';
import { ArrowRightLeft } from 'lucide-react-native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconButton, Stack, Text } from '@/components/common';
import { listOrderLines } from '@/domain/orders/lines';
import { isUnprofitable } from '@/domain/orders/profit';
import { isOverdue } from '@/domain/orders/schedule';
import { calculateOrderTotals } from '@/domain/orders/totals';
import type { Row } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import { formatLineTitle } from '@/i18n/orderText';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { size, space } from '@/theme';
import { ColorDot } from './ColorDot';
import { DeadlineLabel } from './DeadlineLabel';
import { StatusBadge } from './StatusBadge';

interface Props {
  order: Row<'order'>;
  /** Uses the narrow layout, without the status that the column's heading already shows. */
  isOnBoard?: boolean;
  /** Replaces the default of opening the order. */
  onPress?(): void;
  /** Adds the "Move to" button. */
  onMovePress?(orderId: string): void;
}

export const OrderCard = memo(({ order, isOnBoard, onPress, onMovePress }: Props) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const format = useFormat();
  const { seeMoney } = useAccess();
  const today = useStartOfToday();
  const canOpen = useOpenRoutes().includes('Order');
  const { client, lines, total, hasLoss } = useRecords(
    records => ({
      client: records.get('client', order.clientId),
      lines: listOrderLines(records, order.id),
      total: calculateOrderTotals(records, order.id).total,
      hasLoss: isUnprofitable(records, order),
    }),
    [order],
  );
  const openOrder = () => navigation.navigate('Order', { id: order.id });
  const totalText = seeMoney && lines.length > 0 && (
    <Text variant="strong" tone={total ? undefined : 'warning'}>
      {total ? format.formatStoredAmount(total) : t('lines.noPrice')}
    </Text>
  );

  return (
    <View testID={`order-card-${order.number}`}>
      <Card
        tone={isOverdue(order, today) ? 'danger' : undefined}
        onPress={canOpen ? (onPress ?? openOrder) : undefined}
        style={styles.card}
      >
        <Stack gap="none">
          <Stack row gap="sm">
            {order.color && (
              <ColorDot color={order.color} role="img" aria-label={t(`color.${order.color}`)} />
            )}
            <Text variant="strong" grow numberOfLines={1}>
              <Text variant="strong" tone="quiet">
                {t('number', { number: order.number })}
              </Text>{' '}
              {client?.name ?? t('noClient')}
            </Text>
            {!isOnBoard && totalText}
          </Stack>
          <Stack row gap="sm">
            <Text variant="small" tone="quiet" grow numberOfLines={1}>
              {lines.length > 0 ? lines.map(formatLineTitle).join(', ') : t('lines.none')}
            </Text>
            {isOnBoard && totalText}
          </Stack>
        </Stack>
        <Stack row wrap gap="sm" style={styles.footer}>
          {!isOnBoard && <StatusBadge status={order.status} />}
          <DeadlineLabel order={order} today={today} />
          {hasLoss && <Badge label={t('profit.unprofitable')} tone="danger" />}
        </Stack>
      </Card>
      {onMovePress && (
        <View style={styles.moveButton}>
          <IconButton
            icon={ArrowRightLeft}
            label={t('move.order', { number: order.number })}
            onPress={() => onMovePress(order.id)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.sm },
  // Leaves room for the move button.
  footer: { minHeight: space.xl, alignContent: 'center', paddingRight: size.touch - space.md },
  moveButton: { position: 'absolute', right: space.xs, bottom: 3 },
});
