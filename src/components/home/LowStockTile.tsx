import { Boxes } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { listLowStockItems } from '@/domain/stock/lowStock';
import { useRecords } from '@/hooks/useRecords';
import { useOpenTab } from '@/navigation/useOpenTab';
import { CountTile } from './CountTile';

const MAX_NAME_COUNT = 3;

export function LowStockTile() {
  const { t } = useTranslation('home');
  const openTab = useOpenTab();
  const items = useRecords(records => listLowStockItems(records), []);
  const hasLowStock = items.length > 0;
  const itemNames = items.slice(0, MAX_NAME_COUNT).map(item => item.name);
  return (
    <CountTile
      icon={Boxes}
      label={t('stock.tile')}
      count={items.length}
      detail={hasLowStock ? itemNames.join(', ') : t('stock.nothingLow')}
      detailTone={hasLowStock ? 'warning' : 'quiet'}
      onPress={() => openTab('Stock', hasLowStock ? { only: 'low' } : undefined)}
    />
  );
}
