import '@/i18n';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { HardwareWatchers } from '@/components/hardware/HardwareWatchers';
import { NotificationWatcher } from '@/components/notifications/NotificationWatcher';
import { SubscriptionWatcher } from '@/components/plans/SubscriptionWatcher';
import { CrashNotice } from '@/components/shell/CrashNotice';
import { FullPage } from '@/components/shell/FullPage';
import { OverlayLayer } from '@/components/shell/OverlayLayer';
import { StoreGate } from '@/components/shell/StoreGate';
import { IncomingFileWatcher } from '@/components/slicer/IncomingFileWatcher';
import { SyncRunner } from '@/components/sync/SyncRunner';
import { AccountProvider } from '@/contexts/AccountProvider';
import { OverlayLayerContext } from '@/contexts/overlays';
import { themePreference, ThemeProvider } from '@/contexts/ThemeProvider';
import { usePreference } from '@/hooks/usePreference';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services';

const overlayLayer = <OverlayLayer />;

function OpenApp() {
  const [mode] = usePreference(themePreference);
  // Calls fail and say so when offline, rather than wait for a connection.
  const [queries] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: 1 },
          mutations: { networkMode: 'always' },
        },
      }),
  );
  return (
    <ThemeProvider mode={mode}>
      <QueryClientProvider client={queries}>
        <FullPage>
          <ErrorBoundary FallbackComponent={CrashNotice}>
            <OverlayLayerContext value={overlayLayer}>
              <AccountProvider>
                <RootNavigator>
                  {overlayLayer}
                  <SyncRunner />
                  <IncomingFileWatcher />
                  <NotificationWatcher />
                  <SubscriptionWatcher />
                  <HardwareWatchers />
                </RootNavigator>
              </AccountProvider>
            </OverlayLayerContext>
          </ErrorBoundary>
        </FullPage>
      </QueryClientProvider>
    </ThemeProvider>
  );
}

export default function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreGate services={services}>
          <OpenApp />
        </StoreGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
