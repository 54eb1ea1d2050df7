import { StyleSheet, View, type ViewProps } from 'react-native';
import type { OrderColor } from '@/domain/records/orderFields';
import { radius, usePalette } from '@/theme';
import { COLOR_TONES } from './tones';

export function ColorDot({ color, ...viewProps }: ViewProps & { color: OrderColor }) {
  const { accent, tones } = usePalette();
  // The accent tone's text color is brown in light mode.
  const backgroundColor = color === 'amber' ? accent : tones[COLOR_TONES[color]].ink;
  return <View {...viewProps} style={[styles.dot, { backgroundColor }]} />;
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, borderRadius: radius.pill } });
