import { useNavigation } from '@react-navigation/native';
import { Ellipsis, FileUp, Nfc, Plus, ScanLine, Shapes } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '@/components/common';
import type { ItemCategory } from '@/domain/records/stockFields';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { ItemSheet } from './ItemSheet';

const LINKS = [
  { route: 'Catalog', icon: Shapes, textKey: 'navigation:Catalog' },
  { route: 'StockImport', icon: FileUp, textKey: 'stock:inventory.import' },
  { route: 'Scanner', icon: ScanLine, textKey: 'navigation:Scanner' },
  { route: 'SpoolTag', icon: Nfc, textKey: 'stock:inventory.spoolTag' },
] as const;

/** `category` is the default for a new item. */
export function StockMenu({ category }: { category: ItemCategory }) {
  const { t } = useTranslation(['stock', 'navigation']);
  const navigation = useNavigation();
  const openRoutes = useOpenRoutes();
  const [openSheet, setOpenSheet] = useState<'menu' | 'newItem' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const linkActions = LINKS.filter(({ route }) => openRoutes.includes(route)).map(link => ({
    icon: link.icon,
    label: t(`${link.textKey}.title`),
    hint: t(`${link.textKey}.hint`),
    onPress: () => navigation.navigate(link.route),
  }));
  const addAction = {
    icon: Plus,
    label: t('inventory.addWithoutStock'),
    hint: t('inventory.addWithoutStockHint'),
    onPress: () => setOpenSheet('newItem'),
  };

  return (
    <>
      <IconButton
        variant="raised"
        icon={Ellipsis}
        label={t('inventory.tools')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={t('inventory.tools')}
          actions={[...linkActions, addAction]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newItem' && (
        <ItemSheet
          category={category}
          onAdded={id => navigation.navigate('Item', { id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
