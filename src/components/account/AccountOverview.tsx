import { useNavigation } from '@react-navigation/native';
import { CircleUser, CloudOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { useOpenRoutes } from '@/navigation/openRoutes';
import type { AccountUser } from '@/store/account/accountServer';
import { ListRow, RowGroup } from '../common';
import { SYNC_APPEARANCE } from '../sync/syncAppearance';

interface Props {
  user: AccountUser;
  /** Whether the server reported that none of the user's workshops can sync. */
  needsWebPlan: boolean;
}

export function AccountOverview({ user, needsWebPlan }: Props) {
  const { t } = useTranslation(['account', 'sync']);
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const canOpenPlan = useOpenRoutes().includes('Plan');
  const offersPlan = summary === null && needsWebPlan && canOpenPlan;
  return (
    <RowGroup>
      <ListRow
        icon={CircleUser}
        title={user.displayName ?? t('identity.signedIn')}
        subtitle={user.email ?? user.phoneNumber ?? undefined}
      />
      {summary && (
        <ListRow
          {...SYNC_APPEARANCE[summary.state]}
          title={t('sync:title')}
          subtitle={t(`sync:status.${summary.state}.title`)}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      {offersPlan && (
        <ListRow
          icon={CloudOff}
          tone="quiet"
          title={t('sync.off')}
          subtitle={t('sync.offHint')}
          onPress={() => navigation.navigate('Plan')}
        />
      )}
    </RowGroup>
  );
}
