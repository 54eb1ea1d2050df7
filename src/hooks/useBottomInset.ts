import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/theme';

/** The room a page leaves for the home bar. A tab bar below it already does. */
export function useBottomInset(): number {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return inTabs && !wide ? 0 : bottom;
}
