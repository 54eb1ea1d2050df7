import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '@/components/common';
import { ItemCard } from '@/components/stock/ItemCard';
import { listLowStockItems } from '@/domain/stock/lowStock';
import { useRecords } from '@/hooks/useRecords';
import { useOpenTab } from '@/navigation/useOpenTab';

const MAX_ITEM_COUNT = 5;

export function LowStockItems({ now }: { now: number }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const items = useRecords(records => listLowStockItems(records), []);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={t('stock.title')}>
      {items.slice(0, MAX_ITEM_COUNT).map(item => (
        <ItemCard
          key={item.id}
          item={item}
          now={now}
          onPress={() => navigation.navigate('Item', { id: item.id })}
        />
      ))}
      {items.length > MAX_ITEM_COUNT && (
        <Button
          variant="plain"
          label={t('stock.seeAll', { total: items.length })}
          onPress={() => openTab('Stock', { only: 'low' })}
        />
      )}
    </Section>
  );
}
