import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Section } from '@/components/common';
import { getStock } from '@/domain/stock/getStock';
import type { Item } from '@/domain/stock/items';
import { useRecords } from '@/hooks/useRecords';
import { BatchRow } from './BatchRow';

const INITIAL_BATCH_COUNT = 4;
const PAGE_SIZE = 20;

export function BatchQueue({
  item,
  onOpenEntry,
}: {
  item: Item;
  onOpenEntry(entryId: string): void;
}) {
  const { t } = useTranslation('stock');
  const { lots, places } = useRecords(records => getStock(records, item.id), [item.id]);
  const [visibleCount, setVisibleCount] = useState(INITIAL_BATCH_COUNT);
  if (lots.length === 0) {
    return null;
  }
  const nextPageCount = Math.min(PAGE_SIZE, lots.length - visibleCount);
  return (
    <Section title={t('item.batches')}>
      <RowGroup>
        {lots.slice(0, visibleCount).map((lot, index) => (
          <BatchRow
            key={lot.batch.entryId}
            lot={lot}
            unit={item.unit}
            decimalPlaces={places}
            isInUse={index === 0}
            onPress={() => onOpenEntry(lot.batch.entryId)}
          />
        ))}
        {nextPageCount > 0 && (
          <Button
            variant="plain"
            label={t('item.showMore', { count: nextPageCount })}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
