import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import type { Entry } from '@/domain/stock/entry';
import { getStock } from '@/domain/stock/getStock';
import { useFormat } from '@/hooks/useFormat';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { CorrectionSheet } from './CorrectionSheet';

/** Asks for the price of `receipt`. */
export function PriceMissingBanner({ receipt }: { receipt: Entry }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const item = useRecord('item', receipt.itemId);
  const { newestPrice } = useRecords(
    records => getStock(records, receipt.itemId),
    [receipt.itemId],
  );
  const [isEditing, setIsEditing] = useState(false);
  if (!item) {
    return null;
  }
  const details = { name: item.name, date: format.date(receipt.at) };
  return (
    <>
      <Banner
        tone="warning"
        message={t(newestPrice ? 'priceMissing.estimated' : 'priceMissing.unknown', details)}
        action={{ label: t('priceMissing.add'), onPress: () => setIsEditing(true) }}
      />
      {isEditing && (
        <CorrectionSheet
          title={t('priceMissing.title', details)}
          entry={receipt}
          unit={item.unit}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
