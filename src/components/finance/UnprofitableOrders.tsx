import { CircleCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, Section, Stack, Text } from '@/components/common';
import { listUnprofitableOrders, type FinanceSummary } from '@/domain/finance/summary';
import { useFormat } from '@/hooks/useFormat';
import { OrderResultList } from './OrderResultList';

export function UnprofitableOrders({ summary }: { summary: FinanceSummary }) {
  const { t } = useTranslation('finance');
  const format = useFormat();
  const results = listUnprofitableOrders(summary);
  if (results.length > 0) {
    return (
      <Section
        title={t('unprofitable.title')}
        action={<Badge tone="danger" label={format.number(results.length)} />}
      >
        <OrderResultList results={results} />
      </Section>
    );
  }
  const isEveryProfitKnown = summary.orderResults.every(result => result.profit !== null);
  if (summary.orderCount === 0 || !isEveryProfitKnown) {
    return null;
  }
  return (
    <Section title={t('unprofitable.title')}>
      <Card>
        <Stack row>
          <Icon icon={CircleCheck} tone="good" />
          <Text grow>{t('unprofitable.none')}</Text>
        </Stack>
      </Card>
    </Section>
  );
}
