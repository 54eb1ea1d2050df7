import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/contexts/overlays';
import { update } from '@/domain/records/change';
import { useCommit } from './useCommit';

/** For the page of the record `id`. Archiving leaves the page and offers Undo in a toast. */
export function useArchive(kind: 'client' | 'machine', id: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();

  function restoreRecord() {
    return commit(() => [update(kind, id, { archived: false })]);
  }

  async function archiveRecord(toastMessage: string) {
    const isSaved = await commit(() => [update(kind, id, { archived: true })]);
    if (isSaved) {
      navigation.goBack();
      showToast({ message: toastMessage, action: { label: t('undo'), onPress: restoreRecord } });
    }
  }

  return { archiveRecord, restoreRecord };
}
