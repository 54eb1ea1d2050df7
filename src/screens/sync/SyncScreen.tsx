import { useNavigation } from '@react-navigation/native';
import { CloudOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState, Screen } from '@/components/common';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { WaitingChanges } from '@/components/sync/WaitingChanges';
import { useReplica } from '@/hooks/useReplica';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { waitingEntries } from '@/store/sync/send';

export default function SyncScreen() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const replica = useReplica();
  const summary = useSyncSummary();
  // The outbox and the notices are not records, so the page renders on every store change.
  useStore(replica.changes);

  if (!summary) {
    return (
      <Screen>
        <EmptyState
          icon={CloudOff}
          title={t('off.title')}
          message={t('off.message')}
          action={{ label: t('off.action'), onPress: () => navigation.navigate('Account') }}
        />
      </Screen>
    );
  }
  const entries = waitingEntries(replica);
  const showsWaitingList = entries.length > 0 || replica.state.link?.uploaded === null;
  return (
    <Screen>
      <SyncStatusCard summary={summary} />
      <SyncNotices notices={replica.notices()} />
      {showsWaitingList && <WaitingChanges entries={entries} />}
    </Screen>
  );
}
