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
import { pagesIn, TABS } from './destinations';
import { useOpenRoutes } from './openRoutes';
import { useOpenTab } from './useOpenTab';

/** The tabs of a wide window. It has room for the workshop's pages too. */
export function SideRail({ state }: { state: NavigationState }) {
  const { t } = useTranslation(['navigation', 'common']);
  const { card, border, tones } = usePalette();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const open = useOpenRoutes();
  const pages = pagesIn('workshop', open);
  const [tabs, ...above] = state.routes;
  const current =
    above.find(route => pages.some(page => page.name === route.name))?.name ??
    (tabs && getFocusedRouteNameFromRoute(tabs)) ??
    'Home';

  const openPage = (name: string) =>
    navigation.dispatch(
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { key: name, name }],
      }),
    );

  const link = (name: string, title: string, icon: LucideIcon, onPress: () => void) => {
    const tone = name === current ? 'accent' : 'quiet';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={name === current}
        onPress={onPress}
        style={[styles.link, name === current && { backgroundColor: tones.accent.tint }]}
      >
        <Icon icon={icon} tone={tone} />
        <Text variant="strong" tone={tone} grow>
          {title}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={[styles.rail, { backgroundColor: card, borderColor: border, paddingTop: top }]}>
      <Stack row style={styles.brand}>
        <Logo size={28} />
        <Text variant="heading">{t('common:appName')}</Text>
      </Stack>
      <ScrollView>
        <Stack role="tablist" aria-label={t('sections')} gap="xs" style={styles.links}>
          {TABS.filter(({ name }) => open.includes(name)).map(({ name, icon }) =>
            link(name, t(`${name}.title`), icon, () => openTab(name)),
          )}
          {pages.length > 0 && <Divider style={styles.divider} />}
          {pages.map(({ name, icon }) =>
            link(name, t(`${name}.title`), icon, () => openPage(name)),
          )}
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { width: 208, borderRightWidth: 1 },
  brand: { height: size.bar, paddingHorizontal: space.lg },
  links: { padding: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  divider: { marginVertical: space.sm },
});
