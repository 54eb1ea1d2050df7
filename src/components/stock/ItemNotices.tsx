import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { getStock } from '@/domain/stock/getStock';
import { setItemArchived, type Item } from '@/domain/stock/items';
import { findUnpricedReceipt } from '@/domain/stock/receipts';
import { findOpenShortage } from '@/domain/stock/shortages';
import { useCommit } from '@/hooks/useCommit';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { PriceMissingBanner } from './PriceMissingBanner';

export function ItemNotices({ item }: { item: Item }) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const commit = useCommit();
  const { seeMoney } = useAccess();
  const shortage = useRecords(
    records => findOpenShortage(getStock(records, item.id), Infinity),
    [item.id],
  );
  const unpricedReceipt = useRecords(records => findUnpricedReceipt(records, item.id), [item.id]);
  return (
    <>
      {item.archived && (
        <Banner
          message={t('item.archivedNotice')}
          action={{
            label: t('item.restore'),
            onPress: () => commit(setItemArchived(item.id, false)),
          }}
        />
      )}
      {shortage ? (
        <Banner
          tone="warning"
          message={t('item.openShortage', {
            qty: format.quantity(shortage.missingQty, item.unit),
            date: format.date(shortage.firstAt),
          })}
        />
      ) : null}
      {seeMoney && unpricedReceipt ? (
        <PriceMissingBanner key={unpricedReceipt.id} receipt={unpricedReceipt} />
      ) : null}
    </>
  );
}
