import { CameraOff, Settings } from 'lucide-react-native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '@/components/common';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { Camera } from '@/services/hardware';

export function CameraPermissionGate({ camera, children }: PropsWithChildren<{ camera: Camera }>) {
  const { t } = useTranslation('scanner');
  const isAppActive = useIsAppActive();
  const [isGranted, setGranted] = useState<boolean | null>(null);

  useEffect(() => {
    camera.requestPermission().then(setGranted, () => setGranted(false));
  }, [camera]);

  // The user may have granted the permission in the system settings and come back.
  useEffect(() => {
    if (isAppActive && camera.hasPermission()) {
      setGranted(true);
    }
  }, [camera, isAppActive]);

  if (isGranted === null) {
    return <Loading />;
  }
  if (!isGranted) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('permission.title')}
        message={t('permission.message')}
        action={{
          label: t('permission.openSettings'),
          icon: Settings,
          onPress: camera.openSettings,
        }}
      />
    );
  }
  return children;
}
