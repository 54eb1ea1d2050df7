import { useNavigation } from '@react-navigation/native';
import { Nfc, QrCode, ScanBarcode } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@/components/common';
import type { LabelTarget } from '@/domain/codes/labels';
import { listMarkings } from '@/domain/codes/markings';
import { isMaterial } from '@/domain/stock/items';
import { listTagUids } from '@/domain/tags/tagLinks';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { LabelSheet } from './LabelSheet';
import { MarkingsSheet } from './MarkingsSheet';

type Props = { itemId: string } | { orderId: string };

/** A complete section for the detail page of an item or an order. */
export function CodesCard(props: Props) {
  const { t } = useTranslation(['scanner', 'tags']);
  const navigation = useNavigation();
  const openRoutes = useOpenRoutes();
  const [openSheet, setOpenSheet] = useState<'label' | 'markings' | null>(null);

  const target: LabelTarget =
    'itemId' in props ? { kind: 'item', id: props.itemId } : { kind: 'order', id: props.orderId };
  const { kind, id } = target;
  const item = useRecord('item', kind === 'item' ? id : null);
  const markings = useRecords(records => listMarkings(records, { kind, id }), [kind, id]);
  const tagCount = useRecords(records => listTagUids(records, id).length, [id]);

  const isMarkable = kind === 'order' || item?.category === 'finished';
  const canScan = isMarkable && openRoutes.includes('Scanner');
  const canTag = item !== undefined && isMaterial(item.category) && openRoutes.includes('SpoolTag');
  const closeSheet = () => setOpenSheet(null);

  function openScanner() {
    closeSheet();
    navigation.navigate('Scanner', props);
  }

  return (
    <Section title={t('card.title')}>
      <RowGroup>
        <ListRow
          icon={QrCode}
          title={t('label.title')}
          subtitle={t('label.hint')}
          onPress={() => setOpenSheet('label')}
        />
        {(canScan || markings.length > 0) && (
          <ListRow
            icon={ScanBarcode}
            title={t('markings.title')}
            subtitle={t('markings.count', { count: markings.length })}
            onPress={markings.length > 0 ? () => setOpenSheet('markings') : openScanner}
          />
        )}
        {canTag && (
          <ListRow
            icon={Nfc}
            title={t('tags:card.title')}
            subtitle={t('tags:card.count', { count: tagCount })}
            onPress={() => navigation.navigate('SpoolTag', { itemId: id })}
          />
        )}
      </RowGroup>
      {openSheet === 'label' && <LabelSheet target={target} onClose={closeSheet} />}
      {openSheet === 'markings' && (
        <MarkingsSheet
          kind={kind}
          markings={markings}
          onScan={canScan ? openScanner : undefined}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
