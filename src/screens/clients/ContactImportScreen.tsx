import { BookLock, CircleAlert } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ContactSelection } from '@/components/clients/ContactSelection';
import { Button, EmptyState, Loading, Screen } from '@/components/common';
import { useServices } from '@/contexts/appContext';
import { useContacts } from '@/hooks/useContacts';

export default function ContactImportScreen() {
  const { t } = useTranslation(['clients', 'common']);
  const { addressBook } = useServices();
  const { state, reloadContacts } = useContacts();

  switch (state.status) {
    case 'loading':
      return <Loading />;
    case 'loaded':
      return <ContactSelection contacts={state.contacts} />;
    case 'denied':
      return (
        <Screen>
          <EmptyState
            icon={BookLock}
            title={t('import.deniedTitle')}
            message={t('import.deniedMessage')}
            action={{ label: t('import.openSettings'), onPress: () => addressBook?.openSettings() }}
          >
            <Button variant="plain" label={t('common:retry')} onPress={reloadContacts} />
          </EmptyState>
        </Screen>
      );
    case 'failed':
      return (
        <Screen>
          <EmptyState
            icon={CircleAlert}
            title={t('import.failedTitle')}
            message={t('import.failedMessage')}
            action={{ label: t('common:retry'), onPress: reloadContacts }}
          />
        </Screen>
      );
  }
}
