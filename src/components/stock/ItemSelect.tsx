import { ChevronDown, Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FrameProps } from '@/components/form/FieldFrame';
import { PickerButton } from '@/components/form/PickerButton';
import type { ItemCategory } from '@/domain/records/stockFields';
import { hasActiveItems, isMaterial } from '@/domain/stock/items';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import { ItemIcon } from './ItemIcon';
import { ItemOptionSheet } from './ItemOptionSheet';
import { ReceiveSheet } from './ReceiveSheet';

interface Props extends FrameProps {
  categories: readonly ItemCategory[];
  value: string | null;
  onChange(itemId: string): void;
  /** Prefills a new item, for example from a slicer file. */
  suggested?: { name?: string | null; type?: string | null; color?: string | null };
}

/** Selects an item. A member with the Stock section can also add one with its first batch. */
export function ItemSelect({ categories, value, onChange, suggested, ...frame }: Props) {
  const { t } = useTranslation(['stock', 'common']);
  const canAdd = useAccess().sections.includes('stock');
  const selectedItem = useRecord('item', value);
  const hasOptions = useRecords(records => hasActiveItems(records, categories), [categories]);
  const [openSheet, setOpenSheet] = useState<'options' | 'newItem' | null>(null);

  const shouldAddFirst = canAdd && !hasOptions && !selectedItem;
  const addLabel = t(categories.every(isMaterial) ? 'addMaterial' : 'addItem');
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <PickerButton
        {...frame}
        text={selectedItem?.name}
        start={selectedItem ? <ItemIcon item={selectedItem} size={22} /> : undefined}
        placeholder={shouldAddFirst ? addLabel : t('common:select.choose')}
        icon={shouldAddFirst ? Plus : ChevronDown}
        onPress={() => setOpenSheet(shouldAddFirst ? 'newItem' : 'options')}
      />
      {openSheet === 'options' && (
        <ItemOptionSheet
          title={frame.label}
          categories={categories}
          value={value}
          onChange={onChange}
          add={canAdd ? { label: addLabel, onPress: () => setOpenSheet('newItem') } : undefined}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newItem' && (
        <ReceiveSheet
          categories={categories}
          prefill={{
            name: suggested?.name ?? '',
            type: suggested?.type ?? '',
            color: suggested?.color,
          }}
          onSaved={onChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
