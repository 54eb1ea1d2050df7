import { Archive, Pencil } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { setItemArchived } from '@/domain/stock/items';
import { useCommit } from '@/hooks/useCommit';
import { useRecord } from '@/hooks/useRecords';
import { ItemSheet } from './ItemSheet';

export function ItemHeaderButtons({ itemId }: { itemId: string }) {
  const { t } = useTranslation('stock');
  const commit = useCommit();
  const item = useRecord('item', itemId);
  const [isEditing, setIsEditing] = useState(false);
  if (!item) {
    return null;
  }
  return (
    <>
      {!item.archived && (
        <IconButton
          icon={Archive}
          label={t('item.archive')}
          onPress={() => commit(setItemArchived(itemId, true))}
        />
      )}
      <IconButton
        icon={Pencil}
        label={t('itemForm.editTitle')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ItemSheet item={item} category={item.category} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
