import { QrCode } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@/components/common';
import type { LabelTarget } from '@/domain/codes/labels';
import { LabelSheet } from './LabelSheet';

type Props = { itemId: string } | { orderId: string };

/** A complete section for the detail page of an item or an order. */
export function CodesCard(props: Props) {
  const { t } = useTranslation('scanner');
  const [isLabelOpen, setLabelOpen] = useState(false);
  const target: LabelTarget =
    'itemId' in props ? { kind: 'item', id: props.itemId } : { kind: 'order', id: props.orderId };
  return (
    <Section title={t('card.title')}>
      <RowGroup>
        <ListRow
          icon={QrCode}
          title={t('label.title')}
          subtitle={t('label.hint')}
          onPress={() => setLabelOpen(true)}
        />
      </RowGroup>
      {isLabelOpen && <LabelSheet target={target} onClose={() => setLabelOpen(false)} />}
    </Section>
  );
}
