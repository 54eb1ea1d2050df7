import { useNavigation } from '@react-navigation/native';
import { FileUp, Plus } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/common';
import { TAB_CATEGORIES, type StockTab } from '@/domain/stock/inventory';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { CATEGORY_ICONS } from './ItemIcon';

export function InventoryEmptyState({ tab, onAdd }: { tab: StockTab; onAdd(): void }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const canImport = useOpenRoutes().includes('StockImport');
  return (
    <EmptyState
      icon={CATEGORY_ICONS[TAB_CATEGORIES[tab][0]]}
      title={t(`inventory.empty.${tab}.title`)}
      message={t(`inventory.empty.${tab}.message`)}
      action={{ icon: Plus, label: t(`inventory.empty.${tab}.action`), onPress: onAdd }}
    >
      {tab === 'materials' && canImport && (
        <Button
          variant="plain"
          icon={FileUp}
          label={t('inventory.import.title')}
          onPress={() => navigation.navigate('StockImport')}
        />
      )}
      {tab === 'finished' && (
        <Button
          variant="plain"
          label={t('inventory.openCatalog')}
          onPress={() => navigation.navigate('Catalog')}
        />
      )}
    </EmptyState>
  );
}
