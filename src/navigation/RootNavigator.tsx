import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import { useContext, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common';
import { LockGate } from '@/components/lock/LockGate';
import { useServices } from '@/contexts/appContext';
import { useAccess } from '@/hooks/useReplica';
import { en } from '@/i18n/en';
import { joinDetails } from '@/i18n/joinDetails';
import { SchemeContext, useIsWide } from '@/theme';
import { navigationTheme } from '@/theme/libraryThemes';
import { TABS } from './destinations';
import { Header } from './Header';
import { linking } from './linking';
import { OpenRoutesContext } from './openRoutes';
import { canOpenRoute } from './routeRequirements';
import { ROUTES } from './routes';
import { SideRail } from './SideRail';
import { TabNavigator } from './TabNavigator';
import type { PageParams, Route, StackParams } from './types';

const Root = createNativeStackNavigator<StackParams>();

const PAGES = Object.entries(ROUTES).map(
  ([name, route]) => ({ name, ...route }) as Route & { name: keyof PageParams },
);
const NAMESPACES = Object.keys(en) as (keyof typeof en)[];

const renderHeader = ({ options, navigation }: NativeStackHeaderProps) => (
  <Header title={options.title} onBack={navigation.goBack}>
    {options.headerRight?.({ canGoBack: true })}
  </Header>
);

const renderLockedLayout = ({ children }: PropsWithChildren) => <LockGate>{children}</LockGate>;

type LayoutProps = PropsWithChildren<{ state: NavigationState<StackParams> }>;

function RootLayout({ state, children }: LayoutProps) {
  const isWide = useIsWide();
  return (
    <Stack row grow gap="none" align="stretch">
      {isWide && <SideRail state={state} />}
      <Stack grow>{children}</Stack>
    </Stack>
  );
}

const renderRootLayout = (props: LayoutProps) => <RootLayout {...props} />;

/**
 * Only the routes that a member may open are registered, so no link reaches another.
 * Children are mounted once navigation is ready for them to use.
 */
export function RootNavigator({ children }: PropsWithChildren) {
  const { t } = useTranslation(NAMESPACES);
  const scheme = useContext(SchemeContext);
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const access = useAccess();
  const services = useServices();
  const [isReady, setIsReady] = useState(false);
  const openRoutes = useMemo(
    () =>
      [...TABS, ...PAGES]
        .filter(route => canOpenRoute(route, access, services))
        .map(({ name }) => name),
    [access, services],
  );
  return (
    <OpenRoutesContext value={openRoutes}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        onReady={() => setIsReady(true)}
        documentTitle={{
          formatter: options => joinDetails([options?.title, t('common:appName')]),
        }}
      >
        <Root.Navigator layout={renderRootLayout} screenOptions={{ header: renderHeader }}>
          <Root.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
          {PAGES.filter(({ name }) => openRoutes.includes(name)).map(page => (
            <Root.Screen
              key={page.name}
              name={page.name}
              component={page.screen}
              layout={page.requiresUnlock && renderLockedLayout}
              options={{ title: t(page.title) }}
            />
          ))}
        </Root.Navigator>
        {isReady && children}
      </NavigationContainer>
    </OpenRoutesContext>
  );
}
