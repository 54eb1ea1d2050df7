import { Pencil } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, IconButton, Stack, Stat, Text } from '@/components/common';
import { useFormatAmount } from '@/components/finance/useFormatAmount';
import { calculateAmountDue } from '@/domain/clients/clientOrders';
import type { Row } from '@/domain/records/kinds';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { ClientAvatar } from './ClientAvatar';
import { DiscountBadge } from './DiscountBadge';

interface Props {
  client: Row<'client'>;
  orderCount: number;
  onEdit(): void;
}

export function ClientSummary({ client, orderCount, onEdit }: Props) {
  const { t } = useTranslation('clients');
  const format = useFormat();
  const formatAmount = useFormatAmount();
  const { seeMoney } = useAccess();
  const amountDue = useRecords(records => calculateAmountDue(records, client.id), [client.id]);
  return (
    <Card>
      <Stack row>
        <ClientAvatar large name={client.name} />
        <Stack grow gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            {client.name}
          </Text>
          <Stack row wrap gap="sm">
            {client.category !== '' && (
              <Text variant="small" tone="quiet" numberOfLines={1}>
                {client.category}
              </Text>
            )}
            <DiscountBadge pct={client.discountPct} />
          </Stack>
        </Stack>
        <IconButton icon={Pencil} variant="raised" label={t('form.editTitle')} onPress={onEdit} />
      </Stack>
      {orderCount > 0 && (
        <>
          <Divider />
          <Stack row wrap>
            <Stat label={t('page.orders')} value={format.number(orderCount)} />
            {seeMoney && (
              <Stat
                label={t('page.amountDue')}
                value={formatAmount(amountDue)}
                tone={amountDue?.isPositive() ? 'warning' : undefined}
              />
            )}
          </Stack>
        </>
      )}
    </Card>
  );
}
