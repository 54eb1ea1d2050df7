import { useNavigation } from '@react-navigation/native';
import {
  ClipboardPlus,
  FileUp,
  Printer,
  ScanLine,
  ShoppingCart,
  Users,
  type LucideIcon,
} from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useSlicerImport } from '@/hooks/useSlicerImport';
import { useOpenRoutes } from '@/navigation/openRoutes';

const MAX_SHORTCUT_COUNT = 4;

/** In order of priority. */
const SHORTCUTS = [
  { routeName: 'SlicerImport', icon: FileUp },
  { routeName: 'NewOrder', icon: ClipboardPlus },
  { routeName: 'Scanner', icon: ScanLine },
  { routeName: 'ShoppingList', icon: ShoppingCart },
  { routeName: 'Clients', icon: Users },
  { routeName: 'Equipment', icon: Printer },
] as const;

export interface Shortcut {
  label: string;
  icon: LucideIcon;
  onPress(): unknown;
}

/** Returns the first shortcuts that this member may open. */
export function useShortcuts(): Shortcut[] {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openRoutes = useOpenRoutes();
  const importSlicerFile = useSlicerImport();

  function openShortcut(routeName: (typeof SHORTCUTS)[number]['routeName']) {
    return routeName === 'SlicerImport' ? importSlicerFile() : navigation.navigate(routeName);
  }

  return SHORTCUTS.filter(({ routeName }) => openRoutes.includes(routeName))
    .slice(0, MAX_SHORTCUT_COUNT)
    .map(({ routeName, icon }) => ({
      label: t(`shortcuts.${routeName}`),
      icon,
      onPress: () => openShortcut(routeName),
    }));
}
