import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/common';
import { SelectField } from '@/components/form';
import { showToast } from '@/contexts/overlays';
import { findLineFinishedGoodId, moveLineToStock } from '@/domain/catalog/production';
import type { Row } from '@/domain/records/kinds';
import { listItems } from '@/domain/stock/items';
import { listPendingDeductions } from '@/domain/stock/pendingDeductions';
import { useFormat } from '@/hooks/useFormat';
import { useLedgerCommit } from '@/hooks/useLedgerCommit';
import { useRecords } from '@/hooks/useRecords';
import { ResultBox } from './ResultBox';

export function LineToStockSheet({ line, onClose }: { line: Row<'orderLine'>; onClose(): void }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const commitEntries = useLedgerCommit();
  const { goods, defaultGoodId, hasPendingDeductions } = useRecords(
    records => ({
      goods: listItems(records).filter(item => item.category === 'finished'),
      defaultGoodId: findLineFinishedGoodId(records, line),
      hasPendingDeductions: listPendingDeductions(records, line.orderId).some(
        deduction => deduction.line.id === line.id && !deduction.reusedEntry,
      ),
    }),
    [line],
  );
  const [goodId, setGoodId] = useState(defaultGoodId);
  const options = [
    { value: null, label: t('order.newFinishedGood', { name: line.name }) },
    ...goods
      .filter(good => !good.archived || good.id === defaultGoodId)
      .map(good => ({ value: good.id, label: good.name })),
  ];

  async function handleConfirm() {
    if (await commitEntries(moveLineToStock(line.id, goodId))) {
      showToast({ message: t('order.movedToStock', { name: line.name }) });
      onClose();
    }
  }

  return (
    <Sheet
      title={t('actions.toStock')}
      onClose={onClose}
      footer={<Button variant="primary" label={t('order.addToStock')} onPress={handleConfirm} />}
    >
      <SelectField
        label={t('category.finished')}
        options={options}
        value={goodId}
        onChange={setGoodId}
      />
      <ResultBox
        rows={[{ label: t('receive.total'), value: format.quantity(line.job.quantity, 'pcs') }]}
        note={t(hasPendingDeductions ? 'order.toStockPending' : 'order.toStockShared')}
      />
    </Sheet>
  );
}
