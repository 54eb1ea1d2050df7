import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card, FigureRow, Section, Text } from '@/components/common';
import { calculateCashFlow } from '@/domain/finance/cash';
import type { Period } from '@/domain/finance/period';
import { useRecords } from '@/hooks/useRecords';
import { useFormatAmount } from './useFormatAmount';

export function CashBreakdown({ period }: { period: Period }) {
  const { t } = useTranslation('finance');
  const formatAmount = useFormatAmount();
  const { payments, tips, refunds, netReceived } = useRecords(
    records => calculateCashFlow(records, period),
    [period],
  );
  return (
    <Section title={t('cash.title')}>
      <Card testID="cash-breakdown">
        <FigureRow label={t('cash.payments')} value={formatAmount(payments)} />
        <FigureRow label={t('cash.tips')} value={formatAmount(tips)} />
        <FigureRow label={t('cash.refunds')} value={formatAmount(refunds.times(-1))} />
        <Divider />
        <FigureRow strong label={t('cash.received')} value={formatAmount(netReceived)} />
      </Card>
      <Text variant="small" tone="quiet">
        {t('cash.method')}
      </Text>
    </Section>
  );
}
