import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { INVITE_MEMBER } from '@/domain/server/teamCallables';
import { useCloud } from '@/hooks/useAccount';

export function useSendInvitation(workshopId: string) {
  const { t } = useTranslation('team');
  const cloud = useCloud();
  return async (email: string, roleId: string) => {
    const { isMailSent } = await cloud.call(INVITE_MEMBER, { workshopId, email, roleId });
    if (isMailSent) {
      showToast({ message: t('invite.sent', { email }) });
    } else {
      showToast({ tone: 'warning', message: t('invite.notMailed', { email }) });
    }
  };
}
