import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import type { Entry } from '@/domain/stock/entry';
import { findUnpricedReceipt } from '@/domain/stock/receipts';
import { getStock } from '@/domain/stock/getStock';
import { useFormat } from '@/hooks/useFormat';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { CorrectionSheet } from './CorrectionSheet';
import { ReceiveSheet } from './ReceiveSheet';

/**
 * Asks for the price that the cost of `itemId` lacks: that of a batch, or of a component's batch.
 * Renders nothing if no price is missing, or without "See money".
 */
export function PriceMissingBanner({ itemId }: { itemId: string }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const { seeMoney, sections } = useAccess();
  const receipt = useRecords(records => findUnpricedReceipt(records, itemId), [itemId]);
  const unpricedItemId = receipt?.itemId ?? itemId;
  const item = useRecord('item', unpricedItemId);
  const hasAnyPrice = useRecords(
    records => getStock(records, unpricedItemId).newestPrice !== null,
    [unpricedItemId],
  );
  const [editedReceipt, setEditedReceipt] = useState<Entry | null>(null);
  const [isReceiving, setIsReceiving] = useState(false);
  if (!seeMoney || !item) {
    return null;
  }

  const canEdit = sections.includes('stock');
  const priceAction = {
    label: t('priceMissing.add'),
    onPress: () => setEditedReceipt(receipt ?? null),
  };
  const receiveAction = { label: t('actions.receive'), onPress: () => setIsReceiving(true) };
  return (
    <>
      {receipt ? (
        <Banner
          tone="warning"
          message={t(hasAnyPrice ? 'priceMissing.estimated' : 'priceMissing.unknown', {
            name: item.name,
            date: format.date(receipt.at),
          })}
          action={canEdit ? priceAction : undefined}
        />
      ) : null}
      {!receipt && !hasAnyPrice && (
        <Banner
          tone="warning"
          message={t('priceMissing.noBatch', { name: item.name })}
          action={canEdit ? receiveAction : undefined}
        />
      )}
      {editedReceipt ? (
        <CorrectionSheet
          title={t('priceMissing.title', { name: item.name })}
          entry={editedReceipt}
          unit={item.unit}
          onClose={() => setEditedReceipt(null)}
        />
      ) : null}
      {isReceiving && <ReceiveSheet itemId={item.id} onClose={() => setIsReceiving(false)} />}
    </>
  );
}
