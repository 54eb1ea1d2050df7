import { createContext, useContext } from 'react';
import type { Services } from '@/services';
import type { Store } from '@/store/openStore';

export const AppContext = createContext<(Store & { services: Services }) | null>(null);

export function useApp() {
  const app = useContext(AppContext);
  if (!app) {
    throw new Error('useApp must be called inside <App>');
  }
  return app;
}

export function useServices(): Services {
  return useApp().services;
}
