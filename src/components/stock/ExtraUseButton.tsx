import { Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { ITEM_CATEGORIES } from '@/domain/records/stockFields';
import { hasActiveItems } from '@/domain/stock/items';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { ItemOptionSheet } from './ItemOptionSheet';
import { LogUseSheet } from './LogUseSheet';

export function ExtraUseButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation('stock');
  const hasItems = useRecords(hasActiveItems, []);
  const [isSelecting, setIsSelecting] = useState(false);
  const [itemId, setItemId] = useState<string | null>(null);
  const item = useRecord('item', itemId);
  if (!hasItems) {
    return null;
  }
  return (
    <>
      <Button grow icon={Plus} label={t('order.extraUse')} onPress={() => setIsSelecting(true)} />
      {isSelecting && (
        <ItemOptionSheet
          title={t('order.extraUse')}
          categories={ITEM_CATEGORIES}
          value={null}
          onChange={setItemId}
          onClose={() => setIsSelecting(false)}
        />
      )}
      {item ? <LogUseSheet item={item} orderId={orderId} onClose={() => setItemId(null)} /> : null}
    </>
  );
}
