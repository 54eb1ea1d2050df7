import { Download } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { useServices } from '@/contexts/appContext';
import { buildOrdersCsv } from '@/domain/orders/csv';
import type { Row } from '@/domain/records/kinds';
import { useReplica } from '@/hooks/useReplica';
import { getCsvLabels } from '@/i18n/orderText';

export function ExportOrdersButton({ orders }: { orders: readonly Row<'order'>[] }) {
  const { t } = useTranslation('orders');
  const { files, locale } = useServices();
  const replica = useReplica();

  function exportOrders() {
    const file = buildOrdersCsv(replica.records, orders, {
      labels: getCsvLabels(),
      seeMoney: replica.access.seeMoney,
      decimalMark: locale.decimalMark,
      now: replica.now(),
    });
    return files.share(file);
  }

  return <Button variant="plain" icon={Download} label={t('csv.export')} onPress={exportOrders} />;
}
