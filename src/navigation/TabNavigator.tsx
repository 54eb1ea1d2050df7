import { createBottomTabNavigator, type BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncPill } from '@/components/sync/SyncPill';
import CalculatorScreen from '@/screens/calculator/CalculatorScreen';
import HomeScreen from '@/screens/home/HomeScreen';
import MoreScreen from '@/screens/MoreScreen';
import OrdersScreen from '@/screens/orders/OrdersScreen';
import StockScreen from '@/screens/stock/StockScreen';
import { size, useIsWide, usePalette } from '@/theme';
import { TABS } from './destinations';
import { Header } from './Header';
import { useOpenRoutes } from './openRoutes';
import type { ScreenProps, TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const SCREENS: { [Name in keyof TabParams]: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  Calculator: CalculatorScreen,
  Orders: OrdersScreen,
  Stock: StockScreen,
  More: MoreScreen,
};

const header = ({ options }: BottomTabHeaderProps) => (
  <Header title={options.title}>
    <SyncPill />
    {options.headerRight?.({ canGoBack: false })}
  </Header>
);

const tabIcon =
  (Glyph: LucideIcon) =>
  ({ color }: { color: string }) => <Glyph size={22} color={color} />;
const noTabBar = () => null;

export function TabNavigator() {
  const { t } = useTranslation('navigation');
  const { tones } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const open = useOpenRoutes();
  return (
    <Tab.Navigator
      tabBar={useIsWide() ? noTabBar : undefined}
      screenOptions={{
        header,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: tones.quiet.ink,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: size.bar + bottom },
      }}
    >
      {TABS.filter(({ name }) => open.includes(name)).map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={SCREENS[name] as ComponentType}
          options={{ title: t(`${name}.title`), tabBarIcon: tabIcon(icon) }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 15, fontWeight: '600' },
});
