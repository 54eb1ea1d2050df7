import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '@/theme';

/** A material's color. Without one, an empty ring. */
export function Swatch({ color, size = 24 }: { color: string | null | undefined; size?: number }) {
  const { fieldBorder } = usePalette();
  const look = {
    width: size,
    height: size,
    backgroundColor: color ?? undefined,
    borderColor: fieldBorder,
  };
  return <View style={[styles.swatch, look]} />;
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radius.pill, borderWidth: 1.5 },
});
