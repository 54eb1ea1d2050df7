import { useNavigation } from '@react-navigation/native';
import { millisecondsInHour } from 'date-fns/constants';
import { History, SearchX } from 'lucide-react-native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToStockSheet } from '@/components/catalog/ToStockSheet';
import { Card, EmptyState, ListScreen, Screen, Section } from '@/components/common';
import { CodesCard } from '@/components/scanner/CodesCard';
import { BatchQueue } from '@/components/stock/BatchQueue';
import { CountSheet } from '@/components/stock/CountSheet';
import { EntryRow } from '@/components/stock/EntryRow';
import { EntrySheet } from '@/components/stock/EntrySheet';
import { FailedPrintSheet } from '@/components/stock/FailedPrintSheet';
import { ItemActions, type ItemAction } from '@/components/stock/ItemActions';
import { ItemHeaderButtons } from '@/components/stock/ItemHeaderButtons';
import { ItemNotices } from '@/components/stock/ItemNotices';
import { ItemSummaryCard } from '@/components/stock/ItemSummaryCard';
import { LogUseSheet } from '@/components/stock/LogUseSheet';
import { ReceiveSheet } from '@/components/stock/ReceiveSheet';
import { findModelByItem } from '@/domain/catalog/models';
import { listUsageLog } from '@/domain/stock/inventory';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecord, useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { useOpenTab } from '@/navigation/useOpenTab';

export default function ItemScreen({ route }: ScreenProps<'Item'>) {
  const itemId = route.params.id;
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useCurrentTime(millisecondsInHour);
  const item = useRecord('item', itemId);
  const model = useRecords(records => findModelByItem(records, itemId), [itemId]);
  const entries = useRecords(records => listUsageLog(records, itemId), [itemId]);
  const [action, setAction] = useState<ItemAction | null>(null);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const closeAction = () => setAction(null);

  const title = item?.name ?? t('item.title');
  const renderHeaderButtons = useCallback(() => <ItemHeaderButtons itemId={itemId} />, [itemId]);
  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight: renderHeaderButtons });
  }, [navigation, title, renderHeaderButtons]);

  if (!item) {
    return (
      <Screen>
        <EmptyState
          icon={SearchX}
          title={t('item.missing.title')}
          message={t('item.missing.message')}
          action={{ label: t('item.missing.action'), onPress: () => openTab('Stock') }}
        />
      </Screen>
    );
  }

  return (
    <>
      <ListScreen
        header={
          <>
            <ItemSummaryCard item={item} now={now} />
            <ItemNotices item={item} />
            {!item.archived && (
              <ItemActions item={item} hasModel={model !== undefined} onPress={setAction} />
            )}
            <BatchQueue item={item} onOpenEntry={setOpenEntryId} />
            <CodesCard itemId={itemId} />
            <Section title={t('item.log')} />
          </>
        }
        items={entries}
        keyOf={entry => entry.id}
        renderItem={entry => (
          <Card flush testID="log-entry">
            <EntryRow entry={entry} parent="item" onPress={() => setOpenEntryId(entry.id)} />
          </Card>
        )}
        empty={
          <EmptyState
            icon={History}
            title={t('item.emptyLog.title')}
            message={t('item.emptyLog.message')}
          />
        }
      />
      {action === 'receive' && <ReceiveSheet itemId={itemId} onClose={closeAction} />}
      {action === 'logUse' && <LogUseSheet item={item} onClose={closeAction} />}
      {action === 'count' && <CountSheet item={item} onClose={closeAction} />}
      {action === 'failedPrint' && (
        <FailedPrintSheet materials={[{ item }]} onClose={closeAction} />
      )}
      {action === 'toStock' && model ? <ToStockSheet model={model} onClose={closeAction} /> : null}
      {openEntryId ? (
        <EntrySheet entryId={openEntryId} parent="item" onClose={() => setOpenEntryId(null)} />
      ) : null}
    </>
  );
}
