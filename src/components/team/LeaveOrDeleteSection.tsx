import { DoorOpen, Trash2, UserX } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/contexts/overlays';
import { useBusy } from '@/hooks/useBusy';
import { useAccess } from '@/hooks/useReplica';
import { useWorkshopId } from '@/hooks/useWorkshopId';
import { ListRow, RowGroup, Section } from '../common';
import { DeletionSheet } from './DeletionSheet';
import { useMembershipExit } from './useMembershipExit';

export function LeaveOrDeleteSection() {
  const { t } = useTranslation('team');
  const { leaveWorkshop, deleteWorkshop, deleteAccount } = useMembershipExit();
  const workshopId = useWorkshopId();
  const { owner: isOwner } = useAccess();
  const [workshopIdToDelete, setWorkshopIdToDelete] = useState<string | null>(null);
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);

  const [, handleLeave] = useBusy(async () => {
    const isConfirmed = await confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    });
    if (isConfirmed && workshopId !== undefined) {
      await leaveWorkshop(workshopId);
    }
  });

  return (
    <Section title={t('closing.title')}>
      <RowGroup>
        {workshopId !== undefined && !isOwner && (
          <ListRow icon={DoorOpen} tone="danger" title={t('leave.open')} onPress={handleLeave} />
        )}
        {workshopId !== undefined && isOwner && (
          <ListRow
            icon={Trash2}
            tone="danger"
            title={t('deleteWorkshop.title')}
            subtitle={t('deleteWorkshop.hint')}
            onPress={() => setWorkshopIdToDelete(workshopId)}
          />
        )}
        <ListRow
          icon={UserX}
          tone="danger"
          title={t('deleteAccount.title')}
          subtitle={t('deleteAccount.hint')}
          onPress={() => setIsDeletingAccount(true)}
        />
      </RowGroup>
      {workshopIdToDelete !== null && (
        <DeletionSheet
          subject="deleteWorkshop"
          onDelete={() => deleteWorkshop(workshopIdToDelete)}
          onClose={() => setWorkshopIdToDelete(null)}
        />
      )}
      {isDeletingAccount && (
        <DeletionSheet
          subject="deleteAccount"
          onDelete={deleteAccount}
          onClose={() => setIsDeletingAccount(false)}
        />
      )}
    </Section>
  );
}
