import { useNavigation } from '@react-navigation/native';
import { MonitorSmartphone, Smartphone } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { SignedInAccount } from '@/components/account/SignedInAccount';
import { EmptyState, Screen } from '@/components/common';
import { useAccount } from '@/hooks/useAccount';
import { useOpenRoutes } from '@/navigation/openRoutes';

export default function AccountScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const openRoutes = useOpenRoutes();
  const { user } = useAccount();

  if (user) {
    return (
      <Screen>
        <SignedInAccount user={user} />
      </Screen>
    );
  }
  if (openRoutes.includes('SignIn')) {
    return (
      <Screen>
        <EmptyState
          icon={MonitorSmartphone}
          title={t('signedOut.title')}
          message={t('signedOut.message')}
          action={{ label: t('signedOut.action'), onPress: () => navigation.navigate('SignIn') }}
        />
      </Screen>
    );
  }
  const backupAction = {
    label: t('localOnly.action'),
    onPress: () => navigation.navigate('Backup'),
  };
  return (
    <Screen>
      <EmptyState
        icon={Smartphone}
        title={t('localOnly.title')}
        message={t('localOnly.message')}
        action={openRoutes.includes('Backup') ? backupAction : undefined}
      />
    </Screen>
  );
}
