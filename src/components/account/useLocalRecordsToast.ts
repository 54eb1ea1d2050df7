import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '@/contexts/appContext';
import { showToast } from '@/contexts/overlays';
import { useReplica } from '@/hooks/useReplica';
import { countLocalRecords } from '@/store/account/localRecords';

/** When a first download takes the place of a non-empty local workshop, says that it was kept. */
export function useLocalRecordsToast(): void {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { workshops } = useApp();
  const replica = useReplica();

  useEffect(() => {
    async function announceLocalRecords() {
      if ((await countLocalRecords(workshops)) > 0) {
        const action = {
          label: t('localRecords.view'),
          onPress: () => navigation.navigate('Account'),
        };
        showToast({ tone: 'info', message: t('localRecords.kept'), action });
      }
    }
    const { link } = replica.state;
    const isFirstDownload = link?.lastSyncAt === null && link.uploaded === null;
    if (isFirstDownload) {
      announceLocalRecords().catch(() => undefined);
    }
  }, [navigation, replica, t, workshops]);
}
