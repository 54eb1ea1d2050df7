import { useTranslation } from 'react-i18next';
import { Card, Section, Stack, Text } from '@/components/common';
import { listStatusChanges } from '@/domain/orders/status';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { StatusBadge } from '../StatusBadge';

export function StatusHistorySection({ orderId }: { orderId: string }) {
  const { t } = useTranslation('orders');
  const format = useFormat();
  const statusChanges = useRecords(records => listStatusChanges(records, orderId), [orderId]);
  if (statusChanges.length === 0) {
    return null;
  }
  return (
    <Section title={t('history.title')}>
      <Card testID="status-history">
        {statusChanges.map(({ id, to, at, authorName }) => (
          <Stack key={id} row>
            <StatusBadge status={to} />
            <Stack gap="none" grow>
              {authorName !== null && (
                <Text variant="label" align="right" numberOfLines={1}>
                  {authorName}
                </Text>
              )}
              <Text variant="small" tone="quiet" align="right">
                {t('history.time', { date: format.date(at), time: format.date(at, 'time') })}
              </Text>
            </Stack>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
