import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountManager } from '@/hooks/useAccount';
import type { AccountNotice } from '@/store/account/accountCache';
import { Banner, Button, Sheet, Text } from '../common';

/** Explains why the open workshop was closed without the user asking. */
export function AccountNoticeSheet({ notice }: { notice: AccountNotice }) {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const manager = useAccountManager();
  const dismissNotice = () => manager.dismissNotice();

  async function handleSignIn() {
    await dismissNotice();
    navigation.navigate('SignIn');
  }

  if (notice.type === 'sessionEnded') {
    return (
      <Sheet
        title={t('notice.sessionEndedTitle')}
        onClose={dismissNotice}
        footer={<Button variant="primary" label={t('signedOut.action')} onPress={handleSignIn} />}
      >
        <Text>{t('notice.sessionEnded')}</Text>
      </Sheet>
    );
  }
  const name = notice.workshopName === '' ? t('workshops.unnamed') : notice.workshopName;
  return (
    <Sheet
      title={t('notice.removedTitle')}
      onClose={dismissNotice}
      footer={<Button variant="primary" label={t('common:done')} onPress={dismissNotice} />}
    >
      <Text>{t('notice.removed', { name })}</Text>
      {notice.unsentCount > 0 && (
        <Banner tone="warning" message={t('notice.unsent', { count: notice.unsentCount })} />
      )}
    </Sheet>
  );
}
