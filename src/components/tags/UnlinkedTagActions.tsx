import { Link, PackagePlus, Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/common';
import { ItemOptionSheet } from '@/components/stock/ItemOptionSheet';
import { ReceiveSheet } from '@/components/stock/ReceiveSheet';
import type { SpoolData } from '@/domain/tags/spoolData';
import { buildReceivePrefill, findMatchingItem } from '@/domain/tags/stockMapping';
import { useRecords } from '@/hooks/useRecords';

const MATERIAL_CATEGORIES = ['filament', 'resin'] as const;

interface Props {
  /** Null if the tag holds no readable spool. */
  spool: SpoolData | null;
  /** Called with the material that the tag should open. */
  onSelect(itemId: string): void;
}

export function UnlinkedTagActions({ spool, onSelect }: Props) {
  const { t } = useTranslation('tags');
  const [openSheet, setOpenSheet] = useState<'matchingItem' | 'newItem' | 'link' | null>(null);
  const matchingItem = useRecords(
    records => (spool ? findMatchingItem(records, spool) : undefined),
    [spool],
  );
  const closeSheet = () => setOpenSheet(null);
  const isReceiving = openSheet === 'matchingItem' || openSheet === 'newItem';
  const receivingItem = openSheet === 'matchingItem' ? matchingItem : undefined;

  return (
    <>
      <RowGroup>
        {matchingItem !== undefined && (
          <ListRow
            icon={PackagePlus}
            title={t('read.receiveMatching', { name: matchingItem.name })}
            subtitle={t('read.receiveMatchingHint')}
            onPress={() => setOpenSheet('matchingItem')}
          />
        )}
        {spool !== null && (
          <ListRow
            icon={Plus}
            title={t('read.receiveNew')}
            subtitle={t('read.receiveNewHint')}
            onPress={() => setOpenSheet('newItem')}
          />
        )}
        <ListRow
          icon={Link}
          title={t('read.link')}
          subtitle={t('read.linkHint')}
          onPress={() => setOpenSheet('link')}
        />
      </RowGroup>
      {isReceiving && spool !== null && (
        <ReceiveSheet
          itemId={receivingItem?.id}
          prefill={buildReceivePrefill(spool, receivingItem)}
          onSaved={onSelect}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'link' && (
        <ItemOptionSheet
          title={t('read.link')}
          categories={MATERIAL_CATEGORIES}
          value={null}
          onChange={onSelect}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
