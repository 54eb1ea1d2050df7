import { MailCheck } from 'lucide-react-native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { useAccountManager, useCloud } from '@/hooks/useAccount';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { Button, Card, Icon, Stack, Text } from '../common';

export function VerifyEmailCard({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const cloud = useCloud();
  const manager = useAccountManager();
  const isAppActive = useIsAppActive();

  // The user opens the link in another app, so the profile is reloaded on return.
  useEffect(() => {
    if (isAppActive) {
      cloud.reloadUser().catch(() => undefined);
    }
  }, [cloud, isAppActive]);

  async function checkVerification() {
    await cloud.reloadUser();
    if (manager.state.getState().user?.emailVerified) {
      showToast({ message: t('verify.done') });
    } else {
      showToast({ tone: 'warning', message: t('verify.pending') });
    }
  }

  async function resendLink() {
    await cloud.sendVerificationEmail();
    showToast({ message: t('verify.sent') });
  }

  return (
    <Card>
      <Stack row gap="sm">
        <Icon icon={MailCheck} tone="warning" />
        <Text variant="strong" grow>
          {t('verify.title')}
        </Text>
      </Stack>
      <Text tone="quiet">{t('verify.message', { email })}</Text>
      <Stack row gap="sm">
        <Button grow label={t('verify.resend')} onPress={resendLink} />
        <Button grow variant="primary" label={t('verify.check')} onPress={checkVerification} />
      </Stack>
    </Card>
  );
}
