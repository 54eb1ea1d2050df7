import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionSheet } from '@/components/stock/CorrectionSheet';
import { ReceiveSheet } from '@/components/stock/ReceiveSheet';
import { findUnpricedReceipt } from '@/domain/stock/receipts';
import { useRecord } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';

/** Asks for the price of an unpriced receipt of `itemId`, or for a receipt if it has none. */
export function BatchPriceSheet({ itemId, onClose }: { itemId: string; onClose(): void }) {
  const { t } = useTranslation('stock');
  const { records } = useReplica();
  const [receipt] = useState(() => findUnpricedReceipt(records, itemId));
  const item = useRecord('item', receipt?.itemId);
  if (!receipt || !item) {
    return <ReceiveSheet itemId={itemId} onClose={onClose} />;
  }
  const title = t('priceMissing.title', { name: item.name });
  return <CorrectionSheet title={title} entry={receipt} unit={item.unit} onClose={onClose} />;
}
