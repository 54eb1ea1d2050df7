import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadableKeys } from '@/hooks/useUnreadableKeys';
import { Banner } from '../common';

export function UnreadableDataNotice() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { keys } = useUnreadableKeys();
  if (keys.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={t('unreadable.notice')}
      action={{ label: t('unreadable.review'), onPress: () => navigation.navigate('Backup') }}
    />
  );
}
