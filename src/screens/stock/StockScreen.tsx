import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { millisecondsInHour } from 'date-fns/constants';
import { Plus, ShoppingCart } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  IconButton,
  ListScreen,
  NoMatches,
  SearchField,
  Stack,
} from '@/components/common';
import { InventoryEmptyState } from '@/components/stock/InventoryEmptyState';
import { InventoryFilters } from '@/components/stock/InventoryFilters';
import { ItemCard } from '@/components/stock/ItemCard';
import { ItemOptionSheet } from '@/components/stock/ItemOptionSheet';
import { ReceiveSheet } from '@/components/stock/ReceiveSheet';
import { StockMenu } from '@/components/stock/StockMenu';
import {
  EMPTY_FILTER,
  filterInventory,
  isFilterActive,
  STOCK_TABS,
  TAB_CATEGORIES,
  type InventoryFilter,
  type StockTab,
} from '@/domain/stock/inventory';
import { hasActiveItems } from '@/domain/stock/items';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecords } from '@/hooks/useRecords';
import { useReplica } from '@/hooks/useReplica';
import type { ScreenProps, TabParams } from '@/navigation/types';

type OpenSheet = { type: 'selectItem' } | { type: 'receive'; itemId?: string };

export default function StockScreen({ route }: ScreenProps<'Stock'>) {
  const { t } = useTranslation(['stock', 'navigation']);
  const navigation = useNavigation();
  const tabNavigation = useNavigation<NavigationProp<TabParams, 'Stock'>>();
  const replica = useReplica();
  const now = useCurrentTime(millisecondsInHour);
  const [tab, setTab] = useState<StockTab>('materials');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const hasItems = useRecords(records => records.all('item').length > 0, []);
  const itemsByTab = useRecords(records => filterInventory(records, filter), [filter]);
  const categories = TAB_CATEGORIES[tab];
  const isFiltered = isFilterActive(filter);

  const addItem = () => setSheet({ type: 'receive' });
  const closeSheet = () => setSheet(null);

  /** Also switches to the first tab with a match, if the current one has none. */
  function applyFilter(nextFilter: InventoryFilter) {
    const matches = filterInventory(replica.records, nextFilter);
    setFilter(nextFilter);
    setTab([tab, ...STOCK_TABS].find(candidate => matches[candidate].length > 0) ?? tab);
  }

  // The param is cleared once applied, so that the same link works again later.
  const showLowStock = useEffectEvent(() => {
    applyFilter({ ...EMPTY_FILTER, isLowOnly: true });
    tabNavigation.setParams({ only: undefined });
  });
  const isLowStockRequested = route.params?.only === 'low';
  useEffect(() => {
    if (isLowStockRequested) {
      showLowStock();
    }
  }, [isLowStockRequested]);

  function handleReceive() {
    setSheet({ type: hasActiveItems(replica.records, categories) ? 'selectItem' : 'receive' });
  }

  function formatTabLabel(stockTab: StockTab) {
    const label = t(`inventory.tabs.${stockTab}`);
    return isFiltered
      ? t('inventory.counted', { label, total: itemsByTab[stockTab].length })
      : label;
  }

  const toolbar = (
    <>
      <Stack row gap="sm">
        <SearchField
          label={t('inventory.search')}
          value={filter.query}
          onChange={query => applyFilter({ ...filter, query })}
        />
        <IconButton
          variant="raised"
          icon={ShoppingCart}
          label={t('navigation:ShoppingList.title')}
          onPress={() => navigation.navigate('ShoppingList')}
        />
        <StockMenu category={categories[0]} />
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('actions.receive')}
          onPress={handleReceive}
        />
      </Stack>
      <ChipRow label={t('inventory.kinds')}>
        {STOCK_TABS.map(stockTab => (
          <Chip
            key={stockTab}
            role="radio"
            label={formatTabLabel(stockTab)}
            selected={stockTab === tab}
            onPress={() => setTab(stockTab)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <>
      <ListScreen
        toolbar={toolbar}
        header={hasItems ? <InventoryFilters filter={filter} onChange={applyFilter} /> : null}
        items={itemsByTab[tab]}
        keyOf={item => item.id}
        renderItem={item => (
          <ItemCard
            item={item}
            now={now}
            onPress={() => navigation.navigate('Item', { id: item.id })}
          />
        )}
        empty={
          isFiltered ? (
            <NoMatches hint={t('inventory.noMatch')} onReset={() => setFilter(EMPTY_FILTER)} />
          ) : (
            <InventoryEmptyState tab={tab} onAdd={addItem} />
          )
        }
      />
      {sheet?.type === 'selectItem' && (
        <ItemOptionSheet
          title={t('actions.receive')}
          categories={categories}
          value={null}
          onChange={itemId => setSheet({ type: 'receive', itemId })}
          add={{ label: t('itemForm.newTitle'), onPress: addItem }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'receive' && (
        <ReceiveSheet itemId={sheet.itemId} categories={categories} onClose={closeSheet} />
      )}
    </>
  );
}
