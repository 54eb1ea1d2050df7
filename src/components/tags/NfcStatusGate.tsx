import { Settings, SmartphoneNfc } from 'lucide-react-native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '@/components/common';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { Nfc, NfcStatus } from '@/services/hardware';

export function NfcStatusGate({ nfc, children }: PropsWithChildren<{ nfc: Nfc }>) {
  const { t } = useTranslation('tags');
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<NfcStatus | null>(null);

  // Runs again when the user comes back from the system settings.
  useEffect(() => {
    if (isAppActive) {
      nfc.getStatus().then(setStatus, () => setStatus('unsupported'));
    }
  }, [nfc, isAppActive]);

  if (status === null) {
    return <Loading />;
  }
  if (status === 'enabled') {
    return children;
  }
  const settingsAction = {
    label: t('status.openSettings'),
    icon: Settings,
    onPress: nfc.openSettings,
  };
  return (
    <Screen>
      <EmptyState
        icon={SmartphoneNfc}
        title={t(`status.${status}.title`)}
        message={t(`status.${status}.message`)}
        action={status === 'disabled' ? settingsAction : undefined}
      />
    </Screen>
  );
}
