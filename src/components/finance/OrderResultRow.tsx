import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '@/components/common';
import type { OrderResult } from '@/domain/finance/summary';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { joinDetails } from '@/i18n/joinDetails';
import { formatLineName } from '@/i18n/orderText';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { useFormatAmount } from './useFormatAmount';

export function OrderResultRow({ result }: { result: OrderResult }) {
  const { t } = useTranslation('finance');
  const navigation = useNavigation();
  const format = useFormat();
  const formatAmount = useFormatAmount();
  const canOpenOrder = useOpenRoutes().includes('Order');
  const { order, lines, hasUnpricedLine } = result.sale;
  const client = useRecord('client', order.clientId);
  const lineNames = lines.map(formatLineName).join(', ');
  const unknownReason = t(hasUnpricedLine ? 'orders.noPrice' : 'orders.noCost');
  const openOrder = () => navigation.navigate('Order', { id: order.id });
  return (
    <ListRow
      title={t('orders.title', { number: order.number, name: lineNames })}
      subtitle={joinDetails([client?.name, format.date(order.statusAt)])}
      end={
        <Text variant="strong" tone={result.profit === null ? 'warning' : 'danger'}>
          {result.profit === null ? unknownReason : formatAmount(result.profit)}
        </Text>
      }
      onPress={canOpenOrder ? openOrder : undefined}
    />
  );
}
