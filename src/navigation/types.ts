import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { en } from '@/i18n/en';
import type { RouteRequirements } from './routeRequirements';

export type TabParams = {
  Home: undefined;
  /** Opens the given draft, a blank one with `fresh`, or else the last one. */
  Calculator: { draftId?: string; fresh?: string } | undefined;
  Orders: undefined;
  Stock: { only?: 'low' } | undefined;
  More: undefined;
};

export type PageParams = {
  Calculations: { show?: 'drafts' | 'templates' } | undefined;
  SlicerImport: { draftId?: string } | undefined;
  Viewer: undefined;
  NewOrder: { clientId?: string } | undefined;
  Order: { id: string };
  Item: { id: string };
  ShoppingList: undefined;
  Catalog: undefined;
  StockImport: undefined;
  SpoolTag: { itemId?: string } | undefined;
  Scanner: { itemId?: string; orderId?: string } | undefined;
  Clients: undefined;
  Client: { id: string };
  ContactImport: undefined;
  Equipment: undefined;
  Machine: { id: string };
  Finance: undefined;
  Team: undefined;
  Account: undefined;
  SignIn: undefined;
  Sync: undefined;
  Plan: undefined;
  Settings: undefined;
  PricingSettings: undefined;
  Branding: undefined;
  Notifications: undefined;
  Backup: undefined;
};

export type StackParams = PageParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type RouteName = keyof PageParams | keyof TabParams;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<PageParams & TabParams, Name>;
}

export interface Route<Props = object> extends RouteRequirements {
  screen: ComponentType<Props>;
  /** The URL path in a browser and in a deep link, such as "orders/:id". */
  path: string;
  title: Extract<ParseKeys<(keyof typeof en)[]>, `${string}:${string}`>;
  /** The side rail entry to select for a page that has none of its own. Defaults to More. */
  parent?: RouteName;
  /** Applies only while the fingerprint lock is enabled. */
  requiresUnlock?: true;
}

export type RouteTable = { [Name in keyof PageParams]: Route<ScreenProps<Name>> };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
