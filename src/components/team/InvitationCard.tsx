import { useTranslation } from 'react-i18next';
import { confirm, showToast } from '@/contexts/overlays';
import {
  ACCEPT_INVITATION,
  DECLINE_INVITATION,
  type Invitation,
} from '@/domain/server/teamCallables';
import { useAccountManager, useCloud } from '@/hooks/useAccount';
import { Button, Card, Stack, Text } from '../common';

interface Props {
  invitation: Invitation;
  onSettled(): Promise<unknown>;
}

export function InvitationCard({ invitation, onSettled }: Props) {
  const { t } = useTranslation('team', { keyPrefix: 'invitation' });
  const cloud = useCloud();
  const accountManager = useAccountManager();
  const { workshopId, invitationId, workshopName, senderName } = invitation;

  async function handleAccept() {
    try {
      await cloud.call(ACCEPT_INVITATION, { workshopId, invitationId });
      await accountManager.openWorkshop(workshopId);
      showToast({ message: t('joined') });
    } finally {
      await onSettled();
    }
  }

  async function handleDecline() {
    if (await confirm({ title: t('declineTitle'), confirmLabel: t('decline') })) {
      await cloud.call(DECLINE_INVITATION, { workshopId, invitationId });
      await onSettled();
    }
  }

  return (
    <Card tone="accent">
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {workshopName === '' ? t('untitled') : t('title', { workshopName })}
        </Text>
        <Text tone="quiet">{t('message', { senderName })}</Text>
      </Stack>
      <Stack row gap="sm">
        <Button grow label={t('decline')} onPress={handleDecline} />
        <Button grow variant="primary" label={t('accept')} onPress={handleAccept} />
      </Stack>
    </Card>
  );
}
