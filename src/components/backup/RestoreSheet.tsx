import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import type { Backup } from '@/domain/backup/backupFile';
import { useFormat } from '@/hooks/useFormat';
import { restoreBackup } from '@/store/restore';
import { Banner, Button, Progress, Sheet, Stack, Text } from '../common';
import { countListedKinds, RecordCounts } from './RecordCounts';

interface Props {
  backup: Backup;
  isSynced: boolean;
  onClose(): void;
}

export function RestoreSheet({ backup, isSynced, onClose }: Props) {
  const { t } = useTranslation('backup');
  const format = useFormat();
  const { workshops } = useApp();
  const [progress, setProgress] = useState(0);
  const mode = isSynced ? 'add' : 'replace';
  const counts = useMemo(
    () => countListedKinds(kind => backup.records.filter(record => record.kind === kind).length),
    [backup],
  );

  async function handleRestore() {
    await restoreBackup(workshops, backup, (savedCount, totalCount) =>
      setProgress(savedCount / totalCount),
    );
    onClose();
    showToast({ message: t(`restore.${mode}.done`) });
  }

  return (
    <Sheet
      title={t('restore.sheetTitle')}
      onClose={onClose}
      footer={
        <Button variant="primary" label={t(`restore.${mode}.action`)} onPress={handleRestore} />
      }
    >
      <Stack gap="none">
        <Text variant="strong">{backup.workshopName || t('restore.unnamed')}</Text>
        <Text variant="small" tone="quiet">
          {t('restore.createdAt', {
            day: format.date(backup.createdAt),
            time: format.date(backup.createdAt, 'time'),
            currency: backup.currency,
          })}
        </Text>
      </Stack>
      <RecordCounts counts={counts} />
      <Banner tone={isSynced ? 'info' : 'warning'} message={t(`restore.${mode}.effect`)} />
      {progress > 0 && <Progress label={t('restore.progress')} share={progress} />}
    </Sheet>
  );
}
