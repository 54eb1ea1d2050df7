import AccountScreen from '@/screens/account/AccountScreen';
import SignInScreen from '@/screens/account/SignInScreen';
import BackupScreen from '@/screens/backup/BackupScreen';
import CalculationsScreen from '@/screens/calculator/CalculationsScreen';
import PricingSettingsScreen from '@/screens/calculator/PricingSettingsScreen';
import ClientScreen from '@/screens/clients/ClientScreen';
import ClientsScreen from '@/screens/clients/ClientsScreen';
import ContactImportScreen from '@/screens/clients/ContactImportScreen';
import EquipmentScreen from '@/screens/equipment/EquipmentScreen';
import MachineScreen from '@/screens/equipment/MachineScreen';
import FinanceScreen from '@/screens/finance/FinanceScreen';
import NotificationsScreen from '@/screens/notifications/NotificationsScreen';
import NewOrderScreen from '@/screens/orders/NewOrderScreen';
import OrderScreen from '@/screens/orders/OrderScreen';
import PlanScreen from '@/screens/plans/PlanScreen';
import ScannerScreen from '@/screens/scanner/ScannerScreen';
import BrandingScreen from '@/screens/settings/BrandingScreen';
import SettingsScreen from '@/screens/settings/SettingsScreen';
import SlicerImportScreen from '@/screens/slicer/SlicerImportScreen';
import CatalogScreen from '@/screens/stock/CatalogScreen';
import ItemScreen from '@/screens/stock/ItemScreen';
import ShoppingListScreen from '@/screens/stock/ShoppingListScreen';
import StockImportScreen from '@/screens/stockImport/StockImportScreen';
import SyncScreen from '@/screens/sync/SyncScreen';
import SpoolTagScreen from '@/screens/tags/SpoolTagScreen';
import TeamScreen from '@/screens/team/TeamScreen';
import ViewerScreen from '@/screens/viewer/ViewerScreen';
import type { RouteTable } from './types';

/** The pages that open over the tabs. */
export const ROUTES: RouteTable = {
  Calculations: {
    screen: CalculationsScreen,
    path: 'calculations',
    title: 'calculator:list.title',
    parent: 'Calculator',
    sections: ['calculator'],
  },
  SlicerImport: {
    screen: SlicerImportScreen,
    path: 'slicer-import',
    title: 'slicer:title',
    parent: 'Calculator',
    sections: ['calculator'],
  },
  Viewer: {
    screen: ViewerScreen,
    path: 'viewer',
    title: 'navigation:Viewer.title',
    sections: ['calculator'],
  },
  NewOrder: {
    screen: NewOrderScreen,
    path: 'orders/new',
    title: 'orders:new.title',
    parent: 'Orders',
    sections: ['orders'],
  },
  Order: {
    screen: OrderScreen,
    path: 'orders/:id',
    title: 'orders:title',
    parent: 'Orders',
    sections: ['orders'],
  },
  Item: {
    screen: ItemScreen,
    path: 'items/:id',
    title: 'stock:item.title',
    parent: 'Stock',
    sections: ['stock'],
  },
  ShoppingList: {
    screen: ShoppingListScreen,
    path: 'shopping-list',
    title: 'navigation:ShoppingList.title',
    parent: 'Stock',
    sections: ['stock'],
  },
  Catalog: {
    screen: CatalogScreen,
    path: 'catalog',
    title: 'navigation:Catalog.title',
    sections: ['stock'],
  },
  StockImport: {
    screen: StockImportScreen,
    path: 'import-spools',
    title: 'stockImport:title',
    parent: 'Stock',
    sections: ['stock'],
  },
  SpoolTag: {
    screen: SpoolTagScreen,
    path: 'spool-tag',
    title: 'tags:title',
    parent: 'Stock',
    sections: ['stock'],
    requiredService: 'nfc',
  },
  Scanner: {
    screen: ScannerScreen,
    path: 'scanner',
    title: 'navigation:Scanner.title',
    sections: ['stock', 'orders'],
    requiredService: 'camera',
  },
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
    parent: 'Clients',
    sections: ['clients'],
  },
  ContactImport: {
    screen: ContactImportScreen,
    path: 'import-contacts',
    title: 'clients:import.title',
    parent: 'Clients',
    sections: ['clients'],
    requiredService: 'addressBook',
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
    parent: 'Equipment',
    sections: ['printers'],
  },
  Finance: {
    screen: FinanceScreen,
    path: 'finance',
    title: 'navigation:Finance.title',
    sections: ['finance'],
    requiresMoneyAccess: true,
    requiresUnlock: true,
  },
  Team: {
    screen: TeamScreen,
    path: 'team',
    title: 'navigation:Team.title',
    sections: ['team'],
    requiredService: 'cloud',
  },
  Account: { screen: AccountScreen, path: 'account', title: 'navigation:Account.title' },
  SignIn: {
    screen: SignInScreen,
    path: 'sign-in',
    title: 'account:signIn.title',
    requiredService: 'cloud',
  },
  Sync: { screen: SyncScreen, path: 'sync', title: 'sync:title', requiredService: 'cloud' },
  Plan: {
    screen: PlanScreen,
    path: 'plan',
    title: 'navigation:Plan.title',
    sections: ['settings', 'team'],
  },
  Settings: { screen: SettingsScreen, path: 'settings', title: 'navigation:Settings.title' },
  PricingSettings: {
    screen: PricingSettingsScreen,
    path: 'settings/pricing',
    title: 'calculator:settings.title',
    sections: ['settings'],
    requiresMoneyAccess: true,
  },
  Branding: {
    screen: BrandingScreen,
    path: 'settings/branding',
    title: 'settings:pages.Branding.title',
    sections: ['settings'],
  },
  Notifications: {
    screen: NotificationsScreen,
    path: 'settings/notifications',
    title: 'notifications:title',
    sections: ['orders', 'stock', 'printers'],
  },
  Backup: { screen: BackupScreen, path: 'backup', title: 'backup:title', requiresUnlock: true },
};
