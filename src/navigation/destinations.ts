import {
  Boxes,
  Calculator,
  ChartColumn,
  CircleUser,
  ClipboardList,
  Gem,
  House,
  Menu,
  Printer,
  Rotate3d,
  ScanLine,
  Settings,
  Shapes,
  ShoppingCart,
  UserCog,
  Users,
  type LucideIcon,
} from 'lucide-react-native';
import type { RouteRequirements } from './routeRequirements';
import type { PageParams, TabParams } from './types';

export const MORE_GROUPS = ['workshop', 'tools', 'account'] as const;

type Destination = { icon: LucideIcon } & (
  | ({ name: keyof TabParams; group: 'tab' } & RouteRequirements)
  | { name: keyof PageParams; group: (typeof MORE_GROUPS)[number] }
);

/** Feeds the tabs, More and the side rail. A page is listed while its route is open. */
const DESTINATIONS = [
  { name: 'Home', group: 'tab', icon: House },
  { name: 'Calculator', group: 'tab', icon: Calculator, sections: ['calculator'] },
  { name: 'Orders', group: 'tab', icon: ClipboardList, sections: ['orders'] },
  { name: 'Stock', group: 'tab', icon: Boxes, sections: ['stock'] },
  { name: 'More', group: 'tab', icon: Menu },
  { name: 'Clients', group: 'workshop', icon: Users },
  { name: 'Equipment', group: 'workshop', icon: Printer },
  { name: 'Catalog', group: 'workshop', icon: Shapes },
  { name: 'Finance', group: 'workshop', icon: ChartColumn },
  { name: 'ShoppingList', group: 'tools', icon: ShoppingCart },
  { name: 'Viewer', group: 'tools', icon: Rotate3d },
  { name: 'Scanner', group: 'tools', icon: ScanLine },
  { name: 'Team', group: 'account', icon: UserCog },
  { name: 'Account', group: 'account', icon: CircleUser },
  { name: 'Plan', group: 'account', icon: Gem },
  { name: 'Settings', group: 'account', icon: Settings },
] as const satisfies readonly Destination[];

export const TABS: readonly Extract<Destination, { group: 'tab' }>[] = DESTINATIONS.filter(
  destination => destination.group === 'tab',
);

export function listGroupPages(group: (typeof MORE_GROUPS)[number], openRoutes: readonly string[]) {
  return DESTINATIONS.filter(destination => destination.group !== 'tab').filter(
    page => page.group === group && openRoutes.includes(page.name),
  );
}
