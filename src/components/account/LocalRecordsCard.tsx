import { useQuery } from '@tanstack/react-query';
import { FolderInput } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '@/contexts/appContext';
import { confirm, showToast } from '@/contexts/overlays';
import { SECTIONS } from '@/domain/access/sections';
import { useAccess } from '@/hooks/useReplica';
import { countLocalRecords, moveLocalRecords } from '@/store/account/localRecords';
import { findLocalSlot } from '@/store/account/slots';
import { Button, Card, Text } from '../common';

/** Offers to add the records made without an account to the open, synced workshop. */
export function LocalRecordsCard() {
  const { t } = useTranslation('account');
  const { workshops } = useApp();
  const access = useAccess();
  const localSlotId = useStore(workshops.current, () => findLocalSlot(workshops)?.id);
  const { data: recordCount = 0 } = useQuery({
    queryKey: ['localRecordCount', localSlotId],
    queryFn: () => countLocalRecords(workshops),
    gcTime: 0,
  });
  const hasFullAccess =
    access.seeMoney && SECTIONS.every(section => access.sections.includes(section));

  async function addRecords() {
    const isConfirmed = await confirm({
      title: t('localRecords.confirmTitle'),
      message: t('localRecords.confirmMessage'),
      confirmLabel: t('localRecords.confirm'),
    });
    if (isConfirmed) {
      await moveLocalRecords(workshops);
      showToast({ message: t('localRecords.added') });
    }
  }

  if (recordCount === 0 || !hasFullAccess) {
    return null;
  }
  return (
    <Card>
      <Text variant="strong">{t('localRecords.title')}</Text>
      <Text tone="quiet">{t('localRecords.message', { count: recordCount })}</Text>
      <Button icon={FolderInput} label={t('localRecords.add')} onPress={addRecords} />
    </Card>
  );
}
