import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { Banner } from '../common';
import { useNotificationPermission } from './useNotificationPermission';

export function PermissionBanner() {
  const { t } = useTranslation('notifications', { keyPrefix: 'permission' });
  const { notifier } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (!notifier) {
    return <Banner tone="warning" message={t('unsupported')} />;
  }
  if (permission === 'prompt') {
    return (
      <Banner message={t('prompt')} action={{ label: t('allow'), onPress: requestPermission }} />
    );
  }
  if (permission === 'denied') {
    const { openSettings } = notifier;
    const action = openSettings ? { label: t('openSettings'), onPress: openSettings } : undefined;
    return <Banner tone="warning" message={t('denied')} action={action} />;
  }
  return null;
}
