import { Archive, ChevronDown, TriangleAlert } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/common';
import { OptionSheet } from '@/components/form';
import { listShelves, type InventoryFilter } from '@/domain/stock/inventory';
import { listLowStockItems } from '@/domain/stock/lowStock';
import { useRecords } from '@/hooks/useRecords';

interface Props {
  filter: InventoryFilter;
  onChange(filter: InventoryFilter): void;
}

export function InventoryFilters({ filter, onChange }: Props) {
  const { t } = useTranslation('stock');
  const lowCount = useRecords(records => listLowStockItems(records).length, []);
  const shelves = useRecords(listShelves, []);
  const hasArchived = useRecords(records => records.all('item').some(item => item.archived), []);
  const [isSelectingShelf, setIsSelectingShelf] = useState(false);
  const formatShelf = (shelf: string) =>
    shelf ? t('shelf', { shelf }) : t('inventory.allShelves');
  const showsShelfChip = shelves.length > 0 || filter.shelf !== '';
  const showsArchivedChip = hasArchived || filter.isArchived;

  return (
    <>
      <ChipRow label={t('inventory.filters')}>
        <Chip
          icon={TriangleAlert}
          label={t('inventory.counted', { label: t('inventory.low'), total: lowCount })}
          selected={filter.isLowOnly}
          onPress={() => onChange({ ...filter, isLowOnly: !filter.isLowOnly })}
        />
        {showsShelfChip && (
          <Chip
            role="button"
            icon={ChevronDown}
            label={formatShelf(filter.shelf)}
            selected={filter.shelf !== ''}
            onPress={() => setIsSelectingShelf(true)}
          />
        )}
        {showsArchivedChip && (
          <Chip
            icon={Archive}
            label={t('badges.archived')}
            selected={filter.isArchived}
            onPress={() => onChange({ ...filter, isArchived: !filter.isArchived })}
          />
        )}
      </ChipRow>
      {isSelectingShelf && (
        <OptionSheet
          title={t('itemForm.shelf')}
          options={['', ...shelves].map(shelf => ({ value: shelf, label: formatShelf(shelf) }))}
          value={filter.shelf}
          onChange={shelf => onChange({ ...filter, shelf })}
          onClose={() => setIsSelectingShelf(false)}
        />
      )}
    </>
  );
}
