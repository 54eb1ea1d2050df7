import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme';

/** The ground under everything, clear of a notch at either side. */
export function FullPage({ children }: PropsWithChildren) {
  const { page } = usePalette();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: page, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
