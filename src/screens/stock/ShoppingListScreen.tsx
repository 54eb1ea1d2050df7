import { millisecondsInHour } from 'date-fns/constants';
import { Share2, ShoppingCart } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToStockSheet } from '@/components/catalog/ToStockSheet';
import { Button, Card, EmptyState, FigureRow, ListScreen, Stack, Text } from '@/components/common';
import { formatEstimate } from '@/components/stock/formatEstimate';
import { ReceiveSheet } from '@/components/stock/ReceiveSheet';
import { ShoppingCard } from '@/components/stock/ShoppingCard';
import { formatShoppingList } from '@/components/stock/shoppingText';
import { useServices } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import { findModelByItem } from '@/domain/catalog/models';
import { sumIfKnown } from '@/domain/numbers/exact';
import { buildShoppingList, type ShoppingRow } from '@/domain/stock/shoppingList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useOpenTab } from '@/navigation/useOpenTab';

export default function ShoppingListScreen() {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const openTab = useOpenTab();
  const { textSharing } = useServices();
  const now = useCurrentTime(millisecondsInHour);
  const rows = useRecords(records => buildShoppingList(records, now), [now]);
  const [selectedRow, setSelectedRow] = useState<ShoppingRow | null>(null);
  const selectedModel = useRecords(
    records => (selectedRow ? findModelByItem(records, selectedRow.item.id) : undefined),
    [selectedRow],
  );
  const totalCost = sumIfKnown(rows.map(row => row.estimatedCost));

  async function shareList() {
    const result = await textSharing.share(formatShoppingList(rows, format));
    if (result === 'copied') {
      showToast({ message: t('common:copied') });
    }
  }

  function renderSheet({ item, packCount, packSize, suggestedQty }: ShoppingRow) {
    const closeSheet = () => setSelectedRow(null);
    if (selectedModel) {
      return (
        <ToStockSheet
          model={selectedModel}
          defaultQuantity={suggestedQty.toDecimal()}
          onClose={closeSheet}
        />
      );
    }
    const prefill = { packCount: packCount.toDecimal(), packSize: packSize.toDecimal() };
    return <ReceiveSheet itemId={item.id} prefill={prefill} onClose={closeSheet} />;
  }

  const summary = (
    <Card>
      <Stack gap="xs">
        <Text variant="heading">{t('shopping.summary', { count: rows.length })}</Text>
        <Text variant="small" tone="quiet">
          {t('shopping.method')}
        </Text>
      </Stack>
      {totalCost ? (
        <FigureRow
          label={t('shopping.total')}
          value={formatEstimate(format.money(totalCost), true)}
        />
      ) : null}
      <Button icon={Share2} label={t('shopping.share')} onPress={shareList} />
    </Card>
  );

  return (
    <>
      <ListScreen
        header={rows.length > 0 ? summary : null}
        items={rows}
        keyOf={row => row.item.id}
        renderItem={row => <ShoppingCard row={row} onPress={() => setSelectedRow(row)} />}
        empty={
          <EmptyState
            icon={ShoppingCart}
            title={t('shopping.empty.title')}
            message={t('shopping.empty.message')}
            action={{ label: t('shopping.empty.action'), onPress: () => openTab('Stock') }}
          />
        }
      />
      {selectedRow ? renderSheet(selectedRow) : null}
    </>
  );
}
