import BrandingScreen from '@/screens/settings/BrandingScreen';
import SettingsScreen from '@/screens/settings/SettingsScreen';
import type { Routes } from '../route';

export type OfficeParams = {
  Clients: undefined;
  Client: { id: string };
  Equipment: undefined;
  Machine: { id: string };
  Finance: undefined;
  Settings: undefined;
  Branding: undefined;
};

export const officeRoutes: Partial<Routes<OfficeParams>> = {
  Settings: { screen: SettingsScreen, path: 'settings', title: 'navigation:Settings.title' },
  Branding: {
    screen: BrandingScreen,
    path: 'settings/branding',
    title: 'settings:pages.Branding.title',
    sections: ['settings'],
  },
};
