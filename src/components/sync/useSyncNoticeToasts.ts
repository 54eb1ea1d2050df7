import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { useReplica } from '@/hooks/useReplica';

/** Shows a toast when the server refuses a change or renumbers an order. */
export function useSyncNoticeToasts(): void {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const replica = useReplica();

  useEffect(() => {
    const seenIds = new Set(replica.notices().map(notice => notice.id));
    const action = { label: t('refused.view'), onPress: () => navigation.navigate('Sync') };
    return replica.changes.subscribe(() => {
      const newNotices = replica.notices().filter(notice => !seenIds.has(notice.id));
      newNotices.forEach(notice => seenIds.add(notice.id));
      const [firstNotice] = newNotices;
      if (newNotices.some(notice => notice.type === 'refused')) {
        showToast({ tone: 'danger', message: t('refused.toast'), action });
      } else if (firstNotice?.type === 'renumbered') {
        const { proposed, given } = firstNotice;
        const message = t('renumbered.toast', { proposed, given, count: newNotices.length });
        showToast({ tone: 'info', message, action });
      }
    });
  }, [navigation, replica, t]);
}
