import { useNavigation } from '@react-navigation/native';
import { Ban, ClipboardList, Pencil, Undo2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ListRow, Sheet, Stack } from '@/components/common';
import { canRestoreEntry } from '@/domain/stock/corrections';
import { useFormat } from '@/hooks/useFormat';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { CorrectionSheet } from './CorrectionSheet';
import { EntryFigures } from './EntryFigures';
import { formatEntryTitle } from './entryTitle';
import { VoidSheet } from './VoidSheet';

interface Props {
  entryId: string;
  /** The page that the sheet was opened from. From an item, it links to the entry's order. */
  parent: 'item' | 'order';
  onClose(): void;
}

export function EntrySheet({ entryId, parent, onClose }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const navigation = useNavigation();
  const canOpenOrder = useOpenRoutes().includes('Order');
  const entry = useRecord('entry', entryId);
  const item = useRecord('item', entry?.itemId);
  const order = useRecord('order', entry?.orderId);
  const line = useRecord('orderLine', entry?.lineId);
  const title = useRecords(
    records => (entry ? formatEntryTitle(records, entry, format) : ''),
    [entry, format],
  );
  const [operation, setOperation] = useState<'correct' | 'void' | 'restore' | null>(null);

  if (!entry || !item) {
    return null;
  }
  if (operation === 'correct') {
    return (
      <CorrectionSheet
        title={t('entry.correctTitle')}
        entry={entry}
        unit={item.unit}
        onClose={onClose}
      />
    );
  }
  if (operation) {
    return <VoidSheet entryId={entryId} operation={operation} onClose={onClose} />;
  }

  function openOrder(orderId: string) {
    onClose();
    navigation.navigate('Order', { id: orderId });
  }

  const liveFooter = (
    <Stack row>
      <Button
        grow
        variant="danger"
        icon={Ban}
        label={t('entry.void.action')}
        onPress={() => setOperation('void')}
      />
      <Button
        grow
        icon={Pencil}
        label={t('entry.correct')}
        onPress={() => setOperation('correct')}
      />
    </Stack>
  );
  const voidedFooter = canRestoreEntry(entry) ? (
    <Button
      icon={Undo2}
      label={t('entry.restore.action')}
      onPress={() => setOperation('restore')}
    />
  ) : null;

  return (
    <Sheet title={title} onClose={onClose} footer={entry.voided ? voidedFooter : liveFooter}>
      {entry.voided && (
        <Banner
          message={t(canRestoreEntry(entry) ? 'entry.voidedNotice' : 'entry.redoFromOrder')}
        />
      )}
      <EntryFigures entry={entry} item={item} />
      {order && parent === 'item' ? (
        <Card flush>
          <ListRow
            icon={ClipboardList}
            title={t('entry.order', { number: order.number })}
            subtitle={line?.name}
            onPress={canOpenOrder ? () => openOrder(order.id) : undefined}
          />
        </Card>
      ) : null}
    </Sheet>
  );
}
