import { useTranslation } from 'react-i18next';
import { Banner, Card, Screen, Section, Text } from '@/components/common';
import { Toggle } from '@/components/form';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { mutedKindsPreference, showTimersPreference } from '@/components/notifications/preferences';
import { useServices } from '@/contexts/appContext';
import {
  canReceiveNotification,
  NOTIFICATION_KINDS,
  type NotificationKind,
} from '@/domain/notifications/notification';
import { usePreference } from '@/hooks/usePreference';
import { useAccess } from '@/hooks/useReplica';
import { useWorkshopId } from '@/hooks/useWorkshopId';

export default function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const { notifier, push } = useServices();
  const access = useAccess();
  const isSynced = useWorkshopId() !== undefined;
  const [mutedKinds, setMutedKinds] = usePreference(mutedKindsPreference);
  const [shouldShowTimers, setShouldShowTimers] = usePreference(showTimersPreference);
  const kinds = NOTIFICATION_KINDS.filter(kind => canReceiveNotification(access, kind));
  const canShowTimers = notifier?.showTimers !== undefined && kinds.includes('printFinished');

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const otherKinds = mutedKinds.filter(mutedKind => mutedKind !== kind);
    setMutedKinds(isEnabled ? otherKinds : [...otherKinds, kind]);
  }

  return (
    <Screen>
      <PermissionBanner />
      {isSynced && !push && <Banner message={t('noPush')} />}
      <Section title={t('kinds')}>
        <Card>
          {kinds.map(kind => (
            <Toggle
              key={kind}
              label={t(`${kind}.label`)}
              hint={t(`${kind}.hint`)}
              value={!mutedKinds.includes(kind)}
              onChange={isEnabled => setKindEnabled(kind, isEnabled)}
            />
          ))}
          {canShowTimers && (
            <Toggle
              label={t('printTimer.label')}
              hint={t('printTimer.hint')}
              value={shouldShowTimers}
              onChange={setShouldShowTimers}
            />
          )}
        </Card>
        <Text variant="small" tone="quiet">
          {t('deviceOnly')}
        </Text>
      </Section>
    </Screen>
  );
}
