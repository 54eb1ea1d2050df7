import ClientScreen from '@/screens/clients/ClientScreen';
import ClientsScreen from '@/screens/clients/ClientsScreen';
import ContactImportScreen from '@/screens/clients/ContactImportScreen';
import EquipmentScreen from '@/screens/equipment/EquipmentScreen';
import MachineScreen from '@/screens/equipment/MachineScreen';
import FinanceScreen from '@/screens/finance/FinanceScreen';
import BrandingScreen from '@/screens/settings/BrandingScreen';
import SettingsScreen from '@/screens/settings/SettingsScreen';
import type { Routes } from '../route';

export type OfficeParams = {
  Clients: undefined;
  Client: { id: string };
  ContactImport: undefined;
  Equipment: undefined;
  Machine: { id: string };
  Finance: undefined;
  Settings: undefined;
  Branding: undefined;
};

export const officeRoutes: Routes<OfficeParams> = {
  Clients: {
    screen: ClientsScreen,
    path: 'clients',
    title: 'navigation:Clients.title',
    sections: ['clients'],
  },
  Client: {
    screen: ClientScreen,
    path: 'clients/:id',
    title: 'clients:client',
    sections: ['clients'],
  },
  ContactImport: {
    screen: ContactImportScreen,
    path: 'import-contacts',
    title: 'clients:import.title',
    sections: ['clients'],
    needs: 'addressBook',
  },
  Equipment: {
    screen: EquipmentScreen,
    path: 'equipment',
    title: 'navigation:Equipment.title',
    sections: ['printers'],
  },
  Machine: {
    screen: MachineScreen,
    path: 'equipment/:id',
    title: 'equipment:page.title',
    sections: ['printers'],
  },
  Finance: {
    screen: FinanceScreen,
    path: 'finance',
    title: 'navigation:Finance.title',
    sections: ['finance'],
    money: true,
    locked: true,
  },
  Settings: { screen: SettingsScreen, path: 'settings', title: 'navigation:Settings.title' },
  Branding: {
    screen: BrandingScreen,
    path: 'settings/branding',
    title: 'settings:pages.Branding.title',
    sections: ['settings'],
  },
};
