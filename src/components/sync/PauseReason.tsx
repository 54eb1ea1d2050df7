import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StopReason } from '@/domain/sync/protocol';
import { useAccess } from '@/hooks/useReplica';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { Banner } from '../common';

export function PauseReason({ reason }: { reason: StopReason }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { owner } = useAccess();
  const canOpenPlan = useOpenRoutes().includes('Plan');
  if (reason === 'notMember') {
    // The account manager is about to remove the workshop and show its own notice.
    return null;
  }
  if (reason === 'outdated') {
    return <Banner tone="warning" message={t('pauseReason.outdated')} />;
  }
  if (!owner) {
    return <Banner tone="warning" message={t('pauseReason.memberPlan')} />;
  }
  const action = { label: t('pauseReason.seePlans'), onPress: () => navigation.navigate('Plan') };
  return (
    <Banner
      tone="warning"
      message={t('pauseReason.ownerPlan')}
      action={canOpenPlan ? action : undefined}
    />
  );
}
