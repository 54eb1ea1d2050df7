import { PackageMinus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { showToast } from '@/contexts/overlays';
import { deductOrderStockManually, isAwaitingDeduction } from '@/domain/stock/orderDeduction';
import { listPendingDeductions } from '@/domain/stock/pendingDeductions';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useRecords } from '@/hooks/useRecords';
import { describeDemand } from './describeDemand';
import { ResultBox } from './ResultBox';

/** What an order has yet to deduct, with "Use materials". Renders nothing if that is nothing. */
export function PendingDeductions({ orderId }: { orderId: string }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const commitEntries = useLedgerCommit();
  const rows = useRecords(
    records =>
      listPendingDeductions(records, orderId)
        .filter(deduction => !deduction.reusedEntry)
        .map(demand => describeDemand(records, demand, format)),
    [orderId, format],
  );
  const isAutomatic = useRecords(records => isAwaitingDeduction(records, orderId), [orderId]);
  if (rows.length === 0) {
    return null;
  }

  async function handleDeduct() {
    if (await commitEntries(deductOrderStockManually(orderId))) {
      showToast({ message: t('order.deducted') });
    }
  }

  return (
    <>
      <ResultBox
        title={t('order.notDeducted')}
        rows={rows}
        note={isAutomatic ? t('order.pending') : undefined}
      />
      <Button icon={PackageMinus} label={t('order.useMaterials')} onPress={handleDeduct} />
    </>
  );
}
