import { Download, ShieldCheck, Trash2, Upload } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countListedKinds, RecordCounts } from '@/components/backup/RecordCounts';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { UnreadableDataCard } from '@/components/backup/UnreadableDataCard';
import { Banner, Button, Card, EmptyState, Screen, Section, Text } from '@/components/common';
import { useApp } from '@/contexts/appContext';
import { confirm, showToast } from '@/contexts/overlays';
import { mayRead } from '@/domain/access/reading';
import { readBackup, writeBackup, type Backup } from '@/domain/backup/backupFile';
import { USER_KINDS } from '@/domain/records/copy';
import { useRecords } from '@/hooks/useRecords';
import { useAccess, useReplicaValue } from '@/hooks/useReplica';
import { errorText } from '@/i18n/errorText';
import { eraseRecords } from '@/store/restore';

export default function BackupScreen() {
  const { t } = useTranslation('backup');
  const { workshops, services } = useApp();
  const access = useAccess();
  const isSynced = useReplicaValue(replica => replica.state.link !== null);
  const counts = useRecords(records => countListedKinds(kind => records.all(kind).length), []);
  const [selectedBackup, setSelectedBackup] = useState<Backup | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveBackup() {
    const { replica } = workshops;
    const isShared = await services.files.share(writeBackup(replica.records, replica.now()));
    if (isShared) {
      showToast({ message: t('create.done') });
    }
  }

  async function selectBackup() {
    setErrorMessage(null);
    try {
      const file = await services.files.pick();
      if (file) {
        setSelectedBackup(await readBackup(file));
      }
    } catch (error) {
      setErrorMessage(t('restore.refused', { reason: errorText(error, t('errors.readFailed')) }));
    }
  }

  async function handleErase() {
    const isConfirmed = await confirm({
      title: t('erase.question'),
      message: t('erase.warning'),
      confirmLabel: t('erase.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await eraseRecords(workshops);
      showToast({ message: t('erase.done') });
    }
  }

  // A backup without some kinds would be indistinguishable from a complete one.
  const canReadAllKinds = USER_KINDS.every(kind => mayRead(access, kind));
  if (!canReadAllKinds) {
    return (
      <Screen>
        <UnreadableDataCard isSynced={isSynced} />
        <EmptyState icon={ShieldCheck} title={t('partial.title')} message={t('partial.message')} />
      </Screen>
    );
  }
  return (
    <Screen>
      <UnreadableDataCard isSynced={isSynced} />
      <Section title={t('create.title')}>
        <Card>
          <Text tone="quiet">{t('create.description')}</Text>
          <RecordCounts counts={counts} />
          <Button
            variant="primary"
            icon={Download}
            label={t('create.action')}
            onPress={saveBackup}
          />
        </Card>
      </Section>
      <Section title={t('restore.title')}>
        <Card>
          <Text tone="quiet">{t('restore.description')}</Text>
          {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
          <Button icon={Upload} label={t('restore.selectFile')} onPress={selectBackup} />
        </Card>
      </Section>
      {!isSynced && (
        <Button variant="danger" icon={Trash2} label={t('erase.action')} onPress={handleErase} />
      )}
      {selectedBackup && (
        <RestoreSheet
          backup={selectedBackup}
          isSynced={isSynced}
          onClose={() => setSelectedBackup(null)}
        />
      )}
    </Screen>
  );
}
