import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParams, TabParams } from './types';

/** Shows a tab, closing whatever pages lie over the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) =>
      navigation.navigate('Tabs', { screen, params } as StackParams['Tabs'], { pop: true }),
    [navigation],
  );
}
