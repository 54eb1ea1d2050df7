import { createStore } from 'zustand/vanilla';
import {
  WIDGET_NAMES,
  type QuickActions,
  type WidgetContent,
  type Widgets,
} from '@/services/hardware';

interface HomeScreenState {
  widgets: WidgetContent[];
  actions: readonly { id: string; title: string }[];
  emitAction: ((id: string) => void) | null;
}

export const homeScreenState = createStore<HomeScreenState>(() => ({
  widgets: [],
  actions: [],
  emitAction: null,
}));

export const widgetsStandIn: Widgets = {
  update: async buildContent =>
    homeScreenState.setState({ widgets: WIDGET_NAMES.map(buildContent) }),
};

export const quickActionsStandIn: QuickActions = {
  setActions: actions => homeScreenState.setState({ actions }),
  subscribe(listener) {
    homeScreenState.setState({ emitAction: listener });
    return () => homeScreenState.setState({ emitAction: null });
  },
};
