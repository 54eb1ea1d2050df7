import { useNavigation } from '@react-navigation/native';
import { Archive, Pencil, Printer, Timer } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, EmptyState, IconButton, Screen, Stack } from '@/components/common';
import { HoursCard } from '@/components/equipment/HoursCard';
import { MachineRow } from '@/components/equipment/MachineRow';
import { MachineSheet } from '@/components/equipment/MachineSheet';
import { PaybackCard } from '@/components/equipment/PaybackCard';
import { PrintTimerCard } from '@/components/orders/PrintTimerCard';
import { StartTimerSheet } from '@/components/orders/StartTimerSheet';
import { listRunningPrintJobs } from '@/domain/orders/printJobs';
import { update } from '@/domain/records/change';
import { useArchive } from '@/hooks/useArchive';
import { useCommit } from '@/hooks/useCommit';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useAccess } from '@/hooks/useReplica';
import type { ScreenProps } from '@/navigation/types';

export default function MachineScreen({ route }: ScreenProps<'Machine'>) {
  const { id } = route.params;
  const { t } = useTranslation(['equipment', 'common']);
  const navigation = useNavigation();
  const { seeMoney } = useAccess();
  const commit = useCommit();
  const now = useCurrentTime();
  const machine = useRecord('machine', id);
  const runningJobs = useRecords(
    records => listRunningPrintJobs(records, now).filter(printJob => printJob.machineId === id),
    [id, now],
  );
  const { archiveRecord, restoreRecord } = useArchive('machine', id);
  const [activeSheet, setActiveSheet] = useState<'edit' | 'timer' | null>(null);
  const startEditing = () => setActiveSheet('edit');
  const closeSheet = () => setActiveSheet(null);

  if (!machine) {
    return (
      <EmptyState
        icon={Printer}
        title={t('page.missingTitle')}
        message={t('page.missingMessage')}
        action={{ label: t('common:close'), onPress: navigation.goBack }}
      />
    );
  }

  const isPrinter = machine.type === 'printer';
  const footer = (
    <Stack row>
      <Button
        grow={!isPrinter}
        icon={Archive}
        label={t('page.archive')}
        onPress={() => archiveRecord(t('page.archivedToast', { name: machine.name }))}
      />
      {isPrinter && (
        <Button
          grow
          variant="primary"
          icon={Timer}
          label={t('page.startTimer')}
          onPress={() => setActiveSheet('timer')}
        />
      )}
    </Stack>
  );
  const editButton = (
    <IconButton icon={Pencil} variant="raised" label={t('form.editTitle')} onPress={startEditing} />
  );

  return (
    <Screen footer={machine.archived ? null : footer}>
      {machine.archived && (
        <Banner
          message={t('page.archivedNotice')}
          action={{ label: t('page.restore'), onPress: restoreRecord }}
        />
      )}
      <Card flush>
        <MachineRow machine={machine} end={editButton} />
      </Card>
      {runningJobs.map(printJob => (
        <PrintTimerCard key={printJob.id} printJob={printJob} />
      ))}
      {seeMoney && <PaybackCard machine={machine} onEdit={startEditing} />}
      <HoursCard machine={machine} now={now} />
      {activeSheet === 'edit' && (
        <MachineSheet
          title={t('form.editTitle')}
          machine={machine}
          onSave={(_values, changedFields) => commit(() => [update('machine', id, changedFields)])}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'timer' && <StartTimerSheet machineId={id} onClose={closeSheet} />}
    </Screen>
  );
}
