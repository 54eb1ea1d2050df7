import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { LIST_INVITATIONS } from '@/domain/server/teamCallables';
import { useAccount, useCloud } from '@/hooks/useAccount';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { Banner } from '../common';
import { InvitationCard } from './InvitationCard';

export function PendingInvitations() {
  const { t } = useTranslation(['team', 'common']);
  const cloud = useCloud();
  const { user, hasRefreshFailed } = useAccount();
  const isAppActive = useIsAppActive();
  const { data, isError, refetch } = useQuery({
    queryKey: ['invitations', user?.uid],
    queryFn: () => cloud.call(LIST_INVITATIONS, {}),
    enabled: isAppActive && !hasRefreshFailed && user?.emailVerified === true,
  });
  const reloadInvitations = () => refetch();

  // After a failed refresh the page already reports that the server is unreachable.
  if (isError && !hasRefreshFailed) {
    const action = { label: t('common:retry'), onPress: reloadInvitations };
    return <Banner tone="warning" message={t('invitation.loadFailed')} action={action} />;
  }
  return data?.invitations.map(invitation => (
    <InvitationCard
      key={invitation.invitationId}
      invitation={invitation}
      onSettled={reloadInvitations}
    />
  ));
}
