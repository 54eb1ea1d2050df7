import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '@/components/common';
import { restoreEntry, voidEntry } from '@/domain/stock/corrections';
import { useCommit } from '@/hooks/useCommit';
import { ChangePreview } from './ChangePreview';

interface Props {
  entryId: string;
  operation: 'void' | 'restore';
  onClose(): void;
}

export function VoidSheet({ entryId, operation, onClose }: Props) {
  const { t } = useTranslation('stock');
  const commit = useCommit();
  const action = useMemo(
    () => (operation === 'void' ? voidEntry(entryId) : restoreEntry(entryId)),
    [entryId, operation],
  );

  async function handleConfirm() {
    if (await commit(action)) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t(`entry.${operation}.title`)}
      onClose={onClose}
      footer={
        <Button
          variant={operation === 'void' ? 'danger' : 'primary'}
          label={t(`entry.${operation}.confirm`)}
          onPress={handleConfirm}
        />
      }
    >
      <Text tone="quiet">{t(`entry.${operation}.message`)}</Text>
      <ChangePreview action={action} />
    </Sheet>
  );
}
