import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/appContext';
import { useReplica } from '@/hooks/useReplica';
import { useOpenRoutes } from '@/navigation/openRoutes';
import { useOpenTab } from '@/navigation/useOpenTab';

const ACTIONS = [
  { id: 'calculation', route: 'Calculator' },
  { id: 'order', route: 'NewOrder' },
  { id: 'scan', route: 'Scanner' },
] as const;

/** Publishes the app icon's actions that the member's role allows, and opens the selected one. */
export function useQuickActions(): void {
  const { t } = useTranslation('widgets');
  const { quickActions } = useServices();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openRoutes = useOpenRoutes();
  const replica = useReplica();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  useEffect(() => quickActions?.subscribe(setSelectedId), [quickActions]);

  useEffect(() => {
    const allowedActions = ACTIONS.filter(({ route }) => openRoutes.includes(route));
    quickActions?.setActions(
      allowedActions.map(({ id }) => ({ id, title: t(`quickActions.${id}`) })),
    );
  }, [quickActions, openRoutes, t]);

  useEffect(() => {
    const route = ACTIONS.find(({ id }) => id === selectedId)?.route;
    setSelectedId(null);
    if (!route || !openRoutes.includes(route)) {
      return;
    }
    if (route === 'Calculator') {
      openTab(route, { fresh: replica.newId() });
    } else {
      navigation.navigate(route);
    }
  }, [selectedId, openRoutes, navigation, openTab, replica]);
}
