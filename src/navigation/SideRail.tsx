import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Stack, Text, Touchable } from '@/components/common';
import { Logo } from '@/components/shell/Logo';
import { radius, size, space, usePalette } from '@/theme';
import { listGroupPages, TABS } from './destinations';
import { useOpenRoutes } from './openRoutes';
import { ROUTES } from './routes';
import type { StackParams } from './types';
import { useOpenTab } from './useOpenTab';

function getSelectedEntry(state: NavigationState<StackParams>, pageNames: string[]): string {
  const route = state.routes[state.index];
  if (!route || route.name === 'Tabs') {
    return (route && getFocusedRouteNameFromRoute(route)) ?? 'Home';
  }
  return pageNames.includes(route.name) ? route.name : (ROUTES[route.name].parent ?? 'More');
}

/** The tabs of a wide window. It has room for the workshop's pages too. */
export function SideRail({ state }: { state: NavigationState<StackParams> }) {
  const { t } = useTranslation(['navigation', 'common']);
  const { card, border, tones } = usePalette();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openRoutes = useOpenRoutes();
  const pages = listGroupPages('workshop', openRoutes);
  const pageNames = pages.map(page => page.name);
  const selectedEntry = getSelectedEntry(state, pageNames);

  function openPage(name: string) {
    const routes = [...state.routes.slice(0, 1), { key: name, name }];
    navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
  }

  function renderEntry(name: string, title: string, icon: LucideIcon, onPress: () => void) {
    const isSelected = name === selectedEntry;
    const tone = isSelected ? 'accent' : 'quiet';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.entry, isSelected && { backgroundColor: tones.accent.tint }]}
      >
        <Icon icon={icon} tone={tone} />
        <Text variant="strong" tone={tone} grow>
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.rail, { backgroundColor: card, borderColor: border, paddingTop: top }]}>
      <Stack row style={styles.brand}>
        <Logo size={28} />
        <Text variant="heading">{t('common:appName')}</Text>
      </Stack>
      <ScrollView>
        <Stack role="tablist" aria-label={t('sections')} gap="xs" style={styles.entries}>
          {TABS.filter(({ name }) => openRoutes.includes(name)).map(({ name, icon }) =>
            renderEntry(name, t(`${name}.title`), icon, () => openTab(name)),
          )}
          {pages.length > 0 && <Divider style={styles.divider} />}
          {pages.map(({ name, icon }) =>
            renderEntry(name, t(`${name}.title`), icon, () => openPage(name)),
          )}
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 208, borderRightWidth: 1 },
  brand: { height: size.bar, paddingHorizontal: space.lg },
  entries: { padding: space.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  divider: { marginVertical: space.sm },
});
