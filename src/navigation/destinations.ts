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
import type { Gate } from './route';
import type { PageParams } from './routes';
import type { TabParams } from './types';

export const MORE_GROUPS = ['workshop', 'tools', 'account'] as const;

type Destination = { icon: LucideIcon } & (
  | ({ name: keyof TabParams; place: 'tab' } & Gate)
  | { name: keyof PageParams; place: (typeof MORE_GROUPS)[number] }
);

/** Feeds the tabs, More and the side rail. A page is listed while its route is open. */
const DESTINATIONS = [
  { name: 'Home', place: 'tab', icon: House },
  { name: 'Calculator', place: 'tab', icon: Calculator, sections: ['calculator'] },
  { name: 'Orders', place: 'tab', icon: ClipboardList, sections: ['orders'] },
  { name: 'Stock', place: 'tab', icon: Boxes, sections: ['stock'] },
  { name: 'More', place: 'tab', icon: Menu },
  { name: 'Clients', place: 'workshop', icon: Users },
  { name: 'Equipment', place: 'workshop', icon: Printer },
  { name: 'Catalog', place: 'workshop', icon: Shapes },
  { name: 'Finance', place: 'workshop', icon: ChartColumn },
  { name: 'ShoppingList', place: 'tools', icon: ShoppingCart },
  { name: 'Viewer', place: 'tools', icon: Rotate3d },
  { name: 'Scanner', place: 'tools', icon: ScanLine },
  { name: 'Team', place: 'account', icon: UserCog },
  { name: 'Account', place: 'account', icon: CircleUser },
  { name: 'Plan', place: 'account', icon: Gem },
  { name: 'Settings', place: 'account', icon: Settings },
] as const satisfies readonly Destination[];

export const TABS: readonly Extract<Destination, { place: 'tab' }>[] = DESTINATIONS.filter(
  destination => destination.place === 'tab',
);

export function pagesIn(group: (typeof MORE_GROUPS)[number], openRoutes: readonly string[]) {
  return DESTINATIONS.filter(destination => destination.place !== 'tab').filter(
    ({ place, name }) => place === group && openRoutes.includes(name),
  );
}
