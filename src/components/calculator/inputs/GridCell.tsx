import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** A cell of a wrapping row. Two half cells share a line; one alone fills it. */
export function GridCell({ width, children }: PropsWithChildren<{ width: 'full' | 'half' }>) {
  return <View style={styles[width]}>{children}</View>;
}

const styles = StyleSheet.create({
  full: { width: '100%' },
  half: { width: '40%', flexGrow: 1 },
});
