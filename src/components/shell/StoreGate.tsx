import { HardDrive } from 'lucide-react-native';
import { useCallback, useEffect, useState, type ContextType, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppContext } from '@/contexts/appContext';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import type { Services } from '@/services';
import { openStore } from '@/store/openStore';
import { NewerFormat } from '@/store/storage/values';
import { EmptyState, Loading } from '../common';
import { FullPage } from './FullPage';

/** Shows its children once the stored workshop is open. */
export function StoreGate({ services, children }: PropsWithChildren<{ services: Services }>) {
  const { t } = useTranslation();
  const [app, setApp] = useState<ContextType<typeof AppContext>>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  const open = useCallback(
    () =>
      openStore(services.device, services.locale.currency).then(
        store => setApp({ ...store, services }),
        error => setFailure({ error }),
      ),
    [services],
  );
  useEffect(() => {
    open();
  }, [open]);

  if (app) {
    return <AppContext value={app}>{children}</AppContext>;
  }
  return (
    <ThemeProvider mode="system">
      <FullPage>
        {failure ? (
          <EmptyState
            icon={HardDrive}
            title={t('errors.openTitle')}
            message={t(
              failure.error instanceof NewerFormat ? 'errors.newerFormat' : 'errors.openMessage',
            )}
            action={{ label: t('retry'), onPress: open }}
          />
        ) : (
          <Loading />
        )}
      </FullPage>
    </ThemeProvider>
  );
}
