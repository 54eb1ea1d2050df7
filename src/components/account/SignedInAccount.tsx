import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountManager } from '@/hooks/useAccount';
import { useBusy } from '@/hooks/useBusy';
import { useReplicaValue } from '@/hooks/useReplica';
import type { AccountUser } from '@/store/account/accountServer';
import { Banner, Loading } from '../common';
import { LinkedSignInMethods } from '../signIn/LinkedSignInMethods';
import { LeaveOrDeleteSection } from '../team/LeaveOrDeleteSection';
import { PendingInvitations } from '../team/PendingInvitations';
import { AccountOverview } from './AccountOverview';
import { LocalRecordsCard } from './LocalRecordsCard';
import { SignOutButton } from './SignOutButton';
import { VerifyEmailCard } from './VerifyEmailCard';
import { WorkshopList } from './WorkshopList';

export function SignedInAccount({ user }: { user: AccountUser }) {
  const { t } = useTranslation(['account', 'common']);
  const manager = useAccountManager();
  const { memberships, hasRefreshFailed } = useAccount();
  const isLinked = useReplicaValue(replica => replica.state.link !== null);
  const [, retryRefresh] = useBusy(() => manager.refresh());
  const needsWebPlan = memberships !== null && !memberships.some(({ canSync }) => canSync);
  const isLoading = memberships === null && !hasRefreshFailed;

  useEffect(() => {
    // A failure is displayed through `hasRefreshFailed`.
    manager.refresh().catch(() => undefined);
  }, [manager]);

  return (
    <>
      {hasRefreshFailed && (
        <Banner
          tone="warning"
          message={t('refreshFailed')}
          action={{ label: t('common:retry'), onPress: retryRefresh }}
        />
      )}
      <PendingInvitations />
      <AccountOverview user={user} needsWebPlan={needsWebPlan} />
      {user.email !== null && !user.emailVerified && <VerifyEmailCard email={user.email} />}
      {memberships && <WorkshopList userId={user.uid} memberships={memberships} />}
      {isLinked && <LocalRecordsCard />}
      {(user.email === null || user.emailVerified) && <LinkedSignInMethods user={user} />}
      <SignOutButton userId={user.uid} />
      <LeaveOrDeleteSection />
      {isLoading && <Loading />}
    </>
  );
}
